import { getConstantSign } from '../expression/approximateConstant.js';
import { divideConstants, multiplyConstants } from '../expression/constantArithmetic.js';
import { createProduct, createQuotient, createSum } from '../expression/constructors.js';
import { createCall } from '../expression/functionCalls.js';
import { PI, createNumber } from '../expression/nodes.js';

const DEGREES_PER_RADIAN = createQuotient(180, PI);

/**
 * Returns the angle of the nonzero point (x, y) in [0, 2π), as a constant node. An arctangent keeps
 * its digits near 0 and π, where an arccosine loses half of them.
 */
export function computePolarAngle(x, y) {
  const xSign = getConstantSign(x);
  const ySign = getConstantSign(y);
  if (xSign === 0) return createProduct(createNumber(ySign > 0 ? 1 : 3, 2), PI);

  const principalAngle = createCall('atan', divideConstants(y, x));
  if (xSign < 0) return createSum(principalAngle, PI);
  return ySign < 0 ? createSum(principalAngle, createProduct(2, PI)) : principalAngle;
}

export function convertToDegrees(radians) {
  return multiplyConstants(radians, DEGREES_PER_RADIAN);
}
