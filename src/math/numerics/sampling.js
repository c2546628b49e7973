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

/** Returns `{ x, y }` samples in ascending order: a uniform grid, refined near 0 if it is coarse. */
export function sampleFunction(evaluate, from, to, intervalCount) {
  const step = (to - from) / intervalCount;
  let grid = [];
  for (let index = 0; index < intervalCount; index += 1) {
    grid.push(from + ((to - from) * index) / intervalCount);
  }
  grid.push(to);
  if (step > MAX_STEP_NEAR_ORIGIN) {
    const originGrid = createOriginGrid(step).filter((x) => x > from && x < to);
    grid = grid.concat(originGrid).sort((left, right) => left - right);
  }
  return grid.map((x) => ({ x, y: evaluate(x) }));
}
