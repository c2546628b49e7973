import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { createColors } from '@/theme/colors';

import { fillFields, openTool, pressControl } from './renderApp';

const UNFINISHED_ERROR_DELAY_MS = 1000;
const COLORS = createColors({ colorScheme: 'light', moduleId: 'juniorHigh' });

function expectCurveColors(...expectedColors) {
  const strokes = screen
    .getAllByTestId('plot-curve', { includeHiddenElements: true })
    .map((path) => path.props.stroke.payload);
  expect(strokes).toEqual(expectedColors.map(processColor));
}

test('plots at most three functions, each in its own color', async () => {
  await openTool('graph');
  await pressControl('Add function');
  await pressControl('Add function');

  expectCurveColors(COLORS.series.orange, COLORS.series.blue, COLORS.series.green);
  expect(screen.queryByLabelText('Add function')).toBeNull();
});

test('keeps the color of a function when the one before it is removed', async () => {
  await openTool('graph');
  await pressControl('Add function');
  await pressControl(/^Function 1/);
  await pressControl('Remove function');

  expectCurveColors(COLORS.series.blue);
});

test('greys out the last plot when the range is reversed', async () => {
  await openTool('graph');
  await fillFields({ 'x from': '20' }, UNFINISHED_ERROR_DELAY_MS);

  expect(screen.getByText('“to” must be greater than “from”')).toBeOnTheScreen();
  expectCurveColors(COLORS.staleText);
});

test('saves the typed text together with its numeric values', async () => {
  const { storage } = await openTool('graph');
  await fillFields({ m: '1/4', 'x to': '2^3' });
  await pressControl('Save');

  const [{ inputs }] = JSON.parse(await storage.getItem('calculations'));
  expect(inputs.functions).toMatchObject([
    { type: 'linear', params: { m: 0.25, b: 0 }, paramTexts: { m: '1/4' }, xMin: -10, xMax: 8 },
  ]);
});
