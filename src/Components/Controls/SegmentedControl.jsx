import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { FlatPressable } from '@/Components/Controls/FlatPressable';
import { useColors } from '@/hooks/useColors';
import { useContentWidth } from '@/hooks/useContentWidth';
import { CARD_INSET, PRESS_DEPTHS, RADII, SIZES, SPACING } from '@/theme/dimensions';

/** `options` is a list of `{ value, label }`, and `label` is the group's accessible name. */
export function SegmentedControl({ label, options, value, onChange }) {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.cardBackground, borderColor: colors.border };
  // Segments that would be narrower than a touch target make two even rows.
  const trackWidth = useContentWidth() - CARD_INSET - 2 * SPACING.xs;
  const fitsOneRow = options.length * SIZES.touchTarget <= trackWidth;
  const minWidth = fitsOneRow
    ? SIZES.touchTarget
    : Math.floor(trackWidth / Math.ceil(options.length / 2));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.controlBackground }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <FlatPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, { minWidth }]}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText variant="chip" color={isSelected ? 'accent' : 'textSecondary'}>
                {option.label}
              </AppText>
            </View>
          </FlatPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
  },
  touchTarget: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.xs,
  },
  segment: {
    minHeight: SIZES.chipHeight,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.control - SPACING.xs,
    borderBottomWidth: PRESS_DEPTHS.control,
    borderColor: 'transparent',
  },
});
