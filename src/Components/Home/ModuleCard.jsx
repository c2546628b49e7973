import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { RaisedPressable } from '@/Components/Controls/RaisedPressable';
import { ModuleArt } from '@/Components/Home/ModuleArt';
import { useColors } from '@/hooks/useColors';
import { useHasLargeText } from '@/hooks/useFontScale';
import { BORDER_WIDTHS, PRESS_DEPTHS, RADII, SPACING } from '@/theme/dimensions';

const BANNER_RADIUS = RADII.moduleCard - BORDER_WIDTHS.outline;

export function ModuleCard({ module, onPress }) {
  const colors = useColors();
  const hasTwoColumns = !useHasLargeText();

  return (
    <RaisedPressable
      aria-label={`${module.title}. ${module.summary}`}
      tone="outlined"
      radius={RADII.moduleCard}
      depth={PRESS_DEPTHS.card}
      onPress={onPress}
      style={{ flexGrow: 1, flexBasis: hasTwoColumns ? '40%' : '100%' }}
    >
      <View style={[styles.banner, { backgroundColor: colors.accentBackground }]}>
        <ModuleArt moduleId={module.id} />
      </View>
      <View style={styles.labels}>
        <AppText variant="cardTitle">{module.title}</AppText>
        <AppText variant="caption" color="textSecondary" style={styles.summary}>
          {module.summary}
        </AppText>
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: 92,
    padding: SPACING.sm,
    borderTopLeftRadius: BANNER_RADIUS,
    borderTopRightRadius: BANNER_RADIUS,
  },
  labels: { minHeight: 84, gap: SPACING.xxs, padding: SPACING.md, paddingRight: SPACING.xs },
  summary: { marginRight: SPACING.sm },
});
