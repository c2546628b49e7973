import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Formula } from '@/Components/Formula/Formula';

/** The value of a `{ label, expr, unit, text }` fact: its formula, its sentence, or both. */
export function FactValue({ fact, ...formulaProps }) {
  return (
    <View style={styles.value}>
      {Boolean(fact.expr) && <Formula latex={fact.expr} suffix={fact.unit} {...formulaProps} />}
      {Boolean(fact.text) && <AppText>{fact.text}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '100%' },
});
