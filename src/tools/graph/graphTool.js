import { explainGraph } from './explainGraph.js';
import { graphInputSchema } from './graphInputSchema.js';
import { parseGraphInputs } from './parseGraphInputs.js';
import { solveGraph } from './solveGraph.js';

export const graphTool = {
  inputSchema: graphInputSchema,
  inputsKeptOnClear: [],
  parseInputs: parseGraphInputs,
  solve: solveGraph,
  explain: explainGraph,
};
