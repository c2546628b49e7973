// The arithmetic of a polynomial's coefficients: rationals, or constant nodes such as √2.
import { getConstantSign } from '../expression/approximateConstant.js';
import { divideConstants, multiplyConstants } from '../expression/constantArithmetic.js';
import { createDifference, createSum } from '../expression/constructors.js';
import { ONE, ZERO, isRationalNode } from '../expression/nodes.js';
import { recordRationalWork } from '../expression/workLimit.js';
import { assertRationalSize } from '../numbers/rational.js';

export const RATIONAL_FIELD = {
  zero: ZERO.value,
  one: ONE.value,
  convertNode: (node) => node.value,
  isZero: (value) => value.n === 0n,
  add: (left, right) => left.add(right),
  subtract: (left, right) => left.sub(right),
  multiply: (left, right) => checkSize(left.mul(right)),
  divide: (left, right) => checkSize(left.div(right)),
};

const CONSTANT_FIELD = {
  zero: ZERO,
  one: ONE,
  convertNode: (node) => node,
  isZero: (value) => getConstantSign(value) === 0,
  add: createSum,
  subtract: createDifference,
  multiply: multiplyConstants,
  divide: divideConstants,
};

function checkSize(rational) {
  assertRationalSize(rational);
  recordRationalWork(rational);
  return rational;
}

/** Returns the faster of the fields that hold every one of the constant `nodes`. */
export function selectField(nodes) {
  return nodes.every(isRationalNode) ? RATIONAL_FIELD : CONSTANT_FIELD;
}
