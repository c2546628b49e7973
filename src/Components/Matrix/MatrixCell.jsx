import { StyleSheet, useWindowDimensions } from 'react-native';

import { Field } from '@/Components/Fields/Field';
import { usePasteMatrix } from '@/Components/Matrix/usePasteMatrix';
import { useToolInput } from '@/hooks/useToolContext';
import { BORDER_WIDTHS, SPACING } from '@/theme/dimensions';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';

const CHARACTER_WIDTH_EM = 0.58;
const CELL_INSET = 2 * (SPACING.xxs + BORDER_WIDTHS.outline);

/** Long text shrinks to fit `cellWidth`, down to the size of a caption at the default text size. */
function getFontSize(characterCount, cellWidth, fontScale) {
  const fittingSize = (cellWidth - CELL_INSET) / (characterCount * CHARACTER_WIDTH_EM);
  const displayedSize = Math.max(TEXT_STYLES.caption.fontSize, fittingSize);
  return Math.min(TEXT_STYLES.input.fontSize, displayedSize / fontScale);
}

export function MatrixCell({ name, label, width }) {
  const [text] = useToolInput(name);
  const pasteMatrix = usePasteMatrix();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <Field
      name={name}
      label={label}
      onPasteText={pasteMatrix}
      style={[styles.cell, { width }]}
      inputStyle={[styles.input, { fontSize: getFontSize(text.length, width, fontScale) }]}
    />
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', paddingHorizontal: SPACING.xxs },
  input: { textAlign: 'center' },
});
