// The steps that evaluate a definite integral from its antiderivative.
import { areEqual } from '../../math/expression/nodes.js';
import { computeWithinLimit } from '../../math/expression/workLimit.js';
import { formatOperand, formatValue } from '../../typesetting/latex/formatValue.js';
import { bracketOperand, joinEqualities, joinTerms } from '../../typesetting/latex/latexHelpers.js';
import { haveSameSymbols, isShortValue } from './calculusNotation.js';
import { formatLongConstant } from './formatApproximation.js';

const MAX_SHOWN_SEGMENT_COUNT = 4;
// Operands carry more decimals than their difference, so that the subtraction adds up.
const EXTRA_DECIMAL_COUNT = 2;
const MAX_OPERAND_WORK = 500;

function formatRoundedOperands(minuend, subtrahend, decimals) {
  const [first, second] = [minuend, subtrahend].map((node) => formatLongConstant(node, decimals));
  return `${first} - ${second.startsWith('-') ? `(${second})` : second}`;
}

/** Writes F(b) − F(a) with the bounds put into F, or returns null if an end needs a limit. */
function formatSubstitutedEnds({ ends, antiderivative }, { formatAtPoint }) {
  if (ends.some(({ isLimit }) => isLimit)) return null;
  const [subtrahend, minuend] = ends.map(({ point }) => formatAtPoint(antiderivative, point));
  return minuend && subtrahend && `${minuend} - ${bracketOperand(subtrahend)}`;
}

/** Writes `subject = F(b) − F(a) = value` with the numbers filled in. */
function formatSubtraction(subject, segment, notation) {
  const { format, formatShortEquation } = notation;
  const { ends, value } = segment;
  const [subtrahend, minuend] = ends.map(({ limit }) => limit.value);
  const substitution = formatSubstitutedEnds(segment, notation);
  const leftSide = substitution ? `${subject} = ${substitution}` : subject;
  if ([minuend, subtrahend, value].every((node) => isShortValue(node, format))) {
    const operands = `${formatValue(minuend, format)} - ${formatOperand(subtrahend, format)}`;
    const isRedundant = substitution && haveSameSymbols(substitution, operands);
    return joinEqualities(isRedundant ? subject : leftSide, operands, formatValue(value, format));
  }
  const operands = computeWithinLimit(MAX_OPERAND_WORK, () =>
    formatRoundedOperands(minuend, subtrahend, format.decimals + EXTRA_DECIMAL_COUNT),
  );
  if (!operands) return formatShortEquation(leftSide, value);
  return [leftSide, operands, formatLongConstant(value, format.decimals)].join(' \\approx ');
}

function createLimitSteps({ ends }, { x, formatLimitEquation, formatLimitOperator }) {
  return ends
    .filter(({ isLimit }) => isLimit)
    .map((end) => ({
      text: end.isImproper
        ? `The integral is improper at its ${end.side > 0 ? 'lower' : 'upper'} bound, so take the limit of F there.`
        : 'The formula for F is not defined at this bound, so take its limit.',
      expr: formatLimitEquation(`${formatLimitOperator(end)} F(${x})`, end.limit),
    }));
}

/** Writes F(b) − F(a), with a limit for each end that needs one. */
function formatEndDifference({ ends }, { x, formatLimitOperator, formatPoint }) {
  const [lowerTerm, upperTerm] = ends.map((end) =>
    end.isLimit ? `${formatLimitOperator(end)} F(${x})` : `F(${formatPoint(end.point)})`,
  );
  return `${upperTerm} - ${lowerTerm}`;
}

function formatSegment(segment, expression, notation) {
  const { formatIntegral, formatNode, formatPoint } = notation;
  const { lower, upper, integrand, antiderivative } = segment;
  if (areEqual(integrand, expression)) {
    return formatSubtraction(formatEndDifference(segment, notation), segment, notation);
  }
  const bracket = `[${formatNode(antiderivative)}]_{${formatPoint(lower)}}^{${formatPoint(upper)}}`;
  return formatSubtraction(`${formatIntegral(segment, integrand)} = ${bracket}`, segment, notation);
}

function describeSplit(segments, expression) {
  if (segments.some(({ integrand }) => !areEqual(integrand, expression))) {
    return 'The function changes formula inside the interval. Split the integral there.';
  }
  return segments.slice(1).some(({ ends }) => ends[0].isImproper)
    ? 'The function is not defined everywhere inside the interval. Split the integral there.'
    : 'F may jump inside the interval, where one subtraction would go wrong. Split the integral there.';
}

function createSplitSteps({ segments, value, interval }, expression, notation) {
  const shownSegments = segments.slice(0, MAX_SHOWN_SEGMENT_COUNT);
  const hasHiddenSegments = shownSegments.length < segments.length;
  const splitPoints = shownSegments.slice(1).map(({ lower }) => notation.formatPoint(lower));
  const showsAddends =
    !hasHiddenSegments && segments.every((segment) => isShortValue(segment.value, notation.format));
  const total = showsAddends
    ? joinTerms(segments.map((segment) => formatValue(segment.value, notation.format)))
    : notation.formatIntegral(interval);
  return [
    {
      text: describeSplit(segments, expression),
      expr: `${notation.x} = ${splitPoints.join(', ')}${hasHiddenSegments ? ', \\ldots' : ''}`,
    },
    ...shownSegments.map((segment, index) => ({
      text: `Integrate part ${index + 1} of ${segments.length}.`,
      expr: formatSegment(segment, expression, notation),
    })),
    {
      text: hasHiddenSegments
        ? 'Do the same for the other parts, and add them all.'
        : 'Add the parts.',
      expr: notation.formatShortEquation(total, value),
    },
  ];
}

export function createExactIntegralSteps(definite, expression, notation) {
  if (definite.segments.length > 1) return createSplitSteps(definite, expression, notation);
  const segment = { ...definite.segments[0], value: definite.value };
  const expr = formatSegment(segment, expression, notation);
  if (!areEqual(segment.integrand, expression)) {
    return [{ text: 'The function has a simpler formula on this interval. Integrate that.', expr }];
  }
  return [
    ...createLimitSteps(segment, notation),
    { text: 'Subtract the value at the lower bound from the value at the upper bound.', expr },
  ];
}
