import { expect, test } from './support/fixtures.js';
import { enterMatrix, openStepsSheet } from './support/matrixActions.js';

const SMALL_VIEWPORT = { width: 320, height: 640 };
const MIN_TOUCH_TARGET = 44;

test('5. Singular matrix: [[1,2],[2,4]] shows the message and no inverse', async ({
  app,
  page,
}) => {
  await enterMatrix(app, 'Inverse', ['1 2', '2 4']);
  await expect(app.getButton('Matrix is singular (det = 0); no inverse.')).toBeVisible();
  await expect(page.getByLabel(/^A to the power minus 1/)).toHaveCount(0);
});

test('6. Eigenvalues: [[2,0],[0,3]] gives λ = 2, 3', async ({ app }) => {
  await enterMatrix(app, 'Eigenvalues', ['2 0', '0 3']);
  await expect(app.getButton('lambda equals 2, 3')).toBeVisible();
});

test('Next moves along each equation of Ax = b', async ({ app }) => {
  await app.openTool('matrix');
  await app.selectOption('Ax = b');
  await app.typeOnKeypad('Row 1, column 1', '1');
  for (const digit of '15128') {
    await app.tapButton('Next');
    await app.tapButton(digit);
  }
  await app.tapButton('Done');
  await expect(app.getButton('x sub 1 equals 2, x sub 2 equals 3')).toBeVisible();
});

test('Paste reads spreadsheet cells from the clipboard', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.openTool('matrix');
  await page.evaluate(() => navigator.clipboard.writeText('6\t1\t1\n4\t-2\t5\n2\t8\t7\n'));
  await app.tapButton('Paste');
  await expect(app.getButton('determinant A equals minus 306')).toBeVisible();
});

test('the steps sheet opens and closes', async ({ app, page }) => {
  const heading = page.getByRole('heading', { name: 'Finding the inverse' });
  await enterMatrix(app, 'Inverse', ['4 7', '2 6']);
  await openStepsSheet(app);
  await expect(heading).toBeInViewport();
  await app.tapButton('Close');
  await expect(heading).toHaveCount(0);
});

test.describe('at 320 pt', () => {
  test.use({ viewport: SMALL_VIEWPORT });

  test('every cell of a 4 × 4 system is a full touch target on screen', async ({ app, page }) => {
    await enterMatrix(app, 'Ax = b', ['1 0 0 0 1', '0 1 0 0 2', '0 0 1 0 3', '0 0 0 1 4']);
    for (const field of await page.getByRole('textbox').all()) {
      // The frame around a text input also takes the tap.
      const frame = await field.locator('../..').boundingBox();
      expect(Math.min(frame.width, frame.height)).toBeGreaterThanOrEqual(MIN_TOUCH_TARGET);
      expect(frame.x + frame.width).toBeLessThan(SMALL_VIEWPORT.width);
    }
  });
});
