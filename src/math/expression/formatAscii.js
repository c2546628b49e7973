import { createNegation } from './constructors.js';
import { HALF, ONE, areEqual, getFactors, hasNegativeCoefficient, isIntegerNode } from './nodes.js';
import { orderTerms } from './orderTerms.js';
import { splitFraction } from './productParts.js';

const isSquareRoot = (node) => node.type === 'power' && areEqual(node.exponent, HALF);

/** Writes the base or the exponent of a power. */
function formatOperand(node) {
  const isAtom =
    ['symbol', 'call'].includes(node.type) || (isIntegerNode(node) && node.value.s > 0n);
  return isAtom ? formatAscii(node) : `(${formatAscii(node)})`;
}

function formatFactor(factor) {
  switch (factor.type) {
    case 'sum':
      return `(${formatAscii(factor)})`;
    case 'call':
      return `${factor.name}(${formatAscii(factor.argument)})`;
    case 'power':
      return isSquareRoot(factor)
        ? `sqrt(${formatAscii(factor.base)})`
        : `${formatOperand(factor.base)}^${formatOperand(factor.exponent)}`;
    default:
      return factor.key === 'θ' ? 'theta' : factor.key;
  }
}

const formatFactors = (node) => getFactors(node).map(formatFactor).join('*');

function formatTerm(term) {
  if (hasNegativeCoefficient(term)) return `-${formatTerm(createNegation(term))}`;
  const { numerator, denominator } = splitFraction(term);
  if (areEqual(denominator, ONE)) return formatFactors(numerator);
  const divisor = formatFactors(denominator);
  return `${formatFactors(numerator)}/${denominator.type === 'product' ? `(${divisor})` : divisor}`;
}

/** Writes a canonical expression as ASCII text that parses back to it, such as `x^3/3`. */
export function formatAscii(expression) {
  if (expression.type !== 'sum') return formatTerm(expression);
  return orderTerms(expression)
    .map(formatTerm)
    .reduce((sum, term) =>
      term.startsWith('-') ? `${sum} - ${term.slice(1)}` : `${sum} + ${term}`,
    );
}
