import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/Components/Controls/Button';
import { Chip } from '@/Components/Controls/Chip';
import { FieldRow } from '@/Components/Fields/FieldRow';
import { RANGE_FIELDS } from '@/Components/Graph/graphFields';
import { useToolState } from '@/hooks/useToolContext';
import { SIZES } from '@/theme/dimensions';

const FULL_TURN_DEGREES = 360;
/** Wide enough for "from −360" and "to 360". On a narrow screen the button wraps instead. */
const FIELD_WIDTHS = [122, 94];

/** Between −10° and 10°, a sine looks like a straight line. */
function selectOffersFullTurn({ solution }) {
  const { xTickUnit, xMin, xMax } = solution?.result ?? {};
  return xTickUnit === 'degree' && !(xMin === -FULL_TURN_DEGREES && xMax === FULL_TURN_DEGREES);
}

/** The x range of the whole plot, and the Plot button. */
export function RangeControls({ onPlot }) {
  const offersFullTurn = useToolState(selectOffersFullTurn);
  const setInput = useToolState((state) => state.setInput);
  const { fontScale } = useWindowDimensions();
  const fields = RANGE_FIELDS.map((field, index) => ({
    ...field,
    style: { flexGrow: 1, flexBasis: FIELD_WIDTHS[index] * fontScale },
  }));

  function plotFullTurn() {
    setInput('xMinText', `−${FULL_TURN_DEGREES}`);
    setInput('xMaxText', `${FULL_TURN_DEGREES}`);
    onPlot();
  }

  return (
    <>
      <FieldRow
        fields={fields}
        trailing={<Button label="Plot" tone="accent" onPress={onPlot} style={styles.button} />}
      />
      {offersFullTurn && (
        <Chip
          icon="maximize-2"
          label="Show −360° to 360°"
          tone="muted"
          onPress={plotFullTurn}
          style={styles.chip}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: SIZES.minFieldWidth },
  chip: { alignSelf: 'flex-start' },
});
