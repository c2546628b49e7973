import * as fc from 'fast-check';

import { findZeros } from './findZeros.js';

const expectCloseValues = (values, expected, digitCount = 6) =>
  expect(values).toEqual(expected.map((value) => expect.closeTo(value, digitCount)));

test.each([
  ['crossings', (x) => x * x - 2, [-Math.SQRT2, Math.SQRT2]],
  ['a touching zero', (x) => x * x - 2 * x + 1, [1]],
  ['an irrational touching zero', (x) => 1 + Math.sin(x), [-Math.PI / 2]],
  ['a triple zero under rounding noise', (x) => x ** 3 - 3 * x * x + 3 * x - 1, [1]],
  ['two zeros in one sample interval', (x) => (x - 1) * (x - 1.0005), [1, 1.0005]],
  ['a zero with a vertical tangent', (x) => Math.cbrt(x - 0.3), [0.3]],
  ['zeros at the ends of the domain', (x) => Math.sqrt(2 - x * x), [-Math.SQRT2, Math.SQRT2]],
  ['zeros at the ends of the interval', (x) => x * x - 16, [-4, 4]],
  ['the zeros between poles', Math.tan, [-Math.PI, 0, Math.PI]],
])('finds %s', (name, evaluate, expected) => {
  expectCloseValues(findZeros(evaluate, -4, 4), expected);
});

test.each([
  ['a pole', (x) => 1 / (x - 2)],
  ['a jump', (x) => Math.abs(x) / x],
  ['a jump from close to the axis', (x) => Math.floor(3 * x) - 0.01],
  ['a hole', (x) => (x * x) / x],
  ['a minimum just above the axis', (x) => (x - Math.PI) ** 2 + 1e-6],
  ['underflow', (x) => Math.exp(-100 * x * x)],
])('reports no zero for %s', (name, evaluate) => {
  expect(findZeros(evaluate, -4, 4)).toEqual([]);
});

test('separates zeros near the origin on a very wide interval', () => {
  expectCloseValues(
    findZeros((x) => x ** 3 - x, -1e6, 1e6),
    [-1, 0, 1],
  );
});

test('stops at maxCount', () => {
  expect(findZeros((x) => Math.sin(1000 * x), -10, 10, { maxCount: 25 })).toHaveLength(25);
});

test('finds each root of a random product of linear factors once', () => {
  const rootArbitrary = fc.integer({ min: -60, max: 60 }).map((numerator) => numerator / 7);
  fc.assert(
    fc.property(fc.array(rootArbitrary, { minLength: 1, maxLength: 4 }), (roots) => {
      const evaluate = (x) => roots.reduce((product, root) => product * (x - root), 1);
      const expected = [...new Set(roots)].sort((left, right) => left - right);
      expectCloseValues(findZeros(evaluate, -10, 10), expected);
    }),
    { numRuns: 50 },
  );
});
