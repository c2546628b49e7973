import { getConstantSign } from '../../math/expression/approximateConstant.js';
import { divideConstants } from '../../math/expression/constantArithmetic.js';
import { createProduct } from '../../math/expression/constructors.js';
import { ONE, convertToNode, isIntegerNode, isRationalNode } from '../../math/expression/nodes.js';
import { getContent } from '../../math/polynomial/polynomial.js';
import { solveQuadratic } from '../../math/polynomial/solveQuadratic.js';

/** False for x² − 1.4x + 0.49, which reads better as (x − 0.7)² than as 0.01(10x − 7)². */
function usesIntegerFactors({ a, b, c }) {
  if (![a, b, c].every(isRationalNode)) return false;
  return !isIntegerNode(a) || [b, c].every(isIntegerNode);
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
  const hasIntegerForm = usesIntegerFactors(problem);
  const hasRationalRoots = realRoots.length > 0 && realRoots.every(isRationalNode);

  const divisor = hasIntegerForm ? convertToNode(getContent([c.value, b.value, a.value])) : a;
  // Pulling 0.1 out of −4.9t² + 10t + 2 would not help, because its roots are irrational.
  const commonFactor = hasRationalRoots || [a, b, c].every(isIntegerNode) ? divisor : ONE;
  const reduced = {
    a: divideConstants(a, commonFactor),
    b: divideConstants(b, commonFactor),
    c: divideConstants(c, commonFactor),
  };

  const rootsWithMultiplicity = realRoots.length === 1 ? [realRoots[0], realRoots[0]] : realRoots;
  const linearFactors = rootsWithMultiplicity.map((root) => {
    const slope = hasIntegerForm && hasRationalRoots ? convertToNode(root.value.d) : ONE;
    return { slope, intercept: createProduct(-1, slope, root) };
  });

  const leadingFactor = hasRationalRoots ? commonFactor : a;
  const opensUpward = getConstantSign(a) > 0;
  return {
    ...problem,
    ...solution,
    opensUpward,
    hasRationalRoots,
    commonFactor,
    reduced,
    linearFactors,
    leadingFactor,
  };
}
