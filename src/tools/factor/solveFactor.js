import { getConstantSign } from '../../math/expression/approximateConstant.js';
import { divideConstants } from '../../math/expression/constantArithmetic.js';
import { createProduct, createSquareRoot } from '../../math/expression/constructors.js';
import {
  ONE,
  convertToNode,
  isIntegerNode,
  isRationalNode,
  splitCoefficient,
} from '../../math/expression/nodes.js';
import { isInteger } from '../../math/numbers/rational.js';
import { getContent } from '../../math/polynomial/polynomial.js';
import { solveQuadratic } from '../../math/polynomial/solveQuadratic.js';

const hasIntegerCoefficient = (node) => isInteger(splitCoefficient(node).coefficient);

/**
 * Returns the coefficient of x that clears the fraction from each root's factor: 3 for the root
 * 2/3, and √3 for the root √6/3.
 */
function findSlopes({ a, b, c }, roots) {
  // x² − 1.4x + 0.49 reads better as (x − 0.7)² than as 0.01(10x − 7)².
  const keepsFractions = hasIntegerCoefficient(a) && ![b, c].every(hasIntegerCoefficient);
  const squares = roots.map((root) => createProduct(root, root));
  const clearsFractions =
    !keepsFractions &&
    squares.every(isRationalNode) &&
    (hasIntegerCoefficient(a) || roots.every(isRationalNode));
  return squares.map((square) => (clearsFractions ? createSquareRoot(square.value.d) : ONE));
}

function findIntegerContent({ a, b, c }) {
  if (![a, b, c].every(isIntegerNode)) return ONE;
  return convertToNode(getContent([c.value, b.value, a.value]));
}

/**
 * Returns the problem and the solution of solveQuadratic, with:
 * - `commonFactor`, and the coefficients `reduced` that are left after dividing by it
 * - `linearFactors`: none or two `{ slope, intercept }`, in the order of their roots
 * - `leadingFactor`: the constant in front of the linear factors
 */
export function solveFactor(problem) {
  const { a, b, c } = problem;
  const solution = solveQuadratic(a, b, c);
  const { realRoots } = solution;
  const hasRationalRoots = realRoots.length > 0 && realRoots.every(isRationalNode);

  const roots = realRoots.length === 1 ? [realRoots[0], realRoots[0]] : realRoots;
  const slopes = findSlopes(problem, roots);
  const leadingFactor = divideConstants(a, createProduct(...slopes));
  const commonFactor = hasRationalRoots ? leadingFactor : findIntegerContent(problem);
  return {
    ...problem,
    ...solution,
    opensUpward: getConstantSign(a) > 0,
    isMonomial: getConstantSign(b) === 0 && getConstantSign(c) === 0,
    hasRationalRoots,
    commonFactor,
    reduced: {
      a: divideConstants(a, commonFactor),
      b: divideConstants(b, commonFactor),
      c: divideConstants(c, commonFactor),
    },
    linearFactors: slopes.map((slope, index) => ({
      slope,
      intercept: createProduct(-1, slope, roots[index]),
    })),
    leadingFactor,
  };
}
