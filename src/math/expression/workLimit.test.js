import { computeWithinLimit, recordWork } from './workLimit.js';

function completeWork(amount) {
  recordWork(amount);
  return 'completed';
}

test('returns the result of a computation within its limit', () => {
  expect(computeWithinLimit(10, () => completeWork(10))).toBe('completed');
});

test('returns null past the limit', () => {
  expect(computeWithinLimit(10, () => completeWork(11))).toBeNull();
});

test('an inner limit cannot extend the outer one', () => {
  expect(computeWithinLimit(10, () => computeWithinLimit(100, () => completeWork(50)))).toBeNull();
});

test('an exceeded limit does not affect later work', () => {
  computeWithinLimit(10, () => completeWork(11));
  expect(completeWork(1000)).toBe('completed');
});
