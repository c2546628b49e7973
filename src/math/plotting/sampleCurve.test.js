import { pairs, range } from 'd3-array';
import * as fc from 'fast-check';

import { sampleArea, sampleCurve } from './sampleCurve.js';

const SIZE = { width: 354, height: 318 };
const VIEWPORT = { xMin: -10, xMax: 10, yMin: -9, yMax: 9 };
const TANGENT = {
  evaluate: Math.tan,
  cycle: { period: Math.PI, min: -Infinity, max: Infinity, poles: [Math.PI / 2] },
};

const listPoints = (polyline) =>
  range(0, polyline.length, 2).map((index) => ({ x: polyline[index], y: polyline[index + 1] }));
const sampleLines = (curve, viewport = VIEWPORT) =>
  sampleCurve(curve, viewport, SIZE).map(listPoints);

/** Square viewports near the origin, with spans from 10^-2 to 10^maxExponent. */
function createViewportArbitrary(maxExponent) {
  const offsetArbitrary = fc.integer({ min: -1200, max: 200 }).map((offset) => offset / 1000);
  return fc
    .tuple(fc.integer({ min: -200, max: 100 * maxExponent }), offsetArbitrary, offsetArbitrary)
    .map(([exponent, xOffset, yOffset]) => {
      const span = 10 ** (exponent / 100);
      const [xMin, yMin] = [xOffset * span, yOffset * span];
      return { xMin, xMax: xMin + span, yMin, yMax: yMin + span };
    });
}

describe.each([
  ['tan x', TANGENT, (x) => Math.round(x / Math.PI), 6],
  ['1/x', { evaluate: (x) => 1 / x, breakpoints: [0] }, Math.sign, 6],
  ['tan x without its cycle', { evaluate: Math.tan }, (x) => Math.round(x / Math.PI), 1.5],
])('%s', (name, curve, getBranchIndex, maxExponent) => {
  test('has no line across a pole at any pan or zoom', () => {
    fc.assert(
      fc.property(createViewportArbitrary(maxExponent), (viewport) =>
        sampleLines(curve, viewport).every((line) => {
          // An end can be the double nearest to the pole, whose branch is a matter of rounding.
          const [from, to] = [line[0].x, line[line.length - 1].x];
          const inset = 1e-9 * (to - from);
          return getBranchIndex(from + inset) === getBranchIndex(to - inset);
        }),
      ),
    );
  });
});

test('starts a square root at its end point', () => {
  const [[start]] = sampleLines({ evaluate: (x) => Math.sqrt(x - 1 / 3) + 2 });
  expect(start).toEqual({ x: expect.closeTo(1 / 3, 12), y: expect.closeTo(2, 6) });
});

test('draws no line across a jump', () => {
  const lines = sampleLines({ evaluate: (x) => Math.abs(x) / x });
  expect(lines.map((line) => [...new Set(line.map(({ y }) => y))])).toEqual([[-1], [1]]);
});

test.each([
  ['a vertical tangent', Math.cbrt],
  ['a very steep line', (x) => 1e6 * x],
])('does not break %s', (name, evaluate) => {
  expect(sampleLines({ evaluate })).toHaveLength(1);
});

test('follows a logarithm down to the edge of the view', () => {
  expect(sampleLines({ evaluate: Math.log })[0][0].y).toBe(VIEWPORT.yMin);
});

test('stays within one screen point of a smooth curve', () => {
  const evaluate = (x) => 3 * Math.sin(x);
  const errors = pairs(sampleLines({ evaluate })[0], (start, end) =>
    Math.abs(evaluate((start.x + end.x) / 2) - (start.y + end.y) / 2),
  );
  expect(Math.max(...errors)).toBeLessThan((VIEWPORT.yMax - VIEWPORT.yMin) / SIZE.height);
});

test('bounds the evaluation count of a very fast wave', () => {
  let evaluationCount = 0;
  function evaluate(x) {
    evaluationCount += 1;
    return 5 * Math.sin(1e6 * x);
  }
  sampleLines({ evaluate });
  expect(evaluationCount).toBeLessThan(5 * SIZE.width);
});

test('keeps the area under a part of the curve that is above the view', () => {
  const outlines = sampleArea({ evaluate: (x) => 100 + x, from: 0, to: 2 }, VIEWPORT, SIZE);
  const [outline] = outlines.map(listPoints);
  expect([outline[0], outline[outline.length - 1]]).toEqual([
    { x: 0, y: 0 },
    { x: 2, y: 0 },
  ]);
});
