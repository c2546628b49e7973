// Lays out a parsed row as atoms, each `{ box, spaceBefore, breakPenalty }`.
import { AXIS_HEIGHT, createGroupBox, createTextBox, getUprightFont, joinAtoms } from './boxes.js';
import {
  arrangeAccent,
  arrangeFraction,
  arrangeLimits,
  arrangeMatrix,
  arrangeRadical,
  arrangeScripts,
  fitDelimiter,
} from './constructs.js';
import { createIntegralBox } from './outlines.js';
import { BREAK_PENALTIES, getBreakPenalty, getSpaceBetween } from './spacing.js';

const SIZE_FACTORS = { fraction: 0.9, matrix: 0.92, script: 0.7, rootIndex: 0.55, sum: 1.7 };
const MIN_SIZE = 0.55;
const SCRIPT_SPACE_FACTOR = 0.4;
const INTEGRAL_SUBSCRIPT_INSET = 0.24;
const WORD_SPACE = { type: 'space', width: 0.25 };

function scaleStyle(style, factor) {
  return { ...style, size: Math.max(MIN_SIZE, style.size * factor) };
}

function layoutRowBox(row, style) {
  return row && joinAtoms(layoutRow(row, style));
}

function layoutLargeOperator(name, style) {
  if (name === 'int') return createIntegralBox(style);
  if (name === 'lim') return createTextBox('lim', 'math', style);
  const sigma = createTextBox('Σ', 'math', scaleStyle(style, SIZE_FACTORS.sum));
  const y = sigma.height / 2 - AXIS_HEIGHT * style.size;
  return createGroupBox(sigma.width, [{ box: sigma, x: 0, y }]);
}

function attachScripts(baseBox, node, style) {
  const scriptStyle = { ...scaleStyle(style, SIZE_FACTORS.script), isScript: true };
  const scripts = {
    superscript: layoutRowBox(node.superscript, scriptStyle),
    subscript: layoutRowBox(node.subscript, scriptStyle),
  };
  if (node.base.type !== 'largeOperator') return arrangeScripts(baseBox, scripts, style);
  return node.base.name === 'int'
    ? arrangeScripts(baseBox, scripts, style, INTEGRAL_SUBSCRIPT_INSET)
    : arrangeLimits(baseBox, scripts, style);
}

function layoutNode(node, style) {
  switch (node.type) {
    case 'symbol': {
      const font = node.kind === 'variable' ? 'mathItalic' : getUprightFont(node.text);
      return createTextBox(node.text, font, style);
    }
    case 'text':
      return createTextBox(node.text, 'math', style, true);
    case 'fraction': {
      const partStyle = scaleStyle(style, SIZE_FACTORS.fraction);
      const numerator = layoutRowBox(node.numerator, partStyle);
      return arrangeFraction(numerator, layoutRowBox(node.denominator, partStyle), style);
    }
    case 'radical': {
      const index = layoutRowBox(node.index, scaleStyle(style, SIZE_FACTORS.rootIndex));
      return arrangeRadical(layoutRowBox(node.radicand, style), index, style);
    }
    case 'matrix': {
      const cellStyle = scaleStyle(style, SIZE_FACTORS.matrix);
      const rows = node.rows.map((cells) => cells.map((cell) => layoutRowBox(cell, cellStyle)));
      return arrangeMatrix(rows, node.dividerIndex, style);
    }
    case 'scripts':
      return attachScripts(layoutNode(node.base, style), node, style);
    case 'accent':
      return arrangeAccent(node.name, layoutRowBox(node.body, style), style);
    default:
      return layoutLargeOperator(node.name, style);
  }
}

function createAtom(box) {
  return { box, spaceBefore: 0, breakPenalty: BREAK_PENALTIES.never };
}

function layoutNestedRow(row, style) {
  const atoms = layoutRow(row, style);
  for (const atom of atoms) atom.breakPenalty += BREAK_PENALTIES.nesting;
  return atoms;
}

/** Brackets stay separate atoms, so that a long line can break inside them. */
function layoutAtoms(node, style) {
  if (node.type === 'secondary') {
    return layoutNestedRow(node.body, { ...style, size: style.secondarySize, isSecondary: true });
  }
  const brackets = node.base ?? node;
  if (brackets.type !== 'brackets') return [createAtom(layoutNode(node, style))];

  const bodyAtoms = layoutNestedRow(brackets.body, style);
  const content = joinAtoms(bodyAtoms);
  const closingBox = fitDelimiter(brackets.close, content, style);
  return [
    createAtom(fitDelimiter(brackets.open, content, style)),
    ...bodyAtoms,
    createAtom(node.base ? attachScripts(closingBox, node, style) : closingBox),
  ];
}

function splitWords(node) {
  if (node.type !== 'text') return node;
  const parts = node.text.match(/\s+|\S+/g) ?? [];
  return parts.map((text) => (text.trim() ? { type: 'text', text } : WORD_SPACE));
}

export function layoutRow(row, style) {
  const spaceScale = style.size * (style.isScript ? SCRIPT_SPACE_FACTOR : 1);
  const atoms = [];
  let previous = null;
  let explicitSpace = 0;
  const nodes = row.some(({ type }) => type === 'text') ? row.flatMap(splitWords) : row;
  for (const node of nodes) {
    if (node.type === 'space') {
      explicitSpace += node.width;
      continue;
    }
    const nodeAtoms = node.type === 'newline' ? [] : layoutAtoms(node, style);
    if (previous && nodeAtoms.length > 0) {
      const space = Math.max(explicitSpace, getSpaceBetween(previous, node));
      nodeAtoms[0].spaceBefore = space * spaceScale;
      nodeAtoms[0].breakPenalty = getBreakPenalty(previous, node, explicitSpace);
    }
    atoms.push(...nodeAtoms);
    previous = node;
    explicitSpace = 0;
  }
  return atoms;
}
