// A sample holds its values as BigInt numerators over one denominator. Sums and comparisons are
// then exact integer operations, with no fraction to reduce for each value.
import { createRational } from '../numbers/rational.js';

function getCommonDenominator(values) {
  let commonDenominator = 1n;
  for (const { denominator } of values) {
    if (commonDenominator % denominator !== 0n) {
      commonDenominator *= createRational(commonDenominator, denominator).d;
    }
  }
  return commonDenominator;
}

function compareIntegers(left, right) {
  if (left < right) return -1;
  return left > right ? 1 : 0;
}

/** `values` is a non-empty array of BigInt `{ numerator, denominator }` with denominator > 0. */
export function createSample(values) {
  const denominator = getCommonDenominator(values);
  const numerators = values.map((value) => value.numerator * (denominator / value.denominator));
  return { sortedNumerators: numerators.sort(compareIntegers), denominator };
}

/** Returns the value at `index` in ascending order, as a rational. */
export function getSortedValue({ sortedNumerators, denominator }, index) {
  return createRational(sortedNumerators[index], denominator);
}

function countLeadingValues({ sortedNumerators }, predicate) {
  let low = 0;
  let high = sortedNumerators.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(sortedNumerators[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function countValuesBelow(sample, limit) {
  const scaledLimit = limit.s * limit.n * sample.denominator;
  return countLeadingValues(sample, (numerator) => numerator * limit.d < scaledLimit);
}

export function countValuesAtMost(sample, limit) {
  const scaledLimit = limit.s * limit.n * sample.denominator;
  return countLeadingValues(sample, (numerator) => numerator * limit.d <= scaledLimit);
}
