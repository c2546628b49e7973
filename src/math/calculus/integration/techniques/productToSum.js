import {
  createDifference,
  createProduct,
  createQuotient,
  createSum,
} from '../../../expression/constructors.js';
import {
  HALF,
  areEqual,
  getBase,
  getExponent,
  getFactors,
  isPositiveIntegerNode,
} from '../../../expression/nodes.js';
import { multiplyTerms } from '../../../simplification/monomials.js';
import {
  createFamilyCall,
  getFamily,
  getRole,
  isTrigonometricCall,
} from '../../../simplification/trigonometricFunctions.js';
import { isExponentialOrSinusoid, isPolynomial } from '../integrandShapes.js';
import { integrateRewritten } from '../ruleRecords.js';

/** Returns 2 · first · second as a sum. In canonical order, a sine comes before a cosine. */
function convertToSum(first, second) {
  const { isHyperbolic } = getFamily(first);
  const role = first.name === second.name ? 'cos' : 'sin';
  const [sumTerm, differenceTerm] = [createSum, createDifference].map((combineAngles) =>
    createFamilyCall(role, { angle: combineAngles(first.argument, second.argument), isHyperbolic }),
  );
  if (getRole(second) === 'cos') return createSum(sumTerm, differenceTerm);
  return isHyperbolic
    ? createDifference(sumTerm, differenceTerm)
    : createDifference(differenceTerm, sumTerm);
}

/** Replaces a product of two sines or cosines, or a square of one, by a sum. */
export function applyProductToSum(integrand, search) {
  const { variable } = search;
  const isSinusoidPower = (factor) =>
    isTrigonometricCall(getBase(factor)) &&
    isExponentialOrSinusoid(getBase(factor), variable) &&
    isPositiveIntegerNode(getExponent(factor));
  const isCompatible = (factor) =>
    isSinusoidPower(factor) ||
    isPolynomial(factor, variable) ||
    isExponentialOrSinusoid(factor, variable);
  const factors = getFactors(integrand);
  const powers = factors.filter(isSinusoidPower);
  if (powers.length === 0 || !factors.every(isCompatible)) return null;

  const square = powers.find(({ type }) => type === 'power');
  const [first, second] = square ? [square.base, square.base] : powers;
  if (!second || getFamily(first).isHyperbolic !== getFamily(second).isHyperbolic) return null;

  const sum = convertToSum(first, second);
  const identity = [createProduct(first, second), createProduct(HALF, sum)];
  const rewritten = createProduct(HALF, multiplyTerms(sum, createQuotient(integrand, identity[0])));
  const reason = areEqual(first.argument, second.argument) ? 'halfAngle' : 'productToSum';
  return integrateRewritten(search, rewritten, { reason, identities: [identity] });
}
