// Exact arithmetic on constant nodes, with results in a textbook's simplest form: multiplied out,
// with no square root in a denominator.
import { getConstantSign } from './approximateConstant.js';
import {
  createDifference,
  createPower,
  createProduct,
  createQuotient,
  createSquareRoot,
  createSum,
} from './constructors.js';
import { expandExpression } from './expandExpression.js';
import {
  HALF,
  areEqual,
  isIntegerNode,
  isRadical,
  isRationalNode,
  splitCoefficient,
} from './nodes.js';
import { mapChildren } from './transform.js';

function hasRationalSquare(term) {
  const { factors } = splitCoefficient(term);
  return factors.every((factor) => isRadical(factor) && areEqual(factor.exponent, HALF));
}

function isSurdBinomial(node) {
  return node.type === 'sum' && node.terms.length === 2 && node.terms.every(hasRationalSquare);
}

/** Returns a² − b² for the binomial a + b. */
function getNorm({ terms: [first, second] }) {
  return createDifference(createPower(first, 2), createPower(second, 2));
}

function rationalizeReciprocal(binomial) {
  const norm = getNorm(binomial);
  if (getConstantSign(norm) === 0) return null;
  return createQuotient(createDifference(...binomial.terms), norm);
}

/** Applies √(a ± b) = √((a + r)/2) ± √((a − r)/2), where a and r = √(a² − b²) are rational. */
function denestSquareRoot(binomial) {
  const [rationalPart, surdPart] = binomial.terms;
  const norm = getNorm(binomial);
  if (!isRationalNode(rationalPart) || getConstantSign(norm) < 0) return null;
  const normRoot = createSquareRoot(norm);
  if (!isRationalNode(normRoot)) return null;

  const largerRoot = createSquareRoot(createQuotient(createSum(rationalPart, normRoot), 2));
  const smallerRoot = createSquareRoot(createQuotient(createDifference(rationalPart, normRoot), 2));
  return createSum(largerRoot, createProduct(getConstantSign(surdPart), smallerRoot));
}

function simplifySurdPower(node) {
  if (node.type !== 'power' || !isSurdBinomial(node.base)) return node;
  if (areEqual(node.exponent, HALF)) return denestSquareRoot(node.base) ?? node;
  if (!isIntegerNode(node.exponent) || node.exponent.value.s > 0n) return node;
  const reciprocal = rationalizeReciprocal(node.base);
  return reciprocal ? createPower(reciprocal, node.exponent.value.neg()) : node;
}

export function simplifyConstant(node) {
  if (isRationalNode(node) || isRadical(node)) return node;
  return expandExpression(simplifySurdPower(mapChildren(node, simplifyConstant)));
}

export function multiplyConstants(...factors) {
  return expandExpression(createProduct(...factors));
}

export function divideConstants(dividend, divisor) {
  return simplifyConstant(createQuotient(dividend, divisor));
}

/** Returns −1, 0 or 1 as `left` is below, equal to or above `right`. */
export function compareConstants(left, right) {
  return getConstantSign(createDifference(left, right));
}
