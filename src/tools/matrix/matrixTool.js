import { explainMatrix } from './explainMatrix.js';
import { matrixInputSchema } from './matrixInputs.js';
import { parseMatrixInputs } from './parseMatrixInputs.js';
import { solveMatrix } from './solveMatrix.js';

export const matrixTool = {
  inputSchema: matrixInputSchema,
  inputsKeptOnClear: ['operation', 'matrixSize'],
  parseInputs: parseMatrixInputs,
  solve: solveMatrix,
  explain: explainMatrix,
};
