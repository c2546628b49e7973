import { createTicks } from '@/math/plotting/ticks';
import { clampValue } from '@/math/plotting/viewport';

const PLOT_HEIGHT = 132;
const PLOT_PADDING = 12;
const PLOT_TOP_PADDING = 8;
const LABEL_GAP = 8;
const BAR_GAP = 2;
const MIN_BAR_HEIGHT = 2;
const MAX_CORNER_RADIUS = 6;
const MAX_TICK_COUNT = 3;
/** The width of a label's widest character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.62;

function createBarPath({ x, width }, height, baseline) {
  const left = x + BAR_GAP / 2;
  const right = x + width - BAR_GAP / 2;
  const top = baseline - height;
  const radius = Math.min(MAX_CORNER_RADIUS, (right - left) / 2, height);
  return (
    `M${left} ${baseline}V${top + radius}Q${left} ${top} ${left + radius} ${top}` +
    `H${right - radius}Q${right} ${top} ${right} ${top + radius}V${baseline}Z`
  );
}

/** Keeps every nth edge label, with the smallest n at which they do not touch. */
function layoutEdgeLabels(texts, { width, getX, measureText }) {
  if (texts.length === 1) return [{ text: texts[0], edgeX: getX(0.5), x: getX(0.5) }];
  const labelWidth = Math.max(...texts.map(measureText));
  const labels = texts.map((text, index) => {
    const edgeX = getX(index / (texts.length - 1));
    return { text, edgeX, x: clampValue(edgeX, labelWidth / 2, width - labelWidth / 2) };
  });

  const isClear = (label, index, row) =>
    index === 0 || label.x - row[index - 1].x >= labelWidth + LABEL_GAP;
  for (let stride = 1; ; stride += 1) {
    const visibleLabels = labels.filter((label, index) => index % stride === 0);
    if (visibleLabels.every(isClear)) return visibleLabels;
  }
}

/** `direction` is −1 or 1 for a reference beyond the left or the right end, and otherwise 0. */
function createReferenceMarker(position, getX) {
  if (position < 0) return { name: 'reference', text: '← reference', x: getX(0), direction: -1 };
  if (position > 1) return { name: 'reference', text: 'reference →', x: getX(1), direction: 1 };
  return { name: 'reference', text: 'reference', x: getX(position), direction: 0 };
}

/** Centres each label on its line, then moves the labels apart and inside `width`. */
function layoutMarkers({ meanPosition, referencePosition }, { width, getX, measureText }) {
  const markers = [{ name: 'mean', text: 'mean', x: getX(meanPosition), direction: 0 }];
  if (referencePosition !== null) markers.push(createReferenceMarker(referencePosition, getX));
  const [left, right] = markers.sort((first, second) => first.x - second.x);
  const minX = measureText(left.text) / 2;
  if (!right) return [{ ...left, labelX: clampValue(left.x, minX, width - minX) }];

  const maxX = width - measureText(right.text) / 2;
  const minDistance = minX + measureText(right.text) / 2 + LABEL_GAP;
  const shift = Math.max(0, minDistance - (right.x - left.x)) / 2;
  const leftLabelX = clampValue(left.x - shift, minX, maxX - minDistance);
  return [
    { ...left, labelX: leftLabelX },
    { ...right, labelX: clampValue(right.x + shift, leftLabelX + minDistance, maxX) },
  ];
}

/** Returns the coordinates of everything in a histogram, for a `width` and a label `fontSize`. */
export function layoutHistogram(histogram, width, fontSize) {
  const { bars, edgeLabels } = histogram;
  const measureText = (text) => text.length * CHARACTER_WIDTH * fontSize;
  const maxCount = Math.max(...bars.map(({ valueCount }) => valueCount));
  const axisX = measureText(String(maxCount)) + LABEL_GAP;
  const barsWidth = width - axisX - 2 * PLOT_PADDING;
  const top = fontSize + LABEL_GAP;
  const baseline = top + PLOT_TOP_PADDING + PLOT_HEIGHT;
  const getX = (position) => axisX + PLOT_PADDING + position * barsWidth;
  const getHeight = (count) => (count / maxCount) * PLOT_HEIGHT;

  function layoutBar({ valueCount }, index) {
    // The one bar of equal values takes the middle third.
    const slot =
      bars.length === 1
        ? { x: getX(1 / 3), width: barsWidth / 3 }
        : { x: getX(index / bars.length), width: barsWidth / bars.length };
    const height = valueCount === 0 ? 0 : Math.max(getHeight(valueCount), MIN_BAR_HEIGHT);
    return { ...slot, path: createBarPath(slot, height, baseline) };
  }

  return {
    height: baseline + LABEL_GAP + fontSize,
    top,
    baseline,
    axisX,
    bars: bars.map(layoutBar),
    countTicks: createTicks(0, maxCount, Math.min(maxCount, MAX_TICK_COUNT)).map(
      ({ value, label }) => ({
        text: label,
        y: baseline - getHeight(value),
      }),
    ),
    edgeLabels: layoutEdgeLabels(edgeLabels, { width, getX, measureText }),
    markers: layoutMarkers(histogram, { width, getX, measureText }),
  };
}
