import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Card } from '@/Components/Controls/Card';
import { FieldMessage } from '@/Components/Fields/FieldMessage';
import { FieldRow } from '@/Components/Fields/FieldRow';
import { Formula } from '@/Components/Formula/Formula';
import { PlainIconButton } from '@/Components/Graph/PlainIconButton';
import { RangeControls } from '@/Components/Graph/RangeControls';
import { TypePicker } from '@/Components/Graph/TypePicker';
import { useToolState } from '@/hooks/useToolContext';
import { CARD_INSET, SIZES, SPACING } from '@/theme/dimensions';
import { FUNCTION_TYPES } from '@/tools/graph/functionTypes';
import { FORM_ERROR_KEY } from '@/tools/shared/FieldReader';

function GeneralForm({ type }) {
  if (type === 'custom') {
    return (
      <AppText color="textSecondary" style={styles.prompt}>
        Type any function of x.
      </AppText>
    );
  }
  return (
    <Formula
      latex={`y = ${FUNCTION_TYPES[type].generalForm}`}
      size="label"
      inset={CARD_INSET + SIZES.touchTarget}
    />
  );
}

/** The type and the `fieldRows` of the function at `index`, above the range of the plot. */
export function FunctionEditor({ index, type, fieldRows, actions }) {
  const isRemovable = useToolState((state) => state.inputs.functions.length > 1);

  return (
    <Card style={styles.card}>
      <TypePicker
        selectedType={type}
        onChange={(nextType) => actions.changeType(index, nextType)}
      />
      <View style={styles.formRow}>
        <GeneralForm type={type} />
        {isRemovable && (
          <PlainIconButton
            icon="trash-2"
            label="Remove function"
            onPress={() => actions.removeFunction(index)}
          />
        )}
      </View>
      {fieldRows.map((fields) => (
        <FieldRow key={fields[0].name} fields={fields} />
      ))}
      <RangeControls onPlot={actions.plotFunctions} />
      <FieldMessage name={FORM_ERROR_KEY} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  // The row is as tall as its button's touch target, which already leaves a gap above and below.
  formRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.sm,
    marginRight: -SPACING.lg,
    paddingLeft: SPACING.xs,
  },
  prompt: { flex: 1 },
});
