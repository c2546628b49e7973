import { approximateConstant } from '../expression/approximateConstant.js';
import { convertToNumber } from '../numbers/rational.js';

// F(b) − F(a) often cancels a few digits. Asking for all of a double's would then take
// arbitrary-precision arithmetic, which costs more than the whole integral.
const DIGIT_COUNT = 10;

/** Returns the constant `node` as a double with at least ten correct digits. */
export function approximateValue(node) {
  return convertToNumber(approximateConstant(node, DIGIT_COUNT));
}
