// The shared CSV has two columns: the values, a blank row, then one row for each input and result.
import Papa from 'papaparse';

import { convertToNumber } from '../../math/numbers/rational.js';

const VALUES_HEADER = ['Index', 'Value'];
const SUMMARY_HEADER = ['Statistic', 'Result'];
const SUMMARY_START_PATTERN = /^Statistic,Result\r?$/m;
const INPUT_LABELS = { name: 'Name', unit: 'Unit', referenceValue: 'Reference', binCount: 'Bins' };
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_START_PATTERN = /^[=+\-@\t\r]/;

function listStatisticRows(statistics) {
  return [
    ['Mean', statistics.mean],
    ['Sample SD', statistics.standardDeviation],
    ['Standard error', statistics.standardError],
    ['Min', statistics.minimum],
    ['Lower quartile', statistics.lowerQuartile],
    ['Median', statistics.median],
    ['Upper quartile', statistics.upperQuartile],
    ['Max', statistics.maximum],
    ['95% interval from', statistics.interval?.lowerLimit],
    ['95% interval to', statistics.interval?.upperLimit],
    ['Relative error (%)', statistics.relativeError],
  ].map(([label, rational]) => [label, rational && convertToNumber(rational)]);
}

/** Returns a solved outcome as CSV, with each value at the precision that it was given in. */
export function formatCsv({ dataset, valueTexts, result }) {
  const valueRows = valueTexts.map((text, index) => [index + 1, text]);
  const summaryRows = [
    ...Object.entries(INPUT_LABELS).map(([name, label]) => [label, dataset[name]]),
    ['n', result.valueCount],
    ...listStatisticRows(result.statistics),
  ];
  return [
    Papa.unparse([VALUES_HEADER, ...valueRows], { newline: '\n' }),
    Papa.unparse([SUMMARY_HEADER, ...summaryRows], {
      newline: '\n',
      escapeFormulae: FORMULA_START_PATTERN,
    }),
  ].join('\n\n');
}

/**
 * Separates the summary of a CSV from formatCsv. Returns the `valuesText` above it and the
 * `csvInputs` that it states. Any other text is returned whole.
 */
export function splitCsvSummary(text) {
  const summaryIndex = text.includes(SUMMARY_HEADER[0]) ? text.search(SUMMARY_START_PATTERN) : -1;
  if (summaryIndex === -1) return { valuesText: text, csvInputs: {} };

  const lines = text.slice(summaryIndex).split('\n');
  const summaryLabels = [
    SUMMARY_HEADER[0],
    ...Object.values(INPUT_LABELS),
    'n',
    ...listStatisticRows({}).map(([label]) => label),
  ];
  const isSummaryLine = (line) => summaryLabels.includes(line.split(',', 1)[0]);
  const cellsByLabel = new Map(
    Papa.parse(
      lines
        .filter(isSummaryLine)
        .map((line) => line.trim())
        .join('\n'),
      { delimiter: ',' },
    ).data,
  );
  const inputEntries = Object.entries(INPUT_LABELS).map(([name, label]) => [
    name,
    cellsByLabel.get(label)?.replace(/^'/, ''),
  ]);
  // Values added below the summary stay, on their own line numbers.
  const otherLines = lines.map((line) => (isSummaryLine(line) ? '' : line));
  return {
    valuesText: text.slice(0, summaryIndex) + otherLines.join('\n'),
    csvInputs: Object.fromEntries(inputEntries),
  };
}
