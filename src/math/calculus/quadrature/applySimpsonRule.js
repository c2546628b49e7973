export const SIMPSON_INTERVAL_COUNT = 1000;

export function applySimpsonRule(evaluate, from, to) {
  const step = (to - from) / SIMPSON_INTERVAL_COUNT;
  let total = evaluate(from) + evaluate(to);
  for (let index = 1; index < SIMPSON_INTERVAL_COUNT; index += 1) {
    total += (index % 2 === 1 ? 4 : 2) * evaluate(from + index * step);
  }
  return (total * step) / 3;
}
