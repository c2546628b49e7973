import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Chip } from '@/Components/Controls/Chip';
import { ChipRow } from '@/Components/Controls/ChipRow';
import { useImportValues } from '@/Components/Data/useImportValues';
import { useToolState } from '@/hooks/useToolContext';
import { SIZES, SPACING } from '@/theme/dimensions';

/** The top of the values field: how many values were read, and the two ways to import them. */
export function ValuesHeader() {
  const valueCount = useToolState(({ outcome }) => outcome.feedback?.valueCount ?? 0);
  const { pasteValues, openFile } = useImportValues();

  return (
    <View style={styles.header}>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {valueCount > 0 ? `Values · ${valueCount.toLocaleString('en-US')}\u00a0read` : 'Values'}
      </AppText>
      <ChipRow>
        <Chip icon="clipboard" label="Paste" onPress={pasteValues} />
        <Chip icon="file-text" label="File" aria-label="Open a file" onPress={openFile} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  label: { flexGrow: 1, flexBasis: SIZES.minFieldWidth },
});
