// Titles and examples of the modules and tools. Home reads these without loading any math.
import factor from '@content/factor.json';
import modules from '@content/modules.json';

export const TOOL_CATALOG = { factor };

export const MODULE_CATALOG = modules.map((module) => ({
  ...module,
  tools: Object.values(TOOL_CATALOG).filter((tool) => tool.moduleId === module.id),
}));
