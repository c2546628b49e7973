import { compareFunctionsAt } from '../../math/calculus/compareFunctions.js';
import { differentiateExpression } from '../../math/calculus/differentiation/findDerivative.js';
import { failsAround } from '../../math/calculus/points/domainChecks.js';
import { listSampleValues } from '../../math/calculus/points/listSampleValues.js';
import { compileExpression } from '../../math/expression/compileExpression.js';
import { collectDomainConditions } from '../../math/expression/transform.js';
import { formatDecimal } from '../../typesetting/latex/formatValue.js';
import { UNKNOWN_CHECK, checkStudentAnswer } from '../shared/checkStudentAnswer.js';

const MIN_AGREEMENT_COUNT = 4;
const DECIMAL_COUNTS = [2, 4, 6, 8, 10, 12];
// A leading f′(x) =, y′ =, dy/dx = or F(x) =, and a trailing + C.
const LABEL_PATTERN = /^\s*([a-z]['′’]?\s*(\(\s*[a-zθ]\s*\))?|d[a-z]?\/d[a-zθ])\s*=/i;
const INTEGRATION_CONSTANT_PATTERN = /\+\s*([ck])\s*$/i;

function removeDecorations({ studentAnswer, mode, variable }) {
  return studentAnswer
    .replace(LABEL_PATTERN, '')
    .replace(INTEGRATION_CONSTANT_PATTERN, (text, letter) =>
      mode === 'integral' && letter !== variable.name ? '' : text,
    );
}

/** Returns the two functions that must be equal, and how to word the outcome. */
function defineComparison({ mode, expression, variable }, answer) {
  if (mode === 'derivative') {
    return {
      actual: answer.expression,
      expected: differentiateExpression(expression, variable),
      labels: ['yours', 'the derivative'],
      correctMessage: 'Correct. Your answer is equivalent to the derivative.',
      incorrectMessage: 'Not the same. They differ at',
    };
  }
  return {
    actual: differentiateExpression(answer.expression, variable),
    expected: expression,
    labels: ['its derivative', 'the function'],
    correctMessage: 'Correct. Your answer is equivalent, up to a constant.',
    incorrectMessage: 'Not an antiderivative. Its derivative differs from the function at',
  };
}

/** Writes both values at `x`, with as many decimals as it takes to tell them apart. */
function formatCounterexample({ actual, expected, labels }, x) {
  const values = [actual, expected].map((node) => compileExpression(node)(x));
  const decimals =
    DECIMAL_COUNTS.find(
      (count) => formatDecimal(values[0], count) !== formatDecimal(values[1], count),
    ) ?? Math.max(...DECIMAL_COUNTS);
  return values
    .map((value, index) => `\\text{${labels[index]}} \\approx ${formatDecimal(value, decimals)}`)
    .join(' \\\\ ');
}

/** Ignores a single undefined point, such as x = 1 for (x² − 1)/(x − 1). */
function findUndefinedSample(typedExpression, samples) {
  const conditions = collectDomainConditions(typedExpression);
  return samples.find((x) => conditions.some((condition) => failsAround(condition, x)));
}

function judgeAnswer(problem, answer) {
  const comparison = defineComparison(problem, answer);
  const { actual, expected } = comparison;
  if (!actual || !expected) return UNKNOWN_CHECK;
  const describeLocation = (x) => `${problem.variable.name} = ${x}`.replace('-', '−');
  const evaluateFunction = compileExpression(problem.typedExpression);
  const evaluateExpected = compileExpression(expected);
  const samples = listSampleValues(
    [problem.typedExpression, answer.typedExpression],
    problem.variable,
  ).filter((x) => Number.isFinite(evaluateFunction(x) + evaluateExpected(x)));

  let agreementCount = 0;
  for (const x of samples) {
    const relation = compareFunctionsAt(actual, expected, x);
    if (relation === 'equal') agreementCount += 1;
    if (relation === 'different') {
      const message = `${comparison.incorrectMessage} ${describeLocation(x)}.`;
      return { verdict: 'incorrect', message, expr: formatCounterexample(comparison, x) };
    }
  }

  const agrees = agreementCount >= MIN_AGREEMENT_COUNT;
  const undefinedSample = findUndefinedSample(answer.typedExpression, samples);
  if (undefinedSample === undefined) {
    return agrees ? { verdict: 'correct', message: comparison.correctMessage } : UNKNOWN_CHECK;
  }
  const reason = `not defined at ${describeLocation(undefinedSample)}, where the function is.`;
  return agrees
    ? { verdict: 'partial', message: `Right on part of the domain only. Yours is ${reason}` }
    : { verdict: 'incorrect', message: `Not the same. Yours is ${reason}` };
}

/** Returns the answer check for `problem.studentAnswer`, or null if that is blank. */
export function checkCalculusAnswer(problem) {
  return checkStudentAnswer(removeDecorations(problem), [problem.variable], (answer) =>
    judgeAnswer(problem, answer),
  );
}
