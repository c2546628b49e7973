import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Icon } from '@/Components/Controls/Icon';
import { IconBadge } from '@/Components/Controls/IconBadge';
import { useHasLargeText } from '@/hooks/useFontScale';
import { SPACING } from '@/theme/dimensions';

/** The first row of a card that opens a screen. `badge` holds the props of its IconBadge. */
export function CardHeading({ badge, title, subtitle }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      {!hasLargeText && <IconBadge {...badge} />}
      <View style={styles.labels}>
        <AppText variant="section">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});
