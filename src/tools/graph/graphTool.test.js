import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { applyDefaultInputs, runTool } from '../toolRegistry.js';
import { createGraphPlot } from './createGraphPlot.js';
import { createParabolaPlot } from './createParabolaPlot.js';

const DEGREES = { angleUnit: 'deg' };
const DEFAULT_RANGE = { xMin: -10, xMax: 10 };

const defineFunction = (type, paramTexts) => ({ type, paramTexts });
const defineTyped = (expression) => ({ type: 'custom', expression });
const runGraph = (functions, settings) => runTool('graph', { functions }, settings);

function readFacts(functions, settings) {
  const { facts } = runGraph(functions, settings).answer;
  return Object.fromEntries(
    facts.map(({ label, expr, text }) => [label, text ?? formatPlainText(expr)]),
  );
}

function readStepFormulas(functions, settings) {
  return runGraph(functions, settings).explanation.steps.map(({ expr }) => formatPlainText(expr));
}

function readMarkers(functions, xRange = DEFAULT_RANGE) {
  const { findFeatures, formatPoint } = createGraphPlot(runGraph(functions));
  return findFeatures(xRange).points.map((point) => formatPlainText(formatPoint(point)));
}

describe('built-in types', () => {
  test.each([
    ['linear', { m: '-2/3', b: '4' }, { Decreasing: 'all real x', 'x-intercept': '(6, 0)' }],
    ['linear', { m: '0', b: '3' }, { Constant: 'all real x', 'x-intercepts': 'None' }],
    ['linear', { m: '0' }, { 'x-intercepts': 'all real x', Range: 'y = 0' }],
    ['quadratic', { b: '-2', c: '-3' }, { 'Vertex (minimum)': '(1, −4)', Range: 'y ≥ −4' }],
    ['quadratic', { a: '0', b: '2' }, { Increasing: 'all real x', Slope: '2' }],
    ['sin', { a: '-3', d: '1' }, { Amplitude: '3', Range: '−2 ≤ y ≤ 4' }],
    ['sin', { b: '0', c: 'pi/6' }, { Constant: 'all real x', Range: 'y = 1/2' }],
    ['cos', { b: 'pi', c: '-pi' }, { Period: '2', 'Phase shift': '1' }],
    ['tan', {}, { Asymptotes: 'x = π/2 + πk', Domain: 'x ≠ π/2 + πk' }],
    ['inverse', { k: '-2' }, { Increasing: 'x < 0, x > 0', Asymptotes: 'x = 0, y = 0' }],
    ['sqrt', { a: '-1', h: '2', k: '3' }, { Domain: 'x ≥ 2', Range: 'y ≤ 3' }],
  ])('describes %s %j', (type, paramTexts, expected) => {
    expect(readFacts([defineFunction(type, paramTexts)])).toMatchObject(expected);
  });

  test.each([
    ['sqrt', {}, 'y = √0 = 0'],
    ['quadratic', { b: '-4', c: '1' }, 'y = 2² − 4(2) + 1 = −3'],
    ['quadratic', { b: '4' }, 'y = (−2)² + 4(−2) = −4'],
  ])('substitutes into %s %j as %s', (type, paramTexts, expected) => {
    expect(readStepFormulas([defineFunction(type, paramTexts)])).toContain(expected);
  });

  test('writes no radians in a y value when the unit is degrees', () => {
    const facts = readFacts([defineFunction('sin', { a: '3', c: '20' })], DEGREES);
    expect(facts['y-intercept']).toBe('≈ (0°, 1.03)');
  });

  test.each(['30', '30°'])('reads a phase of %s as degrees', (c) => {
    expect(readFacts([defineFunction('sin', { c })], DEGREES)['Phase shift']).toBe('−30°');
  });
});

describe('typed functions', () => {
  const DOMAIN = 'Domain (in the x range)';
  const RANGE = 'Range (in the x range)';
  const NONE = 'None in the x range';

  test.each([
    ['x^(1/3)', { [DOMAIN]: '−10 ≤ x ≤ 10', Increasing: '−10 < x < 10' }],
    ['ln(x)', { [DOMAIN]: '0 < x ≤ 10', Asymptotes: 'x = 0' }],
    ['1/(x-2)', { Asymptotes: 'x = 2, y = 0', 'x-intercepts': NONE }],
    ['abs(x)/x', { [RANGE]: 'y = −1, y = 1', Asymptotes: NONE }],
    ['(x^2-1)/(x-1)', { [DOMAIN]: '−10 ≤ x ≤ 10, x ≠ 1', Asymptotes: NONE }],
    ['t^3-3t', { Decreasing: '−1 < t < 1', 'Local maximum': '(−1, 2)' }],
    ['x^(2/3)', { 'Local minimum': '(0, 0)' }],
    ['x-floor(x)', { [RANGE]: '0 ≤ y < 1' }],
    ['cos x - x', { 'x-intercept': '≈ (0.74, 0)' }],
    ['x^2-400', { 'x-intercepts': NONE }],
    ['(2x^2+3x-1)/(x+2)', { Asymptotes: 'x = −2, y = 2x − 1' }],
    ['sqrt(x^2+2x)', { Asymptotes: 'y = −x − 1, y = x + 1' }],
    ['|x-2000|', { Asymptotes: NONE }],
    ['|x+3|-|x-3|', { Asymptotes: NONE }],
    ['(x^2-4)/(x^2-x-2)', { Hole: '(2, 4/3)' }],
    ['tan(x/4)cos(x/4)', { Increasing: '−2π < x < 2π' }],
    ['xe^(1/x)', { Increasing: '−10 < x < 0, 1 < x < 10', 'x-intercepts': NONE }],
    ['x/10-floor(x/10)', { 'x-intercepts': '(−10, 0), (0, 0), (10, 0)' }],
    ['xe^(-x^2)', { Increasing: '−√2/2 < x < √2/2' }],
    ['x-1-1/x', { 'x-intercepts': '((1 − √5)/2, 0), ((1 + √5)/2, 0)' }],
    ['sqrt(-x)', { [RANGE]: '0 ≤ y ≤ 3.16 (rounded)' }],
    ['(-2)^x', { 'y-intercept': '(0, 1)' }],
    ['ln(x-20)', { 'In this x range': 'Outside domain' }],
  ])('describes %s', (expression, expected) => {
    expect(readFacts([defineTyped(expression)])).toMatchObject(expected);
  });

  test('writes the derivative in the typed letter', () => {
    expect(readStepFormulas([defineTyped('t^2-2t')])).toContain('f′(t) = 2t − 2');
  });

  test('gives the plot the slope and the intercept of a slant asymptote', () => {
    const { findFeatures } = createGraphPlot(runGraph([defineTyped('2x-1+1/x')]));
    expect(findFeatures(DEFAULT_RANGE).asymptotes).toContainEqual({
      slope: 2,
      intercept: -1,
      color: 'orange',
    });
  });

  test('labels the result as numeric', () => {
    expect(runGraph([defineTyped('x^3')]).answer.notes).toEqual([
      expect.stringMatching(/^Numeric/),
    ]);
  });

  test('follows the angle unit', () => {
    expect(readFacts([defineTyped('cos(10x)')], DEGREES)['x-intercepts']).toBe('(−9°, 0), (9°, 0)');
  });

  test('states no trend for a curve that it cannot resolve', () => {
    expect(readFacts([defineTyped('sin(1000x)')])).toEqual({ 'y-intercept': '(0, 0)' });
  });
});

describe('markers', () => {
  test.each([
    ['one point for √x', [defineFunction('sqrt')], ['(0, 0)']],
    ['no point for 1/x', [defineFunction('inverse')], []],
    ['a touching root', [defineFunction('quadratic', { b: '-2', c: '1' })], ['(0, 1)', '(1, 0)']],
    [
      'an intersection',
      [defineFunction('sqrt'), defineFunction('inverse', { k: '8' })],
      ['(0, 0)', '(4, 2)'],
    ],
  ])('marks %s', (name, functions, expected) => {
    expect(readMarkers(functions)).toEqual(expected);
  });

  test.each([defineFunction('tan'), defineTyped('tan x')])(
    'gives exact coordinates outside the typed range for type $type',
    (record) => {
      expect(readMarkers([record], { xMin: 30, xMax: 34 })).toEqual(['(10π, 0) ≈ (31.42, 0)']);
    },
  );

  test.each([
    [defineFunction('sin', { b: '1000' }), DEFAULT_RANGE],
    [defineFunction('tan'), { xMin: -1e6, xMax: 1e6 }],
    [defineTyped('sin(1000x)'), DEFAULT_RANGE],
  ])('marks only the y-intercept of the dense curve %j', (record, xRange) => {
    expect(readMarkers([record], xRange)).toEqual(['(0, 0)']);
  });

  test('finds the intersections beside the poles of tan x', () => {
    const [{ points }] = runGraph([defineFunction('tan'), defineFunction('linear')]).result
      .intersections;
    expect(points.slice(-2).map(({ x }) => x.toFixed(6))).toEqual(['4.493409', '7.725252']);
  });
});

describe('inputs', () => {
  test.each([
    [{ functions: [defineFunction('inverse', { k: '0' })] }, 'functions.0.paramTexts.k'],
    [{ functions: [defineFunction('sqrt', { a: '0' })] }, 'functions.0.paramTexts.a'],
    [{ functions: [defineFunction('tan', { b: '0', c: 'pi/2' })] }, 'functions.0.paramTexts.b'],
    [{ functions: [defineFunction('linear', { m: '1e400' })] }, 'functions.0.paramTexts.m'],
    [{ xMinText: '5', xMaxText: '5' }, 'xMaxText'],
  ])('rejects %j at %s', (inputs, fieldName) => {
    expect(Object.keys(runTool('graph', inputs).errors)).toEqual([fieldName]);
  });

  test('accepts a record with only numeric fields', () => {
    const record = { type: 'linear', params: { m: 2, b: -1 }, color: '#ff0000', xMin: 0, xMax: 5 };
    expect(runGraph([record]).problem).toBe('Graph y = 2x − 1 from 0 to 5');
  });

  test('derives the numeric fields from the text', () => {
    const record = { type: 'inverse', params: { k: 7 }, paramTexts: { k: '1/3' }, xMax: 1 };
    expect(
      applyDefaultInputs('graph', { functions: [record], xMaxText: 'pi' }).functions,
    ).toMatchObject([{ params: { k: 1 / 3 }, paramTexts: { k: '1/3' }, xMin: -10, xMax: Math.PI }]);
  });
});

describe("Factor's parabola", () => {
  const plotQuadratic = (expression) =>
    createParabolaPlot(runTool('factor', { mode: 'expression', expression }).result, {
      decimals: 2,
    });

  test('marks the roots and the vertex', () => {
    const coordinates = plotQuadratic('x^2-5x+6').points.map(({ x, y }) => `${x}, ${y}`);
    expect(coordinates).toEqual(['2, 0', '3, 0', '2.5, -0.25']);
  });

  test.each(['x^2-y^2', 'x^2-e^1000'])('is left out for %s', (expression) => {
    expect(plotQuadratic(expression)).toBeNull();
  });
});
