// The rules that take one step: a table entry, a constant multiple of one, or a sum of those.
import { createPower, createSum } from '../../../math/expression/constructors.js';
import { E, ONE, areEqual, isPositiveIntegerNode } from '../../../math/expression/nodes.js';
import { formatOperator, formatResult } from './derivativeNotation.js';

const FUNCTION_NAMES = {
  sin: 'sine',
  cos: 'cosine',
  tan: 'tangent',
  cot: 'cotangent',
  sec: 'secant',
  csc: 'cosecant',
  ln: 'natural logarithm',
  log: 'base 10 logarithm',
  abs: 'absolute value',
};

const RULE_TEXTS = {
  constant: 'The derivative of a constant is 0.',
  variable: 'The derivative of a linear term is its coefficient.',
  power: 'Use the power rule: multiply by the exponent, then lower the exponent by 1.',
};

function describeFunction(name) {
  if (name in FUNCTION_NAMES) return FUNCTION_NAMES[name];
  if (name.startsWith('a')) return `inverse ${describeFunction(name.slice(1))}`;
  return `hyperbolic ${describeFunction(name.slice(0, -1))}`;
}

function describeTableRule({ name, expression }) {
  if (name in RULE_TEXTS) return RULE_TEXTS[name];
  if (name === 'function') return `Use the derivative of the ${describeFunction(expression.name)}.`;
  return areEqual(expression.base, E)
    ? 'The natural exponential function is its own derivative.'
    : 'Use the exponential rule: multiply by the natural logarithm of the base.';
}

const isTableRule = (rule) => rule.children.length === 0;

export function isBasicTerm(rule) {
  return isTableRule(rule.name === 'constantMultiple' ? rule.children[0] : rule);
}

export function isBasicRule(rule) {
  return rule.name === 'sum' ? rule.children.every(isBasicTerm) : isBasicTerm(rule);
}

/** Shows a root or a reciprocal as a power, and the power rule before it is multiplied out. */
function listPowerRuleSides({ base, exponent }, constant, { writer, variable }) {
  const isConstantShown = !areEqual(constant, ONE);
  const coefficient = isConstantShown
    ? writer.formatProduct(constant, exponent)
    : writer.formatCoefficient(exponent);
  const newExponent = createSum(exponent, -1);
  if (isPositiveIntegerNode(exponent)) {
    return [`${coefficient} ${writer.formatNode(createPower(base, newExponent))}`];
  }
  const power = writer.formatPower(base, exponent);
  const lowered = `${coefficient} ${writer.formatPower(base, newExponent)}`;
  if (power === writer.formatNode(createPower(base, exponent))) return [lowered];
  return [formatOperator(`${writer.formatCoefficient(constant)} ${power}`, variable), lowered];
}

export function explainBasicTerm(rule, context) {
  const { constant = ONE } = rule;
  const tableRule = rule.children[0] ?? rule;
  const sides =
    tableRule.name === 'power' ? listPowerRuleSides(tableRule.expression, constant, context) : [];
  const hasConstant = tableRule !== rule && tableRule.name !== 'variable';
  const text = describeTableRule(tableRule) + (hasConstant ? ' Keep the constant factor.' : '');
  context.writer.addStep(text, formatResult(rule, context, ...sides));
}
