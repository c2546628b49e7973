import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/typography';

/** Returns the factor that text is drawn at: the system's text size, up to `maxFontScale`. */
export function useFontScale(maxFontScale = MAX_FONT_SCALE) {
  return Math.min(useWindowDimensions().fontScale, maxFontScale);
}
