import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { ModuleArt } from '@/Components/Home/ModuleArt';
import { useColors } from '@/hooks/useColors';
import { useHasLargeText } from '@/hooks/useFontScale';
import { RADII, SPACING } from '@/theme/dimensions';
import { MAX_CHROME_FONT_SCALE } from '@/theme/typography';

export function ModuleBanner({ module }) {
  const colors = useColors();
  const showsArt = !useHasLargeText();
  return (
    <View style={[styles.banner, { backgroundColor: colors.accentBackground }]}>
      <View style={styles.labels}>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {module.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={showsArt && styles.tagline}>
          {module.tagline}
        </AppText>
      </View>
      {showsArt && (
        <View style={styles.art}>
          <ModuleArt moduleId={module.id} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.lg + SPACING.xxs,
    borderRadius: RADII.card,
  },
  labels: { flexShrink: 1, gap: SPACING.xs },
  tagline: { maxWidth: 160 },
  art: { flex: 1, maxWidth: 124, height: 80 },
});
