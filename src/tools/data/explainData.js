import { convertToNumber } from '../../math/numbers/rational.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { appendUnit, createDataNotation, formatCount, formatList } from './dataNotation.js';
import { createDataSteps } from './dataSteps.js';
import { describeHistogram } from './describeHistogram.js';
import { describeReport, formatInterval } from './describeReport.js';

const MAX_LISTED_OUTLIER_COUNT = 5;

function describeRelativeError({ reference, relativeError }, { roundResult }) {
  if (relativeError) return { expr: `${roundResult(relativeError).latex}\\%` };
  return { text: reference ? 'Undefined (reference is 0)' : 'Needs a reference' };
}

function listTiles(statistics, notation) {
  const describeValue = (rational) => ({ expr: notation.roundResult(rational).latex });
  const { standardDeviation, minimum, median, maximum } = statistics;
  return [
    {
      label: 'Sample SD',
      ...(standardDeviation
        ? describeValue(standardDeviation)
        : { text: 'Need at least 2 values' }),
    },
    { label: 'Relative error', ...describeRelativeError(statistics, notation) },
    { label: 'Min', ...describeValue(minimum) },
    { label: 'Median', ...describeValue(median) },
    { label: 'Max', ...describeValue(maximum) },
  ];
}

function listDetails(statistics, unit, { roundLocation, roundSpread }) {
  if (!statistics.interval) return [];
  const fences = [statistics.lowerFence, statistics.upperFence].map(
    (fence) => roundLocation(fence).latex,
  );
  return [
    { label: 'Standard error', expr: roundSpread(statistics.standardError).latex, unit },
    { label: "95% interval (Student's t)", expr: formatInterval(statistics), unit },
    { label: 'Lower quartile', expr: roundLocation(statistics.lowerQuartile).latex, unit },
    { label: 'Upper quartile', expr: roundLocation(statistics.upperQuartile).latex, unit },
    { label: 'Outlier limits (1.5 × IQR)', expr: `[${fences.join(', ')}]`, unit },
    { label: 'Quartile method', text: "Linear interpolation, as Excel's QUARTILE.INC" },
  ];
}

function listOutlierNotes({ outliers }, { formatLocationText }) {
  if (outliers.length === 0) return [];
  const list = formatList(outliers, MAX_LISTED_OUTLIER_COUNT, formatLocationText);
  const countText = formatCount(outliers.length, 'possible outlier');
  return [`${countText} by the 1.5 × IQR rule: ${list}. Nothing was removed.`];
}

/** Adds the `histogram` and `report` that the screen draws, and what Save and the CSV store. */
export function explainData(problem, result, format) {
  const { name, unit, values, reference, binCount } = problem;
  const { statistics, valueCount } = result;
  const notation = createDataNotation(statistics, format);
  const countText = formatCount(valueCount, 'value');
  const title = name || `Data set of ${countText}`;
  const valueTexts = values.map(({ decimalText, number }) => decimalText ?? String(number));
  const mean = notation.roundResult(statistics.mean).latex;
  const meanText = appendUnit(formatPlainText(mean), unit);
  const report = describeReport(statistics, unit, notation);
  const referenceLine = reference ? `\nReference: ${notation.formatLocationText(reference)}` : '';

  return {
    title,
    problem: `${title}\nValues${unit ? ` (${unit})` : ''}: ${valueTexts.join(', ')}${referenceLine}`,
    summary: `mean ${meanText}, n = ${valueCount}`,
    answer: {
      heading: `Mean of ${countText}`,
      lines: [mean],
      unit,
      copyText: meanText,
      tiles: listTiles(statistics, notation),
      facts: report ? [report] : [],
      details: listDetails(statistics, unit, notation),
      notes: listOutlierNotes(statistics, notation),
    },
    explanation: { steps: createDataSteps(problem, result, notation) },
    histogram: { ...describeHistogram(result, unit, notation), isAuto: binCount === null },
    report,
    valueTexts,
    dataset: {
      name: title,
      values: values.map(({ number }) => number),
      referenceValue: reference && convertToNumber(reference),
      binCount,
      unit: unit ?? null,
    },
  };
}
