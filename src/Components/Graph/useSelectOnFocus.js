import { useEffect } from 'react';

import { useToolContext } from '@/hooks/useToolContext';

/**
 * Selects the text of a number field as it gains focus, because these fields start filled in.
 * TextInput's `selectTextOnFocus` is unsuitable: on Android it selects again at the next layout,
 * which can come after the first key press.
 */
export function useSelectOnFocus() {
  const { editorStore } = useToolContext();

  useEffect(() => {
    let frameId = null;
    const unsubscribe = editorStore.subscribe(({ activeField, getActiveHandle }, previousState) => {
      if (activeField === previousState.activeField || activeField?.keypad !== 'number') return;
      // The tap that focused the field also sets its caret, just after the focus event.
      frameId = requestAnimationFrame(() => getActiveHandle()?.selectAllText());
    });
    return () => {
      unsubscribe();
      cancelAnimationFrame(frameId);
    };
  }, [editorStore]);
}
