import { isPolynomial, isRationalFunction } from '../calculus/integration/integrandShapes.js';
import { solveEquation } from '../calculus/points/solveEquation.js';
import { compileExpression } from '../expression/compileExpression.js';
import { ZERO } from '../expression/nodes.js';
import { computeWithinLimit } from '../expression/workLimit.js';
import { combineFractions } from '../simplification/combineFractions.js';
import { X } from './analysis.js';

const MAX_COMBINATION_WORK = 1000;
/** A sampled zero is located to about this fraction of its magnitude. */
export const ZERO_TOLERANCE = 1e-4;

/** Algebra solves x − 1 − 1/x = 0 only as a single fraction. */
function combineRationalTerms(expression) {
  const hasFractions = !isPolynomial(expression, X) && isRationalFunction(expression);
  if (expression.type !== 'sum' || !hasFractions) return expression;
  return computeWithinLimit(MAX_COMBINATION_WORK, () => combineFractions(expression)) ?? expression;
}

/** Solves `expression` = 0, without the sampled zeros where it only underflows, as e^(1/x) does. */
export function findIsolatedZeros(expression, search) {
  const evaluate = compileExpression(expression);
  const isUnderflow = (x) => [-1, 1].some((side) => evaluate(x + side * ZERO_TOLERANCE * x) === 0);
  return solveEquation(combineRationalTerms(expression), ZERO, search).filter(
    ({ node, value }) => node || !isUnderflow(value),
  );
}
