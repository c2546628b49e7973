import { expect, test } from './support/fixtures.js';

const SCROLL_DELAY_MS = 300;

test.beforeEach(({ app }) => app.openTool('factor'));

test('1. Factoring: 1, −5, 6 shows (x − 2)(x − 3) and Δ = 1', async ({ app }) => {
  await app.typeOnKeypad('a', '1');
  await app.typeOnKeypad('b', '-5');
  await app.typeOnKeypad('c', '6');

  await expect(
    app.getButton('open bracket x minus 2 close bracket open bracket x minus 3 close bracket'),
  ).toBeInViewport();
  await expect(app.getFormula('delta equals 1')).toBeVisible();
});

test('2. Negative discriminant: 1, 0, 1 shows "No real factors" and ±i', async ({ app, page }) => {
  await app.typeOnKeypad('a', '1');
  await app.typeOnKeypad('b', '0');
  await app.typeOnKeypad('c', '1');

  await expect(page.getByText('No real factors', { exact: true })).toBeVisible();
  await expect(app.getFormula('x equals plus or minus i').first()).toBeVisible();
});

test('Next moves to the next field, and typing replaces its text', async ({ app }) => {
  await app.fillFields({ b: '99' });
  await app.typeOnKeypad('a', '1');
  await app.tapButton('Next');
  await app.tapButton('7');
  await expect(app.getField('b')).toHaveValue('7');
});

test('Done on the last field brings back Save', async ({ app }) => {
  await app.typeOnKeypad('c', '1');
  await app.tapButton('Done');
  await expect(app.getButton('Save')).toBeVisible();
});

test('the keypad and a hardware keyboard share one caret', async ({ app, page }) => {
  await app.typeOnKeypad('a', '14');
  await page.keyboard.press('ArrowLeft');
  await app.tapButton('2');
  await page.keyboard.type('3');
  await expect(app.getField('a')).toHaveValue('1234');
});

test('opening a section with the keypad up does not scroll back to the field', async ({
  app,
  page,
}) => {
  await app.getButton(/^Try/).first().tap();
  await app.getField('a').tap();
  await app.tapButton('Check my answer');
  await page.waitForTimeout(SCROLL_DELAY_MS);
  await expect(app.getButton('Check my answer')).toBeInViewport();
});
