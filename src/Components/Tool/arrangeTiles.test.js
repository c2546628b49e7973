import { arrangeTiles } from './arrangeTiles';

const SHORT_TILE = { label: 'Trace', expr: '3' };
const LONG_TILE = { label: 'Last term', expr: '9223372036854775808' };
const ROW_WIDTH = 256;

const getRowLengths = (tiles, fontScale = 1) =>
  arrangeTiles(tiles, ROW_WIDTH, fontScale).map((row) => row.length);

test.each([
  [1, [1]],
  [3, [3]],
  [4, [2, 2]],
  [5, [2, 3]],
])('arranges %i short tiles in rows of %j', (tileCount, expected) => {
  expect(getRowLengths(Array(tileCount).fill(SHORT_TILE))).toEqual(expected);
});

test('gives a long value its own row', () => {
  expect(getRowLengths([LONG_TILE, SHORT_TILE, SHORT_TILE])).toEqual([1, 2]);
});

test('keeps the last three tiles together when the pair before them wraps', () => {
  expect(getRowLengths([LONG_TILE, ...Array(4).fill(SHORT_TILE)])).toEqual([1, 1, 3]);
});

test('puts fewer tiles in a row at 200% text', () => {
  expect(getRowLengths(Array(3).fill(SHORT_TILE), 2)).toEqual([2, 1]);
});
