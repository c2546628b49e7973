// Exact analyses of the function types without angles. Every parameter is a constant node.
import { getConstantSign } from '../expression/approximateConstant.js';
import { divideConstants, multiplyConstants } from '../expression/constantArithmetic.js';
import {
  createDifference,
  createNegation,
  createProduct,
  createQuotient,
  createSquareRoot,
  createSum,
} from '../expression/constructors.js';
import { ZERO } from '../expression/nodes.js';
import { solveQuadratic } from '../polynomial/solveQuadratic.js';
import {
  REAL_LINE,
  X,
  createAnalysis,
  createHalfLineSet,
  createInterval,
  createSet,
  createTrend,
  evaluateExactly,
} from './analysis.js';

export function analyzeConstant(value) {
  return createAnalysis({
    shape: 'constant',
    expression: value,
    yIntercept: value,
    zeroIntervals: getConstantSign(value) === 0 ? [REAL_LINE] : [],
    constant: [REAL_LINE],
    range: createSet(createInterval(value, value, true)),
  });
}

/** y = mx + b */
export function analyzeLinear({ m, b }) {
  const slopeSign = getConstantSign(m);
  if (slopeSign === 0) return analyzeConstant(b);
  return createAnalysis({
    shape: 'linear',
    expression: createSum(createProduct(m, X), b),
    slope: m,
    zeros: [divideConstants(createNegation(b), m)],
    yIntercept: b,
    ...createTrend(slopeSign, [REAL_LINE]),
  });
}

/** y = ax² + bx + c */
export function analyzeQuadratic({ a, b, c }) {
  const sign = getConstantSign(a);
  if (sign === 0) return analyzeLinear({ m: b, b: c });
  const { center, realRoots, discriminant } = solveQuadratic(a, b, c);
  const vertexY = divideConstants(discriminant, createProduct(-4, a));
  return createAnalysis({
    shape: 'quadratic',
    expression: createSum(createProduct(a, X, X), createProduct(b, X), c),
    discriminant,
    zeros: realRoots,
    yIntercept: c,
    turningPoints: [{ kind: sign > 0 ? 'minimum' : 'maximum', x: center, y: vertexY }],
    ...createTrend(-sign, [createInterval(null, center)]),
    ...createTrend(sign, [createInterval(center, null)]),
    range: createHalfLineSet(vertexY, sign),
  });
}

/** y = k/x, for k ≠ 0 */
export function analyzeInverse({ k }) {
  return createAnalysis({
    shape: 'inverse',
    expression: createQuotient(k, X),
    ...createTrend(-getConstantSign(k), [createInterval(null, ZERO), createInterval(ZERO, null)]),
    verticalAsymptotes: [ZERO],
    endAsymptotes: [{ slope: ZERO, intercept: ZERO }],
    domain: createSet(REAL_LINE, [ZERO]),
    range: createSet(REAL_LINE, [ZERO]),
  });
}

/** y = a√(x − h) + k, for a ≠ 0. `rootValue` is what √(x − h) must equal for y to be 0. */
export function analyzeSquareRoot({ a, h, k }) {
  const sign = getConstantSign(a);
  const expression = createSum(createProduct(a, createSquareRoot(createDifference(X, h))), k);
  const rootValue = divideConstants(createNegation(k), a);
  const hasZero = getConstantSign(rootValue) >= 0;
  return createAnalysis({
    shape: 'sqrt',
    expression,
    rootValue,
    zeros: hasZero ? [createSum(h, multiplyConstants(rootValue, rootValue))] : [],
    yIntercept: getConstantSign(h) <= 0 ? evaluateExactly(expression, ZERO) : null,
    endPoints: [{ x: h, y: k }],
    ...createTrend(sign, [createInterval(h, null)]),
    domain: createHalfLineSet(h, 1),
    range: createHalfLineSet(k, sign),
  });
}
