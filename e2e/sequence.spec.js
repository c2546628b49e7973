import { pasteValues } from './support/clipboardActions.js';
import { expect, test } from './support/fixtures.js';

const LONG_LIST = Array.from({ length: 10_000 }, (_, index) => index + 1).join(', ');

test.beforeEach(({ app }) => app.openTool('sequence'));

test('3. Arithmetic sum: 3, 3, 8 shows 108.00 with the formula substituted', async ({ app }) => {
  await app.typeOnKeypad('First term', '3');
  await app.typeOnKeypad('Common difference', '3');
  await app.typeOnKeypad('Number of terms', '8');

  await expect(app.getButton('S sub n equals 108.00')).toBeVisible();
  await expect(app.getFormula(/^S sub 8 equals 8 over 2 open bracket 2 times 3/)).toBeVisible();
});

test('sums 10,000 pasted terms', async ({ app }) => {
  await app.selectOption('Custom');
  await pasteValues(app, LONG_LIST);

  await expect(app.getButton('S sub n equals 50005000.00')).toBeInViewport();
});

test('edits a long list one part at a time', async ({ app }) => {
  await app.selectOption('Custom');
  await pasteValues(app, LONG_LIST);
  await app.tapButton('Edit terms');
  await app.tapButton('Next part');
  await app.tapButton('Minus');

  await expect(app.getField('Terms')).toHaveValue(/^−323, 324, .* 623,$/);
});

test('names the index of an undefined term', async ({ app, page }) => {
  await app.selectOption('Custom');
  await app.selectOption('Formula');
  await app.fillFields({ 'Term formula': '1/(k-4)', 'Last index': '9' });

  await expect(page.getByRole('alert')).toContainText('The term at k = 4 is undefined');
});
