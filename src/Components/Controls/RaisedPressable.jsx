import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TONES } from '@/Components/Controls/tones';
import { useColors } from '@/hooks/useColors';
import { useHaptics } from '@/hooks/useHaptics';
import { BORDER_WIDTHS, DURATIONS_MS, OPACITIES, PRESS_DEPTHS, RADII } from '@/theme/dimensions';

/**
 * The pressable surface of every card, button and key. Its face moves down onto the bottom
 * border with a transform, so the layout around it never changes. `style` positions the whole
 * control and `faceStyle` lays out its content. The haptic waits for the release, because a scroll
 * also starts with a touch, unless `hasImmediateHaptic` is set.
 */
export function RaisedPressable({
  tone = 'neutral',
  radius = RADII.control,
  depth = PRESS_DEPTHS.control,
  disabled = false,
  hasImmediateHaptic = false,
  onPress,
  onPressOut,
  style,
  faceStyle,
  children,
  ...pressableProps
}) {
  const colors = useColors();
  const haptics = useHaptics();
  const faceOffset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: faceOffset.get() }] }));
  const backgroundColor = colors[TONES[tone].background];
  const borderColor = colors[TONES[tone].border];

  function handlePressIn() {
    faceOffset.set(withTiming(depth, { duration: DURATIONS_MS.pressIn }));
    if (hasImmediateHaptic) haptics.playImpact();
  }

  function handlePress(event) {
    if (!hasImmediateHaptic) haptics.playImpact();
    onPress?.(event);
  }

  function handlePressOut(event) {
    faceOffset.set(withTiming(0, { duration: DURATIONS_MS.short }));
    onPressOut?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      // Android otherwise fades each child by itself, and the base shows through the face.
      needsOffscreenAlphaCompositing={disabled}
      onPress={handlePress}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      style={[{ paddingBottom: depth, borderRadius: radius }, disabled && styles.disabled, style]}
      {...pressableProps}
    >
      <View
        style={[styles.base, { top: depth, borderRadius: radius, backgroundColor: borderColor }]}
      />
      <Animated.View
        style={[
          styles.face,
          { borderRadius: radius, backgroundColor, borderColor },
          faceStyle,
          offsetStyle,
        ]}
      >
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  base: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  face: { flexGrow: 1, borderWidth: BORDER_WIDTHS.outline },
  disabled: { opacity: OPACITIES.disabled },
});
