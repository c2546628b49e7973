// The analytic solution of a monic cubic, whose real coefficients are indexed by degree.
import { createRational } from '../numbers/rational.js';
import { Decimal } from './approximations.js';
import {
  addReals,
  computeApproximately,
  divideReals,
  getCubeRoot,
  getMagnitude,
  getSign,
  getSquareRoot,
  isZero,
  multiplyReals,
  negateReal,
} from './reals.js';

// Each iteration doubles the 15 correct digits of the estimate.
const NEWTON_ITERATION_COUNT = 4;

/** Returns numerator/denominator times the product of the reals `factors`. */
function createTerm(numerator, denominator, ...factors) {
  return factors.reduce(multiplyReals, createRational(numerator, denominator));
}

/**
 * Substitutes x = t + `shift` to get t³ + pt + q. The `discriminant` q²/4 + p³/27 is negative for
 * three real roots, 0 for a repeated root, and positive for a complex pair.
 */
export function depressCubic([d, c, b]) {
  const p = addReals(c, createTerm(-1, 3, b, b));
  const q = [createTerm(2, 27, b, b, b), createTerm(-1, 3, b, c), d].reduce(addReals);
  const discriminant = addReals(createTerm(1, 4, q, q), createTerm(1, 27, p, p, p));
  return { shift: createTerm(-1, 3, b), p, q, discriminant };
}

/** Cardano's formula or the cosine formula, in doubles. */
function estimateOuterRoot(p, q) {
  const discriminant = q ** 2 / 4 + p ** 3 / 27;
  const radical = Math.sqrt(Math.abs(discriminant));
  if (discriminant >= 0) return Math.cbrt(-q / 2 + radical) + Math.cbrt(-q / 2 - radical);
  const magnitude = 2 * Math.sqrt(-p / 3) * Math.cos(Math.atan2(radical, Math.abs(q) / 2) / 3);
  return q > 0 ? -magnitude : magnitude;
}

/** `p` and `q` are nonzero decimals, which may lie outside the range of doubles. */
function refineOuterRoot(p, q) {
  const exponent = Math.round(Math.max(p.e / 2, q.e / 3));
  const estimate = estimateOuterRoot(
    p.times(`1e${-2 * exponent}`).toNumber(),
    q.times(`1e${-3 * exponent}`).toNumber(),
  );
  let root = new Decimal(estimate).times(`1e${exponent}`);
  for (let iteration = 0; iteration < NEWTON_ITERATION_COUNT; iteration += 1) {
    const square = root.times(root);
    root = square.times(root).times(2).minus(q).div(square.times(3).plus(p));
  }
  return root;
}

/** The real root of largest magnitude is far from the other two, so it is well conditioned. */
function findOuterRoot({ p, q, discriminant }) {
  if (isZero(p)) return getCubeRoot(negateReal(q));
  if (isZero(discriminant)) return divideReals(createTerm(3, 1, q), p);
  return computeApproximately([p, q], refineOuterRoot);
}

/**
 * Solves the result of depressCubic for t, with q ≠ 0. Returns one real `root`, and the other two
 * as a `pair` for listPairRoots.
 */
export function solveDepressedCubic(cubic) {
  const root = findOuterRoot(cubic);
  // The discriminant gives the distance between the other two roots with no cancellation, so two
  // close real roots never turn into a complex pair.
  const slope = addReals(createTerm(3, 1, root, root), cubic.p);
  const radical = getSquareRoot(createTerm(27, 1, getMagnitude(cubic.discriminant)));
  const pair = {
    center: createTerm(-1, 2, root),
    offset: divideReals(radical, slope),
    isComplex: getSign(cubic.discriminant) > 0,
  };
  return { root, pair };
}
