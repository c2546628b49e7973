import { extent, maxIndex, quantileSorted, range } from 'd3-array';

import { narrowMinimum } from '../numerics/bisection.js';
import { MIN_RELATIVE_SPAN, clampValue } from './viewport.js';

const SAMPLE_COUNT = 120;
/** The fraction of a curve's values, at each end, that may lie outside the view. */
const OUTLIER_FRACTION = 0.1;
/** How far past those quantiles a value still counts as ordinary, in spans between them. */
const OUTLIER_DISTANCE = 0.5;
/** How far past its features a curve is followed, in spans of the features. */
const FEATURE_DISTANCE = 2;
const MARGIN_FRACTION = 0.25;
const MAX_MAGNITUDE = 1e100;
const MIN_MAGNITUDE = 1e-100;

const isDrawable = (y) => Math.abs(y) <= MAX_MAGNITUDE;

/**
 * Returns the value at the highest (`sign` 1) or lowest (`sign` −1) of `samples` if the curve turns
 * smoothly there. Returns NaN at a pole or an end, which the view need not include.
 */
function findPeakValue(evaluate, samples, sign) {
  const index = maxIndex(samples, ({ y }) => sign * y);
  const [previous, sample, next] = [-1, 0, 1].map((offset) => samples[index + offset]);
  if (!previous || !next) return NaN;
  const x = narrowMinimum((value) => -sign * evaluate(value), previous.x, sample.x, next.x);
  return Math.abs(evaluate(x) - sample.y) < Math.abs(sample.y) ? evaluate(x) : NaN;
}

/** Returns the y values that bound the body of a curve, without the values beside its poles. */
function findBodyValues(evaluate, xMin, xMax) {
  const samples = range(SAMPLE_COUNT + 1)
    .map((index) => xMin + ((xMax - xMin) * index) / SAMPLE_COUNT)
    .map((x) => ({ x, y: evaluate(x) }))
    .filter(({ y }) => isDrawable(y));
  if (samples.length === 0) return [];

  const values = samples.map(({ y }) => y).sort((left, right) => left - right);
  const lower = quantileSorted(values, OUTLIER_FRACTION);
  const upper = quantileSorted(values, 1 - OUTLIER_FRACTION);
  const distance = lower === upper ? Infinity : OUTLIER_DISTANCE * (upper - lower);
  return [
    ...extent(values).map((y) => clampValue(y, lower - distance, upper + distance)),
    ...[-1, 1].map((sign) => findPeakValue(evaluate, samples, sign)).filter(isDrawable),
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
  let curveValues = curves.flatMap(({ evaluate }) => findBodyValues(evaluate, xMin, xMax));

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
