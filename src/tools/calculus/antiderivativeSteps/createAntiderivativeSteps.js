import { ONE } from '../../../math/expression/nodes.js';
import { createStepWriter } from '../createStepWriter.js';
import { explainAbsoluteValue } from './absoluteValueSteps.js';
import { formatSolvedIntegral, getParameterLetter } from './integralNotation.js';
import { explainConstantMultiple, explainSum } from './linearitySteps.js';
import { explainPartialFractions } from './partialFractionSteps.js';
import {
  explainCyclicParts,
  explainParts,
  explainReverseProduct,
  explainTabularParts,
} from './partsSteps.js';
import { explainReduction } from './reductionSteps.js';
import { dropsConstantTerm, explainRewrite, explainSimplification } from './rewriteSteps.js';
import { scaleRule } from './scaleRule.js';
import {
  explainInverseSubstitution,
  explainSubstitution,
  explainTrigonometricSubstitution,
  explainWeierstrassSubstitution,
} from './substitutionSteps.js';
import { explainTableTerm, isTableTerm } from './tableSteps.js';

// An explainer takes a rule record and a context:
// - `writer` collects the steps, and `explainPart(child, options?)` explains a child record
// - `isOutermost` is true for the problem's own integral, which gets the most detail
// - `subject` is the integral that this one is a rewritten form of, if any, and `isScaled` is true
//   if it is a constant multiple of this one
// - `usedLetters` are the variables of this integral and of those around it
// - `statedFormulas` are the general formulas that an earlier step has shown
const EXPLAINERS = {
  absoluteValue: explainAbsoluteValue,
  constantMultiple: explainConstantMultiple,
  cyclicParts: explainCyclicParts,
  inverseSubstitution: explainInverseSubstitution,
  partialFractions: explainPartialFractions,
  parts: explainParts,
  reduction: explainReduction,
  reverseProduct: explainReverseProduct,
  rewrite: explainRewrite,
  simplification: explainSimplification,
  substitution: explainSubstitution,
  sum: explainSum,
  tabularParts: explainTabularParts,
  trigonometricSubstitution: explainTrigonometricSubstitution,
  weierstrassSubstitution: explainWeierstrassSubstitution,
};

function explainRule(rule, shared, options) {
  const { writer, explainedKeys } = shared;
  const scope = { ...shared, usedLetters: [...shared.usedLetters, rule.variable.name] };
  const explainPart = (child, childOptions) =>
    explainRule(scaleRule(child, ONE), scope, childOptions);
  const context = { ...scope, ...options, explainPart };

  if (isTableTerm(rule)) {
    explainTableTerm(rule, context);
  } else if (explainedKeys.has(rule.integrand.key)) {
    writer.addStep('This integral was found above.', formatSolvedIntegral(rule, writer));
  } else if (context.isOutermost || writer.isWithinDetailLimit(rule.antiderivative)) {
    EXPLAINERS[rule.name](rule, context);
  } else {
    writer.addStep('Integrate this part by the same methods.', formatSolvedIntegral(rule, writer));
  }
  explainedKeys.add(rule.integrand.key);
}

/** Words the rule record of findAntiderivative. The last step ends in the antiderivative plus C. */
export function createAntiderivativeSteps(rule, format) {
  const { variable, antiderivative } = rule;
  const constantLetter = getParameterLetter('C', variable);
  const writer = createStepWriter(format);
  const isSimplified = rule.name === 'simplification';
  explainRule(
    scaleRule(isSimplified ? rule.children[0] : rule, ONE),
    { writer, explainedKeys: new Set(), statedFormulas: new Set(), usedLetters: [] },
    { isOutermost: true },
  );
  if (isSimplified) {
    writer.addStep(
      dropsConstantTerm(rule)
        ? `Simplify. Any constant term becomes part of ${constantLetter}.`
        : 'Simplify.',
      `F(${writer.formatNode(variable)}) = ${writer.formatNode(antiderivative)}`,
    );
  }
  writer.appendTerm(constantLetter);
  return writer.steps;
}
