import * as v from 'valibot';

import { defineChoiceInput, defineTextInput } from '../shared/inputSchemas.js';

export const MATRIX_SIZES = [2, 3, 4];
const EIGENVALUE_MATRIX_SIZES = [2, 3];
const MAX_MATRIX_SIZE = Math.max(...MATRIX_SIZES);

/** Always holds MAX_MATRIX_SIZE items, so that a smaller size hides cells and keeps their text. */
function definePaddedList(itemSchema) {
  const padItems = (items) =>
    Array.from({ length: MAX_MATRIX_SIZE }, (_, index) => v.parse(itemSchema, items[index]));
  return v.fallback(v.pipe(v.array(v.unknown()), v.transform(padItems)), () => padItems([]));
}

export const matrixInputSchema = v.object({
  operation: defineChoiceInput(['determinant', 'inverse', 'eigenvalues', 'solve']),
  matrixSize: defineChoiceInput(MATRIX_SIZES),
  cells: definePaddedList(definePaddedList(defineTextInput())),
  rightHandSide: definePaddedList(defineTextInput()),
});

export const EIGENVALUE_SIZE_MESSAGE = 'Eigenvalues need a 2 × 2 or 3 × 3 matrix';

export function getMatrixSizes(operation) {
  return operation === 'eigenvalues' ? EIGENVALUE_MATRIX_SIZES : MATRIX_SIZES;
}

/** Returns the rows of visible `{ name, label }` fields. For Ax = b, each ends with its b. */
export function getCellFields({ operation, matrixSize }) {
  return Array.from({ length: matrixSize }, (_, rowIndex) => {
    const rowLabel = `Row ${rowIndex + 1}`;
    const fields = Array.from({ length: matrixSize }, (__, columnIndex) => ({
      name: `cells.${rowIndex}.${columnIndex}`,
      label: `${rowLabel}, column ${columnIndex + 1}`,
    }));
    if (operation !== 'solve') return fields;
    return [...fields, { name: `rightHandSide.${rowIndex}`, label: `${rowLabel} of b` }];
  });
}
