import { divideConstants } from '../../../expression/constantArithmetic.js';
import {
  createDifference,
  createNegation,
  createProduct,
  createQuotient,
  createSum,
} from '../../../expression/constructors.js';
import { HALF, ZERO, collectNodes, isCallTo } from '../../../expression/nodes.js';
import { substituteExpression } from '../../../expression/transform.js';
import { catchMathError } from '../../../MathError.js';
import { getCoefficientsOfDegree } from '../../../polynomial/getCoefficients.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { selectSimplest } from '../../../simplification/measureComplexity.js';
import { multiplyTerms } from '../../../simplification/monomials.js';
import { simplifyExpression } from '../../../simplification/simplifyExpression.js';
import { isLinear } from '../integrandShapes.js';
import { replaceKernel } from '../substitution/kernels.js';

/** Returns the value of `expression` at `point`, or 0 if the point is outside its domain. */
function evaluateOrZero(expression, variable, point) {
  return catchMathError(() => substituteExpression(expression, variable, point)).value ?? ZERO;
}

/**
 * Integrates on each side of the zero of a linear |g|, and joins the two antiderivatives there with
 * the sign g/|g|.
 */
export function applyAbsoluteValueCases(integrand, search) {
  const { variable } = search;
  const [magnitude] = collectNodes(
    integrand,
    (node) => isCallTo(node, 'abs') && isLinear(node.argument, variable),
  );
  const [intercept, slope] =
    (magnitude && getCoefficientsOfDegree(magnitude.argument, variable, 1)) ?? [];
  if (!slope) return null;

  const { argument } = magnitude;
  const children = [argument, createNegation(argument)].map((value) =>
    search.integrate(replaceKernel(integrand, magnitude, value)),
  );
  if (children.includes(null)) return null;

  const zero = divideConstants(createNegation(intercept), slope);
  const pieces = children.map(({ antiderivative }) =>
    createDifference(antiderivative, evaluateOrZero(antiderivative, variable, zero)),
  );
  // Each piece is evaluated only on its own side, where the argument is ±|argument|.
  const [positivePiece, negativePiece] = [magnitude, createNegation(magnitude)].map(
    (value, index) =>
      replaceKernel(
        pieces[index],
        variable,
        createQuotient(createDifference(value, intercept), slope),
      ),
  );
  const evenPart = simplifyExpression(multiplyTerms(createSum(positivePiece, negativePiece), HALF));
  const oddPart = combineFractions(
    multiplyTerms(createDifference(positivePiece, negativePiece), HALF),
  );
  const sign = createQuotient(argument, magnitude);
  const antiderivative = createSum(
    evenPart,
    selectSimplest(createProduct(oddPart, sign), createQuotient(oddPart, sign)),
  );
  return { name: 'absoluteValue', antiderivative, children, magnitude, zero, pieces };
}
