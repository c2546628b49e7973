import { findAntiderivative } from '../../../math/calculus/integration/findAntiderivative.js';
import { parseExpression } from '../../../math/parser/parseExpression.js';
import { formatPlainText } from '../../../typesetting/formatPlainText.js';
import { createAntiderivativeSteps } from './createAntiderivativeSteps.js';

function listSteps(text) {
  const {
    expression: integrand,
    variables: [variable],
  } = parseExpression(text);
  return createAntiderivativeSteps(findAntiderivative(integrand, variable).rule, {});
}

function listStepFormulas(text) {
  return listSteps(text).map((step) => formatPlainText(step.expr));
}

test('a substitution is stated, carried out and undone', () => {
  expect(listStepFormulas('6x cos(x^2)')).toEqual([
    'u = x², du = 2x dx',
    '6 ∫ x cos(x²) dx = 3 ∫ cos u du',
    '3 ∫ cos u du = 3 sin u',
    '6 ∫ x cos(x²) dx = 3 sin(x²) + C',
  ]);
});

test.each([
  ['x^2 + 1/x', '∫ (x² + 1/x) dx = ∫ x² dx + ∫ 1/x dx'],
  ['1/(x^2 + 4)', 'a = 2'],
  ['x e^x', 'u = x, dv = eˣ dx; du = dx, v = eˣ'],
  ['e^x cos(x)', '2I = eˣ sin x + eˣ cos x'],
  ['x^3 e^x', 'x³ | eˣ; 3x² | eˣ; 6x | eˣ; 6 | eˣ; 0 | eˣ'],
  ['e^x/x - e^x/x^2', 'd/dx (1/x · eˣ)'],
  ['x^2/(x - 1)', '∫ (x + 1 + 1/(x − 1)) dx'],
  ['(x + 5)/(x^2 + x - 2)', 'x = 1: 6 = 3B'],
  ['1/(x^3 + x)', 'A/x + (Bx + D)/(x² + 1)'],
  ['1/(x^3 + x)', 'A = 1, B = −1, D = 0'],
  ['1/(x^2 + 2x + 5)', 'x² + 2x + 5 = (x + 1)² + 4'],
  ['1/(x^2 + 4)^2', 'Q = x² + 4, c = 4, n = 2'],
  ['sin(x)^3', 'sin² x = 1 − cos² x'],
  ['sec(x)^3', 'n = 3'],
  ['sqrt(9 - x^2)', 'x = 3 sin θ, dx = 3 cos θ dθ; √(9 − x²) = 3 cos θ'],
  ['sqrt(9 - x^2)', 'θ = arcsin(x/3)'],
  ['1/(1 + sqrt(x))', 'u = √x; x = u², dx = 2u du'],
  ['1/(2 + cos(x))', 'cos x = (1 − t²)/(t² + 1)'],
  ['abs(x)', 'x > 0: ∫ x dx; x < 0: −∫ x dx'],
])('the steps for %s show %s', (text, expectedFormula) => {
  expect(listStepFormulas(text).join('\n')).toContain(expectedFormula);
});

test.each([
  ['u cos(u^2)', 'w = u²'],
  ['u e^u', 'p = u, dq = eᵘ du'],
  ['sqrt(1 - θ^2)', 'θ = sin t'],
  ['1/(2 + cos(t))', 'z = tan(t/2)'],
])('the new letters for %s avoid its variable', (text, expectedFormula) => {
  expect(listStepFormulas(text)[0]).toContain(expectedFormula);
});

test.each([
  ['x e^(2x)', 'Simplify.'],
  ['1/(2x + 4)', 'Simplify. Any constant term becomes part of C.'],
])('the last step for %s reads "%s"', (text, expectedText) => {
  expect(listSteps(text).pop().text).toBe(expectedText);
});
