import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures.js';
import { loadScenes } from './support/loadScenes.js';

const RESULT_DELAY_MS = 700;

for (const { name, showScene } of await loadScenes()) {
  test(`${name} has no serious axe-core violation`, async ({ app, page }) => {
    await showScene(app);
    await page.waitForTimeout(RESULT_DELAY_MS);
    const { violations } = await new AxeBuilder({ page }).analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
      );
    expect(seriousViolations).toEqual([]);
  });
}
