import * as v from 'valibot';

import { catchMathError } from '../math/MathError.js';
import { calculusTool } from './calculus/calculusTool.js';
import { dataTool } from './data/dataTool.js';
import { factorTool } from './factor/factorTool.js';
import { graphTool } from './graph/graphTool.js';
import { matrixTool } from './matrix/matrixTool.js';
import { sequenceTool } from './sequence/sequenceTool.js';
import { vectorTool } from './vector/vectorTool.js';
import { DEFAULT_SETTINGS } from './shared/defaultSettings.js';
import { describeError } from './shared/describeError.js';
import { FORM_ERROR_KEY, FieldReader } from './shared/FieldReader.js';

const TOOLS = {
  factor: factorTool,
  graph: graphTool,
  sequence: sequenceTool,
  vector: vectorTool,
  matrix: matrixTool,
  calculus: calculusTool,
  data: dataTool,
};

export function getTool(toolId) {
  if (!(toolId in TOOLS)) throw new Error(`Unknown toolId "${toolId}"`);
  return TOOLS[toolId];
}

/** Returns `inputs` merged over the tool's default inputs. */
export function applyDefaultInputs(toolId, inputs = {}) {
  return v.parse(getTool(toolId).inputSchema, inputs);
}

function solveProblem(tool, reader, settings) {
  const problem = tool.parseInputs(reader.inputs, reader, settings);
  if (reader.isIncomplete || Object.keys(reader.errors).length > 0) return null;

  const result = tool.solve(problem, settings);
  const { decimals, angleUnit } = settings;
  const format = { decimals, angleUnit, useDecimals: reader.hasDecimals };
  return { result, ...tool.explain(problem, result, format) };
}

/**
 * Runs a tool on the text as typed. Pure and synchronous. The outcome's `status` is 'incomplete',
 * 'invalid' or 'solved'; docs/architecture.md lists the other properties.
 */
export function runTool(toolId, inputs, settings) {
  const reader = new FieldReader(applyDefaultInputs(toolId, inputs));
  const { value: solution, error } = catchMathError(() =>
    solveProblem(getTool(toolId), reader, { ...DEFAULT_SETTINGS, ...settings }),
  );
  if (error) reader.addError(FORM_ERROR_KEY, describeError(error, 'This problem'));

  const { errors, unfinishedFields, readings, feedback } = reader;
  const fieldData = {
    ...(Object.keys(readings).length > 0 && { readings }),
    ...(feedback && { feedback }),
  };
  if (Object.keys(errors).length > 0) {
    return { status: 'invalid', errors, unfinishedFields, ...fieldData };
  }
  return { status: solution ? 'solved' : 'incomplete', ...solution, ...fieldData };
}
