import { countValuesBelow, getSortedValue } from './sample.js';

export const MIN_BIN_COUNT = 3;
export const MAX_BIN_COUNT = 30;

export function getAutoBinCount(valueCount) {
  return Math.min(Math.ceil(Math.sqrt(valueCount)), MAX_BIN_COUNT);
}

/**
 * Returns `binCount` equal bins `{ lowerEdge, upperEdge, valueCount }`, or one bin if all values
 * are equal. A bin includes its lower edge, and the last one also includes the maximum.
 */
export function computeBins(sample, binCount) {
  const valueCount = sample.sortedNumerators.length;
  const minimum = getSortedValue(sample, 0);
  const maximum = getSortedValue(sample, valueCount - 1);
  if (minimum.equals(maximum)) return [{ lowerEdge: minimum, upperEdge: maximum, valueCount }];

  const binWidth = maximum.sub(minimum).div(binCount);
  return Array.from({ length: binCount }, (_, index) => {
    const lowerEdge = minimum.add(binWidth.mul(index));
    const upperEdge = lowerEdge.add(binWidth);
    const endIndex = index === binCount - 1 ? valueCount : countValuesBelow(sample, upperEdge);
    return { lowerEdge, upperEdge, valueCount: endIndex - countValuesBelow(sample, lowerEdge) };
  });
}
