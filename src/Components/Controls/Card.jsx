import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { useColors } from '@/hooks/useColors';
import { BORDER_WIDTHS, RADII, SPACING } from '@/theme/dimensions';

export function Card({ title, style, children, ...viewProps }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.cardBackground, borderColor: colors.border },
        style,
      ]}
      {...viewProps}
    >
      {title && (
        <AppText role="heading" variant="section">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: BORDER_WIDTHS.outline,
    borderRadius: RADII.card,
  },
});
