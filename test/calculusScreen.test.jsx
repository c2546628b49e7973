import { screen } from '@testing-library/react-native';

import { advanceTime, fillFields, openTool, pressControl } from './renderApp';

const UNFINISHED_ERROR_DELAY_MS = 1000;

async function enterIntegral(expression, lowerBound, upperBound) {
  await openTool('calculus');
  await pressControl('Integral');
  await fillFields({ Function: expression, 'Lower bound': lowerBound, 'Upper bound': upperBound });
}

async function enterDerivativeAnswer(expression, studentAnswer) {
  await openTool('calculus');
  await fillFields({ Function: expression });
  await pressControl('Check my answer');
  await fillFields({ 'Your answer': studentAnswer });
}

test('plots the tangent line at the point', async () => {
  await openTool('calculus');
  await fillFields({ Function: 'x^3', Point: '2' });
  expect(screen.getByLabelText(/with its tangent line at x equals 2$/)).toBeOnTheScreen();
});

test('shades the area up to an infinite bound', async () => {
  await enterIntegral('e^(-x)', '0', '∞');
  expect(screen.getByLabelText(/with the area shaded from 0 to infinity$/)).toBeOnTheScreen();
});

test('shows swapped bounds as a note and as a toast', async () => {
  await enterIntegral('x^2', '2', '0');
  expect(screen.getAllByText(/the bounds were swapped/)).toHaveLength(2);
});

test('confirms an equivalent answer', async () => {
  await enterDerivativeAnswer('sin^2 x', 'sin 2x');
  expect(screen.getByText(/^Correct/)).toBeOnTheScreen();
});

test('reports a typo in the answer, and still allows saving', async () => {
  await enterDerivativeAnswer('x^3', '3x^');
  await advanceTime(UNFINISHED_ERROR_DELAY_MS);
  expect(screen.getByText(/^Your answer needs a number/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeEnabled();
});
