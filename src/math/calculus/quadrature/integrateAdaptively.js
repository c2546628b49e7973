// Adaptive Gauss–Legendre quadrature. An estimate is `{ value, error, magnitude }`, where
// `magnitude` is the integral of |f|.
import { range, sum } from 'd3-array';

const NODE_COUNT = 32;
const NEWTON_ITERATION_COUNT = 5;
const RELATIVE_TOLERANCE = 1e-11;

/** Returns the Legendre polynomial of degree NODE_COUNT at `x`, and its slope there. */
function evaluateLegendre(x) {
  let previous = 1;
  let value = x;
  for (let degree = 2; degree <= NODE_COUNT; degree += 1) {
    const next = ((2 * degree - 1) * x * value - (degree - 1) * previous) / degree;
    previous = value;
    value = next;
  }
  return { value, slope: (NODE_COUNT * (x * value - previous)) / (x * x - 1) };
}

function findLegendreRoot(index) {
  let x = Math.cos((Math.PI * (index + 0.75)) / (NODE_COUNT + 0.5));
  for (let count = 0; count < NEWTON_ITERATION_COUNT; count += 1) {
    const { value, slope } = evaluateLegendre(x);
    x -= value / slope;
  }
  return x;
}

const NODES = range(NODE_COUNT).map(findLegendreRoot);
const WEIGHTS = NODES.map((x) => 2 / ((1 - x * x) * evaluateLegendre(x).slope ** 2));

function applyGaussRule(evaluate, from, to) {
  const radius = (to - from) / 2;
  const center = from + radius;
  let value = 0;
  let magnitude = 0;
  for (let index = 0; index < NODE_COUNT; index += 1) {
    const term = WEIGHTS[index] * evaluate(center + radius * NODES[index]);
    value += term;
    magnitude += term < 0 ? -term : term;
  }
  return { evaluate, from, to, value: value * radius, magnitude: magnitude * radius };
}

/** Applies the rule to each half of a panel. The change in the value bounds its error. */
function bisectPanel({ evaluate, from, to, value: coarseValue }, budget) {
  budget.evaluationCount -= 2 * NODE_COUNT;
  const middle = (from + to) / 2;
  const halves = [applyGaussRule(evaluate, from, middle), applyGaussRule(evaluate, middle, to)];
  const value = halves[0].value + halves[1].value;
  const magnitude = halves[0].magnitude + halves[1].magnitude;
  return { halves, value, magnitude, error: Math.abs(value - coarseValue) };
}

/** A NaN or infinite value in any of `estimates` carries over to the total. */
export function addEstimates(estimates) {
  return {
    value: estimates.reduce((total, { value }) => total + value, 0),
    error: sum(estimates, ({ error }) => error),
    magnitude: sum(estimates, ({ magnitude }) => magnitude),
  };
}

/**
 * Estimates the sum of the integrals of `{ evaluate, from, to }` segments. It refines until the
 * error is negligible or `budget.evaluationCount`, which it decreases, is used up.
 */
export function integrateAdaptively(segments, budget) {
  budget.evaluationCount -= segments.length * NODE_COUNT;
  if (budget.evaluationCount < 2 * segments.length * NODE_COUNT) {
    return { value: NaN, error: Infinity, magnitude: 0 };
  }
  let panels = segments.map(({ evaluate, from, to }) =>
    bisectPanel(applyGaussRule(evaluate, from, to), budget),
  );
  let total = addEstimates(panels);
  while (total.error > RELATIVE_TOLERANCE * total.magnitude && budget.evaluationCount > 0) {
    const maxPanelError = (RELATIVE_TOLERANCE * total.magnitude) / (2 * panels.length);
    panels = panels.flatMap((panel) =>
      panel.error > maxPanelError && budget.evaluationCount > 0
        ? panel.halves.map((half) => bisectPanel(half, budget))
        : panel,
    );
    total = addEstimates(panels);
  }
  return total;
}
