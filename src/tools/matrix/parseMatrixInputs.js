import {
  E,
  areEqual,
  buildSumNode,
  collectNodes,
  isRationalNode,
} from '../../math/expression/nodes.js';
import { mapMatrix } from '../../math/matrix/matrices.js';
import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import { EIGENVALUE_SIZE_MESSAGE, getCellFields, getMatrixSizes } from './matrixInputs.js';
import { encloseMatrix } from './matrixLatex.js';

// The time of exact elimination grows with the size and with the square of the digit count.
const MAX_DIGIT_COUNTS_BY_SIZE = { 2: 400, 3: 600, 4: 1000 };
// Each distinct function call and power is evaluated to high precision. That takes about five
// times as long for an inverse function or a fractional power as for a sine.
const MAX_FUNCTION_COUNT = 16;
const MAX_SLOW_FUNCTION_COUNT = 6;

function isFunction({ type }) {
  return type === 'call' || type === 'power';
}

function isSlowFunction({ type, name, base, exponent }) {
  if (type === 'call') return name.startsWith('a');
  if (type !== 'power' || areEqual(base, E)) return false;
  return !isRationalNode(exponent) || exponent.value.d > 2n;
}

/** Returns the message for the limit that `entries` exceed, or null. */
function describeExceededLimit(entries) {
  const countDistinctNodes = (predicate) => collectNodes(buildSumNode(entries), predicate).length;

  if (countDistinctNodes(isFunction) > MAX_FUNCTION_COUNT) {
    return `A matrix can have at most ${MAX_FUNCTION_COUNT} different functions, roots and powers`;
  }
  if (countDistinctNodes(isSlowFunction) > MAX_SLOW_FUNCTION_COUNT) {
    return `A matrix can have at most ${MAX_SLOW_FUNCTION_COUNT} different inverse functions and fractional powers, apart from square roots`;
  }
  return null;
}

/** Moves the reading of a cell out of `reader`, because the grid shows one for the whole matrix. */
function readCell({ name, label }, reader) {
  const entry = reader.readConstant(name, { label });
  const reading = reader.readings[name];
  delete reader.readings[name];
  return { entry, reading };
}

/**
 * Returns the `operation`, the constant nodes of A or [A | b] as `entries`, their LaTeX as typed as
 * `typedEntries`, and `hasDecimals`.
 */
export function parseMatrixInputs(inputs, reader) {
  const { operation, matrixSize } = inputs;
  if (!getMatrixSizes(operation).includes(matrixSize)) {
    return reader.addError('matrixSize', EIGENVALUE_SIZE_MESSAGE);
  }

  const cells = mapMatrix(getCellFields(inputs), (field) => readCell(field, reader));
  const entries = mapMatrix(cells, ({ entry }) => entry);
  reader.limitDigits(entries.flat(), MAX_DIGIT_COUNTS_BY_SIZE[matrixSize]);
  const limitMessage = describeExceededLimit(entries.flat().filter(Boolean));
  if (limitMessage) return reader.addError('cells', limitMessage);

  const typedEntries = mapMatrix(cells, ({ entry, reading }) => {
    if (!entry) return '\\ldots';
    return reading ?? formatLatex(entry, { useDecimals: reader.hasDecimals });
  });
  if (cells.flat().some(({ reading }) => reading)) {
    reader.readings.cells = encloseMatrix(typedEntries);
  }
  return { operation, entries, typedEntries, hasDecimals: reader.hasDecimals };
}
