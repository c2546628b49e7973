import { getCommonDenominator } from '../../math/matrix/getCommonDenominator.js';
import { mapMatrix } from '../../math/matrix/matrices.js';
import { isOne, isRational, isZero, multiplyReals } from '../../math/matrix/reals.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { roundValue } from '../../typesetting/latex/formatValue.js';
import { formatFraction, getRelationSymbol } from '../../typesetting/latex/latexHelpers.js';
import { layoutFormula } from '../../typesetting/layout/layoutFormula.js';
import { createPropertyTiles } from './createPropertyTiles.js';
import { createCofactorSteps, createGaussJordanSteps } from './inverseSteps.js';
import { encloseMatrix } from './matrixLatex.js';

const SINGULAR_MESSAGE = 'Matrix is singular (det = 0); no inverse.';
const NEARLY_SINGULAR_NOTE = 'The determinant is so small beside the entries that it counts as 0.';
// What the result card of a 320 pt screen holds at the smallest legible font size.
const MAX_ANSWER_WIDTH_EM = 17;

function fitsResultCard({ latex }) {
  return layoutFormula(latex, { fontSize: 1 }).width <= MAX_ANSWER_WIDTH_EM;
}

/** Writes `numerators`/`divisor` with the fraction in front, or null if that is not exact. */
function formatScaledMatrix(numerators, divisor, { isExact, formatScalar, formatMatrix }) {
  if (isOne(divisor) || ![divisor, ...numerators.flat()].every(isExact)) return null;
  return `${formatFraction(1, formatScalar(divisor))} ${formatMatrix(numerators)}`;
}

/** Returns the exact forms of the inverse as `{ factored, expanded }`. Either may be null. */
function formatExactForms({ determinant, inversion: { adjugate, inverse } }, notation) {
  if (!inverse.flat().every(notation.isExact)) {
    return { factored: formatScaledMatrix(adjugate, determinant, notation), expanded: null };
  }
  const expanded = notation.formatMatrix(inverse);
  if (!expanded.includes('\\frac')) return { factored: null, expanded };
  const denominator = getCommonDenominator(inverse.flat());
  const numerators = mapMatrix(inverse, (entry) => multiplyReals(entry, denominator));
  return { factored: formatScaledMatrix(numerators, denominator, notation), expanded };
}

/** The answer is the first form that fits a small phone, and the other forms are details. */
function describeInverse(result, notation) {
  const { factored, expanded } = formatExactForms(result, notation);
  const { inverse } = result.inversion;
  const rounded = encloseMatrix(mapMatrix(inverse, notation.formatRounded));
  const isExactDecimal = (entry) =>
    isRational(entry) && roundValue(entry, notation.format.decimals).isExact;
  const relation = getRelationSymbol(inverse.flat().every(isExactDecimal));
  const forms = [
    { label: 'With a common factor', relation: '=', latex: factored },
    { label: 'Entry by entry', relation: '=', latex: expanded },
    { label: 'In decimals', relation, latex: rounded === expanded ? null : rounded },
  ].filter(({ latex }) => latex !== null);
  const answerForm = forms.find(fitsResultCard) ?? forms[forms.length - 1];
  // Paste reads a copied answer back, so the summary never has a factor in front.
  const summaryForm = forms.find(({ latex }) => latex !== factored);
  const formatForm = (form) => `A^{-1} ${form.relation} ${form.latex}`;
  return {
    summary: formatPlainText(formatForm(summaryForm)),
    lines: [formatForm(answerForm)],
    details: forms
      .filter((form) => form !== answerForm)
      .map((form) => ({ label: form.label, expr: formatForm(form) })),
  };
}

export function explainInverse(result, notation) {
  const { determinant, rank, trace } = createPropertyTiles(result, notation);
  const steps = createCofactorSteps(result, notation);
  const { summary, ...content } = result.inversion
    ? describeInverse(result, notation)
    : { summary: SINGULAR_MESSAGE, message: SINGULAR_MESSAGE };
  const answer = { heading: 'Inverse', ...content };

  // The rank and the row steps use no threshold, so they would contradict the message.
  if (!result.inversion && !isZero(result.determinant)) {
    return {
      summary,
      answer: { ...answer, tiles: [determinant, trace], notes: [NEARLY_SINGULAR_NOTE] },
      explanation: { steps },
    };
  }
  const methods = [
    { label: 'Cofactors', steps },
    { label: 'Row steps', steps: createGaussJordanSteps(result, notation) },
  ];
  return {
    summary,
    answer: { ...answer, tiles: [determinant, rank, trace] },
    explanation: { steps, methods },
  };
}
