import { least } from 'd3-array';

import { getConstantSign } from '../expression/approximateConstant.js';
import { simplifyConstant } from '../expression/constantArithmetic.js';
import {
  createAbsoluteValue,
  createPower,
  createProduct,
  createSum,
} from '../expression/constructors.js';
import { createCall } from '../expression/functionCalls.js';
import {
  ZERO,
  containsNode,
  getFactors,
  getTerms,
  isCallTo,
  isRationalNode,
  splitCoefficient,
} from '../expression/nodes.js';
import { mapChildren } from '../expression/transform.js';
import { catchMathError } from '../MathError.js';
import { getRationalGcd } from '../numbers/getRationalGcd.js';
import { factorRational } from '../numbers/radicals.js';

const MAX_COMBINED_EXPONENT = 12;

function expandLogarithmOfFactor(factor) {
  if (!isRationalNode(factor)) return createCall('ln', createAbsoluteValue(factor));
  const terms = factorRational(factor.value.abs()).map((part) =>
    createProduct(part.multiplicity, createCall('ln', part.factor)),
  );
  return createSum(...terms);
}

/** Writes each logarithm of a product as a sum, so that ln 6 − ln 2 collects to ln 3. */
function expandLogarithms(node) {
  if (!isCallTo(node, 'ln')) return mapChildren(node, expandLogarithms);
  return createSum(...getFactors(node.argument).map(expandLogarithmOfFactor));
}

function isRationalLogarithm(term) {
  const { factors } = splitCoefficient(term);
  return factors.length === 1 && isCallTo(factors[0], 'ln') && isRationalNode(factors[0].argument);
}

/** Writes ln 3 − ln 2 as ln(3/2). */
function combineLogarithms(node) {
  const logarithms = getTerms(node).filter(isRationalLogarithm).map(splitCoefficient);
  if (logarithms.length < 2) return node;
  const multiplier = getRationalGcd(logarithms.map(({ coefficient }) => coefficient));
  const exponents = logarithms.map(({ coefficient }) => coefficient.div(multiplier));
  if (exponents.some((exponent) => exponent.abs().gt(MAX_COMBINED_EXPONENT))) return node;
  const powers = logarithms.map(({ factors }, index) =>
    createPower(factors[0].argument, exponents[index]),
  );
  return createSum(
    createProduct(multiplier, createCall('ln', createProduct(...powers))),
    ...getTerms(node).filter((term) => !isRationalLogarithm(term)),
  );
}

/** Returns the shortest form of the constant `node`, as the answer key of a textbook would. */
export function simplifyValue(node) {
  const simplified = catchMathError(() => simplifyConstant(node)).value ?? node;
  const forms = [simplified];
  if (containsNode(simplified, (part) => isCallTo(part, 'ln'))) {
    const expanded = simplifyConstant(expandLogarithms(simplified));
    forms.push(expanded, combineLogarithms(expanded));
  }
  const shortest = least(forms, ({ key }) => key.length);
  return getConstantSign(shortest) === 0 ? ZERO : shortest;
}
