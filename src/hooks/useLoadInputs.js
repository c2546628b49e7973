import { useCallback } from 'react';

import { useStores } from '@/hooks/useAppContext';
import { showToast } from '@/services/toasts';
import { getToolStore } from '@/stores/toolStore';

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

      const isSaved = previousState.inputs === previousState.savedSource?.inputs;
      if (previousState.hasEdits && !isSaved) {
        const restoreState = () => toolStore.setState(previousState);
        showToast('info', undoMessage, { label: 'Undo', onPress: restoreState });
      }
    },
    [stores],
  );
}
