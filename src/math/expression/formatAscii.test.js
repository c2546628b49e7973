import { parseExpression } from '../parser/parseExpression.js';
import { formatAscii } from './formatAscii.js';

test.each([
  ['x³/3', 'x^3/3'],
  ['ln|x|', 'ln(abs(x))'],
  ['2x sin x - 1', '2*x*sin(x) - 1'],
  ['-1/(2√x)', '-1/(2*sqrt(x))'],
  ['x e^(-x)', 'x*e^(-x)'],
  ['(x+1)^1.5', '(x + 1)^(3/2)'],
  ['0.5^x', '(1/2)^x'],
  ['πθ', 'pi*theta'],
])('%s is written as %s', (text, expectedText) => {
  expect(formatAscii(parseExpression(text).expression)).toBe(expectedText);
});
