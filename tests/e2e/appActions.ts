import { test as baseTest, expect } from '@playwright/test';

/** Every test fails if the app logs an error or requests anything from another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Uncaught: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`Logged: ${message.text()}`);
    });
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) problems.push(`Requested: ${url}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).first();
}

export async function pressButtons(page, ...names) {
  for (const name of names) await getControl(page, name).click();
}

export function getField(page, name) {
  return getControl(page, name, 'textbox');
}

export async function chooseFile(page, buttonName, content, role = 'button') {
  const chooser = page.waitForEvent('filechooser');
  await getControl(page, buttonName, role).click();
  await (await chooser).setFiles({ name: 'file', mimeType: '', buffer: Buffer.from(content) });
}

export async function importFile(page, content) {
  await pressButtons(page, 'Friends');
  await chooseFile(page, 'Import file', content);
}

/** The browser's equivalent of opening a file from a chat app. */
export async function dropFile(page, text) {
  await page.evaluate((content) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([content], 'file'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, text);
}

export async function dragHorizontally(page, locator, distance, { shouldRelease = true } = {}) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  if (shouldRelease) await page.mouse.up();
}

/** Presses `buttonName` and resolves to the paths of the `fileCount` files that it downloads. */
export async function downloadFiles(page, buttonName, fileCount = 1) {
  const downloads = [];
  const collectDownload = (download) => downloads.push(download);
  page.on('download', collectDownload);
  await pressButtons(page, buttonName);
  await expect.poll(() => downloads.length, { timeout: 100_000 }).toBe(fileCount);
  page.off('download', collectDownload);
  return Promise.all(downloads.map((download) => download.path()));
}

export async function unlockExport(page) {
  await getControl(page, 'Catalog file', 'tab').click();
  await pressButtons(page, 'Buy for $2.99');
  await getControl(page, 'Export file').waitFor();
}

/** Draws a landscape and resolves to it as a JPEG. `noise`, from 0 to 255, raises the file size. */
export async function createPhoto(
  page,
  { width = 1_600, height = 1_200, hue = 20, noise = 0 } = {},
) {
  const dataUrl = await page.evaluate(
    ([width, height, hue, noise]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      const sky = context.createLinearGradient(0, 0, 0, height);
      sky.addColorStop(0, `hsl(${hue + 200} 70% 78%)`);
      sky.addColorStop(0.7, `hsl(${hue} 95% 72%)`);
      context.fillStyle = sky;
      context.fillRect(0, 0, width, height);
      const circles = [
        [0.55, 0.45, 0.14, '#fffbe6'],
        [0.2, 1.25, 0.65, `hsl(${hue + 130} 35% 42%)`],
        [0.85, 1.4, 0.7, `hsl(${hue + 140} 40% 28%)`],
      ];
      for (const [x, y, radius, color] of circles) {
        context.fillStyle = color;
        context.beginPath();
        context.arc(x * width, y * height, radius * height, 0, 2 * Math.PI);
        context.fill();
      }
      const image = context.getImageData(0, 0, width, height);
      let state = 1;
      for (let index = 0; noise > 0 && index < image.data.length; index += 4) {
        state = (state * 48_271) % 2_147_483_647;
        for (const channel of [0, 1, 2]) image.data[index + channel] += (state % noise) - noise / 2;
      }
      context.putImageData(image, 0, 0);
      return canvas.toDataURL('image/jpeg', 0.7);
    },
    [width, height, hue, noise],
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

export function measureImage(page, buffer) {
  return page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
    await image.decode();
    return { width: image.naturalWidth, height: image.naturalHeight };
  }, buffer.toString('base64'));
}

/** Resolves once the markup has not changed for 20 frames, so every transition has ended. */
export function waitUntilStable(page) {
  return page.evaluate(async () => {
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => (unchangedFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (unchangedFrameCount++ < 20) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
}
