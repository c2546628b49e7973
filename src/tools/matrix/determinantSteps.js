import { mapMatrix } from '../../math/matrix/matrices.js';
import { isZero } from '../../math/matrix/reals.js';
import { formatDerivation } from '../../typesetting/latex/formatDerivation.js';
import { joinTerms } from '../../typesetting/latex/latexHelpers.js';
import { encloseDeterminant } from './matrixLatex.js';

const DETERMINANT = '\\det A';

function joinAlternatingTerms(terms) {
  return terms.reduce((sum, term, index) => `${sum} ${index % 2 === 0 ? '+' : '-'} ${term}`);
}

function formatDeterminant(matrix, { formatScalar }) {
  return encloseDeterminant(mapMatrix(matrix, formatScalar));
}

function formatDefinition({ matrix }, notation) {
  return notation.markRounded(formatDeterminant(matrix, notation), matrix.flat());
}

/** `a|…| − b|…| + c|…|` */
function formatMinorSum({ matrix, terms }, notation) {
  const products = terms.map(
    ({ entry, minor }) =>
      `${notation.formatOperand(entry)} ${formatDeterminant(minor.matrix, notation)}`,
  );
  return notation.markRounded(joinAlternatingTerms(products), matrix.flat());
}

/** `a · 5 − 0 + c · 1`, with the value of each minor that had to be worked out. */
function formatProductSum({ matrix, terms }, { formatOperand, markRounded }) {
  const factorLists = terms.map(({ entry, minor }) =>
    isZero(entry) && matrix.length > 2 ? [entry] : [entry, minor.value],
  );
  const products = factorLists.map((factors) => factors.map(formatOperand).join(' \\cdot '));
  return markRounded(joinAlternatingTerms(products), factorLists.flat());
}

/** The sides `10 − 2` and `8`: the nonzero terms, unless there is only one, and their sum. */
function listTotalSides({ terms, value }, { formatScalar, formatResult, markRounded }) {
  const values = terms.map((term) => term.value).filter((real) => !isZero(real));
  if (values.length < 2) return [formatResult(value)];
  return [markRounded(joinTerms(values.map(formatScalar)), values), formatResult(value)];
}

function createMinorStep({ entry, minor }, columnIndex, notation) {
  const columnNumber = columnIndex + 1;
  const name = `M_{1${columnNumber}}`;
  if (isZero(entry)) {
    return {
      text: `The entry in column ${columnNumber} is 0, so term ${columnNumber} is 0 whatever its minor is.`,
      expr: `0 \\cdot ${name} = 0`,
    };
  }
  return {
    text: `Cross out row 1 and column ${columnNumber} to get the minor of term ${columnNumber}.`,
    expr: formatDerivation(
      name,
      formatDefinition(minor, notation),
      ...(minor.matrix.length > 2 ? [formatMinorSum(minor, notation)] : []),
      formatProductSum(minor, notation),
      notation.markRounded(notation.formatScalar(minor.value), [minor.value]),
    ),
  };
}

/** The steps of a cofactor `expansion` along the first row. */
export function createDeterminantSteps(expansion, notation) {
  const productSum = formatProductSum(expansion, notation);
  const totalSides = listTotalSides(expansion, notation);
  if (expansion.matrix.length === 2) {
    return [
      {
        text: 'Expand along the first row: multiply along each diagonal, and subtract.',
        expr: formatDerivation(DETERMINANT, formatDefinition(expansion, notation), productSum),
      },
      { text: 'Combine the two terms.', expr: formatDerivation(DETERMINANT, ...totalSides) },
    ];
  }
  return [
    {
      text: 'Expand the determinant along the first row. Each cofactor term is an entry times its minor, and the signs alternate.',
      expr: formatDerivation(DETERMINANT, formatMinorSum(expansion, notation)),
    },
    ...expansion.terms.map((term, columnIndex) => createMinorStep(term, columnIndex, notation)),
    {
      text: 'Multiply each entry by its minor, and combine the terms.',
      expr: formatDerivation(DETERMINANT, productSum, ...totalSides),
    },
  ];
}
