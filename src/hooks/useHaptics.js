import { useMemo } from 'react';

import { useServices, useStores } from '@/hooks/useAppContext';

/** Returns the haptics service, muted while the haptics setting is off. */
export function useHaptics() {
  const { haptics } = useServices();
  const { settingsStore } = useStores();

  return useMemo(() => {
    const playIfEnabled = (play) => {
      if (settingsStore.getState().settings.haptics) play();
    };
    return {
      playImpact: () => playIfEnabled(haptics.playImpact),
      playSuccess: () => playIfEnabled(haptics.playSuccess),
    };
  }, [haptics, settingsStore]);
}
