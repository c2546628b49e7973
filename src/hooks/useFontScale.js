import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/typography';

const MAX_REGULAR_FONT_SCALE = 1.15;

/** Returns the factor that text is drawn at: the system's text size, up to `maxFontScale`. */
export function useFontScale(maxFontScale = MAX_FONT_SCALE) {
  return Math.min(useWindowDimensions().fontScale, maxFontScale);
}

/** True if text is large enough that it needs the room of decorations and second columns. */
export function useHasLargeText() {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
