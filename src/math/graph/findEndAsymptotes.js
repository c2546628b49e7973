// The horizontal and slant asymptotes of a typed function.
import { isPolynomial } from '../calculus/integration/integrandShapes.js';
import { findLimit } from '../calculus/limits/findLimit.js';
import { createNumericPoint, listEndApproaches } from '../calculus/points/points.js';
import {
  createDifference,
  createProduct,
  createQuotient,
  createSum,
} from '../expression/constructors.js';
import { ZERO, areEqual, createNumber } from '../expression/nodes.js';
import { catchMathError } from '../MathError.js';
import { X, evaluateExactly } from './analysis.js';

const WHOLE_AXIS = { lower: createNumericPoint(-Infinity), upper: createNumericPoint(Infinity) };
/** Far from 0, and not a round number at which sin(πx)/x meets its asymptote. */
const DISTANT_X = createNumber(7e9 + 1, 7);

/** Returns the `{ slope, intercept }` of the line that `expression` tends to, or null. */
function findLimitLine({ expression, canonicalExpression }, approach) {
  const limit = findLimit(expression, approach);
  if (limit.kind === 'finite') return { slope: ZERO, intercept: limit.value };
  if (limit.kind !== 'infinite') return null;

  const slope = findLimit(createQuotient(canonicalExpression, X), approach).value;
  if (!slope || areEqual(slope, ZERO)) return null;
  const remainder = createDifference(canonicalExpression, createProduct(slope, X));
  const intercept = findLimit(remainder, approach).value;
  return intercept ? { slope, intercept } : null;
}

/** A curve that runs along a line, as |x| and |x|/x do, does not have it as an asymptote. */
function isOnLine({ canonicalExpression }, { slope, intercept }, { side }) {
  const x = createProduct(-side, DISTANT_X);
  const y = catchMathError(() => evaluateExactly(canonicalExpression, x)).value;
  return y !== undefined && areEqual(y, createSum(createProduct(slope, x), intercept));
}

/** Returns the distinct `{ slope, intercept }` lines that a function approaches towards ±∞. */
export function findEndAsymptotes(probe) {
  if (isPolynomial(probe.expression, X)) return [];
  const lines = listEndApproaches(WHOLE_AXIS).flatMap((approach) => {
    const line = catchMathError(() => findLimitLine(probe, approach)).value;
    return line && !isOnLine(probe, line, approach) ? line : [];
  });
  const [first, second] = lines;
  const isRepeated =
    second && areEqual(first.slope, second.slope) && areEqual(first.intercept, second.intercept);
  return isRepeated ? [first] : lines;
}
