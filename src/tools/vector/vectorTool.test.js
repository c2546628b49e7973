import * as fc from 'fast-check';

import { evaluateConstant } from '../../math/expression/approximateConstant.js';
import { Fraction } from '../../math/mathjs.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { runTool } from '../toolRegistry.js';

const runVectors = (u, v, settings) => runTool('vector', { dimension: u.length, u, v }, settings);

/** Returns the plain text of each tile and detail, by label. */
function getFacts(u, v, settings) {
  const { tiles, details } = runVectors(u, v, settings).answer;
  return Object.fromEntries(
    [...tiles, ...details].map(({ label, expr, text }) => [label, text ?? formatPlainText(expr)]),
  );
}

describe('the products', () => {
  test.each([
    [[3, 4, 0], [1, 2, 3], 'u · v = 11; u × v = (12, −9, 2)'],
    [[4, 1], [-3, 2], 'u · v = −10; u × v = 11'],
    [[0.1, 0.2], [1, 1], 'u · v = 0.3; u × v = −0.1'],
    [['1/2', '√3', 0], [4, '√3', 0], 'u · v = 5; u × v = (0, 0, −7√3/2)'],
    [['5cos(40°)', '5sin(40°)'], ['8cos(110°)', '8sin(110°)'], 'u · v ≈ 13.68; u × v ≈ 37.59'],
    [['1e-9', 0], ['2e-9', '3e-9'], 'u · v = 2 × 10⁻¹⁸; u × v = 3 × 10⁻¹⁸'],
  ])('of %j and %j are %s', (u, v, expected) => {
    expect(runVectors(u, v).summary).toBe(expected);
  });

  test('show the substituted cross product formula', () => {
    const { steps } = runVectors([3, 4, 0], [1, -2, 3]).explanation;
    expect(formatPlainText(steps[2].expr)).toBe(
      'u × v = (4 · 3 − 0 · (−2), 0 · 1 − 3 · 3, 3 · (−2) − 4 · 1) = (12, −9, −10)',
    );
  });
});

describe('the inputs', () => {
  test('ignore z in 2D', () => {
    const inputs = { dimension: 2, u: [1, 2, 'abc'], v: [3, 4, 5] };
    expect(runTool('vector', inputs).summary).toBe('u · v = 11; u × v = −2');
  });

  test('are incomplete without z in 3D', () => {
    expect(runTool('vector', { dimension: 3, u: [1, 2], v: [3, 4] }).status).toBe('incomplete');
  });

  test.each(['1e51', '−1e-51', '1e-400'])('reject the component %s and name the limits', (text) => {
    expect(runVectors([text, 2], [3, 4]).errors).toEqual({
      'u.0': 'x of u must be 0, or between 10⁻⁵⁰ and 10⁵⁰ in size',
    });
  });

  test('name an invalid component', () => {
    expect(runVectors([1, 2], [3, '1/0']).errors).toEqual({
      'v.1': 'y of v is undefined: it divides by zero',
    });
  });
});

describe('the angle', () => {
  test.each([
    [[3, 4, 0], [1, 2, 3], '≈ 0.94 rad ≈ 53.99°'],
    [[2, 3], [4, 6], '0 rad = 0°'],
    [[2, 3], [-4, -6], 'π rad = 180°'],
    [[1, 1, 0], [0, -1, 1], '2π/3 rad = 120°'],
    [[1, 1], [1, '√3'], 'π/12 rad = 15°'],
    [[0.5, 0], [0, 1.5], 'π/2 rad = 90°'],
    [[1, 0], [1, '1e-12'], '≈ 1.00 × 10⁻¹² rad ≈ 5.73 × 10⁻¹¹°'],
  ])('between %j and %j is %s', (u, v, expected) => {
    expect(getFacts(u, v).Angle).toBe(expected);
  });

  test('starts with degrees when that is the setting', () => {
    expect(getFacts([3, 1], [1, 2], { angleUnit: 'deg' }).Angle).toBe('45° = π/4 rad');
  });

  test('is undefined for a zero vector, and the other results still show', () => {
    expect(getFacts([3, 4], [0, 0])).toMatchObject({
      Angle: 'Undefined',
      'Length of u': '5',
      'u + v': '(3, 4)',
      'Unit vector of v': 'Undefined (v is zero)',
      'Projection of u onto v': 'Undefined (v is zero)',
    });
  });

  test.each([
    [[2, 3], [4, 6], ['u and v are parallel and point the same way.']],
    [[0.1, 0.2, 0.3], [-0.3, -0.6, -0.9], ['u and v are parallel and point opposite ways.']],
    [['cos(20°)', 'sin(20°)'], ['cos(110°)', 'sin(110°)'], ['u and v are perpendicular.']],
    [[1, 0], ['1e-20', 1], []],
  ])('between %j and %j has the notes %j', (u, v, expected) => {
    expect(runVectors(u, v).answer.notes).toEqual(expected);
  });
});

describe('the other results', () => {
  test.each([
    ['Length of u', '2√6 ≈ 4.90'],
    ['u + v', '(3, 4, 6)'],
    ['u − v', '(1, 0, 2)'],
    ['Unit vector of v', '(1/3, 2/3, 2/3) ≈ (0.33, 0.67, 0.67)'],
    ['Projection of u onto v', '(14/9, 28/9, 28/9) ≈ (1.56, 3.11, 3.11)'],
    ['Component of u along v', '14/3 ≈ 4.67'],
    ['Parallelogram area', '2√5 ≈ 4.47'],
    ['Triangle area', '√5 ≈ 2.24'],
  ])('for (2, 2, 4) and (1, 2, 2) include %s: %s', (label, expected) => {
    expect(getFacts([2, 2, 4], [1, 2, 2])[label]).toBe(expected);
  });

  test('show a very large irrational in scientific notation', () => {
    expect(getFacts(['1e15', '1e15'], [1, 0])['Length of u']).toBe('≈ 1.41 × 10¹⁵');
  });

  test('round every component of a vector if one is rounded', () => {
    expect(getFacts(['1+√2', 1], [1, 0])['Unit vector of u']).toBe('≈ (0.92, 0.38)');
  });

  test.each([
    [[-1, 1], '135°'],
    [[-1, -1], '225°'],
    [[0, -2], '270°'],
    [[1, -1], '315°'],
  ])('give %j the direction %s', (u, expected) => {
    expect(getFacts(u, [1, 0], { angleUnit: 'deg' })['Direction of u']).toMatch(expected);
  });
});

describe('the steps', () => {
  const getSteps = (u, v) => runVectors(u, v).explanation.methods.flatMap(({ steps }) => steps);

  test.each([
    [
      [1, 0],
      [0.6, 0.8],
    ],
    [
      [1, '√3'],
      [0, -1],
    ],
  ])('for %j and %j never divide by 1', (u, v) => {
    expect(getSteps(u, v).filter(({ expr }) => expr.includes('}{1}'))).toEqual([]);
  });

  test('find a right angle from the dot product alone', () => {
    const { steps } = runVectors([1, 2, 2], [2, -1, 0]).explanation;
    expect(steps.pop().text).toBe('The dot product is 0, so the vectors are perpendicular.');
  });
});

describe('the drawing', () => {
  test.each(['1e-9', '1e9', '1e-49', '1e49'])('keeps its shape at a scale of %s', (scale) => {
    const { arrows, unitLength } = runVectors([`2*${scale}`, 0], [0, scale]).drawing;
    expect(arrows.map(({ tip }) => tip)).toEqual([
      [1, 0],
      [0, expect.closeTo(0.5)],
    ]);
    expect(unitLength / Number(scale)).toBeCloseTo(2);
  });

  test('enlarges an arrow that would be invisible, and says so', () => {
    const { arrows, scaleNote } = runVectors(['1e-9', 0], [0, '1e9']).drawing;
    expect([arrows[0].tip, scaleNote]).toEqual([[0.15, 0], 'u is not to scale.']);
  });

  test('shortens a cross product that is far longer than u and v, and says so', () => {
    const { arrows, scaleNote } = runVectors([100, 0, 0], [0, 100, 0]).drawing;
    expect([arrows[2].tip, scaleNote]).toEqual([[0, 0, 1], 'u × v is not to scale.']);
  });
});

describe('for any nonzero u and v', () => {
  const component = fc
    .tuple(fc.integer({ min: -20, max: 20 }), fc.integer({ min: 1, max: 4 }))
    .map(([numerator, denominator]) => new Fraction(numerator, denominator));
  const vector = fc
    .tuple(component, component, component)
    .filter((components) => components.some(({ n }) => n !== 0n));
  const formatComponents = (components) => components.map((value) => value.toFraction());
  const computeDot = (left, right) =>
    left.reduce((sum, value, index) => sum.add(value.mul(right[index])), new Fraction(0));

  function checkProperty(assertResult) {
    const property = fc.property(vector, vector, (u, v) => {
      assertResult(u, v, runVectors(formatComponents(u), formatComponents(v)).result);
    });
    fc.assert(property, { numRuns: 15 });
  }

  test('u × v is perpendicular to both', () => {
    checkProperty((u, v, { crossProduct }) => {
      const cross = crossProduct.map(({ value }) => value);
      expect(formatComponents([computeDot(cross, u), computeDot(cross, v)])).toEqual(['0', '0']);
    });
  });

  test('u minus its projection is perpendicular to v', () => {
    checkProperty((u, v, { projection }) => {
      const rejection = u.map((value, index) => value.sub(projection.vector[index].value));
      expect(computeDot(rejection, v).toFraction()).toBe('0');
    });
  });

  test('|u| |v| cos θ equals the dot product', () => {
    checkProperty((u, v, { angle }) => {
      const lengthProduct = Math.hypot(...u.map(Number)) * Math.hypot(...v.map(Number));
      const expected = Number(computeDot(u, v));
      expect(lengthProduct * Math.cos(evaluateConstant(angle))).toBeCloseTo(expected, 9);
    });
  });
});
