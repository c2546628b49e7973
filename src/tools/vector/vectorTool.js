import * as v from 'valibot';

import { defineChoiceInput, defineTextInput } from '../shared/inputSchemas.js';
import { explainVector } from './explainVector.js';
import { AXIS_NAMES, parseVectorInputs } from './parseVectorInputs.js';
import { solveVector } from './solveVector.js';

// A vector always holds three texts, so that z survives a switch to 2D and back.
const componentsInput = v.fallback(
  v.tuple(AXIS_NAMES.map(() => defineTextInput())),
  AXIS_NAMES.map(() => ''),
);

export const vectorTool = {
  inputSchema: v.object({
    dimension: defineChoiceInput([3, 2]),
    u: componentsInput,
    v: componentsInput,
  }),
  inputsKeptOnClear: ['dimension'],
  parseInputs: parseVectorInputs,
  solve: solveVector,
  explain: explainVector,
};
