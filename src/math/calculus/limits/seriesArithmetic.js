// A series `{ terms, remainder }` describes a function as u → ∞: it differs from the sum of `terms`
// by at most a constant multiple of the monomial `remainder`, which is null if the sum is exact.
// `termCount` is the most terms that an operation keeps.
import { getConstantSign } from '../../expression/approximateConstant.js';
import { ONE, ZERO, createNumber } from '../../expression/nodes.js';
import { MathError } from '../../MathError.js';
import {
  UNIT_MONOMIAL,
  addTerms,
  compareMonomials,
  getGrowthSign,
  multiplyMonomials,
  multiplyTerms,
  raiseMonomial,
} from './monomials.js';

export function createIndeterminateError(reason) {
  return new MathError('limitExceeded', `Series is indeterminate: ${reason}`);
}

export function createTermSeries(coefficient, monomial = UNIT_MONOMIAL) {
  const terms = getConstantSign(coefficient) === 0 ? [] : [{ coefficient, monomial }];
  return { terms, remainder: null };
}

/** Returns the series of a function of which only the bound `remainder` is known. */
export function createBoundSeries(remainder) {
  return { terms: [], remainder };
}

/** Returns the monomial that bounds the whole series, or null if the series is exactly 0. */
export function getDominantMonomial({ terms, remainder }) {
  return terms[0]?.monomial ?? remainder;
}

/** Returns the sign that the function keeps for all large u. */
export function getSeriesSign({ terms, remainder }) {
  if (terms.length > 0) return getConstantSign(terms[0].coefficient);
  if (remainder) throw createIndeterminateError('no leading term');
  return 0;
}

function getLargerBound(left, right) {
  if (!left || !right) return left ?? right;
  return compareMonomials(left, right) >= 0 ? left : right;
}

function multiplyBounds(left, right) {
  return left && right && multiplyMonomials(left, right);
}

function truncateSeries(allTerms, remainder, termCount) {
  const terms = remainder
    ? allTerms.filter(({ monomial }) => compareMonomials(monomial, remainder) > 0)
    : allTerms;
  return { terms: terms.slice(0, termCount), remainder: terms[termCount]?.monomial ?? remainder };
}

export function addSeries(left, right, termCount) {
  const remainder = getLargerBound(left.remainder, right.remainder);
  return truncateSeries(addTerms(left.terms, right.terms), remainder, termCount);
}

/** Returns `factor` times each of `terms`, up to the first product that `remainder` absorbs. */
function distributeTerm(factor, terms, remainder) {
  const products = [];
  for (const term of terms) {
    const product = multiplyTerms(factor, term);
    if (remainder && compareMonomials(product.monomial, remainder) <= 0) break;
    products.push(product);
  }
  return products;
}

export function multiplySeries(left, right, termCount) {
  const initialRemainder = getLargerBound(
    multiplyBounds(left.remainder, getDominantMonomial(right)),
    multiplyBounds(right.remainder, getDominantMonomial(left)),
  );
  return left.terms.reduce(({ terms, remainder }, factor) => {
    const products = distributeTerm(factor, right.terms, remainder);
    return truncateSeries(addTerms(terms, products), remainder, termCount);
  }, createBoundSeries(initialRemainder));
}

/** True if the remainder tends to 0, so that the terms determine the limit. */
export function hasVanishingRemainder({ remainder }) {
  return !remainder || getGrowthSign(remainder) < 0;
}

/** Splits a series into its `unboundedTerms`, its `constant` and the `vanishingSeries`. */
export function splitSeries({ terms, remainder }) {
  const selectTerms = (sign) => terms.filter(({ monomial }) => getGrowthSign(monomial) === sign);
  return {
    unboundedTerms: selectTerms(1),
    constant: selectTerms(0)[0]?.coefficient ?? ZERO,
    vanishingSeries: { terms: selectTerms(-1), remainder },
  };
}

/** Substitutes `vanishingSeries` into the Taylor series that starts with `coefficients`. */
export function composeSeries(coefficients, vanishingSeries, termCount) {
  const dominantMonomial = getDominantMonomial(vanishingSeries);
  let sum = createBoundSeries(
    dominantMonomial && raiseMonomial(dominantMonomial, createNumber(coefficients.length)),
  );
  let power = createTermSeries(ONE);
  coefficients.forEach((coefficient, degree) => {
    if (degree > 0) {
      const product = multiplySeries(power, vanishingSeries, termCount);
      power = addSeries(product, createBoundSeries(sum.remainder), termCount);
    }
    sum = addSeries(
      sum,
      multiplySeries(createTermSeries(coefficient), power, termCount),
      termCount,
    );
  });
  return sum;
}
