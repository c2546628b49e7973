// Converts a box tree into a few SVG elements: glyphs of one style share a text run with a list of
// coordinates, and outlines of one color share a path.

const roundCoordinate = (value) => Math.round(value * 100) / 100;

function addGlyphs(drawing, { glyphs, style }, x, y) {
  const { text, font, offsets, isWord } = glyphs;
  const { fontSize, textRuns } = drawing;
  const { isSecondary } = style;
  const runFontSize = roundCoordinate(style.size * fontSize);
  const canExtend = (run) =>
    run.isOpen &&
    run.font === font &&
    run.fontSize === runFontSize &&
    run.isSecondary === isSecondary;
  let run = isWord ? undefined : textRuns.find(canExtend);
  if (!run) {
    run = { text: '', x: [], y: [], font, fontSize: runFontSize, isSecondary, isOpen: !isWord };
    textRuns.push(run);
  }

  run.text += text;
  for (const offset of isWord ? [0] : offsets) {
    run.x.push(roundCoordinate((x + offset) * fontSize));
    run.y.push(roundCoordinate(y * fontSize));
  }
  // An f could form a ligature with the next glyph of the run, wherever that is positioned.
  if (text.endsWith('f')) run.isOpen = false;
}

function addOutline(drawing, { outline, style }, x, y) {
  let path = drawing.paths.find(({ isSecondary }) => isSecondary === style.isSecondary);
  if (!path) {
    path = { data: '', isSecondary: style.isSecondary };
    drawing.paths.push(path);
  }
  for (const command of outline) {
    path.data += command[0];
    for (let index = 1; index < command.length; index += 1) {
      const origin = index % 2 === 1 ? x : y;
      path.data += ` ${roundCoordinate((origin + command[index]) * drawing.fontSize)}`;
    }
  }
}

function addBox(drawing, box, x, y) {
  if (box.glyphs) addGlyphs(drawing, box, x, y);
  else if (box.outline) addOutline(drawing, box, x, y);
  else for (const child of box.children) addBox(drawing, child.box, x + child.x, y + child.y);
}

/** Returns the `textRuns` and `paths` of `box`, in points from its baseline origin. */
export function flattenBox(box, fontSize) {
  const drawing = { fontSize, textRuns: [], paths: [] };
  addBox(drawing, box, 0, 0);
  return { textRuns: drawing.textRuns, paths: drawing.paths };
}
