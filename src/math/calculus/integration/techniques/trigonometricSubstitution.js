// Removes √(ax² + c) by x = r sin θ, r tan θ or r sec θ. For the secant, θ lies in the first or the
// third quadrant, where tan θ ≥ 0, so the result also holds for negative x.
import { getConstantSign } from '../../../expression/approximateConstant.js';
import {
  createAbsoluteValue,
  createDifference,
  createPower,
  createProduct,
  createQuotient,
  createSquareRoot,
  createSum,
} from '../../../expression/constructors.js';
import { createCall } from '../../../expression/functionCalls.js';
import { HALF, ZERO, areEqual, collectNodes, isCallTo } from '../../../expression/nodes.js';
import { replaceNodes } from '../../../expression/transform.js';
import { getCoefficientsOfDegree } from '../../../polynomial/getCoefficients.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { expandAngle } from '../../../simplification/expandAngles.js';
import {
  createPartner,
  createRatio,
  isInFamily,
  isTrigonometricCall,
} from '../../../simplification/trigonometricFunctions.js';
import { differentiateExpression } from '../../differentiation/findDerivative.js';
import { findQuadraticRadicand, isFunctionOf, isLinear } from '../integrandShapes.js';
import { applyIdentities } from '../ruleRecords.js';
import { replaceKernel } from '../substitution/kernels.js';

/** Returns the substituted function and the sides of its reference triangle, or null. */
function selectTriangle({ variableSide, constantSide, root }, leadingSign, constantSign) {
  if (leadingSign < 0 && constantSign > 0) {
    return { name: 'sin', opposite: variableSide, adjacent: root, hypotenuse: constantSide };
  }
  if (leadingSign < 0 || constantSign === 0) return null;
  return constantSign > 0
    ? { name: 'tan', opposite: variableSide, adjacent: constantSide, hypotenuse: root }
    : { name: 'sec', opposite: root, adjacent: constantSide, hypotenuse: variableSide };
}

/** Writes the functions of multiples of `angle`, and tan(angle/2), as functions of `angle`. */
function convertToSingleAngle(antiderivative, angle) {
  const halfAngleTangent = createCall('tan', createProduct(HALF, angle));
  return replaceNodes(antiderivative, (node) => {
    if (!isTrigonometricCall(node)) return null;
    if (!areEqual(node, halfAngleTangent)) return expandAngle(node, angle);
    return createQuotient(createCall('sin', angle), createSum(1, createCall('cos', angle)));
  });
}

/** Returns `[node, value]` for θ and for each function of θ that `expression` holds. */
function listTriangleValues(expression, { angle, triangle, ratio }) {
  const sine = createQuotient(triangle.opposite, triangle.hypotenuse);
  const cosine = createQuotient(triangle.adjacent, triangle.hypotenuse);
  const isFamilyCall = (node) => isInFamily(node, { angle, isHyperbolic: false });
  const values = collectNodes(expression, isFamilyCall).map((call) => [
    call,
    createRatio(call, { sine, cosine }),
  ]);
  if (isFunctionOf(expression, isFamilyCall)) return values;
  // In the third quadrant, θ and arcsec|x/r| differ by the constant π.
  const argument = triangle.name === 'sec' ? createAbsoluteValue(ratio) : ratio;
  return [[angle, createCall(`a${triangle.name}`, argument)], ...values];
}

/** Returns the parts of the substitution that removes √`radicand`, or null if there is none. */
function createSubstitution(radicand, { variable, createVariable }) {
  const [c, b, a] = getCoefficientsOfDegree(radicand, variable, 2) ?? [];
  if (!a || !areEqual(b, ZERO)) return null;
  const [slope, constantSide] = [a, c].map((value) => createSquareRoot(createAbsoluteValue(value)));
  const root = createSquareRoot(radicand);
  const sides = { variableSide: createProduct(slope, variable), constantSide, root };
  const triangle = selectTriangle(sides, getConstantSign(a), getConstantSign(c));
  if (!triangle) return null;

  const angle = createVariable('angle');
  const call = createCall(triangle.name, angle);
  return {
    angle,
    triangle,
    ratio: createQuotient(sides.variableSide, constantSide),
    inverse: createProduct(createQuotient(constantSide, slope), call),
    rootIdentity: [root, createProduct(constantSide, createPartner(call))],
  };
}

function transformIntegrand(
  integrand,
  variable,
  { angle, triangle, ratio, inverse, rootIdentity },
) {
  // For negative x, arcsec is in the second quadrant and θ in the third, so they differ.
  const angleIdentities =
    triangle.name === 'sec' ? [] : [[createCall(`a${triangle.name}`, ratio), angle]];
  return applyIdentities(replaceKernel(integrand, ...rootIdentity), [
    ...angleIdentities,
    [variable, inverse],
  ]);
}

function substituteAngle(integrand, search, radicand) {
  const substitution = createSubstitution(radicand, search);
  if (!substitution) return null;
  const { angle, triangle, inverse, rootIdentity } = substitution;
  const inverseDerivative = differentiateExpression(inverse, angle);
  const substituted = transformIntegrand(integrand, search.variable, substitution);
  const transformed = combineFractions(createProduct(substituted, inverseDerivative));
  const child = search.integrate(transformed, angle);
  if (!child) return null;

  const singleAngleForm = convertToSingleAngle(child.antiderivative, angle);
  const triangleValues = listTriangleValues(singleAngleForm, substitution);
  return {
    name: 'trigonometricSubstitution',
    antiderivative: applyIdentities(singleAngleForm, triangleValues),
    children: [child],
    functionName: triangle.name,
    newVariable: angle,
    inverse,
    inverseDerivative,
    rootIdentity,
    singleAngleForm,
    triangleValues,
  };
}

export function applyTrigonometricSubstitution(integrand, search) {
  const radicand = findQuadraticRadicand(integrand, search.variable);
  return radicand && substituteAngle(integrand, search, radicand);
}

/** Substitutes x = sin θ in a function of arcsin x, which needs no root to be useful. */
export function applyArcsineSubstitution(integrand, search) {
  const [arcsine] = collectNodes(
    integrand,
    (node) => isCallTo(node, 'asin') && isLinear(node.argument, search.variable),
  );
  if (!arcsine) return null;
  return substituteAngle(integrand, search, createDifference(1, createPower(arcsine.argument, 2)));
}
