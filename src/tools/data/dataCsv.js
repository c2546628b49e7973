// The shared CSV has two columns: the values, a blank row, then one row for each input and result.
import Papa from 'papaparse';

import { convertToNumber } from '../../math/numbers/rational.js';

const VALUES_HEADER = ['Index', 'Value'];
const SUMMARY_HEADER = ['Statistic', 'Result'];
// A spreadsheet may save or copy the file with another delimiter.
const SUMMARY_START_PATTERN = /^Statistic([,;\t])Result\r?$/m;
const INPUT_LABELS = { name: 'Name', unit: 'Unit', referenceValue: 'Reference', binCount: 'Bins' };
const COUNT_LABEL = 'n';
const STATISTIC_LABELS = {
  mean: 'Mean',
  standardDeviation: 'Sample SD',
  standardError: 'Standard error',
  minimum: 'Min',
  lowerQuartile: 'Lower quartile',
  median: 'Median',
  upperQuartile: 'Upper quartile',
  maximum: 'Max',
  lowerLimit: 'Lower 95% limit',
  upperLimit: 'Upper 95% limit',
  relativeError: 'Relative error (%)',
};
const SUMMARY_LABELS = new Set([
  SUMMARY_HEADER[0],
  COUNT_LABEL,
  ...Object.values({ ...INPUT_LABELS, ...STATISTIC_LABELS }),
]);
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_START_PATTERN = /^[=+\-@\t\r]/;

function listStatisticRows(statistics) {
  const rationals = { ...statistics, ...statistics.interval };
  return Object.entries(STATISTIC_LABELS).map(([name, label]) => [
    label,
    rationals[name] && convertToNumber(rationals[name]),
  ]);
}

/** Returns a solved outcome as CSV, with each value at the precision that it was given in. */
export function formatCsv({ dataset, valueTexts, result }) {
  const valueRows = valueTexts.map((text, index) => [index + 1, text]);
  const summaryRows = [
    ...Object.entries(INPUT_LABELS).map(([name, label]) => [label, dataset[name]]),
    [COUNT_LABEL, result.valueCount],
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
  const match = text.includes(SUMMARY_HEADER[0]) && SUMMARY_START_PATTERN.exec(text);
  if (!match) return { valuesText: text, csvInputs: {} };

  const delimiter = match[1];
  const lines = text.slice(match.index).split(/\r?\n/);
  const isSummaryLine = (line) => SUMMARY_LABELS.has(line.split(delimiter, 1)[0]);
  const { data: rows } = Papa.parse(lines.filter(isSummaryLine).join('\n'), { delimiter });
  const textsByLabel = new Map(rows);
  const inputEntries = Object.entries(INPUT_LABELS).map(([name, label]) => [
    name,
    textsByLabel.get(label)?.replace(/^'/, ''),
  ]);
  // Values added below the summary stay, on their own line numbers.
  const otherLines = lines.map((line) => (isSummaryLine(line) ? '' : line));
  return {
    valuesText: text.slice(0, match.index) + otherLines.join('\n'),
    csvInputs: Object.fromEntries(inputEntries),
  };
}
