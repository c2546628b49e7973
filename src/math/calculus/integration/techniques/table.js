// The basic integrals that a textbook lists, in the variable itself.
import { getConstantSign } from '../../../expression/approximateConstant.js';
import { divideConstants } from '../../../expression/constantArithmetic.js';
import {
  createAbsoluteValue,
  createDifference,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createSquareRoot,
  createSum,
} from '../../../expression/constructors.js';
import { createCall } from '../../../expression/functionCalls.js';
import {
  MINUS_ONE,
  ZERO,
  areEqual,
  getBase,
  getExponent,
  getFactors,
  isRationalNode,
} from '../../../expression/nodes.js';
import { getCoefficientsOfDegree } from '../../../polynomial/getCoefficients.js';

const createLogarithm = (node) => createCall('ln', createAbsoluteValue(node));
const createNegatedCall = (name, x) => createNegation(createCall(name, x));

// Each key lists the factors of an integrand in canonical order.
const FUNCTION_INTEGRALS = {
  sin: (x) => createNegatedCall('cos', x),
  cos: (x) => createCall('sin', x),
  tan: (x) => createNegation(createLogarithm(createCall('cos', x))),
  cot: (x) => createLogarithm(createCall('sin', x)),
  sec: (x) => createLogarithm(createSum(createCall('sec', x), createCall('tan', x))),
  csc: (x) => createLogarithm(createDifference(createCall('csc', x), createCall('cot', x))),
  'sec^2': (x) => createCall('tan', x),
  'csc^2': (x) => createNegatedCall('cot', x),
  'sec tan': (x) => createCall('sec', x),
  'csc cot': (x) => createNegatedCall('csc', x),
  sinh: (x) => createCall('cosh', x),
  cosh: (x) => createCall('sinh', x),
  tanh: (x) => createLogarithm(createCall('cosh', x)),
  coth: (x) => createLogarithm(createCall('sinh', x)),
  sech: (x) => createCall('atan', createCall('sinh', x)),
  csch: (x) => createLogarithm(createCall('tanh', createQuotient(x, 2))),
  'sech^2': (x) => createCall('tanh', x),
  'csch^2': (x) => createNegatedCall('coth', x),
  'sech tanh': (x) => createNegatedCall('sech', x),
  'csch coth': (x) => createNegatedCall('csch', x),
};

const createTableRule = (formula, antiderivative, details) => ({
  name: 'table',
  formula,
  antiderivative,
  children: [],
  ...details,
});

function integrateFunctions(integrand, variable) {
  const factors = getFactors(integrand);
  const isCallOfVariable = (node) => node.type === 'call' && areEqual(node.argument, variable);
  if (!factors.map(getBase).every(isCallOfVariable)) return null;
  const key = factors
    .map((factor) => factor.name ?? `${factor.base.name}^${factor.exponent.key}`)
    .join(' ');
  const createIntegral = FUNCTION_INTEGRALS[key];
  return createIntegral ? createTableRule('function', createIntegral(variable)) : null;
}

function integratePowerOfVariable(exponent, variable) {
  if (areEqual(exponent, MINUS_ONE))
    return createTableRule('reciprocal', createLogarithm(variable));
  const newExponent = createSum(exponent, 1);
  return createTableRule('power', createQuotient(createPower(variable, newExponent), newExponent));
}

/** Integrates 1/(x² ± a²) and 1/√(a² − x²), where the quadratic may have a constant factor. */
function integrateQuadraticForm({ base, exponent }, variable) {
  const isReciprocal = areEqual(exponent, MINUS_ONE);
  if (!isReciprocal && exponent.key !== '-1/2') return null;
  const [constant, linear, leading] = getCoefficientsOfDegree(base, variable, 2) ?? [];
  if (!leading || !areEqual(linear, ZERO)) return null;

  const ratio = divideConstants(constant, leading);
  const isSumOfSquares = getConstantSign(ratio) > 0;
  const radius = createSquareRoot(createAbsoluteValue(ratio));
  const monicBase = createSum(createPower(variable, 2), ratio);
  const standardIntegrand = createPower(
    isReciprocal ? monicBase : createNegation(monicBase),
    exponent,
  );
  const createRule = (formula, scale, standardIntegral) =>
    createTableRule(formula, createQuotient(standardIntegral, scale), {
      radius,
      scale,
      standardIntegrand,
    });
  const argument = createQuotient(variable, radius);

  if (!isReciprocal) {
    if (isSumOfSquares || getConstantSign(leading) > 0) return null;
    const scale = createSquareRoot(createNegation(leading));
    return createRule('arcsine', scale, createCall('asin', argument));
  }
  if (isSumOfSquares) {
    return createRule('arctangent', leading, createQuotient(createCall('atan', argument), radius));
  }
  // With rational roots, a textbook uses partial fractions.
  if (isRationalNode(radius)) return null;
  const quotient = createQuotient(createDifference(variable, radius), createSum(variable, radius));
  const integral = createQuotient(createLogarithm(quotient), createProduct(2, radius));
  return createRule('differenceOfSquares', leading, integral);
}

export function applyTable(integrand, { variable }) {
  if (integrand.isConstant) return createTableRule('constant', createProduct(integrand, variable));
  const base = getBase(integrand);
  const exponent = getExponent(integrand);
  if (areEqual(base, variable) && exponent.isConstant) {
    return integratePowerOfVariable(exponent, variable);
  }
  if (base.isConstant && areEqual(exponent, variable)) {
    return createTableRule('exponential', createQuotient(integrand, createCall('ln', base)));
  }
  if (integrand.type === 'power' && base.type === 'sum') {
    return integrateQuadraticForm(integrand, variable);
  }
  return integrateFunctions(integrand, variable);
}
