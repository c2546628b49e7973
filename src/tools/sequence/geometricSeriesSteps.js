// The textbook method for a formula such as 3(1/2)^(k − 1), whose terms have a common ratio.
import { getConstantSign } from '../../math/expression/approximateConstant.js';
import { divideConstants } from '../../math/expression/constantArithmetic.js';
import { computeWithinLimit } from '../../math/expression/workLimit.js';
import { getDegreeBound } from '../../math/polynomial/getCoefficients.js';
import { sumGeometric } from '../../math/sequence/sumGeometric.js';
import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import { createGeometricSumSteps } from './explainGeometric.js';
import { findExactForm } from './sequenceNotation.js';

const MIN_TERM_COUNT = 3;
const MAX_WORK = 6000;

/** True for a product of constants and of their powers with exponents linear in `variable`. */
function isGeometric(node, variable) {
  if (node.isConstant) return true;
  if (node.type === 'product') return node.factors.every((factor) => isGeometric(factor, variable));
  if (node.type !== 'power') return false;
  if (node.exponent.isConstant) return isGeometric(node.base, variable);
  return node.base.isConstant && getDegreeBound(node.exponent, variable) <= 1;
}

function createSteps([firstTerm, secondTerm], termCount, format) {
  const sequence = { firstTerm, commonRatio: divideConstants(secondTerm, firstTerm), termCount };
  const result = sumGeometric(sequence);
  if (result.hasUnitRatio) return null;
  const [a, r] = [firstTerm, sequence.commonRatio].map((value) => formatLatex(value, format));
  return [
    {
      text: 'Each term is the same multiple of the one before, so the sequence is geometric. Find its first term, its ratio and the number of terms.',
      expr: `a_1 = ${a}, \\quad r = ${r}, \\quad n = ${termCount}`,
    },
    ...createGeometricSumSteps(sequence, result, format),
  ];
}

/** Returns null unless the formula is geometric, with a readable first term and a ratio not 1. */
export function createGeometricSeriesSteps(
  { formula, variable, termCount },
  { firstTerms },
  format,
) {
  if (termCount < MIN_TERM_COUNT || !isGeometric(formula, variable)) return null;
  const isUsable = (term) => findExactForm(term, format) !== null && getConstantSign(term) !== 0;
  if (!firstTerms.slice(0, 2).every(isUsable)) return null;
  return computeWithinLimit(MAX_WORK, () => createSteps(firstTerms, termCount, format));
}
