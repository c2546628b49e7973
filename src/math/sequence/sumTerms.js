// Sums a term source (see termSources.js) exactly where that is affordable, and otherwise in
// floating point with an error bound.
import { createSum } from '../expression/constructors.js';
import { ZERO, convertToNode, getTerms } from '../expression/nodes.js';
import { computeWithinLimit } from '../expression/workLimit.js';
import { MathError, catchMathError } from '../MathError.js';
import { compileEstimate } from './compileEstimate.js';
import { reduceRatio, sumRatios } from './ratios.js';
import { convertToApproximation, removeScale, sumScaledEstimates } from './scaledEstimates.js';

const MAX_SUM_WORK = 7000;
const MAX_TERM_WORK = 1000;
const MAX_UNLIKE_TERM_COUNT = 8;
const MAX_KEY_LENGTH = 600;
const MAX_RELATIVE_ERROR = 1e-6;
const MAX_ABSOLUTE_ERROR = 1e-9;

/** A MathError in the term at `offset`. */
export class TermError extends MathError {
  constructor(code, offset) {
    super(code, `Term at offset ${offset} has no value: ${code}`);
    this.offset = offset;
  }
}

function isCompact(node) {
  return getTerms(node).length <= MAX_UNLIKE_TERM_COUNT && node.key.length <= MAX_KEY_LENGTH;
}

function isKnown({ value, error }) {
  return Number.isFinite(value + error);
}

function isPrecise({ value, error }) {
  return error < Math.abs(value) * MAX_RELATIVE_ERROR;
}

/** True for a value such as e^10000, whose exact form is slow or impossible to round. */
function isExtreme(estimate) {
  return estimate.scale !== 0 && isKnown(estimate);
}

function getTermNode(source, offset) {
  const { value, error } = catchMathError(() => source.getNode(offset));
  if (error) throw new TermError(error.code, offset);
  return value;
}

function sumSymbolically(source) {
  if (source.termCount > source.maxNodeCount) return null;
  let sum = ZERO;
  for (let offset = 0; offset < source.termCount; offset += 1) {
    if (source.getRatio(offset) === null && isExtreme(source.getEstimate(offset))) return null;
    sum = createSum(sum, source.getNode(offset));
    if (!isCompact(sum)) return null;
  }
  return sum;
}

// Only exact arithmetic can tell a pole or the edge of a domain from a point beside it, so a term
// with a poor estimate is simplified first and then estimated again.
function sumNumerically(source) {
  const estimates = [];
  let nodeCount = 0;
  for (let offset = 0; offset < source.termCount; offset += 1) {
    let estimate = source.getEstimate(offset);
    const isUsable =
      isPrecise(estimate) ||
      (isKnown(estimate) && removeScale(estimate).error < MAX_ABSOLUTE_ERROR);
    if (!isUsable && nodeCount < source.maxNodeCount) {
      nodeCount += 1;
      estimate = compileEstimate(getTermNode(source, offset))();
    }
    if (!isUsable && !isKnown(estimate)) throw new TermError('limitExceeded', offset);
    estimates.push(estimate);
  }
  return convertToApproximation(sumScaledEstimates(estimates));
}

/** Returns a constant node or an approximation. Throws a TermError for an undefined term. */
export function sumTerms(source) {
  const rationalSum = sumRatios(source.termCount, source.getRatio);
  if (rationalSum) return convertToNode(rationalSum);
  return computeWithinLimit(MAX_SUM_WORK, () => sumSymbolically(source)) ?? sumNumerically(source);
}

/** Returns the term at `offset` as a constant node or, if that is too large, an approximation. */
export function evaluateTerm(source, offset) {
  const ratio = source.getRatio(offset);
  if (ratio) return convertToNode(reduceRatio(ratio));

  const estimate = source.getEstimate(offset);
  if (!isKnown(estimate)) return getTermNode(source, offset);
  const node = isExtreme(estimate)
    ? null
    : computeWithinLimit(MAX_TERM_WORK, () => source.getNode(offset));
  return node && isCompact(node) ? node : convertToApproximation(estimate);
}
