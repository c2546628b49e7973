import { Text } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';

/** `variant` is a key of TEXT_STYLES, and `color` is the name of a color token. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
