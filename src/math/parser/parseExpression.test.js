import * as fc from 'fast-check';

import { compileExpression } from '../expression/compileExpression.js';
import { parseExpression } from './parseExpression.js';

const { E, PI, abs, asin, atan, cos, exp, log, log10, log2, sin, sqrt } = Math;
const x = 0.7;

function getErrorCode(text, options) {
  try {
    parseExpression(text, options);
    return null;
  } catch (error) {
    return error.code ?? error.stack;
  }
}

test.each([
  ['x(x+1)', x * (x + 1)],
  ['2xsin(x)', 2 * x * sin(x)],
  ['xe^x', x * exp(x)],
  ['x 2^x', x * 2 ** x],
  ['sin x', sin(x)],
  ['sin 2x', sin(2 * x)],
  ['sin x cos x', sin(x) * cos(x)],
  ['sin x^2', sin(x ** 2)],
  ['sin x/x', sin(x) / x],
  ['sin^2(x)', sin(x) ** 2],
  ['sin²2x', sin(2 * x) ** 2],
  ['sin^-1(x)', asin(x)],
  ['sin⁻¹x', asin(x)],
  ['arctan x', atan(x)],
  ['|x-1|', abs(x - 1)],
  ['2|x|-||x|-3|', 2 * x - abs(x - 3)],
  ['x²', x ** 2],
  ['x**2', x ** 2],
  ['2^x^2', 2 ** (x ** 2)],
  ['√x', sqrt(x)],
  ['√2x', sqrt(2) * x],
  ['π − 2 × x · 3 ÷ 4', PI - (2 * x * 3) / 4],
  ['X + x', 2 * x],
  ['𝑥 + １', x + 1],
  ['Sin(x)', sin(x)],
  ['2[x+1]', 2 * (x + 1)],
  ['y = x + 1', x + 1],
  ['f(x) = x + 1', x + 1],
  ['a_n = 2n', 2 * x],
  ['uₖ = 2k', 2 * x],
  ['h = 2t', 2 * x],
  ['sin(2(x+1', sin(2 * (x + 1))],
  ['2θ', 2 * x],
  ['ln x', log(x)],
  ['log x', log10(x)],
  ['log2(x)', log2(x)],
  ['1/2x', x / 2],
  ['pi/2x', (PI * x) / 2],
  ['e^2x', E ** 2 * x],
  ['-x^2', -(x ** 2)],
  ['2e-3', 0.002],
  ['.5', 0.5],
  ['0,5', 0.5],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['-1 1/2', -1.5],
  ['1½', 1.5],
  ['6.67×10^-2', 0.0667],
  ['5cos(30°)', 5 * cos(PI / 6)],
  ['(-8)^(1/3)', -2],
  ['5 ÷ 2 1/2', 2],
  ['log₂8', 3],
  ['1/(2×10^3)', 0.0005],
])('reads %s', (text, expected) => {
  expect(compileExpression(parseExpression(text).expression)(x)).toBeCloseTo(expected, 12);
});

test.each([
  ['3²ˣ⁺¹', 3 ** (2 * x + 1)],
  ['x²ᐟ³', x ** (2 / 3)],
  ['e⁻⁰˙⁵ᵘ', exp(-0.5 * x)],
  ['2 ³√x', 2 * x ** (1 / 3)],
  ['−⁴√125/5', -(125 ** (1 / 4)) / 5],
  ['|³√x − 1|', 1 - x ** (1 / 3)],
  ['x²ᵉ⁺¹', x ** (2 * E + 1)],
  ['x²√3', x ** 2 * sqrt(3)],
  ['2⌈x⌉ + ⌊x⌋', 2],
  ['≈ 9.79', 9.79],
  ['~9.79', 9.79],
])('reads the copied answer %s', (text, expected) => {
  expect(compileExpression(parseExpression(text).expression)(x)).toBeCloseTo(expected, 12);
});

test.each([
  ['6/', 'missingOperand'],
  ['x^', 'missingOperand'],
  ['sin()', 'missingOperand'],
  ['*2', 'missingLeftOperand'],
  ['x2', 'missingOperator'],
  ['x+1)', 'unmatchedBracket'],
  ['50%', 'unexpectedText'],
  ['1:5', 'unexpectedText'],
  ['8/3 ≈ 2.67', 'unexpectedText'],
  ['≈', 'unexpectedText'],
  ['x = 5', 'unexpectedEquation'],
  ['x = y^2', 'unexpectedEquation'],
  ['a(b) = 6c', 'unexpectedEquation'],
  ['x^2 1/2', 'missingOperator'],
  ['1/2 1/3', 'missingOperator'],
  ['1/6.67×10^-11', 'ambiguousDivisor'],
  ['2. x^2 - 9', 'malformedNumber'],
  ['5 cm', 'unknownName'],
  ['gamma(x)', 'unknownName'],
  ['x + y', 'tooManyVariables'],
  ['1..5', 'malformedNumber'],
  ['1,000', 'ambiguousComma'],
  ['1/0', 'divisionByZero'],
  ['tan(90°)', 'divisionByZero'],
  ['0sqrt(-4)', 'outsideDomain'],
  ['ln(1-pi)', 'outsideDomain'],
  ['9^9^9', 'limitExceeded'],
  [`${'('.repeat(41)}1`, 'tooDeep'],
  ['1'.repeat(501), 'tooLong'],
])('rejects %s as %s', (text, expectedCode) => {
  expect(getErrorCode(text)).toBe(expectedCode);
});

test('reads 1,000 as one thousand where an integer is expected', () => {
  expect(parseExpression('1,000', { isIntegerExpected: true }).expression.key).toBe('1000');
});

test('reads the letter x as a times sign in a constant', () => {
  expect(parseExpression('2 x 10^3', { maxVariableCount: 0 }).expression.key).toBe('2000');
});

test('keeps the domain of the text in typedExpression', () => {
  expect(compileExpression(parseExpression('sqrt(x)^2').typedExpression)(-1)).toBeNaN();
});

test('the canonical expression equals the typed one wherever that is defined', () => {
  const { text: texts } = fc.letrec((tie) => ({
    text: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom('x', 'x', '2', '3', '(1/2)', 'pi', '(-x)'),
      fc
        .tuple(tie('text'), fc.constantFrom(...'+-*/'), tie('text'))
        .map((parts) => `(${parts.join('')})`),
      fc
        .tuple(tie('text'), fc.constantFrom('2', '3', '-1', '1/2', '1/3', '2/3', '-3/2'))
        .map(([base, exponent]) => `(${base}^(${exponent}))`),
      fc
        .tuple(fc.constantFrom('sin', 'cos', 'atan', 'abs', 'ln'), tie('text'))
        .map(([name, argument]) => `${name}(${argument})`),
    ),
  }));
  fc.assert(
    fc.property(texts, fc.constantFrom(-2.3, -0.4, 0.6, 1.7), (text, point) => {
      fc.pre(getErrorCode(text) === null);
      const { expression, typedExpression } = parseExpression(text);
      const expected = compileExpression(typedExpression)(point);
      fc.pre(Math.abs(expected) < 1e6);
      expect(compileExpression(expression)(point)).toBeCloseTo(expected, 4);
    }),
    { numRuns: 500 },
  );
});
