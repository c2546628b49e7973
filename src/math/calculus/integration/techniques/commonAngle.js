import { areEqual, collectNodes, convertToNode, getFactors } from '../../../expression/nodes.js';
import { isDivisor } from '../../../expression/productParts.js';
import { getRationalGcd } from '../../../numbers/getRationalGcd.js';
import { expandAngle, getAngleMultiple } from '../../../simplification/expandAngles.js';
import { dropConstantTerms, multiplyTerms } from '../../../simplification/monomials.js';
import { isTrigonometricCall } from '../../../simplification/trigonometricFunctions.js';
import { isLinear } from '../integrandShapes.js';
import { integrateByIdentities } from '../ruleRecords.js';

/** Writes functions of x, 2x, x + π/6 and so on in terms of one angle. */
export function applyCommonAngle(integrand, search) {
  const calls = collectNodes(integrand, isTrigonometricCall).filter(({ argument }) =>
    isLinear(argument, search.variable),
  );
  if (calls.every(({ argument }) => areEqual(argument, calls[0].argument))) return null;

  // A denominator such as sin(x − 1) keeps its angle, so that it stays a single term.
  const divisor = getFactors(integrand)
    .filter(isDivisor)
    .find(({ base }) => calls.some((call) => areEqual(call, base)));
  const referenceAngle = divisor?.base.argument ?? dropConstantTerms(calls[0].argument);
  const multiples = calls.map(({ argument }) => getAngleMultiple(argument, referenceAngle));
  if (multiples.includes(null)) return null;
  const unit = getRationalGcd(multiples);
  const unitAngle = multiplyTerms(referenceAngle, convertToNode(unit));

  const identities = calls
    .filter(({ argument }) => !areEqual(argument, unitAngle))
    .map((call) => [call, expandAngle(call, unitAngle)]);
  if (identities.some(([, expanded]) => !expanded)) return null;
  return integrateByIdentities(integrand, search, { reason: 'commonAngle', identities });
}
