import * as fc from 'fast-check';

import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { runTool } from '../toolRegistry.js';

function runDerivative(expression, evaluationPoint) {
  return runTool('calculus', { mode: 'derivative', expression, evaluationPoint });
}

function getTileText({ answer }, label) {
  const { expr, text } = answer.tiles.find((tile) => tile.label === label);
  return text ?? formatPlainText(expr);
}

describe('the slope', () => {
  test.each([
    ['x^3', '2', 'f′(2) = 12'],
    ['sin^2 x', 'pi/4', 'f′(π/4) = 1'],
    ['2xsin(x)', 'pi/2', 'f′(π/2) = 2'],
    ['x^(1/3)', '−8', 'f′(−8) = 1/12 ≈ 0.08'],
    ['2^t', '0', 'f′(0) = ln 2 ≈ 0.69'],
    ['7', '3', 'f′(3) = 0'],
  ])('of %s at %s is exact', (expression, point, expected) => {
    expect(runDerivative(expression, point).summary).toBe(expected);
  });

  test.each([
    ['x abs(x)', 0],
    ['abs(x^3)', 0],
    ['cos(abs(x))+x', 1],
    ['cbrt(x^3+x^4)', 1],
    ['x^2 floor(x)', 0],
  ])('of %s exists at 0, although the rules fail there', (expression, expected) => {
    expect(runDerivative(expression, '0').result.numericValue).toBe(expected);
  });

  test('of a product of standard functions matches a finite difference', () => {
    const functions = fc.constantFrom('sin', 'cos', 'atan', 'exp', 'sqrt', 'cbrt', 'tanh', 'abs');
    const points = fc.integer({ min: 1, max: 30 }).map((tenths) => tenths / 10);
    fc.assert(
      fc.property(functions, functions, points, (first, second, x) => {
        const evaluate = (value) => Math[first](value) * Math[second](value / 2 + 1);
        const expected = (evaluate(x + 1e-6) - evaluate(x - 1e-6)) / 2e-6;
        const { result } = runDerivative(`${first}(x) ${second}(x/2+1)`, x);
        expect(result.numericValue).toBeCloseTo(expected, 5);
      }),
      { numRuns: 40 },
    );
  });
});

describe('no derivative', () => {
  test.each([
    ['abs(x-1)', '1', /corner/],
    ['sqrt(1-cos x)', '0', /corner/],
    ['asin(sin x)', 'pi/2', /corner/],
    ['tan x', 'pi/2', /not defined at x = π\/2/],
    ['x/x', '0', /not defined at x = 0/],
    ['floor(x)', '1', /jumps/],
    ['round(x)', '-0.5', /jumps/],
    ['sqrt(x)', '0', /domain ends/],
    ['sqrt(x)^2', '0', /domain ends/],
    ['x^(1/3)', '0', /vertical/],
    ['x^(2/3)', '0', /cusp/],
    ['sqrt(x^4-x^2)', '0', /either side/],
  ])('for %s at %s comes with the reason', (expression, point, reason) => {
    expect(runDerivative(expression, point)).toMatchObject({
      result: { numericValue: null },
      answer: {
        message: expect.stringMatching(/^No derivative at x = /),
        notes: [expect.stringMatching(reason)],
      },
    });
  });

  test('for ln x at −1 reads "Outside domain"', () => {
    expect(runDerivative('ln(x)', '-1').summary).toBe('Outside domain');
  });

  test('at the end of the domain still gives the one-sided slope', () => {
    expect(getTileText(runDerivative('x^(3/2)', '0'), 'Right slope')).toBe('f′₊(0) = 0');
  });
});

describe('a step function', () => {
  test('uses the central difference, labelled numeric', () => {
    const outcome = runDerivative('x^2 floor(x)', '2.5');
    expect(outcome.result.numericValue).toBeCloseTo(10, 8);
    expect(getTileText(outcome, 'Method')).toBe('numeric');
  });

  test('does not use a central difference that straddles a jump', () => {
    expect(runDerivative('floor(x)', '1.000001').result.numericValue).toBe(0);
  });

  test('asks for a point', () => {
    expect(runDerivative('floor(x)').answer.notes).toEqual([
      'Enter a point to get a numeric value.',
    ]);
  });
});

test('gives the equation of the tangent line', () => {
  expect(getTileText(runDerivative('x^3', '2'), 'Tangent line')).toBe('y = 12x − 16');
});

test('keeps a tiny coefficient', () => {
  expect(runDerivative('1.6e-19x^2').summary).toMatch(/^f′\(x\) = 3\.2 × 10⁻¹⁹ ?x$/);
});

test('refuses a point that holds a letter', () => {
  expect(runDerivative('x^2', 'x').errors).toEqual({
    evaluationPoint: 'The point must be a number, without “x”',
  });
});

describe('the steps', () => {
  test.each([
    ['3x^2-2x', '-2', 'f′(−2) = 6 · (−2) − 2 = −14'],
    ['3x^2-2x', '-2', 'f(−2) = 3 · (−2)² − 2 · (−2) = 16'],
    ['sin x', '1', 'f′(1) = cos 1 ≈ 0.54'],
    ['sqrt(x^2)', '-3', '√(x²) = |x|'],
    ['x/x', '', 'x/x = 1, x ≠ 0'],
  ])('for %s at "%s" show %s', (expression, point, expected) => {
    const { steps } = runDerivative(expression, point).explanation;
    expect(steps.map(({ expr }) => formatPlainText(expr))).toContain(expected);
  });
});

test('a decimal point leaves the fractions in the formula', () => {
  expect(getTileText(runDerivative('sqrt(x)', '0.7'), 'Derivative')).toBe('f′(x) = 1/(2√x)');
});
