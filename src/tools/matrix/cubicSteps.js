// `variable` is the unknown of the cubic with no squared term: t after a substitution, or else λ.
import { ONE, compareReals, getSign, isRational, isZero } from '../../math/matrix/reals.js';
import { LAMBDA, LINE_BREAK, LIST_SEPARATOR } from './matrixLatex.js';

const DISCRIMINANT_FORMULA = 'D = \\frac{q^2}{4} + \\frac{p^3}{27}';
const ANGLE_FORMULA = '\\cos \\theta = \\frac{3q}{2p} \\sqrt{-\\frac{3}{p}}';
const COSINE_FORMULA = '2 \\sqrt{-\\frac{p}{3}} \\cos(\\frac{\\theta + 2 \\pi k}{3})';
const CARDANO_FORMULA =
  '\\sqrt[3]{-\\frac{q}{2} + \\sqrt{D}} + \\sqrt[3]{-\\frac{q}{2} - \\sqrt{D}}';

/** The lines of `formulas`, then the values of t. The values of λ have a step of their own. */
function formatSolution(formulas, variable, roots, { formatRelation, formatComponents }) {
  if (variable === LAMBDA) return formulas.join(LINE_BREAK);
  const values = `${variable} ${formatRelation(roots)} ${formatComponents(roots).join(LIST_SEPARATOR)}`;
  return [...formulas, values].join(LINE_BREAK);
}

function createSubstitutionStep({ polynomial, cubic: { shift, p, q } }, variable, notation) {
  const reason = polynomial.every(isRational) ? 'There is no rational root' : 'Trial finds no root';
  const lines = [
    `${variable}^3 + p ${variable} + q = 0`,
    `${notation.formatEquation('p', p)}, \\quad ${notation.formatEquation('q', q)}`,
  ];
  const text = `${reason}, so use the cubic formula.`;
  if (isZero(shift)) return { text, expr: lines.join(LINE_BREAK) };

  const substitution = `${LAMBDA} ${notation.formatRelation([shift])} ${notation.formatPolynomial([shift, ONE], variable)}`;
  return {
    text: `${text} First substitute to remove the squared term.`,
    expr: [substitution, ...lines].join(LINE_BREAK),
  };
}

function createCosineStep({ roots }, variable, notation) {
  const formulas = [ANGLE_FORMULA, `${variable} = ${COSINE_FORMULA}`];
  return {
    text: 'D is negative, so there are three real roots. The cosine formula gives them for k = 0, 1 and 2.',
    expr: formatSolution(formulas, variable, [...roots].sort(compareReals), notation),
  };
}

function createCardanoSteps(
  { discriminant, roots: [firstRoot, ...otherRoots] },
  variable,
  notation,
) {
  const conclusion = isZero(discriminant)
    ? 'D is 0, so a root is repeated.'
    : 'D is positive, so there is one real root and a complex pair.';
  const rootName = `${variable}_1`;
  const pairFormula = `${variable} = \\frac{-${rootName} \\pm \\sqrt{-3 ${rootName}^2 - 4p}}{2}`;
  return [
    {
      text: `${conclusion} Cardano's formula gives the first root.`,
      expr: notation.formatEquation(`${rootName} = ${CARDANO_FORMULA}`, firstRoot),
    },
    {
      text: 'Divide by its factor, and solve the quadratic that is left.',
      expr: formatSolution([pairFormula], variable, otherRoots, notation),
    },
  ];
}

/** The steps that solve a cubic characteristic equation analytically. */
export function createCubicSteps(equation, notation) {
  const { cubic } = equation;
  const variable = isZero(cubic.shift) ? LAMBDA : 't';
  const rootSteps =
    getSign(cubic.discriminant) < 0
      ? [createCosineStep(cubic, variable, notation)]
      : createCardanoSteps(cubic, variable, notation);
  return [
    createSubstitutionStep(equation, variable, notation),
    {
      text: 'The sign of D tells how many roots are real.',
      expr: notation.formatEquation(DISCRIMINANT_FORMULA, cubic.discriminant),
    },
    ...rootSteps,
  ];
}
