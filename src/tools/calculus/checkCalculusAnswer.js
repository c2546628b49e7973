import { compareFunctionsAt } from '../../math/calculus/compareFunctions.js';
import { differentiateExpression } from '../../math/calculus/differentiation/findDerivative.js';
import { findJump } from '../../math/calculus/integration/findJump.js';
import { isUndefinedAround } from '../../math/calculus/points/domainChecks.js';
import { listSampleValues } from '../../math/calculus/points/listSampleValues.js';
import { compileExpression } from '../../math/expression/compileExpression.js';
import { collectDomainConditions } from '../../math/expression/transform.js';
import { normalizeSigns } from '../../math/parser/normalizeText.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import { formatDecimal } from '../../typesetting/latex/formatValue.js';
import { UNKNOWN_CHECK, checkStudentAnswer } from '../shared/checkStudentAnswer.js';

const MIN_AGREEMENT_COUNT = 4;
const DECIMAL_COUNTS = [2, 4, 6, 8, 10, 12];
// Everything up to the last equals sign, such as f′(x) = or ∫ x dx =.
const LABEL_PATTERN = /^.*=/;
// A first or last term C, c, K or C₁.
const CONSTANT_TERM_PATTERN = /^\s*([ck])[\d₁]?\s*(?:\+|(?=-)|$)|[+-]\s*([ck])_?[\d₁]?\s*$/gi;
const CONSTANT_IN_DERIVATIVE_CHECK = {
  verdict: 'incorrect',
  message: 'A derivative has no constant of integration. Leave it out.',
};

function removeIntegrationConstant(text, variable) {
  return text.replace(CONSTANT_TERM_PATTERN, (term, firstLetter, lastLetter) => {
    if ((firstLetter ?? lastLetter) === variable.name) return term;
    return term === text ? '0' : '';
  });
}

/** Returns the two functions that must be equal, and how to word the outcome. */
function defineComparison({ mode, expression, variable }, result, answer) {
  if (mode === 'derivative') {
    return {
      actual: answer.expression,
      expected: result.derivative,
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

/** Compares the answer with the expected function at sample values across its domain. */
function verifySamples(problem, result, answer) {
  const comparison = defineComparison(problem, result, answer);
  const { actual, expected } = comparison;
  if (!actual || !expected) return UNKNOWN_CHECK;
  const describeLocation = (x) => `${problem.variable.name} = ${x}`.replace(/-/g, '−');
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

  const isEquivalent = agreementCount >= MIN_AGREEMENT_COUNT;
  const conditions = collectDomainConditions(answer.typedExpression);
  const undefinedSample = samples.find((x) => isUndefinedAround(conditions, x));
  if (undefinedSample === undefined) {
    return isEquivalent
      ? { verdict: 'correct', message: comparison.correctMessage }
      : UNKNOWN_CHECK;
  }
  const reason = `not defined at ${describeLocation(undefinedSample)}, where the function is.`;
  return isEquivalent
    ? { verdict: 'partial', message: `Right on part of the domain only. Yours is ${reason}` }
    : { verdict: 'incorrect', message: `Not the same. Yours is ${reason}` };
}

/** F′ = f at every sample does not rule out a jump, which would need two different constants. */
function verifyContinuity(problem, { antiderivative }, answer) {
  const jump = findJump(answer.typedExpression, problem);
  // After t = tan(x/2), the textbook's own answer jumps too.
  if (!jump || (antiderivative && findJump(antiderivative, problem))) return null;
  const location = `${problem.variable.name} = ${formatPlainText(formatLatex(jump.node))}`;
  const message = `Right on each side of ${location}, but yours jumps there. An antiderivative must be continuous.`;
  return { verdict: 'partial', message };
}

/** Returns the answer check for `problem.studentAnswer`, or null if that is blank. */
export function checkCalculusAnswer(problem, result) {
  const { mode, studentAnswer, variable } = problem;
  const rightSide = normalizeSigns(studentAnswer).replace(LABEL_PATTERN, '');
  const text = removeIntegrationConstant(rightSide, variable);
  return checkStudentAnswer(text, [variable], (answer) => {
    const check = verifySamples(problem, result, answer);
    if (check.verdict !== 'correct') return check;
    if (mode === 'integral') return verifyContinuity(problem, result, answer) ?? check;
    return text === rightSide ? check : CONSTANT_IN_DERIVATIVE_CHECK;
  });
}
