// A box has a `width`, a `height` above its baseline and a `depth` below it, in em. It holds one
// of: `children` at offsets, `glyphs` to draw as text, or an `outline` to fill. The y axis points
// down. A style is `{ size, isSecondary }`, where `size` is a factor of the formula's font size.
import { GLYPH_METRICS } from './glyphMetrics.js';

/** The height of the minus sign and of fraction bars. */
export const AXIS_HEIGHT = 0.258;
export const RULE_THICKNESS = 0.055;

// Users' text can hold any character. The system draws it, and this estimate leaves it room.
const UNKNOWN_GLYPH = { advance: 1, height: 0.85, depth: 0.25, leftOverhang: 0, rightOverhang: 0 };

function createGlyphMap({ characters, metrics }) {
  const entries = [...characters].map((character, index) => {
    const [advance, height, depth, leftOverhang, rightOverhang] = metrics
      .slice(index * 5, index * 5 + 5)
      .map((length) => length / 1000);
    return [character, { advance, height, depth, leftOverhang, rightOverhang }];
  });
  return new Map(entries);
}

const GLYPHS_BY_FONT = Object.fromEntries(
  Object.entries(GLYPH_METRICS).map(([font, table]) => [font, createGlyphMap(table)]),
);

/** Returns the upright font for `text`. The math font lacks a few relations and arrows. */
export function getUprightFont(text) {
  return GLYPHS_BY_FONT.body.has(text) ? 'body' : 'math';
}

/** With `isWord`, the text is drawn as one shaped run. Otherwise each glyph is positioned. */
export function createTextBox(text, font, style, isWord = false) {
  const offsets = [];
  let width = 0;
  let height = 0;
  let depth = 0;
  for (const character of text) {
    const glyph = GLYPHS_BY_FONT[font].get(character) ?? UNKNOWN_GLYPH;
    if (font === 'mathItalic') width += glyph.leftOverhang * style.size;
    offsets.push(width);
    width += (glyph.advance + (font === 'mathItalic' ? glyph.rightOverhang : 0)) * style.size;
    height = Math.max(height, glyph.height * style.size);
    depth = Math.max(depth, glyph.depth * style.size);
  }
  return { width, height, depth, style, glyphs: { text, font, offsets, isWord } };
}

/** Encloses `{ box, x, y }` children, where `y` is the offset of a child's baseline. */
export function createGroupBox(width, children) {
  let height = 0;
  let depth = 0;
  for (const { box, y } of children) {
    height = Math.max(height, box.height - y);
    depth = Math.max(depth, box.depth + y);
  }
  return { width, height, depth, children };
}

export function centerBox(box, width, y) {
  return { box, x: (width - box.width) / 2, y };
}

/** Joins `{ box, spaceBefore }` atoms on one baseline. */
export function joinAtoms(atoms) {
  if (atoms.length === 1) return atoms[0].box;
  let width = 0;
  const children = atoms.map(({ box, spaceBefore }, index) => {
    const x = index === 0 ? 0 : width + spaceBefore;
    width = x + box.width;
    return { box, x, y: 0 };
  });
  return createGroupBox(width, children);
}
