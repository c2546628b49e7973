import { mapMatrix } from '../../math/matrix/matrices.js';
import { joinTerms } from '../../typesetting/latex/latexHelpers.js';
import { encloseDeterminant } from './matrixLatex.js';

function joinAlternatingTerms(terms) {
  return terms.reduce((sum, term, index) => `${sum} ${index % 2 === 0 ? '+' : '-'} ${term}`);
}

function formatDeterminant(matrix, { formatScalar }) {
  return encloseDeterminant(mapMatrix(matrix, formatScalar));
}

/** `= a|…| − b|…| + c|…|` */
function formatMinorSum({ matrix, terms }, notation) {
  const products = terms.map(
    ({ entry, minor }) =>
      `${notation.formatOperand(entry)} ${formatDeterminant(minor.matrix, notation)}`,
  );
  return `${notation.formatRelation(matrix.flat())} ${joinAlternatingTerms(products)}`;
}

/** `= a · 5 − b · 2 + c · 1`, with the value of each minor. */
function formatProductSum({ terms }, { formatOperand, formatRelation }) {
  const factorPairs = terms.map(({ entry, minor }) => [entry, minor.value]);
  const products = factorPairs.map((factors) => factors.map(formatOperand).join(' \\cdot '));
  return `${formatRelation(factorPairs.flat())} ${joinAlternatingTerms(products)}`;
}

/** `= 10 − 2 + 0`, with the value of each term. Empty if the terms do not combine: 4π − 6. */
function formatTermSum({ terms, value }, { formatScalar, formatRelation }) {
  const values = terms.map((term) => term.value);
  const sum = joinTerms(values.map(formatScalar));
  return sum === formatScalar(value) ? '' : `${formatRelation(values)} ${sum}`;
}

function formatDefinition(name, { matrix }, notation) {
  return `${name} ${notation.formatRelation(matrix.flat())} ${formatDeterminant(matrix, notation)}`;
}

function createMinorStep({ minor }, columnIndex, notation) {
  const columnNumber = columnIndex + 1;
  const needsExpansion = minor.matrix.length > 2;
  const sides = [
    formatDefinition(`M_{1${columnNumber}}`, minor, notation),
    needsExpansion ? formatMinorSum(minor, notation) : '',
    formatProductSum(minor, notation),
    `${notation.formatRelation([minor.value])} ${notation.formatScalar(minor.value)}`,
  ];
  return {
    text: `Cross out row 1 and column ${columnNumber} to get the minor of term ${columnNumber}.`,
    expr: sides.join(' '),
  };
}

/** The steps of a cofactor `expansion` along the first row. */
export function createDeterminantSteps(expansion, notation) {
  const productSum = formatProductSum(expansion, notation);
  const termSum = formatTermSum(expansion, notation);
  if (expansion.matrix.length === 2) {
    return [
      {
        text: 'Expand along the first row: multiply along each diagonal, and subtract.',
        expr: `${formatDefinition('\\det A', expansion, notation)} ${productSum}`,
      },
      {
        text: 'Combine the two terms.',
        expr: notation.formatEquation(`\\det A ${termSum}`, expansion.value),
      },
    ];
  }
  return [
    {
      text: 'Expand the determinant along the first row. Each cofactor term is an entry times its minor, and the signs alternate.',
      expr: `\\det A ${formatMinorSum(expansion, notation)}`,
    },
    ...expansion.terms.map((term, columnIndex) => createMinorStep(term, columnIndex, notation)),
    {
      text: 'Multiply each entry by its minor, and combine the terms.',
      expr: notation.formatEquation(`\\det A ${productSum} ${termSum}`, expansion.value),
    },
  ];
}
