const START_TIME = Date.UTC(2026, 0, 1, 12);
const MINUTE_MS = 60_000;

/** Returns a stored Calculation. A higher `index` is newer. */
export function createCalculation(index, overrides) {
  const timestamp = new Date(START_TIME + index * MINUTE_MS).toISOString();
  return {
    id: `stored-${index}`,
    tool: 'factor',
    title: `Homework ${index}`,
    inputs: { mode: 'coefficients', a: '1', b: '−5', c: '6' },
    resultSummary: '(x − 2)(x − 3)',
    createdAt: timestamp,
    updatedAt: timestamp,
    ...overrides,
  };
}

export function createCalculations(count) {
  return Array.from({ length: count }, (_, index) => createCalculation(index));
}
