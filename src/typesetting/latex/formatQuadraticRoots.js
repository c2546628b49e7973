// Writes the solution that solveQuadratic returns.
import { createProduct } from '../../math/expression/constructors.js';
import {
  ONE,
  ZERO,
  areEqual,
  isRationalNode,
  splitCoefficient,
} from '../../math/expression/nodes.js';
import { formatExactMagnitude } from './formatRational.js';
import {
  formatDecimal,
  formatExact,
  formatLinearCombination,
  formatOperand,
  formatRaisedValue,
  formatValue,
} from './formatValue.js';
import { formatFraction } from './latexHelpers.js';

/** b² − 4ac with the coefficients substituted. */
export function formatDiscriminantSubstitution({ a, b, c }, format) {
  const product = [a, c].map((value) => formatOperand(value, format)).join(' \\cdot ');
  return `${formatRaisedValue(b, 2, format)} - 4 \\cdot ${product}`;
}

function formatPlusMinus(center, offset, unit, format) {
  const offsetLatex = unit
    ? formatLinearCombination([[offset, unit]], format)
    : formatOperand(offset, format);
  return `${areEqual(center, ZERO) ? '' : formatValue(center, format)} \\pm ${offsetLatex}`.trim();
}

/** Returns 2 for 5/2 ± √33/2, and 1 where the parts read better apart. */
function getSharedDenominator({ center, offset, discriminantSign }, format) {
  if (discriminantSign < 0 || !isRationalNode(center)) return ONE.value;
  if (format.useDecimals && formatExactMagnitude(center.value, true)) return ONE.value;
  if (areEqual(center, ZERO) || offset.type === 'sum') return ONE.value;
  return ONE.value.mul(center.value.d).lcm(splitCoefficient(offset).coefficient.d);
}

/** Both roots as one exact formula, `(5 ± √33)/2` or `1 ± 2i`, or null if it is too long to read. */
export function formatRootPair(solution, format) {
  const { center, offset, discriminantSign } = solution;
  if (formatExact(center, format) === null || formatExact(offset, format) === null) return null;

  const denominator = getSharedDenominator(solution, format);
  const [scaledCenter, scaledOffset] = [center, offset].map((part) =>
    createProduct(denominator, part),
  );
  const numerator = formatPlusMinus(
    scaledCenter,
    scaledOffset,
    discriminantSign < 0 ? 'i' : '',
    format,
  );
  return denominator.equals(1) ? numerator : formatFraction(numerator, denominator.n);
}

/** Complex roots as `a ± bi` in decimals. */
export function formatComplexDecimals({ center, offset }, decimals) {
  const realPart = areEqual(center, ZERO) ? '' : formatDecimal(center, decimals);
  return `${realPart} \\pm ${formatDecimal(offset, decimals)} i`.trim();
}
