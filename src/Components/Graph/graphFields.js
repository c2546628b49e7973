import { FUNCTION_TYPES } from '@/tools/graph/functionTypes';
import { getExpressionField, getParameterField } from '@/tools/graph/parseGraphInputs';

const MAX_ROW_LENGTH = 3;

export const RANGE_FIELDS = [
  { name: 'xMinText', label: 'x from', latex: '\\text{from}' },
  { name: 'xMaxText', label: 'x to', latex: '\\text{to}' },
];

/** Returns the Field props of the function at `index`, as one list for each FieldRow. */
export function listFieldRows(type, index) {
  if (type === 'custom') {
    const name = getExpressionField(index);
    return [[{ name, label: 'f(x)', latex: 'f(x)', keypad: 'expression' }]];
  }
  const fields = Object.keys(FUNCTION_TYPES[type].parentParams).map((name) => ({
    name: getParameterField(index, name),
    label: name,
    latex: name,
  }));
  if (fields.length <= MAX_ROW_LENGTH) return [fields];
  const middleIndex = Math.ceil(fields.length / 2);
  return [fields.slice(0, middleIndex), fields.slice(middleIndex)];
}
