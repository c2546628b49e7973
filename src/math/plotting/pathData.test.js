import { formatLinePath } from './pathData.js';

const VIEWPORT = { xMin: -10, xMax: 10, yMin: -10, yMax: 10 };
const SIZE = { width: 200, height: 200 };

test('clips a slanted line to the viewport', () => {
  expect(formatLinePath([{ y: 0, slope: 2 }], VIEWPORT, SIZE)).toBe('M50 200L150 0');
});

test('omits a slanted line that is outside the viewport', () => {
  expect(formatLinePath([{ y: 50, slope: -1 }], VIEWPORT, SIZE)).toBe('');
});
