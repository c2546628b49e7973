import { narrowBoundary, narrowMinimum } from './bisection.js';
import { sampleFunction, snapToShortDecimal } from './sampling.js';

const DEFAULT_INTERVAL_COUNT = 600;
const DEFAULT_MAX_COUNT = 200;
// Distances, as fractions of the magnitude of x.
const PROBE_DISTANCE = 1e-6;
const MERGE_DISTANCE = 1e-7;
const SNAP_DISTANCE = 1e-12;
const NOISE_BAND_DISTANCE = 1e-3;
const WIDE_PROBE_DISTANCE = 0.1;
/** Values below this, and below this fraction of |f| at WIDE_PROBE_DISTANCE, are rounding noise. */
const NOISE_LEVEL = 1e-9;
/** The most that |f| at a zero may be, as a fraction of |f| at PROBE_DISTANCE from it. */
const MAX_RESIDUAL_RATIO = 0.1;
/** A multiple of this is exact as a double, so a function undefined there has a true hole. */
const EXACT_BINARY_UNIT = 2 ** -10;

function narrowSignChange(evaluate, from, to) {
  const sign = Math.sign(evaluate(from));
  const { inside, outside } = narrowBoundary((x) => Math.sign(evaluate(x)) === sign, from, to);
  return Math.abs(evaluate(outside)) < Math.abs(evaluate(inside)) ? outside : inside;
}

/** A local minimum of |f| between samples can touch the axis, or cross it twice. */
function findMinimumCandidates(evaluate, previous, sample, next) {
  const evaluateMagnitude = (x) => Math.sign(sample.y) * evaluate(x);
  const x = narrowMinimum(evaluateMagnitude, previous.x, sample.x, next.x);
  if (evaluateMagnitude(x) >= 0) return [x];
  return [narrowSignChange(evaluate, previous.x, x), narrowSignChange(evaluate, next.x, x)];
}

/** Returns the points near `sample` that may be zeros. */
function findCandidates(evaluate, previous, sample, next) {
  if (sample.y === 0) {
    const isIsolated = [previous, next].every((other) => other === sample || other.y !== 0);
    return isIsolated ? [sample.x] : [];
  }
  if (Number.isNaN(sample.y) !== Number.isNaN(next.y)) {
    const [inside, outside] = Number.isNaN(next.y) ? [sample, next] : [next, sample];
    return [narrowBoundary((x) => !Number.isNaN(evaluate(x)), inside.x, outside.x).inside];
  }
  if (next.y / sample.y < 0) return [narrowSignChange(evaluate, sample.x, next.x)];
  const isMinimum = (previous === sample || previous.y / sample.y > 1) && next.y / sample.y >= 1;
  return isMinimum ? findMinimumCandidates(evaluate, previous, sample, next) : [];
}

/** Returns the smaller finite |f| at `distance` to either side of `x`, or 0 if neither is finite. */
function measureNearbyValue(evaluate, x, distance) {
  const values = [evaluate(x - distance), evaluate(x + distance)].filter(Number.isFinite);
  return values.length === 0 ? 0 : Math.min(...values.map(Math.abs));
}

/** Around the triple zero of x³ − 3x² + 3x − 1, a wide band of values is only rounding noise. */
function isRoundingNoise(evaluate, x, magnitude) {
  const nearbyValue = measureNearbyValue(evaluate, x, WIDE_PROBE_DISTANCE * magnitude);
  return Math.abs(evaluate(x)) < NOISE_LEVEL * Math.min(1, nearbyValue);
}

/** |f| falls to nothing at a zero. It grows at a pole, and stays level at a jump. */
function isZero(evaluate, x, magnitude) {
  const snapped = snapToShortDecimal(x, SNAP_DISTANCE * magnitude);
  const testedX = snapped % EXACT_BINARY_UNIT === 0 ? snapped : x;
  const nearbyValue = measureNearbyValue(evaluate, x, PROBE_DISTANCE * magnitude);
  return (
    Math.abs(evaluate(testedX)) < MAX_RESIDUAL_RATIO * nearbyValue ||
    isRoundingNoise(evaluate, testedX, magnitude)
  );
}

/** Prefers 1 to 0.99999999 where the function cannot tell them apart. */
function snapZero(evaluate, x, magnitude) {
  const isEquivalent = (snapped) =>
    Math.abs(evaluate(snapped)) <= Math.abs(evaluate(x)) &&
    (Math.abs(snapped - x) <= SNAP_DISTANCE * magnitude ||
      isRoundingNoise(evaluate, (snapped + x) / 2, magnitude));
  const candidates = [NOISE_BAND_DISTANCE, MERGE_DISTANCE].map((distance) =>
    snapToShortDecimal(x, distance * magnitude),
  );
  return candidates.find(isEquivalent) ?? x;
}

/**
 * Returns the isolated zeros of `evaluate` from `from` to `to`, in ascending order: crossings,
 * touching points and zeros at the end of the domain, but never a pole, a jump or a hole. It stops
 * at `maxCount` zeros, and can miss zeros that share one of the `intervalCount` sample intervals.
 */
export function findZeros(evaluate, from, to, options = {}) {
  const { intervalCount = DEFAULT_INTERVAL_COUNT, maxCount = DEFAULT_MAX_COUNT } = options;
  const samples = sampleFunction(evaluate, from, to, intervalCount);
  const zeros = [];

  function addIfZero(x) {
    const magnitude = Math.max(Math.abs(x), Math.min(1, to - from));
    const isDuplicate = Math.abs(x - zeros[zeros.length - 1]) <= MERGE_DISTANCE * magnitude;
    if (!isDuplicate && isZero(evaluate, x, magnitude))
      zeros.push(snapZero(evaluate, x, magnitude));
  }

  for (let index = 0; index < samples.length && zeros.length < maxCount; index += 1) {
    const sample = samples[index];
    const previous = index === 0 ? sample : samples[index - 1];
    findCandidates(evaluate, previous, sample, samples[index + 1] ?? sample).forEach(addIfZero);
  }
  return zeros.slice(0, maxCount);
}
