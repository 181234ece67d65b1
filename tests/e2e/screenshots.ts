import { test, waitUntilStable } from './appActions';
import { openScene, SCENES } from './scenes';

const DEVICES = [
  { name: '390x844', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { name: '320x568', width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { name: 'tablet', width: 820, height: 1_180, insets: { top: 24, bottom: 20 } },
  { name: 'large-text', width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 2 },
];

/**
 * Runs in the page. A browser has no system font scale and react-native-web drops the props that
 * limit it, so this reads them from React's fibers and scales each text as a phone would.
 */
function simulateFontScale(fontScale) {
  const scaledElements = new WeakSet();
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir="auto"]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = getScale(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { subtree: true, childList: true });
}

for (const { name: deviceName, width, height, insets, fontScale } of DEVICES) {
  test.describe(deviceName, () => {
    test.use({ viewport: { width, height }, deviceScaleFactor: 2 });

    for (const sceneName of Object.keys(SCENES)) {
      test(sceneName, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        if (fontScale) await page.addInitScript(simulateFontScale, fontScale);
        await openScene(page, sceneName);
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await waitUntilStable(page);
          await page.screenshot({
            path: `screenshots/${deviceName}-${colorScheme}/${sceneName}.png`,
          });
        }
      });
    }
  });
}
