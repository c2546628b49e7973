import { divideConstants } from '../../expression/constantArithmetic.js';
import { createNegation, createProduct } from '../../expression/constructors.js';
import { convertToNode, isRationalNode, listDistinctNodes } from '../../expression/nodes.js';
import { computeWithinLimit } from '../../expression/workLimit.js';
import { factorPolynomial } from '../../polynomial/factorPolynomial.js';
import {
  createPolynomial,
  getCoefficients,
  getDegreeBound,
} from '../../polynomial/getCoefficients.js';
import { QUADRATIC_LENGTH } from '../../polynomial/polynomial.js';
import { solveQuadratic } from '../../polynomial/solveQuadratic.js';

const MAX_DEGREE = 12;
const MAX_WORK = 2000;

function listFactors(coefficients) {
  if (coefficients.length <= QUADRATIC_LENGTH || !coefficients.every(isRationalNode)) {
    return [coefficients];
  }
  return factorPolynomial(coefficients.map(({ value }) => value)).map((factor) =>
    factor.map(convertToNode),
  );
}

function solveByFormula([c, b, a]) {
  if (a) return solveQuadratic(a, b, c).realRoots;
  return b ? [divideConstants(createNegation(c), b)] : [];
}

function solveByFactoring(expression, variable) {
  const factors = listFactors(getCoefficients(expression, variable));
  const unsolvedFactors = factors
    .filter(({ length }) => length > QUADRATIC_LENGTH)
    .map((factor) => createPolynomial(factor, variable));
  // Without its repeated factors, the cofactor changes sign at each root.
  const cofactor = createProduct(...listDistinctNodes(unsolvedFactors));
  return {
    roots: factors.filter(({ length }) => length <= QUADRATIC_LENGTH).flatMap(solveByFormula),
    cofactor,
  };
}

/**
 * Returns the real `roots` of the linear and quadratic factors of `expression`, and a `cofactor`
 * that has its other zeros. An expression that is no polynomial is its own cofactor.
 */
export function solvePolynomial(expression, variable) {
  const isSmallPolynomial = getDegreeBound(expression, variable) <= MAX_DEGREE;
  const solution =
    isSmallPolynomial && computeWithinLimit(MAX_WORK, () => solveByFactoring(expression, variable));
  return solution || { roots: [], cofactor: expression };
}
