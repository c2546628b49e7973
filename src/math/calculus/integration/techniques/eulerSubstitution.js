// Each substitution returns its `definition` of u, the `inverse` that gives x, and the `rootValue`
// of √(ax² + bx + c) in terms of u.
import { getConstantSign } from '../../../expression/approximateConstant.js';
import { divideConstants } from '../../../expression/constantArithmetic.js';
import {
  createDifference,
  createPower,
  createProduct,
  createQuotient,
  createSquareRoot,
  createSum,
} from '../../../expression/constructors.js';
import { ZERO, areEqual, containsNode, getFactors, getTerms } from '../../../expression/nodes.js';
import { isDivisor } from '../../../expression/productParts.js';
import { substituteExpression } from '../../../expression/transform.js';
import { getCoefficientsOfDegree } from '../../../polynomial/getCoefficients.js';
import { solveQuadratic } from '../../../polynomial/solveQuadratic.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { findQuadraticRadicand, isLinear } from '../integrandShapes.js';
import { substituteKnownInverse } from '../substitution/integrateByInverse.js';

/** For a > 0: u = √a · x + √Q. */
function createFirstSubstitution([c, b, a], root, { variable, newVariable }) {
  const slope = createSquareRoot(a);
  const inverse = createQuotient(
    createDifference(createPower(newVariable, 2), c),
    createSum(createProduct(2, slope, newVariable), b),
  );
  return {
    definition: createSum(createProduct(slope, variable), root),
    inverse,
    rootValue: createDifference(newVariable, createProduct(slope, inverse)),
  };
}

/** For Q = a(x − r)(x − s): u = √Q / (x − r). */
function createThirdSubstitution([c, b, a], root, { variable, newVariable }) {
  const [r, s] = solveQuadratic(a, b, c).realRoots;
  if (!s) return null;
  const square = createPower(newVariable, 2);
  const inverse = createQuotient(
    createDifference(createProduct(r, square), createProduct(a, s)),
    createDifference(square, a),
  );
  return {
    definition: createQuotient(root, createDifference(variable, r)),
    inverse,
    rootValue: createProduct(newVariable, createDifference(inverse, r)),
  };
}

/**
 * Removes the root of a quadratic Q where a denominator is x + √Q, or is linear and not centred on
 * Q. A trigonometric substitution gives a far longer answer there.
 */
export function applyEulerSubstitution(integrand, search) {
  const { variable } = search;
  const radicand = findQuadraticRadicand(integrand, variable);
  const coefficients = radicand && getCoefficientsOfDegree(radicand, variable, 2);
  if (!coefficients) return null;
  const root = createSquareRoot(radicand);
  const [, b, a] = coefficients;
  const center = divideConstants(b, createProduct(-2, a));
  const isOffCenter = ({ base }) =>
    isLinear(base, variable) && !areEqual(substituteExpression(base, variable, center), ZERO);
  const addsVariableToRoot = ({ base }) =>
    containsNode(base, (node) => areEqual(node, root)) &&
    getTerms(base).some((term) => isLinear(term, variable));
  const divisors = getFactors(integrand).filter(isDivisor);
  if (!divisors.some(isOffCenter) && !divisors.some(addsVariableToRoot)) return null;

  const newVariable = search.createVariable();
  const createSubstitution =
    getConstantSign(a) > 0 ? createFirstSubstitution : createThirdSubstitution;
  const substitution = createSubstitution(coefficients, root, { variable, newVariable });
  if (!substitution) return null;
  const { rootValue, ...parts } = substitution;
  const rootIdentity = [root, combineFractions(rootValue)];
  return substituteKnownInverse(integrand, search, {
    purpose: 'euler',
    newVariable,
    rootIdentity,
    ...parts,
  });
}
