import { useEffect, useLayoutEffect } from 'react';

import { useSettings } from '@/hooks/useAppContext';

const DEBOUNCE_MS = 250;
const UNFINISHED_ERROR_DELAY_MS = 1000;

/** Keeps a tool store's outcome current: at once for a setting, and debounced for an input. */
export function useToolResult(toolStore) {
  const settings = useSettings();

  useLayoutEffect(() => {
    toolStore.getState().evaluateInputs();
  }, [toolStore, settings]);

  useEffect(() => {
    let timers = [];
    const clearTimers = () => timers.forEach((timer) => clearTimeout(timer));

    const unsubscribe = toolStore.subscribe(({ inputs, evaluateInputs }, previousState) => {
      if (inputs === previousState.inputs) return;
      clearTimers();
      timers = [
        setTimeout(() => evaluateInputs({ showsUnfinishedErrors: false }), DEBOUNCE_MS),
        setTimeout(() => evaluateInputs(), UNFINISHED_ERROR_DELAY_MS),
      ];
    });

    return () => {
      unsubscribe();
      clearTimers();
    };
  }, [toolStore]);
}
