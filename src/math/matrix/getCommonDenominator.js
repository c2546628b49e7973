import { getTerms, splitCoefficient } from '../expression/nodes.js';
import { ONE, getExactNode } from './reals.js';
import { getParts } from './scalars.js';

/** Returns the least integer that clears every fraction in `scalars`, or 1 if one is not exact. */
export function getCommonDenominator(scalars) {
  const nodes = scalars.flatMap(getParts).map(getExactNode);
  if (nodes.includes(null)) return ONE;
  return nodes
    .flatMap(getTerms)
    .reduce((multiple, term) => multiple.lcm(splitCoefficient(term).coefficient.d), ONE);
}
