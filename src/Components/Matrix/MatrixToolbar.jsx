import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/Components/Controls/ChipGroup';
import { PasteChip } from '@/Components/Fields/PasteChip';
import { usePasteMatrix } from '@/Components/Matrix/usePasteMatrix';
import { useToolInput } from '@/hooks/useToolContext';
import { showToast } from '@/services/toasts';
import { getMatrixSizes } from '@/tools/matrix/matrixInputs';

const NO_MATRIX_MESSAGE = 'Copy a matrix first, such as [1 2; 3 4] or cells from a spreadsheet.';

/** The size picker and Paste. */
export function MatrixToolbar() {
  const [operation] = useToolInput('operation');
  const [matrixSize, setMatrixSize] = useToolInput('matrixSize');
  const pasteMatrix = usePasteMatrix();
  const options = getMatrixSizes(operation).map((size) => ({
    value: size,
    label: `${size} × ${size}`,
  }));

  function pasteText(text) {
    if (!pasteMatrix(text)) showToast('error', NO_MATRIX_MESSAGE);
  }

  return (
    <View style={styles.toolbar}>
      <ChipGroup
        label="Matrix size"
        options={options}
        value={matrixSize}
        onChange={setMatrixSize}
      />
      <PasteChip onPaste={pasteText} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
