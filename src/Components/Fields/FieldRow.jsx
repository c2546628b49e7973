import { StyleSheet, View } from 'react-native';

import { Field } from '@/Components/Fields/Field';
import { FieldMessage } from '@/Components/Fields/FieldMessage';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useFontScale } from '@/hooks/useFontScale';
import { SIZES, SPACING } from '@/theme/dimensions';

/** A narrower field gives some of its padding to its text. */
const MIN_PADDED_WIDTH = 105;

/**
 * Fields of equal width, with their messages underneath. `fields` holds the props of each Field.
 * `leading` and `trailing` join the row. With large text, the row wraps beside `leading`.
 */
export function FieldRow({ fields, leading, trailing }) {
  const fontScale = useFontScale();
  const isCompact = useContentWidth() / fields.length < MIN_PADDED_WIDTH;
  const fieldStyle = [
    { flexGrow: 1, flexBasis: SIZES.minFieldWidth * fontScale },
    isCompact && styles.compactField,
  ];

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {leading}
        <View style={[styles.row, styles.wrapping]}>
          {fields.map((field) => (
            <Field key={field.name} style={fieldStyle} {...field} />
          ))}
          {trailing}
        </View>
      </View>
      {fields.map(({ name, label }) => (
        <FieldMessage key={name} name={name} label={fields.length > 1 ? label : undefined} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrapping: { flex: 1, flexWrap: 'wrap' },
  compactField: { paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
});
