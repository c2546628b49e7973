import { useEffect } from 'react';

import { useToolContext } from '@/hooks/useToolContext';

/** Calls `onLoad` each time that an example, a paste or Clear replaces all of the tool's inputs. */
export function useInputsLoadedEffect(onLoad) {
  const { toolStore } = useToolContext();
  useEffect(
    () =>
      toolStore.subscribe(({ inputs, hasEdits }, previousState) => {
        if (inputs !== previousState.inputs && !hasEdits) onLoad();
      }),
    [toolStore, onLoad],
  );
}
