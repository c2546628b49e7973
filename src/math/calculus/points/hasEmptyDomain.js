import { compileExpression } from '../../expression/compileExpression.js';
import { estimateAt } from '../../expression/estimateConstant.js';
import { areEqual } from '../../expression/nodes.js';
import { collectDomainConditions } from '../../expression/transform.js';
import { computeWithinLimit } from '../../expression/workLimit.js';
import { isFunctionOf, isLinear } from '../integration/integrandShapes.js';
import { isAlwaysViolated, isUndefinedAround } from './domainChecks.js';
import { findBreakpoints } from './findBreakpoints.js';
import { GENERIC_VALUES } from './listSampleValues.js';
import { REAL_LINE, createNumericInterval, getInteriorValue, splitInterval } from './points.js';
import { isPeriodicCall, listSubexpressions } from './subexpressions.js';

const MAX_WORK = 4000;
const MAX_RELATIVE_ERROR = 1e-3;

/** Returns one period of a function of a single linear angle, and otherwise the real line. */
function selectSearchInterval(expression, variable) {
  const [call] = listSubexpressions(expression).filter(isPeriodicCall);
  const hasSameAngle = (node) => isPeriodicCall(node) && areEqual(node.argument, call.argument);
  if (!call || !isLinear(call.argument, variable) || !isFunctionOf(expression, hasSameAngle)) {
    return REAL_LINE;
  }
  const evaluateAngle = compileExpression(call.argument);
  return createNumericInterval(0, (2 * Math.PI) / Math.abs(evaluateAngle(1) - evaluateAngle(0)));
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
