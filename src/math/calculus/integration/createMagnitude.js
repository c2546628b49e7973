import { getConstantSign } from '../../expression/approximateConstant.js';
import { compareConstants, multiplyConstants } from '../../expression/constantArithmetic.js';
import {
  createAbsoluteValue,
  createDifference,
  createPower,
} from '../../expression/constructors.js';
import { isKnownNonnegative } from '../../expression/knownSign.js';
import { getFactors, isCallTo, isRoot } from '../../expression/nodes.js';
import { splitConstantFactor } from '../../expression/productParts.js';
import { getCoefficientsOfDegree } from '../../polynomial/getCoefficients.js';
import { expandAndCollect } from '../../simplification/combineFractions.js';

function isPositiveQuadratic(sum, variable) {
  const [c, b, a] = getCoefficientsOfDegree(sum, variable, 2) ?? [];
  if (!a || getConstantSign(a) < 0) return false;
  return compareConstants(multiplyConstants(b, b), multiplyConstants(4, a, c)) < 0;
}

/** True for x + √(x² + 1), in which the root exceeds the magnitude of the other terms. */
function hasDominantRoot(sum) {
  const root = sum.terms.find((term) =>
    getFactors(term).some((factor) => isRoot(factor) && factor.base.type === 'sum'),
  );
  if (!root || !isKnownNonnegative(root)) return false;
  const rest = createDifference(sum, root);
  const margin = expandAndCollect(createDifference(createPower(root, 2), createPower(rest, 2)));
  return margin.isConstant && getConstantSign(margin) > 0;
}

/** True for 2 + sin x, in which the constant is at least the amplitude. */
function hasDominantConstant({ terms: [wave, constant, ...otherTerms] }) {
  if (otherTerms.length > 0 || !constant.isConstant) return false;
  const [amplitude, call] = splitConstantFactor(wave);
  const isBounded = isCallTo(call, 'sin') || isCallTo(call, 'cos');
  return isBounded && compareConstants(constant, createAbsoluteValue(amplitude)) >= 0;
}

/** Returns |node|, without the bars if the form of `node` shows that it is never negative. */
export function createMagnitude(node, variable) {
  const isNonnegativeSum = (sum) =>
    isPositiveQuadratic(sum, variable) || hasDominantRoot(sum) || hasDominantConstant(sum);
  if (isKnownNonnegative(node) || (node.type === 'sum' && isNonnegativeSum(node))) return node;
  return createAbsoluteValue(node);
}
