// A monomial is a positive function of u that stands for a rate of growth as u → ∞. It is either
// `{ depth }`, the logarithm of u iterated `depth` times, or `{ logarithm }`, the exponential of a
// list of terms. So u² is exp(2 ln u), and 1 is the exponential of no terms.
// A term is `{ coefficient, monomial }` with a nonzero constant node as its coefficient. A list of
// terms is sorted with the fastest growth first.
import { evaluateConstant, getConstantSign } from '../../expression/approximateConstant.js';
import { compareConstants, multiplyConstants } from '../../expression/constantArithmetic.js';
import { createPower, createProduct, createSum } from '../../expression/constructors.js';
import { createCall } from '../../expression/functionCalls.js';
import { E, ONE, convertToNode, isRationalNode } from '../../expression/nodes.js';

export const UNIT_MONOMIAL = { logarithm: [] };

// Nearly all coefficients are rational, where the general constructors cost ten times as much.
const areRational = (left, right) => isRationalNode(left) && isRationalNode(right);

function addCoefficients(left, right) {
  if (areRational(left, right)) return convertToNode(left.value.add(right.value));
  return createSum(left, right);
}

function multiplyCoefficients(left, right) {
  if (areRational(left, right)) return convertToNode(left.value.mul(right.value));
  return multiplyConstants(left, right);
}

function compareCoefficients(left, right) {
  if (areRational(left, right)) return left.value.compare(right.value);
  return compareConstants(left, right);
}

/** Returns u^p · (ln u)^q · (ln ln u)^r … for the integer `exponents` p, q, r … */
export function createPowerMonomial(...exponents) {
  const logarithm = exponents.map((exponent, index) => ({
    coefficient: convertToNode(exponent),
    monomial: { depth: index + 1 },
  }));
  return { logarithm };
}

export function getLogarithmTerms({ logarithm, depth }) {
  return logarithm ?? [{ coefficient: ONE, monomial: { depth: depth + 1 } }];
}

/** Returns the sign of `left − right` for large u. A missing term counts as 0. */
function compareTerms(left, right) {
  if (!right) return getConstantSign(left.coefficient);
  const order = left ? compareMonomials(left.monomial, right.monomial) : -1;
  if (order === 0) return compareCoefficients(left.coefficient, right.coefficient);
  return order > 0 ? getConstantSign(left.coefficient) : -getConstantSign(right.coefficient);
}

/** Returns 1, 0 or −1 as `left / right` tends to ∞, is 1, or tends to 0. */
export function compareMonomials(left, right) {
  if (!left.logarithm && !right.logarithm) return Math.sign(right.depth - left.depth);
  const leftTerms = getLogarithmTerms(left);
  const rightTerms = getLogarithmTerms(right);
  for (let index = 0; index < Math.max(leftTerms.length, rightTerms.length); index += 1) {
    const order = compareTerms(leftTerms[index], rightTerms[index]);
    if (order !== 0) return order;
  }
  return 0;
}

/** Returns 1, 0 or −1 as `monomial` tends to ∞, is 1, or tends to 0. */
export function getGrowthSign(monomial) {
  return compareMonomials(monomial, UNIT_MONOMIAL);
}

export function addTerms(leftTerms, rightTerms) {
  if (leftTerms.length === 0) return rightTerms;
  if (rightTerms.length === 0) return leftTerms;
  const order = compareMonomials(leftTerms[0].monomial, rightTerms[0].monomial);
  if (order > 0) return [leftTerms[0]].concat(addTerms(leftTerms.slice(1), rightTerms));
  if (order < 0) return [rightTerms[0]].concat(addTerms(leftTerms, rightTerms.slice(1)));

  const coefficient = addCoefficients(leftTerms[0].coefficient, rightTerms[0].coefficient);
  const laterTerms = addTerms(leftTerms.slice(1), rightTerms.slice(1));
  if (getConstantSign(coefficient) === 0) return laterTerms;
  return [{ coefficient, monomial: leftTerms[0].monomial }].concat(laterTerms);
}

export function multiplyMonomials(left, right) {
  return { logarithm: addTerms(getLogarithmTerms(left), getLogarithmTerms(right)) };
}

export function multiplyTerms(left, right) {
  return {
    coefficient: multiplyCoefficients(left.coefficient, right.coefficient),
    monomial: multiplyMonomials(left.monomial, right.monomial),
  };
}

/** `exponent` is a nonzero constant node. */
export function raiseMonomial(base, exponent) {
  const logarithm = getLogarithmTerms(base).map(({ coefficient, monomial }) => ({
    coefficient: multiplyCoefficients(coefficient, exponent),
    monomial,
  }));
  return { logarithm };
}

/** Returns `monomial` as an expression, with the node `u` in place of u. */
export function convertMonomialToNode({ logarithm, depth }, u) {
  if (depth === 0) return u;
  if (!logarithm) return createCall('ln', convertMonomialToNode({ depth: depth - 1 }, u));
  const factors = logarithm.map(({ coefficient, monomial }) =>
    monomial.depth > 0
      ? createPower(convertMonomialToNode({ depth: monomial.depth - 1 }, u), coefficient)
      : createPower(E, createProduct(coefficient, convertMonomialToNode(monomial, u))),
  );
  return createProduct(...factors);
}

function compileMonomial({ logarithm, depth }) {
  if (logarithm) {
    const evaluateLogarithm = compileTerms(logarithm);
    return (logU) => Math.exp(evaluateLogarithm(logU));
  }
  if (depth === 0) return Math.exp;
  if (depth === 1) return (logU) => logU;
  const evaluateArgument = compileMonomial({ depth: depth - 1 });
  return (logU) => Math.log(evaluateArgument(logU));
}

/** Compiles the sum of `terms` to a function of ln u, which reaches past the range of doubles. */
export function compileTerms(terms) {
  return terms.reduce(
    (evaluateSum, term) => {
      const coefficient = evaluateConstant(term.coefficient);
      const evaluateMonomial = compileMonomial(term.monomial);
      return (logU) => evaluateSum(logU) + coefficient * evaluateMonomial(logU);
    },
    () => 0,
  );
}
