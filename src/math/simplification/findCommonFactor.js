import { createProduct } from '../expression/constructors.js';
import { hasNegativeCoefficient } from '../expression/nodes.js';
import { getKernelPowers, getRationalContent } from './monomials.js';

const selectLowest = (powers) =>
  powers.reduce((lowest, power) => (power.degree.lt(lowest.degree) ? power : lowest));

/** `powers` are the powers of one kernel, from those of the `termCount` terms that have it. */
function selectCommonPower(powers, termCount) {
  const lowest = selectLowest(powers);
  const isInEveryTerm = powers.length === termCount;
  if (!lowest.isExponential) return isInEveryTerm || lowest.degree.s < 0n ? [lowest.factor] : [];
  // e^(−x) is not written as a fraction, so e^x + e^(−x) has no common denominator.
  const hasOneSign = powers.every(({ degree }) => degree.s === lowest.degree.s);
  return isInEveryTerm && hasOneSign ? [lowest.factor] : [];
}

/**
 * Returns the greatest common factor of the terms of `sum` over their least common denominator. It
 * is negative if every term is.
 */
export function findCommonFactor(sum) {
  const powersByKernel = new Map();
  for (const term of sum.terms) {
    getKernelPowers(term).forEach((power, key) => {
      if (powersByKernel.has(key)) powersByKernel.get(key).push(power);
      else powersByKernel.set(key, [power]);
    });
  }
  const content = getRationalContent(sum);
  return createProduct(
    sum.terms.every(hasNegativeCoefficient) ? content.neg() : content,
    ...[...powersByKernel.values()].flatMap((powers) =>
      selectCommonPower(powers, sum.terms.length),
    ),
  );
}
