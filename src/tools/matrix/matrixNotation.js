import { MathError } from '../../math/MathError.js';
import { mapMatrix } from '../../math/matrix/matrices.js';
import { getExactNode, isRational } from '../../math/matrix/reals.js';
import { getParts, isComplex } from '../../math/matrix/scalars.js';
import {
  formatDecimal,
  formatEquation,
  formatExact,
  formatLinearCombination,
  formatOperand,
  formatRaisedValue,
  formatResult,
} from '../../typesetting/latex/formatValue.js';
import { joinTerms } from '../../typesetting/latex/latexHelpers.js';
import { encloseMatrix } from './matrixLatex.js';

const MAX_DOUBLE_EXPONENT = 307;

/** Converts a real to a `value` for formatValue.js: its exact node, or else a double. */
function convertToValue(real) {
  const node = getExactNode(real);
  if (node) return node;
  if (Math.abs(real.decimal.e) > MAX_DOUBLE_EXPONENT) {
    throw new MathError('limitExceeded', `Exponent ${real.decimal.e} is out of range for a double`);
  }
  return real.decimal.toNumber();
}

/** Returns the functions that write scalars and matrices in one `format`. */
export function createMatrixNotation(format) {
  // Most entries are unchanged from one row step to the next.
  const exactLatexByReal = new Map();

  function getExactLatex(real) {
    if (!exactLatexByReal.has(real)) {
      exactLatexByReal.set(real, formatExact(convertToValue(real), format));
    }
    return exactLatexByReal.get(real);
  }

  /** True if `scalar` is written without rounding. */
  function isExact(scalar) {
    return isComplex(scalar) ? getParts(scalar).every(isExact) : getExactLatex(scalar) !== null;
  }

  /** The sign that goes before a formula made of `scalars`. */
  function formatRelation(scalars) {
    return scalars.every(isExact) ? '=' : '\\approx';
  }

  /** Writes `[real, latex]` pairs as a sum. */
  function formatTerms(pairs) {
    const valuePairs = pairs.map(([real, latex]) => [convertToValue(real), latex]);
    return formatLinearCombination(valuePairs, format);
  }

  /** A decimal, unless the exact form is an integer or a short decimal already. */
  function formatRounded(scalar) {
    if (isComplex(scalar)) {
      const [real, imaginary] = getParts(scalar).map(formatRounded);
      const imaginaryTerm = `${imaginary.replace(/^(-?)1$/, '$1')} i`;
      return real === '0' ? imaginaryTerm : joinTerms([real, imaginaryTerm]);
    }
    const value = convertToValue(scalar);
    const exact = getExactLatex(scalar);
    const isShortDecimal = isRational(scalar) && formatResult(value, format) === exact;
    return isShortDecimal ? exact : formatDecimal(value, format.decimals);
  }

  function formatScalar(scalar) {
    if (!isExact(scalar)) return formatRounded(scalar);
    if (!isComplex(scalar)) return getExactLatex(scalar);
    return formatTerms([
      [scalar.real, ''],
      [scalar.imaginary, 'i'],
    ]);
  }

  /** `coefficients` are indexed by degree. */
  function formatPolynomial(coefficients, variable) {
    const powers = ['', variable, `${variable}^2`, `${variable}^3`];
    return formatTerms(coefficients.map((real, degree) => [real, powers[degree]]).reverse());
  }

  const formatMatrix = (matrix) => encloseMatrix(mapMatrix(matrix, formatScalar));

  return {
    format,
    isExact,
    formatRelation,
    formatTerms,
    formatRounded,
    formatScalar,
    formatPolynomial,
    formatPolynomialEquation: (coefficients, variable) =>
      `${formatPolynomial(coefficients, variable)} ${formatRelation(coefficients)} 0`,
    formatMatrix,
    formatMatrixEquation: (leftSide, matrix) =>
      `${leftSide} ${formatRelation(matrix.flat())} ${formatMatrix(matrix)}`,
    /** One rounded component rounds them all, so that a vector does not mix notations. */
    formatComponents: (vector) => vector.map(vector.every(isExact) ? formatScalar : formatRounded),
    formatOperand: (real) => formatOperand(convertToValue(real), format),
    formatSquare: (real) => formatRaisedValue(convertToValue(real), 2, format),
    formatResult: (real) => formatResult(convertToValue(real), format),
    formatEquation: (leftSide, real) => formatEquation(leftSide, convertToValue(real), format),
  };
}
