import { useRef, useState } from 'react';

import { ErrorMessage } from '@/Components/Controls/ErrorMessage';
import { TextField } from '@/Components/Controls/TextField';
import { Dialog } from '@/Components/Overlays/Dialog';
import { MAX_TITLE_LENGTH } from '@/services/storage/recordSchemas';

export function RenameDialog({ initialTitle, onRename, onClose }) {
  const inputRef = useRef(null);
  const [text, setText] = useState(initialTitle);
  const [hasFocused, setHasFocused] = useState(false);
  const title = text.trim();
  const isValid = title.length > 0 && title.length <= MAX_TITLE_LENGTH;

  function submitTitle() {
    if (!isValid) return;
    onClose();
    onRename(title);
  }

  return (
    <Dialog
      title="Rename"
      actions={[
        { label: 'Rename', tone: 'accent', disabled: !isValid, onPress: () => onRename(title) },
      ]}
      onClose={onClose}
      // On Android, autoFocus inside a Modal does not open the keyboard.
      onShow={() => inputRef.current?.focus()}
    >
      <TextField
        isActive
        // While this is set, Android selects again at the next layout, which follows a key press.
        selectTextOnFocus={!hasFocused}
        inputRef={inputRef}
        aria-label="Name"
        enterKeyHint="done"
        isInvalid={!isValid}
        value={text}
        onChangeText={setText}
        onFocus={() => setHasFocused(true)}
        onSubmitEditing={submitTitle}
      />
      {!isValid && <ErrorMessage message={`A name has 1 to ${MAX_TITLE_LENGTH} characters`} />}
    </Dialog>
  );
}
