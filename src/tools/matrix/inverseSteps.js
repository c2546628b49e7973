import { isOne, isZero } from '../../math/matrix/reals.js';
import { formatDerivation } from '../../typesetting/latex/formatDerivation.js';
import { createDeterminantSteps } from './determinantSteps.js';
import { LINE_BREAK } from './matrixLatex.js';
import { createRowSteps } from './rowSteps.js';

const ADJUGATE = '\\operatorname{adj} A';

function createAdjugateSteps({ cofactors, adjugate }, { formatMatrixEquation }) {
  const expr = formatMatrixEquation(ADJUGATE, adjugate);
  if (adjugate.length === 2) {
    const text =
      'The determinant is not 0, so the inverse exists. For the adjugate, swap the diagonal entries and change the sign of the other two.';
    return [{ text, expr }];
  }
  return [
    {
      text: 'The determinant is not 0, so the inverse exists. Find the cofactor of every entry: its minor, with the signs alternating.',
      expr: `C_{ij} = (-1)^{i+j} M_{ij}${LINE_BREAK}${formatMatrixEquation('C', cofactors)}`,
    },
    { text: 'Transpose the cofactors to get the adjugate.', expr },
  ];
}

function createDivisionStep({ determinant, inversion: { inverse } }, notation) {
  const { formatDivision, formatMatrix, markRounded } = notation;
  const value = markRounded(formatMatrix(inverse), inverse.flat());
  if (isOne(determinant)) {
    return {
      text: 'The inverse is the adjugate divided by the determinant, and dividing by 1 changes nothing.',
      expr: formatDerivation('A^{-1}', ADJUGATE, value),
    };
  }
  const quotient = markRounded(formatDivision(ADJUGATE, determinant), [determinant]);
  return {
    text: 'Divide the adjugate by the determinant.',
    expr: formatDerivation('A^{-1}', `\\frac{1}{\\det A} ${ADJUGATE}`, quotient, value),
  };
}

function createSingularStep({ determinant }) {
  if (isZero(determinant)) {
    return {
      text: 'The inverse is the adjugate divided by the determinant. Nothing can be divided by 0, so there is no inverse.',
      expr: '\\det A = 0',
    };
  }
  return {
    text: 'With each row scaled to a largest entry of 1, the determinant is so small that it counts as 0.',
    expr: '\\left| \\det A_{\\text{scaled}} \\right| < 10^{-10}',
  };
}

/** The steps of adj(A)/det. */
export function createCofactorSteps(result, notation) {
  const closingSteps = result.inversion
    ? [...createAdjugateSteps(result.inversion, notation), createDivisionStep(result, notation)]
    : [createSingularStep(result)];
  return [...createDeterminantSteps(result.expansion, notation), ...closingSteps];
}

/** The steps that reduce [A | I]. */
export function createGaussJordanSteps(result, notation) {
  const openingText =
    'Write the identity matrix beside A. Row steps that turn the left half into the identity turn the right half into the inverse.';
  const closingStep = result.inversion
    ? {
        text: 'The left half is the identity, so the right half is the inverse.',
        expr: notation.formatMatrixEquation('A^{-1}', result.inversion.inverse),
      }
    : {
        text: 'The left half has a row of zeros, so it cannot become the identity. There is no inverse.',
        expr: `\\operatorname{rank} A = ${result.rank} < ${result.matrix.length}`,
      };
  return [...createRowSteps(openingText, result, notation), closingStep];
}
