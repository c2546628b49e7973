import { applyDefaultInputs } from '../toolRegistry.js';
import { getPastedInputs } from './getPastedInputs.js';
import { parseMatrixText } from './parseMatrixText.js';

function pasteText(operation, text) {
  return getPastedInputs(applyDefaultInputs('matrix', { operation }), parseMatrixText(text));
}

test('a square matrix sets the size and keeps the operation', () => {
  const { inputs } = pasteText('inverse', '1 2 3; 4 5 6; 7 8 9');
  expect(inputs).toMatchObject({ operation: 'inverse', matrixSize: 3 });
});

test('one more column than rows is Ax = b', () => {
  const { inputs } = pasteText('inverse', '1 2 5; 3 4 6');
  expect(inputs).toMatchObject({ operation: 'solve', matrixSize: 2, rightHandSide: ['5', '6'] });
});

test('another shape is refused with its size', () => {
  expect(pasteText('inverse', '1 2; 3 4; 5 6').error).toContain('3 × 2');
});

test('a 4×4 matrix is refused for eigenvalues', () => {
  const { error } = pasteText('eigenvalues', '1 2 3 4;'.repeat(4));
  expect(error).toBe('Eigenvalues need a 2 × 2 or 3 × 3 matrix');
});
