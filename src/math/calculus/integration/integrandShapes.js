// Tests of an integrand's form that several techniques share.
import {
  collectNodes,
  containsNode,
  getBase,
  getChildren,
  getFactors,
  isIntegerNode,
  isRoot,
} from '../../expression/nodes.js';
import { getDegreeBound } from '../../polynomial/getCoefficients.js';
import {
  getFamily,
  isInFamily,
  isTrigonometricCall,
  splitTrigonometricPowers,
} from '../../simplification/trigonometricFunctions.js';

export function isLinear(node, variable) {
  return getDegreeBound(node, variable) === 1;
}

export function isPolynomial(node, variable) {
  return !Number.isNaN(getDegreeBound(node, variable));
}

export function isRationalFunction(integrand) {
  const isIrrational = (node) =>
    !node.isConstant &&
    (node.type === 'call' || (node.type === 'power' && !isIntegerNode(node.exponent)));
  return !containsNode(integrand, isIrrational);
}

/** True if the variable occurs in `node` only inside subtrees that satisfy `predicate`. */
export function isFunctionOf(node, predicate) {
  if (node.isConstant || predicate(node)) return true;
  return (
    node.type !== 'symbol' && getChildren(node).every((child) => isFunctionOf(child, predicate))
  );
}

/** Returns the family if `integrand` is built from the functions of one linear angle, or null. */
export function findTrigonometricFamily(integrand, variable) {
  const call = collectNodes(integrand, isTrigonometricCall).find(({ argument }) =>
    isLinear(argument, variable),
  );
  if (!call) return null;
  const family = getFamily(call);
  return isFunctionOf(integrand, (node) => isInFamily(node, family)) ? family : null;
}

/** Returns `{ family, sinePower, cosinePower }` for sinᵐ · cosⁿ of a linear angle, or null. */
export function matchTrigonometricPowers(integrand, variable) {
  const call = getBase(getFactors(integrand)[0]);
  if (!isTrigonometricCall(call) || !isLinear(call.argument, variable)) return null;
  const family = getFamily(call);
  const { sinePower, cosinePower, otherFactors } = splitTrigonometricPowers(integrand, family);
  return otherFactors.length === 0 ? { family, sinePower, cosinePower } : null;
}

/** True for e^(2x) and 3^(x + 1). */
export function isLinearExponential(node, variable) {
  return node.type === 'power' && node.base.isConstant && isLinear(node.exponent, variable);
}

const SINUSOID_NAMES = ['sin', 'cos', 'sinh', 'cosh'];

/** True for e^(2x), sin 3x and the like, whose second derivative is a multiple of themselves. */
export function isExponentialOrSinusoid(node, variable) {
  if (node.type !== 'call') return isLinearExponential(node, variable);
  return SINUSOID_NAMES.includes(node.name) && isLinear(node.argument, variable);
}

/** Returns the first quadratic under a square root in `integrand`, or null. */
export function findQuadraticRadicand(integrand, variable) {
  const isQuadraticRoot = (node) =>
    isRoot(node) && node.exponent.value.d === 2n && getDegreeBound(node.base, variable) === 2;
  return collectNodes(integrand, isQuadraticRoot)[0]?.base ?? null;
}
