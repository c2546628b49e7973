import { estimateConstant } from '../../math/expression/estimateConstant.js';
import { isRationalNode } from '../../math/expression/nodes.js';
import { convertToRational } from '../../math/numbers/rational.js';
import { roundToSignificantDigits } from '../../math/numbers/rounding.js';
import { formatScientific } from '../../typesetting/latex/formatRational.js';
import { DOUBLE_DIGIT_COUNT, formatDecimal } from '../../typesetting/latex/formatValue.js';

const MAX_RELATIVE_ERROR = 1e-10;

/** Rounds the double `value` to `decimals` decimals, or to as many digits as its `error` supports. */
export function formatApproximation({ value, error }, decimals) {
  if (value === 0) return formatDecimal(value, decimals);
  const exponent = Math.floor(Math.log10(Math.abs(value)));
  const reliableDecimals = Math.floor(-Math.log10(error));
  const isScientific = Math.abs(value) < 10 ** -decimals / 2;
  const shownDecimals = isScientific ? decimals - exponent : decimals;
  if (shownDecimals <= reliableDecimals) return formatDecimal(value, decimals);
  const fitsDouble = exponent + reliableDecimals < DOUBLE_DIGIT_COUNT;
  if (!isScientific && reliableDecimals > 0 && fitsDouble)
    return formatDecimal(value, reliableDecimals);

  const digitCount = 1 + Math.min(decimals, exponent + reliableDecimals);
  const rounded = roundToSignificantDigits(convertToRational(value), digitCount);
  return (value < 0 ? '-' : '') + formatScientific(rounded.digits, rounded.exponent);
}

/** formatDecimal for a long constant, whose evaluation to many digits would be slow. */
export function formatLongConstant(node, decimals) {
  const estimate = estimateConstant(node);
  const isAccurate = estimate.error < MAX_RELATIVE_ERROR * Math.abs(estimate.value);
  return isAccurate && !isRationalNode(node)
    ? formatApproximation(estimate, decimals)
    : formatDecimal(node, decimals);
}
