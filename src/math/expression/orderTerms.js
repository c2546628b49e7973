import { getBase, getFactors, hasNegativeCoefficient, isRationalNode } from './nodes.js';
import { isDivisor } from './productParts.js';

const listVariableFactors = (term) => getFactors(term).filter((factor) => !factor.isConstant);

const isMonomial = (term) =>
  listVariableFactors(term).every((factor) => getBase(factor).type === 'symbol');

const isAlgebraic = (term) =>
  listVariableFactors(term).every((factor) => ['symbol', 'sum'].includes(getBase(factor).type));

/** True for x + 2 + 3/(x − 1) and x + 1 + √(x² + 2x), whose polynomial part stays together. */
function hasPolynomialPart(terms) {
  const hasFraction = terms.some((term) => listVariableFactors(term).some(isDivisor));
  const hasVariableMonomial = terms.some((term) => !term.isConstant && isMonomial(term));
  return (hasFraction || hasVariableMonomial) && terms.every(isAlgebraic);
}

/** 1 − x² reads better than −x² + 1, but a root −1 + √2 keeps the order of its conjugate. */
function avoidLeadingMinus(terms) {
  const [first, second, ...otherTerms] = terms;
  if (!hasNegativeCoefficient(first) || hasNegativeCoefficient(second)) return terms;
  if (otherTerms.length === 0)
    return isRationalNode(first) && second.isConstant ? terms : [second, first];
  return isMonomial(first) && !isMonomial(second) ? [second, ...otherTerms, first] : terms;
}

/** Returns the terms of a canonical sum in the order that they are printed in. */
export function orderTerms({ terms }) {
  return avoidLeadingMinus(
    hasPolynomialPart(terms)
      ? [...terms.filter(isMonomial), ...terms.filter((term) => !isMonomial(term))]
      : terms,
  );
}
