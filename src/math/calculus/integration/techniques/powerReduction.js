// Lowers the powers in sinᵐ cosⁿ by an identity, where no substitution removes them.
import {
  createDifference,
  createPower,
  createProduct,
  createQuotient,
  createSum,
} from '../../../expression/constructors.js';
import { expandExpression } from '../../../expression/expandExpression.js';
import { ONE, createNumber, getBase } from '../../../expression/nodes.js';
import { splitConstantFactor } from '../../../expression/productParts.js';
import { multiplyTerms } from '../../../simplification/monomials.js';
import {
  createFamilyCall,
  createTrigonometricProduct,
  getRole,
  isTrigonometricCall,
  rewriteSquare,
} from '../../../simplification/trigonometricFunctions.js';
import { matchTrigonometricPowers } from '../integrandShapes.js';
import { integrateRewritten } from '../ruleRecords.js';

const isEven = (integer) => integer % 2 === 0;

/** Replaces `count` squares of `call` in `product` by the Pythagorean identity. */
function replaceSquares(product, call, count) {
  const identity = [createPower(call, 2), rewriteSquare(call)];
  const rewritten = createProduct(
    product,
    createPower(call, -2 * count),
    createPower(identity[1], count),
  );
  return { reason: 'pythagoreanIdentity', identities: [identity], intermediate: rewritten };
}

/** For even powers of both functions, by sin x cos x = ½ sin 2x and the half-angle identities. */
function halveEvenPowers({ family, sinePower, cosinePower }) {
  const [sine, cosine] = ['sin', 'cos'].map((role) => createFamilyCall(role, family));
  const doubled = { ...family, angle: multiplyTerms(family.angle, createNumber(2)) };
  const doubledCosine = createFamilyCall('cos', doubled);
  const sineSquare = family.isHyperbolic
    ? createSum(doubledCosine, -1)
    : createDifference(1, doubledCosine);
  const sharedPower = Math.min(sinePower, cosinePower);
  const replacements = [
    {
      left: createProduct(sine, cosine),
      twiceRight: createFamilyCall('sin', doubled),
      count: sharedPower,
    },
    { left: createPower(sine, 2), twiceRight: sineSquare, count: (sinePower - sharedPower) / 2 },
    {
      left: createPower(cosine, 2),
      twiceRight: createSum(1, doubledCosine),
      count: (cosinePower - sharedPower) / 2,
    },
  ].filter(({ count }) => count > 0);
  const identities = replacements.map(({ left, twiceRight }) => [
    left,
    createQuotient(twiceRight, 2),
  ]);
  const factors = identities.map(([, right], index) =>
    createPower(right, replacements[index].count),
  );
  return { reason: 'halfAngle', identities, intermediate: createProduct(...factors) };
}

/** Writes the numerator of 1/(sinᵐ cosⁿ) as sin² + cos². */
function insertPythagoreanSum({ family, sinePower, cosinePower }) {
  const [sine, cosine] = ['sin', 'cos'].map((role) => createFamilyCall(role, family));
  const sum = createSum(
    createProduct(family.isHyperbolic ? -1 : 1, createPower(sine, 2)),
    createPower(cosine, 2),
  );
  const intermediate = createProduct(
    sum,
    createPower(sine, sinePower),
    createPower(cosine, cosinePower),
  );
  return { reason: 'pythagoreanIdentity', identities: [[ONE, sum]], intermediate };
}

/** For an even power over an odd one: tan²x sec x becomes secants, and sin⁴x/cos x cosines. */
function replaceEvenNumerator(powers) {
  const { family, sinePower, cosinePower } = powers;
  const squareCount = Math.max(sinePower, cosinePower) / 2;
  if (sinePower + cosinePower < 0) {
    const call = createFamilyCall(sinePower > 0 ? 'tan' : 'cot', family);
    return replaceSquares(createTrigonometricProduct(powers, family), call, squareCount);
  }
  const [sine, cosine] = ['sin', 'cos'].map((role) => createFamilyCall(role, family));
  const product = createProduct(createPower(sine, sinePower), createPower(cosine, cosinePower));
  return replaceSquares(product, sinePower > 0 ? sine : cosine, squareCount);
}

function selectRewrite(powers) {
  const { family, sinePower, cosinePower } = powers;
  const highestPower = Math.max(sinePower, cosinePower);
  const lowestPower = Math.min(sinePower, cosinePower);
  if (highestPower < 0) return insertPythagoreanSum(powers);
  if (highestPower < 2) return null;
  if (highestPower === -lowestPower) {
    const call = createFamilyCall(sinePower > 0 ? 'tan' : 'cot', family);
    return replaceSquares(createPower(call, highestPower), call, 1);
  }
  if (!isEven(highestPower)) return null;
  if (lowestPower < 0) return replaceEvenNumerator(powers);
  return isEven(lowestPower) ? halveEvenPowers(powers) : null;
}

export function applyPowerReduction(integrand, search) {
  const powers = matchTrigonometricPowers(integrand, search.variable);
  const details = powers && selectRewrite(powers);
  if (!details) return null;
  const [constant, rest] = splitConstantFactor(details.intermediate);
  return integrateRewritten(search, createProduct(constant, expandExpression(rest)), details);
}

/** Reduces tanⁿx and cotⁿx, for which u = sec x would give a less familiar answer. */
export function applyTangentReduction(integrand, search) {
  const call = getBase(integrand);
  const isTangent = isTrigonometricCall(call) && ['tan', 'cot'].includes(getRole(call));
  return isTangent ? applyPowerReduction(integrand, search) : null;
}
