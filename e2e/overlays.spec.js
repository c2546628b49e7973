import { expect, test } from './support/fixtures.js';

const UPWARD_DRAG = { from: { x: 195, y: 780 }, to: { x: 195, y: 300 } };
const DOWNWARD_DRAG = { from: { x: 195, y: 215 }, to: { x: 195, y: 800 } };

async function openExamplesSheet(app) {
  await app.openTool('calculus');
  await app.tapButton('Examples');
  await expect(app.getButton(/: /).nth(4)).toBeInViewport({ ratio: 1 });
  // A trial hover waits until the sheet has stopped moving.
  await app.getButton('Close').hover({ trial: true });
}

test('a drag in the sheet reaches the last example, and a tap loads it', async ({ app }) => {
  await openExamplesSheet(app);
  const lastExample = app.getButton(/: /).last();
  await expect(lastExample).not.toBeInViewport();

  await app.dragTouches([UPWARD_DRAG]);
  await app.dragTouches([UPWARD_DRAG]);
  await expect(lastExample).toBeInViewport({ ratio: 1 });
  await lastExample.tap();
  await expect(app.getField('Function')).not.toHaveValue('');
});

test('a downward drag closes the sheet', async ({ app }) => {
  await openExamplesSheet(app);
  await app.dragTouches([DOWNWARD_DRAG]);
  await expect(app.getButton('Close')).toBeHidden();
});

test('a toast stays above the keypad', async ({ app, page }) => {
  await app.openTool('factor');
  await app.fillFields({ a: '42' });
  await app.tapButton('Clear');
  await app.getField('a').tap();

  const keypadBox = await page.getByRole('toolbar', { name: 'Keypad' }).boundingBox();
  await expect(async () => {
    const { y, height } = await app.getButton('Undo').boundingBox();
    expect(y + height).toBeLessThan(keypadBox.y);
  }).toPass();
});

test('the sheet opens and closes with Reduce Motion on', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openExamplesSheet(app);
  await app.tapButton('Close');
  await expect(app.getButton('Close')).toBeHidden();
});
