// Converts exact vectors to arrows that fit one drawing, however much their lengths differ.
import { evaluateConstant } from '../expression/approximateConstant.js';

// Lengths are relative to the longer of u and v.
const MIN_TRUE_LENGTH = 0.05;
const MAX_TRUE_LENGTH = 1.5;
const ENLARGED_LENGTH = 0.15;

function measureVector([name, vector]) {
  const coordinates = vector.map((component) => evaluateConstant(component));
  return { name, coordinates, length: Math.hypot(...coordinates) };
}

function getDrawnLength(trueLength) {
  if (trueLength < MIN_TRUE_LENGTH) return ENLARGED_LENGTH;
  return trueLength > MAX_TRUE_LENGTH ? 1 : trueLength;
}

function createArrow({ name, coordinates, length }, unitLength) {
  if (length === 0) return { name, tip: coordinates, isToScale: true };
  const trueLength = length / unitLength;
  const drawnLength = getDrawnLength(trueLength);
  const tip = coordinates.map((coordinate) => (coordinate / length) * drawnLength);
  return { name, tip, isToScale: drawnLength === trueLength };
}

/**
 * `vectorsByName` starts with `u` and `v`. Returns the `unitLength`, which is the length of the
 * longer of those two, and `arrows`, each `{ name, tip, isToScale }` with `tip` in that unit.
 */
export function scaleArrows(vectorsByName) {
  const measurements = Object.entries(vectorsByName).map(measureVector);
  const unitLength = Math.max(measurements[0].length, measurements[1].length) || 1;
  return { arrows: measurements.map((entry) => createArrow(entry, unitLength)), unitLength };
}
