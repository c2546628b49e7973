import { createStore } from 'zustand';

import { FORM_ERROR_KEY } from '@/tools/shared/FieldReader';
import { getInputAtPath, setInputAtPath } from '@/tools/shared/inputPaths';
import { applyDefaultInputs, getTool, runTool } from '@/tools/toolRegistry';

const INTERNAL_ERROR_OUTCOME = {
  status: 'invalid',
  errors: { [FORM_ERROR_KEY]: "Quadrant couldn't work this one out. Try entering it another way." },
  unfinishedFields: [],
};

// This runs in a timer, where no error boundary applies and an exception would close the app.
function runToolSafely(toolId, inputs, settings) {
  try {
    return runTool(toolId, inputs, settings);
  } catch (error) {
    console.error(error);
    return INTERNAL_ERROR_OUTCOME;
  }
}

/** Returns `inputs` as Clear leaves them: the defaults, and the choices that the tool keeps. */
export function getClearedInputs(toolId, inputs) {
  const keptEntries = getTool(toolId).inputsKeptOnClear.map((name) => [name, inputs[name]]);
  return applyDefaultInputs(toolId, Object.fromEntries(keptEntries));
}

function createToolStore(toolId, settingsStore) {
  return createStore((set, get) => ({
    inputs: applyDefaultInputs(toolId),
    /** Whether the user has changed an input since they were last loaded. */
    hasEdits: false,
    /** What runTool returned for `evaluatedInputs` and `evaluatedSettings`. */
    outcome: { status: 'incomplete' },
    evaluatedInputs: null,
    evaluatedSettings: null,
    /** The last outcome whose status was 'solved'. */
    solution: null,
    /** Whether the errors of half-typed fields are showing. */
    showsUnfinishedErrors: false,
    /** `{ id, inputs, defaultTitle, isReopened }` of the saved calculation behind the inputs. */
    savedSource: null,

    setInput(path, value) {
      const { inputs } = get();
      if (getInputAtPath(inputs, path) === value) return;
      set({ inputs: setInputAtPath(inputs, path, value), hasEdits: true });
    },

    /** Brings the outcome up to date with the inputs and the settings, and returns it. */
    evaluateInputs({ showsUnfinishedErrors = true } = {}) {
      const { inputs, evaluatedInputs, evaluatedSettings, solution } = get();
      const { settings } = settingsStore.getState();
      const isCurrent = inputs === evaluatedInputs && settings === evaluatedSettings;
      const outcome = isCurrent ? get().outcome : runToolSafely(toolId, inputs, settings);
      set({
        outcome,
        evaluatedInputs: inputs,
        evaluatedSettings: settings,
        solution: outcome.status === 'solved' ? outcome : solution,
        showsUnfinishedErrors,
      });
      return outcome;
    },

    /** Replaces all inputs and solves them at once. `savedId` marks them as a reopened record. */
    loadInputs(partialInputs, savedId) {
      const inputs = applyDefaultInputs(toolId, partialInputs);
      set({ inputs, hasEdits: false, solution: null });
      const { title } = get().evaluateInputs();
      set({
        savedSource: savedId
          ? { id: savedId, inputs, defaultTitle: title, isReopened: true }
          : null,
      });
    },
  }));
}

/** Returns the store of one tool. It lives as long as the app, so inputs outlast the screen. */
export function getToolStore({ toolStores, settingsStore }, toolId) {
  if (!toolStores.has(toolId)) toolStores.set(toolId, createToolStore(toolId, settingsStore));
  return toolStores.get(toolId);
}
