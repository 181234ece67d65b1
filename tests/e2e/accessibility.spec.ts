import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test, waitUntilStable } from './appActions';
import { openScene, SCENES } from './scenes';

for (const sceneName of Object.keys(SCENES)) {
  test(`${sceneName} has no serious or critical axe violation`, async ({ page }) => {
    await openScene(page, sceneName);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await waitUntilStable(page);
      const { violations } = await new AxeBuilder({ page }).analyze();

      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`));
      expect(findings).toEqual([]);
    }
  });
}
