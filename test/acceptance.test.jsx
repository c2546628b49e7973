// The product's twelve acceptance checks, each through the whole app.
import { screen } from '@testing-library/react-native';

import { createCalculations } from './createCalculation';
import { createFakeStorage } from './createFakeStorage';
import { getPlotPathData } from './getPlotPathData';
import { parseCurveLines, parseMarkerCenters, parseOrigin } from './parsePathData';
import {
  DEBOUNCE_MS,
  advanceTime,
  navigateToTool,
  openTool,
  pressControl,
  renderApp,
  typeOnKeypad,
} from './renderApp';

const EMPTY_MESSAGE = 'Nothing saved yet. Use Save on any result.';

function expectLabels(...labels) {
  for (const label of labels) expect(screen.getAllByLabelText(label)[0]).toBeOnTheScreen();
}

function typeMatrix([[a, b], [c, d]]) {
  return typeOnKeypad({
    'Row 1, column 1': a,
    'Row 1, column 2': b,
    'Row 2, column 1': c,
    'Row 2, column 2': d,
  });
}

test('1. Factoring: 1, −5, 6 shows (x − 2)(x − 3) and Δ = 1', async () => {
  await openTool('factor');
  await typeOnKeypad({ a: '1', b: '-5', c: '6' });

  expectLabels(
    'open bracket x minus 2 close bracket open bracket x minus 3 close bracket',
    'delta equals 1',
  );
});

test('2. Negative discriminant: 1, 0, 1 shows "No real factors" and ±i', async () => {
  await openTool('factor');
  await typeOnKeypad({ a: '1', b: '0', c: '1' });

  expectLabels('No real factors', 'x equals plus or minus i');
});

test('3. Arithmetic sum: 3, 3, 8 shows 108.00 and the substituted formula', async () => {
  await openTool('sequence');
  await typeOnKeypad({ 'First term': '3', 'Common difference': '3', 'Number of terms': '8' });

  expectLabels(
    'S sub n equals 108.00',
    /8 over 2 open bracket 2 times 3 plus open bracket 8 minus 1/,
  );
});

test('4. Vectors: (3, 4, 0) and (1, 2, 3) give 11 and (12, −9, 2)', async () => {
  await openTool('vector');
  await typeOnKeypad({ 'x of u': '3', 'y of u': '4', 'z of u': '0' });
  await typeOnKeypad({ 'x of v': '1', 'y of v': '2', 'z of v': '3' });

  expectLabels('u dot v equals 11, u cross v equals open bracket 12, minus 9, 2 close bracket');
});

test('5. Singular matrix: [[1, 2], [2, 4]] has no inverse', async () => {
  await openTool('matrix');
  await pressControl('Inverse');
  await typeMatrix([
    ['1', '2'],
    ['2', '4'],
  ]);

  expect(screen.getByText('Matrix is singular (det = 0); no inverse.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/the matrix with/)).toBeNull();
});

test('6. Eigenvalues: [[2, 0], [0, 3]] gives λ = 2, 3', async () => {
  await openTool('matrix');
  await pressControl('Eigenvalues');
  await typeMatrix([
    ['2', '0'],
    ['0', '3'],
  ]);

  expectLabels('lambda equals 2, 3');
});

test('7. Calculus: x³ has f′(2) = 12, and x² integrates to 8/3', async () => {
  await openTool('calculus');
  await typeOnKeypad({ Function: 'x^3', Point: '2' });
  expectLabels('f prime open bracket 2 close bracket equals 12');

  await pressControl('Clear');
  await pressControl('Integral');
  await typeOnKeypad({ Function: 'x^2', 'Lower bound': '0', 'Upper bound': '2' });
  expectLabels(
    /^the integral from 0 to 2 of x squared d x equals 8 over 3/,
    'F open bracket x close bracket equals x cubed over 3 plus C',
  );
});

test('8. Data analysis: 5.2, 5.1, 5.3 against 5.0 gives 5.20, 0.10, 4.00% and a histogram', async () => {
  await openTool('data');
  await typeOnKeypad({ Values: '5.2,5.1,5.3', Reference: '5.0' });

  expectLabels('5.20', '0.10', '4.00 percent', /^Histogram of 2 bins/);
});

test('9. Zero reference: the relative error is undefined', async () => {
  await openTool('data');
  await typeOnKeypad({ Values: '5.2,5.1,5.3', Reference: '0' });

  expect(screen.getByText('Undefined (reference is 0)')).toBeOnTheScreen();
});

test('10. Grapher: the square root starts at a marked origin, with nothing for x < 0', async () => {
  await openTool('graph');
  await pressControl('Square root');
  await pressControl('Plot');
  await advanceTime(DEBOUNCE_MS);

  const origin = parseOrigin(getPlotPathData('plot-axes'));
  expect(parseCurveLines(getPlotPathData('plot-curve')).map(([start]) => start)).toEqual([origin]);
  expect(parseMarkerCenters(getPlotPathData('plot-markers'))).toEqual([origin]);
});

test('11. Saving: a calculation is listed after a restart, and reopens as typed', async () => {
  const { storage } = await renderApp();
  await pressControl(/^Saved\./);
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();

  await pressControl('Choose a tool');
  await navigateToTool('factor');
  await typeOnKeypad({ a: '1', b: '-10/2', c: '6' });
  await pressControl('Save');
  screen.unmount();

  await renderApp({ storage });
  await pressControl('Saved. 1 item');
  await pressControl(/^Factor x² − 5x \+ 6/);
  expect(screen.getByLabelText('b')).toHaveDisplayValue('−10/2');
});

test('12. Deleting: the swipe action and a confirmation empty the list', async () => {
  await renderApp({ storage: createFakeStorage({ calculations: createCalculations(1) }) });
  await pressControl('Saved. 1 item');
  await pressControl('Delete Homework 0');
  await pressControl('Delete');

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});
