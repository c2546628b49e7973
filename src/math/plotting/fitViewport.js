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
/** With equal scales, the least fraction of the width and of the height that curves must fill. */
const MIN_FILLED_FRACTION = 0.1;
const MAX_MAGNITUDE = 1e100;
const MIN_MAGNITUDE = 1e-100;

const isDrawable = (y) => Math.abs(y) <= MAX_MAGNITUDE;

function listDrawableSamples(evaluate, xMin, xMax) {
  return range(SAMPLE_COUNT + 1)
    .map((index) => xMin + ((xMax - xMin) * index) / SAMPLE_COUNT)
    .map((x) => ({ x, y: evaluate(x) }))
    .filter(({ y }) => isDrawable(y));
}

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
  const samples = listDrawableSamples(evaluate, xMin, xMax);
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

/**
 * Returns a viewport with the same scale on both axes, as on graph paper, in which slopes look true.
 * Returns null if that would hide one of `points`, or leave a curve too flat or too steep to read.
 */
export function fitEqualScaleViewport({ xMin, xMax, curves, points }, { width, height }) {
  const ySpan = ((xMax - xMin) * height) / width;
  const [featureMin = 0, featureMax = 0] = extent(points, ({ y }) => y);
  const maxOffset = ySpan / (2 + 4 * MARGIN_FRACTION);
  if (featureMax - featureMin > 2 * maxOffset) return null;

  const center = clampValue(0, featureMax - maxOffset, featureMin + maxOffset);
  const sampleLists = curves.map(({ evaluate }) => listDrawableSamples(evaluate, xMin, xMax));
  const isTooSteep = (samples) =>
    samples.filter(({ y }) => Math.abs(y - center) <= ySpan / 2).length <
    MIN_FILLED_FRACTION * samples.length;
  const [min, max] = extent(sampleLists.flat(), ({ y }) => y);
  const isTooFlat = max > min && max - min < MIN_FILLED_FRACTION * ySpan;
  const [yMin, yMax] = [center - ySpan / 2, center + ySpan / 2];
  if (isTooFlat || sampleLists.some(isTooSteep) || !isResolvable(yMin, yMax)) return null;
  return { xMin, xMax, yMin, yMax };
}
