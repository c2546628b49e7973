import { BREAK_PENALTIES } from './spacing.js';

// A chunk that must be split anyway continues a line that is less full than this.
const MAX_FILL_BEFORE_SPLIT = 0.4;

function measureAtoms(atoms) {
  const total = atoms.reduce((width, atom) => width + atom.spaceBefore + atom.box.width, 0);
  return atoms.length === 0 ? 0 : total - atoms[0].spaceBefore;
}

function splitAtPenalty(atoms, penalty) {
  const chunks = [];
  atoms.forEach((atom, index) => {
    if (index === 0 || atom.breakPenalty === penalty) chunks.push([]);
    chunks[chunks.length - 1].push(atom);
  });
  return chunks;
}

/** Keeps `chunk` on one line if it can, and otherwise splits it at its cheapest breaks. */
function appendChunk(lines, chunk, maxWidth) {
  const line = lines[lines.length - 1];
  if (measureAtoms([...line, ...chunk]) <= maxWidth) {
    line.push(...chunk);
    return;
  }

  const penalty = Math.min(...chunk.slice(1).map((atom) => atom.breakPenalty));
  if (measureAtoms(chunk) <= maxWidth || penalty === BREAK_PENALTIES.never) {
    lines.push([...chunk]);
    return;
  }
  if (measureAtoms(line) > maxWidth * MAX_FILL_BEFORE_SPLIT) lines.push([]);
  for (const part of splitAtPenalty(chunk, penalty)) appendChunk(lines, part, maxWidth);
}

/** Splits atoms into lines of at most `maxWidth` em. An unbreakable run can exceed it. */
export function breakLines(atoms, maxWidth) {
  const lines = [];
  for (const paragraph of splitAtPenalty(atoms, BREAK_PENALTIES.forced)) {
    lines.push([]);
    appendChunk(lines, paragraph, maxWidth);
  }
  return lines.filter((line) => line.length > 0);
}
