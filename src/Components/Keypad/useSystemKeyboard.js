import { useEffect, useRef } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useToolContext } from '@/hooks/useToolContext';

// Android runs a focus command before it applies the props of the same frame.
const REFOCUS_DELAY_MS = 50;

/** Switches the edited field between the keypad and the system keyboard. */
export function useSystemKeyboard(isRequested) {
  const { editorStore } = useToolContext();
  const wasRequestedRef = useRef(isRequested);

  // Android opens its keyboard only on a focus command, and closes it only on a blur command.
  useEffect(() => {
    if (wasRequestedRef.current === isRequested) return undefined;
    wasRequestedRef.current = isRequested;
    const { activeField, getActiveHandle } = editorStore.getState();
    // A field without a keypad has already opened the keyboard by gaining focus.
    if (activeField?.keypad === 'system') return undefined;
    getActiveHandle()?.blurInput();
    const timer = setTimeout(() => getActiveHandle()?.focusInput(), REFOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [editorStore, isRequested]);

  // Android's back button closes the keyboard with no blur event and no back press.
  useEffect(() => {
    if (!isRequested || Platform.OS !== 'android') return undefined;
    const { stopEditing } = editorStore.getState();
    const subscription = Keyboard.addListener('keyboardDidHide', stopEditing);
    return () => subscription.remove();
  }, [editorStore, isRequested]);
}
