import { createNegation } from '../../math/expression/constructors.js';
import { HALF, ONE, areEqual, hasNegativeCoefficient } from '../../math/expression/nodes.js';
import { orderTerms } from '../../math/expression/orderTerms.js';
import {
  isDivisor,
  splitConstantFactor,
  splitFraction,
} from '../../math/expression/productParts.js';
import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import {
  bracketOperand,
  formatDelimitedCall,
  formatFraction,
  formatFunctionName,
  formatRaised,
  joinTerms,
} from '../../typesetting/latex/latexHelpers.js';

function formatSum(sum, formatPart) {
  const terms = orderTerms(sum).map((term, index) => {
    const latex = formatPart(term);
    return index > 0 && !hasNegativeCoefficient(term) ? bracketOperand(latex) : latex;
  });
  return joinTerms(terms);
}

function formatProduct(product, formatPart, { useDecimals }) {
  if (hasNegativeCoefficient(product)) {
    return `-${bracketOperand(formatPart(createNegation(product)))}`;
  }
  const formatFactors = (factors) => factors.map(formatPart).map(bracketOperand).join(' \\cdot ');
  const [constant, rest] = splitConstantFactor(product);
  if (useDecimals && !areEqual(constant, ONE)) return formatFactors([constant, rest]);
  const { numerator, denominator } = splitFraction(product);
  if (areEqual(denominator, ONE)) return formatFactors(product.factors);
  return formatFraction(formatPart(numerator), formatPart(denominator));
}

function formatPower({ base, exponent }, formatPart) {
  return areEqual(exponent, HALF)
    ? `\\sqrt{${formatPart(base)}}`
    : formatRaised(formatPart(base), formatPart(exponent));
}

/** Writes `node` with `valueLatex` in place of its variable, unsimplified: 3x² gives 3 · (−2)². */
export function formatSubstitution(node, valueLatex, format) {
  const formatPart = (part) => formatSubstitution(part, valueLatex, format);
  if (node.isConstant) return formatLatex(node, format);
  if (node.type === 'symbol') return valueLatex;
  if (node.type === 'sum') return formatSum(node, formatPart);
  if (node.type === 'product' || isDivisor(node)) return formatProduct(node, formatPart, format);
  if (node.type === 'power') return formatPower(node, formatPart);
  const argument = formatPart(node.argument);
  return (
    formatDelimitedCall(node.name, argument) ?? `${formatFunctionName(node.name)}(${argument})`
  );
}
