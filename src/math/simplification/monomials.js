// Views a term as a coefficient times rational powers of kernels. In 3x²√(x + 1)e^(2x), the kernels
// are x, x + 1 and e^x, with the degrees 2, 1/2 and 2.
import { createPower, createProduct, createSum } from '../expression/constructors.js';
import {
  ONE,
  areEqual,
  getBase,
  getExponent,
  getTerms,
  isRadical,
  splitCoefficient,
} from '../expression/nodes.js';
import { getRationalGcd } from '../numbers/getRationalGcd.js';

/** Maps the key of each kernel to its `degree`, its `factor` in `term`, and `isExponential`. */
export function getKernelPowers(term) {
  const powersByKernel = new Map();
  for (const factor of splitCoefficient(term).factors) {
    const { coefficient: degree, factors } = splitCoefficient(getExponent(factor));
    const baseKey = isRadical(factor) ? factor.key : getBase(factor).key;
    const key = factors.reduce((prefix, part) => `${prefix}^${part.key}`, baseKey);
    powersByKernel.set(key, { degree, factor, isExponential: factors.length > 0 });
  }
  return powersByKernel;
}

/** Multiplies each term of `node` by `multiplier`. */
export function multiplyTerms(node, multiplier) {
  if (areEqual(multiplier, ONE)) return node;
  return createSum(...getTerms(node).map((term) => createProduct(term, multiplier)));
}

export function divideTerms(node, divisor) {
  return multiplyTerms(node, createPower(divisor, -1));
}

/** Returns the positive rational that divides the terms into coprime integer coefficients. */
export function getRationalContent(node) {
  return getRationalGcd(getTerms(node).map((term) => splitCoefficient(term).coefficient));
}

export function dropConstantTerms(node) {
  const terms = getTerms(node).filter((term) => !term.isConstant);
  return terms.length === getTerms(node).length ? node : createSum(...terms);
}
