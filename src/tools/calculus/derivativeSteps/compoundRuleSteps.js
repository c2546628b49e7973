// Each function takes a rule record, its context, and `explainRule` for the rule's children.
import { createProduct } from '../../../math/expression/constructors.js';
import { createNumber, createSymbol } from '../../../math/expression/nodes.js';
import { expandAndCollect } from '../../../math/simplification/combineFractions.js';
import {
  bracketOperand,
  formatFraction,
  joinEqualities,
  joinTerms,
} from '../../../typesetting/latex/latexHelpers.js';
import { joinFormulas, orderTermRules } from '../createStepWriter.js';
import { isBasicRule } from './basicRuleSteps.js';
import {
  formatConclusion,
  formatOperator,
  formatResult,
  formatSubject,
  getPartLetters,
} from './derivativeNotation.js';

const MAX_MULTIPLIED_TERM_COUNT = 4;

const isShortBasicRule = (rule) =>
  isBasicRule(rule) && rule.children.length <= MAX_MULTIPLIED_TERM_COUNT;

/** Returns the context of a child rule. A child with a `letter` is a named part, such as u. */
function createChildContext(context, letter) {
  return letter
    ? { ...context, depth: context.depth + 1, label: `${letter}'`, isOutermost: false }
    : { ...context, label: null, isOutermost: false };
}

export function explainSumRule(rule, context, explainRule) {
  const { writer, variable } = context;
  if (!context.isOutermost && isBasicRule(rule)) {
    writer.addStep('Differentiate term by term.', formatResult(rule, context));
    return;
  }
  const children = orderTermRules(rule.expression, rule.children);
  const terms = children.map(({ expression }) =>
    formatOperator(writer.formatNode(expression), variable),
  );
  writer.addStep(
    'Use the sum rule: differentiate term by term.',
    joinEqualities(formatSubject(rule, context), joinTerms(terms)),
  );
  children.forEach((child) => explainRule(child, createChildContext(context)));
  writer.addStep('Add the results.', formatConclusion(rule, context));
}

export function explainConstantMultipleRule(rule, context, explainRule) {
  const [child] = rule.children;
  explainRule(child, { ...context, label: null });
  const product = context.writer.formatProduct(rule.constant, child.derivative);
  context.writer.addStep(
    'Multiply by the constant factor.',
    formatConclusion(rule, context, product),
  );
}

/** States a rule of two parts, names the parts and differentiates them. */
function explainParts(rule, context, explainRule, { text, createFormula }) {
  const letters = getPartLetters(context);
  const definitions = rule.children.map(
    ({ expression }, index) => `${letters[index]} = ${context.writer.formatNode(expression)}`,
  );
  context.writer.addStep(text, createFormula(...letters), joinFormulas(...definitions));
  rule.children.forEach((child, index) => {
    explainRule(child, createChildContext(context, letters[index]));
  });
}

export function explainProductRule(rule, context, explainRule) {
  const { writer } = context;
  const [left, right] = rule.children;
  explainParts(rule, context, explainRule, {
    text: 'Use the product rule.',
    createFormula: (u, v) => `(${u}${v})' = ${u}'${v} + ${u}${v}'`,
  });
  const sum = joinTerms([
    writer.formatProduct(left.derivative, right.expression),
    writer.formatProduct(left.expression, right.derivative),
  ]);
  writer.addStep('Put the parts into the product rule.', formatConclusion(rule, context, sum));
}

/** Lists the quotient rule with its parts put in, and then with its two products multiplied out. */
function listQuotientSides({ children: [top, bottom] }, writer) {
  const pairs = [
    [top.derivative, bottom.expression],
    [top.expression, bottom.derivative],
  ];
  const numerators = [pairs.map((pair) => writer.formatProduct(...pair)).join(' - ')];
  if ([top, bottom].every(isShortBasicRule)) {
    const [minuend, subtrahend] = pairs.map((pair) => expandAndCollect(createProduct(...pair)));
    numerators.push(
      `${writer.formatNode(minuend)} - ${bracketOperand(writer.formatNode(subtrahend))}`,
    );
  }
  const denominator = writer.formatPower(bottom.expression, createNumber(2));
  return numerators.map((numerator) => formatFraction(numerator, denominator));
}

export function explainQuotientRule(rule, context, explainRule) {
  const { writer, variable, label, isOutermost, isSimplifiedNext } = context;
  explainParts(rule, context, explainRule, {
    text: 'Use the quotient rule.',
    createFormula: (u, v) =>
      `${formatOperator(formatFraction(u, v), variable)} = \\frac{${u}'${v} - ${u}${v}'}{${v}^{2}}`,
  });
  const sides = listQuotientSides(rule, writer);
  // A half-collected numerator is harder to follow than the simplified one of the next step.
  const conclusion =
    label && isOutermost && isSimplifiedNext
      ? joinEqualities(label, ...sides)
      : formatConclusion(rule, context, ...sides);
  writer.addStep('Put the parts into the quotient rule.', conclusion);
}

export function explainChainRule(rule, context, explainRule) {
  const { writer } = context;
  const [inner] = rule.children;
  const [letter] = getPartLetters(context);
  const innerSymbol = createSymbol(letter);
  const outer = writer.formatNode(rule.createOuter(innerSymbol));
  const definition = `${letter} = ${writer.formatNode(inner.expression)}`;
  const outerResult = joinEqualities(
    formatOperator(outer, innerSymbol),
    writer.formatNode(rule.createOuterDerivative(innerSymbol)),
  );
  const product = writer.formatProduct(rule.outerDerivative, inner.derivative);

  if (!context.isOutermost && isBasicRule(inner)) {
    writer.addStep(
      `Use the chain rule, with ${letter} as the inner function.`,
      joinFormulas(definition, `${letter}' = ${writer.formatNode(inner.derivative)}`),
      outerResult,
      formatConclusion(rule, context, product),
    );
    return;
  }
  writer.addStep(
    'Use the chain rule: multiply the derivatives of the outer and the inner function.',
    `\\text{outer: } ${outer}`,
    `\\text{inner: } ${definition}`,
  );
  writer.addStep('Differentiate the outer function.', outerResult);
  explainRule(inner, createChildContext(context, letter));
  writer.addStep(
    `Multiply the two derivatives, and replace ${letter} by the inner function.`,
    formatConclusion(rule, context, product),
  );
}

export function explainLogarithmicRule(rule, context, explainRule) {
  const { writer, variable } = context;
  const [logarithm] = rule.children;
  const y = variable.name === 'y' ? 'k' : 'y';
  writer.addStep(
    'Both the base and the exponent vary, so use logarithmic differentiation.',
    `${y} = ${writer.formatNode(rule.expression)}`,
    `\\ln ${y} = ${writer.formatNode(logarithm.expression)}`,
  );
  explainRule(logarithm, createChildContext(context));
  writer.addStep(
    `Differentiate the left side by the chain rule, and multiply by ${y}.`,
    `\\frac{${y}'}{${y}} = ${writer.formatNode(logarithm.derivative)}`,
    formatConclusion(rule, context),
  );
}
