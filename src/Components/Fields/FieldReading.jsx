import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Formula } from '@/Components/Formula/Formula';
import { SPACING } from '@/theme/dimensions';

/** Typesets how a field's text was read. `inset` is the width that a surrounding card takes. */
export function FieldReading({ latex, label, inset = 0 }) {
  return (
    <View style={styles.reading}>
      <AppText variant="caption" color="textSecondary">
        {label ? `${label} read as` : 'Read as'}
      </AppText>
      <Formula latex={latex} size="label" color="textSecondary" inset={inset + 2 * SPACING.xs} />
    </View>
  );
}

const styles = StyleSheet.create({
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
