import { createQuotient, createSum } from '../../../expression/constructors.js';
import { selectField } from '../../../polynomial/coefficientFields.js';
import { createPolynomial, getCoefficients } from '../../../polynomial/getCoefficients.js';
import { dividePolynomials } from '../../../polynomial/polynomial.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { matchRationalFunction } from '../rational/matchRationalFunction.js';
import { integrateRewritten } from '../ruleRecords.js';

export function applyLongDivision(integrand, search) {
  const { variable } = search;
  const fraction = matchRationalFunction(integrand, variable);
  if (!fraction || fraction.isProper) return null;

  const dividend = getCoefficients(fraction.numerator, variable);
  const divisor = getCoefficients(fraction.denominator, variable);
  const field = selectField([...dividend, ...divisor]);
  if (field.isZero(field.convertNode(divisor[divisor.length - 1]))) return null;
  const { quotient, remainder } = dividePolynomials(
    dividend.map(field.convertNode),
    divisor.map(field.convertNode),
    field,
  );
  const rewritten = createSum(
    createPolynomial(quotient, variable),
    createQuotient(combineFractions(createPolynomial(remainder, variable)), fraction.denominator),
  );
  return integrateRewritten(search, rewritten, { reason: 'longDivision' });
}
