// Students copy a whole exercise into the function field: ∫ x² dx, dx/(1 + x²) or d/dx sin x.

const DERIVATIVE_OPERATOR_PATTERN = /^\s*d\s*[/÷]\s*d([a-df-zθ])/i;
const INTEGRAL_SIGN_PATTERN = /^\s*(∫|int\b)/i;
// A differential ends the integrand or its numerator. The d of `round` does not start one.
const DIFFERENTIAL_PATTERN = /^((?:round|(?!round).)*?)[\s*·×]*d([a-df-zθ])\s*($|\)?\s*[/÷].*)/i;
const MISSING_OPERAND_PATTERN = /(^|[(+\-−])\s*$/;

function removeDerivativeOperator(text) {
  const [operator = '', letter] = DERIVATIVE_OPERATOR_PATTERN.exec(text) ?? [];
  return { text: text.slice(operator.length), letter };
}

function removeIntegralOperator(text) {
  const body = text.replace(INTEGRAL_SIGN_PATTERN, '');
  const [, prefix, letter, suffix] = DIFFERENTIAL_PATTERN.exec(body) ?? [];
  if (!letter) return { text: body };
  return { text: prefix + (MISSING_OPERAND_PATTERN.test(prefix) ? '1' : '') + suffix, letter };
}

/** Returns the `text` of the function alone, and the `letter` of the differential if it has one. */
export function removeOperator(text, mode) {
  return mode === 'derivative' ? removeDerivativeOperator(text) : removeIntegralOperator(text);
}
