import {
  bracketOperand,
  joinEqualities,
  joinTerms,
} from '../../../typesetting/latex/latexHelpers.js';
import { joinFormulas } from '../createStepWriter.js';
import {
  formatDifferential,
  formatIntegral,
  formatScaledIntegral,
  formatSolvedIntegral,
  formatWithDifferential,
} from './integralNotation.js';
import { isImmediate } from './tableSteps.js';

const PART_LETTERS = [
  ['u', 'v'],
  ['p', 'q'],
  ['g', 'h'],
];

/** True if v needs no steps of its own: a table integral, at most of a linear function. */
function needsNoSteps(rule) {
  const isLinearSubstitution =
    rule.name === 'substitution' && rule.derivative.isConstant && !rule.completedSquare;
  const isWrapperRule =
    isLinearSubstitution || ['simplification', 'constantMultiple'].includes(rule.name);
  return isWrapperRule ? needsNoSteps(rule.children[0]) : isImmediate(rule);
}

function listVariableNames({ variable, children }) {
  return [variable.name, ...children.flatMap(listVariableNames)];
}

/** Avoids the letters of the substitutions around the integral, and of those that find v. */
function selectPartLetters(dvRule, usedLetters) {
  const takenLetters = needsNoSteps(dvRule)
    ? usedLetters
    : [...usedLetters, ...listVariableNames(dvRule)];
  return PART_LETTERS.find((pair) => !pair.some((letter) => takenLetters.includes(letter)));
}

/** Names u and dv, finds du and v, and applies the formula. */
function explainRound(round, context, { variable, text, isFormulaShown }) {
  const { writer, usedLetters, explainPart } = context;
  const { dvRule, integrand, boundaryTerm, remainder } = round;
  const [u, v] = selectPartLetters(dvRule, usedLetters);
  const choiceLines = [
    ...(isFormulaShown ? [`\\int ${u} \\, d${v} = ${u}${v} - \\int ${v} \\, d${u}`] : []),
    joinFormulas(
      `${u} = ${writer.formatNode(round.u)}`,
      `d${v} = ${formatWithDifferential(dvRule.integrand, variable, writer)}`,
    ),
  ];
  const derivedLine = joinFormulas(
    `d${u} = ${formatWithDifferential(round.du, variable, writer)}`,
    `${v} = ${writer.formatNode(dvRule.antiderivative)}`,
  );
  const appliedLine = joinEqualities(
    formatIntegral({ integrand, variable }, writer),
    joinTerms([
      writer.formatNode(boundaryTerm),
      formatScaledIntegral({ integrand: remainder, variable }, writer),
    ]),
  );

  if (needsNoSteps(dvRule)) {
    writer.addStep(text, ...choiceLines, derivedLine);
    writer.addStep('Put the parts into the formula.', appliedLine);
  } else {
    writer.addStep(`${text} First find ${v}, the integral of d${v}.`, ...choiceLines);
    explainPart(dvRule);
    writer.addStep('Put the parts into the formula.', derivedLine, appliedLine);
  }
}

export function explainParts(rule, context) {
  const { writer, explainPart, statedFormulas } = context;
  const isFormulaShown = !statedFormulas.has('parts');
  statedFormulas.add('parts');
  const text = isFormulaShown ? 'Integrate by parts.' : 'Integrate by parts again.';
  explainRound(rule, context, { variable: rule.variable, text, isFormulaShown });
  explainPart(rule.children[0]);
  writer.addStep(
    'Put this result back into the parts formula.',
    formatSolvedIntegral(rule, writer),
  );
}

export function explainCyclicParts(rule, context) {
  const { writer } = context;
  const { variable, rounds, boundaryTerms, multiple, divisor } = rule;
  explainRound(rounds[0], context, { variable, text: 'Integrate by parts.', isFormulaShown: true });
  explainRound(rounds[1], context, { variable, text: 'Integrate by parts again.' });

  const letter = variable.name === 'I' ? 'J' : 'I';
  const formatMultiple = (constant) => `${writer.formatCoefficient(constant)} ${letter}`.trim();
  writer.addStep(
    'The integral has come back. Name it, and combine the two equations.',
    `${letter} = ${formatIntegral(rule, writer)}`,
    `${letter} = ${joinTerms([writer.formatNode(boundaryTerms), formatMultiple(multiple)])}`,
  );
  writer.addStep(
    'Solve for the integral.',
    `${formatMultiple(divisor)} = ${writer.formatNode(boundaryTerms)}`,
    `${letter} = ${writer.formatNode(rule.antiderivative)}`,
  );
}

export function explainTabularParts(rule, { writer }) {
  const { rows } = rule;
  const tableRows = rows.map(
    ({ derivative, integral }) =>
      `${writer.formatNode(derivative)} & ${writer.formatNode(integral)}`,
  );
  writer.addStep(
    'Integrate by parts repeatedly, in a table: differentiate the polynomial until it is 0, and integrate the other factor as often.',
    `\\begin{array}{c|c} ${tableRows.join(' \\\\ ')} \\end{array}`,
  );
  const products = rows.slice(1).map(({ integral }, index) => {
    const factors = [rows[index].derivative, integral].map((node) =>
      bracketOperand(writer.formatNode(node)),
    );
    return (index % 2 === 0 ? '' : '-') + factors.join(' \\cdot ');
  });
  writer.addStep(
    'Multiply each derivative by the integral one row down, and add with alternating signs.',
    formatSolvedIntegral(rule, writer, joinTerms(products)),
  );
}

export function explainReverseProduct(rule, { writer }) {
  const { variable, u, v, du, dv } = rule;
  writer.addStep(
    'Recognize the result of the product rule.',
    joinEqualities(
      `\\frac{d}{${formatDifferential(variable)}}(${writer.formatProduct(u, v)})`,
      joinTerms([writer.formatProduct(du, v), writer.formatProduct(u, dv)]),
    ),
    formatSolvedIntegral(rule, writer),
  );
}
