import { createRational } from '../numbers/rational.js';
import { findRationalRoots } from '../polynomial/findRationalRoots.js';
import { getMinor } from './expandDeterminant.js';
import { getDiagonal, getTrace, isTriangular } from './matrices.js';
import {
  ONE,
  ZERO,
  addReals,
  discardNode,
  getMagnitude,
  getSign,
  getSquareRoot,
  isRational,
  isZero,
  multiplyReals,
  negateReal,
  subtractReals,
} from './reals.js';
import { createScalar } from './scalars.js';
import { depressCubic, solveDepressedCubic } from './solveCubic.js';

/** Returns `center ± offset`, or `center ± offset · i` if the pair `isComplex`. */
function listPairRoots({ center, offset, isComplex }) {
  return isComplex
    ? [createScalar(center, offset), createScalar(center, negateReal(offset))]
    : [subtractReals(center, offset), addReals(center, offset)];
}

/** Unlike solveQuadratic, this accepts coefficients that are known only approximately. */
function solveMonicQuadratic(coefficients) {
  const [c, b] = coefficients;
  const discriminant = addReals(multiplyReals(b, b), multiplyReals(createRational(-4), c));
  const pair = {
    center: multiplyReals(createRational(-1, 2), b),
    offset: multiplyReals(createRational(1, 2), getSquareRoot(getMagnitude(discriminant))),
    isComplex: getSign(discriminant) < 0,
  };
  return { quadratic: { coefficients, discriminant }, pair };
}

/**
 * With irrational coefficients, the candidates cover block, rotation, circulant and symmetric
 * tridiagonal matrices. Returns undefined if no root is found.
 */
function findRootByInspection(matrix, polynomial) {
  if (isZero(polynomial[0])) return ZERO;
  if (polynomial.every(isRational)) return findRationalRoots(polynomial).roots[0]?.root;
  const coefficients = polynomial.map(discardNode);
  const evaluateAt = (x) =>
    coefficients.reduceRight((total, coefficient) =>
      addReals(multiplyReals(total, x), coefficient),
    );
  const rowSum = matrix[0].reduce(addReals);
  const meanRoot = multiplyReals(createRational(1, 3), getTrace(matrix));
  const candidates = [...getDiagonal(matrix), ONE, ONE.neg(), rowSum, meanRoot];
  return candidates.find((candidate) => isZero(evaluateAt(discardNode(candidate))));
}

function solveByFactoring([, c, b], root) {
  const linearCoefficient = addReals(b, root);
  const constantTerm = addReals(c, multiplyReals(linearCoefficient, root));
  const solution = solveMonicQuadratic([constantTerm, linearCoefficient, ONE]);
  return { method: 'factoring', unpairedRoots: [root], ...solution };
}

function solveByCubicFormula(polynomial) {
  const cubic = depressCubic(polynomial);
  const { root, pair } = solveDepressedCubic(cubic);
  return {
    method: 'cubicFormula',
    cubic: { ...cubic, roots: [root, ...listPairRoots(pair)] },
    unpairedRoots: [addReals(root, cubic.shift)],
    pair: { ...pair, center: addReals(pair.center, cubic.shift) },
  };
}

function solvePolynomial(matrix, polynomial) {
  if (isTriangular(matrix)) return { method: 'triangular', unpairedRoots: getDiagonal(matrix) };
  if (matrix.length === 2) {
    return { method: 'quadraticFormula', unpairedRoots: [], ...solveMonicQuadratic(polynomial) };
  }
  const root = findRootByInspection(matrix, polynomial);
  return root ? solveByFactoring(polynomial, root) : solveByCubicFormula(polynomial);
}

/**
 * Solves det(λI − A) = 0 for a real 2×2 or 3×3 matrix. With `roundsRadicals`, the square root in a
 * pair of roots has no exact form. Returns:
 * - `polynomial`, indexed by degree, and the `principalMinors` that a cubic's λ term adds up
 * - `roots` with repeats, which are the `unpairedRoots` and those of `pair`, if there is one
 * - `method`, with its working in `quadratic` or `cubic`
 */
export function solveCharacteristicEquation(matrix, determinant, { roundsRadicals = false } = {}) {
  const principalMinors = matrix.map((_, index) => getMinor(matrix, index, index));
  const lowerCoefficients =
    matrix.length === 2
      ? [determinant]
      : [negateReal(determinant), principalMinors.reduce(addReals)];
  const polynomial = [...lowerCoefficients, negateReal(getTrace(matrix)), ONE];
  const solution = solvePolynomial(matrix, polynomial);
  const pair =
    roundsRadicals && solution.pair
      ? { ...solution.pair, offset: discardNode(solution.pair.offset) }
      : solution.pair;
  const roots = [...solution.unpairedRoots, ...(pair ? listPairRoots(pair) : [])];
  return { polynomial, principalMinors, roots, ...solution, pair };
}
