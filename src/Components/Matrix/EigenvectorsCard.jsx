import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Card } from '@/Components/Controls/Card';
import { Formula } from '@/Components/Formula/Formula';
import { useColors } from '@/hooks/useColors';
import { CARD_INSET, RADII, SPACING } from '@/theme/dimensions';

const FORMULA_INSET = CARD_INSET + 2 * SPACING.md;

/** One panel for each distinct eigenvalue. The other operations have no `facts`, and no card. */
export function EigenvectorsCard({ solution }) {
  const colors = useColors();
  const { facts } = solution.answer;
  if (!facts) return null;
  return (
    <Card title="Eigenvectors">
      {facts.map(({ label, expr }, index) => (
        <View key={index} style={[styles.panel, { backgroundColor: colors.mutedBackground }]}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <Formula latex={expr} size="tile" inset={FORMULA_INSET} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xxs, padding: SPACING.md, borderRadius: RADII.key },
});
