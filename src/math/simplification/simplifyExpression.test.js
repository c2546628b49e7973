import { formatAscii } from '../expression/formatAscii.js';
import { parseExpression } from '../parser/parseExpression.js';
import { simplifyExpression } from './simplifyExpression.js';

const formatText = (text) => formatAscii(parseExpression(text).expression);
const simplifyText = (text) => formatAscii(simplifyExpression(parseExpression(text).expression));

test.each([
  ['(x^2 - 1)/(x - 1)', 'x + 1'],
  ['(x + 1)^2 - (x - 1)^2', '4x'],
  ['1/(1 + 1/x)', 'x/(x + 1)'],
  ['(1 - x)/(x - 1)^2', '1/(1 - x)'],
  ['x e^x + e^x', '(x + 1)e^x'],
  ['3sin(x)^2 + 3cos(x)^2', '3'],
  ['cosh(x)^2 - sinh(x)^2', '1'],
  ['sec(x)^2 - 1', 'tan(x)^2'],
  ['sin(2x)/cos(2x)', 'tan(2x)'],
  ['x^2/abs(x)', 'abs(x)'],
])('%s simplifies to %s', (text, expectedText) => {
  expect(simplifyText(text)).toBe(formatText(expectedText));
});

test.each(['3x^2 - 6x', '1 - 1/x^2', 'e^x + e^(-x)', 'sqrt(x^2 + 2x)', '(x + 1)^100000 + x'])(
  '%s keeps its form',
  (text) => {
    expect(simplifyText(text)).toBe(formatText(text));
  },
);
