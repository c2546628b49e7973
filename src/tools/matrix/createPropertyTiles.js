/** Returns the result tiles that the operations choose from. */
export function createPropertyTiles({ determinant, rank, trace }, { formatResult }) {
  return {
    determinant: { label: 'Determinant', expr: formatResult(determinant) },
    rank: { label: 'Rank', expr: String(rank) },
    trace: { label: 'Trace', expr: formatResult(trace) },
  };
}
