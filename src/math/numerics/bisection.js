// Searches that narrow an interval down to the precision of doubles.

const MAX_STEP_COUNT = 80;
const GOLDEN_SECTION = (3 - Math.sqrt(5)) / 2;

/**
 * Narrows the interval from `inside`, where `predicate` holds, to `outside`, where it does not.
 * Returns both ends after at most `stepCount` halvings.
 */
export function narrowBoundary(predicate, inside, outside, stepCount = MAX_STEP_COUNT) {
  for (let step = 0; step < stepCount; step += 1) {
    const middle = (inside + outside) / 2;
    if (middle === inside || middle === outside) break;
    if (predicate(middle)) inside = middle;
    else outside = middle;
  }
  return { inside, outside };
}

/**
 * Returns the x of a local minimum by golden-section search. The value at `middle` must not exceed
 * the values at `left` and `right`.
 */
export function narrowMinimum(evaluate, left, middle, right) {
  let minimum = evaluate(middle);
  for (let step = 0; step < MAX_STEP_COUNT; step += 1) {
    const isRightWider = right - middle > middle - left;
    const probe = middle + GOLDEN_SECTION * ((isRightWider ? right : left) - middle);
    const value = evaluate(probe);
    if (value < minimum) {
      if (isRightWider) left = middle;
      else right = middle;
      middle = probe;
      minimum = value;
    } else if (isRightWider) right = probe;
    else left = probe;
  }
  return middle;
}
