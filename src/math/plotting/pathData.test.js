import { formatLinePath } from './pathData.js';

const VIEWPORT = { xMin: -10, xMax: 10, yMin: -10, yMax: 10 };
const SIZE = { width: 200, height: 200 };

test('clips a slanted line to the viewport', () => {
  expect(formatLinePath([{ slope: 2, intercept: 0 }], VIEWPORT, SIZE)).toBe('M50 200L150 0');
});

test('omits a slanted line that is outside the viewport', () => {
  expect(formatLinePath([{ slope: -1, intercept: 50 }], VIEWPORT, SIZE)).toBe('');
});
