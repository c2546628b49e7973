import { isPeriodicCall, listSubexpressions } from '../../math/calculus/points/subexpressions.js';
import { evaluateConstant, getConstantSign } from '../../math/expression/approximateConstant.js';
import { divideConstants } from '../../math/expression/constantArithmetic.js';
import { createQuotient } from '../../math/expression/constructors.js';
import { PI } from '../../math/expression/nodes.js';
import { isTangentPole } from '../../math/graph/analyzeTrigonometric.js';
import { convertFunctionSyntax } from '../../math/graph/convertFunctionSyntax.js';
import { MIN_RELATIVE_SPAN } from '../../math/plotting/viewport.js';
import { getInputAtPath } from '../shared/inputPaths.js';
import { FUNCTION_TYPES } from './functionTypes.js';
import { formatFunction } from './formatFunction.js';

// Within these limits, every feature of the built-in types is an ordinary double.
const MAX_MAGNITUDE = 1e30;
const MIN_MAGNITUDE = 1e-30;
// A 0 may be the start of 0.5, and a 1 the start of 100.
const UNFINISHED = { isUnfinished: true };

export const getParameterField = (index, name) => `functions.${index}.paramTexts.${name}`;
export const getExpressionField = (index) => `functions.${index}.expression`;

/** With `isInDegrees`, `30°` is 30 and not π/6. */
function readNumber(reader, name, label, isInDegrees) {
  const constant = reader.readConstant(name, { label });
  if (!constant) return null;
  const magnitude = Math.abs(evaluateConstant(constant));
  if (magnitude > MAX_MAGNITUDE) return reader.addError(name, `${label} is too large to plot`);
  if (magnitude < MIN_MAGNITUDE && getConstantSign(constant) !== 0) {
    return reader.addError(name, `${label} is too close to 0 to plot`);
  }
  const hasDegreeSign = getInputAtPath(reader.inputs, name).trim().endsWith('°');
  return isInDegrees && hasDegreeSign
    ? divideConstants(constant, createQuotient(PI, 180))
    : constant;
}

/** Returns `[name, message]` for a parameter that leaves no function of the type. */
function findParameterError(type, { a, b, c, k }, angleUnit) {
  const isZero = (constant) => getConstantSign(constant) === 0;
  if (type === 'inverse' && isZero(k)) return ['k', "k can't be 0 in an inverse function"];
  if (type === 'sqrt' && isZero(a)) return ['a', "a can't be 0 in a square root function"];
  if (type === 'tan' && isZero(a)) return ['a', "a can't be 0 in a tangent function"];
  if (type === 'tan' && isZero(b) && isTangentPole(c, angleUnit)) {
    return ['b', "b can't be 0 here, because the tangent of c is undefined"];
  }
  return null;
}

function parseParameters({ type }, index, reader, angleUnit) {
  const { parentParams, isTrigonometric = false } = FUNCTION_TYPES[type];
  const isInDegrees = isTrigonometric && angleUnit === 'deg';
  const entries = Object.keys(parentParams).map((name) => [
    name,
    readNumber(reader, getParameterField(index, name), name, isInDegrees),
  ]);
  if (entries.some(([, value]) => value === null)) return null;

  const parameters = Object.fromEntries(entries);
  reader.limitDigits(Object.values(parameters));
  const [name, message] = findParameterError(type, parameters, angleUnit) ?? [];
  if (message) return reader.addError(getParameterField(index, name), message, UNFINISHED);
  return { parameters, isTrigonometric };
}

function parseCustomFunction(record, index, reader, angleUnit) {
  const parsed = reader.readExpression(getExpressionField(index), { label: 'f(x)' });
  if (!parsed) return null;
  const { syntax, variables } = parsed;
  const expression = convertFunctionSyntax(syntax, angleUnit);
  const isTrigonometric = listSubexpressions(expression).some(isPeriodicCall);
  return { syntax, expression, variable: variables[0], isTrigonometric };
}

function parseRange(reader, isInDegrees) {
  const from = readNumber(reader, 'xMinText', '“from”', isInDegrees);
  const to = readNumber(reader, 'xMaxText', '“to”', isInDegrees);
  if (!from || !to) return null;

  const [xMin, xMax] = [from, to].map(evaluateConstant);
  if (xMin >= xMax)
    return reader.addError('xMaxText', '“to” must be greater than “from”', UNFINISHED);
  if (xMax - xMin < MIN_RELATIVE_SPAN * Math.abs(xMin)) {
    return reader.addError('xMaxText', '“from” and “to” are too close together to plot');
  }
  return { from, to, xMin, xMax };
}

/**
 * Returns `{ functions, xRange }`. A function has its `parameters`, or else a typed `expression`.
 * The feedback holds the `formulas` that could be read, by color, for the function chips.
 */
export function parseGraphInputs(inputs, reader, { angleUnit, decimals }) {
  const definitions = inputs.functions.flatMap((record, index) => {
    const parseFunction = record.type === 'custom' ? parseCustomFunction : parseParameters;
    const parsed = parseFunction(record, index, reader, angleUnit);
    return parsed ? { type: record.type, color: record.color, ...parsed } : [];
  });
  const xRange = parseRange(reader, angleUnit === 'deg');

  const format = { angleUnit, decimals, useDecimals: reader.hasDecimals };
  const functions = definitions.map((definition) => ({
    ...definition,
    latex: formatFunction(definition, format),
  }));
  reader.feedback = {
    formulas: Object.fromEntries(functions.map(({ color, latex }) => [color, latex])),
  };
  return { functions, xRange };
}
