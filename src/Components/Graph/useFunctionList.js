import { createContext, useMemo, useState } from 'react';

import { useInputsLoadedEffect } from '@/hooks/useInputsLoadedEffect';
import { useToolContext, useToolState } from '@/hooks/useToolContext';
import { FUNCTION_COLORS, FUNCTION_TYPES } from '@/tools/graph/functionTypes';
import { completeFunction } from '@/tools/graph/graphInputSchema';

/** The color of the function whose fields, facts and steps are showing. */
export const SelectedColorContext = createContext(null);

/** A second y = x would hide the first, so an added function has a type that is not plotted yet. */
function chooseNextType(functions) {
  return Object.keys(FUNCTION_TYPES).find((type) =>
    functions.every((record) => record.type !== type),
  );
}

/**
 * Returns the `selectedIndex` in `inputs.functions`, the `actions` that change the list, and
 * `fitCount`, which rises each time that the plot should return to its fitted view.
 */
export function useFunctionList() {
  const { toolStore, editorStore } = useToolContext();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [fitCount, setFitCount] = useState(0);
  const functionCount = useToolState((state) => state.inputs.functions.length);

  const actions = useMemo(() => {
    const getFunctions = () => toolStore.getState().inputs.functions;
    const requestFit = () => setFitCount((count) => count + 1);

    function selectFunction(index) {
      editorStore.getState().stopEditing();
      setRequestedIndex(index);
    }

    // Field errors are stored by index, so a changed list is evaluated without the debounce.
    function replaceFunctions(functions, selectedIndex) {
      selectFunction(selectedIndex);
      toolStore.getState().setInput('functions', functions);
      toolStore.getState().evaluateInputs();
    }

    return {
      selectFunction,
      resetView() {
        setRequestedIndex(0);
        requestFit();
      },
      addFunction() {
        const functions = getFunctions();
        const color = FUNCTION_COLORS.find((name) =>
          functions.every((record) => record.color !== name),
        );
        replaceFunctions(
          [...functions, completeFunction({ type: chooseNextType(functions), color })],
          functions.length,
        );
      },
      removeFunction(removedIndex) {
        const functions = getFunctions().filter((record, index) => index !== removedIndex);
        replaceFunctions(functions, Math.max(0, removedIndex - 1));
      },
      changeType(changedIndex, type) {
        const functions = getFunctions().map((record, index) =>
          index === changedIndex
            ? completeFunction({ ...record, type, params: {}, paramTexts: {} })
            : record,
        );
        replaceFunctions(functions, changedIndex);
        requestFit();
      },
      plotFunctions() {
        editorStore.getState().stopEditing();
        if (toolStore.getState().evaluateInputs().status === 'solved') requestFit();
      },
    };
  }, [toolStore, editorStore]);

  useInputsLoadedEffect(actions.resetView);

  return { selectedIndex: Math.min(requestedIndex, functionCount - 1), fitCount, actions };
}
