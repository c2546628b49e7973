import { formatScaledIntegral, formatSolvedIntegral } from './integralNotation.js';

export function explainAbsoluteValue(rule, { writer, explainPart }) {
  const { variable, magnitude, zero, pieces, children } = rule;
  const argument = writer.formatNode(magnitude.argument);
  const formatCases = (formulas) =>
    ['>', '<'].map((relation, index) => `${argument} ${relation} 0: \\quad ${formulas[index]}`);

  writer.addStep(
    'Remove the absolute value by taking two cases.',
    ...formatCases(children.map((child) => formatScaledIntegral(child, writer))),
  );
  children.forEach((child) => explainPart(child));
  writer.addStep(
    'Choose constants that make the two cases agree where they meet.',
    writer.formatIdentity([variable, zero]),
    ...formatCases(pieces.map(writer.formatNode)),
  );
  writer.addStep('Write both cases as one formula.', formatSolvedIntegral(rule, writer));
}
