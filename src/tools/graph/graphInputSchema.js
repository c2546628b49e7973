// The stored inputs: `{ functions, xMinText, xMaxText }`. Each function is the record
// `{ type, params, color, xMin, xMax }`, plus its text as typed in `paramTexts` and `expression`.
// The text decides: the numbers are derived from it, and are read only where it is missing.
import * as v from 'valibot';

import { estimateConstant } from '../../math/expression/estimateConstant.js';
import { catchMathError } from '../../math/MathError.js';
import { FieldReader } from '../shared/FieldReader.js';
import { defineChoiceInput, defineTextInput } from '../shared/inputSchemas.js';
import { FUNCTION_COLORS, FUNCTION_TYPES } from './functionTypes.js';

const DEFAULT_RANGE_TEXTS = { xMin: '−10', xMax: '10' };

const optionalText = defineTextInput(null);
const optionalTexts = v.fallback(v.record(v.string(), optionalText), {});

const functionSchema = v.object({
  type: defineChoiceInput(Object.keys(FUNCTION_TYPES)),
  params: optionalTexts,
  paramTexts: optionalTexts,
  expression: defineTextInput(),
  color: optionalText,
  xMin: optionalText,
  xMax: optionalText,
});

/** Returns null for text that is not a finite number. */
function evaluateText(text) {
  const constant = catchMathError(() => new FieldReader({ text }).readConstant('text')).value;
  const value = constant ? estimateConstant(constant).value : NaN;
  return Number.isFinite(value) ? value : null;
}

/** Returns a complete function record. A missing parameter takes its parent function's value. */
export function completeFunction({ type, color, params = {}, paramTexts = {}, expression = '' }) {
  const textEntries = Object.entries(FUNCTION_TYPES[type].parentParams).map(([name, value]) => [
    name,
    paramTexts[name] ?? params[name] ?? String(value),
  ]);
  return {
    type,
    color,
    params: Object.fromEntries(textEntries.map(([name, text]) => [name, evaluateText(text)])),
    paramTexts: Object.fromEntries(textEntries),
    expression,
  };
}

/** A color identifies its function on the screen, so each must be known and used once. */
function chooseColors(functions) {
  const colors = functions.map(({ color }) => color);
  const knownColors = new Set(colors.filter((color) => FUNCTION_COLORS.includes(color)));
  return knownColors.size === functions.length ? colors : FUNCTION_COLORS;
}

function completeInputs(inputs) {
  const functions = inputs.functions.slice(0, FUNCTION_COLORS.length);
  const colors = chooseColors(functions);
  const xMinText = inputs.xMinText ?? functions[0].xMin ?? DEFAULT_RANGE_TEXTS.xMin;
  const xMaxText = inputs.xMaxText ?? functions[0].xMax ?? DEFAULT_RANGE_TEXTS.xMax;
  const range = { xMin: evaluateText(xMinText), xMax: evaluateText(xMaxText) };
  return {
    functions: functions.map((record, index) => ({
      ...completeFunction({ ...record, color: colors[index] }),
      ...range,
    })),
    xMinText,
    xMaxText,
  };
}

export const graphInputSchema = v.pipe(
  v.object({
    functions: v.fallback(v.pipe(v.array(functionSchema), v.nonEmpty()), [{ type: 'linear' }]),
    xMinText: optionalText,
    xMaxText: optionalText,
  }),
  v.transform(completeInputs),
);
