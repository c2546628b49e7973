import * as v from 'valibot';

import { TOOL_CATALOG } from '@/catalog';
import { ANGLE_UNITS, DECIMAL_COUNTS, DEFAULT_SETTINGS } from '@/tools/shared/defaultSettings';

export const MAX_TITLE_LENGTH = 60;

const isPlainObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
const isTimestamp = (value) => typeof value === 'string' && !Number.isNaN(Date.parse(value));

const calculationSchema = v.object({
  id: v.string(),
  tool: v.picklist(Object.keys(TOOL_CATALOG)),
  title: v.string(),
  inputs: v.custom(isPlainObject),
  resultSummary: v.string(),
  createdAt: v.custom(isTimestamp),
});

const datasetSchema = v.object({ id: v.string(), values: v.array(v.number()) });

const settingsSchema = v.object({
  decimals: v.fallback(v.picklist(DECIMAL_COUNTS), DEFAULT_SETTINGS.decimals),
  angleUnit: v.fallback(v.picklist(ANGLE_UNITS), DEFAULT_SETTINGS.angleUnit),
  haptics: v.fallback(v.boolean(), DEFAULT_SETTINGS.haptics),
});

export function isValidCalculation(record) {
  return v.is(calculationSchema, record);
}

export function parseSettings(record) {
  return v.parse(settingsSchema, record);
}

/**
 * Returns the data tool's inputs for a Dataset record, and throws if the record is invalid. The
 * text as typed takes precedence over the numeric fields.
 */
export function parseDatasetInputs(record) {
  v.assert(datasetSchema, record);
  const { name, values, referenceValue, binCount, unit, inputs } = record;
  return { name, valuesText: values.join('\n'), referenceValue, binCount, unit, ...inputs };
}

export function truncateTitle(title) {
  if (title.length <= MAX_TITLE_LENGTH) return title;
  // The cut must not leave half of a surrogate pair.
  return `${title.slice(0, MAX_TITLE_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
