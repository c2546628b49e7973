import { multiplyConstants } from '../expression/constantArithmetic.js';
import { createSum } from '../expression/constructors.js';
import { createNumber } from '../expression/nodes.js';

/** Applies Sₙ = n/2 · [2a₁ + (n − 1)d]. `endTermSum` is the bracket, which equals a₁ + aₙ. */
export function sumArithmetic({ firstTerm, commonDifference, termCount }) {
  const lastTerm = createSum(firstTerm, multiplyConstants(termCount - 1, commonDifference));
  const endTermSum = createSum(firstTerm, lastTerm);
  const pairCount = createNumber(termCount, 2);
  return { sum: multiplyConstants(pairCount, endTermSum), lastTerm, pairCount, endTermSum };
}

export function listArithmeticTerms({ firstTerm, commonDifference }, count) {
  return Array.from({ length: count }, (_, offset) =>
    createSum(firstTerm, multiplyConstants(offset, commonDifference)),
  );
}
