import { StyleSheet } from 'react-native';

import { Button } from '@/Components/Controls/Button';
import { FieldRow } from '@/Components/Fields/FieldRow';
import { RANGE_FIELDS } from '@/Components/Graph/graphFields';
import { useFontScale } from '@/hooks/useFontScale';
import { SIZES } from '@/theme/dimensions';

/** Wide enough for "from −360" and "to 360". On a narrow screen the button wraps instead. */
const FIELD_WIDTHS = [122, 94];

/** The x range of the whole plot, and the Plot button. */
export function RangeControls({ onPlot }) {
  const fontScale = useFontScale();
  const fields = RANGE_FIELDS.map((field, index) => ({
    ...field,
    style: { flexGrow: 1, flexBasis: FIELD_WIDTHS[index] * fontScale },
  }));

  const plotButton = <Button label="Plot" tone="accent" onPress={onPlot} style={styles.button} />;
  return <FieldRow fields={fields} trailing={plotButton} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: SIZES.minFieldWidth },
});
