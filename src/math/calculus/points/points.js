// A point on the x-axis is `{ value, node }`. `value` is a double, and `node` is the exact constant,
// or null for ±∞ and for a point that is known only numerically.
import { evaluateConstant } from '../../expression/approximateConstant.js';
import { compareConstants } from '../../expression/constantArithmetic.js';
import { createNegation } from '../../expression/constructors.js';

// Doubles that are this close, relative to their size, may stand for the same number.
const ROUNDING_TOLERANCE = 1e-12;
// Irrational, so that an interior value misses the round numbers where functions are singular.
const INTERIOR_FRACTION = Math.SQRT2 - 1;

export function createExactPoint(node) {
  return { value: evaluateConstant(node), node };
}

/** `value` may be infinite. */
export function createNumericPoint(value) {
  return { value, node: null };
}

export function createNumericInterval(from, to) {
  return { lower: createNumericPoint(from), upper: createNumericPoint(to) };
}

export const REAL_LINE = createNumericInterval(-Infinity, Infinity);

export function negatePoint({ value, node }) {
  return { value: -value, node: node && createNegation(node) };
}

export function isInfinitePoint({ value, node }) {
  return !node && !Number.isFinite(value);
}

export function isApproximatePoint({ value, node }) {
  return !node && Number.isFinite(value);
}

/** Returns −1, 0 or 1 as `left` is below, at or above `right`. */
export function comparePoints(left, right) {
  const tolerance = ROUNDING_TOLERANCE * Math.min(Math.abs(left.value), Math.abs(right.value));
  const isClose = left.value === right.value || Math.abs(left.value - right.value) < tolerance;
  if (!isClose) return Math.sign(left.value - right.value);
  return left.node && right.node ? compareConstants(left.node, right.node) : 0;
}

/** Returns the `{ lower, upper }` pieces that the interior `points` cut an interval into. */
export function splitInterval({ lower, upper }, points) {
  const ends = [lower];
  const interiorPoints = points.filter(
    (point) => comparePoints(lower, point) < 0 && comparePoints(point, upper) < 0,
  );
  for (const point of interiorPoints.sort(comparePoints)) {
    if (comparePoints(ends[ends.length - 1], point) !== 0) ends.push(point);
    else if (point.node) ends[ends.length - 1] = point;
  }
  return ends.map((end, index) => ({ lower: end, upper: ends[index + 1] ?? upper }));
}

/** Returns a double inside an interval, which rises with `fraction` from 0 to 1. */
export function getInteriorValue({ lower, upper }, fraction = INTERIOR_FRACTION) {
  const [from, to] = [lower.value, upper.value];
  if (Number.isFinite(to - from)) return from + (to - from) * fraction;
  const odds = fraction / (1 - fraction);
  if (Number.isFinite(from)) return from + Math.max(1, Math.abs(from)) * odds;
  return Number.isFinite(to) ? to - Math.max(1, Math.abs(to)) / odds : odds - 1 / odds;
}

/** Returns the `{ point, side }` approaches to the two ends of an interval from inside it. */
export function listEndApproaches({ lower, upper }) {
  return [
    { point: lower, side: 1 },
    { point: upper, side: -1 },
  ];
}
