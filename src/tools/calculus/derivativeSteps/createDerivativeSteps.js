import { areEqual } from '../../../math/expression/nodes.js';
import { createStepWriter } from '../createStepWriter.js';
import { explainBasicTerm, isBasicTerm } from './basicRuleSteps.js';
import {
  explainChainRule,
  explainConstantMultipleRule,
  explainLogarithmicRule,
  explainProductRule,
  explainQuotientRule,
  explainSumRule,
} from './compoundRuleSteps.js';
import { formatResult, getPartLetters } from './derivativeNotation.js';

const EXPLAINERS = {
  sum: explainSumRule,
  constantMultiple: explainConstantMultipleRule,
  product: explainProductRule,
  quotient: explainQuotientRule,
  chain: explainChainRule,
  logarithmic: explainLogarithmicRule,
};

function explainRule(rule, context) {
  if (isBasicTerm(rule)) {
    explainBasicTerm(rule, context);
  } else if (context.writer.isWithinDetailLimit(rule.derivative) && getPartLetters(context)) {
    EXPLAINERS[rule.name](rule, context, explainRule);
  } else {
    context.writer.addStep(
      'Differentiate this part by the same rules.',
      formatResult(rule, context),
    );
  }
}

/** Words the rule record of findDerivative. The last step states f′(x). */
export function createDerivativeSteps({ variable, derivative, rule }, format) {
  const writer = createStepWriter(format);
  const label = `f'(${writer.formatNode(variable)})`;
  const conclusion = `${label} = ${writer.formatNode(derivative)}`;
  if (!writer.isWithinDetailLimit(rule.derivative)) {
    return [{ text: 'This derivative is too long to show rule by rule.', expr: conclusion }];
  }

  const isSimplifiedNext = !areEqual(derivative, rule.derivative);
  explainRule(rule, { writer, variable, label, depth: 0, isOutermost: true, isSimplifiedNext });
  if (isSimplifiedNext) writer.addStep('Simplify.', conclusion);
  return writer.steps;
}
