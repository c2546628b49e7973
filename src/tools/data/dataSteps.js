import { createRational } from '../../math/numbers/rational.js';
import { MAX_BIN_COUNT } from '../../math/statistics/histogram.js';
import { formatDecimal } from '../../typesetting/latex/formatValue.js';
import {
  formatFraction,
  getRelationSymbol,
  joinTerms,
} from '../../typesetting/latex/latexHelpers.js';
import { formatCount } from './dataNotation.js';
import { describeReference, formatInterval } from './describeReport.js';

const MAX_TERM_COUNT = 6;
const MAX_SERIES_LENGTH = 36;
const CRITICAL_VALUE_DECIMALS = 3;

/** `=` if all of the rounded `parts` are exact, or else `≈`. */
const getRelation = (...parts) => getRelationSymbol(parts.every(({ isExact }) => isExact));
const formatRightSide = (rounded) => `${getRelation(rounded)} ${rounded.latex}`;
const formatDifference = (left, right) =>
  `${left.latex} - ${right.latex.startsWith('-') ? `(${right.latex})` : right.latex}`;

/** Adds a term for each value, and ends with an ellipsis where the sum would be too long. */
function formatSeries(values, { roundLocation }, formatTerm) {
  const terms = [];
  let isExact = true;
  for (const { numerator, denominator } of values) {
    if (terms.length === MAX_TERM_COUNT || terms.join('').length > MAX_SERIES_LENGTH) {
      return { latex: joinTerms([...terms, '\\ldots']), isExact };
    }
    const value = roundLocation(createRational(numerator, denominator));
    terms.push(formatTerm(value));
    isExact &&= value.isExact;
  }
  return { latex: joinTerms(terms), isExact };
}

function createMeanSteps({ values }, { sum, mean }, notation) {
  const series = formatSeries(values, notation, ({ latex }) => latex);
  const total = notation.roundLocation(sum);
  const result = formatRightSide(notation.roundResult(mean));
  if (values.length === 1)
    return [{ text: 'The mean of one value is that value.', expr: `\\bar{x} ${result}` }];

  return [
    {
      text: `Add the ${formatCount(values.length, 'value')}.`,
      expr: `\\Sigma x ${formatRightSide(series)} ${formatRightSide(total)}`,
    },
    {
      text: 'Divide by the number of values, n, to get the mean.',
      expr: `\\bar{x} = \\frac{\\Sigma x}{n} ${getRelation(total)} ${formatFraction(total.latex, values.length)} ${result}`,
    },
  ];
}

function createDeviationSteps({ values }, statistics, notation) {
  if (values.length === 1) {
    return [
      { text: 'The sample SD divides by n − 1, so it needs at least 2 values.', expr: 'n - 1 = 0' },
    ];
  }
  const mean = notation.roundLocation(statistics.mean);
  const formatSquare = (value) => `(${formatDifference(value, mean)})^2`;
  const series = formatSeries(values, notation, formatSquare);
  const total = notation.roundSpread(statistics.squaredDeviationSum);
  const root = `\\sqrt{${formatFraction(total.latex, values.length - 1)}}`;
  const result = formatRightSide(notation.roundResult(statistics.standardDeviation));
  return [
    {
      text: 'Subtract the mean from each value, square the differences and add them.',
      expr: `\\Sigma (x - \\bar{x})^2 ${getRelation(series, mean)} ${series.latex} ${getRelation(series, mean, total)} ${total.latex}`,
    },
    {
      text: 'Divide by n − 1 and take the square root to get the sample SD.',
      expr: `s = \\sqrt{\\frac{\\Sigma (x - \\bar{x})^2}{n - 1}} ${getRelation(total)} ${root} ${result}`,
    },
  ];
}

function createRelativeErrorSteps(statistics, notation) {
  if (!statistics.reference) return [];
  if (!statistics.relativeError) {
    const text =
      'The relative error divides by the reference, so it is undefined when the reference is 0.';
    return [{ text, expr: '\\text{reference} = 0' }];
  }
  const [mean, reference] = [statistics.mean, statistics.reference].map(notation.roundLocation);
  const ratio = formatFraction(
    `\\left| ${formatDifference(mean, reference)} \\right|`,
    `\\left| ${reference.latex} \\right|`,
  );
  const result = notation.roundResult(statistics.relativeError);
  return [
    {
      text: 'For the relative error, divide the distance between the mean and the reference by the reference.',
      expr: `${ratio} \\times 100\\% ${getRelation(mean, reference, result)} ${result.latex}\\%`,
    },
  ];
}

function createOrderSteps({ values }, statistics, { roundLocation }) {
  if (values.length === 1) return [];
  const [minimum, median, maximum] = [statistics.minimum, statistics.median, statistics.maximum]
    .map(roundLocation)
    .map(formatRightSide);
  const middle = values.length % 2 === 1 ? 'the middle one' : 'halfway between the middle two';
  return [
    {
      text: `Sort the values. The first is the min, the last is the max, and the median is ${middle}.`,
      expr: `\\text{min} ${minimum}, \\quad \\text{median} ${median}, \\quad \\text{max} ${maximum}`,
    },
  ];
}

function createUncertaintySteps({ values }, statistics, notation) {
  if (!statistics.interval) return [];
  const deviation = notation.roundSpread(statistics.standardDeviation);
  const quotient = formatFraction(deviation.latex, `\\sqrt{${values.length}}`);
  const result = formatRightSide(notation.roundSpread(statistics.standardError));
  const degreeCount = formatCount(values.length - 1, 'degree');
  const verdict = describeReference(statistics, notation);
  const criticalValue = formatDecimal(statistics.interval.criticalValue, CRITICAL_VALUE_DECIMALS);
  return [
    {
      text: 'The standard error is the uncertainty of the mean. The report line rounds it to one digit, or two if the first is 1.',
      expr: `\\text{SE} = \\frac{s}{\\sqrt{n}} ${getRelation(deviation)} ${quotient} ${result}`,
    },
    {
      text: `For the 95% confidence interval, Student's t with ${degreeCount} of freedom is about ${criticalValue}. ${verdict}`.trim(),
      expr: `\\bar{x} \\pm t \\cdot \\text{SE} \\approx ${formatInterval(statistics)}`,
    },
  ];
}

function createBinSteps({ binCount }, { bins, statistics }, notation) {
  if (bins.length === 1) return [];
  const [maximum, minimum] = [statistics.maximum, statistics.minimum].map(notation.roundLocation);
  const width = notation.roundSpread(bins[0].upperEdge.sub(bins[0].lowerEdge));
  const autoRule = binCount
    ? ''
    : ` (the square root of n, rounded up, and at most ${MAX_BIN_COUNT})`;
  const quotient = formatFraction(formatDifference(maximum, minimum), bins.length);
  return [
    {
      text: `For the histogram, split the range into ${bins.length} bins${autoRule}. Each includes its lower edge, and the last also includes the max.`,
      expr: `\\text{width} ${getRelation(maximum, minimum)} ${quotient} ${formatRightSide(width)}`,
    },
  ];
}

export function createDataSteps(problem, result, notation) {
  const { statistics } = result;
  return [
    ...createMeanSteps(problem, statistics, notation),
    ...createDeviationSteps(problem, statistics, notation),
    ...createRelativeErrorSteps(statistics, notation),
    ...createOrderSteps(problem, statistics, notation),
    ...createUncertaintySteps(problem, statistics, notation),
    ...createBinSteps(problem, result, notation),
  ];
}
