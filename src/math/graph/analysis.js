// An analysis describes one function. Each value in it is a constant node, or a number if it is
// known only approximately.
//
// - `shape`: which analyzer made it. A quadratic with a = 0 has the shape 'linear'.
// - `expression`: the function in x, with its angles in radians
// - `zeros`, `zeroIntervals` and `yIntercept` (or null)
// - `turningPoints` (`{ kind, x, y }`), and the `endPoints` and `holes` (`{ x, y }`) of its domain
// - `increasing`, `decreasing` and `constant`: lists of open intervals
// - `verticalAsymptotes`, and the horizontal or slant `endAsymptotes` (`{ slope, intercept }`)
// - `domain` and `range`: sets, which are `{ intervals, excluded }`
// - `period`: if set, every x above repeats with it, except that zeros repeat with `zeroPeriod`
import { evaluateConstant } from '../expression/approximateConstant.js';
import { simplifyConstant } from '../expression/constantArithmetic.js';
import { createSymbol } from '../expression/nodes.js';
import { substituteExpression } from '../expression/transform.js';
import { catchMathError } from '../MathError.js';

export const X = createSymbol('x');
/** A longer exact form, such as sin(10)/10 + cos(10)/100, says less than its decimal. */
const MAX_EXACT_KEY_LENGTH = 32;

/** A bound of null is infinite. */
export function createInterval(from, to, isClosed = false) {
  return { from, to, includesFrom: isClosed, includesTo: isClosed };
}

export const REAL_LINE = createInterval(null, null);

export function createSet(interval, excluded = []) {
  return { intervals: [interval], excluded };
}

/** Returns the set from `bound` upward if `sign` is positive, and downward otherwise. */
export function createHalfLineSet(bound, sign) {
  return createSet(
    sign > 0 ? createInterval(bound, null, true) : createInterval(null, bound, true),
  );
}

/** Returns `intervals` as `increasing` if `sign` is positive, and as `decreasing` otherwise. */
export function createTrend(sign, intervals) {
  return sign > 0 ? { increasing: intervals } : { decreasing: intervals };
}

export function createAnalysis(properties) {
  return {
    isResolved: true,
    zeros: [],
    zeroIntervals: [],
    yIntercept: null,
    turningPoints: [],
    endPoints: [],
    holes: [],
    increasing: [],
    decreasing: [],
    constant: [],
    verticalAsymptotes: [],
    endAsymptotes: [],
    domain: createSet(REAL_LINE),
    range: createSet(REAL_LINE),
    period: null,
    zeroPeriod: null,
    ...properties,
  };
}

/** Returns the constant that `expression` equals at `x`. Throws a MathError if it is undefined. */
export function evaluateExactly(expression, x) {
  return simplifyConstant(substituteExpression(expression, X, x));
}

/** Returns NaN for a constant that is too large to evaluate, such as e^100000. */
export function evaluateValue(value) {
  if (typeof value === 'number') return value;
  return catchMathError(() => evaluateConstant(value)).value ?? NaN;
}

/** Converts a `{ value, node }` point to an analysis value. */
export function convertPointToValue({ value, node }) {
  const isOutOfRange = value === 0 || !Number.isFinite(value);
  const prefersNode = node && (node.key.length <= MAX_EXACT_KEY_LENGTH || isOutOfRange);
  return prefersNode ? node : value;
}
