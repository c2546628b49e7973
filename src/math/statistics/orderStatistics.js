import { createRational } from '../numbers/rational.js';
import { countValuesAtMost, countValuesBelow, getSortedValue } from './sample.js';

const QUARTER_COUNT = 4;

/** Interpolates linearly between ranks: Hyndman and Fan's type 7, and Excel's QUARTILE.INC. */
function computeQuartile(sample, quartileIndex) {
  const rankInQuarters = (sample.sortedNumerators.length - 1) * quartileIndex;
  const lowerIndex = Math.floor(rankInQuarters / QUARTER_COUNT);
  const lowerValue = getSortedValue(sample, lowerIndex);
  const remainder = rankInQuarters % QUARTER_COUNT;
  if (remainder === 0) return lowerValue;

  const gap = getSortedValue(sample, lowerIndex + 1).sub(lowerValue);
  return lowerValue.add(gap.mul(createRational(remainder, QUARTER_COUNT)));
}

export function computeFiveNumberSummary(sample) {
  const [minimum, lowerQuartile, median, upperQuartile, maximum] = [0, 1, 2, 3, 4].map((index) =>
    computeQuartile(sample, index),
  );
  return { minimum, lowerQuartile, median, upperQuartile, maximum };
}

/** Returns the fences at 1.5 × IQR, and the sorted values strictly outside them. */
export function findOutliers(sample, { lowerQuartile, upperQuartile }) {
  const margin = upperQuartile.sub(lowerQuartile).mul(createRational(3, 2));
  const lowerFence = lowerQuartile.sub(margin);
  const upperFence = upperQuartile.add(margin);
  const indexes = [...sample.sortedNumerators.keys()];
  const outlierIndexes = [
    ...indexes.slice(0, countValuesBelow(sample, lowerFence)),
    ...indexes.slice(countValuesAtMost(sample, upperFence)),
  ];
  return {
    lowerFence,
    upperFence,
    outliers: outlierIndexes.map((index) => getSortedValue(sample, index)),
  };
}
