import { StyleSheet, View } from 'react-native';

import { Field } from '@/Components/Fields/Field';
import { usePasteMatrix } from '@/Components/Matrix/usePasteMatrix';
import { useColors } from '@/hooks/useColors';
import { useContentWidth } from '@/hooks/useContentWidth';
import { BORDER_WIDTHS, SIZES, SPACING } from '@/theme/dimensions';

/** The gaps narrow where the columns would otherwise be narrower than an ordinary field. */
function getGridMetrics(contentWidth, columnCount, isAugmented) {
  const isCompact = contentWidth / columnCount <= SIZES.minFieldWidth;
  const gap = isCompact ? SPACING.xs : SPACING.sm;
  const padding = gap + SPACING.xs;
  const dividerWidth = isAugmented ? BORDER_WIDTHS.outline + gap : 0;
  const totalCellWidth = contentWidth - 2 * padding - (columnCount - 1) * gap - dividerWidth;
  return { gap, padding, cellWidth: totalCellWidth / columnCount };
}

/** The cells between tall brackets. A column past the square block is b, behind a bar. */
export function MatrixGrid({ fieldRows }) {
  const colors = useColors();
  const pasteMatrix = usePasteMatrix();
  const matrixSize = fieldRows.length;
  const columnCount = fieldRows[0].length;
  const isAugmented = columnCount > matrixSize;
  const { gap, padding, cellWidth } = getGridMetrics(useContentWidth(), columnCount, isAugmented);
  const bracketStyle = [styles.bracket, { width: padding, borderColor: colors.textPrimary }];
  const renderCell = ({ name, label }) => (
    <Field
      key={name}
      isCentered
      name={name}
      label={label}
      onPasteText={pasteMatrix}
      style={[styles.cell, { width: cellWidth }]}
    />
  );

  return (
    <View style={[styles.grid, { gap, paddingHorizontal: padding }]}>
      <View style={[bracketStyle, styles.openingBracket]} />
      <View style={[bracketStyle, styles.closingBracket]} />
      {isAugmented && (
        <View
          style={[
            styles.divider,
            { right: padding + cellWidth + gap, backgroundColor: colors.textPrimary },
          ]}
        />
      )}
      {fieldRows.map((fields, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View style={[styles.row, { gap }]}>{fields.slice(0, matrixSize).map(renderCell)}</View>
          {isAugmented && renderCell(fields[matrixSize])}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  cell: { justifyContent: 'center', paddingHorizontal: SPACING.xxs },
  bracket: { position: 'absolute', top: 0, bottom: 0, borderWidth: BORDER_WIDTHS.outline },
  openingBracket: { left: 0, borderRightWidth: 0 },
  closingBracket: { right: 0, borderLeftWidth: 0 },
  divider: {
    position: 'absolute',
    top: SPACING.sm,
    bottom: SPACING.sm,
    width: BORDER_WIDTHS.outline,
  },
});
