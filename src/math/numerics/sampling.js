import { range } from 'd3-array';

const MAX_DIGIT_COUNT = 15;
const ORIGIN_GRID_RATIO = 1.1;
const ORIGIN_GRID_START = 0.01;
const MAX_STEP_NEAR_ORIGIN = 0.25;

/** Returns the decimal with the fewest significant digits within `tolerance` of `value`. */
export function snapToShortDecimal(value, tolerance) {
  if (Math.abs(value) <= tolerance) return 0;
  for (let digitCount = 1; digitCount <= MAX_DIGIT_COUNT; digitCount += 1) {
    const rounded = Number(value.toPrecision(digitCount));
    if (Math.abs(rounded - value) <= tolerance) return rounded;
  }
  return value;
}

/** Over ±10⁶, a uniform grid would step across all three zeros of x³ − x at once. */
function createOriginGrid(uniformStep) {
  const grid = [];
  const limit = uniformStep / (ORIGIN_GRID_RATIO - 1);
  for (let x = ORIGIN_GRID_START; x < limit; x *= ORIGIN_GRID_RATIO) grid.push(-x, x);
  return grid;
}

/** An irregular offset below half a step, so that no period falls in step with the grid. */
function getJitter(index) {
  return ((index * index * Math.SQRT2) % 1) / 2;
}

/** Returns `{ x, y }` samples in ascending order: an almost even grid, refined near 0 if coarse. */
export function sampleFunction(evaluate, from, to, intervalCount) {
  const step = (to - from) / intervalCount;
  let grid = range(intervalCount).map((index) => from + step * (index + getJitter(index)));
  grid.push(to);
  if (step > MAX_STEP_NEAR_ORIGIN) {
    const originGrid = createOriginGrid(step).filter((x) => x > from && x < to);
    grid = grid.concat(originGrid).sort((left, right) => left - right);
  }
  return grid.map((x) => ({ x, y: evaluate(x) }));
}

/**
 * Returns `{ x, periodCount }` for each x = start + periodCount · period from `from` to `to`, or
 * none of them if there are more than `maxCount`.
 */
export function listRepetitions(start, period, from, to, maxCount = Infinity) {
  const firstCount = Math.ceil((from - start) / period);
  const lastCount = Math.floor((to - start) / period);
  if (lastCount - firstCount >= maxCount) return [];
  return range(firstCount, lastCount + 1).map((periodCount) => ({
    x: start + periodCount * period,
    periodCount,
  }));
}

/** Counts how often the `{ y }` samples change between rising and falling. */
export function countReversals(samples) {
  let reversalCount = 0;
  let direction = 0;
  for (let index = 1; index < samples.length; index += 1) {
    const nextDirection = Math.sign(samples[index].y - samples[index - 1].y) || direction;
    if (nextDirection * direction < 0) reversalCount += 1;
    direction = nextDirection;
  }
  return reversalCount;
}
