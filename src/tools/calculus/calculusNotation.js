import { isInfinitePoint } from '../../math/calculus/points/points.js';
import { isRationalNode } from '../../math/expression/nodes.js';
import { computeWithinLimit } from '../../math/expression/workLimit.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import { formatSyntax } from '../../typesetting/latex/formatSyntax.js';
import { formatEquation, formatExact, formatValue } from '../../typesetting/latex/formatValue.js';
import { getRelationSymbol } from '../../typesetting/latex/latexHelpers.js';
import { getParameterLetter } from './antiderivativeSteps/integralNotation.js';
import { formatLongConstant } from './formatApproximation.js';
import { formatSubstitution } from './formatSubstitution.js';

// An exact value with more characters than this is shown as its decimal.
const MAX_EXACT_LENGTH = 40;
// A problem typed in decimals expects ≈ 0.96 rather than 1000√449/22001.
const MAX_EXACT_LENGTH_WITH_DECIMALS = 12;
const MAX_SUBSTITUTED_KEY_LENGTH = 120;
const MAX_ROUNDING_WORK = 8000;
const RELATION_SYMBOLS = { nonzero: '\\ne', positive: '>', nonnegative: '\\ge' };

export function formatInfinity(sign) {
  return sign < 0 ? '-\\infty ' : '\\infty ';
}

/** True if `value`, a constant node or a double, has an exact form as short as a textbook's. */
export function isShortValue(value, format) {
  const exact = formatExact(value, format);
  const prefersDecimal = format.useDecimals && !isRationalNode(value);
  const maxLength = prefersDecimal ? MAX_EXACT_LENGTH_WITH_DECIMALS : MAX_EXACT_LENGTH;
  return exact !== null && formatPlainText(exact).length <= maxLength;
}

/** True if two formulas differ only in brackets and multiplication dots, as cos(1) and cos 1 do. */
export function haveSameSymbols(leftLatex, rightLatex) {
  const [left, right] = [leftLatex, rightLatex].map((latex) => latex.replace(/[ ()]|\\cdot/g, ''));
  return left === right;
}

/** Writes ` = exact ≈ decimal`, or only ` ≈ decimal` where the exact form is long. */
function formatRightSide(value, format) {
  const exactSide =
    isShortValue(value, format) &&
    computeWithinLimit(MAX_ROUNDING_WORK, () => formatEquation('', value, format));
  return exactSide || ` \\approx ${formatLongConstant(value, format.decimals)}`;
}

/** Returns the functions that write the parts of one problem in its own variable. */
export function createCalculusNotation({ variable, syntax, hasDecimals }, format) {
  // A decimal point or bound must not turn the x^(3/2) of a formula into x^1.5.
  const formulaFormat = { ...format, useDecimals: hasDecimals };
  const x = formatLatex(variable);
  const formatNode = (node) => formatLatex(node, formulaFormat);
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
    return formatPlainText(`${x} ${getRelationSymbol(isExact)} ${formatPoint(point)}`);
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

  /** Returns `node` with `point` put in, or null if that would be long or inexact. */
  function formatAtPoint(node, point) {
    const isShown =
      node.key.length <= MAX_SUBSTITUTED_KEY_LENGTH && isShortValue(point.node, format);
    return isShown ? formatSubstitution(node, formatPoint(point), formulaFormat) : null;
  }

  /** Writes `f(2) = 3 · 2² = 12`, where `name` is f, `node` its formula and `value` the result. */
  function formatEvaluation({ name, node, point, value }) {
    const call = `${name}(${formatPoint(point)})`;
    const substitution = formatAtPoint(node, point);
    const isRedundant =
      !substitution ||
      (isShortValue(value, format) && haveSameSymbols(substitution, formatLatex(value, format)));
    return formatShortEquation(isRedundant ? call : `${call} = ${substitution}`, value);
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
    integrationConstant: getParameterLetter('C', variable),
    format,
    formulaFormat,
    typedFunction,
    describePoint,
    formatAtPoint,
    formatCondition,
    formatEvaluation,
    formatIntegral,
    formatLimitEquation,
    formatLimitOperator,
    formatNode,
    formatPoint,
    formatShortEquation,
  };
}
