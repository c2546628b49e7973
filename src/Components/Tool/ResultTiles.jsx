import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { FactValue } from '@/Components/Tool/FactValue';
import { useColors } from '@/hooks/useColors';
import { RADII, SPACING } from '@/theme/dimensions';

const TILE_INSET = 2 * (SPACING.lg + SPACING.md);

/** Tiles go in rows of three, after as many rows of two as it takes to leave none over. */
function getMinWidth(index, tileCount) {
  const pairedTileCount = [0, 4, 2][tileCount % 3];
  if (index < pairedTileCount) return '44%';
  // A lone row of three has no fourth tile to keep out, so it may shrink on a narrow screen.
  return tileCount === 3 ? '22%' : '26%';
}

/** The secondary values of a result. A tile that needs more room takes its own row. */
export function ResultTiles({ tiles }) {
  const colors = useColors();
  return (
    <View style={styles.grid}>
      {tiles.map((tile, index) => (
        <View
          key={index}
          style={[
            styles.tile,
            tiles.length === 1 && styles.singleTile,
            { minWidth: getMinWidth(index, tiles.length), backgroundColor: colors.cardBackground },
          ]}
        >
          <AppText variant="caption" color="textSecondary">
            {tile.label}
          </AppText>
          <FactValue fact={tile} size="tile" minSize="label" inset={TILE_INSET} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    rowGap: SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.key,
  },
  singleTile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
