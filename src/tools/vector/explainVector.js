import { getConstantSign } from '../../math/expression/approximateConstant.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { formatDerivation } from '../../typesetting/latex/formatDerivation.js';
import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import { formatTuple } from '../../typesetting/latex/latexHelpers.js';
import { explainAdditionalResults } from './additionalResults.js';
import { describeDrawing } from './describeDrawing.js';
import { VECTOR_NAMES } from './parseVectorInputs.js';
import { createProductSteps } from './productSteps.js';
import {
  CROSS_PRODUCT,
  DOT_PRODUCT,
  formatAngle,
  formatScalarResult,
  formatVector,
} from './vectorNotation.js';

/** States both vectors as typed, so that 5cos(30°) is not replaced by its value. */
function formatProblem(problem, format) {
  const equations = VECTOR_NAMES.map((name) => {
    const parts = problem[name].map(
      (component, index) => problem.readings[`${name}.${index}`] ?? formatLatex(component, format),
    );
    return `${name} = ${formatTuple(parts)}`;
  });
  return formatPlainText(equations.join(', '));
}

function listNotes({ angle, dotProduct, isParallel, isPerpendicular }) {
  if (angle === null) return ['The angle is undefined, because a zero vector has no direction.'];
  if (isPerpendicular) return ['u and v are perpendicular.'];
  if (!isParallel) return [];
  return getConstantSign(dotProduct) > 0
    ? ['u and v are parallel and point the same way.']
    : ['u and v are parallel and point opposite ways.'];
}

function formatProductLines({ dotProduct, crossProduct }, format) {
  const crossLatex =
    crossProduct.length === 1
      ? formatScalarResult(crossProduct[0], format)
      : formatVector(crossProduct, format);
  return [
    formatDerivation(DOT_PRODUCT, formatScalarResult(dotProduct, format)),
    formatDerivation(CROSS_PRODUCT, crossLatex),
  ];
}

function createTiles(result, format) {
  const lengthTiles = VECTOR_NAMES.map((name) => ({
    label: `Length of ${name}`,
    expr: formatScalarResult(result[name].length, format),
  }));
  const angleValue = result.angle
    ? { expr: formatAngle(result.angle, format) }
    : { text: 'Undefined' };
  return [...lengthTiles, { label: 'Angle', ...angleValue }];
}

/** Besides the tool contract, returns the `drawing` for the plot. */
export function explainVector(problem, result, format) {
  const title = formatProblem(problem, format);
  const lines = formatProductLines(result, format);
  const steps = createProductSteps(problem, result, format);
  const additionalResults = explainAdditionalResults(problem, result, format);

  return {
    title,
    problem: `Vectors ${title}`,
    summary: lines.map(formatPlainText).join('; '),
    answer: {
      heading: 'Dot and cross product',
      lines,
      tiles: createTiles(result, format),
      details: additionalResults.details,
      notes: listNotes(result),
    },
    explanation: {
      steps,
      methods: [
        { label: 'Products and angle', steps },
        { label: 'Other results', steps: additionalResults.steps },
      ],
    },
    drawing: describeDrawing(problem, result, format),
  };
}
