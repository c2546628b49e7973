import { fitEqualScaleViewport, fitViewport } from './fitViewport.js';
import { projectX, projectY, zoomViewport } from './viewport.js';

const SIZE = { width: 400, height: 200 };
const VIEWPORT = { xMin: -10, xMax: 10, yMin: -5, yMax: 5 };
const FOCUS = { x: 300, y: 40 };

function createContent(evaluate, featureValues = []) {
  return { xMin: -10, xMax: 10, curves: [{ evaluate }], points: featureValues.map((y) => ({ y })) };
}

describe('zoomViewport', () => {
  test('keeps the point under the focus in position', () => {
    const zoomed = zoomViewport(VIEWPORT, SIZE, 4, FOCUS);
    expect(projectX(5, zoomed, SIZE)).toBeCloseTo(FOCUS.x);
    expect(projectY(3, zoomed, SIZE)).toBeCloseTo(FOCUS.y);
  });

  test.each([
    [1e30, 1e-4],
    [1e-30, 1e8],
  ])('clamps a scale of %p to a span of %p', (scale, expectedSpan) => {
    const { xMin, xMax } = zoomViewport(VIEWPORT, SIZE, scale, FOCUS);
    expect((xMax - xMin) / expectedSpan).toBeCloseTo(1);
  });
});

describe('fitViewport', () => {
  test('lets a pole run off the plot', () => {
    expect(fitViewport(createContent((x) => 1 / (x - 0.0001) ** 2)).yMax).toBeLessThan(5);
  });

  test('includes a narrow peak', () => {
    expect(fitViewport(createContent((x) => Math.exp(-x * x))).yMax).toBeGreaterThan(1);
  });

  test('keeps a steep end from flattening the features', () => {
    expect(fitViewport(createContent((x) => x ** 3 - 3 * x, [-2, 2])).yMax).toBeLessThan(20);
  });

  test.each([0, 5, NaN, 1e300])('gives a finite, nonempty range for the constant %p', (value) => {
    const { yMin, yMax } = fitViewport(createContent(() => value));
    expect(Number.isFinite(yMax - yMin) && yMax > yMin).toBe(true);
  });
});

describe('fitEqualScaleViewport', () => {
  test('centers the origin where the features fit', () => {
    expect(
      fitEqualScaleViewport(
        createContent((x) => x, [0]),
        SIZE,
      ),
    ).toEqual(VIEWPORT);
  });

  test.each([
    ['too steep', (x) => 100 * x, [0]],
    ['too flat', (x) => x / 1000, [0]],
    ['taller than the view', (x) => x * x - 50, [0, -50]],
  ])('returns null for a curve that is %s', (name, evaluate, featureValues) => {
    expect(fitEqualScaleViewport(createContent(evaluate, featureValues), SIZE)).toBeNull();
  });
});
