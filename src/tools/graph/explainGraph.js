import { createSet } from '../../math/graph/analysis.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import {
  listConstantSteps,
  listInverseSteps,
  listLinearSteps,
  listQuadraticSteps,
  listSquareRootSteps,
} from './algebraicSteps.js';
import { listCustomSteps } from './customSteps.js';
import { FUNCTION_TYPES } from './functionTypes.js';
import { listFacts, listInterceptFacts } from './graphFacts.js';
import { GraphNotation, formatList } from './GraphNotation.js';
import { joinLines } from './sharedSteps.js';
import { listTangentSteps, listWaveSteps } from './trigonometricSteps.js';

const STEP_BUILDERS = {
  constant: listConstantSteps,
  linear: listLinearSteps,
  quadratic: listQuadraticSteps,
  wave: listWaveSteps,
  tangent: listTangentSteps,
  inverse: listInverseSteps,
  sqrt: listSquareRootSteps,
  custom: listCustomSteps,
};

function createFirstStep({ type }, equation) {
  if (type === 'custom') return { text: 'Start with the function.', expr: equation };
  return {
    text: 'Put your values into the general form.',
    expr: joinLines(`y = ${FUNCTION_TYPES[type].generalForm}`, equation),
  };
}

function listNotes({ shape, period, isResolved }, rangeText) {
  if (period) return ['k stands for any integer.'];
  if (shape !== 'custom') return [];
  return isResolved
    ? [`Numeric: found by searching ${rangeText}.`]
    : [
        `Numeric: the curve turns or breaks too often to describe ${rangeText}. Try a narrower x range.`,
      ];
}

function explainFunction(definition, analysis, format, rangeText) {
  const notation = new GraphNotation(definition, format);
  const relation = notation.formatRelation(...Object.values(definition.parameters ?? {}));
  const equation = `${notation.output} ${relation} ${definition.latex}`;
  const interceptFacts = listInterceptFacts(analysis, notation);
  return {
    color: definition.color,
    equation,
    interceptFacts,
    facts: listFacts(analysis, interceptFacts, notation),
    notes: listNotes(analysis, rangeText),
    steps: [
      createFirstStep(definition, equation),
      ...STEP_BUILDERS[analysis.shape](definition, analysis, notation),
    ],
  };
}

function explainIntersection(
  { indexes, points, overlaps, isResolved },
  functions,
  format,
  rangeText,
) {
  const [first, second] = indexes.map((index) => functions[index]);
  const notation = new GraphNotation(
    { isTrigonometric: first.isTrigonometric || second.isTrigonometric },
    format,
  );
  const expr = formatList([
    ...points.map((point) => notation.formatPoint(point)),
    ...overlaps.map((interval) => notation.formatSet(createSet(interval), 'x')),
  ]);
  const text = isResolved ? 'None in the x range' : 'Not found; try a narrower x range';
  const equation = `${first.latex} = ${second.latex}`;
  const instruction = `To find where the ${first.color} and ${second.color} curves meet, set the functions equal and solve ${rangeText}.`;
  const conclusion = isResolved
    ? 'There is no solution in that range.'
    : 'The solutions could not all be found.';
  return {
    colors: [first.color, second.color],
    fact: {
      label: `Intersections, ${first.color} and ${second.color}`,
      ...(expr ? { expr } : { text }),
    },
    step: expr
      ? { text: instruction, expr: joinLines(equation, expr) }
      : { text: `${instruction} ${conclusion}`, expr: equation },
  };
}

function addIntersections(section, intersections) {
  const ownIntersections = intersections.filter(({ colors }) => colors.includes(section.color));
  return {
    ...section,
    facts: [...section.facts, ...ownIntersections.map(({ fact }) => fact)],
    steps: [...section.steps, ...ownIntersections.map(({ step }) => step)],
  };
}

function summarizeFacts(facts) {
  return facts
    .map(
      ({ label, expr, text }) => `${label}: ${expr ? formatPlainText(expr) : text.toLowerCase()}`,
    )
    .join('; ');
}

/** One curve's intercepts, or where two curves meet. Three curves have no one-line answer. */
function summarizeGraph(sections, [intersectionFact]) {
  if (sections.length === 1) return summarizeFacts(sections[0].interceptFacts);
  if (sections.length > 2 || !intersectionFact.expr) return null;
  return summarizeFacts([{ ...intersectionFact, label: 'Intersections' }]);
}

/** With several functions, a row that names each one heads its facts in the shared text. */
function listSharedFacts(sections) {
  if (sections.length === 1) return sections[0].facts;
  return sections.flatMap(({ color, equation, facts }, index) => [
    { label: `Function ${index + 1} (${color})`, expr: equation },
    ...facts,
  ]);
}

/**
 * For the screen, `answer` also has `sections`, the facts, notes and steps of each function, and the
 * `format` in which to label points.
 */
export function explainGraph({ functions, xRange }, result, format) {
  const axisNotation = new GraphNotation(
    { isTrigonometric: result.xTickUnit !== 'number' },
    format,
  );
  const [from, to] = [xRange.from, xRange.to].map((x) => formatPlainText(axisNotation.formatX(x)));
  const rangeText = `from ${from} to ${to}`;

  const sections = functions.map((definition, index) =>
    explainFunction(definition, result.analyses[index], format, rangeText),
  );
  const intersections = result.intersections.map((intersection) =>
    explainIntersection(intersection, functions, format, rangeText),
  );
  const intersectionFacts = intersections.map(({ fact }) => fact);
  const title = sections.map(({ equation }) => formatPlainText(equation)).join(', ');

  return {
    title,
    problem: `Graph ${title} ${rangeText}`,
    summary: summarizeGraph(sections, intersectionFacts) ?? title,
    answer: {
      heading: 'Intercepts and trends',
      facts: [...listSharedFacts(sections), ...intersectionFacts],
      notes: [...new Set(sections.flatMap(({ notes }) => notes))],
      sections: sections.map((section) => addIntersections(section, intersections)),
      format,
    },
    explanation: {
      steps: [...sections.flatMap(({ steps }) => steps), ...intersections.map(({ step }) => step)],
    },
  };
}
