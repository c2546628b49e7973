import { createNumber } from '../../math/expression/nodes.js';
import { combineSides, formatDerivation, markRounded } from './formatDerivation.js';

test('joins exact sides with equals signs', () => {
  expect(formatDerivation('x', '1 + 1', '2')).toBe('x = 1 + 1 = 2');
});

test('uses ≈ from the first rounded side on', () => {
  expect(formatDerivation('x', 'a', '\\approx 1.41^2', '2')).toBe(
    'x = a \\approx 1.41^2 \\approx 2',
  );
});

test('drops a side that the next one repeats with its decimal', () => {
  const result = '\\sqrt{2} \\secondary{\\approx 1.41}';
  expect(formatDerivation('x', '\\sqrt{2}', result)).toBe(`x = ${result}`);
});

test('moves the ≈ of a rounded side to the front of a combination', () => {
  const sum = combineSides(['1', '\\approx 1.41'], (terms) => terms.join(' + '));
  expect(sum).toBe('\\approx 1 + 1.41');
});

test('marks a side that shows a fraction too long to read', () => {
  const longFraction = createNumber(123_456_789_123, 987_654_321_987);
  expect(markRounded('0.12', [longFraction], { decimals: 2 })).toBe('\\approx 0.12');
});
