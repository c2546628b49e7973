// Quadrature cannot see a peak that falls between its samples. A formula can have a narrow one only
// where an inner expression, such as an exponent or a denominator, is zero or turns.
import { compileExpression } from '../../expression/compileExpression.js';
import { ZERO, isIntegerNode } from '../../expression/nodes.js';
import { differentiateExpression } from '../differentiation/findDerivative.js';
import { createSearch, solveEquation } from '../points/solveEquation.js';
import { isPeriodicCall, listSubexpressions } from '../points/subexpressions.js';

const MAX_LOW_DEGREE = 20;
const MAX_LOCATION_COUNT = 40;
// A peak is narrow if the function changes by half within this fraction of the peaks' spacing.
const NARROW_FRACTION = 0.01;
const PROBE_COUNT = 4;

function listInnerExpressions(node) {
  if (node.type === 'call') return isPeriodicCall(node) ? [] : [node.argument];
  if (node.type !== 'power') return [];
  const { base, exponent } = node;
  const isLowDegreePower =
    isIntegerNode(exponent) && exponent.value.gt(0) && exponent.value.lte(MAX_LOW_DEGREE);
  return isLowDegreePower ? [] : [base, exponent].filter((child) => !child.isConstant);
}

function hasNarrowPeak(integrand, locations) {
  const evaluate = compileExpression(integrand);
  const spacing = (locations[locations.length - 1] - locations[0]) / locations.length;
  return locations.slice(0, PROBE_COUNT).some((x) => {
    const nearChange = evaluate(x + NARROW_FRACTION * spacing) - evaluate(x);
    const farChange = evaluate(x + spacing / 2) - evaluate(x);
    return Math.abs(nearChange) > Math.abs(farChange) / 2;
  });
}

/**
 * Returns the ascending x values inside an interval at which `integrand` may have a narrow peak, or
 * null if it has too many narrow peaks to integrate.
 */
export function findPeakLocations(integrand, variable, { lower, upper }) {
  const search = createSearch(variable, { lower, upper });
  const locations = new Set();
  for (const inner of listSubexpressions(integrand).flatMap(listInnerExpressions)) {
    const values = [inner, differentiateExpression(inner, variable)]
      .filter(Boolean)
      .flatMap((node) => solveEquation(node, ZERO, search))
      .map(({ value }) => value)
      .filter((value) => value > lower.value && value < upper.value)
      .sort((left, right) => left - right);
    if (values.length <= MAX_LOCATION_COUNT) values.forEach((value) => locations.add(value));
    else if (hasNarrowPeak(integrand, values)) return null;
  }
  return [...locations].sort((left, right) => left - right);
}
