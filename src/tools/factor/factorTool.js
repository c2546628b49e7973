import * as v from 'valibot';

import { defineChoiceInput, defineTextInput } from '../shared/inputSchemas.js';
import { explainFactor } from './explainFactor.js';
import { parseFactorInputs } from './parseFactorInputs.js';
import { solveFactor } from './solveFactor.js';

export const factorTool = {
  inputSchema: v.object({
    mode: defineChoiceInput(['coefficients', 'expression']),
    a: defineTextInput(),
    b: defineTextInput(),
    c: defineTextInput(),
    expression: defineTextInput(),
    studentAnswer: defineTextInput(),
  }),
  inputsKeptOnClear: ['mode'],
  parseInputs: parseFactorInputs,
  solve: solveFactor,
  explain: explainFactor,
};
