import * as v from 'valibot';

import { defineChoiceInput, defineTextInput } from '../shared/inputSchemas.js';
import { formatCsv } from './dataCsv.js';
import { explainData } from './explainData.js';
import { parseDataInputs } from './parseDataInputs.js';
import { ALL_COLUMNS } from './reader/chooseColumn.js';
import { solveData } from './solveData.js';

export const dataTool = {
  inputSchema: v.object({
    name: defineTextInput(),
    valuesText: defineTextInput(),
    referenceValue: defineTextInput(),
    binCount: defineTextInput(),
    unit: defineTextInput(),
    commaRole: defineChoiceInput(['auto', 'decimal', 'grouping', 'separator']),
    // 'auto', ALL_COLUMNS, or the zero-based index of a table's column.
    column: v.fallback(v.union([v.number(), v.literal(ALL_COLUMNS)]), 'auto'),
  }),
  inputsKeptOnClear: [],
  parseInputs: parseDataInputs,
  solve: solveData,
  explain: explainData,
  formatCsv,
};
