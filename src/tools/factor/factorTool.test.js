import * as fc from 'fast-check';

import { compileExpression } from '../../math/expression/compileExpression.js';
import { parseExpression } from '../../math/parser/parseExpression.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { runTool } from '../toolRegistry.js';

/** `input` is an expression, or three coefficients. */
function runFactor(input) {
  if (typeof input === 'string')
    return runTool('factor', { mode: 'expression', expression: input });
  const [a, b, c] = input.map(String);
  return runTool('factor', { a, b, c });
}

const getTileTexts = ({ answer }) => answer.tiles.map(({ expr }) => formatPlainText(expr));
const getStepFormulas = ({ explanation }) =>
  explanation.steps.map(({ expr }) => formatPlainText(expr));
const evaluateText = (text, x) => compileExpression(parseExpression(text).typedExpression)(x);

test.each([
  [[1, -5, 6], '(x − 2)(x − 3)'],
  [[1, -1.4, 0.49], '(x − 0.7)²'],
  [[1, -2, -1], '(x − 1 + √2)(x − 1 − √2)'],
  [['1/2', 0, -2], '(1/2)(x + 2)(x − 2)'],
  [[3, 6, 0], '3x(x + 2)'],
  [[2, 0, 0], '2x²'],
  ['2x^2-10x+12', '2(x − 2)(x − 3)'],
  ['6x²+x−2', '(3x + 2)(2x − 1)'],
  ['-x^2+4', '−(x + 2)(x − 2)'],
  ['x(x+1)-6', '(x + 3)(x − 2)'],
  ['5a^2-26a=24', '(5a + 4)(a − 6)'],
  ['x^2+5xy+6y^2', '(x + 3y)(x + 2y)'],
  ['y^2-x^2', '(y + x)(y − x)'],
  ['x^2-(1+√2)x+√2', '(x − 1)(x − √2)'],
  ['(x+1)^3-x^3-1', '3x(x + 1)'],
  ['6=x^2+x', '(x + 3)(x − 2)'],
  ['4x^2-3', '(2x + √3)(2x − √3)'],
  ['√2x^2+7x+5√2', '(√2 x + 5)(x + √2)'],
  ['4√3x^2+5x-2√3', '(√3 x + 2)(4x − √3)'],
  ['2x^2+3x-4', '2(x + (3 + √41)/4)(x + (3 − √41)/4)'],
  ['x^2-3x+1', '(x − (3 − √5)/2)(x − (3 + √5)/2)'],
])('factors %j as %s', (input, expected) => {
  expect(runFactor(input).summary).toBe(expected);
});

test.each([
  [
    [1, -5, 6],
    ['Δ = 1', 'x = 2, x = 3'],
  ],
  [
    [1, 0, 1],
    ['Δ = −4', 'x = ±i'],
  ],
  [
    [1, -2, 5],
    ['Δ = −16', 'x = 1 ± 2i'],
  ],
  [
    [1, -1.4, 0.49],
    ['Δ = 0', 'x = 0.7'],
  ],
  [
    [1, -2, -1],
    ['Δ = 8', 'x = 1 ± √2; x ≈ −0.41 or 2.41'],
  ],
  ['x^2-8', ['Δ = 32', 'x = ±2√2; x ≈ ±2.83']],
  ['x^2-2√3x+3', ['Δ = 0', 'x = √3 ≈ 1.73']],
  ['5a^2-26a=24', ['Δ = 1156', 'a = −4/5, a = 6']],
])('gives the discriminant and the roots of %j', (input, expected) => {
  expect(getTileTexts(runFactor(input))).toEqual(expected);
});

test('keeps the small root of a quadratic with a huge middle coefficient', () => {
  expect(getTileTexts(runFactor([1, 1e9, 1]))[1]).toContain('or −1.00 × 10⁻⁹');
});

test('says "No real factors" for a negative discriminant', () => {
  expect(runFactor([1, 0, 1]).answer.message).toBe('No real factors');
});

test('says that irrational roots do not factor over the integers', () => {
  expect(runFactor([1, -2, -1]).answer.notes[0]).toContain('does not factor over the integers');
});

test.each([
  ['2x^2-16', '2(x² − 8)'],
  ['2x^2+4x+10', '2(x² + 2x + 5)'],
])('gives the integer factorization of %s as %s', (expression, expected) => {
  expect(runFactor(expression).answer.notes).toEqual([expect.stringContaining(expected)]);
});

test('does not factor or expand a single term', () => {
  expect(getStepFormulas(runFactor([2, 0, 0]))).toEqual([
    '2x²',
    'Δ = b² − 4ac = 0² − 4 · 2 · 0 = 0',
    'x = −b/(2a) = 0/4 = 0',
  ]);
});

test('names the coefficients A, B and C if the variable is a', () => {
  expect(getStepFormulas(runFactor('a^2-5a+6'))[0]).toContain('A = 1, B = −5, C = 6; Δ = B² − 4AC');
});

test('expands conjugate factors as a difference of squares', () => {
  expect(getStepFormulas(runFactor([1, -2, -1])).at(-1)).toContain('= (x − 1)² − 2 =');
});

test('writes no equals sign in steps that show rounded coefficients', () => {
  const outcome = runFactor(['7'.repeat(30), `-${'9'.repeat(30)}`, 1]);
  expect(getStepFormulas(outcome).join()).not.toContain('=');
});

test.each([[[0, 2, 1]], ['x^3'], ['x^1000'], ['(x^2-1)/x'], ['x^3/x'], ['x^2-x^2+x'], ['7']])(
  '%j is not quadratic',
  (input) => {
    expect(Object.values(runFactor(input).errors)).toEqual(['Not quadratic']);
  },
);

test('refuses coefficients with more than 300 digits in all', () => {
  expect(runFactor(['1e-900', '1e900', 3]).errors.form).toMatch('300 digits');
});

test('is incomplete while a coefficient is blank', () => {
  expect(runFactor([1, '', 6])).toEqual({ status: 'incomplete' });
});

test.each([
  ['x^2-5x+6', 'Factor pair'],
  ['6x^2+x-2', 'Grouping'],
  ['4x^2-9', 'Difference of squares'],
  ['4x^2+12x+9', 'Perfect square'],
  ['x^2-3x', 'Common factor'],
])('the classroom method for %s is "%s"', (expression, expected) => {
  expect(runFactor(expression).explanation.methods[1].label).toBe(expected);
});

describe('for random quadratics', () => {
  const integers = fc.integer({ min: -30, max: 30 });
  const nonzeroIntegers = integers.filter(Boolean);
  const factorableQuadratics = fc
    .tuple(nonzeroIntegers, integers, nonzeroIntegers, integers)
    .map(([p, q, r, s]) => [p * r, p * s + q * r, q * s]);
  const decimalQuadratics = fc
    .tuple(nonzeroIntegers, integers, integers)
    .map((values) => values.map((value) => value / 10));
  const realQuadratics = fc
    .oneof(factorableQuadratics, decimalQuadratics, fc.tuple(nonzeroIntegers, integers, integers))
    .filter(([a, b, c]) => b * b >= 4 * a * c);

  function expectEqualPolynomial(text, [a, b, c]) {
    for (const x of [-3, 1, 2]) expect(evaluateText(text, x)).toBeCloseTo(a * x * x + b * x + c, 6);
  }

  test('the factors expand back to the input', () => {
    fc.assert(
      fc.property(realQuadratics, (coefficients) =>
        expectEqualPolynomial(runFactor(coefficients).summary, coefficients),
      ),
      { numRuns: 300 },
    );
  });

  test('every side of the last step equals the input', () => {
    fc.assert(
      fc.property(realQuadratics, (coefficients) => {
        // A single term is already factored, so its steps do not end with a check.
        fc.pre(coefficients.slice(1).some(Boolean));
        const { expr } = runFactor(coefficients).explanation.steps.at(-1);
        for (const side of formatPlainText(expr).split(' = '))
          expectEqualPolynomial(side, coefficients);
      }),
    );
  });
});
