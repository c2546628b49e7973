import { range, tickStep } from 'd3-array';

const SUPERSCRIPTS = { '-': '⁻', '+': '', ...[...'⁰¹²³⁴⁵⁶⁷⁸⁹'] };
const LABEL_DIGIT_COUNT = 12;
const MIN_POSITIONAL_VALUE = 1e-5;
const MAX_POSITIONAL_VALUE = 1e6;
const PI_DENOMINATORS = [12, 6, 4, 2, 1];
const DEGREE_STEPS = [15, 30, 45, 90, 180, 360, 720];
/** A step may be this fraction of the requested one before the next larger step is chosen. */
const MIN_STEP_RATIO = 0.75;

/** Writes a tick's value as plain text: `−2`, `0.25` or `2×10⁶`. */
export function formatTickLabel(value) {
  const magnitude = Number(Math.abs(value).toPrecision(LABEL_DIGIT_COUNT));
  const sign = value < 0 ? '−' : '';
  if (magnitude === 0 || (magnitude >= MIN_POSITIONAL_VALUE && magnitude < MAX_POSITIONAL_VALUE)) {
    return sign + magnitude;
  }
  const [mantissa, exponent] = magnitude.toExponential().split('e');
  return `${sign}${mantissa}×10${exponent.replace(/./g, (character) => SUPERSCRIPTS[character])}`;
}

function formatPiLabel(value) {
  const twelfthCount = Math.round((value / Math.PI) * PI_DENOMINATORS[0]);
  if (twelfthCount === 0) return '0';
  const commonDivisor = [12, 6, 4, 3, 2, 1].find((divisor) => twelfthCount % divisor === 0);
  const numerator = formatTickLabel(twelfthCount / commonDivisor).replace(/^(−?)1$/, '$1');
  const denominator = PI_DENOMINATORS[0] / commonDivisor;
  return denominator === 1 ? `${numerator}π` : `${numerator}π/${denominator}`;
}

/** Returns the round `step` nearest to `targetStep`, and the `formatLabel` that goes with it. */
function chooseScale(targetStep, unit) {
  const decimalStep = tickStep(0, targetStep, 1);
  const findStep = (steps) =>
    targetStep > steps[0] / 2 ? steps.find((step) => step >= MIN_STEP_RATIO * targetStep) : null;

  if (unit === 'degree') {
    const formatLabel = (value) => `${formatTickLabel(value)}°`;
    return { step: findStep(DEGREE_STEPS) ?? decimalStep, formatLabel };
  }
  if (unit === 'pi' && targetStep < MAX_POSITIONAL_VALUE / 10) {
    const step =
      targetStep > Math.PI
        ? Math.PI * tickStep(0, targetStep / Math.PI, 1)
        : findStep(PI_DENOMINATORS.map((denominator) => Math.PI / denominator));
    if (step) return { step, formatLabel: formatPiLabel };
  }
  return { step: decimalStep, formatLabel: formatTickLabel };
}

/**
 * Returns about `count` round `{ value, label }` ticks from `min` to `max`. `unit` is 'number',
 * 'pi' for multiples of π, or 'degree'.
 */
export function createTicks(min, max, count, unit = 'number') {
  const { step, formatLabel } = chooseScale((max - min) / count, unit);
  return range(Math.ceil(min / step), Math.floor(max / step) + 1).map((index) => ({
    value: index * step,
    label: formatLabel(index * step),
  }));
}
