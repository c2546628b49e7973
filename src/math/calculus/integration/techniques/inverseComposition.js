import {
  createDifference,
  createPower,
  createProduct,
  createQuotient,
  createSquareRoot,
  createSum,
} from '../../../expression/constructors.js';
import { collectNodes } from '../../../expression/nodes.js';
import { splitConstantFactor } from '../../../expression/productParts.js';
import { replaceNodes } from '../../../expression/transform.js';
import { expandAngle } from '../../../simplification/expandAngles.js';
import {
  createRatio,
  getFamily,
  isInFamily,
  isTrigonometricCall,
} from '../../../simplification/trigonometricFunctions.js';
import { integrateByIdentities } from '../ruleRecords.js';

const createComplement = (x) => createSquareRoot(createDifference(1, createPower(x, 2)));

// The sine and cosine of each inverse function of x.
const RATIOS = {
  asin: (x) => ({ sine: x, cosine: createComplement(x) }),
  acos: (x) => ({ sine: createComplement(x), cosine: x }),
  atan(x) {
    const cosine = createQuotient(1, createSquareRoot(createSum(1, createPower(x, 2))));
    return { sine: createProduct(x, cosine), cosine };
  },
};

/** Returns the algebraic form of a circular function of a multiple of an inverse one, or null. */
function convertComposition(call) {
  const [, inverseCall] = splitConstantFactor(call.argument);
  const isMatch =
    inverseCall.type === 'call' && inverseCall.name in RATIOS && !getFamily(call).isHyperbolic;
  const expanded = isMatch && expandAngle(call, inverseCall);
  if (!expanded) return null;
  const ratios = RATIOS[inverseCall.name](inverseCall.argument);
  const family = { angle: inverseCall, isHyperbolic: false };
  return replaceNodes(expanded, (node) =>
    isInFamily(node, family) ? createRatio(node, ratios) : null,
  );
}

/** Replaces sin(arctan x), cos(2 arccos x) and the like by algebraic expressions. */
export function applyInverseComposition(integrand, search) {
  const identities = collectNodes(integrand, isTrigonometricCall)
    .map((call) => [call, convertComposition(call)])
    .filter(([, converted]) => converted);
  return integrateByIdentities(integrand, search, { reason: 'inverseComposition', identities });
}
