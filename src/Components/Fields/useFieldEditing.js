import { useEffect, useRef, useState } from 'react';

import { readSlice, writeSlice } from '@/Components/Fields/textSlice';
import { applyTextEdit } from '@/Components/Keypad/applyTextEdit';
import { useEditorState, useToolContext, useToolInput } from '@/hooks/useToolContext';
import { getInputAtPath } from '@/tools/shared/inputPaths';

const END_OF_TEXT = { start: Infinity, end: Infinity };

/** Connects input `name` to the keypad, and returns the props for its TextField. */
export function useFieldEditing({ name, keypad, variable, slice, onPasteText }) {
  const { toolStore, editorStore } = useToolContext();
  const [fullText = '', setFullText] = useToolInput(name);
  const text = readSlice(fullText, slice);
  const isActive = useEditorState((state) => state.activeField?.name === name);
  const usesSystemKeyboard = useEditorState(
    ({ activeField, layout }) => (activeField?.name === name ? layout : keypad) === 'system',
  );

  const inputRef = useRef(null);
  const containerRef = useRef(null);
  const selectionRef = useRef(END_OF_TEXT);
  // The selection is controlled only from a key press until the user next moves the caret.
  const [forcedSelection, setForcedSelection] = useState();

  // Text that arrives from elsewhere, such as an example, makes the known selection obsolete.
  const typedTextRef = useRef(text);
  useEffect(() => {
    if (text !== typedTextRef.current) selectionRef.current = END_OF_TEXT;
  }, [text]);

  // Registering the field again would stop editing, so its handle reads the slice from a ref.
  const sliceRef = useRef(slice);
  useEffect(() => {
    sliceRef.current = slice;
  }, [slice]);

  useEffect(() => {
    const getFullText = () => getInputAtPath(toolStore.getState().inputs, name) ?? '';
    const getText = () => readSlice(getFullText(), sliceRef.current);
    function selectRange(start, end) {
      selectionRef.current = { start, end };
      setForcedSelection(selectionRef.current);
    }

    return editorStore.getState().registerField(name, {
      containerRef,
      blurInput: () => inputRef.current?.blur(),
      focusInput: () => inputRef.current?.focus(),
      selectAllText: () => selectRange(0, getText().length),
      applyEdit(edit) {
        const edited = applyTextEdit(getText(), selectionRef.current, edit);
        typedTextRef.current = edited.text;
        setFullText(writeSlice(getFullText(), sliceRef.current, edited.text));
        selectRange(edited.caret, edited.caret);
        inputRef.current.focus();
      },
    });
  }, [toolStore, editorStore, name, setFullText]);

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
      typedTextRef.current = nextText;
      const isPaste = nextText.length > text.length + 1;
      const nextFullText = writeSlice(fullText, slice, nextText);
      const isHandled = isPaste && onPasteText?.(nextFullText);
      if (!isHandled) setFullText(nextFullText);
    },
    onSelectionChange({ nativeEvent }) {
      selectionRef.current = nativeEvent.selection;
      setForcedSelection(undefined);
    },
  };
}
