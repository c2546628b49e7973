import { screen } from '@testing-library/react-native';

import { DEBOUNCE_MS, advanceTime, fillFields, openTool, pressControl } from './renderApp';

function openWithClipboard(getText) {
  return openTool('matrix', { clipboard: { getText, setText: jest.fn() } });
}

test('a cell keeps its text through a smaller size and another operation', async () => {
  await openTool('matrix');
  await pressControl('4 × 4');
  await fillFields({ 'Row 4, column 4': '7' });
  await pressControl('Eigenvalues');
  expect(screen.queryByLabelText('Row 4, column 4')).toBeNull();

  await pressControl('Inverse');
  await pressControl('4 × 4');
  expect(screen.getByLabelText('Row 4, column 4')).toHaveDisplayValue('7');
});

test('Fill with 0 completes the matrix and keeps the typed cells', async () => {
  await openTool('matrix');
  await fillFields({ 'Row 1, column 1': '2', 'Row 2, column 2': '3' });
  await pressControl('Fill with 0');
  await advanceTime(DEBOUNCE_MS);
  expect(screen.getByLabelText('determinant A equals 6')).toBeOnTheScreen();
});

test('Paste resizes the grid to the matrix on the clipboard', async () => {
  await openWithClipboard(async () => '[2 1 0; 1 3 1; 0 1 2]');
  await pressControl('Paste');
  expect(screen.getByLabelText('3 × 3')).toBeChecked();
  expect(screen.getByLabelText('determinant A equals 8')).toBeOnTheScreen();
});

test('Paste says what to copy when the clipboard holds no matrix', async () => {
  await openWithClipboard(async () => 'hello');
  await pressControl('Paste');
  expect(screen.getByText(/^Copy a matrix first/)).toBeOnTheScreen();
});

test('a matrix pasted into one cell fills the grid', async () => {
  await openTool('matrix');
  await fillFields({ 'Row 1, column 1': '1\t2\n3\t4' });
  expect(screen.getByLabelText('Row 2, column 1')).toHaveDisplayValue('3');
});

test('the sheet of an inverse has a tab of row steps', async () => {
  await openTool('matrix');
  await pressControl('Inverse');
  await fillFields({ 'Row 1, column 1': '[[1,2],[3,4]]' });
  await pressControl('Show steps');
  await pressControl('Row steps');
  expect(screen.getByText('Use row 1 to clear the rest of column 1.')).toBeOnTheScreen();
});
