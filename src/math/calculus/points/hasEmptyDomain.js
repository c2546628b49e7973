import { estimateAt } from '../../expression/estimateConstant.js';
import { areEqual } from '../../expression/nodes.js';
import { collectDomainConditions } from '../../expression/transform.js';
import { computeWithinLimit } from '../../expression/workLimit.js';
import { isFunctionOf } from '../integration/integrandShapes.js';
import { isAlwaysViolated, isUndefinedAround } from './domainChecks.js';
import { findBreakpoints } from './findBreakpoints.js';
import { GENERIC_VALUES } from './listSampleValues.js';
import { REAL_LINE, getInteriorValue, splitInterval } from './points.js';
import { findLinearAngle, getPeriodInterval, isPeriodicCall } from './subexpressions.js';

const MAX_WORK = 4000;
const MAX_RELATIVE_ERROR = 1e-3;

/** A function of a single linear angle is periodic, so it needs no search of the real line. */
function selectSearchInterval(expression, variable) {
  const angle = findLinearAngle(expression, variable);
  const isCallOfAngle = (node) => isPeriodicCall(node) && areEqual(node.argument, angle);
  return angle && isFunctionOf(expression, isCallOfAngle) ? getPeriodInterval(angle) : REAL_LINE;
}

function isUndefinedOnEveryPiece(expression, variable) {
  const conditions = collectDomainConditions(expression);
  if (conditions.some(isAlwaysViolated)) return true;
  const interval = selectSearchInterval(expression, variable);
  const { points, isExhaustive } = findBreakpoints(expression, variable, interval);
  const isUndefined = (piece) => isUndefinedAround(conditions, getInteriorValue(piece));
  return isExhaustive && splitInterval(interval, points).every(isUndefined);
}

/**
 * True if algebra proves that no interval lies in the domain of `typedExpression`. The rules would
 * still give a formula for the derivative of such a function, as they do for ln(ln(sin x)).
 */
export function hasEmptyDomain(typedExpression, variable) {
  const hasValueAt = (x) => {
    const { value, error } = estimateAt(typedExpression, x);
    return error < MAX_RELATIVE_ERROR * Math.abs(value);
  };
  if (GENERIC_VALUES.some(hasValueAt)) return false;
  return Boolean(
    computeWithinLimit(MAX_WORK, () => isUndefinedOnEveryPiece(typedExpression, variable)),
  );
}
