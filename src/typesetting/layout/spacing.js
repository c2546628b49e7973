const THIN_SPACE = 0.17;
const OPERATOR_SPACES = { relation: 0.28, binary: 0.22, times: 0.2 };
const WIDE_SPACE_THRESHOLD = 0.5;

/** A line breaks at the lowest penalty available. Brackets add `nesting` to the breaks inside. */
export const BREAK_PENALTIES = {
  forced: 0,
  separator: 1,
  relation: 2,
  binary: 3,
  times: 4,
  nesting: 10,
  never: Infinity,
};

/** Returns the space between two adjacent nodes, in em. */
export function getSpaceBetween(previous, node) {
  if (node.type === 'secondary') return OPERATOR_SPACES.relation;
  const operatorSpace = OPERATOR_SPACES[node.kind] ?? OPERATOR_SPACES[previous.kind];
  if (operatorSpace) return operatorSpace;
  if (previous.kind === 'punctuation') return OPERATOR_SPACES.relation;
  if (previous.kind === 'function') {
    const isLargeOperator = (previous.base ?? previous).type === 'largeOperator';
    return node.type === 'brackets' && !isLargeOperator ? 0.03 : THIN_SPACE;
  }
  return node.kind === 'function' && previous.kind !== 'sign' ? THIN_SPACE : 0;
}

function isBracketed(node) {
  return (node.base ?? node).type === 'brackets';
}

/** Returns the penalty for a line break between two nodes that are `explicitSpace` em apart. */
export function getBreakPenalty(previous, node, explicitSpace) {
  if (previous.type === 'newline') return BREAK_PENALTIES.forced;
  if (previous.kind === 'punctuation' || explicitSpace > WIDE_SPACE_THRESHOLD) {
    return BREAK_PENALTIES.separator;
  }
  if (node.type === 'secondary') return BREAK_PENALTIES.relation;
  if (node.kind in OPERATOR_SPACES) return BREAK_PENALTIES[node.kind];
  if (explicitSpace > 0 && (node.type === 'text' || previous.type === 'text')) {
    return BREAK_PENALTIES.separator;
  }
  const startsFactor = isBracketed(node) || node.kind === 'function';
  return isBracketed(previous) && startsFactor ? BREAK_PENALTIES.times : BREAK_PENALTIES.never;
}
