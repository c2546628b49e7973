import { createPower, createProduct, createSum } from '../expression/constructors.js';
import { expandExpression } from '../expression/expandExpression.js';
import {
  areEqual,
  containsVariable,
  getBase,
  getChildren,
  getExponent,
  getFactors,
  getTerms,
  isIntegerNode,
} from '../expression/nodes.js';
import { MathError } from '../MathError.js';

const MAX_DEGREE = 200;

/**
 * Returns the degree of `node` in `variable` before any terms cancel, or NaN if it is not written
 * as a polynomial. It does not expand, so it is cheap for any exponent.
 */
export function getDegreeBound(node, variable) {
  if (!containsVariable(node, variable)) return 0;
  const degrees = getChildren(node).map((child) => getDegreeBound(child, variable));
  switch (node.type) {
    case 'symbol':
      return 1;
    case 'sum':
      return Math.max(...degrees);
    case 'product':
      return degrees.reduce((total, degree) => total + degree);
    case 'power':
      return isIntegerNode(node.exponent) && node.exponent.value.s > 0n
        ? degrees[0] * Number(node.exponent.value.n)
        : NaN;
    default:
      return NaN;
  }
}

/**
 * Returns the coefficient nodes of `expression` as a polynomial in `variable`, indexed by degree,
 * or null if it is not a polynomial. Throws a MathError if it is too large to expand.
 */
export function getCoefficients(expression, variable) {
  const degreeBound = getDegreeBound(expression, variable);
  if (Number.isNaN(degreeBound)) return null;
  if (degreeBound > MAX_DEGREE) {
    throw new MathError('limitExceeded', `Degree ${degreeBound} exceeds ${MAX_DEGREE}`);
  }

  const termsByDegree = [];
  for (const term of getTerms(expandExpression(expression))) {
    const factors = getFactors(term);
    const power = factors.find((factor) => areEqual(getBase(factor), variable));
    const degree = power ? Number(getExponent(power).value.n) : 0;
    termsByDegree[degree] ??= [];
    termsByDegree[degree].push(createProduct(...factors.filter((factor) => factor !== power)));
  }
  return Array.from(termsByDegree, (terms = []) => createSum(...terms));
}

/** Like getCoefficients, but returns null unless `expression` has exactly the given `degree`. */
export function getCoefficientsOfDegree(expression, variable, degree) {
  if (getDegreeBound(expression, variable) !== degree) return null;
  const coefficients = getCoefficients(expression, variable);
  return coefficients.length === degree + 1 ? coefficients : null;
}

/** The inverse of getCoefficients. A coefficient is a node or a rational. */
export function createPolynomial(coefficients, variable) {
  return createSum(
    ...coefficients.map((coefficient, degree) =>
      createProduct(coefficient, createPower(variable, degree)),
    ),
  );
}
