import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Field } from '@/Components/Fields/Field';
import { FieldMessage } from '@/Components/Fields/FieldMessage';
import { SIZES, SPACING } from '@/theme/dimensions';

/**
 * Fields of equal width, with their messages underneath. `fields` holds the props of each Field.
 * `leading` and `trailing` join the row. With large text, the row wraps.
 */
export function FieldRow({ fields, leading, trailing }) {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexBasis: SIZES.minFieldWidth * fontScale };

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {leading}
        {fields.map((field) => (
          <Field key={field.name} style={fieldStyle} {...field} />
        ))}
        {trailing}
      </View>
      {fields.map(({ name, label }) => (
        <FieldMessage key={name} name={name} label={fields.length > 1 ? label : undefined} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
