import { layoutHistogram } from '@/Components/Data/layoutHistogram';
import { runTool } from '@/tools/toolRegistry';

// The card of a 320 pt screen.
const WIDTH = 252;
const FONT_SIZE = 11;

const layoutInputs = (inputs) =>
  layoutHistogram(runTool('data', inputs).histogram, WIDTH, FONT_SIZE);
const getTexts = (labels) => labels.map(({ text }) => text);

test('labels every edge where the labels fit', () => {
  expect(getTexts(layoutInputs({ valuesText: '5.2 5.1 5.3' }).edgeLabels)).toEqual([
    '5.1',
    '5.2',
    '5.3',
  ]);
});

test('labels evenly spaced edges where they do not all fit', () => {
  const { edgeLabels } = layoutInputs({ valuesText: '1000 1030', binCount: 30 });
  expect(getTexts(edgeLabels)).toEqual(['1000', '1006', '1012', '1018', '1024', '1030']);
});

test('count ticks are integers', () => {
  expect(getTexts(layoutInputs({ valuesText: '5' }).countTicks)).toEqual(['0', '1']);
});

test('the mean line lies at the edge that equals the mean', () => {
  const { markers, edgeLabels } = layoutInputs({ valuesText: '5.2 5.1 5.3' });
  expect(markers[0].x).toBeCloseTo(edgeLabels[1].edgeX);
});

test.each([
  ['5', -1],
  ['5.1', 0],
  ['1e300', 1],
])('reference %s has direction %i', (referenceValue, expected) => {
  const { markers } = layoutInputs({ valuesText: '5.2 5.1 5.3', referenceValue });
  expect(markers.find(({ name }) => name === 'reference').direction).toBe(expected);
});
