import { getConstantSign } from '../../math/expression/approximateConstant.js';
import { multiplyConstants, simplifyConstant } from '../../math/expression/constantArithmetic.js';
import { createPower, createQuotient } from '../../math/expression/constructors.js';
import { containsNode, createSymbol, getTerms } from '../../math/expression/nodes.js';
import { convertSyntax } from '../../math/parser/convertSyntax.js';
import { getCoefficients, getDegreeBound } from '../../math/polynomial/getCoefficients.js';

const NOT_QUADRATIC = 'Not quadratic';
const NOT_HOMOGENEOUS = 'With two letters, use the form ax² + bxy + cy²';

function parseCoefficients(reader) {
  const [a, b, c] = ['a', 'b', 'c'].map((name) => reader.readConstant(name));
  if (a && getConstantSign(a) === 0) {
    // A 0 may be the start of 0.5.
    return reader.addError('a', NOT_QUADRATIC, { isUnfinished: true });
  }
  return { a, b, c, variable: createSymbol('x') };
}

/** False for (x + 1)^100000, whose degree is certain without expanding it. */
function canCancelLeadingTerm(expression, variable) {
  return containsNode(expression, (node) => {
    const degrees = getTerms(node).map((term) => getDegreeBound(term, variable));
    return degrees.filter((degree) => degree === Math.max(...degrees)).length > 1;
  });
}

/** Reads `expression` as ax² + bxy + cy², with y = 1 if there is no second variable. */
function matchQuadratic(expression, [variable, secondVariable]) {
  if (getDegreeBound(expression, variable) > 2 && !canCancelLeadingTerm(expression, variable))
    return null;
  const coefficients = getCoefficients(expression, variable);
  if (coefficients?.length !== 3) return null;
  const [c, b, a] = coefficients.map((coefficient, degree) =>
    createQuotient(coefficient, createPower(secondVariable ?? 1, 2 - degree)),
  );
  if (![a, b, c].every((node) => node.isConstant) || getConstantSign(a) === 0) return null;
  return {
    a: simplifyConstant(a),
    b: simplifyConstant(b),
    c: simplifyConstant(c),
    variable,
    secondVariable,
  };
}

/** The terms of 6 = x² + x move to the right side, where the square is positive. */
function orientEquation(quadratic, syntax) {
  const isReversed =
    syntax.type === 'equation' &&
    getConstantSign(quadratic.a) < 0 &&
    getDegreeBound(convertSyntax(syntax.right), quadratic.variable) >= 2;
  if (!isReversed) return quadratic;
  const [a, b, c] = ['a', 'b', 'c'].map((name) => multiplyConstants(-1, quadratic[name]));
  return { ...quadratic, a, b, c };
}

function parseQuadraticExpression(reader) {
  const options = { label: 'Expression', maxVariableCount: 2, allowsEquation: true };
  const parsed = reader.readExpression('expression', options);
  if (!parsed) return null;

  const { syntax, typedExpression, expression, variables } = parsed;
  const degree = Math.max(
    0,
    ...variables.map((variable) => getDegreeBound(typedExpression, variable)),
  );
  if (!(degree >= 2)) return reader.addError('expression', NOT_QUADRATIC, { isUnfinished: true });

  const matches = [variables, [...variables].reverse()]
    .slice(0, variables.length)
    .map((orderedVariables) => matchQuadratic(expression, orderedVariables))
    .filter(Boolean);
  if (matches.length === 0) {
    const isTwoLetterQuadratic = variables.length === 2 && degree === 2;
    const message = isTwoLetterQuadratic ? NOT_HOMOGENEOUS : NOT_QUADRATIC;
    return reader.addError('expression', message, { isUnfinished: isTwoLetterQuadratic });
  }
  // y² − x² is a quadratic in y, which needs no leading minus sign.
  const quadratic = matches.find(({ a }) => getConstantSign(a) > 0) ?? matches[0];
  return { ...orientEquation(quadratic, syntax), syntax };
}

/** Returns `{ a, b, c, variable, studentAnswer }`, with `secondVariable` and `syntax` if typed. */
export function parseFactorInputs({ mode, studentAnswer }, reader) {
  const parseQuadratic = mode === 'coefficients' ? parseCoefficients : parseQuadraticExpression;
  const problem = { ...parseQuadratic(reader), studentAnswer };
  reader.limitDigits([problem.a, problem.b, problem.c]);
  return problem;
}
