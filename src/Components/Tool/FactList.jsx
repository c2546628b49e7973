import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { FactValue } from '@/Components/Tool/FactValue';
import { useColors } from '@/hooks/useColors';
import { BORDER_WIDTHS, SPACING } from '@/theme/dimensions';

/** Rows of a label and its value, for use inside a card. */
export function FactList({ facts }) {
  const colors = useColors();
  return (
    <View style={styles.list}>
      {facts.map((fact, index) => (
        <View
          key={index}
          style={[styles.row, index > 0 && styles.divided, { borderColor: colors.border }]}
        >
          <AppText color="textSecondary" style={styles.label}>
            {fact.label}
          </AppText>
          <FactValue fact={fact} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xxs,
  },
  divided: { paddingTop: SPACING.sm, borderTopWidth: BORDER_WIDTHS.divider },
  label: { maxWidth: '100%' },
});
