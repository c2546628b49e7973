import { compareConstants } from '../../../expression/constantArithmetic.js';
import {
  createAbsoluteValue,
  createPower,
  createProduct,
  createQuotient,
} from '../../../expression/constructors.js';
import { createCall } from '../../../expression/functionCalls.js';
import { collectNodes, hasNegativeCoefficient, isRationalNode } from '../../../expression/nodes.js';
import { getRationalGcd } from '../../../numbers/getRationalGcd.js';
import { differentiateExpression } from '../../differentiation/findDerivative.js';
import { isFunctionOf, isLinearExponential } from '../integrandShapes.js';
import { integrateByInverse } from '../substitution/integrateByInverse.js';

/** Substitutes u = e^(kx), where every exponential in the integrand is an integer power of it. */
export function applyExponentialSubstitution(integrand, search) {
  const { variable } = search;
  const isCandidate = (node) => isLinearExponential(node, variable);
  if (!isFunctionOf(integrand, isCandidate)) return null;

  const exponentials = collectNodes(integrand, isCandidate);
  const getSlope = ({ exponent }) => differentiateExpression(exponent, variable);
  const getRate = (node) => createProduct(getSlope(node), createCall('ln', node.base));
  const [reference] = [...exponentials].sort((left, right) =>
    compareConstants(left.base, right.base),
  );
  const ratios = exponentials.map((node) => createQuotient(getRate(node), getRate(reference)));
  if (!ratios.every(isRationalNode)) return null;

  const unit = getRationalGcd(ratios.map(({ value }) => value));
  const hasBothSigns = ratios.some(hasNegativeCoefficient);
  const slope = hasBothSigns ? createAbsoluteValue(getSlope(reference)) : getSlope(reference);
  const definition = createPower(reference.base, createProduct(unit, slope, variable));
  return integrateByInverse(integrand, search, { definition, purpose: 'exponential' });
}
