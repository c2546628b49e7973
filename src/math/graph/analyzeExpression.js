// The analysis of a typed function over one interval of x.
import { findDerivative } from '../calculus/differentiation/findDerivative.js';
import { comparePoints, createExactPoint, isInfinitePoint } from '../calculus/points/points.js';
import { ZERO } from '../expression/nodes.js';
import { catchMathError } from '../MathError.js';
import { X, convertPointToValue, createAnalysis, createInterval } from './analysis.js';
import { collectDomain, collectRange } from './collectSets.js';
import { ExpressionProbe } from './ExpressionProbe.js';
import { findEndAsymptotes } from './findEndAsymptotes.js';
import { isZeroPiece, listZeros, splitMonotonic } from './splitMonotonic.js';

const isContinuous = ({ y, left, right }) => left?.upperLimit === y && right?.lowerLimit === y;
const convertKnot = ({ x, y }) => ({ x: convertPointToValue(x), y: convertPointToValue(y) });

function isPole({ left, right }) {
  return [left?.upperLimit, right?.lowerLimit].some((limit) => limit && isInfinitePoint(limit));
}

function isHole(knot) {
  const { y, left, right } = knot;
  if (y || !left || !right || isPole(knot)) return false;
  return comparePoints(left.upperLimit, right.lowerLimit) === 0;
}

/** Returns the open intervals of the pieces that `predicate` accepts, joined where continuous. */
function collectIntervals(knots, predicate) {
  const intervals = [];
  for (const knot of knots.filter(({ right }) => right && predicate(right))) {
    const to = convertPointToValue(knot.right.upper);
    if (isContinuous(knot) && predicate(knot.left)) intervals[intervals.length - 1].to = to;
    else intervals.push(createInterval(convertPointToValue(knot.x), to));
  }
  return intervals;
}

/** Returns the intervals on which the function is 0, with each end at which it is 0 too. */
export function collectZeroIntervals(knots) {
  const zeroBounds = knots.filter(({ y }) => y?.value === 0).map(({ x }) => convertPointToValue(x));
  return collectIntervals(knots, isZeroPiece).map(({ from, to }) => ({
    from,
    to,
    includesFrom: zeroBounds.includes(from),
    includesTo: zeroBounds.includes(to),
  }));
}

function collectMarkedFeatures(probe, knots) {
  const interiorKnots = knots.slice(1, -1);
  return {
    zeros: listZeros(probe, knots).map(convertPointToValue),
    turningPoints: interiorKnots
      .filter((knot) => isContinuous(knot) && knot.left.sign * knot.right.sign < 0)
      .map((knot) => ({ kind: knot.left.sign > 0 ? 'maximum' : 'minimum', ...convertKnot(knot) })),
    endPoints: interiorKnots.filter(({ y, left, right }) => y && !(left && right)).map(convertKnot),
    verticalAsymptotes: knots
      .filter((knot) => !knot.y && isPole(knot))
      .map(({ x }) => convertPointToValue(x)),
  };
}

function collectProperties(probe, knots, derivative) {
  const valueAtZero = probe.getValue(createExactPoint(ZERO));
  return {
    ...collectMarkedFeatures(probe, knots),
    yIntercept: valueAtZero && convertPointToValue(valueAtZero),
    holes: knots.filter(isHole).map(({ x, left }) => convertKnot({ x, y: left.upperLimit })),
    derivative,
    zeroIntervals: collectZeroIntervals(knots),
    increasing: collectIntervals(knots, ({ sign }) => sign > 0),
    decreasing: collectIntervals(knots, ({ sign }) => sign < 0),
    constant: collectIntervals(knots, ({ sign }) => sign === 0),
    domain: collectDomain(knots),
    range: collectRange(knots),
  };
}

/** Returns what `collect` makes of the knots of `interval`, or null if they cannot all be found. */
function analyzeKnots(probe, interval, collect) {
  const { value } = catchMathError(() => {
    // The simplified derivative is factored, so algebra finds more of its zeros exactly.
    const derivative = findDerivative(probe.canonicalExpression, X)?.derivative;
    const knots = splitMonotonic(probe, derivative, interval);
    return knots && collect(probe, knots, derivative);
  });
  return value ?? null;
}

/** Returns only the part of an analysis that a plot marks, or null. */
export function findMarkedFeatures(expression, interval) {
  return analyzeKnots(new ExpressionProbe(expression), interval, collectMarkedFeatures);
}

/** `interval` is `{ lower, upper }`. If `isResolved` is false, only the y-intercept is known. */
export function analyzeExpression(expression, interval) {
  const probe = new ExpressionProbe(expression);
  const properties = analyzeKnots(probe, interval, collectProperties);
  return createAnalysis({
    shape: 'custom',
    expression,
    endAsymptotes: findEndAsymptotes(probe),
    ...(properties ?? { isResolved: false, yIntercept: probe.getExactValue(ZERO) }),
  });
}
