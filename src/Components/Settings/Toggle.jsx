import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FlatPressable } from '@/Components/Controls/FlatPressable';
import { useColors } from '@/hooks/useColors';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '@/theme/dimensions';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

export function Toggle({ label, value, onChange }) {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.short }) },
    ],
  }));

  return (
    <FlatPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.inputBorder }]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.textOnAccent }, thumbStyle]}
        />
      </View>
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { height: SIZES.touchTarget, justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
