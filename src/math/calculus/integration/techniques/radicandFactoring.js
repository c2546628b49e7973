import {
  createAbsoluteValue,
  createPower,
  createProduct,
  createQuotient,
  createSum,
} from '../../../expression/constructors.js';
import {
  areEqual,
  getBase,
  getExponent,
  getFactors,
  getIntegerValue,
  getTerms,
  isIntegerNode,
  isRoot,
} from '../../../expression/nodes.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { findFirstRule, integrateRewritten } from '../ruleRecords.js';

/** Writes a + b + c as (2a + b)²/(4a) if b² = 4ac. */
function factorSquareTrinomial(factor) {
  const terms = getTerms(factor);
  if (terms.length !== 3) return factor;
  for (const middle of terms) {
    const [first, last] = terms.filter((term) => term !== middle);
    if (areEqual(createPower(middle, 2), createProduct(4, first, last))) {
      const root = combineFractions(createSum(createProduct(2, first), middle));
      return createQuotient(createPower(root, 2), createProduct(4, first));
    }
  }
  return factor;
}

/**
 * Takes the even part of each power out of a square root: √(x³(x + 1)) is |x|√(x(x + 1)). Returns
 * the `extracted` form and the factored `radicand`, or null if no square divides the radicand.
 */
function extractSquares({ base, exponent }) {
  const radicand = createProduct(...getFactors(combineFractions(base)).map(factorSquareTrinomial));
  const squareRoot = createProduct(
    ...getFactors(radicand)
      .filter((part) => !part.isConstant && isIntegerNode(getExponent(part)))
      .map((part) =>
        createPower(getBase(part), Math.trunc(getIntegerValue(getExponent(part)) / 2)),
      ),
  );
  if (squareRoot.isConstant) return null;
  const extracted = createProduct(
    createPower(createAbsoluteValue(squareRoot), exponent.value.mul(2)),
    createPower(createProduct(radicand, createPower(squareRoot, -2)), exponent),
  );
  return { radicand, extracted };
}

/** Simplifies roots such as √(x⁴ + x²), and the perfect squares of arc length problems. */
export function applyRadicandFactoring(integrand, search) {
  const roots = getFactors(integrand).filter(
    (factor) => isRoot(factor) && !factor.isConstant && factor.exponent.value.d === 2n,
  );
  return findFirstRule(roots, (root) => {
    const { radicand, extracted } = extractSquares(root) ?? {};
    if (!extracted) return null;
    const rewritten = createProduct(createQuotient(integrand, root), extracted);
    const identities = areEqual(root.base, radicand) ? [] : [[root.base, radicand]];
    return integrateRewritten(search, rewritten, { reason: 'factoredRadicand', identities });
  });
}
