import { Text as SvgText } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { FONT_FAMILIES } from '@/theme/typography';

/** Centered text that stays in one position in a drawing. `font` is a key of FONT_FAMILIES. */
export function ChartText({ font = 'body', ...textProps }) {
  const colors = useColors();
  return (
    <SvgText
      textAnchor="middle"
      fontFamily={FONT_FAMILIES[font]}
      fill={colors.textSecondary}
      {...textProps}
    />
  );
}
