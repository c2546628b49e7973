import { hasEmptyDomain } from '../../math/calculus/points/hasEmptyDomain.js';
import { createExactPoint, createNumericPoint } from '../../math/calculus/points/points.js';
import { ZERO, areEqual, createSymbol } from '../../math/expression/nodes.js';
import { normalizeSigns } from '../../math/parser/normalizeText.js';
import { removeOperator } from './removeOperator.js';

const INFINITY_PATTERN = /^([+-]?) *(∞|inf|infinity|oo)$/i;
const INLINE_BOUNDS_PATTERN = /∫ *([_^₋₀-₉]|from)/;
// Points are also used as doubles, with room left for their squares and differences.
const MAX_POINT_MAGNITUDE = 1e100;

function readPoint(reader, name, label) {
  const node = reader.readConstant(name, { label, isOptional: true });
  // The answer typesets the point.
  delete reader.readings[name];
  if (!node) return null;
  const point = createExactPoint(node);
  const magnitude = Math.abs(point.value);
  if (magnitude > MAX_POINT_MAGNITUDE) return reader.addError(name, `${label} is too large`);
  if (magnitude < 1 / MAX_POINT_MAGNITUDE && !areEqual(node, ZERO)) {
    return reader.addError(name, `${label} is too close to 0`);
  }
  return point;
}

function readBound(reader, name, label) {
  const match = INFINITY_PATTERN.exec(normalizeSigns(reader.inputs[name]).trim());
  if (!match) return readPoint(reader, name, label);
  return createNumericPoint(match[1] === '-' ? -Infinity : Infinity);
}

function readBounds(reader) {
  const lowerBound = readBound(reader, 'lowerBound', 'a');
  const upperBound = readBound(reader, 'upperBound', 'b');
  if (lowerBound && !lowerBound.node && lowerBound.value === upperBound?.value) {
    reader.addError('upperBound', "a and b can't be the same infinity");
  }
  // The answer typesets the integrand as it was read.
  delete reader.readings.expression;
  return { lowerBound, upperBound };
}

/** Returns the result of parseExpression with its one `variable`, or null. */
function readFunction(reader, { mode, expression }) {
  const { text, letter } = removeOperator(expression, mode);
  if (mode === 'integral' && INLINE_BOUNDS_PATTERN.test(expression)) {
    return reader.addError('expression', 'Type the bounds in the fields for a and b');
  }
  const parsed = reader.readExpression('expression', { label: 'The function', text });
  if (!parsed) return null;

  const variable = parsed.variables[0] ?? createSymbol(letter ?? 'x');
  if (letter && letter.toLowerCase() !== variable.name.toLowerCase()) {
    return reader.addError('expression', `“d${letter}” doesn't match the letter ${variable.name}`);
  }
  if (hasEmptyDomain(parsed.typedExpression, variable)) {
    const message = 'Outside domain: the function is not defined on any interval';
    return reader.addError('expression', message, { isUnfinished: true });
  }
  return { ...parsed, variable };
}

/** Returns the parsed function, with `point`, or `lowerBound` and `upperBound`, each null if blank. */
export function parseCalculusInputs(inputs, reader) {
  const { mode, studentAnswer } = inputs;
  const parsed = readFunction(reader, inputs);
  const points =
    mode === 'derivative'
      ? { point: readPoint(reader, 'evaluationPoint', 'The point') }
      : readBounds(reader);
  return { ...parsed, ...points, mode, studentAnswer };
}
