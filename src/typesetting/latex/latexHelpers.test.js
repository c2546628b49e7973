import { bracketOperand, formatRaised } from './latexHelpers.js';

test.each(['-2', '1 + \\sqrt{2}', '3 \\times 10^{20}'])('bracketOperand brackets %s', (latex) => {
  expect(bracketOperand(latex)).toBe(`(${latex})`);
});

test.each([
  '2',
  '\\sqrt{4 - 2 \\sqrt{2}}',
  '\\frac{1 + \\sqrt{5}}{2}',
  '\\ln(e - 1)',
  '\\left| x - 1 \\right|',
])('bracketOperand leaves %s as it is', (latex) => {
  expect(bracketOperand(latex)).toBe(latex);
});

test.each([
  ['1.5', '1.5^{2}'],
  ['e', 'e^{2}'],
  ['-5', '(-5)^{2}'],
  ['\\sqrt{3}', '(\\sqrt{3})^{2}'],
])('formatRaised squares %s as %s', (base, expected) => {
  expect(formatRaised(base, 2)).toBe(expected);
});
