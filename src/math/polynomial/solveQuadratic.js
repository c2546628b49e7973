import { getConstantSign } from '../expression/approximateConstant.js';
import {
  divideConstants,
  multiplyConstants,
  simplifyConstant,
} from '../expression/constantArithmetic.js';
import {
  createAbsoluteValue,
  createDifference,
  createProduct,
  createSquareRoot,
  createSum,
} from '../expression/constructors.js';
import { ZERO } from '../expression/nodes.js';

/**
 * Solves ax² + bx + c = 0 for constant nodes, with a ≠ 0. The roots are `center ± offset`, or
 * `center ± offset · i` if the discriminant is negative. `discriminantRoot` is √|discriminant|,
 * and `realRoots` lists the distinct real roots in ascending order.
 */
export function solveQuadratic(a, b, c) {
  const difference = createDifference(multiplyConstants(b, b), multiplyConstants(4, a, c));
  const discriminantSign = getConstantSign(difference);
  const discriminant = discriminantSign === 0 ? ZERO : difference;
  const discriminantRoot = simplifyConstant(createSquareRoot(createAbsoluteValue(discriminant)));
  const center = divideConstants(b, createProduct(-2, a));
  const offset = divideConstants(discriminantRoot, createProduct(2, createAbsoluteValue(a)));

  const realRoots = [];
  if (discriminantSign >= 0) realRoots.push(createDifference(center, offset));
  if (discriminantSign > 0) realRoots.push(createSum(center, offset));
  return { discriminant, discriminantSign, discriminantRoot, center, offset, realRoots };
}
