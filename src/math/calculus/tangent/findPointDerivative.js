// The `status` of a derivative at a point, and what comes with it:
// - 'differentiable': the constant node `slope`, and its `method`: 'substitution', 'limit',
//   'localFormula', or 'centralDifference', which adds `centralDifference` as `{ value, error }`
// - 'undefined': the failing domain `condition`
// - 'jump', 'corner', 'cusp', 'verticalTangent', 'endpoint', 'isolated' and 'unknown': `sides`, with
//   `{ side, valueLimit, slopeLimit }` for each side of the point that is inside the domain
// All but 'undefined' have `functionValue`.
import { evaluateConstant } from '../../expression/approximateConstant.js';
import { compileExpression } from '../../expression/compileExpression.js';
import { compareConstants } from '../../expression/constantArithmetic.js';
import { createDifference, createQuotient } from '../../expression/constructors.js';
import { isCallTo, isIntegerNode } from '../../expression/nodes.js';
import {
  collectDomainConditions,
  replaceNodes,
  substituteExpression,
} from '../../expression/transform.js';
import { catchMathError } from '../../MathError.js';
import { differentiateExpression } from '../differentiation/findDerivative.js';
import { findLimit } from '../limits/findLimit.js';
import { findViolatedCondition, getSignAtPoint } from '../points/domainChecks.js';
import { isAtStep, isStepCall } from '../points/piecewiseFunctions.js';
import { listSubexpressions } from '../points/subexpressions.js';
import { simplifyValue } from '../simplifyValue.js';

const DIFFERENCE_STEP = 1e-5;
const DIFFERENCE_TOLERANCE = 1e-7;

function evaluateAtPoint(expression, { variable, point }) {
  return simplifyValue(substituteExpression(expression, variable, point.node));
}

/** False if the point is a zero under a root or in an absolute value, a step, or a domain's end. */
function areRulesValid(problem, conditions) {
  const isZero = (node) => getSignAtPoint(node, problem.variable, problem.point) === 0;
  const isCritical = (node) => {
    if (isStepCall(node)) return isAtStep(node.name, evaluateAtPoint(node.argument, problem));
    if (isCallTo(node, 'abs')) return isZero(node.argument);
    return node.type === 'power' && !isIntegerNode(node.exponent) && isZero(node.base);
  };
  return (
    !conditions.some(({ expression }) => isZero(expression)) &&
    !listSubexpressions(problem.typedExpression).some(isCritical)
  );
}

function classifySides(sides, functionValue) {
  const isDiscontinuous = ({ valueLimit }) =>
    valueLimit.kind === 'infinite' ||
    (valueLimit.kind === 'finite' && compareConstants(valueLimit.value, functionValue) !== 0);
  if (sides.some(isDiscontinuous)) return 'jump';
  if (sides.length === 0) return 'isolated';

  const isKnown = ({ valueLimit, slopeLimit }) =>
    valueLimit.kind === 'finite' && ['finite', 'infinite'].includes(slopeLimit.kind);
  if (!sides.every(isKnown)) return 'unknown';
  const [left, right] = sides.map(({ slopeLimit }) => slopeLimit);
  if (!right) return 'endpoint';
  if (!left.value && !right.value) return left.sign === right.sign ? 'verticalTangent' : 'cusp';
  const hasOneSlope = left.value && right.value && compareConstants(left.value, right.value) === 0;
  return hasOneSlope ? 'differentiable' : 'corner';
}

/** Takes the limit of the difference quotient from each side. */
function applyDefinition({ typedExpression, expression, variable, point }, functionValue) {
  const quotient = createQuotient(
    createDifference(expression, functionValue),
    createDifference(variable, point.node),
  );
  const sides = [-1, 1]
    .map((side) => ({ side, valueLimit: findLimit(typedExpression, { point, side }) }))
    .filter(({ valueLimit }) => valueLimit.kind !== 'undefined')
    .map((entry) => ({ ...entry, slopeLimit: findLimit(quotient, { point, side: entry.side }) }));
  const status = classifySides(sides, functionValue);
  if (status !== 'differentiable') return { status, sides };
  return { status, sides, method: 'limit', slope: simplifyValue(sides[0].slopeLimit.value) };
}

/** A central difference is wrong if it straddles a step, so the formula between steps checks it. */
function differentiateBetweenSteps(problem) {
  const { expression, variable, point } = problem;
  const localFormula = replaceNodes(
    expression,
    (node) => isStepCall(node) && evaluateAtPoint(node, problem),
  );
  const slope = evaluateAtPoint(differentiateExpression(localFormula, variable), problem);

  const evaluate = compileExpression(expression);
  const rise = evaluate(point.value + DIFFERENCE_STEP) - evaluate(point.value - DIFFERENCE_STEP);
  const difference = rise / (2 * DIFFERENCE_STEP);
  const error = Math.abs(difference - evaluateConstant(slope));
  return Number.isFinite(difference) && error <= DIFFERENCE_TOLERANCE * Math.abs(difference)
    ? {
        status: 'differentiable',
        method: 'centralDifference',
        slope,
        centralDifference: { value: difference, error },
      }
    : { status: 'differentiable', method: 'localFormula', slope, localFormula };
}

function applyRules(problem) {
  if (!problem.derivative) return differentiateBetweenSteps(problem);
  const slope = catchMathError(() => evaluateAtPoint(problem.derivative, problem)).value;
  return slope && { status: 'differentiable', method: 'substitution', slope };
}

/**
 * `problem` holds the function as `typedExpression` and `expression`, its `variable`, its symbolic
 * `derivative` or null, and the exact `point`.
 */
export function findPointDerivative(problem) {
  const conditions = collectDomainConditions(problem.typedExpression);
  const condition = findViolatedCondition(conditions, problem.variable, problem.point);
  if (condition) return { status: 'undefined', condition };

  const functionValue = evaluateAtPoint(problem.expression, problem);
  const ruleResult = areRulesValid(problem, conditions) && applyRules(problem);
  return { functionValue, ...(ruleResult || applyDefinition(problem, functionValue)) };
}
