import { replaceKernel } from '../../../math/calculus/integration/substitution/kernels.js';
import { createProduct } from '../../../math/expression/constructors.js';
import { areEqual } from '../../../math/expression/nodes.js';
import { splitConstantFactor } from '../../../math/expression/productParts.js';
import { joinEqualities } from '../../../typesetting/latex/latexHelpers.js';
import { joinFormulas } from '../createStepWriter.js';
import {
  formatDifferential,
  formatScaledIntegral,
  formatSolvedIntegral,
  formatWithDifferential,
} from './integralNotation.js';
import { isImmediate } from './tableSteps.js';

const PURPOSE_TEXTS = {
  root: 'Use a rationalizing substitution to remove the root.',
  euler: 'Use an Euler substitution to remove the root.',
  exponential: 'Substitute for the exponential.',
  logarithm: 'Substitute for the logarithm.',
};

const SUBSTITUTION_TEXT = 'Integrate by substitution.';
const REWRITE_TEXT = 'Write the integral in the new variable.';

/** Writes `du = 2x dx`. */
function formatDifferentials(dependent, derivative, independent, writer) {
  return `${formatDifferential(dependent)} = ${formatWithDifferential(derivative, independent, writer)}`;
}

/** Writes `x = u², dx = 2u du`. */
function formatInverse({ variable, newVariable, inverse, inverseDerivative }, writer) {
  return joinFormulas(
    writer.formatIdentity([variable, inverse]),
    formatDifferentials(variable, inverseDerivative, newVariable, writer),
  );
}

function formatNewIntegral(rule, writer) {
  return joinEqualities(
    formatScaledIntegral(rule, writer),
    formatScaledIntegral(rule.children[0], writer),
  );
}

function explainNewIntegral(rule, { writer, explainPart }) {
  writer.addStep(REWRITE_TEXT, formatNewIntegral(rule, writer));
  explainPart(rule.children[0]);
}

function explainBackSubstitution(rule, { writer }) {
  writer.addStep('Substitute back.', formatSolvedIntegral(rule, writer));
}

/** Shows the integrand as h(g(x)) · g′(x), before g(x) is substituted. */
function explainPreparation(rule, { writer }) {
  const {
    variable,
    newVariable,
    definition,
    derivative,
    identities,
    children: [child],
  } = rule;
  const [constant, savedFactor] = splitConstantFactor(derivative);
  const rest = createProduct(constant, replaceKernel(child.integrand, newVariable, definition));
  const prepared = `\\int ${writer.formatProduct(rest, savedFactor)} \\, ${formatDifferential(variable)}`;
  const method = identities.length > 0 ? 'with a Pythagorean identity' : 'in one function';
  writer.addStep(
    `Set aside a factor for d${newVariable.name}, and write the rest ${method}.`,
    ...identities.map(writer.formatIdentity),
    joinEqualities(formatScaledIntegral(rule, writer), prepared),
  );
}

export function explainSubstitution(rule, context) {
  const { writer, isOutermost } = context;
  const {
    variable,
    newVariable,
    definition,
    derivative,
    solution,
    children: [child],
  } = rule;
  if (rule.completedSquare)
    writer.addStep('Complete the square.', writer.formatIdentity(rule.completedSquare));
  if (rule.needsPreparation) explainPreparation(rule, context);

  const lines = [
    joinFormulas(
      writer.formatIdentity([newVariable, definition]),
      formatDifferentials(newVariable, derivative, variable, writer),
    ),
    ...(solution ? [writer.formatIdentity([solution.kernel, solution.value])] : []),
  ];
  if (!isOutermost && isImmediate(child)) {
    const result = formatSolvedIntegral(rule, writer, formatScaledIntegral(child, writer));
    writer.addStep(SUBSTITUTION_TEXT, ...lines, result);
    return;
  }
  writer.addStep(SUBSTITUTION_TEXT, ...lines);
  explainNewIntegral(rule, context);
  explainBackSubstitution(rule, context);
}

export function explainInverseSubstitution(rule, context) {
  const { writer } = context;
  writer.addStep(
    PURPOSE_TEXTS[rule.purpose],
    writer.formatIdentity([rule.newVariable, rule.definition]),
    formatInverse(rule, writer),
    ...(rule.rootIdentity ? [writer.formatIdentity(rule.rootIdentity)] : []),
  );
  explainNewIntegral(rule, context);
  explainBackSubstitution(rule, context);
}

export function explainWeierstrassSubstitution(rule, context) {
  const { writer } = context;
  const { variable, newVariable, definition, inverseDerivative, identities } = rule;
  writer.addStep(
    'Use the Weierstrass substitution, the tangent of half the angle.',
    joinFormulas(
      writer.formatIdentity([newVariable, definition]),
      formatDifferentials(variable, inverseDerivative, newVariable, writer),
    ),
    joinFormulas(...identities.map(writer.formatIdentity)),
  );
  explainNewIntegral(rule, context);
  explainBackSubstitution(rule, context);
}

export function explainTrigonometricSubstitution(rule, context) {
  const { writer } = context;
  const {
    functionName,
    rootIdentity,
    singleAngleForm,
    triangleValues,
    children: [child],
  } = rule;
  const quadrants = functionName === 'sec' ? 'first or third' : 'first or fourth';
  writer.addStep(
    `Use a trigonometric substitution, with the angle in the ${quadrants} quadrant.`,
    formatInverse(rule, writer),
    writer.formatIdentity(rootIdentity),
  );
  explainNewIntegral(rule, context);
  if (!areEqual(singleAngleForm, child.antiderivative)) {
    writer.addStep(
      'Use the double-angle identities to get functions of the angle itself.',
      writer.formatIdentity([child.antiderivative, singleAngleForm]),
    );
  }
  const isAngleShifted =
    functionName === 'sec' && triangleValues.some(([node]) => areEqual(node, rule.newVariable));
  const remark = isAngleShifted
    ? ' In the third quadrant the angle is π more, which only changes the constant.'
    : '';
  writer.addStep(
    `Read the values from the right triangle of the substitution.${remark}`,
    joinFormulas(...triangleValues.map(writer.formatIdentity)),
  );
  explainBackSubstitution(rule, context);
}
