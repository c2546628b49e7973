import { compileExpression } from '../../expression/compileExpression.js';
import { formatAscii } from '../../expression/formatAscii.js';
import { createSymbol } from '../../expression/nodes.js';
import { parseExpression } from '../../parser/parseExpression.js';
import { findDerivative } from './findDerivative.js';
import { FUNCTION_DERIVATIVES } from './functionDerivatives.js';

const parseText = (text) => parseExpression(text).expression;
const differentiateText = (text) => findDerivative(parseText(text), createSymbol('x'));

test.each([
  ['x^3 - 3x^2', '3x^2 - 6x'],
  ['1.6e-19x^2', '3.2e-19x'],
  ['(0.3x + 1)^5', '1.5(0.3x + 1)^4'],
  ['x^pi + pi^x', 'pi x^(pi - 1) + pi^x ln(pi)'],
  ['x e^x', '(x + 1)e^x'],
  ['(x^2 + 1)(x^3 + 2)', '5x^4 + 3x^2 + 4x'],
  ['(x^2 + 1)/(x^2 - 1)', '-4x/(x^2 - 1)^2'],
  ['ln(x^2 + 1)/sqrt(x)', '(4x^2 - (x^2 + 1)ln(x^2 + 1))/(2x^(3/2)(x^2 + 1))'],
  ['x^3/sqrt(x^2 + 4)', '2x^2(x^2 + 6)/(x^2 + 4)^(3/2)'],
  ['ln(x)/x', '(1 - ln(x))/x^2'],
  ['sin(x)/(1 + cos(x))', '1/(1 + cos(x))'],
  ['((x - 2)/(2x + 1))^9', '45(x - 2)^8/(2x + 1)^10'],
  ['x sqrt(1 - x^2)', '(1 - 2x^2)/sqrt(1 - x^2)'],
  ['asin(x/2)', '1/sqrt(4 - x^2)'],
  ['atan((1 + x)/(1 - x))', '1/(x^2 + 1)'],
  ['ln(x + sqrt(x^2 + 1))', '1/sqrt(x^2 + 1)'],
  ['ln(sec(x) + tan(x))', 'sec(x)'],
  ['ln(abs(x))', '1/x'],
  ['x abs(x)', '2abs(x)'],
  ['x^sin(x)', 'x^(sin(x)) * (cos(x)ln(x) + sin(x)/x)'],
])('the derivative of %s is written as %s', (text, expectedText) => {
  expect(formatAscii(differentiateText(text).derivative)).toBe(
    formatAscii(parseText(expectedText)),
  );
});

test.each(Object.keys(FUNCTION_DERIVATIVES))(
  'the rule for %s matches a central difference',
  (name) => {
    const step = 1e-6;
    const evaluate = compileExpression(parseText(`${name}(x)`));
    const evaluateDerivative = compileExpression(differentiateText(`${name}(x)`).derivative);
    const points = [-2.3, -0.6, 0.6, 2.3].filter((x) => Number.isFinite(evaluate(x)));

    expect(points).not.toHaveLength(0);
    for (const x of points) {
      expect(evaluateDerivative(x)).toBeCloseTo(
        (evaluate(x + step) - evaluate(x - step)) / (2 * step),
        6,
      );
    }
  },
);

test.each(['floor(x)', 'x + ceil(2x)', 'sin(round(x))'])('%s has no rule', (text) => {
  expect(differentiateText(text)).toBeNull();
});

test('refuses a derivative that is too long to read', () => {
  expect(() => differentiateText(`${'tan(x/'.repeat(30)}x`)).toThrow(
    expect.objectContaining({ code: 'limitExceeded' }),
  );
});
