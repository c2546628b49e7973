import { useState } from 'react';

import { useFontScale } from '@/hooks/useFontScale';
import { TEXT_STYLES } from '@/theme/typography';

/** The width of a digit, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

/**
 * Returns the `fontSize` at which `text` fits the input that `onLayout` measures. Text is never
 * drawn smaller than a caption at the default text size.
 */
export function useFittedFontSize(text) {
  const fontScale = useFontScale();
  const [width, setWidth] = useState(Infinity);
  const fittingSize = width / (Math.max(text.length, 1) * CHARACTER_WIDTH_RATIO);
  const drawnSize = Math.max(TEXT_STYLES.caption.fontSize, Math.floor(fittingSize));
  return {
    fontSize: Math.min(TEXT_STYLES.input.fontSize, drawnSize / fontScale),
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
  };
}
