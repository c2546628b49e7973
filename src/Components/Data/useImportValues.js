import { useServices } from '@/hooks/useAppContext';
import { useToolContext } from '@/hooks/useToolContext';
import { truncateTitle } from '@/services/storage/recordSchemas';
import { showToast } from '@/services/toasts';
import { MAX_TEXT_SIZE } from '@/tools/data/dataLimits';
import { describeSizeLimit } from '@/tools/data/describeReading';
import { runTool } from '@/tools/toolRegistry';

const UNREADABLE_CODES = ['textTooLarge', 'tooManyEntries', 'notText'];
const FILE_EXTENSION_PATTERN = /\.\w+$/;

function showRefusal(message) {
  showToast('error', `${message} Nothing was changed.`);
}

/** Returns why `valuesText` must not replace `previousText`, or undefined if it may. */
function findRefusal(valuesText, previousText) {
  const { errors, feedback } = runTool('data', { valuesText });
  // Too many values may fill an empty field, where the user can shorten them.
  const losesValues = feedback.errorCode === 'tooManyValues' && previousText !== '';
  return losesValues || UNREADABLE_CODES.includes(feedback.errorCode)
    ? errors.valuesText
    : undefined;
}

/** Returns the functions that replace the values with a text or a file. */
export function useImportValues() {
  const { pickTextFile } = useServices();
  const { toolStore, editorStore } = useToolContext();

  function replaceValues(valuesText, defaultName = '') {
    const previousState = toolStore.getState();
    const { inputs, setInput, evaluateInputs } = previousState;
    const refusal = findRefusal(valuesText, inputs.valuesText);
    if (refusal) {
      showRefusal(refusal);
      return;
    }

    editorStore.getState().stopEditing();
    setInput('valuesText', valuesText);
    setInput('name', inputs.name || defaultName);
    evaluateInputs();
    if (!valuesText.includes(inputs.valuesText)) {
      const restoreState = () => toolStore.setState(previousState);
      showToast('info', 'Replaced your values', { label: 'Undo', onPress: restoreState });
    }
  }

  async function importFile() {
    const file = await pickTextFile();
    if (!file) return;
    if (file.byteCount > MAX_TEXT_SIZE) {
      showRefusal(describeSizeLimit('That file'));
      return;
    }
    const text = await file.readText();
    if (text.trim() === '') showRefusal('That file is empty.');
    else replaceValues(text, truncateTitle(file.name.replace(FILE_EXTENSION_PATTERN, '')));
  }

  return {
    replaceValues,
    openFile: () =>
      importFile().catch(() =>
        showToast('error', "Couldn't read that file. Save it as CSV (UTF-8) and try again."),
      ),
  };
}
