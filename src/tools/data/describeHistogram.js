import { convertToNumber } from '../../math/numbers/rational.js';
import { getDecimalExponent, roundMagnitude } from '../../math/numbers/rounding.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { appendUnit, createFixedScale, formatCount } from './dataNotation.js';

// The significant digits of the bin width that the axis and a bar's description resolve.
const AXIS_DIGIT_COUNT = 2;
const DESCRIPTION_DIGIT_COUNT = 3;

/** Returns the shortest exact scale for `edges`, up to `maxDigitCount` digits of the width. */
function createEdgeScale(edges, maxDigitCount) {
  const widthExponent = getDecimalExponent(edges[1].sub(edges[0]));
  const isExactAt = (exponent) =>
    edges.slice(0, 2).every((edge) => roundMagnitude(edge, -exponent).isExact);
  let lastExponent = widthExponent;
  while (lastExponent > widthExponent + 1 - maxDigitCount && !isExactAt(lastExponent))
    lastExponent -= 1;
  return createFixedScale(lastExponent, [edges[0], edges[edges.length - 1]]);
}

function describeSpreadBins(bins) {
  const edges = [bins[0].lowerEdge, ...bins.map(({ upperEdge }) => upperEdge)];
  const axisScale = createEdgeScale(edges, AXIS_DIGIT_COUNT);
  const { formatNumber, powerOfTen } = createEdgeScale(edges, DESCRIPTION_DIGIT_COUNT);

  function describeRange({ lowerEdge, upperEdge }, index) {
    const link = index < bins.length - 1 ? 'to under' : 'to';
    const range = `${formatNumber(lowerEdge)} \\text{ ${link} } ${formatNumber(upperEdge)}`;
    return formatPlainText(powerOfTen ? `(${range})${powerOfTen}` : range);
  }

  return {
    edgeLabels: edges.map((edge) => formatPlainText(axisScale.formatNumber(edge))),
    scaleLabel: formatPlainText(axisScale.powerOfTen),
    ranges: bins.map(describeRange),
  };
}

function describeSingleBin({ minimum }, notation) {
  const valueText = notation.formatLocationText(minimum);
  return { edgeLabels: [valueText], scaleLabel: '', ranges: [valueText] };
}

function describeBar(valueCount, rangeText) {
  const countText = formatCount(valueCount, 'value');
  return { valueCount, rangeText, countText, description: `${rangeText}: ${countText}` };
}

/** Returns 0 at the minimum and 1 at the maximum. Equal values lie at 0.5. */
function getPosition(value, { minimum, maximum }) {
  if (minimum.equals(maximum)) return 0.5 + value.compare(minimum);
  return convertToNumber(value.sub(minimum).div(maximum.sub(minimum)));
}

/**
 * Returns the histogram as plain text and doubles: `bars`, `edgeLabels` (one label if all values
 * are equal), an `axisLabel`, and the positions of the mean and of any reference.
 */
export function describeHistogram({ bins, statistics }, unit, notation) {
  const { edgeLabels, scaleLabel, ranges } =
    bins.length > 1 ? describeSpreadBins(bins) : describeSingleBin(statistics, notation);
  const [from, to] = [statistics.minimum, statistics.maximum].map(notation.formatLocationText);
  const counts = bins.map(({ valueCount }) => valueCount).join(', ');

  return {
    description: `Histogram of ${formatCount(bins.length, 'bin')} from ${from} to ${appendUnit(to, unit)}, with counts ${counts}`,
    bars: bins.map(({ valueCount }, index) =>
      describeBar(valueCount, appendUnit(ranges[index], unit)),
    ),
    edgeLabels,
    axisLabel: appendUnit(scaleLabel, unit),
    meanPosition: getPosition(statistics.mean, statistics),
    referencePosition: statistics.reference && getPosition(statistics.reference, statistics),
  };
}
