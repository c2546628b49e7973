import {
  createDifference,
  createPower,
  createProduct,
  createQuotient,
} from '../../../expression/constructors.js';
import { createCall } from '../../../expression/functionCalls.js';
import { E, areEqual, isRationalNode } from '../../../expression/nodes.js';
import { splitFraction } from '../../../expression/productParts.js';
import { getCoefficientsOfDegree } from '../../../polynomial/getCoefficients.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { solveForKernel } from './kernels.js';

const INVERSE_FUNCTIONS = {
  ln: (value) => createPower(E, value),
  log: (value) => createPower(10, value),
};

/** Inverts (ax + b)/(cx + d). */
function invertLinearFraction(node, variable, value) {
  const { numerator, denominator } = splitFraction(combineFractions(node));
  const [b, a] = getCoefficientsOfDegree(numerator, variable, 1) ?? [];
  const [d, c] = getCoefficientsOfDegree(denominator, variable, 1) ?? [];
  if (!a || !c) return null;
  return combineFractions(
    createQuotient(
      createDifference(createProduct(d, value), b),
      createDifference(a, createProduct(c, value)),
    ),
  );
}

function invertPower({ base, exponent }, variable, value) {
  if (base.isConstant) {
    const logarithm = createQuotient(createCall('ln', value), createCall('ln', base));
    return invertFunction(exponent, variable, logarithm);
  }
  const isOneToOne = isRationalNode(exponent) && exponent.value.n % 2n === 1n;
  if (!isOneToOne) return null;
  return invertFunction(base, variable, createPower(value, exponent.value.inverse()));
}

/** Solves `node` = `value` for `variable`. Returns null unless the form of `node` is one-to-one. */
export function invertFunction(node, variable, value) {
  if (areEqual(node, variable)) return value;
  if (node.type === 'power') return invertPower(node, variable, value);
  if (node.type === 'call') {
    const invertCall = INVERSE_FUNCTIONS[node.name];
    return invertCall ? invertFunction(node.argument, variable, invertCall(value)) : null;
  }
  const solution = solveForKernel(node, value);
  if (!solution) return invertLinearFraction(node, variable, value);
  return invertFunction(solution.kernel, variable, solution.value);
}
