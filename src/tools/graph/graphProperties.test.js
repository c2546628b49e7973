// Checks each built-in type's stated facts against direct evaluation of its general form.
import { pairs, range } from 'd3-array';
import * as fc from 'fast-check';

import { createNumber } from '../../math/expression/nodes.js';
import { evaluateValue } from '../../math/graph/analysis.js';
import { FUNCTION_TYPES } from './functionTypes.js';

const RUN_OPTIONS = { numRuns: 25 };
const DENOMINATOR = 4;
const NONZERO_NAMES = ['m', 'a', 'b', 'k'];
const RADIANS_PER_UNIT = { rad: 1, deg: Math.PI / 180 };
const PERIOD_COUNTS = [-2, 0, 3];
const UNBOUNDED_DISTANCE = 50;

const GENERAL_FORMS = {
  linear: (x, { m, b }) => m * x + b,
  quadratic: (x, { a, b, c }) => a * x * x + b * x + c,
  sin: (x, { a, b, c, d }, unit) => a * Math.sin((b * x + c) * unit) + d,
  cos: (x, { a, b, c, d }, unit) => a * Math.cos((b * x + c) * unit) + d,
  tan: (x, { a, b, c, d }, unit) => a * Math.tan((b * x + c) * unit) + d,
  inverse: (x, { k }) => k / x,
  sqrt: (x, { a, h, k }) => a * Math.sqrt(x - h) + k,
};

function createFunctionArbitrary(type, angleUnit) {
  const names = Object.keys(FUNCTION_TYPES[type].parentParams);
  const numeratorArbitraries = names.map((name) =>
    fc
      .integer({ min: -20, max: 20 })
      .filter((value) => value !== 0 || !NONZERO_NAMES.includes(name)),
  );
  return fc.tuple(...numeratorArbitraries).map((numerators) => {
    const mapParameters = (convert) =>
      Object.fromEntries(names.map((name, index) => [name, convert(numerators[index])]));
    const values = mapParameters((numerator) => numerator / DENOMINATOR);
    const nodes = mapParameters((numerator) => createNumber(numerator, DENOMINATOR));
    return {
      values,
      analysis: FUNCTION_TYPES[type].analyze(nodes, angleUnit),
      evaluate: (x) => GENERAL_FORMS[type](x, values, RADIANS_PER_UNIT[angleUnit]),
    };
  });
}

function listShifts(period, counts = PERIOD_COUNTS) {
  return period ? counts.map((count) => count * evaluateValue(period)) : [0];
}

function listInteriorValues({ from, to }) {
  const upper = to ? evaluateValue(to) : UNBOUNDED_DISTANCE;
  const lower = from ? evaluateValue(from) : -UNBOUNDED_DISTANCE;
  return [0.001, 0.002, 0.3, 0.7, 0.998, 0.999].map(
    (fraction) => lower + fraction * (upper - lower),
  );
}

const CASES = Object.keys(GENERAL_FORMS).flatMap((type) => [
  [type, 'rad'],
  [type, 'deg'],
]);

describe.each(CASES)('%s in %s', (type, angleUnit) => {
  const assertProperty = (check) =>
    fc.assert(fc.property(createFunctionArbitrary(type, angleUnit), check), RUN_OPTIONS);

  test('is 0 at each stated x-intercept', () => {
    assertProperty(({ analysis: { zeros, zeroPeriod }, evaluate }) =>
      zeros.every((zero) =>
        listShifts(zeroPeriod).every(
          (shift) => Math.abs(evaluate(evaluateValue(zero) + shift)) < 1e-7,
        ),
      ),
    );
  });

  test('changes sign only at a stated x-intercept or asymptote', () => {
    assertProperty(({ analysis: { zeros, zeroPeriod, verticalAsymptotes, period }, evaluate }) => {
      const statedValues = [...zeros, ...verticalAsymptotes].flatMap((x) =>
        listShifts(zeroPeriod, range(-3, 4)).map((shift) => evaluateValue(x) + shift),
      );
      const distance = period ? evaluateValue(period) : UNBOUNDED_DISTANCE;
      return pairs(range(-0.997, 1, 0.0503).map((fraction) => fraction * distance))
        .filter(([left, right]) => evaluate(left) * evaluate(right) < 0)
        .every(([left, right]) => statedValues.some((x) => x >= left && x <= right));
    });
  });

  test('has the stated y-intercept', () => {
    assertProperty(({ analysis: { yIntercept }, evaluate }) =>
      yIntercept
        ? Math.abs(evaluateValue(yIntercept) - evaluate(0)) < 1e-9
        : !Number.isFinite(evaluate(0)),
    );
  });

  test('rises and falls on the stated intervals', () => {
    assertProperty(({ analysis: { increasing, decreasing, period }, evaluate }) => {
      const hasDirection = (interval, sign) =>
        listShifts(period).every((shift) =>
          pairs(listInteriorValues(interval).map((x) => evaluate(x + shift))).every(
            ([previous, next]) => Math.sign(next - previous) === sign,
          ),
        );
      return (
        increasing.length + decreasing.length > 0 &&
        increasing.every((interval) => hasDirection(interval, 1)) &&
        decreasing.every((interval) => hasDirection(interval, -1))
      );
    });
  });
});
