import { useRef } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';
import { useToolContext, useToolState } from '@/hooks/useToolContext';
import { truncateTitle } from '@/services/storage/recordSchemas';
import { showWriteError } from '@/services/storage/showWriteError';
import { showToast } from '@/services/toasts';
import { applyDefaultInputs } from '@/tools/toolRegistry';

/** An update keeps a title that the user chose, and renews one that was made from the problem. */
function chooseTitle(outcome, replacedRecord, savedSource) {
  const isRenamed =
    replacedRecord && replacedRecord.title !== truncateTitle(savedSource.defaultTitle ?? '');
  return isRenamed ? replacedRecord.title : outcome.title;
}

/**
 * Returns `isSaved` for the current inputs, the `reopenedRecord` that they came from, and
 * `saveInputs(replacedRecord)`, which saves a new record unless one is given to replace.
 */
export function useSaveCalculation() {
  const { createId } = useServices();
  const { savedStore } = useStores();
  const { toolId, toolStore } = useToolContext();
  const haptics = useHaptics();
  const pendingInputsRef = useRef(null);

  const savedSource = useToolState((state) => state.savedSource);
  const isUnchanged = useToolState((state) => state.inputs === state.savedSource?.inputs);
  const record = useStore(savedStore, ({ calculations }) =>
    calculations.find(({ id }) => id === savedSource?.id),
  );

  async function saveInputs(replacedRecord) {
    const outcome = toolStore.getState().evaluateInputs();
    const { inputs } = toolStore.getState();
    if (outcome.status !== 'solved' || pendingInputsRef.current === inputs) return;

    pendingInputsRef.current = inputs;
    try {
      const id = replacedRecord?.id ?? createId();
      await savedStore.getState().saveCalculation({
        id,
        tool: toolId,
        title: chooseTitle(outcome, replacedRecord, savedSource),
        inputs: applyDefaultInputs(toolId, inputs),
        resultSummary: outcome.summary,
        dataset: outcome.dataset,
      });
      const isReopened = replacedRecord !== undefined;
      toolStore.setState({ savedSource: { id, inputs, defaultTitle: outcome.title, isReopened } });
      haptics.playSuccess();
      showToast('success', replacedRecord ? 'Updated in Saved' : 'Added to Saved');
    } catch (error) {
      showWriteError(error);
    }
    pendingInputsRef.current = null;
  }

  return {
    isSaved: isUnchanged && record !== undefined,
    reopenedRecord: savedSource?.isReopened ? record : undefined,
    saveInputs,
  };
}
