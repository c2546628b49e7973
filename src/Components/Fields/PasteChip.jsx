import { Chip } from '@/Components/Controls/Chip';
import { useServices } from '@/hooks/useAppContext';
import { showToast } from '@/services/toasts';

/** Calls `onPaste` with the clipboard's text, unless that is blank. */
export function PasteChip({ onPaste }) {
  const { clipboard } = useServices();

  function pasteText(text) {
    if (text.trim() === '') showToast('info', 'Nothing to paste. Copy your values first.');
    else onPaste(text);
  }

  function readClipboard() {
    clipboard
      .getText()
      .then(pasteText)
      .catch(() => showToast('error', "Couldn't paste; try again"));
  }

  return <Chip icon="clipboard" label="Paste" onPress={readClipboard} />;
}
