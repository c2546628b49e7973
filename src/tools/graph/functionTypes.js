import {
  analyzeInverse,
  analyzeLinear,
  analyzeQuadratic,
  analyzeSquareRoot,
} from '../../math/graph/analyzeAlgebraic.js';
import { analyzeTrigonometric } from '../../math/graph/analyzeTrigonometric.js';

/** One color for each function that can be plotted at once. Each is a key of `colors.series`. */
export const FUNCTION_COLORS = ['orange', 'blue', 'green'];

function defineTrigonometricType(name) {
  return {
    label: name,
    generalForm: `a \\${name}(bx + c) + d`,
    parentParams: { a: 1, b: 1, c: 0, d: 0 },
    isTrigonometric: true,
    analyze: (parameters, angleUnit) => analyzeTrigonometric(name, parameters, angleUnit),
  };
}

/** The keys are stored as a function's `type`. `parentParams` give its parent function. */
export const FUNCTION_TYPES = {
  linear: {
    label: 'Linear',
    generalForm: 'mx + b',
    parentParams: { m: 1, b: 0 },
    analyze: analyzeLinear,
  },
  quadratic: {
    label: 'Quadratic',
    generalForm: 'ax^{2} + bx + c',
    parentParams: { a: 1, b: 0, c: 0 },
    analyze: analyzeQuadratic,
  },
  sin: defineTrigonometricType('sin'),
  cos: defineTrigonometricType('cos'),
  tan: defineTrigonometricType('tan'),
  inverse: {
    label: 'Inverse',
    generalForm: 'k/x',
    parentParams: { k: 1 },
    analyze: analyzeInverse,
  },
  sqrt: {
    label: 'Square root',
    generalForm: 'a \\sqrt{x - h} + k',
    parentParams: { a: 1, h: 0, k: 0 },
    analyze: analyzeSquareRoot,
  },
  custom: { label: 'Custom', generalForm: 'f(x)', parentParams: {} },
};
