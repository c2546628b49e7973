// LaTeX for the values of a sequence, which are constant nodes or approximations.
import { isApproximation } from '../../math/sequence/approximation.js';
import { createSide } from '../../typesetting/latex/formatDerivation.js';
import { formatSyntax } from '../../typesetting/latex/formatSyntax.js';
import { formatExact, formatResult, roundValue } from '../../typesetting/latex/formatValue.js';
import { formatSymbolName } from '../../typesetting/latex/latexHelpers.js';
import { roundApproximation } from './roundApproximation.js';

// An exact decimal may run this far past the decimals setting, so that 0.0625 is not rounded.
const EXTRA_DECIMAL_COUNT = 2;

export const ELLIPSIS = '\\ldots';

/** Always a decimal, with ≈ before it if it is rounded. */
export function formatFixed(value, decimals) {
  if (isApproximation(value)) return `\\approx ${roundApproximation(value, decimals)}`;
  const { latex, isExact } = roundValue(value, decimals);
  return createSide(latex, isExact);
}

export function findExactForm(value, format) {
  return isApproximation(value) ? null : formatExact(value, format);
}

export function formatSequenceResult(value, format) {
  return isApproximation(value) ? formatFixed(value, format.decimals) : formatResult(value, format);
}

/** One short form of a term: exact, or else rounded with ≈ before it. */
export function formatTerm(value, format) {
  const exactForm = findExactForm(value, format);
  const decimalCount = exactForm?.match(/\.(\d+)/)?.[1].length ?? 0;
  const isShort = exactForm !== null && decimalCount <= format.decimals + EXTRA_DECIMAL_COUNT;
  return isShort ? exactForm : formatFixed(value, format.decimals);
}

/** Σ with the limits of `problem`, and no summand. */
export function formatSigma({ variable, firstIndex, lastIndex }) {
  return `\\sum_{${formatSymbolName(variable.name)} = ${firstIndex}}^{${lastIndex}}`;
}

/** Brackets a formula that would not read as one term after Σ or +. */
export function formatSummand(syntax) {
  const latex = formatSyntax(syntax);
  const needsBrackets = ['add', 'subtract'].includes(syntax.type) || latex.startsWith('-');
  return needsBrackets ? `(${latex})` : latex;
}

export function formatSummation(problem) {
  return `${formatSigma(problem)} ${formatSummand(problem.syntax)}`;
}
