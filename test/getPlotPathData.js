import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

/** Under Jest, Reanimated keeps the current `d` on the Path component, not on its host view. */
export function getPlotPathData(testId) {
  const path = screen.UNSAFE_getAllByType(Path).find(({ props }) => props.testID === testId);
  return path.props.jestAnimatedProps.value.d;
}
