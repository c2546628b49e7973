// The domain and the range of a function, from the knots that splitMonotonic returns.
import { comparePoints, createNumericPoint } from '../calculus/points/points.js';
import { isRationalNode } from '../expression/nodes.js';
import { convertPointToValue } from './analysis.js';
import { listPieces } from './splitMonotonic.js';

/** Converts an interval between `{ value, node }` points to an analysis interval. */
function convertInterval({ lower, upper, includesFrom, includesTo }) {
  const convertBound = (point) =>
    point.node || Number.isFinite(point.value) ? convertPointToValue(point) : null;
  const from = convertBound(lower);
  const to = comparePoints(lower, upper) === 0 ? from : convertBound(upper);
  return { from, to, includesFrom, includesTo };
}

export function collectDomain(knots) {
  const intervals = [];
  const excluded = [];
  for (const { x, y, left, right } of knots) {
    const isDefined = y !== null;
    if (!left && (right || isDefined)) intervals.push({ lower: x, includesFrom: isDefined });
    if (!right && (left || isDefined)) {
      Object.assign(intervals[intervals.length - 1], { upper: x, includesTo: isDefined });
    }
    if (left && right && !isDefined) excluded.push(convertPointToValue(x));
  }
  return { intervals: intervals.map(convertInterval), excluded };
}

/** `intervals` are sorted by their lower bound, closed ones first. */
function mergeIntervals(intervals) {
  const merged = [];
  for (const interval of intervals) {
    const last = merged[merged.length - 1];
    const gapSign = last ? comparePoints(interval.lower, last.upper) : 1;
    if (gapSign > 0 || (gapSign === 0 && !last.includesTo && !interval.includesFrom)) {
      merged.push({ ...interval });
      continue;
    }
    const order = comparePoints(interval.upper, last.upper);
    if (order > 0) Object.assign(last, { upper: interval.upper, includesTo: interval.includesTo });
    if (order === 0) last.includesTo ||= interval.includesTo;
  }
  return merged;
}

export function collectRange(knots) {
  // The ends of the x range are arbitrary, so 0.54 says more there than an exact −sin 10.
  const endValues = [knots[0].y, knots[knots.length - 1].y];
  const isRounded = (y) => endValues.includes(y) && !(y.node && isRationalNode(y.node));
  const convertBound = (y) => (isRounded(y) ? createNumericPoint(y.value) : y);
  // e^(−1000) underflows to 0, which it never reaches.
  const isUnderflow = (y) => isRounded(y) && y.value === 0;
  const createSpan = (lower, upper, isClosed) => ({
    lower: convertBound(lower),
    upper: convertBound(upper),
    includesFrom: isClosed,
    includesTo: isClosed,
  });

  const spans = [
    ...knots.filter(({ y }) => y && !isUnderflow(y)).map(({ y }) => createSpan(y, y, true)),
    ...listPieces(knots).map(({ lowerLimit, upperLimit, sign }) =>
      sign < 0
        ? createSpan(upperLimit, lowerLimit, false)
        : createSpan(lowerLimit, upperLimit, sign === 0),
    ),
  ];
  spans.sort(
    (left, right) =>
      comparePoints(left.lower, right.lower) || right.includesFrom - left.includesFrom,
  );
  return { intervals: mergeIntervals(spans).map(convertInterval), excluded: [] };
}
