import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { formatDerivation, markRounded } from '../../typesetting/latex/formatDerivation.js';
import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import { formatOperand, formatResult, formatValue } from '../../typesetting/latex/formatValue.js';

function createSteps({ firstTerm, commonDifference, termCount: n }, result, format) {
  const { sum, lastTerm, pairCount, endTermSum } = result;
  const [a, d] = [firstTerm, commonDifference].map((value) => formatOperand(value, format));
  const markInputs = (latex) => markRounded(latex, [firstTerm, commonDifference], format);
  const product = `${formatValue(pairCount, format)} \\cdot ${formatOperand(endTermSum, format)}`;

  const sumSteps = [
    {
      text: 'Use the sum of an arithmetic sequence.',
      expr: 'S_n = \\frac{n}{2}[2a_1 + (n - 1)d]',
    },
    {
      text: 'Put in your values.',
      expr: formatDerivation(
        `S_{${n}}`,
        markInputs(`\\frac{${n}}{2}[2 \\cdot ${a} + (${n} - 1) \\cdot ${d}]`),
      ),
    },
    {
      text: 'Work out the bracket, then multiply.',
      expr: formatDerivation(
        `S_{${n}}`,
        markRounded(product, [endTermSum], format),
        formatResult(sum, format),
      ),
    },
  ];
  if (n === 1) return sumSteps;
  return [
    ...sumSteps,
    {
      text: 'For the nth term, add n − 1 differences to the first term.',
      expr: formatDerivation(
        `a_{${n}}`,
        'a_1 + (n - 1)d',
        markInputs(`${formatValue(firstTerm, format)} + ${n - 1} \\cdot ${d}`),
        formatResult(lastTerm, format),
      ),
    },
  ];
}

export function explainArithmetic(problem, result, format) {
  const { firstTerm, commonDifference, termCount } = problem;
  const [a, d] = [firstTerm, commonDifference].map((value) => formatLatex(value, format));
  return {
    title: `Arithmetic sum, ${formatPlainText(`a_1 = ${a}, d = ${d}, n = ${termCount}`)}`,
    explanation: { steps: createSteps(problem, result, format) },
  };
}
