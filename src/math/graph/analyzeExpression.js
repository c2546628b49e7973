// The analysis of a typed function over one interval of x.
import { findDerivative } from '../calculus/differentiation/findDerivative.js';
import { findLimit } from '../calculus/limits/findLimit.js';
import {
  createExactPoint,
  createNumericPoint,
  listEndApproaches,
} from '../calculus/points/points.js';
import { ZERO } from '../expression/nodes.js';
import { canonicalizeExpression } from '../expression/transform.js';
import { catchMathError } from '../MathError.js';
import {
  X,
  convertPointToValue,
  createAnalysis,
  createInterval,
  evaluateValue,
} from './analysis.js';
import { collectDomain, collectRange } from './collectSets.js';
import { ExpressionProbe } from './ExpressionProbe.js';
import { isZeroPiece, listZeros, splitMonotonic } from './splitMonotonic.js';

const WHOLE_AXIS = { lower: createNumericPoint(-Infinity), upper: createNumericPoint(Infinity) };
/** A function that already equals its limit this close to 0, as |x|/x does, approaches nothing. */
const LEVEL_TEST_X = Math.SQRT1_2;

const isContinuous = ({ y, left, right }) => left?.upperLimit === y && right?.lowerLimit === y;
const convertKnot = ({ x, y }) => ({ x: convertPointToValue(x), y: convertPointToValue(y) });

function isPole({ left, right }) {
  return [left?.upperLimit, right?.lowerLimit].some(
    (limit) => limit && !limit.node && Math.abs(limit.value) === Infinity,
  );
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

function findHorizontalAsymptotes({ expression, evaluate }) {
  const limits = listEndApproaches(WHOLE_AXIS).flatMap((approach) => {
    const { kind, value } = findLimit(expression, approach);
    if (kind !== 'finite') return [];
    return evaluate(-approach.side * LEVEL_TEST_X) === evaluateValue(value) ? [] : value;
  });
  return [...new Map(limits.map((limit) => [limit.key, limit])).values()];
}

/** Returns the part of an analysis that a plot marks. */
export function collectMarkedFeatures(probe, knots) {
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

/** `interval` is `{ lower, upper }`. If `isResolved` is false, only the y-intercept is known. */
export function analyzeExpression(expression, interval) {
  const probe = new ExpressionProbe(expression);
  const valueAtZero = probe.getValue(createExactPoint(ZERO));
  const analysis = createAnalysis({
    shape: 'custom',
    expression,
    yIntercept: valueAtZero && convertPointToValue(valueAtZero),
    horizontalAsymptotes: catchMathError(() => findHorizontalAsymptotes(probe)).value ?? [],
  });

  const knots = splitMonotonic(probe, interval);
  const collectProperties = () => ({
    ...collectMarkedFeatures(probe, knots),
    derivative: findDerivative(canonicalizeExpression(expression), X)?.derivative,
    zeroIntervals: collectZeroIntervals(knots),
    increasing: collectIntervals(knots, ({ sign }) => sign > 0),
    decreasing: collectIntervals(knots, ({ sign }) => sign < 0),
    constant: collectIntervals(knots, ({ sign }) => sign === 0),
    domain: collectDomain(knots),
    range: collectRange(knots),
  });
  const properties = knots && catchMathError(collectProperties).value;
  return { ...analysis, ...properties, isResolved: Boolean(properties) };
}
