import { isInfinitePoint } from '../../math/calculus/points/points.js';
import { computeWithinLimit } from '../../math/expression/workLimit.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import { formatSyntax } from '../../typesetting/latex/formatSyntax.js';
import { formatEquation, formatExact, formatValue } from '../../typesetting/latex/formatValue.js';
import { formatLongConstant } from './formatApproximation.js';

// An exact value with more characters than this is shown as its decimal.
const MAX_EXACT_LENGTH = 40;
const MAX_ROUNDING_WORK = 8000;
const RELATION_SYMBOLS = { nonzero: '\\ne', positive: '>', nonnegative: '\\ge' };

export function formatInfinity(sign) {
  return sign < 0 ? '-\\infty ' : '\\infty ';
}

/** True if `value`, a constant node or a double, has an exact form as short as a textbook's. */
export function isShortValue(value, format) {
  const exact = formatExact(value, format);
  return exact !== null && formatPlainText(exact).length <= MAX_EXACT_LENGTH;
}

/** Writes ` = exact ≈ decimal`, or only ` ≈ decimal` where the exact form is long. */
function formatRightSide(value, format) {
  const exactSide =
    isShortValue(value, format) &&
    computeWithinLimit(MAX_ROUNDING_WORK, () => formatEquation('', value, format));
  return exactSide || ` \\approx ${formatLongConstant(value, format.decimals)}`;
}

/** Returns the functions that write the parts of one problem in its own variable. */
export function createCalculusNotation({ variable, syntax }, format) {
  const x = formatLatex(variable);
  const formatNode = (node) => formatLatex(node, format);
  const typedFunction = formatSyntax(syntax);
  const isTypedSum = ['add', 'subtract'].includes(syntax.type);
  const bracketIntegrand = (latex, isSum) =>
    isSum || latex.startsWith('-') ? `(${latex})` : latex;

  function formatPoint(point) {
    if (isInfinitePoint(point)) return formatInfinity(point.value);
    return formatValue(point.node ?? point.value, format);
  }

  /** Returns `x = 2` or `x ≈ 0.74` as plain text. */
  function describePoint(point) {
    const isExact = point.node && formatExact(point.node, format) !== null;
    return formatPlainText(`${x} ${isExact ? '=' : '\\approx'} ${formatPoint(point)}`);
  }

  /** Without `interval` it is indefinite, and without `integrand` it holds the function as typed. */
  function formatIntegral(interval, integrand) {
    const bounds = interval
      ? `_{${formatPoint(interval.lower)}}^{${formatPoint(interval.upper)}}`
      : '';
    const body = integrand
      ? bracketIntegrand(formatNode(integrand), integrand.type === 'sum')
      : bracketIntegrand(typedFunction, isTypedSum);
    return `\\int${bounds} ${body} \\, d${x}`;
  }

  function formatLimitOperator({ point, side }) {
    const target = formatPoint(point);
    if (isInfinitePoint(point)) return `\\lim_{${x} \\to ${target}}`;
    const base = /^-?([\d.]+|e|\\pi) *$/.test(target) ? target : `(${target})`;
    return `\\lim_{${x} \\to ${base}^{${side > 0 ? '+' : '-'}}}`;
  }

  // The answer and the steps show the same value, and rounding it can take arbitrary precision.
  const rightSidesByKey = new Map();
  function formatShortEquation(leftSide, value) {
    if (!rightSidesByKey.has(value.key))
      rightSidesByKey.set(value.key, formatRightSide(value, format));
    return leftSide + rightSidesByKey.get(value.key);
  }

  function formatLimitEquation(leftSide, { kind, value, sign }) {
    if (kind === 'finite') return formatShortEquation(leftSide, value);
    if (kind === 'infinite') return `${leftSide} = ${formatInfinity(sign)}`;
    return `${leftSide} \\quad \\text{does not exist}`;
  }

  function formatCondition({ expression, relation }) {
    return `${formatNode(expression)} ${RELATION_SYMBOLS[relation]} 0`;
  }

  return {
    x,
    y: x === 'y' ? 'z' : 'y',
    format,
    typedFunction,
    describePoint,
    formatCondition,
    formatIntegral,
    formatLimitEquation,
    formatLimitOperator,
    formatNode,
    formatPoint,
    formatShortEquation,
  };
}
