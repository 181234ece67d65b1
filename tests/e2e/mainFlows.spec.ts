import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { createFileText } from '../helpers/catalogFiles';
import {
  chooseFile,
  createPhoto,
  downloadFiles,
  dragHorizontally,
  getControl,
  getField,
  importFile,
  measureImage,
  pressButtons,
  test,
  unlockExport,
} from './appActions';

async function addEntryWithPhoto(page) {
  await pressButtons(page, 'Add entry');
  await getField(page, 'English name').fill('Durian');
  await getControl(page, 'Dislike', 'radio').click();
  await chooseFile(page, 'Choose photo', await createPhoto(page));
  await getControl(page, 'Remove photo').waitFor();
  await pressButtons(page, 'Save');
  await page.getByText('Saved Durian').waitFor();
}

test('ten liked starters and an imported file give 70%, also after a reload', async ({ page }) => {
  await page.goto('/');
  await pressButtons(page, ...Array(10).fill('Like'), 'Finish later');
  await importFile(page, createFileText());
  await pressButtons(page, /^Mika/, 'Compare');
  await expect(page.getByText('You agree on 7 of 10 comparable items')).toBeVisible();

  await page.reload();
  await pressButtons(page, 'Friends');

  await expect(getControl(page, /^Mika, 20 items.*70% match/)).toBeVisible();
});

test('a swipe to the left dislikes the card', async ({ page }) => {
  await page.goto('/');

  await dragHorizontally(page, getControl(page, /^Sushi/, 'group'), -150);
  await pressButtons(page, 'Finish later');

  await expect(getControl(page, 'Sushi, 寿司, Food, Dislike')).toBeVisible();
});

test('a swipe on a friend reveals Delete', async ({ page }) => {
  await page.goto('/?seed=demo');
  await pressButtons(page, 'Friends');

  await dragHorizontally(page, getControl(page, /^Sam/), -120);
  await pressButtons(page, 'Delete Sam', 'Delete catalog');

  await expect(getControl(page, /^Sam/)).toBeHidden();
});

test('a photo is stored as a 1,080 px square and survives a reload', async ({ page }) => {
  await page.goto('/?seed=0');
  await addEntryWithPhoto(page);

  await page.reload();

  const photo = page.getByAltText('Photo of Durian');
  await expect(photo).toHaveJSProperty('naturalWidth', 1_080);
  await expect(photo).toHaveJSProperty('naturalHeight', 1_080);
});

test('an exported file holds the photo at 600 px', async ({ page }) => {
  await page.goto('/?seed=0');
  await addEntryWithPhoto(page);
  await pressButtons(page, 'Share', 'Continue with 1');
  await unlockExport(page);
  await getField(page, /^Your name/).fill('Lin');

  const [filePath] = await downloadFiles(page, 'Export file');

  const [{ photoBase64 }] = JSON.parse(readFileSync(filePath, 'utf8')).items;
  expect(await measureImage(page, Buffer.from(photoBase64, 'base64'))).toEqual({
    width: 600,
    height: 600,
  });
});

test('every slice of a long image is 1,080 px wide and at most 8,000 px tall', async ({ page }) => {
  await page.goto('/?seed=150');
  await pressButtons(page, 'Share', /^Continue/);

  const imagePaths = await downloadFiles(page, 'Save to Photos', 2);

  for (const imagePath of imagePaths) {
    const { width, height } = await measureImage(page, readFileSync(imagePath));
    expect([width, height <= 8_000]).toEqual([1_080, true]);
  }
});

test('a covered list keeps at most 40 rows mounted', async ({ page }) => {
  await page.goto('/?seed=1000');

  await pressButtons(page, /, Like$/);
  await getControl(page, 'Skip', 'radio').click();

  expect(await page.locator('button[aria-label*=", "]').count()).toBeLessThanOrEqual(40);
});

const LISTS = {
  Catalog: [],
  'Share Builder': ['Share'],
  'Friend Catalog': ['Friends', /^Mika/],
  'Compare Result': ['Friends', /^Mika/, 'Compare'],
};

for (const [listName, buttonNames] of Object.entries(LISTS)) {
  test(`${listName} mounts at most 40 rows while scrolling at 10,000 entries`, async ({ page }) => {
    await page.goto('/?seed=10000');
    await pressButtons(page, ...buttonNames);
    const name = /, (Food|Film|Game|Music|Brand|Object|Place|Moment|Other), /;
    const rows = page.getByRole('button', { name }).or(page.getByRole('checkbox', { name }));
    await rows.first().waitFor();

    await page.mouse.move(195, 500);
    for (let index = 0; index < 5; index++) {
      await page.mouse.wheel(0, 3_000);
      expect(await rows.count()).toBeLessThanOrEqual(40);
    }
  });
}
