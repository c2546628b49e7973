import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { IconButton } from '@/Components/Controls/IconButton';
import { SPACING } from '@/theme/dimensions';
import { MAX_CHROME_FONT_SCALE } from '@/theme/typography';

/** The back button, an optional title, and `children` as trailing actions. */
export function ScreenHeader({ title, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
      {title && (
        <AppText
          role="heading"
          variant="title"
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
