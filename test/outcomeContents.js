function listSteps({ explanation }) {
  return (explanation.methods ?? [explanation]).flatMap(({ steps }) => steps);
}

function listFacts({ answer: { tiles = [], facts = [], details = [] } }) {
  return [...tiles, ...facts, ...details];
}

/** Returns the LaTeX of every formula in a solved outcome. */
export function listFormulas(outcome) {
  return [
    ...(outcome.answer.lines ?? []),
    ...[...listFacts(outcome), ...listSteps(outcome)].map(({ expr }) => expr),
  ].filter(Boolean);
}

/** Returns every piece of plain text in a solved outcome. */
export function listSentences(outcome) {
  const { heading, message, notes = [] } = outcome.answer;
  return [
    heading,
    message,
    ...notes,
    ...listFacts(outcome).flatMap(({ label, text }) => [label, text]),
    ...listSteps(outcome).map(({ text }) => text),
  ].filter(Boolean);
}
