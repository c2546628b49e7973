import { getConstantSign } from '../../math/expression/approximateConstant.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { formatDerivation } from '../../typesetting/latex/formatDerivation.js';
import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import { formatExact, formatResult } from '../../typesetting/latex/formatValue.js';
import { formatFraction } from '../../typesetting/latex/latexHelpers.js';
import { formatSequenceResult } from './sequenceNotation.js';

/** Never rounds, unlike formatOperand: a ratio that is rounded to 1.00 would read as 0/0. */
function formatExactOperand(node, format) {
  const latex = formatLatex(node, format);
  return node.type === 'sum' || /^-|\\times/.test(latex) ? `(${latex})` : latex;
}

function formatRatioPower(ratio, exponent, format) {
  const latex = formatLatex(ratio, format);
  const isAtom = ratio.type === 'symbol' || /^[\d.]+$/.test(latex);
  return `${isAtom ? latex : `(${latex})`}^{${exponent}}`;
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

function createSumSteps({ firstTerm, commonRatio, termCount: n }, result, format) {
  const { sum, power, denominator } = result;
  const formatQuotient = (subtrahend, divisor) =>
    formatFraction(`${formatExactOperand(firstTerm, format)} \\cdot (1 - ${subtrahend})`, divisor);
  const substitution = formatQuotient(
    formatRatioPower(commonRatio, n, format),
    `1 - ${formatExactOperand(commonRatio, format)}`,
  );
  const intermediateSides =
    power && formatExact(power, format)
      ? [formatQuotient(formatExactOperand(power, format), formatLatex(denominator, format))]
      : [];

  return [
    { text: 'Use the sum of a geometric sequence.', expr: 'S_n = \\frac{a_1(1 - r^n)}{1 - r}' },
    { text: 'Put in your values.', expr: `S_{${n}} = ${substitution}` },
    {
      text: 'Simplify.',
      expr: formatDerivation(`S_{${n}}`, ...intermediateSides, formatSequenceResult(sum, format)),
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
  if (getConstantSign(firstTerm) === 0) return [];
  return [
    {
      text: 'The terms do not shrink, so there is no sum to infinity.',
      expr: '\\left| r \\right| \\ge 1',
    },
  ];
}

export function explainGeometric(problem, result, format) {
  const { firstTerm, commonRatio, termCount } = problem;
  const [a, r] = [firstTerm, commonRatio].map((value) => formatLatex(value, format));
  const stepFactories = result.hasUnitRatio
    ? [createUnitRatioSteps, createInfiniteSumSteps]
    : [createSumSteps, createLastTermSteps, createInfiniteSumSteps];
  return {
    title: `Geometric sum, ${formatPlainText(`a_1 = ${a}, r = ${r}, n = ${termCount}`)}`,
    explanation: {
      steps: stepFactories.flatMap((createSteps) => createSteps(problem, result, format)),
    },
  };
}
