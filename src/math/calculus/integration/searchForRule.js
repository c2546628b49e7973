import { createSymbol } from '../../expression/nodes.js';
import { isWorkLimitExceeded, recordWork } from '../../expression/workLimit.js';
import { catchMathError } from '../../MathError.js';
import { listTechniques } from './techniqueOrder.js';

const MAX_DEPTH = 30;
const MAX_NESTED_SUBSTITUTION_COUNT = 5;
// A derived integral that is this much longer than the original one is not getting easier.
const MAX_KEY_GROWTH = 600;
const KEY_LENGTH_PER_MATCHING_WORK_UNIT = 8;

// Each list has a letter for every nested substitution, whichever letter the problem uses.
const LETTERS = {
  general: ['u', 'w', 't', 'z', 's', 'r', 'y'],
  angle: ['θ', 't', 's', 'r', 'y', 'z', 'w'],
  halfAngleTangent: ['t', 'z', 's', 'r', 'y', 'w', 'u'],
};

function applyFirstTechnique(integrand, search) {
  for (const applyTechnique of listTechniques(integrand)) {
    const { value: rule } = catchMathError(() => {
      recordWork(integrand.key.length / KEY_LENGTH_PER_MATCHING_WORK_UNIT);
      return applyTechnique(integrand, search);
    });
    if (rule) return { ...rule, integrand, variable: search.variable };
    if (isWorkLimitExceeded()) break;
  }
  return null;
}

/**
 * Returns what a technique may use: its `variable`, `createVariable(kind)` for an unused letter,
 * and `integrate(integrand, newVariable?)` for the integrals that it reduces to.
 */
function createSearch(state, variables, depth) {
  const isUnused = (letter) => variables.every(({ name }) => name !== letter);
  return {
    variable: variables[variables.length - 1],
    createVariable: (kind = 'general') => createSymbol(LETTERS[kind].find(isUnused)),
    integrate: (integrand, newVariable) =>
      findRule(integrand, state, newVariable ? [...variables, newVariable] : variables, depth + 1),
  };
}

function findRule(integrand, state, variables, depth) {
  const key = `${variables.map(({ name }) => name)}:${integrand.key}`;
  if (state.rulesByKey.has(key)) return state.rulesByKey.get(key);
  const isWithinBounds =
    depth <= MAX_DEPTH &&
    variables.length - 1 <= MAX_NESTED_SUBSTITUTION_COUNT &&
    integrand.key.length <= state.maxKeyLength;
  if (!isWithinBounds) return null;

  // While an integral is in progress its entry is null, so a rewrite that leads back to it fails.
  state.rulesByKey.set(key, null);
  const rule = applyFirstTechnique(integrand, createSearch(state, variables, depth));
  state.rulesByKey.set(key, rule);
  return rule;
}

/** Searches depth first for a rule record whose leaves are all table integrals, or returns null. */
export function searchForRule(integrand, variable) {
  const state = { rulesByKey: new Map(), maxKeyLength: integrand.key.length + MAX_KEY_GROWTH };
  return findRule(integrand, state, [variable], 0);
}
