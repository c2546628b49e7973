import { createPower, createProduct } from '../../../expression/constructors.js';
import { ZERO, getFactors } from '../../../expression/nodes.js';
import { getCoefficients } from '../../../polynomial/getCoefficients.js';
import { isLinearExponential } from '../integrandShapes.js';
import { integrateRewritten } from '../ruleRecords.js';

/** Joins exponentials with different bases: 2^x · 3^(2x) is 18^x. */
export function applyExponentLaws(integrand, search) {
  const { variable } = search;
  const factors = getFactors(integrand);
  const exponentials = factors.filter((factor) => isLinearExponential(factor, variable));
  if (exponentials.length < 2) return null;

  const multiplyBases = (degree) =>
    createProduct(
      ...exponentials.map(({ base, exponent }) =>
        createPower(base, getCoefficients(exponent, variable)[degree] ?? ZERO),
      ),
    );
  const rewritten = createProduct(
    multiplyBases(0),
    createPower(multiplyBases(1), variable),
    ...factors.filter((factor) => !exponentials.includes(factor)),
  );
  return integrateRewritten(search, rewritten, { reason: 'exponentLaws' });
}
