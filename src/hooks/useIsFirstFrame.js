import { useDeferredValue } from 'react';

/** True in a component's first render. Leaving out heavy content then lets its screen open at once. */
export function useIsFirstFrame() {
  return useDeferredValue(false, true);
}
