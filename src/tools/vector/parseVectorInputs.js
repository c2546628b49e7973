import { evaluateConstant, getConstantSign } from '../../math/expression/approximateConstant.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';

export const VECTOR_NAMES = ['u', 'v'];
export const AXIS_NAMES = ['x', 'y', 'z'];

// |u × v|² has degree 4 in the components. Past the range of doubles, rounding it takes seconds.
const MAX_DECIMAL_EXPONENT = 50;

function readComponent(reader, name, label) {
  const component = reader.readConstant(name, { label });
  if (component === null || getConstantSign(component) === 0) return component;

  const exponent = Math.log10(Math.abs(evaluateConstant(component)));
  if (Math.abs(exponent) <= MAX_DECIMAL_EXPONENT) return component;
  const [min, max] = [-1, 1].map((sign) => formatPlainText(`10^{${sign * MAX_DECIMAL_EXPONENT}}`));
  return reader.addError(name, `${label} must be 0, or between ${min} and ${max} in size`);
}

/** Returns `{ u, v }` as constant nodes, and `readings`: the LaTeX of each typed expression. */
export function parseVectorInputs({ dimension }, reader) {
  const [u, v] = VECTOR_NAMES.map((name) =>
    AXIS_NAMES.slice(0, dimension).map((axis, index) =>
      readComponent(reader, `${name}.${index}`, `${axis} of ${name}`),
    ),
  );
  reader.limitDigits([...u, ...v]);
  return { u, v, readings: reader.readings };
}
