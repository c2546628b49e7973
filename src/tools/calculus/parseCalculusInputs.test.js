import { runTool } from '../toolRegistry.js';

test.each([
  ['integral', '∫ x^2 dx', 'F(x) = x³/3 + C'],
  ['integral', 'e^tdt', 'F(t) = eᵗ + C'],
  ['integral', 'int 3 dt', 'F(t) = 3t + C'],
  ['integral', '∫ dx/(1+x^2)', 'F(x) = arctan x + C'],
  ['integral', '(2x dx)/(1+x^2)', 'F(x) = ln(x² + 1) + C'],
  ['integral', 'roundx', 'No closed form found'],
  ['derivative', 'd/dx (sin x)', 'f′(x) = cos x'],
])('the %s of %s is read without its operator', (mode, expression, expected) => {
  expect(runTool('calculus', { mode, expression }).summary).toBe(expected);
});

test('refuses bounds that are typed on the integral sign', () => {
  expect(runTool('calculus', { mode: 'integral', expression: '∫₀² x² dx' }).errors).toEqual({
    expression: 'Type the bounds in the fields for a and b',
  });
});

test('refuses the differential of another letter', () => {
  expect(runTool('calculus', { mode: 'integral', expression: '∫ x dt' }).errors).toEqual({
    expression: "“dt” doesn't match the letter x",
  });
});

test.each(['ln(-x^2-1)', 'ln(x)+ln(-x)', 'ln(ln(sin x))', 'asin(x^2+2)', '1/(sin^2 x+cos^2 x-1)'])(
  '%s has an empty domain, so it gets no derivative',
  (expression) => {
    expect(runTool('calculus', { expression }).errors.expression).toMatch(/^Outside domain/);
  },
);

test.each(['sqrt(x-6000) tan x', 'sqrt(1e-18-x^2)', 'sqrt(sin x-0.9999)', '0'])(
  '%s has a domain, although no sample has a nonzero value',
  (expression) => {
    expect(runTool('calculus', { expression }).status).toBe('solved');
  },
);
