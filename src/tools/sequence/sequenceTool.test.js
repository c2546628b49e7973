import * as fc from 'fast-check';

import { Fraction } from '../../math/mathjs.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { runTool } from '../toolRegistry.js';

function runArithmetic(firstTerm, commonDifference, termCount, settings) {
  return runTool('sequence', { firstTerm, commonDifference, termCount }, settings);
}

function runGeometric(firstTerm, commonRatio, termCount, settings) {
  return runTool('sequence', { mode: 'geometric', firstTerm, commonRatio, termCount }, settings);
}

function getTiles({ answer }) {
  return Object.fromEntries(answer.tiles.map(({ label, expr }) => [label, formatPlainText(expr)]));
}

const getStepFormulas = ({ explanation }) =>
  explanation.steps.map(({ expr }) => formatPlainText(expr));

const fractionText = fc
  .tuple(fc.integer({ min: -30, max: 30 }), fc.integer({ min: 1, max: 12 }))
  .map((parts) => parts.join('/'));

function addTerms(firstTerm, getNextTerm, termCount) {
  let term = new Fraction(firstTerm);
  let sum = term;
  for (let index = 1; index < termCount; index += 1) {
    term = getNextTerm(term);
    sum = sum.add(term);
  }
  return sum;
}

describe('an arithmetic sequence', () => {
  test.each([
    [3, 3, 8, 'Sₙ = 108.00'],
    [20, '−7', 12, 'Sₙ = −222.00'],
    [1, 1, '10,000', 'Sₙ = 50005000.00'],
    ['1.005', 0, 1, 'Sₙ ≈ 1.01'],
    ['1e-9', '1e-9', 5, 'Sₙ = 1.50 × 10⁻⁸'],
    ['1/3', '√2', 7, 'Sₙ ≈ 32.03'],
  ])('a₁ = %s, d = %s, n = %s gives %s', (firstTerm, difference, termCount, expected) => {
    expect(runArithmetic(firstTerm, difference, termCount).summary).toBe(expected);
  });

  test('substitutes into the formulas for the sum and the nth term', () => {
    expect(getStepFormulas(runArithmetic(3, 3, 8)).slice(1)).toEqual([
      'S₈ = (8/2)[2 · 3 + (8 − 1) · 3]',
      'S₈ = 4 · 27 = 108',
      'a₈ = a₁ + (n − 1)d = 3 + 7 · 3 = 24',
    ]);
  });

  test('has no step for the nth term when n = 1', () => {
    expect(getStepFormulas(runArithmetic(4, 5, 1)).pop()).toBe('S₁ = 1/2 · 8 = 4');
  });

  test('lists the first eight terms', () => {
    const [firstTerms] = runArithmetic(3, 3, 100).answer.facts;
    expect(formatPlainText(firstTerms.expr)).toBe('3, 6, 9, 12, 15, 18, 21, 24, …');
  });

  test.each(['0', '2.5', '10,001', '−3'])('rejects n = %s and names the limits', (termCount) => {
    expect(runArithmetic(1, 1, termCount).errors).toEqual({
      termCount: 'n must be an integer from 1 to 10,000',
    });
  });

  test('has a formula that equals the sum of its terms', () => {
    fc.assert(
      fc.property(fractionText, fractionText, fc.integer({ min: 1, max: 60 }), (a, d, n) => {
        const expected = addTerms(a, (term) => term.add(d), n);
        expect(runArithmetic(a, d, n).result.sum.value.toFraction()).toBe(expected.toFraction());
      }),
      { numRuns: 30 },
    );
  });
});

describe('a geometric sequence', () => {
  test.each([
    [5, 1, 4, 'Sₙ = 20.00'],
    [5, -1, 9999, 'Sₙ = 5.00'],
    [5, -1, 10_000, 'Sₙ = 0.00'],
    [5, 0, 1, 'Sₙ = 5.00'],
    [5, 0, 10_000, 'Sₙ = 5.00'],
    [0, 7, 10_000, 'Sₙ = 0.00'],
    [1, 2, 64, 'Sₙ = 18446744073709551615.00'],
    [1, 2, 10_000, 'Sₙ ≈ 2.00 × 10³⁰¹⁰'],
    [1, 1.05, 10_000, 'Sₙ ≈ 1.56 × 10²¹³'],
    [1, 10, 10_000, 'Sₙ ≈ 1.11 × 10⁹⁹⁹⁹'],
    [1, -10, 10_000, 'Sₙ ≈ −9.09 × 10⁹⁹⁹⁸'],
    [1, 0.5, 10_000, 'Sₙ ≈ 2.00'],
    [1, 'π', 10_000, 'Sₙ ≈ 1.47 × 10⁴⁹⁷¹'],
    [1, '1+1e-60', 10_000, 'Sₙ ≈ 10000.00'],
  ])('a₁ = %s, r = %s, n = %s gives %s', (firstTerm, ratio, termCount, expected) => {
    expect(runGeometric(firstTerm, ratio, termCount).summary).toBe(expected);
  });

  test.each([
    ['below', 10_000, 'Sₙ ≈ 0.12'],
    ['above', 9999, 'Sₙ ≈ 0.13'],
  ])('rounds a sum that is 10⁻⁴⁷⁷² %s the tie 0.125', (_, termCount, expected) => {
    expect(runGeometric('1/6', '−1/3', termCount).summary).toBe(expected);
  });

  test.each([
    [3, 2, 10, ['2¹⁰ = 1024', 'S₁₀ = 3 · (−1023)/(−1) = 3069']],
    [1000, 1.05, 20, ['1.05²⁰ ≈ 2.65329771', 'S₂₀ ≈ 1000 · (−1.65329771)/(−0.05) ≈ 33065.95']],
  ])(
    'a₁ = %s, r = %s, n = %s works out rⁿ before the sum',
    (firstTerm, ratio, termCount, expected) => {
      expect(getStepFormulas(runGeometric(firstTerm, ratio, termCount)).slice(2, 4)).toEqual(
        expected,
      );
    },
  );

  test('writes an exact sum with a positive denominator', () => {
    expect(getTiles(runGeometric(1, 'e', 5))['Exact sum']).toBe('(e⁵ − 1)/(e − 1)');
  });

  test('shows n · a₁ when r = 1', () => {
    expect(getStepFormulas(runGeometric(5, 1, 4)).slice(0, 2)).toEqual([
      'Sₙ = n · a₁',
      'S₄ = 4 · 5 = 20',
    ]);
  });

  test('has a sum to infinity when |r| < 1', () => {
    expect(getTiles(runGeometric(12, '−1/3', 5))['Sum to infinity']).toBe('9');
  });

  test.each([1, -1, 2])('has no sum to infinity when r = %s', (ratio) => {
    expect(getTiles(runGeometric(1, ratio, 5))).not.toHaveProperty('Sum to infinity');
  });

  test('shows an nth term below the range of doubles', () => {
    expect(getTiles(runGeometric(1, 0.5, 10_000))['10,000th term']).toBe('≈ 1.00 × 10⁻³⁰¹⁰');
  });

  test('keeps a radical ratio exact', () => {
    expect(getTiles(runGeometric(1, '√2', 10))['Exact sum']).toBe('31 + 31√2');
  });

  test('scales the chart of terms past the range of doubles', () => {
    const { chartBars } = runGeometric('1e400', -2, 3);
    expect(chartBars.map(({ value }) => value)).toEqual([0.25, -0.5, 1]);
  });

  test('has a formula that equals the sum of its terms', () => {
    fc.assert(
      fc.property(fractionText, fractionText, fc.integer({ min: 1, max: 60 }), (a, r, n) => {
        const expected = addTerms(a, (term) => term.mul(r), n);
        expect(runGeometric(a, r, n).result.sum.value.toFraction()).toBe(expected.toFraction());
      }),
      { numRuns: 30 },
    );
  });
});

describe('the values under Sₙ', () => {
  test('omit the exact sum when two decimals already give it', () => {
    expect(getTiles(runArithmetic(3, 3, 8, { decimals: 6 }))).toEqual({ '8th term': '24' });
  });

  test('include the fraction and the decimals setting, while Sₙ keeps two decimals', () => {
    const outcome = runArithmetic('1/3', 1, 2, { decimals: 5 });
    expect(outcome.summary).toBe('Sₙ ≈ 1.67');
    expect(getTiles(outcome)).toMatchObject({ 'Exact sum': '5/3', 'More decimals': '≈ 1.66667' });
  });

  test.each([
    [1, '1st term'],
    [12, '12th term'],
    [22, '22nd term'],
    [103, '103rd term'],
  ])('name term %s "%s"', (termCount, label) => {
    expect(getTiles(runArithmetic(1, 1, termCount))).toHaveProperty(label);
  });
});
