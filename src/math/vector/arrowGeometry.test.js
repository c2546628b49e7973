import { createArcMarker, createRightAngleMarker, formatArrowPath } from './arrowGeometry.js';

const ORIGIN = { x: 100, y: 100 };
const RIGHT = { x: 200, y: 100 };
const UP = { x: 100, y: 0 };

test('an arrow has a shaft and a head that ends at its tip', () => {
  expect(formatArrowPath(ORIGIN, RIGHT)).toBe(
    'M100.0 100.0L200.0 100.0M200.0 100.0L190.9 104.1L190.9 95.9Z',
  );
});

test('an arrow of zero length is a dot', () => {
  expect(formatArrowPath(ORIGIN, ORIGIN)).toMatch(/^M97.5 100.0A/);
});

test.each([
  ['counterclockwise', RIGHT, UP, 'M130.0 100.0A30 30 0 0 0 100.0 70.0'],
  ['clockwise', UP, RIGHT, 'M100.0 70.0A30 30 0 0 1 130.0 100.0'],
])('an arc sweeps %s when that is the smaller angle', (_, firstTip, secondTip, expected) => {
  expect(createArcMarker(ORIGIN, firstTip, secondTip).path).toBe(expected);
});

test('a narrow arc has no label', () => {
  expect(createArcMarker(ORIGIN, RIGHT, { x: 200, y: 90 }).labelPosition).toBeUndefined();
});

test('a right angle is marked with a square corner', () => {
  expect(createRightAngleMarker(ORIGIN, RIGHT, UP).path).toBe('M113.0 100.0L113.0 87.0L100.0 87.0');
});
