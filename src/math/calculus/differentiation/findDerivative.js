// A rule record is `{ name, expression, derivative, children }`, where `children` are the records
// of the derivatives that the rule is built from.
import {
  createDifference,
  createPower,
  createProduct,
  createQuotient,
  createSum,
} from '../../expression/constructors.js';
import { createCall } from '../../expression/functionCalls.js';
import {
  ONE,
  ZERO,
  areEqual,
  containsNode,
  containsVariable,
  isCallTo,
} from '../../expression/nodes.js';
import { isDivisor, partitionFactors, splitFraction } from '../../expression/productParts.js';
import { MathError } from '../../MathError.js';
import { simplifyExpression } from '../../simplification/simplifyExpression.js';
import { FUNCTION_DERIVATIVES } from './functionDerivatives.js';

// Nested functions multiply a derivative's length. Past this it is unreadable, and slow to typeset.
const MAX_KEY_LENGTH = 4000;
const MAX_KEY_LENGTH_FOR_SIMPLIFIED_PARTS = 120;

/** Views a power or a call as an outer function, `createOuter`, of the expression `inner`. */
function splitComposition(node, variable) {
  if (node.type === 'call') {
    const isLogarithmOfMagnitude = isCallTo(node, 'ln') && isCallTo(node.argument, 'abs');
    return {
      name: 'function',
      inner: isLogarithmOfMagnitude ? node.argument.argument : node.argument,
      createOuter: (u) => createCall(node.name, isLogarithmOfMagnitude ? createCall('abs', u) : u),
      createOuterDerivative: FUNCTION_DERIVATIVES[node.name],
    };
  }
  const { base, exponent } = node;
  if (containsVariable(base, variable)) {
    return {
      name: 'power',
      inner: base,
      createOuter: (u) => createPower(u, exponent),
      createOuterDerivative: (u) =>
        createProduct(exponent, createPower(u, createSum(exponent, -1))),
    };
  }
  return {
    name: 'exponential',
    inner: exponent,
    createOuter: (u) => createPower(base, u),
    createOuterDerivative: (u) => createProduct(createPower(base, u), createCall('ln', base)),
  };
}

function applyChainRule(node, variable, differentiate) {
  const { name, inner, createOuter, createOuterDerivative } = splitComposition(node, variable);
  const outerDerivative = createOuterDerivative(inner);
  if (areEqual(inner, variable)) return { name, derivative: outerDerivative, children: [] };

  const innerRule = differentiate(inner);
  const derivative = createProduct(outerDerivative, innerRule.derivative);
  return {
    name: 'chain',
    derivative,
    children: [innerRule],
    outerDerivative,
    createOuter,
    createOuterDerivative,
  };
}

function applyLogarithmicRule(power, differentiate) {
  const logarithmRule = differentiate(createProduct(power.exponent, createCall('ln', power.base)));
  const derivative = createProduct(power, logarithmRule.derivative);
  return { name: 'logarithmic', derivative, children: [logarithmRule] };
}

function applySumRule(sum, differentiate) {
  const children = sum.terms.map(differentiate);
  const derivative = createSum(...children.map((child) => child.derivative));
  return { name: 'sum', derivative, children };
}

function applyQuotientRule(quotient, differentiate) {
  const { numerator, denominator } = splitFraction(quotient);
  const [u, v] = [numerator, denominator].map(differentiate);
  const derivative = createQuotient(
    createDifference(
      createProduct(u.derivative, denominator),
      createProduct(numerator, v.derivative),
    ),
    createPower(denominator, 2),
  );
  return { name: 'quotient', derivative, children: [u, v] };
}

function applyProductRule({ factors }, differentiate) {
  const middleIndex = Math.floor(factors.length / 2);
  const u = differentiate(createProduct(...factors.slice(0, middleIndex)));
  const v = differentiate(createProduct(...factors.slice(middleIndex)));
  const derivative = createSum(
    createProduct(u.derivative, v.expression),
    createProduct(u.expression, v.derivative),
  );
  return { name: 'product', derivative, children: [u, v] };
}

function differentiateProduct(product, variable, differentiate) {
  const [rest, constant] = partitionFactors(product, (factor) =>
    containsVariable(factor, variable),
  );
  if (!areEqual(constant, ONE)) {
    const restRule = differentiate(rest);
    const derivative = createProduct(constant, restRule.derivative);
    return { name: 'constantMultiple', derivative, children: [restRule], constant };
  }
  const isQuotient = product.factors.some(isDivisor) && !product.factors.every(isDivisor);
  return (isQuotient ? applyQuotientRule : applyProductRule)(product, differentiate);
}

function applyRule(node, variable, differentiate) {
  const hasVariable = (part) => containsVariable(part, variable);
  if (!hasVariable(node)) return { name: 'constant', derivative: ZERO, children: [] };
  if (node.type === 'symbol') return { name: 'variable', derivative: ONE, children: [] };
  if (node.type === 'sum') return applySumRule(node, differentiate);
  if (node.type === 'product') return differentiateProduct(node, variable, differentiate);
  if (node.type === 'power' && hasVariable(node.base) && hasVariable(node.exponent)) {
    return applyLogarithmicRule(node, differentiate);
  }
  return applyChainRule(node, variable, differentiate);
}

/** `simplifyPart` maps the record of each proper part of `expression` to its derivative. */
function findRule(expression, variable, simplifyPart) {
  const isStepFunction = (node) =>
    node.type === 'call' && !FUNCTION_DERIVATIVES[node.name] && containsVariable(node, variable);
  if (containsNode(expression, isStepFunction)) return null;

  function differentiate(node) {
    const rule = applyRule(node, variable, differentiate);
    if (rule.derivative.key.length > MAX_KEY_LENGTH) {
      throw new MathError('limitExceeded', `Derivative key exceeds ${MAX_KEY_LENGTH} characters`);
    }
    rule.expression = node;
    if (simplifyPart && node !== expression) rule.derivative = simplifyPart(rule);
    return rule;
  }
  return differentiate(expression);
}

/** Like findDerivative, but returns only the unsimplified derivative. */
export function differentiateExpression(expression, variable) {
  return findRule(expression, variable)?.derivative ?? null;
}

/** A student simplifies an inner quotient before carrying it into the rule around it. */
function simplifyQuotientPart({ name, derivative }) {
  return name === 'quotient' ? simplifyExpression(derivative) : derivative;
}

/**
 * Returns the simplified `derivative` and the `rule` record that led to it, or null if `expression`
 * holds a step function. Throws a MathError if the derivative is too large or has no real value.
 */
export function findDerivative(expression, variable) {
  const isShort = expression.key.length <= MAX_KEY_LENGTH_FOR_SIMPLIFIED_PARTS;
  const rule = findRule(expression, variable, isShort ? simplifyQuotientPart : null);
  return rule && { derivative: simplifyExpression(rule.derivative), rule };
}
