import { estimateAt } from '../expression/estimateConstant.js';
import { ZERO, areEqual } from '../expression/nodes.js';

// Two values differ once they are this many error bounds apart.
const ERROR_MARGIN = 16;
// Two values agree only if their error bounds are this small, relative to them. Two
// values that both underflow to 0 prove nothing.
const MAX_AGREEMENT_ERROR = 1e-6;

/** Returns 'equal', 'different' or 'unknown' for two expressions at the double `x`. */
export function compareFunctionsAt(left, right, x) {
  const [leftEstimate, rightEstimate] = [left, right].map((node) => estimateAt(node, x));
  const error = leftEstimate.error + rightEstimate.error;
  if (Math.abs(leftEstimate.value - rightEstimate.value) > ERROR_MARGIN * error) return 'different';
  const scale = areEqual(right, ZERO) ? 1 : Math.abs(rightEstimate.value);
  return error < MAX_AGREEMENT_ERROR * scale ? 'equal' : 'unknown';
}
