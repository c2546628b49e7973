import { convertToNode } from '../../../expression/nodes.js';
import { selectField } from '../../../polynomial/coefficientFields.js';
import { multiplyPolynomials } from '../../../polynomial/polynomial.js';

/** Solves a square system by Gauss–Jordan elimination. Returns null if it is singular. */
function solveEquations(equations, { isZero, subtract, multiply, divide }) {
  const rows = [...equations];
  for (let column = 0; column < rows.length; column += 1) {
    const pivotIndex = rows.findIndex((row, index) => index >= column && !isZero(row[column]));
    if (pivotIndex === -1) return null;
    const [selectedRow] = rows.splice(pivotIndex, 1);
    const pivotRow = selectedRow.map((entry) =>
      isZero(entry) ? entry : divide(entry, selectedRow[column]),
    );
    rows.forEach((row, rowIndex) => {
      if (isZero(row[column])) return;
      rows[rowIndex] = row.map((entry, index) =>
        isZero(pivotRow[index]) ? entry : subtract(entry, multiply(row[column], pivotRow[index])),
      );
    });
    rows.splice(column, 0, pivotRow);
  }
  return rows.map((row) => row[rows.length]);
}

/** Lists each partial fraction with its `cofactors`: the denominator divided by its own. */
function listFractions(factors) {
  return factors.flatMap((factor) =>
    Array.from({ length: factor.multiplicity }, (_, index) => ({
      base: factor.base,
      exponent: index + 1,
      unknownCount: factor.coefficients.length - 1,
      cofactors: factors.map((other) =>
        other === factor ? { ...factor, multiplicity: factor.multiplicity - index - 1 } : other,
      ),
    })),
  );
}

/** Returns the polynomial that multiplies each unknown of a fraction: xP and P for (Ax + B)P. */
function listColumns({ cofactors, unknownCount }, field) {
  const product = cofactors
    .flatMap(({ coefficients, multiplicity }) => new Array(multiplicity).fill(coefficients))
    .reduce(
      (total, coefficients) =>
        multiplyPolynomials(total, coefficients.map(field.convertNode), field),
      [field.one],
    );
  return unknownCount === 1 ? [product] : [[field.zero, ...product], product];
}

/**
 * Decomposes a proper fraction over linear and quadratic `factors`, or returns null if two factors
 * share a root. Returns:
 * - `fractions`: `{ base, exponent, cofactors, values }`, with the numerator's coefficients by
 *   descending degree in `values`
 * - `equations`: for each degree, the coefficient of every unknown and then the right side
 */
export function decomposeFraction(numeratorCoefficients, factors) {
  const field = selectField([
    ...numeratorCoefficients,
    ...factors.flatMap(({ coefficients }) => coefficients),
  ]);
  const fractions = listFractions(factors);
  const columns = fractions.flatMap((fraction) => listColumns(fraction, field));
  const augmentedColumns = [...columns, numeratorCoefficients.map(field.convertNode)];
  const equations = columns.map((_, degree) =>
    augmentedColumns.map((column) => column[degree] ?? field.zero),
  );
  const values = solveEquations(equations, field)?.map(convertToNode);
  if (!values) return null;
  return {
    equations,
    fractions: fractions.map(({ unknownCount, ...fraction }) => ({
      ...fraction,
      values: values.splice(0, unknownCount),
    })),
  };
}
