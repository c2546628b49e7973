import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { IconButton } from '@/Components/Controls/IconButton';
import { SPACING } from '@/theme/dimensions';
import { MAX_CHROME_FONT_SCALE } from '@/theme/typography';

const MIN_FULL_TITLE_WIDTH = 375;
const MAX_SHORT_TITLE_LENGTH = 10;

/** The back button, an optional title, and `children` as trailing actions. */
export function ScreenHeader({ title, children }) {
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < MIN_FULL_TITLE_WIDTH;
  const usesCompactTitle = isNarrow && title?.length > MAX_SHORT_TITLE_LENGTH;
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
      {title && (
        <AppText
          role="heading"
          variant={usesCompactTitle ? 'cardTitle' : 'title'}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1, marginLeft: SPACING.xxs },
});
