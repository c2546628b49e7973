import { copyToClipboard, pasteValues } from './support/clipboardActions.js';
import { expect, test } from './support/fixtures.js';

const LONG_LIST = Array.from({ length: 5000 }, (_, index) => `${index % 100}.5`).join('\n');

test.beforeEach(({ app }) => app.openTool('data'));

test('8. Data analysis: 5.2, 5.1, 5.3 with reference 5.0 shows its statistics and a histogram', async ({
  app,
  page,
}) => {
  await app.typeOnKeypad('Values', '5.2,5.1,5.3');
  await app.typeOnKeypad('Reference', '5.0');

  await expect(app.getButton('5.20')).toBeVisible();
  await expect(app.getFormula('0.10')).toBeVisible();
  await expect(app.getFormula('4.00 percent')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Histogram of 2 bins/ })).toBeVisible();
});

test('9. Zero reference: the relative error is undefined', async ({ app, page }) => {
  await app.fillFields({ Values: '5.2, 5.1, 5.3', Reference: '0' });
  await expect(page.getByText('Undefined (reference is 0)')).toBeVisible();
});

test('a tap on a bar shows its range and count', async ({ app, page }) => {
  await app.fillFields({ Values: '1.0 1.1 1.2 1.3 1.4 1.5' });
  await app.tapButton('More bins');
  await app.tapButton('More bins');
  await app.tapButton('1.4 to 1.5: 2 values');
  await expect(page.getByText('1.4 to 1.5')).toBeVisible();
  await expect(page.getByText('2 values', { exact: true })).toBeVisible();
});

test('the comma switch reads decimal commas as separators', async ({ app }) => {
  await app.fillFields({ Values: '9,81 9,79 9,83' });
  await expect(app.getButton('9.81')).toBeVisible();
  await app.selectOption('9 and 81');
  await expect(app.getButton('45.00')).toBeVisible();
});

test('Enter starts a new line in the values', async ({ app, page }) => {
  await app.getField('Values').tap();
  await page.keyboard.type('1\n2');
  await expect(app.getField('Values')).toHaveValue('1\n2');
});

test('Undo restores the values that Paste replaced', async ({ app }) => {
  await app.fillFields({ Values: '5.2, 5.1' });
  await pasteValues(app, '7 8 9');
  await app.tapButton('Undo');
  await expect(app.getField('Values')).toHaveValue('5.2, 5.1');
});

test('a system paste of 5,000 lines is read whole and shown as a preview', async ({
  app,
  page,
}) => {
  await copyToClipboard(app, LONG_LIST);
  await app.getField('Values').press('ControlOrMeta+V');
  await expect(page.getByText('Mean of 5,000 values')).toBeVisible();
  await expect(app.getField('Values')).toHaveValue('0.5\n1.5\n2.5\n3.5');
});

test('editing one part of a long list leaves the other parts', async ({ app, page }) => {
  await pasteValues(app, LONG_LIST);
  await app.tapButton('Edit values');
  await app.tapButton('Next part');
  for (const label of ['Next value', '7', 'Next value']) await app.tapButton(label);
  await expect(page.getByRole('alert')).toContainText('This has 5,001 values');
});
