import { mapMatrix } from '../../math/matrix/matrices.js';
import { ONE, getSign, isZero, negateReal } from '../../math/matrix/reals.js';
import { formatFraction, joinTerms } from '../../typesetting/latex/latexHelpers.js';
import { createCubicSteps } from './cubicSteps.js';
import { LINE_BREAK, encloseDeterminant } from './matrixLatex.js';

const LAMBDA = '\\lambda';
const TRACE = '\\operatorname{tr} A';
const QUADRATIC_TEXTS_BY_SIGN = {
  [-1]: 'It is negative, so the quadratic formula gives a complex pair.',
  0: 'It is 0, so the quadratic formula gives one root twice.',
  1: 'It is positive, so the quadratic formula gives two real roots.',
};

function formatLambdaMinus(real, { formatTerms }) {
  return formatTerms([
    [ONE, LAMBDA],
    [negateReal(real), ''],
  ]);
}

function formatLinearFactor(root, notation) {
  return isZero(root) ? LAMBDA : `(${formatLambdaMinus(root, notation)})`;
}

function createDefinitionStep(matrix, notation) {
  const cells = mapMatrix(matrix, (entry, rowIndex, columnIndex) =>
    rowIndex === columnIndex
      ? formatLambdaMinus(entry, notation)
      : notation.formatScalar(negateReal(entry)),
  );
  return {
    text: 'The eigenvalues are the values that make this determinant 0.',
    expr: `\\det(${LAMBDA} I - A) ${notation.formatRelation(matrix.flat())} ${encloseDeterminant(cells)}`,
  };
}

function createCoefficientStep({ matrix, trace, determinant, equation }, notation) {
  const { formatEquation, formatRelation, formatScalar } = notation;
  const traceLine = formatEquation(TRACE, trace);
  const determinantLine = formatEquation('\\det A', determinant);
  if (matrix.length === 2) {
    const formula = `${LAMBDA}^2 - (${TRACE}) ${LAMBDA} + \\det A`;
    return {
      text: 'Expand it. The coefficients are the trace and the determinant of A.',
      expr: [formula, traceLine, determinantLine].join(LINE_BREAK),
    };
  }
  const { principalMinors, polynomial } = equation;
  const formula = `${LAMBDA}^3 - (${TRACE}) ${LAMBDA}^2 + m ${LAMBDA} - \\det A`;
  const minorSum = `${formatRelation(principalMinors)} ${joinTerms(principalMinors.map(formatScalar))}`;
  const minorLine = formatEquation(`m ${minorSum}`, polynomial[1]);
  return {
    text: 'Expand it. The coefficients are the trace of A, the sum m of the minors of its diagonal entries, and its determinant.',
    expr: [formula, traceLine, minorLine, determinantLine].join(LINE_BREAK),
  };
}

function createQuadraticSteps({ quadratic: { coefficients, discriminant } }, notation) {
  const { formatRelation, formatScalar } = notation;
  const [c, b] = coefficients;
  const substitution = `${notation.formatSquare(b)} - 4 \\cdot ${notation.formatOperand(c)}`;
  const numerator = `${formatScalar(negateReal(b))} \\pm \\sqrt{${formatScalar(discriminant)}}`;
  return [
    {
      text: 'Work out the discriminant of the quadratic.',
      expr: notation.formatEquation(
        `\\Delta ${formatRelation([b, c])} ${substitution}`,
        discriminant,
      ),
    },
    {
      text: QUADRATIC_TEXTS_BY_SIGN[getSign(discriminant)],
      expr: `${LAMBDA} ${formatRelation([b, discriminant])} ${formatFraction(numerator, 2)}`,
    },
  ];
}

function createFactoringSteps(equation, notation) {
  const [root] = equation.unpairedRoots;
  const { coefficients } = equation.quadratic;
  const product = `${formatLinearFactor(root, notation)} (${notation.formatPolynomial(coefficients, LAMBDA)})`;
  return [
    {
      text: 'Look for a simple root. This value makes the polynomial 0.',
      expr: notation.formatEquation(LAMBDA, root),
    },
    {
      text: 'Divide by its factor, which leaves a quadratic.',
      expr: `${product} ${notation.formatRelation([root, ...coefficients])} 0`,
    },
    ...createQuadraticSteps(equation, notation),
  ];
}

function createTriangularSteps({ roots }, notation) {
  const factors = roots.map((root) => formatLinearFactor(root, notation));
  const powers = [...new Set(factors)].map((factor) => {
    const exponent = factors.filter((other) => other === factor).length;
    return exponent === 1 ? factor : `${factor}^${exponent}`;
  });
  return [
    {
      text: 'The matrix is triangular, so each diagonal entry gives one factor.',
      expr: `${powers.join(' ')} ${notation.formatRelation(roots)} 0`,
    },
  ];
}

const STEP_CREATORS_BY_METHOD = {
  triangular: createTriangularSteps,
  quadraticFormula: createQuadraticSteps,
  factoring: createFactoringSteps,
  cubicFormula: createCubicSteps,
};

/** The steps that set up the characteristic equation and solve it. */
export function createCharacteristicSteps(result, notation) {
  const { matrix, equation } = result;
  return [
    createDefinitionStep(matrix, notation),
    createCoefficientStep(result, notation),
    {
      text: 'Set this characteristic polynomial to zero.',
      expr: notation.formatPolynomialEquation(equation.polynomial, LAMBDA),
    },
    ...STEP_CREATORS_BY_METHOD[equation.method](equation, notation),
  ];
}
