import { getConstantSign } from '../../expression/approximateConstant.js';
import { simplifyConstant } from '../../expression/constantArithmetic.js';
import { satisfiesRelation } from '../../expression/domainConditions.js';
import { estimateAt } from '../../expression/estimateConstant.js';
import { ZERO, areEqual } from '../../expression/nodes.js';
import { substituteExpression } from '../../expression/transform.js';
import { expandAndCollect } from '../../simplification/combineFractions.js';
import { selectBranch } from './piecewiseFunctions.js';
import { getInteriorValue } from './points.js';

// A point's double has its own rounding error, which this factor on an error bound covers.
const ERROR_MARGIN = 1e4;

/** Returns the sign of `expression` at an exact point. Throws a MathError where it is undefined. */
export function getSignAtPoint(expression, variable, point) {
  const { value, error } = estimateAt(expression, point.value);
  if (Math.abs(value) > ERROR_MARGIN * error) return Math.sign(value);
  return getConstantSign(simplifyConstant(substituteExpression(expression, variable, point.node)));
}

/** Returns the innermost of the domain `conditions` that fails at an exact point, if any does. */
export function findViolatedCondition(conditions, variable, point) {
  return conditions.find(
    ({ expression, relation }) =>
      !satisfiesRelation(getSignAtPoint(expression, variable, point), relation),
  );
}

/** True if the condition excludes 0 and its expression cancels, as sin²x + cos²x − 1 does. */
export function isAlwaysViolated({ expression, relation }) {
  return relation !== 'nonnegative' && areEqual(expandAndCollect(expression), ZERO);
}

/** True if a domain condition fails on a whole interval around the double `x`. */
function isViolatedAround({ expression, relation }, x) {
  const { value, error } = estimateAt(expression, x);
  if (value < -error || value === -Infinity) return relation !== 'nonzero';
  const mayBeZero = Number.isFinite(value) && !(value > error);
  return mayBeZero && isAlwaysViolated({ expression: selectBranch(expression, x), relation });
}

/** Ignores a single undefined point, such as x = 1 for (x² − 1)/(x − 1). */
export function isUndefinedAround(conditions, x) {
  return conditions.some((condition) => isViolatedAround(condition, x));
}

/** Returns `{ condition, piece }` for a piece between breakpoints that is outside the domain. */
export function findUndefinedPiece(conditions, pieces) {
  for (const condition of conditions) {
    const piece = pieces.find((candidate) =>
      isViolatedAround(condition, getInteriorValue(candidate)),
    );
    if (piece) return { condition, piece };
  }
  return null;
}
