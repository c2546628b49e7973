import { parseLatex } from '../parseLatex.js';
import { joinAtoms } from './boxes.js';
import { breakLines } from './breakLines.js';
import { flattenBox } from './flattenBox.js';
import { layoutRow } from './layoutRow.js';

const MIN_LINE_HEIGHT = 0.84;
const MIN_LINE_DEPTH = 0.26;
const LINE_GAP = 0.26;
const MARGIN = 0.04;
const WIDTH_TOLERANCE = 1e-6;

const MAX_SECONDARY_FONT_SIZE = 22;
const MIN_SECONDARY_SIZE = 0.66;
// An unbreakable box, such as a matrix, shrinks to this font size before it overflows.
const MIN_LEGIBLE_FONT_SIZE = 14;

function layoutLines(atoms, maxWidth) {
  const lines = breakLines(atoms, maxWidth - 2 * MARGIN + WIDTH_TOLERANCE).map(joinAtoms);
  return { lines, width: Math.max(0, ...lines.map((line) => line.width)) + 2 * MARGIN };
}

function fitLines(atoms, { fontSize, minFontSize, maxWidth }) {
  const unbroken = layoutLines(atoms, Infinity);
  const unbrokenFontSize = Math.min(fontSize, maxWidth / unbroken.width);
  if (unbrokenFontSize >= minFontSize) return { ...unbroken, fontSize: unbrokenFontSize };

  const broken = layoutLines(atoms, maxWidth / minFontSize);
  const fittingFontSize = Math.max(MIN_LEGIBLE_FONT_SIZE, maxWidth / broken.width);
  return { ...broken, fontSize: Math.min(minFontSize, fittingFontSize) };
}

/**
 * Lays out `latex` in points. To fit `maxWidth` it shrinks from `fontSize` to `minFontSize`, and
 * then breaks lines. The result is wider than `maxWidth` only if a box cannot break. `suffix` is
 * users' text, such as a unit, which is appended without being parsed.
 *
 * Returns `{ width, height, textRuns, paths }`.
 */
export function layoutFormula(latex, options) {
  const { fontSize, minFontSize = fontSize, maxWidth = Infinity, suffix } = options;
  const row = parseLatex(latex);
  if (suffix) row.push({ type: 'text', text: ` ${suffix}` });

  const secondarySize = Math.min(
    1,
    Math.max(MIN_SECONDARY_SIZE, MAX_SECONDARY_FONT_SIZE / fontSize),
  );
  const atoms = layoutRow(row, { size: 1, secondarySize, isSecondary: false });
  const fit = fitLines(atoms, { fontSize, minFontSize, maxWidth: Math.floor(maxWidth) });

  let bottom = MARGIN - LINE_GAP;
  const children = fit.lines.map((box) => {
    const y = bottom + LINE_GAP + Math.max(box.height, MIN_LINE_HEIGHT);
    bottom = y + Math.max(box.depth, MIN_LINE_DEPTH);
    return { box, x: MARGIN, y };
  });

  return {
    width: Math.ceil(fit.width * fit.fontSize - WIDTH_TOLERANCE),
    height: Math.max(0, Math.ceil((bottom + MARGIN) * fit.fontSize)),
    ...flattenBox({ children }, fit.fontSize),
  };
}
