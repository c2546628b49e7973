import { formatPlainText } from './formatPlainText.js';
import { formatSpeech } from './formatSpeech.js';

test.each([
  ['(x - 2)(x - 3)', '(x − 2)(x − 3)'],
  ['x = \\frac{-b \\pm \\sqrt{b^2 - 4ac}}{2a}', 'x = (−b ± √(b² − 4ac))/(2a)'],
  ['\\frac{1}{2} x', '(1/2)x'],
  ['\\frac{1}{1 + \\frac{1}{x}}', '1/(1 + 1/x)'],
  ['\\int_0^2 x^2 \\, dx', '∫₀² x² dx'],
  ['\\int_0^{\\pi} \\sin x \\, dx', '∫ from 0 to π of sin x dx'],
  ['S_n = 6.67 \\times 10^{-11}', 'Sₙ = 6.67 × 10⁻¹¹'],
  ['e^{-x^2}', 'exp(−x²)'],
  ['\\begin{bmatrix} 1 & -2 \\\\ 3 & 4 \\end{bmatrix}', '[1, −2; 3, 4]'],
  ['[\\begin{array}{cc|c} 1 & 0 & 5 \\end{array}]', '[1, 0 | 5]'],
])('formatPlainText writes %s as %s', (latex, expected) => {
  expect(formatPlainText(latex)).toBe(expected);
});

test.each([
  ['x^2 - 1', 'x squared minus 1'],
  ['\\frac{x + 1}{2}', 'the fraction x plus 1 over 2, end fraction'],
  ['\\sqrt{x + 1} + 2', 'the square root of x plus 1, end root, plus 2'],
  ['\\arcsinh x', 'inverse hyperbolic sine x'],
  ['\\int_0^2 x \\, dx', 'the integral from 0 to 2 of x d x'],
  [
    '\\begin{vmatrix} 1 & 2 \\\\ 3 & 4 \\end{vmatrix}',
    'the determinant with row 1: 1, 2; row 2: 3, 4',
  ],
])('formatSpeech reads %s as "%s"', (latex, expected) => {
  expect(formatSpeech(latex)).toBe(expected);
});

test.each(['\\unknown', '(x', '\\frac{1}'])('%s is outside the LaTeX subset', (latex) => {
  expect(() => formatPlainText(latex)).toThrow(`LaTeX "${latex}"`);
});

test.each([formatPlainText, formatSpeech])('%p formats 40 nested exponents', (formatText) => {
  const latex = `${'y^{'.repeat(40)}y${'}'.repeat(40)}`;
  expect(formatText(latex).match(/[yʸ]/g)).toHaveLength(41);
});
