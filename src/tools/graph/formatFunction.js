import { createQuotient } from '../../math/expression/constructors.js';
import { ONE } from '../../math/expression/nodes.js';
import { X } from '../../math/graph/analysis.js';
import { multiplyConstants } from '../../math/expression/constantArithmetic.js';
import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import { formatSyntax } from '../../typesetting/latex/formatSyntax.js';
import { formatLinearCombination } from '../../typesetting/latex/formatValue.js';
import { joinTerms } from '../../typesetting/latex/latexHelpers.js';
import { GraphNotation } from './GraphNotation.js';

/** Writes `coefficient · factor + constant`. */
function formatAffine(coefficient, factor, constant, format) {
  return formatLinearCombination(
    [
      [coefficient, factor],
      [constant, ''],
    ],
    format,
  );
}

/** bx + c */
export function formatAngle({ b, c }, notation) {
  const variableTerm = formatLinearCombination([[b, 'x']], notation.format);
  const constantTerm = notation.formatY(c) === '0' ? '0' : notation.formatX(c);
  return joinTerms([variableTerm, constantTerm].filter((term) => term !== '0'));
}

/** x − h */
export function formatRadicand({ h }, format) {
  return formatAffine(ONE, 'x', multiplyConstants(-1, h), format);
}

/** sin(bx + c), for `type` 'sin' */
export function formatTrigonometricCall(type, parameters, notation) {
  const angle = formatAngle(parameters, notation);
  return angle === 'x' ? `\\${type} x` : `\\${type}(${angle})`;
}

/** Writes the right side of a function's equation, in the order of its general form. */
export function formatFunction(definition, format) {
  const { type, parameters = {}, syntax } = definition;
  const { a, b, c, d, k, m } = parameters;
  switch (type) {
    case 'custom':
      return formatSyntax(syntax);
    case 'linear':
      return formatAffine(m, 'x', b, format);
    case 'quadratic':
      return formatLinearCombination(
        [
          [a, 'x^{2}'],
          [b, 'x'],
          [c, ''],
        ],
        format,
      );
    case 'inverse':
      return formatLatex(createQuotient(k, X), format);
    case 'sqrt':
      return formatAffine(a, `\\sqrt{${formatRadicand(parameters, format)}}`, k, format);
    default: {
      const notation = new GraphNotation(definition, format);
      return formatAffine(a, formatTrigonometricCall(type, parameters, notation), d, format);
    }
  }
}
