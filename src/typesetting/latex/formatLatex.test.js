import { parseExpression } from '../../math/parser/parseExpression.js';
import { formatPlainText } from '../formatPlainText.js';
import { formatLatex } from './formatLatex.js';

test.each([
  ['sin(2x)', 'sin 2x'],
  ['sin(2e15x)', 'sin(2 × 10¹⁵x)'],
  ['sin(x)^3 sqrt(cos(x))', 'sin³(x)√(cos x)'],
])('the argument in %s is bracketed only where its end is unclear', (text, expected) => {
  const latex = formatLatex(parseExpression(text).expression, { useDecimals: true });
  expect(formatPlainText(latex)).toBe(expected);
});
