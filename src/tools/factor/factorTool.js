import * as v from 'valibot';

import { defineChoiceInput, defineTextInput } from '../shared/inputSchemas.js';
import { checkFactorization } from './checkFactorization.js';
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
  parseInputs: (inputs, reader) => ({
    ...parseFactorInputs(inputs, reader),
    studentAnswer: inputs.studentAnswer,
  }),
  solve: solveFactor,
  explain: (problem, result, format) => ({
    ...explainFactor(problem, result, format),
    variableName: problem.variable.name,
    answerCheck: checkFactorization(problem, result, format),
  }),
};
