import { SPACING } from '@/theme/dimensions';
import { FORMULA_SIZES, TEXT_STYLES } from '@/theme/typography';
import { layoutFormula } from '@/typesetting/layout/layoutFormula';

export const TILE_GAP = SPACING.sm;
export const TILE_PADDING = SPACING.md;
/** The mean width of a letter, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.52;

function estimateTileWidth({ label, expr, unit, text }, fontScale) {
  const estimateTextWidth = (characterCount, variant) =>
    characterCount * CHARACTER_WIDTH_RATIO * TEXT_STYLES[variant].fontSize * fontScale;
  const fontSize = FORMULA_SIZES.tile * fontScale;
  const contentWidth = Math.max(
    estimateTextWidth(label.length, 'caption'),
    text ? estimateTextWidth(text.length, 'body') : 0,
    expr ? layoutFormula(expr, { fontSize, suffix: unit }).width : 0,
  );
  return contentWidth + 2 * TILE_PADDING;
}

/** Returns groups of three, after as many pairs as it takes to leave none over. */
function groupTiles(tiles) {
  if (tiles.length === 0) return [];
  const tileCount = tiles.length % 3 === 0 ? 3 : 2;
  return [tiles.slice(0, tileCount), ...groupTiles(tiles.slice(tileCount))];
}

function wrapTiles(tiles, rowWidth, fontScale) {
  const rows = [];
  let remainingWidth = 0;
  for (const tile of tiles) {
    const width = estimateTileWidth(tile, fontScale);
    if (width > remainingWidth) {
      rows.push([]);
      remainingWidth = rowWidth;
    }
    rows.at(-1).push(tile);
    remainingWidth -= width + TILE_GAP;
  }
  return rows;
}

/** Splits `tiles` into rows that fit `rowWidth`. */
export function arrangeTiles(tiles, rowWidth, fontScale) {
  return groupTiles(tiles).flatMap((group) => wrapTiles(group, rowWidth, fontScale));
}
