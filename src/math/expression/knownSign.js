import { getConstantSign } from './approximateConstant.js';
import { getNegativeBaseSign } from './functionTable.js';
import { isRationalNode } from './nodes.js';

const NONNEGATIVE_FUNCTIONS = ['abs', 'cosh', 'sech', 'acos', 'acot', 'asec', 'acosh', 'asech'];

/** True if the form of `node` shows that it is at least 0 wherever it is defined. */
export function isKnownNonnegative(node) {
  if (node.isConstant) return getConstantSign(node) >= 0;
  switch (node.type) {
    case 'sum':
      return node.terms.every(isKnownNonnegative);
    case 'product':
      return node.factors.every(isKnownNonnegative);
    case 'power': {
      const isEvenPowerOrRoot =
        isRationalNode(node.exponent) && getNegativeBaseSign(node.exponent.value) !== -1;
      return isEvenPowerOrRoot || isKnownNonnegative(node.base);
    }
    case 'call':
      return NONNEGATIVE_FUNCTIONS.includes(node.name);
    default:
      return false;
  }
}
