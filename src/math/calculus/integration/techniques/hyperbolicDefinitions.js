import {
  createDifference,
  createNegation,
  createPower,
  createQuotient,
  createSum,
} from '../../../expression/constructors.js';
import { E, collectNodes } from '../../../expression/nodes.js';
import {
  createRatio,
  getFamily,
  isTrigonometricCall,
} from '../../../simplification/trigonometricFunctions.js';
import { integrateByIdentities } from '../ruleRecords.js';

function writeAsExponentials(call) {
  const growth = createPower(E, call.argument);
  const decay = createPower(E, createNegation(call.argument));
  return createRatio(call, {
    sine: createQuotient(createDifference(growth, decay), 2),
    cosine: createQuotient(createSum(growth, decay), 2),
  });
}

/** Replaces the hyperbolic functions by their definitions. */
export function applyHyperbolicDefinitions(integrand, search) {
  const calls = collectNodes(integrand, isTrigonometricCall).filter(
    (call) => getFamily(call).isHyperbolic,
  );
  const identities = calls.map((call) => [call, writeAsExponentials(call)]);
  return integrateByIdentities(integrand, search, { reason: 'hyperbolicDefinitions', identities });
}
