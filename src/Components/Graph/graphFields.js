import { FUNCTION_TYPES } from '@/tools/graph/functionTypes';
import { getExpressionField, getParameterField } from '@/tools/graph/parseGraphInputs';

const MAX_ROW_LENGTH = 3;

// These fields start filled in, so the first key press should replace their text.
const defineNumberField = (name, label, latex) => ({ name, label, latex, selectTextOnFocus: true });

export const RANGE_FIELDS = [
  defineNumberField('xMinText', 'x from', '\\text{from}'),
  defineNumberField('xMaxText', 'x to', '\\text{to}'),
];

/** Returns the Field props of the function at `index`, as one list for each FieldRow. */
export function listFieldRows(type, index) {
  if (type === 'custom') {
    const name = getExpressionField(index);
    return [[{ name, label: 'f(x)', latex: 'f(x)', keypad: 'expression' }]];
  }
  const fields = Object.keys(FUNCTION_TYPES[type].parentParams).map((name) =>
    defineNumberField(getParameterField(index, name), name, name),
  );
  if (fields.length <= MAX_ROW_LENGTH) return [fields];
  const middleIndex = Math.ceil(fields.length / 2);
  return [fields.slice(0, middleIndex), fields.slice(middleIndex)];
}
