import * as fc from 'fast-check';

import { BigNumber, Fraction } from '../../math/mathjs.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { runTool } from '../toolRegistry.js';

const runList = (termsText) => runTool('sequence', { mode: 'custom', termsText });

function runFormula(termFormula, firstIndex, lastIndex, settings) {
  const inputs = { mode: 'custom', customForm: 'formula', termFormula, firstIndex, lastIndex };
  return runTool('sequence', inputs, settings);
}

function createListText(length, formatTerm) {
  return Array.from({ length }, (_, index) => formatTerm(index + 1)).join(', ');
}

describe('a list of terms', () => {
  test.each([
    ['1, 2, 3,', 'Sₙ = 6.00'],
    ['1,5', 'Sₙ = 6.00'],
    ['1,000', 'Sₙ = 1.00'],
    ['1 2 3', 'Sₙ = 6.00'],
    ['1\r\n2;3\t4', 'Sₙ = 10.00'],
    ['0.1, 0.2, −.3', 'Sₙ = 0.00'],
    ['−1 1/2, 2×10^3, 5e-1', 'Sₙ = 1999.00'],
    ['√8, −2√2, 4cos(60°)', 'Sₙ = 2.00'],
    ['1e400, 1, −1e400', 'Sₙ = 1.00'],
  ])('%j gives %s', (text, expected) => {
    expect(runList(text).summary).toBe(expected);
  });

  test('is incomplete while it has only separators', () => {
    expect(runList(' , ,').status).toBe('incomplete');
  });

  test.each([
    ['1, 2, abc', 'Term 3 (“abc”) is not a number'],
    ['1, 1/0', 'Term 2 (“1/0”) is undefined: it divides by zero'],
    ['1, 2, …, 9', 'Term 3 (“…”) is not a number. Type every term, or use a formula.'],
  ])('%j names its invalid term', (text, expected) => {
    expect(runList(text).errors).toEqual({ termsText: expected });
  });

  test('marks a half-typed term as unfinished', () => {
    expect(runList('1, 2/').unfinishedFields).toEqual(['termsText']);
  });

  test('sums 10,000 fractions', () => {
    expect(runList(createListText(10_000, (index) => `1/${index}`)).summary).toBe('Sₙ ≈ 9.79');
  });

  test('rejects 10,001 terms and names the limit', () => {
    expect(runList(createListText(10_001, String)).errors.termsText).toBe(
      'A list holds at most 10,000 terms, and this one has 10,001',
    );
  });

  test('rejects 201 different expressions and names the limit', () => {
    const { errors } = runList(createListText(201, (index) => `√${index}`));
    expect(errors.termsText).toMatch('at most 200 different expressions');
  });

  test('sums decimals exactly', () => {
    const decimalText = fc.integer().map((integer) => (integer / 1000).toFixed(3));
    fc.assert(
      fc.property(fc.array(decimalText, { minLength: 1 }), (texts) => {
        const expected = texts.reduce((sum, text) => sum.add(text), new Fraction(0));
        expect(runList(texts.join()).result.sum.value.toFraction()).toBe(expected.toFraction());
      }),
      { numRuns: 30 },
    );
  });
});

describe('a formula', () => {
  test.each([
    ['k^2', 1, 10, 'Sₙ = 385.00'],
    ['1/k', 1, 10_000, 'Sₙ ≈ 9.79'],
    ['i^3', 1, 10_000, 'Sₙ = 2500500025000000.00'],
    ['5', -2, 7, 'Sₙ = 50.00'],
    ['(-1)^k', 1, 9999, 'Sₙ = −1.00'],
    ['4(-1)^n/(2n+1)', 0, 2000, 'Sₙ ≈ 3.14'],
    ['floor(k/2)+ceil(k/2)+round(k/2)+|k|', -5, 4, 'Sₙ = 17.00'],
    ['1/(√k+√(k+1))', 1, 99, 'Sₙ = 9.00'],
    ['floor(√k)', 0, 899, 'Sₙ ≈ 17545.00'],
    ['cos(kπ/2)^2', 1, 2000, 'Sₙ ≈ 1000.00'],
    ['3^k', 1, 10_000, 'Sₙ ≈ 2.45 × 10⁴⁷⁷¹'],
    ['10^(-k)', 5000, 6000, 'Sₙ ≈ 1.11 × 10⁻⁵⁰⁰⁰'],
  ])('%s from %s to %s gives %s', (formula, firstIndex, lastIndex, expected) => {
    expect(runFormula(formula, firstIndex, lastIndex).summary).toBe(expected);
  });

  test('keeps a telescoping sum of 10,000 terms exact', () => {
    expect(runFormula('1/(k(k+1))', 1, 10_000).result.sum.value.toFraction()).toBe('10000/10001');
  });

  test.each([
    ['1/k', -3, 3, 'The term at k = 0 is undefined'],
    ['n/n', 0, 3, 'The term at n = 0 is undefined'],
    ['1/(k-900)', 1, 1000, 'The term at k = 900 is undefined'],
    ['tan(k°)', 1, 1000, 'The term at k = 90 is undefined'],
    ['√k', -1, 1000, 'Outside domain: The term at k = −1'],
    ['(-1)^(k/2)', 0, 1000, 'Outside domain: The term at k = 1'],
  ])('%s from %s to %s names its undefined term', (formula, firstIndex, lastIndex, expected) => {
    expect(runFormula(formula, firstIndex, lastIndex).errors.termFormula).toMatch(expected);
  });

  test.each([
    ['k', 5, 1, "The last index can't be less than the first"],
    ['k', 0, 10_000, 'A sum can have at most 10,000 terms, and this one has 10,001'],
    [`${'k+'.repeat(30)}k`, 1, 10_000, 'A formula this long can have at most 4,918 terms'],
  ])('%s rejects the range %s to %s', (formula, firstIndex, lastIndex, expected) => {
    expect(runFormula(formula, firstIndex, lastIndex).errors.lastIndex).toMatch(expected);
  });

  test('writes out the first terms and the last', () => {
    const formulas = runFormula('k^2', 1, 10).explanation.steps.map(({ expr }) => expr);
    expect(formulas.map(formatPlainText)).toEqual([
      'Σ from k = 1 to 10 of k² = 1² + 2² + 3² + … + 10²',
      'S₁₀ = 1 + 4 + 9 + … + 100',
      'S₁₀ = 385',
    ]);
  });

  test('brackets a term that is a sum', () => {
    const { steps } = runFormula('√(k+1)-√k', 2, 3).explanation;
    expect(formatPlainText(steps[1].expr)).toBe('S₂ = (√3 − √2) + (2 − √3)');
  });

  test('does not work out terms that are the indices themselves', () => {
    expect(runFormula('k', 1, 5).explanation.steps).toHaveLength(2);
  });

  test.each([
    ['3(1/2)^(n-1)', 1, 8, 'a₁ = 3, r = 1/2, n = 8'],
    ['2^k', 0, 10, 'a₁ = 1, r = 2, n = 11'],
    ['(-1)^k 2^(k+1)/3^k', 2, 6, 'a₁ = 8/9, r = −2/3, n = 5'],
  ])(
    'also sums %s from %s to %s as the geometric sequence %s',
    (formula, firstIndex, lastIndex, expected) => {
      const { steps } = runFormula(formula, firstIndex, lastIndex).explanation.methods[1];
      expect(formatPlainText(steps[0].expr)).toBe(expected);
    },
  );

  test.each(['k 2^k', '2^(k^2)', '2^k+1', '1^k'])('does not treat %s as geometric', (formula) => {
    expect(runFormula(formula, 1, 5).explanation.methods).toBeUndefined();
  });

  test('also sums a polynomial with the standard sums', () => {
    const { steps } = runFormula('k^3+2k^2-3k+1', 3, 20).explanation.methods[1];
    expect(formatPlainText(steps[steps.length - 1].expr)).toBe(
      'S₁₈ = 44091 + 2 · 2865 − 3 · 207 + 18 = 49218',
    );
  });
});

describe('an approximate sum', () => {
  test('shows a third decimal when it cannot tell on which side of a tie it lies', () => {
    expect(runFormula('(1/2)^k', 4, 2000).summary).toBe('Sₙ ≈ 0.125');
  });

  test('says so when it cannot be told from 0', () => {
    const { summary, answer } = runFormula('sin(k°)', 1, 720);
    expect([summary, ...answer.notes]).toEqual(['Sₙ ≈ 0', expect.stringMatching('close to 0')]);
  });

  test('is refused when cancellation leaves no certain digit', () => {
    expect(runFormula('2^(k+1)-2*2^k', 1, 2000).errors.termFormula).toMatch('cancel too closely');
  });

  test('has bounds that contain the sum computed with 64 digits', () => {
    const ratioText = fc.integer({ min: -3000, max: 3000 }).map((value) => `${value}.7e-2`);
    const termCount = 300;
    fc.assert(
      fc.property(ratioText, (ratio) => {
        let power = new BigNumber(1);
        let expected = new BigNumber(0);
        for (let index = 1; index <= termCount; index += 1) {
          power = power.times(ratio);
          expected = expected.plus(power.div(index));
        }
        const { lower, upper } = runFormula(`(${ratio})^k/k`, 1, termCount).result.sum;
        expect([lower.lte(expected), upper.gte(expected)]).toEqual([true, true]);
      }),
      { numRuns: 8 },
    );
  });
});
