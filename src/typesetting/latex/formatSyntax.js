// Writes a syntax tree without simplifying it, to show how typed text was read.
import {
  formatDelimitedCall,
  formatFraction,
  formatFunctionName,
  formatSymbolName,
} from './latexHelpers.js';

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
  if (name === 'exp') return `e^{${latex}}`;
  if (base) return `\\log_{${formatSyntax(base)}}(${latex})`;
  return formatDelimitedCall(name, latex) ?? `${formatFunctionName(name)}(${latex})`;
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
  pow: ({ left, right }) => `${formatBase(left)}^{${formatSyntax(right)}}`,
  equation: ({ left, right }) => `${formatSyntax(left)} = ${formatSyntax(right)}`,
  call: formatCall,
};

export function formatSyntax(syntax) {
  return FORMATTERS[syntax.type](syntax);
}
