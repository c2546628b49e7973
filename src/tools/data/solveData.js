import { convertToNumber } from '../../math/numbers/rational.js';
import { computeConfidenceInterval } from '../../math/statistics/confidenceInterval.js';
import { computeBins, getAutoBinCount } from '../../math/statistics/histogram.js';
import { computeMoments, computeRelativeError } from '../../math/statistics/moments.js';
import { computeFiveNumberSummary, findOutliers } from '../../math/statistics/orderStatistics.js';
import { createSample } from '../../math/statistics/sample.js';

/** `mean` and `standardDeviation` are doubles. `statistics` holds every result as a rational. */
export function solveData({ values, reference, binCount }) {
  const valueCount = values.length;
  const sample = createSample(values);
  const moments = computeMoments(sample);
  const quartiles = computeFiveNumberSummary(sample);

  return {
    valueCount,
    mean: convertToNumber(moments.mean),
    standardDeviation: moments.standardDeviation && convertToNumber(moments.standardDeviation),
    bins: computeBins(sample, binCount ?? getAutoBinCount(valueCount)),
    statistics: {
      ...moments,
      ...quartiles,
      ...findOutliers(sample, quartiles),
      reference,
      relativeError: reference && computeRelativeError(moments.mean, reference),
      interval:
        moments.squaredDeviationSum.n > 0n ? computeConfidenceInterval(moments, valueCount) : null,
    },
  };
}
