// The steps for the dot product, the cross product, the lengths and the angle.
import { divideConstants, multiplyConstants } from '../../math/expression/constantArithmetic.js';
import { ONE, ZERO, areEqual } from '../../math/expression/nodes.js';
import { CROSS_INDEX_PAIRS } from '../../math/vector/vectorAlgebra.js';
import { formatDerivation } from '../../typesetting/latex/formatDerivation.js';
import { formatFraction, formatTuple } from '../../typesetting/latex/latexHelpers.js';
import { VECTOR_NAMES } from './parseVectorInputs.js';
import {
  CROSS_PRODUCT,
  DOT_PRODUCT,
  formatAngle,
  formatFactor,
  formatLengthFormula,
  formatNorm,
  formatScalar,
  formatScalarResult,
  formatVectorResult,
  hasSimpleForms,
  markRoundedScalars,
} from './vectorNotation.js';

const LENGTH_STEP_TEXTS = {
  u: 'For the length of u, add the squares of its components and take the square root.',
  v: 'Do the same for v.',
};

function formatProduct(left, right, format) {
  return `${formatFactor(left, format)} \\cdot ${formatFactor(right, format)}`;
}

function createDotProductStep({ u, v }, { dotProduct }, format) {
  const products = u.map((component, index) => formatProduct(component, v[index], format));
  return {
    text: 'For the dot product, multiply matching components and add.',
    expr: formatDerivation(
      DOT_PRODUCT,
      markRoundedScalars(products.join(' + '), [...u, ...v], format),
      formatScalarResult(dotProduct, format),
    ),
  };
}

function createCrossProductSteps({ u, v }, { crossProduct }, format) {
  const isPlanar = u.length === 2;
  const formatCrossProduct = (formatPair) => {
    const parts = CROSS_INDEX_PAIRS[u.length].map(
      ([i, j]) => `${formatPair(i, j)} - ${formatPair(j, i)}`,
    );
    return isPlanar ? parts[0] : formatTuple(parts);
  };
  const substitution = formatCrossProduct((i, j) => formatProduct(u[i], v[j], format));

  return [
    {
      text: isPlanar
        ? 'In 2D the cross product is one number: its z-component.'
        : 'Use the formula for the cross product.',
      expr: `${CROSS_PRODUCT} = ${formatCrossProduct((i, j) => `u_${i + 1} v_${j + 1}`)}`,
    },
    {
      text: 'Put in the components.',
      expr: formatDerivation(
        CROSS_PRODUCT,
        markRoundedScalars(substitution, [...u, ...v], format),
        isPlanar
          ? formatScalarResult(crossProduct[0], format)
          : formatVectorResult(crossProduct, format),
      ),
    },
  ];
}

function createLengthStep(name, vector, { squaredLength, length }, format) {
  return {
    text: LENGTH_STEP_TEXTS[name],
    expr: formatDerivation(
      formatNorm(name),
      formatLengthFormula(vector, format),
      markRoundedScalars(`\\sqrt{${formatScalar(squaredLength, format)}}`, [squaredLength], format),
      formatScalarResult(length, format),
    ),
  };
}

function createAngleSteps({ dotProduct, angle, u, v }, format) {
  if (angle === null) {
    const text = 'A zero vector has no direction, so the angle is undefined.';
    return [{ text, expr: `${formatNorm(u.unitVector ? 'v' : 'u')} = 0` }];
  }
  if (areEqual(dotProduct, ZERO)) {
    const text = 'The dot product is 0, so the vectors are perpendicular.';
    return [{ text, expr: formatDerivation('\\theta', formatAngle(angle, format)) }];
  }
  const lengthProduct = multiplyConstants(u.length, v.length);
  const cosine = divideConstants(dotProduct, lengthProduct);
  const substitution = formatFraction(
    formatScalar(dotProduct, format),
    formatProduct(u.length, v.length, format),
  );
  const substitutionSides = areEqual(lengthProduct, ONE)
    ? []
    : [markRoundedScalars(substitution, [dotProduct, u.length, v.length], format)];
  // The inverse cosine of a rounded cosine would not give the digits that follow it.
  const inverseSides = hasSimpleForms([cosine], format)
    ? [`\\arccos(${formatScalar(cosine, format)})`]
    : [];

  return [
    {
      text: 'Divide the dot product by both lengths to get the cosine of the angle.',
      expr: formatDerivation(
        '\\cos \\theta',
        formatFraction(DOT_PRODUCT, `${formatNorm('u')} \\, ${formatNorm('v')}`),
        ...substitutionSides,
        formatScalarResult(cosine, format),
      ),
    },
    {
      text: 'Take the inverse cosine.',
      expr: formatDerivation('\\theta', ...inverseSides, formatAngle(angle, format)),
    },
  ];
}

export function createProductSteps(problem, result, format) {
  return [
    createDotProductStep(problem, result, format),
    ...createCrossProductSteps(problem, result, format),
    ...VECTOR_NAMES.map((name) => createLengthStep(name, problem[name], result[name], format)),
    ...createAngleSteps(result, format),
  ];
}
