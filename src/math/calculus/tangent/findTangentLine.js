import { createDifference, createProduct } from '../../expression/constructors.js';
import { ZERO, areEqual } from '../../expression/nodes.js';
import { approximateValue } from '../approximateValue.js';
import { simplifyValue } from '../simplifyValue.js';

const addValue = (node) => ({ node, value: approximateValue(node) });
const fitsDouble = ({ node, value }) =>
  Number.isFinite(value) && (value !== 0 || areEqual(node, ZERO));

/**
 * Returns the tangent line's `slope` and `intercept`, each as `{ node, value }`, for a result of
 * findPointDerivative. Returns null if there is none, or if doubles cannot hold it.
 */
export function findTangentLine(point, { slope, functionValue }) {
  if (!slope) return null;
  const intercept = simplifyValue(
    createDifference(functionValue, createProduct(slope, point.node)),
  );
  const line = { slope: addValue(slope), intercept: addValue(intercept) };
  return Object.values(line).every(fitsDouble) ? line : null;
}
