import { MathError } from '../../math/MathError.js';
import { mapMatrix } from '../../math/matrix/matrices.js';
import {
  ONE,
  divideReals,
  getExactNode,
  getSign,
  isRational,
  isZero,
  negateReal,
} from '../../math/matrix/reals.js';
import { getParts, isComplex } from '../../math/matrix/scalars.js';
import { createSide } from '../../typesetting/latex/formatDerivation.js';
import {
  formatDecimal,
  formatEquation,
  formatExact,
  formatLinearCombination,
  formatResult,
} from '../../typesetting/latex/formatValue.js';
import {
  bracketOperand,
  formatFraction,
  getRelationSymbol,
  joinTerms,
} from '../../typesetting/latex/latexHelpers.js';
import { encloseMatrix } from './matrixLatex.js';

const MAX_DOUBLE_EXPONENT = 307;
const INTEGER_OR_FRACTION_PATTERN = /^-?(\d+$|\\frac)/;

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
    return getRelationSymbol(scalars.every(isExact));
  }

  /** Returns a side for formatDerivation: `latex`, after ≈ if one of its `scalars` is rounded. */
  function markRounded(latex, scalars) {
    return createSide(latex, scalars.every(isExact));
  }

  function formatTerm([scalar, latex]) {
    if (!isComplex(scalar))
      return formatLinearCombination([[convertToValue(scalar), latex]], format);
    const coefficient = formatScalar(scalar);
    return `${isZero(scalar.real) ? coefficient : `(${coefficient})`} ${latex}`;
  }

  /** Writes `[scalar, latex]` pairs as a sum. */
  function formatTerms(pairs) {
    return joinTerms(pairs.filter(([scalar]) => !isZero(scalar)).map(formatTerm));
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

  /** One rounded entry rounds every irrational one, so that a matrix does not mix notations. */
  function formatMatrix(matrix) {
    const isRounded = !matrix.flat().every(isExact);
    const formatEntry = (entry) =>
      isRounded && !isRational(entry) ? formatRounded(entry) : formatScalar(entry);
    return encloseMatrix(mapMatrix(matrix, formatEntry));
  }

  /** Writes `latex` divided by `divisor` as a multiple: by 2/5 for 5/2, and by 1/0.4 for 0.4. */
  function formatDivision(latex, divisor) {
    const divisorLatex = formatScalar(divisor);
    if (INTEGER_OR_FRACTION_PATTERN.test(divisorLatex)) {
      const reciprocal = divideReals(ONE, divisor);
      if (isExact(reciprocal)) return formatTerms([[reciprocal, latex]]);
    }
    return divisorLatex.startsWith('-') && getSign(divisor) < 0
      ? `-${formatFraction(1, formatScalar(negateReal(divisor)))} ${latex}`
      : `${formatFraction(1, divisorLatex)} ${latex}`;
  }

  return {
    format,
    isExact,
    formatRelation,
    markRounded,
    formatDivision,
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
    formatOperand: (real) => bracketOperand(formatScalar(real)),
    formatResult: (real) => formatResult(convertToValue(real), format),
    formatEquation: (leftSide, real) => formatEquation(leftSide, convertToValue(real), format),
  };
}
