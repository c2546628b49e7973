// Exact operations on vectors, which are arrays of two or three constant nodes.
import { getConstantSign } from '../expression/approximateConstant.js';
import {
  divideConstants,
  multiplyConstants,
  simplifyConstant,
} from '../expression/constantArithmetic.js';
import {
  createAbsoluteValue,
  createDifference,
  createSquareRoot,
  createSum,
} from '../expression/constructors.js';
import { ZERO } from '../expression/nodes.js';

/** The index pairs (i, j) of the components uᵢvⱼ − uⱼvᵢ. In 2D only the z-component is nonzero. */
export const CROSS_INDEX_PAIRS = {
  2: [[0, 1]],
  3: [
    [1, 2],
    [2, 0],
    [0, 1],
  ],
};

/** Returns ZERO for a sum that is 0 by an identity, such as cos 20° − sin 70°. */
function detectZero(node) {
  return getConstantSign(node) === 0 ? ZERO : node;
}

export function isZeroVector(vector) {
  return vector.every((component) => getConstantSign(component) === 0);
}

export function addVectors(u, v) {
  return u.map((component, index) => detectZero(createSum(component, v[index])));
}

export function subtractVectors(u, v) {
  return u.map((component, index) => detectZero(createDifference(component, v[index])));
}

export function scaleVector(vector, factor) {
  return vector.map((component) => multiplyConstants(factor, component));
}

export function divideVector(vector, divisor) {
  return scaleVector(vector, divideConstants(1, divisor));
}

export function computeDotProduct(u, v) {
  const products = u.map((component, index) => multiplyConstants(component, v[index]));
  return detectZero(createSum(...products));
}

/** In 2D, returns an array that holds the z-component alone. */
export function computeCrossProduct(u, v) {
  return CROSS_INDEX_PAIRS[u.length].map(([i, j]) =>
    detectZero(createDifference(multiplyConstants(u[i], v[j]), multiplyConstants(u[j], v[i]))),
  );
}

export function computeLength(vector, squaredLength = null) {
  const nonzeroComponents = vector.filter((component) => getConstantSign(component) !== 0);
  if (nonzeroComponents.length === 1) return createAbsoluteValue(nonzeroComponents[0]);
  return simplifyConstant(createSquareRoot(squaredLength ?? computeDotProduct(vector, vector)));
}
