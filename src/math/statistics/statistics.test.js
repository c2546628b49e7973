import { deviation, quantile } from 'd3-array';
import * as fc from 'fast-check';

import { createRational, parseDecimal } from '../numbers/rational.js';
import { computeConfidenceInterval } from './confidenceInterval.js';
import { computeBins, getAutoBinCount } from './histogram.js';
import { computeMoments, computeRelativeError } from './moments.js';
import { computeFiveNumberSummary, findOutliers } from './orderStatistics.js';
import { createSample } from './sample.js';

function parseSample(numbers) {
  const rationals = numbers.map((number) => parseDecimal(String(number)));
  return createSample(rationals.map(({ s, n, d }) => ({ numerator: s * n, denominator: d })));
}

const hundredths = fc.integer({ min: -100_000, max: 100_000 }).map((integer) => integer / 100);
const measurements = fc.array(hundredths, { minLength: 2, maxLength: 40 });
const getCounts = (bins) => bins.map(({ valueCount }) => valueCount);

describe('computeMoments', () => {
  test('agrees with d3-array on the sample standard deviation', () => {
    fc.assert(
      fc.property(measurements, (numbers) => {
        const { standardDeviation } = computeMoments(parseSample(numbers));
        expect(Number(standardDeviation)).toBeCloseTo(deviation(numbers), 9);
      }),
    );
  });

  test('is exact for a spread below the resolution of a double', () => {
    const texts = [1, 2, 3].map((digit) => `1${'0'.repeat(20)}.${digit}`);
    expect(computeMoments(parseSample(texts)).standardDeviation.toFraction()).toBe('1/10');
  });

  test('is exact for values with coprime denominators', () => {
    const values = [3n, 7n].map((denominator) => ({ numerator: 1n, denominator }));
    expect(computeMoments(createSample(values)).mean.toFraction()).toBe('5/21');
  });

  test('has no standard deviation for one value', () => {
    expect(computeMoments(parseSample([5])).standardDeviation).toBeNull();
  });
});

describe('computeRelativeError', () => {
  test('is positive for a negative reference', () => {
    expect(computeRelativeError(parseDecimal('-4.8'), createRational(-5)).toFraction()).toBe('4');
  });

  test('is null for a reference of 0', () => {
    expect(computeRelativeError(createRational(1), createRational(0))).toBeNull();
  });
});

describe('computeFiveNumberSummary', () => {
  test('agrees with the type 7 quantiles of d3-array', () => {
    fc.assert(
      fc.property(measurements, (numbers) => {
        Object.values(computeFiveNumberSummary(parseSample(numbers))).forEach((value, index) => {
          expect(Number(value)).toBeCloseTo(quantile(numbers, index / 4), 9);
        });
      }),
    );
  });
});

describe('findOutliers', () => {
  function findOutlierNumbers(numbers) {
    const sample = parseSample(numbers);
    return findOutliers(sample, computeFiveNumberSummary(sample)).outliers.map(Number);
  }

  test('flags values beyond either fence', () => {
    expect(findOutlierNumbers([-0.11, 0.2, 0.3, 0.4, 0.71])).toEqual([-0.11, 0.71]);
  });

  test('does not flag a value that lies on a fence', () => {
    expect(findOutlierNumbers([-0.1, 0.2, 0.3, 0.4, 0.7])).toEqual([]);
  });
});

describe('computeBins', () => {
  test('puts each of evenly spaced values in the bin that it starts, and the maximum in the last', () => {
    const integer = (min, max) => fc.integer({ min, max });
    fc.assert(
      fc.property(integer(-999, 999), integer(1, 99), integer(3, 30), (start, step, binCount) => {
        const numbers = Array.from(
          { length: binCount + 1 },
          (_, index) => (start + index * step) / 10,
        );
        expect(getCounts(computeBins(parseSample(numbers), binCount))).toEqual([
          ...Array(binCount - 1).fill(1),
          2,
        ]);
      }),
    );
  });

  test('counts every value once', () => {
    fc.assert(
      fc.property(measurements, fc.integer({ min: 3, max: 30 }), (numbers, binCount) => {
        const counts = getCounts(computeBins(parseSample(numbers), binCount));
        expect(counts.reduce((sum, count) => sum + count)).toBe(numbers.length);
      }),
    );
  });

  test('returns one bin for equal values', () => {
    expect(getCounts(computeBins(parseSample([2, 2, 2]), 5))).toEqual([3]);
  });
});

test.each([
  [3, 2],
  [25, 5],
  [26, 6],
  [5000, 30],
])('getAutoBinCount(%i) is %i', (valueCount, expected) => {
  expect(getAutoBinCount(valueCount)).toBe(expected);
});

// The critical values are from mpmath.
test.each([
  [2, 12.7062047362],
  [3, 4.3026527297],
  [10, 2.2621571628],
  [5000, 1.9604386467],
])(
  'computeConfidenceInterval for %i values spans %f standard errors on each side',
  (valueCount, expected) => {
    const moments = { mean: createRational(10), standardError: createRational(1) };
    const { lowerLimit, upperLimit } = computeConfidenceInterval(moments, valueCount);
    expect(Number(lowerLimit)).toBeCloseTo(10 - expected, 9);
    expect(Number(upperLimit)).toBeCloseTo(10 + expected, 9);
  },
);
