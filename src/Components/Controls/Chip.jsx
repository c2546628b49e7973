import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { FlatPressable } from '@/Components/Controls/FlatPressable';
import { Icon } from '@/Components/Controls/Icon';
import { TONES } from '@/Components/Controls/tones';
import { useColors } from '@/hooks/useColors';
import { BORDER_WIDTHS, RADII, SIZES, SPACING } from '@/theme/dimensions';

/**
 * A pill with an optional `icon`, then `label` or `children`. Passing `isSelected` makes it a
 * radio button. The pill is shorter than the touch target around it.
 */
export function Chip({
  label,
  icon,
  isSelected,
  tone = isSelected ? 'selected' : 'neutral',
  maxFontScale,
  style,
  children,
  ...pressableProps
}) {
  const colors = useColors();
  const { background, border, text } = TONES[tone];

  return (
    <FlatPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      style={[styles.touchTarget, style]}
      {...pressableProps}
    >
      <View
        style={[styles.pill, { backgroundColor: colors[background], borderColor: colors[border] }]}
      >
        {icon && <Icon name={icon} size="small" color={text} />}
        {label !== undefined && (
          <AppText
            variant="chip"
            color={text}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
        {children}
      </View>
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', paddingVertical: (SIZES.touchTarget - SIZES.chipHeight) / 2 },
  pill: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.chipHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
    borderWidth: BORDER_WIDTHS.outline,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
