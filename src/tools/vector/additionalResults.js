// The results beyond the products and the angle. Each is `{ label, text, sides }`: `sides` is its
// derivation, and ends with its value.
import { getConstantSign } from '../../math/expression/approximateConstant.js';
import { divideConstants } from '../../math/expression/constantArithmetic.js';
import { ONE, ZERO, areEqual } from '../../math/expression/nodes.js';
import { isZeroVector } from '../../math/vector/vectorAlgebra.js';
import { formatDerivation } from '../../typesetting/latex/formatDerivation.js';
import { formatFraction, formatTuple } from '../../typesetting/latex/latexHelpers.js';
import { VECTOR_NAMES } from './parseVectorInputs.js';
import {
  CROSS_PRODUCT,
  DOT_PRODUCT,
  formatAngle,
  formatComponents,
  formatFactor,
  formatLengthFormula,
  formatNorm,
  formatScalar,
  formatScalarResult,
  formatVectorResult,
  markRoundedScalars,
} from './vectorNotation.js';

function describeUndefined(label, vectorName) {
  return { label, undefinedReason: `Undefined (${vectorName} is zero)` };
}

function formatQuotient(dividend, divisor, format) {
  const numerator = formatScalar(dividend, format);
  const latex = areEqual(divisor, ONE)
    ? numerator
    : formatFraction(numerator, formatScalar(divisor, format));
  return markRoundedScalars(latex, [dividend, divisor], format);
}

/** dividend/divisor, followed by the components of `vector`. A factor of 1 is left out. */
function formatMultiple(dividend, divisor, vector, format) {
  const factor = areEqual(divisor, ONE)
    ? formatFactor(dividend, format)
    : formatFraction(formatScalar(dividend, format), formatScalar(divisor, format));
  const latex = (factor === '1' ? '' : factor) + formatComponents(vector, format);
  return markRoundedScalars(latex, [dividend, divisor, ...vector], format);
}

function describeSums({ u, v }, { sum, sumLength, difference }, format) {
  const formatOperation = (operator) => {
    const parts = u.map(
      (component, index) =>
        `${formatScalar(component, format)} ${operator} ${formatFactor(v[index], format)}`,
    );
    return markRoundedScalars(formatTuple(parts), [...u, ...v], format);
  };
  return [
    {
      label: 'u + v',
      text: 'Add matching components.',
      sides: ['u + v', formatOperation('+'), formatVectorResult(sum, format)],
    },
    {
      label: 'Length of u + v',
      text: 'Find the length of that sum, the resultant.',
      sides: [
        formatNorm('u + v'),
        formatLengthFormula(sum, format),
        formatScalarResult(sumLength, format),
      ],
    },
    {
      label: 'u − v',
      text: 'Subtract matching components.',
      sides: ['u - v', formatOperation('-'), formatVectorResult(difference, format)],
    },
  ];
}

function describeUnitVector(name, vector, { length, unitVector }, format) {
  const label = `Unit vector of ${name}`;
  if (!unitVector) return describeUndefined(label, name);
  return {
    label,
    text: areEqual(length, ONE)
      ? `${name} has length 1, so it is already a unit vector.`
      : `Divide ${name} by its length to get its unit vector.`,
    sides: [
      `\\hat{${name}}`,
      formatMultiple(ONE, length, vector, format),
      formatVectorResult(unitVector, format),
    ],
  };
}

function describeDirection(name, [x, y], { direction }, format) {
  const label = `Direction of ${name}`;
  if (!direction) return describeUndefined(label, name);

  const angle = `\\theta_${name}`;
  const value = formatAngle(direction, format);
  if (getConstantSign(x) === 0 || getConstantSign(y) === 0) {
    const [axis, component] = getConstantSign(y) === 0 ? ['x', x] : ['y', y];
    const sign = getConstantSign(component) > 0 ? 'positive' : 'negative';
    const text = `${name} points along the ${sign} ${axis}-axis, which gives its direction.`;
    return { label, text, sides: [angle, value] };
  }
  const tangent = formatDerivation(`\\tan ${angle}`, formatQuotient(y, x, format));
  return {
    label,
    text: `For the direction of ${name}, take the angle in its quadrant whose tangent is y over x.`,
    sides: [`${tangent} \\\\ ${angle}`, value],
  };
}

function describeProjections(problem, { dotProduct, projection, v }, format) {
  const label = 'Projection of u onto v';
  if (!projection) return [describeUndefined(label, 'v')];
  const substitutionSides = areEqual(dotProduct, ZERO)
    ? []
    : [formatMultiple(dotProduct, v.squaredLength, problem.v, format)];
  return [
    {
      label,
      text: 'To project u onto v, multiply v by the dot product over the squared length of v.',
      sides: [
        `${formatFraction(DOT_PRODUCT, `${formatNorm('v')}^2`)} v`,
        ...substitutionSides,
        formatVectorResult(projection.vector, format),
      ],
    },
    {
      label: 'Component of u along v',
      text: 'The component of u along v is the dot product over the length of v.',
      sides: [
        formatFraction(DOT_PRODUCT, formatNorm('v')),
        formatQuotient(dotProduct, v.length, format),
        formatScalarResult(projection.scalar, format),
      ],
    },
  ];
}

function describeAreas({ crossProduct, area }, format) {
  const needsRoot = crossProduct.length > 1 && !isZeroVector(crossProduct);
  const rootSides = needsRoot ? [formatLengthFormula(crossProduct, format)] : [];
  return [
    {
      label: 'Parallelogram area',
      text: 'The area of the parallelogram with sides u and v is the magnitude of their cross product.',
      sides: [formatNorm(CROSS_PRODUCT), ...rootSides, formatScalarResult(area, format)],
    },
    {
      label: 'Triangle area',
      text: 'The triangle with sides u and v is half of the parallelogram.',
      sides: [
        `\\frac{1}{2} ${formatNorm(CROSS_PRODUCT)}`,
        formatScalarResult(divideConstants(area, 2), format),
      ],
    },
  ];
}

/** Returns the `details` for the collapsed section, and the `steps` that derive them. */
export function explainAdditionalResults(problem, result, format) {
  const planarNames = problem.u.length === 2 ? VECTOR_NAMES : [];
  const entries = [
    ...describeSums(problem, result, format),
    ...VECTOR_NAMES.map((name) => describeUnitVector(name, problem[name], result[name], format)),
    ...planarNames.map((name) => describeDirection(name, problem[name], result[name], format)),
    ...describeProjections(problem, result, format),
    ...describeAreas(result, format),
  ];
  return {
    details: entries.map(({ label, sides, undefinedReason }) =>
      sides ? { label, expr: sides[sides.length - 1] } : { label, text: undefinedReason },
    ),
    steps: entries
      .filter(({ sides }) => sides)
      .map(({ text, sides }) => ({ text, expr: formatDerivation(...sides) })),
  };
}
