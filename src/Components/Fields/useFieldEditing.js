import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { readSlice, writeSlice } from '@/Components/Fields/textSlice';
import { applyTextEdit } from '@/Components/Keypad/applyTextEdit';
import { useEditorState, useToolContext, useToolInput } from '@/hooks/useToolContext';
import { getInputAtPath } from '@/tools/shared/inputPaths';

const END_OF_TEXT = { start: Infinity, end: Infinity };
// A native input reports its selection asynchronously, so the report of a focus or of an earlier key
// press can arrive after a later key press. A browser reports at once.
const SELECTION_LATENCY_MS = Platform.OS === 'web' ? 0 : 200;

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
  const forcedAtRef = useRef(0);

  // Text that arrives from elsewhere, such as an example, makes the known selection obsolete.
  const typedTextRef = useRef(text);
  useEffect(() => {
    if (text !== typedTextRef.current) selectionRef.current = END_OF_TEXT;
  }, [text]);

  // Registering the field again would stop editing, so its handle reads the options from a ref.
  const optionsRef = useRef(null);
  useEffect(() => {
    optionsRef.current = { slice, field: { name, keypad, variable } };
  }, [slice, name, keypad, variable]);

  useEffect(() => {
    const getFullText = () => getInputAtPath(toolStore.getState().inputs, name) ?? '';
    const getText = () => readSlice(getFullText(), optionsRef.current.slice);
    function selectRange(start, end) {
      selectionRef.current = { start, end };
      forcedAtRef.current = performance.now();
      setForcedSelection(selectionRef.current);
    }

    return editorStore.getState().registerField(name, {
      containerRef,
      blurInput: () => inputRef.current?.blur(),
      focusInput() {
        // The focus event can arrive after the next key press, which must reach this field.
        editorStore.getState().startEditing(optionsRef.current.field);
        inputRef.current?.focus();
      },
      selectRange,
      selectAllText: () => selectRange(0, getText().length),
      applyEdit(edit) {
        const edited = applyTextEdit(getText(), selectionRef.current, edit);
        typedTextRef.current = edited.text;
        setFullText(writeSlice(getFullText(), optionsRef.current.slice, edited.text));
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
      if (forcedSelection && performance.now() - forcedAtRef.current < SELECTION_LATENCY_MS) return;
      selectionRef.current = nativeEvent.selection;
      setForcedSelection(undefined);
    },
  };
}
