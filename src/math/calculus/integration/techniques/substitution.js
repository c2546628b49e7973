// Substitutes u = g(x) where g′(x) is a factor of the integrand.
import {
  ZERO,
  areEqual,
  collectNodes,
  containsNode,
  containsVariable,
  getBase,
  getChildren,
  getFactors,
  isCallTo,
  isExponential,
  isRoot,
  listDistinctNodes,
} from '../../../expression/nodes.js';
import { partitionFactors, splitConstantFactor } from '../../../expression/productParts.js';
import { getDegreeBound } from '../../../polynomial/getCoefficients.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { measureComplexity } from '../../../simplification/measureComplexity.js';
import { differentiateExpression } from '../../differentiation/findDerivative.js';
import { isPolynomial } from '../integrandShapes.js';
import { findFirstRule, integrateSubstituted } from '../ruleRecords.js';
import { cancelDerivative } from '../substitution/cancelDerivative.js';
import { replaceKernel, solveForKernel } from '../substitution/kernels.js';

const MAX_CANDIDATE_COUNT = 12;
const MAX_TRIAL_COUNT = 2;
// x(x + 1)² is multiplied out, and x(x + 1)³ is substituted.
const MAX_EXPANDED_EXPONENT = 2;

/** Returns the arguments, bases and exponents in `integrand`, and its calls and exponentials. */
function listDefinitions(integrand) {
  const isFunction = (node) => !node.isConstant && (node.type === 'call' || node.type === 'power');
  const outerFactors = getFactors(integrand);
  const definitions = collectNodes(integrand, isFunction).flatMap((node) => {
    const isInnerRoot = isRoot(node) && !outerFactors.includes(node);
    const isCandidate = node.type === 'call' || isExponential(node) || isInnerRoot;
    return isCandidate && node !== integrand ? [node, ...getChildren(node)] : getChildren(node);
  });
  const usable = definitions.filter(
    (node) => !node.isConstant && node.type !== 'symbol' && !isCallTo(node, 'abs'),
  );
  return listDistinctNodes(usable).slice(0, MAX_CANDIDATE_COUNT);
}

/** True if multiplying out `node` leaves only powers of `variable`. */
function isSumOfPowers(node, variable) {
  return getFactors(node).every(
    (factor) =>
      isPolynomial(factor, variable) ||
      (areEqual(getBase(factor), variable) && !isExponential(factor)),
  );
}

/** u = ax + b always applies, so it is used only where it makes the integrand simpler. */
function isUsefulLinearSubstitution({ definition, newVariable, transformed, solution }) {
  if (!solution) {
    if (isSumOfPowers(transformed, newVariable)) return true;
    // Later techniques take a multiple kx, or the root of ax + b, in a single substitution.
    const isLeftToLaterTechnique = (node) =>
      definition.type === 'sum'
        ? isRoot(node) && areEqual(node.base, newVariable)
        : node.type === 'sum' && !node.isConstant;
    return !containsNode(transformed, isLeftToLaterTechnique);
  }
  if (definition.type !== 'sum' || !isSumOfPowers(transformed, newVariable)) return false;
  const [power, polynomial] = partitionFactors(transformed, (factor) =>
    areEqual(getBase(factor), newVariable),
  );
  const maxExponent = Math.max(MAX_EXPANDED_EXPONENT, getDegreeBound(polynomial, newVariable));
  return !isPolynomial(power, newVariable) || getDegreeBound(power, newVariable) > maxExponent;
}

/** Returns the derivative of `definition` with the factors that an integrand would have. */
function differentiateDefinition(definition, variable) {
  const derivative = differentiateExpression(definition, variable);
  const isCompound =
    derivative?.type === 'product' && derivative.factors.some(({ type }) => type === 'sum');
  return isCompound ? combineFractions(derivative) : derivative;
}

function createCandidate(integrand, definition, { variable, newVariable }) {
  const derivative = differentiateDefinition(definition, variable);
  if (!derivative || areEqual(derivative, ZERO)) return null;
  const quotient = cancelDerivative(integrand, definition, derivative);
  if (!quotient) return null;

  const replaced = replaceKernel(quotient, definition, newVariable);
  const solution = containsVariable(replaced, variable)
    ? solveForKernel(definition, newVariable)
    : null;
  const transformed = solution
    ? replaceKernel(replaced, solution.kernel, solution.value)
    : replaced;
  if (containsVariable(transformed, variable)) return null;

  const candidate = { newVariable, definition, derivative, solution, transformed };
  return !derivative.isConstant || isUsefulLinearSubstitution(candidate) ? candidate : null;
}

function compareCandidates(left, right) {
  const needsOnlyPowerRule = ({ transformed, newVariable }) =>
    isSumOfPowers(transformed, newVariable);
  const measureCandidate = ({ transformed }) =>
    measureComplexity(splitConstantFactor(transformed)[1]);
  return (
    needsOnlyPowerRule(right) - needsOnlyPowerRule(left) ||
    measureCandidate(left) - measureCandidate(right)
  );
}

export function applySubstitution(integrand, search) {
  const variables = { variable: search.variable, newVariable: search.createVariable() };
  const candidates = listDefinitions(integrand)
    .map((definition) => createCandidate(integrand, definition, variables))
    .filter(Boolean)
    .sort(compareCandidates);
  return findFirstRule(candidates.slice(0, MAX_TRIAL_COUNT), (candidate) =>
    integrateSubstituted(search, { name: 'substitution', ...candidate }),
  );
}
