import { approximateConstant } from '../../math/expression/approximateConstant.js';
import { convertToNumber } from '../../math/numbers/rational.js';
import { MAX_BIN_COUNT, MIN_BIN_COUNT } from '../../math/statistics/histogram.js';
import { FieldReader } from '../shared/FieldReader.js';
import { splitCsvSummary } from './dataCsv.js';
import { describeReading, describeReadingError } from './describeReading.js';
import { readValues } from './reader/readValues.js';

/** The `binCount` input for ⌈√n⌉ bins. Unlike a blank one, it overrides a pasted CSV. */
export const AUTO_BIN_COUNT = 'auto';

// A lone minus sign has no values, and "5.2 cm 5.1 c" has two units.
const UNFINISHED_ERROR_CODES = ['noValues', 'mixedUnits'];

function readReference(reader) {
  const constant = reader.readConstant('referenceValue', { label: 'Reference', isOptional: true });
  const reference = constant && approximateConstant(constant);
  // A Dataset stores the reference as a double.
  if (reference && !Number.isFinite(convertToNumber(reference))) {
    return reader.addError('referenceValue', 'Reference is too large');
  }
  return reference;
}

function readBinCount(reader) {
  const limits = { min: MIN_BIN_COUNT, max: MAX_BIN_COUNT };
  return reader.readInteger('binCount', { ...limits, label: 'The bin count', isOptional: true });
}

/**
 * Returns `{ name, unit, values, reference, binCount }`. A blank field takes what the
 * text itself states, and `feedback.impliedInputs` reports that to the screen.
 */
export function parseDataInputs(inputs, reader) {
  const { valuesText, csvInputs } = splitCsvSummary(inputs.valuesText);
  const reading = readValues(valuesText, inputs);
  const impliedInputs = { ...csvInputs, unit: reading.unit ?? csvInputs.unit };
  reader.feedback = { ...describeReading(reading, inputs), impliedInputs };

  if (reading.error) {
    const isUnfinished = UNFINISHED_ERROR_CODES.includes(reading.error.code);
    reader.addError('valuesText', describeReadingError(reading), { isUnfinished });
  }
  if (reading.values.length === 0) reader.isIncomplete = true;

  const csvReader = new FieldReader(csvInputs);
  return {
    name: inputs.name.trim() || impliedInputs.name || '',
    unit: inputs.unit.trim() || impliedInputs.unit || undefined,
    values: reading.values,
    reference: readReference(reader) ?? readReference(csvReader),
    binCount:
      inputs.binCount === AUTO_BIN_COUNT ? null : (readBinCount(reader) ?? readBinCount(csvReader)),
  };
}
