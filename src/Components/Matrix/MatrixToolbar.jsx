import { StyleSheet, View } from 'react-native';

import { Chip } from '@/Components/Controls/Chip';
import { ChipRow } from '@/Components/Controls/ChipRow';
import { usePasteMatrix } from '@/Components/Matrix/usePasteMatrix';
import { useServices } from '@/hooks/useAppContext';
import { useToolInput } from '@/hooks/useToolContext';
import { showToast } from '@/services/toasts';
import { getMatrixSizes } from '@/tools/matrix/matrixInputs';

const NO_MATRIX_MESSAGE = 'Copy a matrix first, such as [1 2; 3 4] or cells from a spreadsheet.';

function PasteChip() {
  const { clipboard } = useServices();
  const pasteMatrix = usePasteMatrix();

  function pasteClipboardText(text) {
    if (!pasteMatrix(text)) showToast('error', NO_MATRIX_MESSAGE);
  }

  function readClipboard() {
    clipboard
      .getText()
      .then(pasteClipboardText, () => showToast('error', "Couldn't paste; try again"));
  }

  return <Chip icon="clipboard" label="Paste" onPress={readClipboard} />;
}

/** The size picker and Paste. */
export function MatrixToolbar() {
  const [operation] = useToolInput('operation');
  const [matrixSize, setMatrixSize] = useToolInput('matrixSize');
  return (
    <View style={styles.toolbar}>
      <ChipRow label="Matrix size">
        {getMatrixSizes(operation).map((size) => (
          <Chip
            key={size}
            label={`${size} × ${size}`}
            isSelected={size === matrixSize}
            onPress={() => setMatrixSize(size)}
          />
        ))}
      </ChipRow>
      <PasteChip />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
