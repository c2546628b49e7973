import { createContext, useContext } from 'react';

import { DEFAULT_MODULE_ID } from '@/theme/colors';

export const ThemeContext = createContext({ moduleId: DEFAULT_MODULE_ID, isStale: false });

/** Returns the color tokens of the nearest ThemeProvider. */
export function useColors() {
  return useContext(ThemeContext).colors;
}
