import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Formula } from '@/Components/Formula/Formula';
import { resolvePlotColor } from '@/Components/Plot/plotColors';
import { useColors } from '@/hooks/useColors';
import { clampValue, projectX, projectY } from '@/math/plotting/viewport';
import { RADII, SPACING } from '@/theme/dimensions';
import { MAX_CHROME_FONT_SCALE } from '@/theme/typography';

const DOT_SIZE = 14;
/** Keeps the label clear of the finger that is on the point. */
const LABEL_GAP = SPACING.xl;
const EDGE_MARGIN = SPACING.xs;

/** Returns the screen position of `x`, `y`, or null if it is out of view. */
function locatePoint(x, y, viewport, size) {
  'worklet';
  const isInView =
    x >= viewport.xMin && x <= viewport.xMax && y >= viewport.yMin && y <= viewport.yMax;
  return isInView ? { left: projectX(x, viewport, size), top: projectY(y, viewport, size) } : null;
}

/** Highlights the selected `point`, and shows `latex` above it, or below it near the top edge. */
export function PointCallout({ camera, point, latex }) {
  const colors = useColors();
  const [{ width, height }, setLabelLayout] = useState({ width: 0, height: 0 });
  const { liveViewport, size } = camera;
  const { x, y, color } = point;

  const dotStyle = useAnimatedStyle(() => {
    const position = locatePoint(x, y, liveViewport.get(), size);
    if (!position) return { opacity: 0 };
    return { opacity: 1, transform: [{ translateX: position.left }, { translateY: position.top }] };
  });
  const labelStyle = useAnimatedStyle(() => {
    const position = locatePoint(x, y, liveViewport.get(), size);
    if (!position || width === 0) return { opacity: 0 };
    const maxLeft = size.width - width - EDGE_MARGIN;
    const translateX = clampValue(position.left - width / 2, EDGE_MARGIN, maxLeft);
    const topAbove = position.top - LABEL_GAP - height;
    const translateY = topAbove >= EDGE_MARGIN ? topAbove : position.top + LABEL_GAP;
    return { opacity: 1, transform: [{ translateX }, { translateY }] };
  });

  return (
    <>
      <Animated.View
        style={[styles.dot, { backgroundColor: resolvePlotColor(colors, color) }, dotStyle]}
      />
      <Animated.View
        testID="plot-callout"
        onLayout={({ nativeEvent }) => setLabelLayout(nativeEvent.layout)}
        style={[styles.label, { backgroundColor: colors.textPrimary }, labelStyle]}
      >
        <Formula
          latex={latex}
          size="chip"
          color="cardBackground"
          maxFontScale={MAX_CHROME_FONT_SCALE}
        />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADII.badge,
    pointerEvents: 'none',
  },
});
