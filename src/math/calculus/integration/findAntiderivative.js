import { computeWithinLimit } from '../../expression/workLimit.js';
import { appendSimplification } from './ruleRecords.js';
import { searchForRule } from './searchForRule.js';
import { verifyAntiderivative } from './verifyAntiderivative.js';

const SEARCH_WORK_LIMIT = 8000;
const VERIFICATION_WORK_LIMIT = 6000;

/**
 * Returns an `antiderivative` of `integrand` and the `rule` record that led to it, or null if the
 * search finds none that passes the numeric check.
 */
export function findAntiderivative(integrand, variable) {
  const foundRule = computeWithinLimit(SEARCH_WORK_LIMIT, () => searchForRule(integrand, variable));
  if (!foundRule) return null;
  const rule = appendSimplification(foundRule);
  const isVerified = computeWithinLimit(VERIFICATION_WORK_LIMIT, () => verifyAntiderivative(rule));
  return isVerified ? { antiderivative: rule.antiderivative, rule } : null;
}
