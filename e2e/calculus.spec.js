import { expect, test } from './support/fixtures.js';

test.beforeEach(({ app }) => app.openTool('calculus'));

test('7. Calculus: x³ at 2 gives 12, and x² from 0 to 2 gives 8/3', async ({ app }) => {
  await app.typeOnKeypad('Function', 'x^3');
  await app.typeOnKeypad('Point', '2');
  await expect(app.getButton(/^f prime.* 2 .*equals 12$/)).toBeInViewport();

  await app.selectOption('Integral');
  await app.fillFields({ Function: 'x^2', 'Lower bound': '0', 'Upper bound': '2' });
  await expect(app.getButton(/^the integral from 0 to 2 .* equals 8 over 3/)).toBeInViewport();
  await expect(app.getFormula(/^F .*equals x cubed over 3 plus C$/).first()).toBeVisible();
});

test('the keypad types an infinite bound', async ({ app }) => {
  await app.selectOption('Integral');
  await app.fillFields({ Function: '1/x^2', 'Lower bound': '1' });
  await app.getField('Upper bound').tap();
  for (const key of ['Expression keys', 'More keys', 'Infinity']) await app.tapButton(key);

  await expect(app.getButton(/^the integral from 1 to infinity .* equals 1$/)).toBeVisible();
});

test('the verdict on an answer stays visible above the keypad', async ({ app, page }) => {
  await app.fillFields({ Function: 'x^3', Point: '2' });
  await app.tapButton('Check my answer');
  await app.typeOnKeypad('Your answer', '3x^2');

  await expect(page.getByText(/^Correct/)).toBeInViewport({ ratio: 1 });
});

test('the variable key follows the letter of the function', async ({ app }) => {
  await app.fillFields({ Function: 'θ^2' });
  await app.tapButton('Check my answer');
  await app.typeOnKeypad('Your answer', '2θ');

  await expect(app.getField('Your answer')).toHaveValue('2θ');
});
