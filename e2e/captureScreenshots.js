// Writes every scene to screenshots/, at three widths and in both themes. The tall capture shows
// what a phone reaches by scrolling.
import { test } from './support/fixtures.js';
import { loadScenes } from './support/loadScenes.js';

const VIEWPORTS = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 640 },
  820: { width: 820, height: 1180 },
  tall: { width: 390, height: 2000 },
};
const RESULT_DELAY_MS = 700;
const RESIZE_DELAY_MS = 600;
const THEME_DELAY_MS = 250;

for (const { name, showScene } of await loadScenes()) {
  test(name, async ({ app, page }) => {
    await showScene(app);
    await page.waitForTimeout(RESULT_DELAY_MS);
    for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(RESIZE_DELAY_MS);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(THEME_DELAY_MS);
        const path = `screenshots/${name}-${sizeName}-${colorScheme}.png`;
        await page.screenshot({ path, caret: 'initial' });
      }
    }
  });
}
