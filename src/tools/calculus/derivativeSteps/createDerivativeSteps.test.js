import { findDerivative } from '../../../math/calculus/differentiation/findDerivative.js';
import { parseExpression } from '../../../math/parser/parseExpression.js';
import { formatPlainText } from '../../../typesetting/formatPlainText.js';
import { createDerivativeSteps } from './createDerivativeSteps.js';

function listStepFormulas(text) {
  const { expression, variables } = parseExpression(text);
  const solution = {
    expression,
    variable: variables[0],
    ...findDerivative(expression, variables[0]),
  };
  return createDerivativeSteps(solution, {}).map(({ expr }) => formatPlainText(expr));
}

test('a single power takes one step', () => {
  expect(listStepFormulas('x^3')).toEqual(['f′(x) = d/dx (x³) = 3x²']);
});

test('the product rule shows u, v and their derivatives', () => {
  expect(listStepFormulas('x^2 e^x')).toEqual([
    '(uv)′ = u′v + uv′; u = x², v = eˣ',
    'u′ = d/dx (x²) = 2x',
    'v′ = d/dx (eˣ) = eˣ',
    'f′(x) = 2x · eˣ + x² · eˣ = x²eˣ + 2xeˣ',
    'f′(x) = x(x + 2)eˣ',
  ]);
});

test('the chain rule shows the outer and the inner function', () => {
  expect(listStepFormulas('sin(x^2)')[0]).toBe('outer: sin u; inner: u = x²');
});

test('the quotient rule ends with the simplified derivative', () => {
  expect(listStepFormulas('(x^2 + 1)/(x^2 - 1)').pop()).toBe('f′(x) = −4x/(x² − 1)²');
});

test('a varying base and exponent use logarithmic differentiation', () => {
  expect(listStepFormulas('x^x')[0]).toBe('y = xˣ; ln y = x ln x');
});

test('the parts avoid the letter of the variable', () => {
  expect(listStepFormulas('u sin(u)')[0]).toContain('p = u, q = sin u');
});

test('deep nesting is summarized', () => {
  expect(listStepFormulas(`${'sin('.repeat(15)}x`).length).toBeLessThan(25);
});

test('a very long derivative is stated in one step', () => {
  expect(listStepFormulas(`${'sin('.repeat(25)}x`)).toHaveLength(1);
});
