import { extent, quantileSorted, range } from 'd3-array';

import { MIN_RELATIVE_SPAN, clampValue } from './viewport.js';

const SAMPLE_COUNT = 120;
/** The fraction of a curve's values, at each end, that may lie outside the view. */
const OUTLIER_FRACTION = 0.1;
/** How far past those quantiles a value still counts as ordinary, in spans between them. */
const OUTLIER_DISTANCE = 0.5;
/** How far past its features a curve is followed, in spans of the features. */
const FEATURE_DISTANCE = 2;
const MARGIN_FRACTION = 0.15;
const MAX_MAGNITUDE = 1e100;
const MIN_MAGNITUDE = 1e-100;

const isDrawable = (y) => Math.abs(y) <= MAX_MAGNITUDE;

/** Returns `[min, max]` of a curve without the values beside its poles, or [] if it has none. */
function findOrdinaryRange(evaluate, xMin, xMax) {
  const values = range(SAMPLE_COUNT + 1)
    .map((index) => evaluate(xMin + ((xMax - xMin) * index) / SAMPLE_COUNT))
    .filter(isDrawable)
    .sort((left, right) => left - right);
  if (values.length === 0) return [];

  const lower = quantileSorted(values, OUTLIER_FRACTION);
  const upper = quantileSorted(values, 1 - OUTLIER_FRACTION);
  const distance = OUTLIER_DISTANCE * (upper - lower);
  if (distance === 0) return extent(values);
  return [
    Math.max(values[0], lower - distance),
    Math.min(values[values.length - 1], upper + distance),
  ];
}

function isResolvable(min, max) {
  return max - min > Math.max(MIN_MAGNITUDE, MIN_RELATIVE_SPAN * Math.abs(max));
}

/**
 * Returns a viewport from `xMin` to `xMax` whose y range shows `points` (`{ y }`) and the body of
 * `curves` (`{ evaluate }`). A pole or a steep end runs off the plot, so that it does not flatten
 * the rest. The x-axis is included if it is near.
 */
export function fitViewport({ xMin, xMax, curves, points = [] }) {
  const featureValues = points.map(({ y }) => y).filter(isDrawable);
  let curveValues = curves.flatMap(({ evaluate }) => findOrdinaryRange(evaluate, xMin, xMax));

  const [featureMin, featureMax] = extent(featureValues);
  if (isResolvable(featureMin, featureMax)) {
    const distance = FEATURE_DISTANCE * (featureMax - featureMin);
    curveValues = curveValues.map((y) =>
      clampValue(y, featureMin - distance, featureMax + distance),
    );
  }

  let [min = 0, max = 0] = extent([...featureValues, ...curveValues]);
  const isAxisNear = Math.max(min, -max) <= max - min;
  if (isAxisNear || !isResolvable(min, max)) [min, max] = extent([min, max, 0]);
  const margin = isResolvable(min, max) ? MARGIN_FRACTION * (max - min) : 1;
  return { xMin, xMax, yMin: min - margin, yMax: max + margin };
}
