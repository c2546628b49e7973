import { createProduct } from '../../../expression/constructors.js';
import { areEqual, collectNodes, getTerms } from '../../../expression/nodes.js';
import { expandAngle, getAngleMultiple } from '../../../simplification/expandAngles.js';
import { isTrigonometricCall } from '../../../simplification/trigonometricFunctions.js';
import { isLinear } from '../integrandShapes.js';
import { integrateByIdentities } from '../ruleRecords.js';

/** Writes functions of x, 2x, x + π/6 and so on in terms of one angle. */
export function applyCommonAngle(integrand, search) {
  const calls = collectNodes(integrand, isTrigonometricCall).filter(({ argument }) =>
    isLinear(argument, search.variable),
  );
  if (calls.every(({ argument }) => areEqual(argument, calls[0].argument))) return null;

  const [referenceAngle] = getTerms(calls[0].argument);
  const multiples = calls.map(({ argument }) => getAngleMultiple(argument, referenceAngle));
  if (multiples.includes(null)) return null;
  const unit = multiples.reduce((divisor, multiple) => divisor.gcd(multiple));
  const unitAngle = createProduct(unit, referenceAngle);

  const identities = calls
    .filter(({ argument }) => !areEqual(argument, unitAngle))
    .map((call) => [call, expandAngle(call, unitAngle)]);
  if (identities.some(([, expanded]) => !expanded)) return null;
  return integrateByIdentities(integrand, search, { reason: 'commonAngle', identities });
}
