// Writes a syntax tree without simplifying it, to show how typed text was read.
import {
  formatDelimitedCall,
  formatFraction,
  formatFunctionName,
  formatSymbolName,
} from './latexHelpers.js';

const TRIGONOMETRIC_NAME_PATTERN = /^(sin|cos|tan|cot|sec|csc)h?$/;

const isSum = ({ type }) => type === 'add' || type === 'subtract';

function formatNumber({ digits }) {
  const [mantissa, exponent] = digits.toLowerCase().split('e');
  const decimal = mantissa.replace(/^\./, '0.').replace(/\.$/, '');
  return exponent === undefined ? decimal : `${decimal} \\times 10^{${Number(exponent)}}`;
}

/** Brackets a sum, and a negative operand that follows an operator. */
function formatRightOperand(syntax) {
  const latex = formatSyntax(syntax);
  return isSum(syntax) || latex.startsWith('-') ? `(${latex})` : latex;
}

function formatBase(syntax) {
  const latex = formatSyntax(syntax);
  const isAtom = syntax.type === 'symbol' || syntax.name === 'abs' || /^[\d.]+$/.test(latex);
  return isAtom ? latex : `(${latex})`;
}

function formatProduct({ left, right }) {
  const leftLatex = isSum(left) ? `(${formatSyntax(left)})` : formatSyntax(left);
  const rightLatex = formatRightOperand(right);
  const needsDot = /^(\d|\\frac)/.test(rightLatex) || /^-?1$/.test(leftLatex);
  return `${leftLatex} ${needsDot ? '\\cdot ' : ''}${rightLatex}`;
}

function formatQuotient({ left, right }) {
  if (left.type === 'negate' && left.operand.type === 'number') {
    return `-${formatQuotient({ left: left.operand, right })}`;
  }
  return formatFraction(formatSyntax(left), formatSyntax(right));
}

function formatCall({ name, argument, base }) {
  const latex = formatSyntax(argument);
  if (name === 'sqrt') return `\\sqrt{${latex}}`;
  if (name === 'cbrt') return `\\sqrt[3]{${latex}}`;
  if (name === 'root') return `\\sqrt[${base.digits}]{${latex}}`;
  if (name === 'exp') return `e^{${latex}}`;
  if (base) return `\\log_{${formatSyntax(base)}}(${latex})`;
  return formatDelimitedCall(name, latex) ?? `${formatFunctionName(name)}(${latex})`;
}

/** sin³(x), but (sin(x))⁻¹, because sin⁻¹ is the inverse function. */
function formatPower({ left, right }) {
  const exponent = formatSyntax(right);
  return left.type === 'call' &&
    TRIGONOMETRIC_NAME_PATTERN.test(left.name) &&
    /^\d+$/.test(exponent)
    ? `${formatFunctionName(left.name)}^{${exponent}}(${formatSyntax(left.argument)})`
    : `${formatBase(left)}^{${exponent}}`;
}

const FORMATTERS = {
  number: formatNumber,
  mixedNumber: ({ whole, numerator, denominator }) =>
    whole.digits + formatFraction(numerator.digits, denominator.digits),
  symbol: ({ name }) => formatSymbolName(name),
  negate: ({ operand }) => `-${formatRightOperand(operand)}`,
  degrees: ({ operand }) => `${formatBase(operand)}\\degree `,
  add: ({ left, right }) => `${formatSyntax(left)} + ${formatRightOperand(right)}`,
  subtract: ({ left, right }) => `${formatSyntax(left)} - ${formatRightOperand(right)}`,
  multiply: formatProduct,
  divide: formatQuotient,
  pow: formatPower,
  equation: ({ left, right }) => `${formatSyntax(left)} = ${formatSyntax(right)}`,
  call: formatCall,
};

export function formatSyntax(syntax) {
  return FORMATTERS[syntax.type](syntax);
}
