// Each function takes the coefficient nodes of a monic polynomial and returns those of its monic
// factors, or null.
import { divideConstants, simplifyConstant } from '../../../expression/constantArithmetic.js';
import {
  createDifference,
  createNegation,
  createPower,
  createProduct,
  createSquareRoot,
} from '../../../expression/constructors.js';
import { ONE, ZERO, areEqual, createNumber } from '../../../expression/nodes.js';
import { solveQuadratic } from '../../../polynomial/solveQuadratic.js';

const isZero = (coefficient) => areEqual(coefficient, ZERO);

function splitQuadratic([c, b]) {
  const { realRoots } = solveQuadratic(ONE, b, c);
  if (realRoots.length === 0) return null;
  return [realRoots[0], realRoots[realRoots.length - 1]].map((root) => [createNegation(root), ONE]);
}

/** x³ + r³ = (x + r)(x² − rx + r²) */
function splitSumOfCubes([constant, linear, quadratic]) {
  if (!isZero(linear) || !isZero(quadratic)) return null;
  const root = createPower(constant, createNumber(1, 3));
  return [
    [root, ONE],
    [createPower(root, 2), createNegation(root), ONE],
  ];
}

/** Solves for x², or else writes x⁴ + bx² + c as the difference (x² + √c)² − (2√c − b)x². */
function splitBiquadratic([c, linear, b, cubic]) {
  if (!isZero(linear) || !isZero(cubic)) return null;
  const factorsInSquare = splitQuadratic([c, b]);
  if (factorsInSquare) return factorsInSquare.map(([constant]) => [constant, ZERO, ONE]);
  const constant = createSquareRoot(c);
  const slope = simplifyConstant(createSquareRoot(createDifference(createProduct(2, constant), b)));
  return [slope, createNegation(slope)].map((coefficient) => [constant, coefficient, ONE]);
}

const SPLITTERS_BY_DEGREE = { 2: splitQuadratic, 3: splitSumOfCubes, 4: splitBiquadratic };

/** Returns monic real factors of a polynomial, or the polynomial alone if no pattern applies. */
export function splitOverReals(coefficients) {
  const degree = coefficients.length - 1;
  if (degree > 1 && isZero(coefficients[0])) {
    return [[ZERO, ONE], ...splitOverReals(coefficients.slice(1))];
  }
  const monic = coefficients.map((coefficient) =>
    divideConstants(coefficient, coefficients[degree]),
  );
  return SPLITTERS_BY_DEGREE[degree]?.(monic) ?? [coefficients];
}
