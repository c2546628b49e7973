import {
  createAbsoluteValue,
  createDifference,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createSquareRoot,
  createSum,
} from '../../expression/constructors.js';
import { createCall } from '../../expression/functionCalls.js';

const createSquare = (u) => createPower(u, 2);
const createReciprocal = (...factors) => createPower(createProduct(...factors), -1);
const createSquarePlusOne = (u) => createSum(createSquare(u), 1);
const createSquareMinusOne = (u) => createDifference(createSquare(u), 1);
const createOneMinusSquare = (u) => createDifference(1, createSquare(u));

/** Maps a function name to `(u) => f′(u)`. The step functions have no entry. */
export const FUNCTION_DERIVATIVES = {
  sin: (u) => createCall('cos', u),
  cos: (u) => createNegation(createCall('sin', u)),
  tan: (u) => createSquare(createCall('sec', u)),
  cot: (u) => createNegation(createSquare(createCall('csc', u))),
  sec: (u) => createProduct(createCall('sec', u), createCall('tan', u)),
  csc: (u) => createProduct(-1, createCall('csc', u), createCall('cot', u)),
  asin: (u) => createReciprocal(createSquareRoot(createOneMinusSquare(u))),
  acos: (u) => createNegation(FUNCTION_DERIVATIVES.asin(u)),
  atan: (u) => createReciprocal(createSquarePlusOne(u)),
  acot: (u) => createNegation(FUNCTION_DERIVATIVES.atan(u)),
  asec: (u) => createReciprocal(createAbsoluteValue(u), createSquareRoot(createSquareMinusOne(u))),
  acsc: (u) => createNegation(FUNCTION_DERIVATIVES.asec(u)),
  sinh: (u) => createCall('cosh', u),
  cosh: (u) => createCall('sinh', u),
  tanh: (u) => createSquare(createCall('sech', u)),
  coth: (u) => createNegation(createSquare(createCall('csch', u))),
  sech: (u) => createProduct(-1, createCall('sech', u), createCall('tanh', u)),
  csch: (u) => createProduct(-1, createCall('csch', u), createCall('coth', u)),
  asinh: (u) => createReciprocal(createSquareRoot(createSquarePlusOne(u))),
  acosh: (u) => createReciprocal(createSquareRoot(createSquareMinusOne(u))),
  atanh: (u) => createReciprocal(createOneMinusSquare(u)),
  acoth: (u) => createReciprocal(createOneMinusSquare(u)),
  asech: (u) => createReciprocal(-1, u, createSquareRoot(createOneMinusSquare(u))),
  acsch: (u) =>
    createReciprocal(-1, createAbsoluteValue(u), createSquareRoot(createSquarePlusOne(u))),
  ln: (u) => createReciprocal(u),
  log: (u) => createReciprocal(u, createCall('ln', 10)),
  abs: (u) => createQuotient(u, createAbsoluteValue(u)),
};
