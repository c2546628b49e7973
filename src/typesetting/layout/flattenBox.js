// Converts a box tree into a few SVG elements: glyphs of one style share a text run with a list of
// coordinates, and outlines of one color share a path.
import { transformOutline } from './outlines.js';

const roundCoordinate = (value) => Math.round(value * 100) / 100;

function addGlyphs(drawing, { glyphs, style }, x, y) {
  const { text, font, offsets, isWord } = glyphs;
  const { fontSize, openRuns } = drawing;
  const runKey = `${font}${style.size}${style.isSecondary}`;
  let run = isWord ? undefined : openRuns.get(runKey);
  if (!run) {
    const runFontSize = roundCoordinate(style.size * fontSize);
    run = { text: '', x: [], y: [], font, fontSize: runFontSize, isSecondary: style.isSecondary };
    drawing.textRuns.push(run);
    if (!isWord) openRuns.set(runKey, run);
  }

  run.text += text;
  for (const offset of isWord ? [0] : offsets) {
    run.x.push(roundCoordinate((x + offset) * fontSize));
    run.y.push(roundCoordinate(y * fontSize));
  }
  // An f could form a ligature with the next glyph of the run, wherever that is positioned.
  if (text.endsWith('f')) openRuns.delete(runKey);
}

function addOutline(drawing, { outline, style }, x, y) {
  let path = drawing.paths.find(({ isSecondary }) => isSecondary === style.isSecondary);
  if (!path) {
    path = { data: '', isSecondary: style.isSecondary };
    drawing.paths.push(path);
  }
  const commands = transformOutline(
    outline,
    (value) => roundCoordinate((x + value) * drawing.fontSize),
    (value) => roundCoordinate((y + value) * drawing.fontSize),
  );
  for (const command of commands) path.data += command.join(' ');
}

function addBox(drawing, box, x, y) {
  if (box.glyphs) addGlyphs(drawing, box, x, y);
  else if (box.outline) addOutline(drawing, box, x, y);
  else for (const child of box.children) addBox(drawing, child.box, x + child.x, y + child.y);
}

/** Returns the `textRuns` and `paths` of `box`, in points from its baseline origin. */
export function flattenBox(box, fontSize) {
  const drawing = { fontSize, textRuns: [], paths: [], openRuns: new Map() };
  addBox(drawing, box, 0, 0);
  return { textRuns: drawing.textRuns, paths: drawing.paths };
}
