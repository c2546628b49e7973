// The textbook method for a polynomial: split the sum, and apply the formula for each power.
import { ONE, ZERO, areEqual, createNumber } from '../../math/expression/nodes.js';
import { canonicalizeExpression } from '../../math/expression/transform.js';
import { getCoefficients, getDegreeBound } from '../../math/polynomial/getCoefficients.js';
import { formatDerivation } from '../../typesetting/latex/formatDerivation.js';
import {
  formatExact,
  formatLinearCombination,
  formatOperand,
  formatValue,
} from '../../typesetting/latex/formatValue.js';
import { formatSymbolName, joinFactors } from '../../typesetting/latex/latexHelpers.js';
import { formatSequenceResult, formatSigma, formatSummation } from './sequenceNotation.js';

/** The sum of kᵖ for k from 1 to the BigInt n, indexed by the degree p. */
const POWER_SUMS = [
  { text: 'Adding 1 for each term gives the number of terms.', computeSum: (n) => n },
  {
    text: 'Use the sum of the first N positive integers.',
    computeSum: (n) => (n * (n + 1n)) / 2n,
    formatSum: (n) => `\\frac{${n}(${n} + 1)}{2}`,
  },
  {
    text: 'Use the sum of the first N squares.',
    computeSum: (n) => (n * (n + 1n) * (2n * n + 1n)) / 6n,
    formatSum: (n) => `\\frac{${n}(${n} + 1)(${joinFactors(['2', String(n)])} + 1)}{6}`,
  },
  {
    text: 'Use the sum of the first N cubes.',
    computeSum: (n) => (n * n * (n + 1n) * (n + 1n)) / 4n,
    formatSum: (n) => `\\frac{${n}^2(${n} + 1)^2}{4}`,
  },
];

function formatPowerSum(range, degree) {
  const letter = formatSymbolName(range.variable.name);
  return `${formatSigma(range)} ${['1', letter][degree] ?? `${letter}^${degree}`}`;
}

function computePowerSum({ firstIndex, lastIndex }, degree) {
  const { computeSum } = POWER_SUMS[degree];
  return createNumber(computeSum(BigInt(lastIndex)) - computeSum(BigInt(firstIndex - 1)));
}

/** The standard sums start at index 1. */
function describeFirstIndex(firstIndex) {
  if (firstIndex === 0) return ' The term at index 0 adds nothing.';
  return firstIndex > 1 ? ' Take away those before the first index.' : '';
}

function createPowerStep(problem, degree, format) {
  const { variable, firstIndex, lastIndex } = problem;
  const { text, formatSum } = POWER_SUMS[degree];
  const leftSide = formatPowerSum(problem, degree);
  const total = formatValue(computePowerSum(problem, degree), format);
  if (degree === 0) return { text, expr: `${leftSide} = ${total}` };

  const generalSum = formatPowerSum({ variable, firstIndex: 1, lastIndex: 'N' }, degree);
  const limits = firstIndex > 1 ? [lastIndex, firstIndex - 1] : [lastIndex];
  const derivation = formatDerivation(leftSide, limits.map(formatSum).join(' - '), total);
  return {
    text: text + describeFirstIndex(firstIndex),
    expr: `${generalSum} = ${formatSum('N')} \\\\ ${derivation}`,
  };
}

/** Returns the nonzero `{ coefficient, degree }` pairs of a polynomial of degree 3 or less. */
function listMonomials({ formula, variable }) {
  if (!(getDegreeBound(formula, variable) < POWER_SUMS.length)) return [];
  return (getCoefficients(canonicalizeExpression(formula), variable) ?? [])
    .map((coefficient, degree) => ({ coefficient, degree }))
    .filter(({ coefficient }) => !areEqual(coefficient, ZERO))
    .reverse();
}

/** Returns null unless the standard sums of powers apply to the formula and its indices. */
export function createPowerSumSteps(problem, { sum }, format) {
  const monomials = problem.firstIndex >= 0 && problem.termCount > 1 ? listMonomials(problem) : [];
  const isReadable = monomials.every(({ coefficient }) => formatExact(coefficient, format));
  if (monomials.length === 0 || !isReadable) return null;

  const powerSteps = monomials.map(({ degree }) => createPowerStep(problem, degree, format));
  if (monomials.length === 1 && areEqual(monomials[0].coefficient, ONE)) return powerSteps;

  const formatCombination = (formatFactor) =>
    formatLinearCombination(
      monomials.map(({ coefficient, degree }) => [coefficient, formatFactor(degree)]),
      format,
    );
  const splitSum = formatCombination((degree) => formatPowerSum(problem, degree));
  const totals = formatCombination((degree) =>
    formatOperand(computePowerSum(problem, degree), format),
  );
  return [
    {
      text: 'Write one sum for each power, with its coefficient in front.',
      expr: `${formatSummation(problem)} = ${splitSum}`,
    },
    ...powerSteps,
    {
      text: 'Put the sums together.',
      expr: formatDerivation(`S_{${problem.termCount}}`, totals, formatSequenceResult(sum, format)),
    },
  ];
}
