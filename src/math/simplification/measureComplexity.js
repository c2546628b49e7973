import { MINUS_ONE, areEqual, isRationalNode } from '../expression/nodes.js';
import { isDivisor, isSumWithFraction } from '../expression/productParts.js';

// A letter costs 1.
const DIGIT_COST = 0.1;
const FRACTION_COST = 0.5;
const FUNCTION_COST = 2;
const BRACKET_COST = 2;
const NESTED_FRACTION_COST = 3;
// A smaller gain does not justify changing the form: (0.3x + 1)⁴ is not rescaled to (3x + 10)⁴.
const MIN_GAIN = 0.75;

function measureRational({ key, value }) {
  if (key === MINUS_ONE.key) return DIGIT_COST;
  return 1 + DIGIT_COST * key.length + (value.d === 1n ? 0 : FRACTION_COST);
}

function measureTerm(term) {
  return areEqual(term, MINUS_ONE) ? 1 : measureComplexity(term);
}

/** Measures a factor or a base, where a sum needs brackets. */
function measureOperand(node) {
  if (node.type !== 'sum') return measureComplexity(node);
  return (
    measureComplexity(node) + BRACKET_COST + (isSumWithFraction(node) ? NESTED_FRACTION_COST : 0)
  );
}

function measureProduct({ factors }) {
  const total = factors.reduce((sum, factor) => sum + measureOperand(factor), 0);
  if (!factors.some(isDivisor)) return total;
  // A sum that is the whole numerator needs no brackets.
  const dividends = factors.filter((factor) => !isDivisor(factor) && !isRationalNode(factor));
  return dividends.length === 1 && dividends[0].type === 'sum' ? total - BRACKET_COST : total;
}

/** Estimates the effort of reading `node`, to choose between equal expressions. */
export function measureComplexity(node) {
  switch (node.type) {
    case 'rational':
      return measureRational(node);
    case 'sum':
      return node.terms.reduce((total, term) => total + measureTerm(term), 0);
    case 'product':
      return measureProduct(node);
    case 'power': {
      const functionCost = isRationalNode(node.exponent) ? 0 : FUNCTION_COST;
      return measureOperand(node.base) + measureComplexity(node.exponent) + functionCost;
    }
    case 'call':
      return FUNCTION_COST + measureComplexity(node.argument);
    default:
      return 1;
  }
}

/** Returns the least complex of `candidates`. An earlier one wins a near tie. */
export function selectSimplest(...candidates) {
  return candidates.reduce((simplest, candidate) => {
    if (areEqual(candidate, simplest)) return simplest;
    const gain = measureComplexity(simplest) - measureComplexity(candidate);
    return gain >= MIN_GAIN ? candidate : simplest;
  });
}
