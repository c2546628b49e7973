import { pairs } from 'd3-array';

import { addEstimates, integrateAdaptively } from './integrateAdaptively.js';

// The closest that a sample comes to a node: relative to the node, and to a node at 0.
const MIN_RELATIVE_DISTANCE = 4 * Number.EPSILON;
const MIN_DISTANCE_FROM_ZERO = 1e-40;
const GAP_ERROR_FACTOR = 10;

/**
 * Covers `width` on one `side` of `node` with the substitution distance = width · exp(1 − eᵗ), which
 * samples every scale of distance. The `gap` that it leaves at the node is one rectangle.
 */
function clusterAtNode(evaluate, node, side, width) {
  const minDistance = Math.max(
    MIN_RELATIVE_DISTANCE * Math.abs(node),
    MIN_DISTANCE_FROM_ZERO * Math.min(1, width),
  );
  const gapWidth = Math.min(minDistance, width);
  const segment = {
    from: 0,
    to: Math.log(1 + Math.log(width) - Math.log(gapWidth)),
    evaluate(t) {
      const stretch = Math.exp(t);
      const distance = width * Math.exp(1 - stretch);
      return evaluate(node + side * distance) * distance * stretch;
    },
  };
  const value = gapWidth * evaluate(node + side * gapWidth);
  const change = value - gapWidth * evaluate(node + 2 * side * gapWidth);
  const gap = { value, magnitude: Math.abs(value), error: GAP_ERROR_FACTOR * Math.abs(change) };
  return { segment, gap };
}

/**
 * Estimates the total integral over `nodeLists`, each an ascending list of finite x values. Samples
 * cluster at every node, so a peak or an integrable singularity there is resolved at any scale.
 */
export function integrateBetweenNodes(evaluate, nodeLists, budget) {
  const halves = nodeLists
    .flatMap((nodes) => pairs(nodes))
    .filter(([from, to]) => from < to)
    .flatMap(([from, to]) => [
      clusterAtNode(evaluate, from, 1, (to - from) / 2),
      clusterAtNode(evaluate, to, -1, (to - from) / 2),
    ]);
  const segments = halves.map(({ segment }) => segment);
  return addEstimates([integrateAdaptively(segments, budget), ...halves.map(({ gap }) => gap)]);
}
