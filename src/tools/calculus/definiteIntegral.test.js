import * as fc from 'fast-check';

import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { runTool } from '../toolRegistry.js';

const ROOT_PI = Math.sqrt(Math.PI);
const PROPERTY_OPTIONS = { numRuns: 20 };

function runIntegral(expression, lowerBound, upperBound, settings) {
  return runTool('calculus', { mode: 'integral', expression, lowerBound, upperBound }, settings);
}

function getExactText({ answer }) {
  return formatPlainText(answer.lines[0].split('\\secondary')[0]).split(' = ')[1];
}

function getStepsText({ explanation }) {
  return explanation.steps.map(({ text, expr }) => `${text} ${formatPlainText(expr)}`).join('\n');
}

describe('an exact value', () => {
  test.each([
    ['x^2', '0', '2', '8/3'],
    ['te^t', '0', '1', '1'],
    ['1/x', '−2', '−1', '−ln 2'],
    ['1/(1+x^2)', '0', '1', 'π/4'],
    ['1/x', '2', '6', 'ln 3'],
    ['x^2', '3', '3', '0'],
    ['sin(x^3)', '-1', '1', '0'],
    ['abs(x)', '-1', '2', '5/2'],
    ['abs(sin x)', '0', '2pi', '4'],
    ['floor(x)', '0', '10', '45'],
    ['floor(cos x)', '0', '1', '0'],
    ['(x^2-1)/(x-1)', '0', '2', '4'],
    ['1/sqrt(x)', '0', '1', '2'],
    ['ln x', '0', '1', '−1'],
    ['x^(-2/3)', '-1', '1', '6'],
    ['1/sqrt(1-x^2)', '-1', '1', 'π'],
    ['e^(-x)', '0', '∞', '1'],
    ['1/(1+x^2)', '−inf', '+Infinity', 'π'],
    ['1/(x^2+3x+2)', '0', 'inf', 'ln 2'],
    ['x^(-1.0001)', '1', 'inf', '10000'],
    ['sin x', '0', '100001pi', '2'],
  ])('of %s from %s to %s is %s', (expression, lowerBound, upperBound, expected) => {
    expect(getExactText(runIntegral(expression, lowerBound, upperBound))).toBe(expected);
  });

  test('comes with the antiderivative', () => {
    const { answer, result } = runIntegral('x^2', 0, 2);
    expect(formatPlainText(answer.tiles[0].expr)).toBe('F(x) = x³/3 + C');
    expect(result.antiderivativeText).toBe('x^3/3');
  });

  test('takes two steps for a single power', () => {
    const { steps } = runIntegral('x^2', 0, 2).explanation;
    expect(steps.map(({ expr }) => formatPlainText(expr))).toEqual([
      '∫ x² dx = x³/3 + C',
      'F(2) − F(0) = 2³/3 − 0³/3 = 8/3 − 0 = 8/3',
    ]);
  });

  test('keeps its significant digits in scientific notation', () => {
    expect(runIntegral('sqrt(x)', '0', '1e9').summary).toContain('≈ 2.11 × 10¹³');
  });

  test('allows for a jump of the antiderivative', () => {
    const { result } = runIntegral('1/(2+cos x)', '0', '2pi');
    expect(result.definite.status).toBe('exact');
    expect(result.numericValue).toBeCloseTo(3.627599, 6);
  });

  test('of |x − c| is the signed area of two triangles', () => {
    const integers = fc.integer({ min: -9, max: 9 });
    fc.assert(
      fc.property(integers, integers, integers, (corner, from, to) => {
        const getArea = (x) => ((x - corner) * Math.abs(x - corner)) / 2;
        const { result } = runIntegral(`abs(x-(${corner}))`, from, to);
        expect(result.numericValue).toBeCloseTo(getArea(to) - getArea(from), 10);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a numeric value', () => {
  // The decimals are from mpmath.
  test.each([
    ['sin(x)/x', '0', '1', 0.946083070367],
    ['e^(-x^2)', '0', '5000', ROOT_PI / 2],
    ['sin(x^2)', '0', '100', 0.631417921867],
    ['e^(-(x-1000)^2)', '-inf', 'inf', ROOT_PI],
    ['ln(sin x)', '0', 'pi', -Math.PI * Math.LN2],
    ['1/sqrt(1-x^4)', '0', '1', 1.311028777146],
    ['x^3/(e^x-1)', '0', 'inf', Math.PI ** 4 / 15],
    ['sin(x)/x', '0', 'inf', Math.PI / 2],
    ['sin(x)^2/x^2', '0', 'inf', Math.PI / 2],
    ['sin(1/x)', '0', '1', 0.504067061907],
  ])('of %s from %s to %s has eight decimals', (expression, lowerBound, upperBound, expected) => {
    const { result } = runIntegral(expression, lowerBound, upperBound);
    expect(result.numericValue).toBeCloseTo(expected, 8);
  });

  test('is labelled', () => {
    expect(runIntegral('e^(-x^2)', 0, 1).answer.tiles).toEqual([
      { label: 'Method', text: 'numeric; no closed form shown' },
    ]);
  });

  test("is Simpson's where a second method confirms it", () => {
    expect(getStepsText(runIntegral('sin(x)/x', 0, 1))).toMatch(/1,000 intervals.*\n.*confirms/);
  });

  test("says so where Simpson's rule is off", () => {
    expect(getStepsText(runIntegral('e^(-x^2)', 0, 5000))).toMatch(/1\.667\n.*disagrees.*0\.886/);
  });

  test('includes a narrow peak wherever it is', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 4999 }), (center) => {
        const { result } = runIntegral(`e^(-1000000(x-${center})^2)`, 0, 5000);
        expect(result.numericValue * 1000).toBeCloseTo(ROOT_PI, 6);
      }),
      { numRuns: 5 },
    );
  });

  test('shows no more digits than its error allows', () => {
    expect(runIntegral('e^(x^2)', 0, 20).summary).toContain('≈ 1.31 × 10¹⁷²');
  });
});

describe('no value', () => {
  test.each([
    ['1/x^2', '-1', '1'],
    ['1/(x-3)^2', '2', '4'],
    ['tan x', '0', '2'],
    ['tan x', '-2', '2'],
    ['tan x', '0', '1000'],
    ['1/x', '1', '∞'],
    ['1/(x^4-4x^2+4)', '0', '2'],
    ['1/(x-cos x)^2', '0', '1'],
    ['1+1e-30/x', '-1', '1'],
    ['1/(x ln x)', '2', 'inf'],
    ['1/(x ln(x+1))', '2', 'inf'],
    ['x', '-inf', 'inf'],
    ['sin x', '0', 'inf'],
    ['sqrt(x) sin x', '0', 'inf'],
    ['sin(x)^2/x', '1', 'inf'],
  ])('%s from %s to %s diverges', (expression, lowerBound, upperBound) => {
    expect(runIntegral(expression, lowerBound, upperBound)).toMatchObject({
      summary: 'The integral diverges',
      result: { numericValue: null },
    });
  });

  test('a pole anywhere in the interval diverges', () => {
    const thousandths = fc.integer({ min: 0, max: 1000 });
    fc.assert(
      fc.property(thousandths, fc.integer({ min: 1, max: 4 }), (numerator, order) => {
        const { summary } = runIntegral(`1/(1000x-${numerator})^${order}`, 0, 1);
        expect(summary).toBe('The integral diverges');
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['sqrt(x)', '-1', '1'],
    ['sqrt(x)^2', '-1', '1'],
    ['sqrt(x^2-1e-20)', '-2', '2'],
    ['1/floor(x)', '0', '2'],
    ['1/x', '0', '0'],
  ])('%s from %s to %s is outside the domain', (expression, lowerBound, upperBound) => {
    expect(runIntegral(expression, lowerBound, upperBound).summary).toBe('Outside domain');
  });

  test.each([
    ['sin(x^3)', '0', '1000'],
    ['sqrt(x^4+1)-x^2', '1e9', '1e10'],
    ['e^(-x^2)', '100', '200'],
  ])('%s from %s to %s is not guessed', (expression, lowerBound, upperBound) => {
    expect(runIntegral(expression, lowerBound, upperBound).summary).toBe(
      "This integral couldn't be computed reliably",
    );
  });
});

describe('the bounds', () => {
  test('flip the sign if a > b', () => {
    expect(getExactText(runIntegral('x^2', 2, 0))).toBe('−8/3');
  });

  test('give a note and a toast if a > b', () => {
    const note = 'a > b, so the bounds were swapped and the sign flipped.';
    expect(runIntegral('x^2', 2, 0).answer).toMatchObject({ notes: [note], toast: note });
  });

  test('are optional', () => {
    expect(runIntegral('x^2').summary).toBe('F(x) = x³/3 + C');
  });

  test('are in radians under the degree setting, with a note', () => {
    const { result, answer } = runIntegral('sin x', '0', 'pi', { angleUnit: 'deg' });
    expect(result.numericValue).toBe(2);
    expect(answer.notes).toEqual([expect.stringContaining('radians')]);
  });

  test.each([
    ['inf', '∞', "a and b can't be the same infinity"],
    ['0', '1e200', 'b is too large'],
  ])('%s and %s are refused', (lowerBound, upperBound, message) => {
    expect(runIntegral('x', lowerBound, upperBound).errors).toEqual({ upperBound: message });
  });
});

test('an antiderivative that jumps comes with a note', () => {
  expect(runIntegral('1/(2+cos x)').answer.notes).toEqual([expect.stringContaining('x = π')]);
});

test('the constant of integration avoids the variable C', () => {
  expect(runIntegral('2C').summary).toBe('F(C) = C² + k');
});
