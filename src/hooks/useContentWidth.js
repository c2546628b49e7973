import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/theme/dimensions';

/** Returns the width of a screen's column inside its padding, which is the width of a card. */
export function useContentWidth() {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return Math.min(width - insets.left - insets.right, SIZES.maxContentWidth) - 2 * SPACING.lg;
}
