import { useLoadInputs } from '@/hooks/useLoadInputs';
import { useToolContext } from '@/hooks/useToolContext';
import { showToast } from '@/services/toasts';
import { getPastedInputs } from '@/tools/matrix/getPastedInputs';
import { parseMatrixText } from '@/tools/matrix/parseMatrixText';

/** Returns `pasteMatrix(text)`, which fills the grid, and returns false if `text` is no matrix. */
export function usePasteMatrix() {
  const { toolId, toolStore, editorStore } = useToolContext();
  const loadInputs = useLoadInputs();

  return function pasteMatrix(text) {
    const rows = parseMatrixText(text);
    if (!rows) return false;
    const { inputs, error } = getPastedInputs(toolStore.getState().inputs, rows);
    if (error) {
      showToast('error', error);
    } else {
      editorStore.getState().stopEditing();
      loadInputs(toolId, inputs);
    }
    return true;
  };
}
