import { divideConstants } from '../../math/expression/constantArithmetic.js';
import { ZERO, areEqual } from '../../math/expression/nodes.js';
import { computePolarAngle } from '../../math/vector/angles.js';
import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  divideVector,
  isZeroVector,
  scaleVector,
  subtractVectors,
} from '../../math/vector/vectorAlgebra.js';

/** A zero vector has no `unitVector`, and only a nonzero 2D vector has a `direction` angle. */
function analyzeVector(components) {
  const squaredLength = computeDotProduct(components, components);
  const length = computeLength(components, squaredLength);
  const isZero = isZeroVector(components);
  return {
    squaredLength,
    length,
    unitVector: isZero ? null : divideVector(components, length),
    direction: isZero || components.length > 2 ? null : computePolarAngle(...components),
  };
}

function computeProjection(dotProduct, v, { squaredLength, length }) {
  if (isZeroVector(v)) return null;
  return {
    vector: scaleVector(v, divideConstants(dotProduct, squaredLength)),
    scalar: divideConstants(dotProduct, length),
  };
}

/** `angle` is in radians, and null if a vector is zero. In 2D, `crossProduct` is `[z]`. */
export function solveVector({ u, v }) {
  const dotProduct = computeDotProduct(u, v);
  const crossProduct = computeCrossProduct(u, v);
  const area = computeLength(crossProduct);
  const sum = addVectors(u, v);
  const analyses = { u: analyzeVector(u), v: analyzeVector(v) };
  const hasAngle = !isZeroVector(u) && !isZeroVector(v);

  return {
    ...analyses,
    dotProduct,
    crossProduct,
    area,
    angle: hasAngle ? computePolarAngle(dotProduct, area) : null,
    isParallel: hasAngle && isZeroVector(crossProduct),
    isPerpendicular: hasAngle && areEqual(dotProduct, ZERO),
    sum,
    sumLength: computeLength(sum),
    difference: subtractVectors(u, v),
    projection: computeProjection(dotProduct, v, analyses.v),
  };
}
