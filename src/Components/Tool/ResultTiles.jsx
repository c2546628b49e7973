import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { TILE_GAP, TILE_PADDING, arrangeTiles } from '@/Components/Tool/arrangeTiles';
import { FactValue } from '@/Components/Tool/FactValue';
import { useColors } from '@/hooks/useColors';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useFontScale } from '@/hooks/useFontScale';
import { RADII, SPACING } from '@/theme/dimensions';

const ROW_INSET = 2 * SPACING.lg;
const VALUE_INSET = ROW_INSET + 2 * TILE_PADDING;

/** The secondary values of a result. A tile that is alone in its row has its value on the right. */
export function ResultTiles({ tiles }) {
  const colors = useColors();
  const rows = arrangeTiles(tiles, useContentWidth() - ROW_INSET, useFontScale());

  return rows.map((row, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {row.map((tile, index) => (
        <View
          key={index}
          style={[
            styles.tile,
            row.length === 1 && styles.singleTile,
            { backgroundColor: colors.cardBackground },
          ]}
        >
          <AppText variant="caption" color="textSecondary">
            {tile.label}
          </AppText>
          <FactValue fact={tile} size="tile" minSize="label" inset={VALUE_INSET} />
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  // The width of text is an estimate, so a row may still need to wrap.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    flexGrow: 1,
    rowGap: SPACING.xxs,
    paddingHorizontal: TILE_PADDING,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.key,
  },
  singleTile: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
