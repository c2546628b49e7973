import * as v from 'valibot';

import { defineChoiceInput, defineTextInput } from '../shared/inputSchemas.js';
import { explainSequence } from './explainSequence.js';
import { parseSequenceInputs } from './parseSequenceInputs.js';
import { solveSequence } from './solveSequence.js';

export const sequenceTool = {
  inputSchema: v.object({
    mode: defineChoiceInput(['arithmetic', 'geometric', 'custom']),
    firstTerm: defineTextInput(),
    commonDifference: defineTextInput(),
    commonRatio: defineTextInput(),
    termCount: defineTextInput(),
    customForm: defineChoiceInput(['list', 'formula']),
    termsText: defineTextInput(),
    termFormula: defineTextInput(),
    firstIndex: defineTextInput('1'),
    lastIndex: defineTextInput(),
  }),
  inputsKeptOnClear: ['mode', 'customForm'],
  parseInputs: parseSequenceInputs,
  solve: solveSequence,
  explain: explainSequence,
};
