import { createSum } from '../../../math/expression/constructors.js';
import { joinEqualities, joinTerms } from '../../../typesetting/latex/latexHelpers.js';
import { orderTermRules } from '../createStepWriter.js';
import { formatIntegral, formatScaledIntegral, formatSolvedIntegral } from './integralNotation.js';
import { explainImmediateTerms, isImmediate } from './tableSteps.js';

export function explainConstantMultiple(rule, context) {
  const { writer, isOutermost, explainPart } = context;
  const [child] = rule.children;
  if (isOutermost) {
    writer.addStep(
      'Move the constant factor in front of the integral.',
      joinEqualities(formatIntegral(rule, writer), formatScaledIntegral(rule, writer)),
    );
    explainPart(child, { isOutermost });
    writer.addStep('Multiply by the constant factor.', formatSolvedIntegral(rule, writer));
  } else if (isImmediate(rule)) {
    explainImmediateTerms(rule, child.children, context);
  } else if (child.name === 'sum') {
    explainPart(child, { subject: context.subject ?? rule, isScaled: true });
  } else {
    explainPart(child);
    writer.appendLine(formatSolvedIntegral(rule, writer));
  }
}

/** Treats some of the terms of a sum as one integral. */
function mergeTerms(terms) {
  return {
    variable: terms[0].variable,
    integrand: createSum(...terms.map(({ integrand }) => integrand)),
    antiderivative: createSum(...terms.map(({ antiderivative }) => antiderivative)),
  };
}

export function explainSum(rule, context) {
  const { writer, isOutermost, explainPart, subject = rule } = context;
  const terms = orderTermRules(rule.integrand, rule.children);
  const immediateTerms = terms.filter(isImmediate);
  const groupedTerms = !isOutermost && immediateTerms.length > 1 ? immediateTerms : [];
  const otherTerms = terms.filter((term) => !groupedTerms.includes(term));

  if (isOutermost) {
    const integrals = terms.map((term) => formatScaledIntegral(term, writer));
    writer.addStep(
      'Use the sum rule: integrate term by term, with the constant factors in front.',
      joinEqualities(formatIntegral(rule, writer), joinTerms(integrals)),
    );
  }
  if (groupedTerms.length > 0) {
    const merged = otherTerms.length === 0 ? rule : mergeTerms(groupedTerms);
    explainImmediateTerms(merged, groupedTerms, context);
  }
  if (otherTerms.length === 0) return;
  otherTerms.forEach((term) => explainPart(term));
  const text = context.isScaled
    ? 'Add the results, and multiply by the constant factor.'
    : 'Add the results.';
  writer.addStep(text, formatSolvedIntegral(subject, writer));
}
