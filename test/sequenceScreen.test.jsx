import { screen } from '@testing-library/react-native';

import { fillFields, openTool, pressControl, typeOnKeypad } from './renderApp';

beforeEach(() => openTool('sequence'));

test('charts the first terms of an arithmetic sequence', async () => {
  await fillFields({ 'First term': '3', 'Common difference': '−2', 'Number of terms': '4' });

  expect(
    screen.getByLabelText('Bar chart of the first terms: 3, 1, minus 1, minus 3'),
  ).toBeOnTheScreen();
  expect(screen.getAllByTestId('term-bar')).toHaveLength(4);
});

test('keeps a₁ and n when the type changes to geometric', async () => {
  await fillFields({ 'First term': '3', 'Number of terms': '4' });
  await pressControl('Geometric');
  await fillFields({ 'Common ratio': '2' });

  expect(screen.getByLabelText('S sub n equals 45.00')).toBeOnTheScreen();
});

test('sums a list typed with the separator key', async () => {
  await pressControl('Custom');
  await typeOnKeypad({ Terms: '2,-3,1/2' });

  expect(screen.getByLabelText('S sub n equals minus 0.50')).toBeOnTheScreen();
});

test('sums a formula typed with the k key', async () => {
  await pressControl('Custom');
  await pressControl('Formula');
  await typeOnKeypad({ 'Term formula': 'k^2', 'Last index': '10' });

  expect(screen.getByLabelText('S sub n equals 385.00')).toBeOnTheScreen();
});
