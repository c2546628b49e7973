import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Icon } from '@/Components/Controls/Icon';
import { useColors } from '@/hooks/useColors';
import { RADII, SPACING } from '@/theme/dimensions';

/** A line of information. `children` are optional trailing actions. */
export function Note({ text, background = 'mutedBackground', children }) {
  const colors = useColors();
  return (
    <View style={[styles.note, { backgroundColor: colors[background] }]}>
      <Icon name="info" size="small" color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.key,
  },
  text: { flex: 1 },
});
