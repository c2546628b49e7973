import { screen } from '@testing-library/react-native';

import { DEBOUNCE_MS, advanceTime, fillFields, openTool, pressControl } from './renderApp';

// A screen reader gets a plot's description, and its shapes are hidden.
const SHAPE_QUERY = { includeHiddenElements: true };
const PLANE_COMPONENTS = { 'x of u': '3', 'y of u': '4', 'x of v': '1', 'y of v': '2' };

async function selectDimension(label) {
  await pressControl(label);
  await advanceTime(DEBOUNCE_MS);
}

beforeEach(async () => {
  await openTool('vector');
  await fillFields({ ...PLANE_COMPONENTS, 'z of u': '0', 'z of v': '3' });
});

test('draws u, v and u × v in 3D', () => {
  expect(screen.getAllByTestId(/^vector-arrow/, SHAPE_QUERY)).toHaveLength(3);
});

test('draws u, v and the arc of their angle in 2D', async () => {
  await selectDimension('2D');

  expect(screen.getAllByTestId(/^vector-arrow/, SHAPE_QUERY)).toHaveLength(2);
  expect(screen.getByTestId('vector-angle', SHAPE_QUERY).props.d).toMatch(/^M[\d. ]+A[\d. ]+$/);
});

test('keeps z after a switch to 2D and back', async () => {
  await selectDimension('2D');
  await selectDimension('3D');

  expect(screen.getByLabelText('z of v')).toHaveDisplayValue('3');
});

test('shows the other results when their section is expanded', async () => {
  expect(screen.queryByText('Parallelogram area')).toBeNull();
  await pressControl('More results');

  expect(screen.getByText('Parallelogram area')).toBeOnTheScreen();
});
