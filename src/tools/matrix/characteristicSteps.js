import { mapMatrix } from '../../math/matrix/matrices.js';
import {
  ONE,
  compareReals,
  getSign,
  isRational,
  isZero,
  negateReal,
} from '../../math/matrix/reals.js';
import { isInteger } from '../../math/numbers/rational.js';
import { formatDerivation } from '../../typesetting/latex/formatDerivation.js';
import { formatFraction, formatRaised, joinTerms } from '../../typesetting/latex/latexHelpers.js';
import { createCubicSteps } from './cubicSteps.js';
import { LAMBDA, LINE_BREAK, encloseDeterminant } from './matrixLatex.js';

const TRACE = '\\operatorname{tr} A';
const QUADRATIC_TEXTS_BY_SIGN = {
  [-1]: 'It is negative, so the quadratic formula gives a complex pair.',
  0: 'It is 0, so the quadratic formula gives one root twice.',
  1: 'It is positive, so the quadratic formula gives two real roots.',
};

const isIntegerScalar = (scalar) => isRational(scalar) && isInteger(scalar);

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
  const { formatEquation, formatResult, formatScalar, markRounded } = notation;
  const traceLine = formatEquation(TRACE, trace);
  const determinantLine = formatEquation('\\det A', determinant);
  if (matrix.length === 2) {
    const formula = `${LAMBDA}^2 - (${TRACE}) ${LAMBDA} + \\det A`;
    return {
      text: 'Expand it. The coefficients come from the trace and the determinant of A.',
      expr: [formula, traceLine, determinantLine].join(LINE_BREAK),
    };
  }
  const { principalMinors, polynomial } = equation;
  const formula = `${LAMBDA}^3 - (${TRACE}) ${LAMBDA}^2 + m ${LAMBDA} - \\det A`;
  const minorSum = markRounded(joinTerms(principalMinors.map(formatScalar)), principalMinors);
  const minorLine = formatDerivation('m', minorSum, formatResult(polynomial[1]));
  return {
    text: 'Expand it. The coefficients come from the trace of A, the sum m of the minors of its diagonal entries, and its determinant.',
    expr: [formula, traceLine, minorLine, determinantLine].join(LINE_BREAK),
  };
}

/** λ²(λ − 3) = 0, with the factors in the order of their real `roots` but for a leading λ. */
function formatFactoredEquation(roots, notation) {
  const nonzeroRoots = roots.filter((root) => !isZero(root)).sort(compareReals);
  const factors = [...roots.filter(isZero), ...nonzeroRoots].map((root) =>
    formatLinearFactor(root, notation),
  );
  const powers = [...new Set(factors)].map((factor) => {
    const exponent = factors.filter((other) => other === factor).length;
    return exponent === 1 ? factor : `${factor}^${exponent}`;
  });
  return `${powers.join(' ')} ${notation.formatRelation(roots)} 0`;
}

function createQuadraticFormulaSteps({ coefficients: [c, b], discriminant }, notation) {
  const { formatOperand, formatResult, formatScalar, markRounded } = notation;
  const substitution = `${formatRaised(formatScalar(b), 2)} - 4 \\cdot 1 \\cdot ${formatOperand(c)}`;
  const numerator = `${formatScalar(negateReal(b))} \\pm \\sqrt{${formatScalar(discriminant)}}`;
  return [
    {
      text: 'Work out the discriminant of the quadratic.',
      expr: formatDerivation(
        '\\Delta',
        'b^2 - 4ac',
        markRounded(substitution, [b, c]),
        formatResult(discriminant),
      ),
    },
    {
      text: QUADRATIC_TEXTS_BY_SIGN[getSign(discriminant)],
      expr: formatDerivation(
        LAMBDA,
        '\\frac{-b \\pm \\sqrt{\\Delta}}{2a}',
        markRounded(formatFraction(numerator, 2), [b, discriminant]),
      ),
    },
  ];
}

function createQuadraticSteps({ quadratic, roots }, notation) {
  if (roots.every(isIntegerScalar)) {
    return [{ text: 'Factor the quadratic.', expr: formatFactoredEquation(roots, notation) }];
  }
  const [c, b] = quadratic.coefficients;
  if (!isZero(b)) return createQuadraticFormulaSteps(quadratic, notation);
  const text =
    'The quadratic has no linear term, so move its constant to the right and take square roots.';
  return [{ text, expr: notation.formatEquation(`${LAMBDA}^2`, negateReal(c)) }];
}

function createFactoringSteps(equation, notation) {
  const [root] = equation.unpairedRoots;
  const { coefficients } = equation.quadratic;
  const product = `${formatLinearFactor(root, notation)} (${notation.formatPolynomial(coefficients, LAMBDA)})`;
  const expr = `${product} ${notation.formatRelation([root, ...coefficients])} 0`;
  if (isZero(root))
    return [{ text: 'There is no constant term, so take out the common factor.', expr }];

  const hasIntegerCoefficients = equation.polynomial.every(isIntegerScalar);
  const search = hasIntegerCoefficients
    ? 'Try the divisors of the constant term.'
    : 'Look for one root by trial.';
  return [
    {
      text: `${search} This value makes the polynomial 0.`,
      expr: notation.formatEquation(LAMBDA, root),
    },
    { text: 'Divide by its factor, which leaves a quadratic.', expr },
  ];
}

function createSolvingSteps(equation, notation) {
  if (equation.roots.every(isZero)) return [];
  if (equation.method === 'cubicFormula') return createCubicSteps(equation, notation);
  const factoringSteps =
    equation.method === 'factoring' ? createFactoringSteps(equation, notation) : [];
  return [...factoringSteps, ...createQuadraticSteps(equation, notation)];
}

/** The steps that set up the characteristic equation and solve it. */
export function createCharacteristicSteps(result, notation) {
  const { matrix, equation } = result;
  const definitionStep = createDefinitionStep(matrix, notation);
  if (equation.method === 'triangular') {
    const text =
      'The matrix is triangular, so the characteristic polynomial is the product along the diagonal.';
    return [definitionStep, { text, expr: formatFactoredEquation(equation.roots, notation) }];
  }
  return [
    definitionStep,
    createCoefficientStep(result, notation),
    {
      text: 'Set this characteristic polynomial to zero.',
      expr: notation.formatPolynomialEquation(equation.polynomial, LAMBDA),
    },
    ...createSolvingSteps(equation, notation),
  ];
}
