import { useEffect, useRef } from 'react';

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
    const { getActiveHandle } = editorStore.getState();
    getActiveHandle()?.blurInput();
    const timer = setTimeout(() => getActiveHandle()?.focusInput(), REFOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [editorStore, isRequested]);
}
