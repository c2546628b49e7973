import { createTicks } from './ticks.js';

test.each([
  ['round steps', [-5, 5, 5], '−4 −2 0 2 4'],
  ['decimals without rounding residue', [0.05, 0.45, 4], '0.1 0.2 0.3 0.4'],
  ['large values in scientific notation', [0, 4e6, 2], '0 2×10⁶ 4×10⁶'],
  ['small values in scientific notation', [1e-7, 5e-7, 2], '2×10⁻⁷ 4×10⁻⁷'],
  ['reduced fractions of π', [-2, 5, 4, 'pi'], '−π/2 0 π/2 π 3π/2'],
  ['plain numbers once π/12 is too coarse', [1, 1.045, 2, 'pi'], '1 1.02 1.04'],
  ['multiples of 90°', [-180, 180, 4, 'degree'], '−180° −90° 0° 90° 180°'],
])('labels %s', (name, tickArguments, expected) => {
  const labels = createTicks(...tickArguments).map(({ label }) => label);
  expect(labels.join(' ')).toBe(expected);
});
