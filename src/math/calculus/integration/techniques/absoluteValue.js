import { divideConstants } from '../../../expression/constantArithmetic.js';
import {
  createDifference,
  createNegation,
  createProduct,
  createQuotient,
  createSum,
} from '../../../expression/constructors.js';
import {
  HALF,
  ZERO,
  areEqual,
  collectNodes,
  getFactors,
  isCallTo,
} from '../../../expression/nodes.js';
import { isDivisor } from '../../../expression/productParts.js';
import { substituteExpression } from '../../../expression/transform.js';
import { catchMathError } from '../../../MathError.js';
import { getCoefficientsOfDegree } from '../../../polynomial/getCoefficients.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { multiplyTerms } from '../../../simplification/monomials.js';
import { simplifyExpression } from '../../../simplification/simplifyExpression.js';
import { isLinear } from '../integrandShapes.js';
import { replaceKernel } from '../substitution/kernels.js';

/** Returns the value of `expression` at `point`, or 0 if the point is outside its domain. */
function evaluateOrZero(expression, variable, point) {
  return catchMathError(() => substituteExpression(expression, variable, point)).value ?? ZERO;
}

/** Writes the two values as mean ± deviation. */
function splitAroundMean([first, second]) {
  return {
    mean: simplifyExpression(multiplyTerms(createSum(first, second), HALF)),
    deviation: combineFractions(multiplyTerms(createDifference(first, second), HALF)),
  };
}

/** Returns one formula that equals the first piece where g > 0, and the second where g < 0. */
function joinPieces(pieces, { magnitude, variable, intercept, slope }) {
  // Pieces that mirror each other, such as √x and √(−x), become one function of |g|.
  const reflectedPieces = [magnitude, createNegation(magnitude)].map((value, index) =>
    replaceKernel(
      pieces[index],
      variable,
      createQuotient(createDifference(value, intercept), slope),
    ),
  );
  const reflected = splitAroundMean(reflectedPieces);
  const isSymmetric = areEqual(reflected.mean, ZERO) || areEqual(reflected.deviation, ZERO);
  const { mean, deviation } = isSymmetric ? reflected : splitAroundMean(pieces);
  const sign = createQuotient(magnitude.argument, magnitude);
  // The sign is also |g|/g. A form in which the denominator cancels is defined at the zero of g.
  const forms = [createProduct(deviation, sign), combineFractions(createQuotient(deviation, sign))];
  return createSum(mean, forms.find((form) => !getFactors(form).some(isDivisor)) ?? forms[0]);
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
  const antiderivative = joinPieces(pieces, { magnitude, variable, intercept, slope });
  return { name: 'absoluteValue', antiderivative, children, magnitude, zero, pieces };
}
