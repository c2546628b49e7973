import { cross } from 'd3-array';

import { compareConstants, simplifyConstant } from '../../math/expression/constantArithmetic.js';
import { createProduct, createSum } from '../../math/expression/constructors.js';
import { expandExpression } from '../../math/expression/expandExpression.js';
import { ZERO, getTerms, splitCoefficient } from '../../math/expression/nodes.js';
import { canonicalizeExpression, substituteExpression } from '../../math/expression/transform.js';
import { isInteger } from '../../math/numbers/rational.js';
import { getDegreeBound } from '../../math/polynomial/getCoefficients.js';
import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import { formatEquation } from '../../typesetting/latex/formatValue.js';
import { checkStudentAnswer } from '../shared/checkStudentAnswer.js';

// Two quadratics that agree at three values of each variable are equal.
const X_SAMPLES = [0, 1, 2];
const Y_SAMPLES = [1, 2, 3];
const EQUALS_ZERO_PATTERN = /=\s*0\s*$/;

function findCounterexample(expression, { a, b, c }, variables) {
  for (const values of cross(X_SAMPLES, variables.length > 1 ? Y_SAMPLES : [1])) {
    const [x, y] = values;
    const expected = createSum(
      createProduct(a, x * x),
      createProduct(b, x * y),
      createProduct(c, y * y),
    );
    const actual = simplifyConstant(
      variables.reduce(
        (node, variable, index) => substituteExpression(node, variable, values[index]),
        expression,
      ),
    );
    if (compareConstants(actual, expected) !== 0) return { values, actual, expected };
  }
  return null;
}

function describeCounterexample({ values, actual, expected }, variables, format) {
  const location = variables.map(({ name }, index) => `${name} = ${values[index]}`).join(' and ');
  return {
    verdict: 'incorrect',
    message: `Not the same. They differ at ${location}.`,
    expr: [
      formatEquation('\\text{yours}', actual, format),
      formatEquation('\\text{the quadratic}', expected, format),
    ].join(' \\\\ '),
  };
}

/** Returns the factors that hold a variable, as the student grouped them, each multiplied out. */
function listTypedFactors(node) {
  if (node.isConstant) return [];
  if (node.type === 'product') return node.factors.flatMap(listTypedFactors);
  if (node.type === 'power') return listTypedFactors(node.base);
  return [expandExpression(canonicalizeExpression(node))];
}

function findCommonInteger(factor) {
  const divisor = getTerms(factor).reduce(
    (gcd, term) => gcd.gcd(splitCoefficient(term).coefficient),
    ZERO.value,
  );
  return factor.type === 'sum' && isInteger(divisor) && divisor.n > 1n ? divisor.n : null;
}

function verifyCompleteness(factors, result, format) {
  const createPartialCheck = (advice, factor) => ({
    verdict: 'partial',
    message: `Equivalent, but not fully factored. ${advice}`,
    expr: formatLatex(factor, format),
  });
  const quadraticFactor = factors.find((factor) => getDegreeBound(factor, result.variable) === 2);
  if (quadraticFactor && result.hasRationalRoots) {
    return createPartialCheck('This part factors further:', quadraticFactor);
  }
  const reducibleFactor = factors.find(findCommonInteger);
  if (reducibleFactor) {
    const advice = `Take the common factor ${findCommonInteger(reducibleFactor)} out of:`;
    return createPartialCheck(advice, reducibleFactor);
  }
  const scope = quadraticFactor && result.discriminantSign >= 0 ? ' over the integers' : '';
  return { verdict: 'correct', message: `Correct. It is equivalent and fully factored${scope}.` };
}

/** Returns the answer check for `result.studentAnswer`, or null if that is blank. */
export function checkFactorization(result, format) {
  const variables = [result.variable, result.secondVariable].filter(Boolean);
  const text = result.studentAnswer.replace(EQUALS_ZERO_PATTERN, '');

  return checkStudentAnswer(text, variables, ({ typedExpression, expression, hasDecimals }) => {
    const answerFormat = { ...format, useDecimals: format.useDecimals || hasDecimals };
    if (!variables.every((variable) => getDegreeBound(typedExpression, variable) <= 2)) {
      return {
        verdict: 'incorrect',
        message:
          'Not a factorization. The factors must be polynomials that multiply to a quadratic.',
      };
    }
    const counterexample = findCounterexample(expression, result, variables);
    return counterexample
      ? describeCounterexample(counterexample, variables, answerFormat)
      : verifyCompleteness(listTypedFactors(typedExpression), result, answerFormat);
  });
}
