import {
  createDifference,
  createProduct,
  createQuotient,
  createSum,
} from '../expression/constructors.js';
import { expandExpression } from '../expression/expandExpression.js';
import { areEqual, isRationalNode } from '../expression/nodes.js';
import { dropConstantTerms } from './monomials.js';
import { createFamilyCall, createRatio, getFamily } from './trigonometricFunctions.js';

const MAX_MULTIPLE = 8n;

const createSineAndCosine = (family) => ({
  sine: createFamilyCall('sin', family),
  cosine: createFamilyCall('cos', family),
});

function addAngles(left, right, isHyperbolic) {
  const sine = createSum(
    createProduct(left.sine, right.cosine),
    createProduct(left.cosine, right.sine),
  );
  const cosine = createSum(
    createProduct(left.cosine, right.cosine),
    createProduct(isHyperbolic ? 1 : -1, left.sine, right.sine),
  );
  return { sine: expandExpression(sine), cosine: expandExpression(cosine) };
}

/** Returns the rational k for which `angle` is k · `unitAngle` plus a constant, or null. */
export function getAngleMultiple(angle, unitAngle) {
  const multiple = createQuotient(dropConstantTerms(angle), dropConstantTerms(unitAngle));
  return isRationalNode(multiple) ? multiple.value : null;
}

/**
 * Writes a trigonometric `call` in the sine and cosine of `unitAngle`, by the addition formulas.
 * Returns null unless its angle is a small integer multiple of `unitAngle` plus a constant.
 */
export function expandAngle(call, unitAngle) {
  if (areEqual(call.argument, unitAngle)) return call;
  const multiple = getAngleMultiple(call.argument, unitAngle);
  if (!multiple || multiple.d !== 1n || multiple.n > MAX_MULTIPLE) return null;

  const { angle, isHyperbolic } = getFamily(call);
  const phase = createDifference(angle, createProduct(multiple, unitAngle));
  const unit = createSineAndCosine({ angle: createProduct(multiple.s, unitAngle), isHyperbolic });
  let total = createSineAndCosine({ angle: phase, isHyperbolic });
  for (let count = 0; count < multiple.n; count += 1) total = addAngles(total, unit, isHyperbolic);
  return createRatio(call, total);
}
