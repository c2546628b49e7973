import { createContext, useCallback, useContext } from 'react';
import { useStore } from 'zustand';

import { getInputAtPath } from '@/tools/shared/inputPaths';

/** Holds `{ toolId, toolStore, editorStore, answerRef }` for one tool screen. */
export const ToolContext = createContext(null);

export function useToolContext() {
  return useContext(ToolContext);
}

export function useToolState(selector) {
  return useStore(useToolContext().toolStore, selector);
}

export function useEditorState(selector) {
  return useStore(useToolContext().editorStore, selector);
}

/** Returns `[value, setValue]` for the input at `path`. Other inputs cause no render. */
export function useToolInput(path) {
  const value = useToolState((state) => getInputAtPath(state.inputs, path));
  const setInput = useToolState((state) => state.setInput);
  return [value, useCallback((nextValue) => setInput(path, nextValue), [setInput, path])];
}

/** Returns the message to show for field `name`, if any. */
export function useFieldError(name) {
  return useToolState(({ outcome, showsUnfinishedErrors }) => {
    const isWithheld = !showsUnfinishedErrors && outcome.unfinishedFields?.includes(name);
    return isWithheld ? undefined : outcome.errors?.[name];
  });
}

/** Returns the last valid `solution`, and `isStale` if the current inputs have none. */
export function useSolution() {
  const solution = useToolState((state) => state.solution);
  const isStale = useToolState((state) => state.outcome.status !== 'solved');
  return { solution, isStale };
}
