import { createPower, createProduct, createSum } from '../expression/constructors.js';
import {
  getBase,
  getFactors,
  getTerms,
  isPositiveIntegerNode,
  splitCoefficient,
} from '../expression/nodes.js';
import { multiplyTerms } from './monomials.js';
import {
  createTrigonometricProduct,
  getFamily,
  isTrigonometricCall,
  rewriteSquare,
  splitTrigonometricPowers,
} from './trigonometricFunctions.js';

/** Applies the quotient and reciprocal identities to a term: sin x / cos x gives tan x. */
export function applyQuotientIdentities(term) {
  const call = getFactors(term).map(getBase).find(isTrigonometricCall);
  if (!call) return term;
  const family = getFamily(call);
  const powers = splitTrigonometricPowers(term, family);
  return createProduct(createTrigonometricProduct(powers, family), ...powers.otherFactors);
}

const hasTrigonometricSquare = (factor) =>
  factor.type === 'power' &&
  isTrigonometricCall(factor.base) &&
  isPositiveIntegerNode(factor.exponent);

function haveEqualMagnitudes(leftTerm, rightTerm) {
  const left = splitCoefficient(leftTerm).coefficient;
  const right = splitCoefficient(rightTerm).coefficient;
  return left.n === right.n && left.d === right.d;
}

/** Applies the Pythagorean identities to an expanded sum for as long as they remove a term. */
export function applyPythagoreanIdentities(node) {
  const terms = getTerms(node);
  for (const term of terms) {
    for (const { base } of getFactors(term).filter(hasTrigonometricSquare)) {
      const otherTerms = terms.filter((other) => other !== term);
      if (!otherTerms.some((other) => haveEqualMagnitudes(term, other))) continue;
      const cofactor = createProduct(term, createPower(base, -2));
      const rewritten = createSum(multiplyTerms(rewriteSquare(base), cofactor), ...otherTerms);
      if (getTerms(rewritten).length < terms.length) return applyPythagoreanIdentities(rewritten);
    }
  }
  return node;
}
