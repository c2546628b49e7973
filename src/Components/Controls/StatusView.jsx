import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Button } from '@/Components/Controls/Button';
import { Icon } from '@/Components/Controls/Icon';
import { ScreenScrollView } from '@/Components/Controls/ScreenScrollView';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { BORDER_WIDTHS, PRESS_DEPTHS, RADII, SIZES, SPACING } from '@/theme/dimensions';

const ILLUSTRATION_SIZE = 2 * SIZES.iconBadge;

/** Fills a screen that has nothing else to show, and offers the next `action`. */
export function StatusView({ icon, message, detail, action }) {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <ScreenScrollView>
      <View style={styles.container}>
        <View
          style={[
            styles.illustration,
            { backgroundColor: colors.accentBackground, borderColor: colors.accent },
          ]}
        >
          <Icon name={icon} size="large" color="accent" />
        </View>
        <AppText variant="status" style={styles.text}>
          {message}
        </AppText>
        {detail && (
          <AppText color="textSecondary" style={styles.text}>
            {detail}
          </AppText>
        )}
        <Button tone="accent" style={styles.button} {...action} />
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: ILLUSTRATION_SIZE,
  },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTHS.outline,
    borderBottomWidth: BORDER_WIDTHS.outline + PRESS_DEPTHS.card,
    borderRadius: RADII.moduleCard,
    transform: [{ rotate: '-6deg' }],
  },
  text: { textAlign: 'center' },
  button: { minWidth: 2 * ILLUSTRATION_SIZE },
});
