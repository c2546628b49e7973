import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/Components/Controls/AppText';
import { useColors } from '@/hooks/useColors';
import { clampValue, projectX, projectY } from '@/math/plotting/viewport';
import { RADII, SPACING } from '@/theme/dimensions';
import { MAX_CHROME_FONT_SCALE } from '@/theme/typography';

const AXIS_GAP = SPACING.xs + SPACING.xxs;

/**
 * The label of the tick at `value` on `axis` ('x' or 'y'), in a box of `width` by `height`. It sits
 * beside its axis, or at the nearest edge while the axis is out of view.
 */
export const TickLabel = memo(function TickLabel({ camera, axis, value, label, width, height }) {
  const colors = useColors();
  const { liveViewport, size } = camera;

  const positionStyle = useAnimatedStyle(() => {
    const viewport = liveViewport.get();
    const maxLeft = size.width - width;
    const maxTop = size.height - height;
    const left =
      axis === 'x'
        ? projectX(value, viewport, size) - width / 2
        : clampValue(projectX(0, viewport, size) - width - AXIS_GAP, 0, maxLeft - AXIS_GAP);
    const top =
      axis === 'y'
        ? projectY(value, viewport, size) - height / 2
        : clampValue(projectY(0, viewport, size) + AXIS_GAP, AXIS_GAP, maxTop - AXIS_GAP / 2);
    const isVisible = left >= 0 && left <= maxLeft && top >= 0 && top <= maxTop;
    return {
      opacity: isVisible ? 1 : 0,
      transform: [{ translateX: isVisible ? left : 0 }, { translateY: isVisible ? top : 0 }],
    };
  });

  return (
    <Animated.View style={[styles.box, styles[axis], { width }, positionStyle]}>
      <AppText
        variant="plotLabel"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={[styles.text, { backgroundColor: colors.plotLabelBackground }]}
      >
        {label}
      </AppText>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  box: { position: 'absolute', top: 0, left: 0 },
  text: { paddingHorizontal: SPACING.xxs, borderRadius: RADII.badge },
  x: { alignItems: 'center' },
  y: { alignItems: 'flex-end' },
});
