// Recognizes columns that number or time the rows, from their first JavaScript `numbers`.

const STEP_TOLERANCE = 1e-6;
// Fewer measurements than these are evenly spaced, or in ascending order, by chance too often.
const MIN_EVENLY_SPACED_COUNT = 4;
const MIN_ASCENDING_COUNT = 7;
const UNIX_TIME_PATTERN = /^[12]\d{9}(?:\d{3})?$/;

const getSteps = (numbers) => numbers.slice(1).map((number, index) => number - numbers[index]);
const isSameStep = (left, right) => Math.abs(left - right) <= Math.abs(right) * STEP_TOLERANCE;

/** True for 1, 2, 3 and for 0, 1, 2, also where a few rows are missing or the count restarts. */
export function isRowCounter(numbers) {
  const [start] = numbers;
  if (numbers.length < 2 || ![0, 1].includes(start) || !numbers.every(Number.isInteger))
    return false;
  const steps = getSteps(numbers);
  const isOrdered = steps.every(
    (step, index) => step > 0 || (step < -1 && numbers[index + 1] === start),
  );
  return isOrdered && 2 * steps.filter((step) => step === 1).length >= steps.length;
}

/** True for a sequence such as 0, 0.5, 1 or 2019, 2020, 2021, and for a long ascending one. */
export function isAxisSequence(numbers) {
  const steps = getSteps(numbers);
  if (steps.length < 2 || !steps.every((step) => step > 0)) return false;
  const isTimestamp = numbers.every((number) => UNIX_TIME_PATTERN.test(String(number)));
  const isElapsedTime = numbers[0] === 0 && numbers.length >= MIN_EVENLY_SPACED_COUNT;
  if (numbers.length >= MIN_ASCENDING_COUNT || isElapsedTime || isTimestamp) return true;
  if (!steps.every((step) => isSameStep(step, steps[0]))) return false;
  return (
    numbers.length >= MIN_EVENLY_SPACED_COUNT ||
    numbers[0] === 0 ||
    isSameStep(numbers[0], steps[0]) ||
    (steps[0] === 1 && Number.isInteger(numbers[0]))
  );
}
