import { MathError } from '../MathError.js';
import { createProduct, createSum } from './constructors.js';
import { getBase, getExponent, getFactors, getTerms, isIntegerNode } from './nodes.js';

const MAX_MULTIPLICATION_COUNT = 1000;

export function isExpandable(factor) {
  const exponent = getExponent(factor);
  return getBase(factor).type === 'sum' && isIntegerNode(exponent) && exponent.value.s > 0n;
}

function multiplySums(left, right, budget) {
  budget.multiplicationCount += getTerms(left).length * getTerms(right).length;
  if (budget.multiplicationCount > MAX_MULTIPLICATION_COUNT) {
    throw new MathError(
      'limitExceeded',
      `Expansion exceeds ${MAX_MULTIPLICATION_COUNT} multiplications`,
    );
  }
  // A product of two terms can hold a new sum, as x√(x + 1) · √(x + 1) does.
  const products = getTerms(left).flatMap((leftTerm) =>
    getTerms(right).map((rightTerm) => expandNode(createProduct(leftTerm, rightTerm), budget)),
  );
  return createSum(...products);
}

function expandNode(node, budget) {
  if (node.type === 'sum') {
    const terms = node.terms.map((term) => expandNode(term, budget));
    return terms.every((term, index) => term === node.terms[index]) ? node : createSum(...terms);
  }
  const factors = getFactors(node);
  if (!factors.some(isExpandable)) return node;

  let product = createProduct(...factors.filter((factor) => !isExpandable(factor)));
  for (const factor of factors.filter(isExpandable)) {
    const sum = expandNode(getBase(factor), budget);
    for (let count = 0; count < getExponent(factor).value.n; count += 1) {
      product = multiplySums(product, sum, budget);
    }
  }
  return product;
}

/**
 * Multiplies out products and positive integer powers of sums. Function arguments, radicands and
 * denominators are unchanged. Throws a MathError if the result would be too long.
 */
export function expandExpression(node) {
  return expandNode(node, { multiplicationCount: 0 });
}

/** Multiplies out products of sums, and keeps powers of sums such as (x + 1)⁵. */
export function distributeProducts(node) {
  if (node.type === 'sum') {
    const terms = node.terms.map(distributeProducts);
    return terms.every((term, index) => term === node.terms[index]) ? node : createSum(...terms);
  }
  const sum = getFactors(node).find((factor) => factor.type === 'sum' && !factor.isConstant);
  if (!sum) return node;
  const otherFactors = node.factors.filter((factor) => factor !== sum);
  return createSum(
    ...sum.terms.map((term) => distributeProducts(createProduct(term, ...otherFactors))),
  );
}
