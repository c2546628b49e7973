import { ONE, compareReals, getSign, isZero } from '../../math/matrix/reals.js';
import { LINE_BREAK, LIST_SEPARATOR } from './matrixLatex.js';

const DISCRIMINANT_FORMULA = 'D = \\frac{q^2}{4} + \\frac{p^3}{27}';
const COSINE_FORMULAS = [
  '\\cos \\theta = \\frac{3q}{2p} \\sqrt{-\\frac{3}{p}}',
  't = 2 \\sqrt{-\\frac{p}{3}} \\cos(\\frac{\\theta + 2 \\pi k}{3})',
];
const CARDANO_FORMULA =
  't_1 = \\sqrt[3]{-\\frac{q}{2} + \\sqrt{D}} + \\sqrt[3]{-\\frac{q}{2} - \\sqrt{D}}';
const PAIR_FORMULA = 't = \\frac{-t_1 \\pm \\sqrt{-3 t_1^2 - 4p}}{2}';

function formatRootList(roots, { formatRelation, formatComponents }) {
  return `t ${formatRelation(roots)} ${formatComponents(roots).join(LIST_SEPARATOR)}`;
}

function createSubstitutionStep({ shift, p, q }, notation) {
  const substitution = notation.formatPolynomial([shift, ONE], 't');
  const lines = [
    `\\lambda ${notation.formatRelation([shift])} ${substitution}`,
    't^3 + pt + q = 0',
    `${notation.formatEquation('p', p)}, \\quad ${notation.formatEquation('q', q)}`,
  ];
  const preparation = isZero(shift)
    ? 'The cubic has no squared term to remove.'
    : 'First substitute to remove the squared term.';
  return {
    text: `There is no simple root, so use the cubic formula. ${preparation}`,
    expr: lines.join(LINE_BREAK),
  };
}

function createCosineStep({ roots }, notation) {
  const rootList = formatRootList([...roots].sort(compareReals), notation);
  return {
    text: 'D is negative, so there are three real roots. The cosine formula gives them for k = 0, 1 and 2.',
    expr: [...COSINE_FORMULAS, rootList].join(LINE_BREAK),
  };
}

function createCardanoSteps({ discriminant, roots: [firstRoot, ...otherRoots] }, notation) {
  const conclusion = isZero(discriminant)
    ? 'D is 0, so a root is repeated.'
    : 'D is positive, so there is one real root and a complex pair.';
  return [
    {
      text: `${conclusion} Cardano's formula gives the first root.`,
      expr: notation.formatEquation(CARDANO_FORMULA, firstRoot),
    },
    {
      text: 'Divide by its factor, and solve the quadratic that is left.',
      expr: [PAIR_FORMULA, formatRootList(otherRoots, notation)].join(LINE_BREAK),
    },
  ];
}

/** The steps that solve a cubic characteristic equation analytically. */
export function createCubicSteps({ cubic }, notation) {
  const rootSteps =
    getSign(cubic.discriminant) < 0
      ? [createCosineStep(cubic, notation)]
      : createCardanoSteps(cubic, notation);
  return [
    createSubstitutionStep(cubic, notation),
    {
      text: 'The sign of D tells how many roots are real.',
      expr: notation.formatEquation(DISCRIMINANT_FORMULA, cubic.discriminant),
    },
    ...rootSteps,
  ];
}
