import { compareFunctionsAt } from '../../../math/calculus/compareFunctions.js';
import { GENERIC_VALUES } from '../../../math/calculus/points/listSampleValues.js';
import { areEqual } from '../../../math/expression/nodes.js';
import { joinEqualities } from '../../../typesetting/latex/latexHelpers.js';
import { formatScaledIntegral, formatSolvedIntegral } from './integralNotation.js';

const REASON_TEXTS = {
  commonAngle: 'Use the addition and double-angle formulas to get functions of one angle.',
  commonDenominator: 'Write the integrand as one fraction.',
  conjugate: 'Multiply the numerator and the denominator by the conjugate of the denominator.',
  expansion: 'Multiply out.',
  expansionWithIdentity: 'Multiply out, and use a Pythagorean identity.',
  exponentLaws: 'Use the laws of exponents to get a single exponential.',
  factoredDenominator: 'Factor the denominator.',
  factoredRadicand: 'Factor under the root. The root of a square is an absolute value.',
  factoring: 'Factor and simplify.',
  halfAngle: 'Use a double-angle identity to lower the degree.',
  hyperbolicDefinitions: 'Write the hyperbolic functions as exponentials.',
  inverseComposition: 'Use a right triangle to remove the inverse function.',
  longDivision:
    'The degree of the numerator is not below that of the denominator, so use long division.',
  productToSum: 'Use a product-to-sum identity.',
  pythagoreanIdentity: 'Use a Pythagorean identity.',
  quotientIdentities: 'Use the quotient and reciprocal identities.',
  sinusoidQuotient:
    'In sines and cosines, write the numerator as a multiple of the denominator plus a multiple of its derivative.',
  splitFraction: 'Split the fraction, with one part for each term of the numerator.',
};

export function explainRewrite(rule, { writer, explainPart, subject = rule }) {
  const {
    variable,
    reason,
    identities = [],
    intermediate,
    children: [child],
  } = rule;
  const isIntermediateShown = intermediate && !areEqual(intermediate, child.integrand);
  writer.addStep(
    REASON_TEXTS[reason],
    ...identities.map(writer.formatIdentity),
    joinEqualities(
      formatScaledIntegral(rule, writer),
      ...(isIntermediateShown
        ? [formatScaledIntegral({ integrand: intermediate, variable }, writer)]
        : []),
      formatScaledIntegral(child, writer),
    ),
  );
  explainPart(child, { subject });
}

/** False if the simplification `rule` keeps the value of its child's antiderivative. */
export function dropsConstantTerm({ antiderivative, children: [child] }) {
  for (const x of GENERIC_VALUES) {
    const relation = compareFunctionsAt(antiderivative, child.antiderivative, x);
    if (relation !== 'unknown') return relation === 'different';
  }
  return true;
}

export function explainSimplification(rule, { writer, explainPart }) {
  explainPart(rule.children[0]);
  const text = dropsConstantTerm(rule) ? 'Simplify, and leave out any constant term.' : 'Simplify.';
  writer.addStep(text, formatSolvedIntegral(rule, writer));
}
