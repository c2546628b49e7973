import { getConstantSign } from '../../math/expression/approximateConstant.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { combineSides, formatDerivation } from '../../typesetting/latex/formatDerivation.js';
import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import { formatResult } from '../../typesetting/latex/formatValue.js';
import {
  bracketOperand,
  formatFraction,
  formatRaised,
} from '../../typesetting/latex/latexHelpers.js';
import { findExactForm, formatFixed, formatSequenceResult } from './sequenceNotation.js';

// A student who continues from a rounded rⁿ needs a calculator's digits to reach the same sum.
const WORKING_DECIMAL_COUNT = 8;

/** Never rounds, unlike formatOperand: a ratio that is rounded to 1.00 would read as 0/0. */
function formatExactOperand(node, format) {
  return bracketOperand(formatLatex(node, format));
}

function formatRatioPower(ratio, exponent, format) {
  return formatRaised(formatLatex(ratio, format), exponent);
}

function formatWorkingValue(value, format) {
  return findExactForm(value, format) ?? formatFixed(value, WORKING_DECIMAL_COUNT);
}

function createUnitRatioSteps({ firstTerm, termCount: n }, { sum }, format) {
  const product = `${n} \\cdot ${formatExactOperand(firstTerm, format)}`;
  return [
    { text: 'With r = 1, every term equals the first term.', expr: 'S_n = n \\cdot a_1' },
    {
      text: 'Put in your values.',
      expr: formatDerivation(`S_{${n}}`, product, formatResult(sum, format)),
    },
  ];
}

/** a₁(1 − rⁿ)/(1 − r) with both differences worked out, and no factor or divisor of 1. */
function formatWorkedQuotient(firstTerm, { powerComplement, denominator }, format) {
  const factor = formatExactOperand(firstTerm, format);
  const divisor = formatLatex(denominator, format);
  return combineSides([formatWorkingValue(powerComplement, format)], ([difference]) => {
    const dividend = factor === '1' ? difference : `${factor} \\cdot ${bracketOperand(difference)}`;
    return divisor === '1' ? dividend : formatFraction(dividend, divisor);
  });
}

export function createGeometricSumSteps({ firstTerm, commonRatio, termCount: n }, result, format) {
  const power = formatRatioPower(commonRatio, n, format);
  const substitution = formatFraction(
    `${formatExactOperand(firstTerm, format)} \\cdot (1 - ${power})`,
    `1 - ${formatExactOperand(commonRatio, format)}`,
  );
  const powerValue = formatWorkingValue(result.power, format);
  const powerStep = { text: 'Work out the power.', expr: formatDerivation(power, powerValue) };

  return [
    { text: 'Use the sum of a geometric sequence.', expr: 'S_n = \\frac{a_1(1 - r^n)}{1 - r}' },
    { text: 'Put in your values.', expr: `S_{${n}} = ${substitution}` },
    // A power such as e⁵ has nothing to work out.
    ...(result.power.type === 'power' ? [] : [powerStep]),
    {
      text: 'Simplify the numerator and the denominator, then divide.',
      expr: formatDerivation(
        `S_{${n}}`,
        formatWorkedQuotient(firstTerm, result, format),
        formatSequenceResult(result.sum, format),
      ),
    },
  ];
}

function createLastTermSteps({ firstTerm, commonRatio, termCount: n }, { lastTerm }, format) {
  if (n === 1) return [];
  const expr = formatDerivation(
    `a_{${n}}`,
    'a_1 r^{n - 1}',
    `${formatExactOperand(firstTerm, format)} \\cdot ${formatRatioPower(commonRatio, n - 1, format)}`,
    formatSequenceResult(lastTerm, format),
  );
  return [{ text: 'For the nth term, multiply the first term by the ratio n − 1 times.', expr }];
}

function createInfiniteSumSteps({ firstTerm, commonRatio }, { infiniteSum }, format) {
  if (infiniteSum) {
    const divisor = `1 - ${formatExactOperand(commonRatio, format)}`;
    const expr = formatDerivation(
      'S_\\infty',
      '\\frac{a_1}{1 - r}',
      formatFraction(formatLatex(firstTerm, format), divisor),
      formatResult(infiniteSum, format),
    );
    return [{ text: 'The ratio is between −1 and 1, so there is a sum to infinity.', expr }];
  }
  return [
    {
      text: 'The terms do not approach 0, so there is no sum to infinity.',
      expr: '\\left| r \\right| \\ge 1',
    },
  ];
}

function createSteps(problem, result, format) {
  if (getConstantSign(problem.firstTerm) === 0) {
    return [
      { text: 'The first term is 0, so every term is 0.', expr: `S_{${problem.termCount}} = 0` },
    ];
  }
  const finiteSteps = result.hasUnitRatio
    ? createUnitRatioSteps(problem, result, format)
    : [
        ...createGeometricSumSteps(problem, result, format),
        ...createLastTermSteps(problem, result, format),
      ];
  return [...finiteSteps, ...createInfiniteSumSteps(problem, result, format)];
}

export function explainGeometric(problem, result, format) {
  const { firstTerm, commonRatio, termCount } = problem;
  const [a, r] = [firstTerm, commonRatio].map((value) => formatLatex(value, format));
  return {
    title: `Geometric sum, ${formatPlainText(`a_1 = ${a}, r = ${r}, n = ${termCount}`)}`,
    explanation: { steps: createSteps(problem, result, format) },
  };
}
