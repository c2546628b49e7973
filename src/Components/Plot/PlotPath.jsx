import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/**
 * Draws `shapes`, which are in plot coordinates, with the worklet `formatPath`. The path follows
 * `camera` on the UI thread, so its stroke keeps its width during a zoom.
 */
export function PlotPath({ camera, shapes, formatPath, ...pathProps }) {
  const { liveViewport, size } = camera;
  const animatedProps = useAnimatedProps(() => ({
    d: formatPath(shapes, liveViewport.get(), size),
  }));
  return <AnimatedPath animatedProps={animatedProps} fill="none" {...pathProps} />;
}
