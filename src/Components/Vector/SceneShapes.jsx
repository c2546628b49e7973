// The parts of the 3D view. Each projects its points through the `camera` shared value on the UI
// thread, so a rotation causes no React render.
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { AppText } from '@/Components/Controls/AppText';
import { formatArrowPath, formatSegmentPath, getLabelPosition } from '@/math/vector/arrowGeometry';
import { projectPoint } from '@/math/vector/camera';
import { FONT_FAMILIES, MAX_CHROME_FONT_SCALE } from '@/theme/typography';

const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 32;
// A label such as u × v is wider than a letter, so it stands further from its tip horizontally.
const WIDE_LABEL_OFFSET_FACTOR = 2;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** `segments` is a list of `{ from, to }` points. */
export function SceneSegments({ camera, frame, segments, ...pathProps }) {
  const animatedProps = useAnimatedProps(() => {
    const angles = camera.get();
    const paths = segments.map(({ from, to }) =>
      formatSegmentPath(projectPoint(from, angles, frame), projectPoint(to, angles, frame)),
    );
    return { d: paths.join('') };
  });
  return <AnimatedPath animatedProps={animatedProps} fill="none" {...pathProps} />;
}

export function SceneArrow({ camera, frame, tip, ...pathProps }) {
  const animatedProps = useAnimatedProps(() => ({
    d: formatArrowPath(frame.center, projectPoint(tip, camera.get(), frame)),
  }));
  return <AnimatedPath animatedProps={animatedProps} {...pathProps} />;
}

/** A view, because the native x and y of SVG text are lists, which Reanimated does not animate. */
export function SceneLabel({ camera, frame, tip, text, color, offsetAngle = 0 }) {
  const xOffsetFactor = text.length > 1 ? WIDE_LABEL_OFFSET_FACTOR : 1;
  const positionStyle = useAnimatedStyle(() => {
    const anchor = projectPoint(tip, camera.get(), frame);
    const { x, y } = getLabelPosition(frame.center, anchor, offsetAngle);
    const translateX = anchor.x + (x - anchor.x) * xOffsetFactor;
    return { transform: [{ translateX }, { translateY: y }] };
  });

  return (
    <Animated.View style={[styles.label, positionStyle]}>
      <AppText
        variant="summary"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={[styles.labelText, { color }]}
      >
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: -LABEL_HEIGHT / 2,
    left: -LABEL_WIDTH / 2,
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
  },
  labelText: { fontFamily: FONT_FAMILIES.mathItalic, textAlign: 'center' },
});
