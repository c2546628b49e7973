import { createDifference, createQuotient, createSum } from '../expression/constructors.js';
import { ZERO, areEqual, getTerms } from '../expression/nodes.js';
import { convertToNumber } from '../numbers/rational.js';
import { getKernelPowers, multiplyTerms } from './monomials.js';

function listKernelKeys(sum) {
  const keys = new Set();
  for (const term of sum.terms) {
    getKernelPowers(term).forEach(({ factor }, key) => factor.isConstant || keys.add(key));
  }
  return [...keys];
}

function hasHigherDegrees(left, right) {
  const index = left.degrees.findIndex((degree, position) => degree !== right.degrees[position]);
  return index >= 0 && left.degrees[index] > right.degrees[index];
}

/** Returns the first `term` in lexicographic order, with its `degrees` in the given kernels. */
function findLeadingTerm(node, kernelKeys) {
  return getTerms(node)
    .map((term) => {
      const powers = getKernelPowers(term);
      const getDegree = (key) => (powers.has(key) ? convertToNumber(powers.get(key).degree) : 0);
      return { term, degrees: kernelKeys.map(getDegree) };
    })
    .reduce((leading, entry) => (hasHigherDegrees(entry, leading) ? entry : leading));
}

/**
 * Divides two expanded sums as polynomials in their kernels. Returns null if there is a remainder,
 * or if the quotient would be much longer than `dividend`.
 */
export function divideSums(dividend, divisor) {
  const kernelKeys = listKernelKeys(divisor);
  const leadingDivisor = findLeadingTerm(divisor, kernelKeys);
  const quotientTerms = [];
  let remainder = dividend;
  while (!areEqual(remainder, ZERO)) {
    if (remainder.type !== 'sum' || quotientTerms.length > dividend.terms.length) return null;
    const { term, degrees } = findLeadingTerm(remainder, kernelKeys);
    if (degrees.some((degree, index) => degree < leadingDivisor.degrees[index])) return null;
    const quotientTerm = createQuotient(term, leadingDivisor.term);
    quotientTerms.push(quotientTerm);
    remainder = createDifference(remainder, multiplyTerms(divisor, quotientTerm));
  }
  return createSum(...quotientTerms);
}
