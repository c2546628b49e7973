import { getDecimalExponent } from '../../math/numbers/rounding.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { appendUnit, createFixedScale } from './dataNotation.js';

/** An uncertainty keeps one significant digit, or two if the first is 1. */
function getLastExponent(uncertainty) {
  return getDecimalExponent(uncertainty.div(2));
}

/** Returns the LaTeX of the confidence interval's limits, to two digits of the standard error. */
export function formatInterval({ interval: { lowerLimit, upperLimit }, standardError }) {
  const { formatNumber, powerOfTen } = createFixedScale(getDecimalExponent(standardError) - 1, [
    lowerLimit,
    upperLimit,
  ]);
  return `[${formatNumber(lowerLimit)}, ${formatNumber(upperLimit)}]${powerOfTen}`;
}

/** Returns a sentence that says whether the reference lies in the interval, or '' without one. */
export function describeReference({ reference, interval }, notation) {
  if (!reference) return '';
  const isInside = reference.gte(interval.lowerLimit) && reference.lte(interval.upperLimit);
  const referenceText = notation.formatLocationText(reference);
  return `The reference, ${referenceText}, lies ${isInside ? 'inside' : 'outside'} the 95% confidence interval.`;
}

/** Returns the fact "(mean ± standard error) unit", or null if the values have no spread. */
export function describeReport(statistics, unit, notation) {
  const { mean, standardError, interval } = statistics;
  if (!interval) return null;

  const { formatNumber, powerOfTen } = createFixedScale(getLastExponent(standardError), [
    mean,
    standardError,
  ]);
  const measurement = `${formatNumber(mean)} \\pm ${formatNumber(standardError)}`;
  const expr = unit || powerOfTen ? `(${measurement})${powerOfTen}` : measurement;
  return {
    label: 'For your report',
    expr,
    unit,
    copyText: appendUnit(formatPlainText(expr), unit),
    caption: `Mean ± standard error. ${describeReference(statistics, notation)}`.trim(),
  };
}
