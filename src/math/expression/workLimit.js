// Bounds a symbolic computation by the nodes that it builds. Unlike a timeout, this gives the same
// result on every device. One unit of work is about the cost of one small node.
import { MathError, catchMathError } from '../MathError.js';
import { getBitLength } from '../numbers/integers.js';

const SMALL_INTEGER_LIMIT = 1n << 32n;
const BITS_PER_WORK_UNIT = 32;

let completedWork = 0;
let maxWork = Infinity;

export function recordWork(amount) {
  completedWork += amount;
  if (completedWork > maxWork) throw new MathError('limitExceeded', 'Work limit exceeded');
}

/** Records the work of the arithmetic that produced a rational, which grows with its size. */
export function recordRationalWork({ n: numerator, d: denominator }) {
  const largestPart = numerator > denominator ? numerator : denominator;
  const isSmall = largestPart < SMALL_INTEGER_LIMIT;
  recordWork(isSmall ? 1 : (getBitLength(largestPart) / BITS_PER_WORK_UNIT) ** 1.5);
}

export function isWorkLimitExceeded() {
  return completedWork > maxWork;
}

/**
 * Returns the result of the synchronous `compute`, or null if it needs more than `workLimit` units
 * or throws another MathError. A nested call also counts toward the limits around it.
 */
export function computeWithinLimit(workLimit, compute) {
  const outerMaxWork = maxWork;
  maxWork = Math.min(outerMaxWork, completedWork + workLimit);
  try {
    return catchMathError(compute).value ?? null;
  } finally {
    maxWork = outerMaxWork;
  }
}
