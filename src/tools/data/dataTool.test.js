import * as fc from 'fast-check';

import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { formatShareText } from '../shared/formatShareText.js';
import { runTool } from '../toolRegistry.js';

const analyzeText = (valuesText, otherInputs, settings) =>
  runTool('data', { valuesText, ...otherInputs }, settings);
const getMeanText = ({ answer }) => formatPlainText(answer.lines[0]);

function getTileTexts({ answer }) {
  return Object.fromEntries(
    answer.tiles.map(({ label, expr, text }) => [label, text ?? formatPlainText(expr)]),
  );
}

describe('results', () => {
  test('5.2, 5.1, 5.3 with reference 5.0 has SD 0.10 and relative error 4.00%', () => {
    const outcome = analyzeText('5.2, 5.1, 5.3', { referenceValue: '5.0' });
    expect(outcome.summary).toBe('mean 5.20, n = 3');
    expect(getTileTexts(outcome)).toEqual({
      'Sample SD': '0.10',
      'Relative error': '4.00%',
      Min: '5.10',
      Median: '5.20',
      Max: '5.30',
    });
  });

  test('a reference of 0 leaves the relative error undefined', () => {
    const outcome = analyzeText('5.2, 5.1', { referenceValue: '0' });
    expect(getTileTexts(outcome)['Relative error']).toBe('Undefined (reference is 0)');
  });

  test('one value shows everything but the SD', () => {
    expect(getTileTexts(analyzeText('5.2', { referenceValue: '5' }))).toEqual({
      'Sample SD': 'Need at least 2 values',
      'Relative error': '4.00%',
      Min: '5.20',
      Median: '5.20',
      Max: '5.20',
    });
  });

  test.each([
    ['9,81\n9,79\n9,83', '9.81'],
    ['1,234.5\n1,236.5', '1235.50'],
    ['−5.2 5.1 −5.3', '−1.80'],
    ['1.00 1.01', '1.01'],
    ['0.1 0.2 −0.3', '0.00'],
    ['1e308 1e308', '1.00 × 10³⁰⁸'],
  ])('the mean of %j reads %s', (text, expected) => {
    expect(getMeanText(analyzeText(text))).toBe(expected);
  });

  test('a small SD is in scientific notation, not 0.00', () => {
    expect(getTileTexts(analyzeText('0.1012 0.1015 0.1009'))['Sample SD']).toBe('3.00 × 10⁻⁴');
  });

  test('follows the decimals setting', () => {
    expect(getTileTexts(analyzeText('1 2', {}, { decimals: 8 }))['Sample SD']).toBe('0.70710678');
  });

  test('the numeric results have full double precision despite a large offset', () => {
    expect(analyzeText('1000000.2 1000000.1 1000000.3').result).toMatchObject({
      valueCount: 3,
      mean: 1000000.2,
      standardDeviation: 0.1,
    });
  });

  test('flags an outlier and keeps it in the mean', () => {
    const outcome = analyzeText('10 11 12 13 54');
    expect(outcome.answer.notes).toEqual([
      '1 possible outlier by the 1.5 × IQR rule: 54. Nothing was removed.',
    ]);
    expect(getMeanText(outcome)).toBe('20.00');
  });

  test("the steps use the user's numbers", () => {
    const { steps } = analyzeText('5.2, 5.1, 5.3', { referenceValue: '5.0' }).explanation;
    expect(steps.slice(0, 5).map(({ expr }) => formatPlainText(expr))).toEqual([
      'Σx = 5.2 + 5.1 + 5.3 = 15.6',
      'x̄ = Σx/n = 15.6/3 = 5.20',
      'Σ(x − x̄)² = (5.2 − 5.2)² + (5.1 − 5.2)² + (5.3 − 5.2)² = 0.02',
      's = √(Σ(x − x̄)²/(n − 1)) = √(0.02/2) = 0.10',
      '|5.2 − 5|/|5| × 100% = 4.00%',
    ]);
  });
});

describe('report line', () => {
  test.each([
    ['5.2 cm 5.1 cm 5.3 cm', '(5.20 ± 0.06) cm'],
    ['0.1012 0.1015 0.1009', '0.10120 ± 0.00017'],
    ['1200 1350 1410', '1320 ± 60'],
    ['6.67e-11 6.68e-11', '(6.675 ± 0.005) × 10⁻¹¹'],
    ['2.9e8 3.0e8', '(2.95 ± 0.05) × 10⁸'],
    ['−0.51 0.5', '0.0 ± 0.5'],
    ['1 1.192', '1.10 ± 0.10'],
  ])('for %j is %s', (text, expected) => {
    expect(analyzeText(text).report.copyText).toBe(expected);
  });

  test.each([
    ['4.96', 'inside'],
    ['4.95', 'outside'],
  ])('says that reference %s lies %s the interval', (referenceValue, expected) => {
    expect(analyzeText('5.2 5.1 5.3', { referenceValue }).report.caption).toContain(expected);
  });

  test('is left out for equal values', () => {
    expect(analyzeText('5 5 5').report).toBeNull();
  });
});

describe('histogram', () => {
  const TENTHS = '1.0 1.1 1.2 1.3 1.4 1.5';

  test('decides bin edges exactly', () => {
    const { bins } = analyzeText(TENTHS, { binCount: 5 }).result;
    expect(bins.map(({ valueCount }) => valueCount)).toEqual([1, 1, 1, 1, 2]);
  });

  test('describes which edges a bar includes', () => {
    const { bars } = analyzeText(TENTHS, { binCount: 5, unit: 's' }).histogram;
    expect(bars.slice(3).map(({ description }) => description)).toEqual([
      '1.3 to under 1.4 s: 1 value',
      '1.4 to 1.5 s: 2 values',
    ]);
  });

  test('labels edges with enough digits to tell them apart', () => {
    expect(analyzeText('0.1012 0.1015 0.1009').histogram.edgeLabels).toEqual([
      '0.1009',
      '0.1012',
      '0.1015',
    ]);
  });

  test.each([null, '', 'auto'])('binCount %j is automatic', (binCount) => {
    expect(analyzeText(TENTHS, { binCount }).result.bins).toHaveLength(3);
  });

  test.each([2, 31])('refuses %i bins', (binCount) => {
    expect(analyzeText(TENTHS, { binCount }).errors).toEqual({
      binCount: 'The bin count must be an integer from 3 to 30',
    });
  });
});

describe('messages', () => {
  test('accepts 5,000 values', () => {
    expect(analyzeText('1\n'.repeat(5000)).result.valueCount).toBe(5000);
  });

  test.each([
    ['This has 5,001 values. The limit is 5,000 values.', '1\n'.repeat(5001)],
    ['This has more than 20,000 items. The limit is 5,000 values.', '1 '.repeat(30_000)],
    ['That text is over the 2 MB limit.', '1\n'.repeat(1_000_001)],
    ['The values have different units: “cm” and “mm”. Convert them to one unit.', '5.2 cm 53 mm'],
    ['The comma is ambiguous: does “1,234” mean 1.234, or 1234, or 1 and 234?', '1,234\n1,236'],
  ])('%s', (expected, text) => {
    expect(analyzeText(text).errors).toEqual({ valuesText: expected });
  });

  test('says that commas were decimal marks, and offers the other reading', () => {
    expect(analyzeText('9,81\n9,79\n9,83').feedback.comma).toMatchObject({
      text: 'Commas were read as decimal marks.',
      options: [{ label: '9.81' }, { label: '9 and 81' }],
    });
  });

  test.each([
    ['1 234.5', 'Spaces separate values. If “1 234.5” is one number, remove its space.'],
    ['987\n1.520', '“1.520” was read as a decimal. If points mark thousands, remove them.'],
    ['1/4, 2', '“1/4” was read as 0.25.'],
    ['5 mm', 'The data says “mm” and Unit says “cm”. Nothing was converted.'],
  ])('notes how %j was read', (text, expected) => {
    expect(analyzeText(text, { unit: 'cm' }).feedback.notes).toEqual([expected]);
  });

  test('asks about a column whose spaces could group thousands', () => {
    expect(analyzeText('1 234,5\n1 236,5').errors.valuesText).toMatch(/^Is “1 234,5” one number\?/);
  });

  test.each(['2024 lab run\n5.2\n5.1\n5.3', '1\t2\t3\n5.2\t5.1\t5.3'])(
    'leaves the first line of %j out of the mean',
    (text) => {
      expect(analyzeText(text).summary).toBe('mean 5.20, n = 3');
    },
  );

  test('marks a half-typed last value as unfinished', () => {
    expect(analyzeText('5.2, −').feedback.endsUnfinished).toBe(true);
  });
});

test('arbitrary text never throws or shows a non-finite number', () => {
  const fragments = [
    '1',
    '0',
    '5.2',
    '234',
    ',',
    '\n',
    ' ',
    '\t',
    '"',
    '-',
    'e300',
    'π',
    '/',
    '±',
    'cm',
    'Trial',
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...fragments)), (parts) => {
      const outcome = analyzeText(parts.join(''), { referenceValue: '5' });
      if (outcome.status === 'solved') expect(formatShareText(outcome)).not.toMatch(/NaN|Infinity/);
    }),
  );
});
