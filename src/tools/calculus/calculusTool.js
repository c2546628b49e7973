import * as v from 'valibot';

import { defineChoiceInput, defineTextInput } from '../shared/inputSchemas.js';
import { explainCalculus } from './explainCalculus.js';
import { parseCalculusInputs } from './parseCalculusInputs.js';
import { solveCalculus } from './solveCalculus.js';

export const calculusTool = {
  inputSchema: v.object({
    mode: defineChoiceInput(['derivative', 'integral']),
    expression: defineTextInput(),
    evaluationPoint: defineTextInput(),
    lowerBound: defineTextInput(),
    upperBound: defineTextInput(),
    studentAnswer: defineTextInput(),
  }),
  inputsKeptOnClear: ['mode'],
  parseInputs: parseCalculusInputs,
  solve: solveCalculus,
  explain: explainCalculus,
};
