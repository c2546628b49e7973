// Each function in terms of simpler ones, for an argument `y` at which it has no Taylor series: a
// pole, a branch point or ±∞. `sign` is the sign of `y` there.
import {
  createDifference,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createSquareRoot,
  createSum,
} from '../../expression/constructors.js';
import { createCall } from '../../expression/functionCalls.js';
import { E, PI } from '../../expression/nodes.js';

const RIGHT_ANGLE = createQuotient(PI, 2);

const createReciprocal = (y) => createPower(y, -1);
const createSquare = (y) => createPower(y, 2);
const createExponentials = (y) => [createPower(E, y), createPower(E, createNegation(y))];

function rewriteInverseSine(y) {
  const cosine = createSquareRoot(createDifference(1, createSquare(y)));
  return createProduct(2, createCall('atan', createQuotient(y, createSum(1, cosine))));
}

/** Returns ln(y + √(y² + offset)). */
function createAreaLogarithm(y, offset) {
  return createCall('ln', createSum(y, createSquareRoot(createSum(createSquare(y), offset))));
}

export const FUNCTION_IDENTITIES = {
  tan: (y) => createQuotient(createCall('sin', y), createCall('cos', y)),
  cot: (y) => createQuotient(createCall('cos', y), createCall('sin', y)),
  sec: (y) => createReciprocal(createCall('cos', y)),
  csc: (y) => createReciprocal(createCall('sin', y)),
  asin: rewriteInverseSine,
  acos: (y) => createDifference(RIGHT_ANGLE, createCall('asin', y)),
  atan: (y, sign) =>
    createDifference(createProduct(sign, RIGHT_ANGLE), createCall('atan', createReciprocal(y))),
  acot: (y) => createDifference(RIGHT_ANGLE, createCall('atan', y)),
  asec: (y) => createCall('acos', createReciprocal(y)),
  acsc: (y) => createCall('asin', createReciprocal(y)),
  sinh: (y) => createQuotient(createDifference(...createExponentials(y)), 2),
  cosh: (y) => createQuotient(createSum(...createExponentials(y)), 2),
  tanh: (y) => createQuotient(createCall('sinh', y), createCall('cosh', y)),
  coth: (y) => createQuotient(createCall('cosh', y), createCall('sinh', y)),
  sech: (y) => createReciprocal(createCall('cosh', y)),
  csch: (y) => createReciprocal(createCall('sinh', y)),
  asinh: (y, sign) => createProduct(sign, createAreaLogarithm(createProduct(sign, y), 1)),
  acosh: (y) => createAreaLogarithm(y, -1),
  atanh: (y) =>
    createQuotient(createCall('ln', createQuotient(createSum(1, y), createDifference(1, y))), 2),
  acoth: (y) => createCall('atanh', createReciprocal(y)),
  asech: (y) => createCall('acosh', createReciprocal(y)),
  acsch: (y) => createCall('asinh', createReciprocal(y)),
  log: (y) => createQuotient(createCall('ln', y), createCall('ln', 10)),
};
