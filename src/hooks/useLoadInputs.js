import { useCallback } from 'react';

import { useStores } from '@/hooks/useAppContext';
import { showToast } from '@/services/toasts';
import { getClearedInputs, getToolStore } from '@/stores/toolStore';

/** A change of tab is an edit too, but it leaves nothing to lose. */
function hasUnsavedText(toolId, { inputs, hasEdits, savedSource }) {
  if (!hasEdits || inputs === savedSource?.inputs) return false;
  return JSON.stringify(inputs) !== JSON.stringify(getClearedInputs(toolId, inputs));
}

/**
 * Returns `loadInputs(toolId, inputs, { savedId, undoMessage })`. If that replaces text which the
 * user typed and has not saved, a toast offers to undo it.
 */
export function useLoadInputs() {
  const stores = useStores();

  return useCallback(
    (toolId, inputs, { savedId, undoMessage = 'Replaced what you had typed' } = {}) => {
      const toolStore = getToolStore(stores, toolId);
      const previousState = toolStore.getState();
      previousState.loadInputs(inputs, savedId);

      if (hasUnsavedText(toolId, previousState)) {
        const restoreState = () => toolStore.setState(previousState);
        showToast('info', undoMessage, { label: 'Undo', onPress: restoreState });
      }
    },
    [stores],
  );
}
