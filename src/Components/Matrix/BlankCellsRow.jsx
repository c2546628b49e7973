import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Chip } from '@/Components/Controls/Chip';
import { useToolContext, useToolState } from '@/hooks/useToolContext';
import { SPACING } from '@/theme/dimensions';
import { getInputAtPath } from '@/tools/shared/inputPaths';

function getBlankFieldNames(inputs, fieldNames) {
  return fieldNames.filter((name) => getInputAtPath(inputs, name).trim() === '');
}

/** Counts the blank cells among `fieldNames`, and offers to fill them with 0. */
export function BlankCellsRow({ fieldNames }) {
  const { toolStore, editorStore } = useToolContext();
  const blankCount = useToolState(({ inputs }) => getBlankFieldNames(inputs, fieldNames).length);
  if (blankCount === 0) return null;

  function fillBlankCells() {
    const { inputs, setInput } = toolStore.getState();
    editorStore.getState().stopEditing();
    for (const name of getBlankFieldNames(inputs, fieldNames)) setInput(name, '0');
  }

  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={styles.count}>
        {blankCount === 1 ? '1 cell is blank' : `${blankCount} cells are blank`}
      </AppText>
      <Chip label="Fill with 0" onPress={fillBlankCells} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginVertical: -SPACING.xs },
  count: { flex: 1, paddingHorizontal: SPACING.xs },
});
