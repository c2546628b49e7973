// Titles and examples of the modules and tools. Home reads these without loading any math.
import calculus from '@content/calculus.json';
import data from '@content/data.json';
import factor from '@content/factor.json';
import graph from '@content/graph.json';
import matrix from '@content/matrix.json';
import sequence from '@content/sequence.json';
import vector from '@content/vector.json';
import modules from '@content/modules.json';

export const TOOL_CATALOG = { factor, graph, sequence, vector, matrix, calculus, data };

export const MODULE_CATALOG = modules.map((module) => ({
  ...module,
  tools: Object.values(TOOL_CATALOG).filter((tool) => tool.moduleId === module.id),
}));
