// Powers, exponentials and logarithms of series.
import { getConstantSign } from '../../expression/approximateConstant.js';
import { multiplyConstants, simplifyConstant } from '../../expression/constantArithmetic.js';
import { createPower, createSum } from '../../expression/constructors.js';
import { createCall } from '../../expression/functionCalls.js';
import { E, HALF, MINUS_ONE, ONE, createNumber, isRationalNode } from '../../expression/nodes.js';
import { MathError } from '../../MathError.js';
import { getGrowthSign, getLogarithmTerms, raiseMonomial } from './monomials.js';
import {
  addSeries,
  composeSeries,
  createBoundSeries,
  createIndeterminateError,
  createTermSeries,
  getDominantMonomial,
  getSeriesSign,
  hasVanishingRemainder,
  multiplySeries,
  splitSeries,
} from './seriesArithmetic.js';

/** Lists Taylor coefficients from 1 on, where `getRatio(degree)` is each over the one before. */
function listCoefficients(getRatio, termCount) {
  const coefficients = [ONE];
  for (let degree = 1; degree <= termCount; degree += 1) {
    coefficients.push(multiplyConstants(coefficients[degree - 1], getRatio(degree)));
  }
  return coefficients;
}

function raiseTerm({ coefficient, monomial }, exponent) {
  const power = simplifyConstant(createPower(coefficient, exponent));
  return createTermSeries(power, raiseMonomial(monomial, exponent));
}

/** Writes `series` as leadingTerm · (1 + vanishingSeries). */
function factorLeadingTerm(series, termCount) {
  if (getSeriesSign(series) === 0) throw new MathError('divisionByZero', 'Series is exactly 0');
  const [leadingTerm, ...terms] = series.terms;
  const reciprocal = raiseTerm(leadingTerm, MINUS_ONE);
  return {
    leadingTerm,
    vanishingSeries: multiplySeries(reciprocal, { ...series, terms }, termCount),
  };
}

/** `exponent` is a constant node. */
export function raiseSeries(series, exponent, termCount) {
  const exponentSign = getConstantSign(exponent);
  if (exponentSign === 0) return createTermSeries(ONE);
  if (series.terms.length === 0 && exponentSign > 0) {
    if (!series.remainder) return series;
    const acceptsNegativeBase = isRationalNode(exponent) && exponent.value.d % 2n === 1n;
    if (acceptsNegativeBase) return createBoundSeries(raiseMonomial(series.remainder, exponent));
  }
  if (series.terms.length === 1 && !series.remainder) return raiseTerm(series.terms[0], exponent);

  const { leadingTerm, vanishingSeries } = factorLeadingTerm(series, termCount);
  const leadingPower = raiseTerm(leadingTerm, exponent);
  const coefficients = listCoefficients(
    (degree) => multiplyConstants(createSum(exponent, 1 - degree), createNumber(1, degree)),
    termCount,
  );
  return multiplySeries(
    leadingPower,
    composeSeries(coefficients, vanishingSeries, termCount),
    termCount,
  );
}

function boundExponential(series) {
  const dominantMonomial = getDominantMonomial(series);
  if (getGrowthSign(dominantMonomial) === 0) return createBoundSeries(dominantMonomial);
  if (getSeriesSign(series) > 0) throw createIndeterminateError('exponent has a large remainder');
  // The exponent is eventually below half of its negative leading term.
  return createBoundSeries(raiseMonomial({ logarithm: [series.terms[0]] }, HALF));
}

export function exponentiateSeries(series, termCount) {
  if (!hasVanishingRemainder(series)) return boundExponential(series);
  const { unboundedTerms, constant, vanishingSeries } = splitSeries(series);
  const factor = createTermSeries(createPower(E, constant), { logarithm: unboundedTerms });
  const coefficients = listCoefficients((degree) => createNumber(1, degree), termCount);
  return multiplySeries(factor, composeSeries(coefficients, vanishingSeries, termCount), termCount);
}

export function takeSeriesLogarithm(series, termCount) {
  const { leadingTerm, vanishingSeries } = factorLeadingTerm(series, termCount);
  const coefficients = Array.from({ length: termCount + 1 }, (_, degree) =>
    degree === 0
      ? createCall('ln', leadingTerm.coefficient)
      : createNumber((-1) ** (degree + 1), degree),
  );
  return addSeries(
    { terms: getLogarithmTerms(leadingTerm.monomial), remainder: null },
    composeSeries(coefficients, vanishingSeries, termCount),
    termCount,
  );
}
