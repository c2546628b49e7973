import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { ErrorMessage } from '@/Components/Controls/ErrorMessage';
import { Formula } from '@/Components/Formula/Formula';
import { useFieldError, useToolState } from '@/hooks/useToolContext';
import { SPACING } from '@/theme/dimensions';

/** Shows the error of field `name`, or else how its text was read. */
export function FieldMessage({ name, label }) {
  const error = useFieldError(name);
  const reading = useToolState((state) => state.outcome.readings?.[name]);
  if (error) return <ErrorMessage message={error} />;
  if (!reading) return null;

  return (
    <View style={styles.reading}>
      <AppText variant="caption" color="textSecondary">
        {label ? `${label} read as` : 'Read as'}
      </AppText>
      <Formula latex={reading} size="label" color="textSecondary" inset={2 * SPACING.xs} />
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
