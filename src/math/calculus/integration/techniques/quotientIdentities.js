import { getBase, getFactors } from '../../../expression/nodes.js';
import { isDivisor } from '../../../expression/productParts.js';
import { isTrigonometricCall } from '../../../simplification/trigonometricFunctions.js';
import { applyQuotientIdentities } from '../../../simplification/trigonometricIdentities.js';
import { integrateRewritten } from '../ruleRecords.js';
import { applyTable } from './table.js';

/** Applies the quotient and reciprocal identities where they leave fewer or basic functions. */
export function applyTrigonometricQuotients(integrand, search) {
  const factors = getFactors(integrand);
  const powers = factors.filter((factor) => isTrigonometricCall(getBase(factor)));
  if (powers.length < 2 && !powers.some(isDivisor)) return null;
  if (factors.some((factor) => getBase(factor).type === 'sum')) return null;

  const rewritten = applyQuotientIdentities(integrand);
  const isSimpler =
    getFactors(rewritten).length < factors.length ||
    powers.length === 1 ||
    applyTable(rewritten, search);
  return isSimpler ? integrateRewritten(search, rewritten, { reason: 'quotientIdentities' }) : null;
}
