import { useEffect, useRef, useState } from 'react';

import { applyTextEdit } from '@/Components/Keypad/applyTextEdit';
import { useEditorState, useToolContext, useToolInput } from '@/hooks/useToolContext';
import { getInputAtPath } from '@/tools/shared/inputPaths';

const END_OF_TEXT = { start: Infinity, end: Infinity };

/** A TextInput reads `showSoftInputOnFocus` only as it gains focus, so a change refocuses it. */
function useRefocusOnKeyboardChange(inputRef, isActive, usesSystemKeyboard) {
  const previousValueRef = useRef(usesSystemKeyboard);
  useEffect(() => {
    if (isActive && previousValueRef.current !== usesSystemKeyboard) {
      inputRef.current.blur();
      inputRef.current.focus();
    }
    previousValueRef.current = usesSystemKeyboard;
  }, [inputRef, isActive, usesSystemKeyboard]);
}

/** Connects input `name` to the keypad, and returns the props for its TextField. */
export function useFieldEditing({ name, keypad, variable }) {
  const { toolStore, editorStore } = useToolContext();
  const [text = '', setText] = useToolInput(name);
  const isActive = useEditorState((state) => state.activeField?.name === name);
  const usesSystemKeyboard = useEditorState(
    ({ activeField, layout }) => (activeField?.name === name ? layout : keypad) === 'system',
  );

  const inputRef = useRef(null);
  const containerRef = useRef(null);
  const selectionRef = useRef(END_OF_TEXT);
  // The selection is controlled only from a key press until the user next moves the caret.
  const [forcedSelection, setForcedSelection] = useState();
  useRefocusOnKeyboardChange(inputRef, isActive, usesSystemKeyboard);

  useEffect(() => {
    const getText = () => getInputAtPath(toolStore.getState().inputs, name) ?? '';
    function selectRange(start, end) {
      selectionRef.current = { start, end };
      setForcedSelection(selectionRef.current);
    }

    return editorStore.getState().registerField(name, {
      containerRef,
      blurInput: () => inputRef.current?.blur(),
      focusInput() {
        inputRef.current.focus();
        selectRange(0, getText().length);
      },
      applyEdit(edit) {
        const edited = applyTextEdit(getText(), selectionRef.current, edit);
        setText(edited.text);
        selectRange(edited.caret, edited.caret);
        inputRef.current.focus();
      },
    });
  }, [toolStore, editorStore, name, setText]);

  return {
    inputRef,
    containerRef,
    isActive,
    value: text,
    selection: isActive && forcedSelection?.end <= text.length ? forcedSelection : undefined,
    showSoftInputOnFocus: usesSystemKeyboard,
    submitBehavior: 'submit',
    onSubmitEditing: () => editorStore.getState().focusNextField(),
    onFocus: () => editorStore.getState().startEditing({ name, keypad, variable }),
    onBlur: () => setForcedSelection(undefined),
    onChangeText(nextText) {
      setForcedSelection(undefined);
      setText(nextText);
    },
    onSelectionChange({ nativeEvent }) {
      selectionRef.current = nativeEvent.selection;
      setForcedSelection(undefined);
    },
  };
}
