// Decides whether an integral converges at one end. The result's `kind` is 'convergent', 'unknown',
// or one of three ways to diverge: 'oscillating' if its waves do not shrink, 'accumulating' if they
// do not cancel, and 'infinite'. The last has a `sign`, and at an exact or infinite point a
// `comparison`: the simpler function that the integrand behaves like.
import { getConstantSign } from '../../expression/approximateConstant.js';
import { compileExpression } from '../../expression/compileExpression.js';
import { createDifference, createPower, createProduct } from '../../expression/constructors.js';
import { computeWithinLimit } from '../../expression/workLimit.js';
import { catchMathError } from '../../MathError.js';
import { expandSeries } from '../limits/expandSeries.js';
import { TERM_COUNTS } from '../limits/findLimit.js';
import {
  compareMonomials,
  convertMonomialToNode,
  createPowerMonomial,
} from '../limits/monomials.js';
import { getDominantMonomial } from '../limits/seriesArithmetic.js';
import { isApproximatePoint, isInfinitePoint } from '../points/points.js';
import { testOscillation } from './testOscillation.js';

const MAX_WORK = 3000;
const CONVERGENT = { kind: 'convergent' };
const UNKNOWN = { kind: 'unknown' };
// The smallest integrands that diverge: 1/(x ln x ln ln x …) at ∞, and its image at a finite point.
const INFINITE_THRESHOLD = createPowerMonomial(-1, -1, -1, -1, -1);
const FINITE_THRESHOLD = createPowerMonomial(1, -1, -1, -1, -1);
// Relative distances from an approximate point, each a tenth of the one before.
const PROBE_DISTANCES = [1e-4, 1e-5, 1e-6];
const MIN_POLE_ORDER = 0.9999;
const MAX_ORDER_DRIFT = 0.01;

function createComparison({ coefficient, monomial }, variable, { point, side }) {
  const u = isInfinitePoint(point)
    ? createProduct(-side, variable)
    : createPower(createProduct(side, createDifference(variable, point.node)), -1);
  return createProduct(coefficient, convertMonomialToNode(monomial, u));
}

/** The limit comparison test. Returns null if `series` has too few terms to decide. */
function compareWithThreshold(series, variable, approach) {
  const monomial = getDominantMonomial(series);
  const threshold = isInfinitePoint(approach.point) ? INFINITE_THRESHOLD : FINITE_THRESHOLD;
  if (!monomial || compareMonomials(monomial, threshold) < 0) return CONVERGENT;
  const [leadingTerm] = series.terms;
  if (!leadingTerm) return null;
  const comparison = createComparison(leadingTerm, variable, approach);
  return { kind: 'infinite', sign: getConstantSign(leadingTerm.coefficient), comparison };
}

/** Measures p in f ≈ c/|x − point|ᵖ, where no exact point is at hand to expand a series at. */
function measurePole(integrand, { point, side }) {
  const evaluate = compileExpression(integrand);
  const [far, middle, near] = PROBE_DISTANCES.map((distance) =>
    evaluate(point.value + side * distance * Math.abs(point.value)),
  );
  const order = Math.log10(near / middle);
  const isSteady = Math.abs(order - Math.log10(middle / far)) < MAX_ORDER_DRIFT;
  return isSteady && order > MIN_POLE_ORDER ? { kind: 'infinite', sign: Math.sign(near) } : UNKNOWN;
}

/** `result` is that of a convergence test, or the limit of an antiderivative. */
export function isDivergent(result) {
  return ['oscillating', 'accumulating', 'infinite'].includes(result?.kind);
}

/** A sum converges if all of its terms do, and diverges if exactly one does not. */
function combineTermResults(results) {
  const [result, ...otherResults] = results.filter(({ kind }) => kind !== 'convergent');
  if (!result) return CONVERGENT;
  // A comparison for one term would not describe the sum.
  return otherResults.length === 0 && !result.comparison ? result : UNKNOWN;
}

function testBySeries(integrand, variable, approach) {
  for (const termCount of TERM_COUNTS) {
    const { value: result } = catchMathError(() =>
      compareWithThreshold(expandSeries(integrand, approach, termCount), variable, approach),
    );
    if (result) return result;
  }
  const testPart = (part) => testBySeries(part, variable, approach);
  if (integrand.type === 'sum') return combineTermResults(integrand.terms.map(testPart));
  return {
    kind: testOscillation(integrand, variable, approach, (part) => isDivergent(testPart(part))),
  };
}

export function testConvergence(integrand, variable, approach) {
  if (isApproximatePoint(approach.point)) return measurePole(integrand, approach);
  return computeWithinLimit(MAX_WORK, () => testBySeries(integrand, variable, approach)) ?? UNKNOWN;
}
