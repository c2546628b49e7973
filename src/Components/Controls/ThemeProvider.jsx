import { useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext } from '@/hooks/useColors';
import { createColors } from '@/theme/colors';

/**
 * Provides the color tokens for its subtree. `moduleId` selects the accent and `isStale` greys
 * out the subtree; each is inherited from the enclosing provider when omitted.
 */
export function ThemeProvider({ moduleId, isStale, children }) {
  const parentTheme = useContext(ThemeContext);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const theme = useMemo(() => {
    const options = {
      colorScheme,
      moduleId: moduleId ?? parentTheme.moduleId,
      isStale: isStale ?? parentTheme.isStale,
    };
    return { ...options, colors: createColors(options) };
  }, [colorScheme, moduleId, isStale, parentTheme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
