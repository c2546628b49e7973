import { createNegation } from '../../math/expression/constructors.js';
import { ZERO, areEqual } from '../../math/expression/nodes.js';
import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import { formatLinearCombination, formatValue } from '../../typesetting/latex/formatValue.js';

/** Returns the functions that write one problem's polynomials in its own letters. */
export function createFactorNotation({ variable, secondVariable }, format) {
  const x = formatLatex(variable);
  const y = secondVariable ? formatLatex(secondVariable) : '';
  const formatTerms = (...pairs) => formatLinearCombination(pairs, format);

  /** `middleCoefficients` holds b, or the two parts that b was split into. */
  function formatQuadratic({ a, b, c }, middleCoefficients = [b]) {
    const middleTerms = middleCoefficients.map((coefficient) => [coefficient, `${x} ${y}`]);
    return formatTerms([a, `${x}^2`], ...middleTerms, [c, y && `${y}^2`]);
  }

  function formatLinearFactor({ slope, intercept }) {
    if (areEqual(intercept, ZERO)) return x;
    if (intercept.type === 'sum') {
      const root = formatValue(createNegation(intercept), format);
      const isSingleFraction = /^\\frac\{-?\d+ [+-]/.test(root);
      if (isSingleFraction) return `(${x} - ${root} ${y})`;
      if (y) return `(${x} - (${root}) ${y})`;
    }
    return `(${formatTerms([slope, x], [intercept, y])})`;
  }

  function formatLinearFactors(linearFactors) {
    const [first, second] = linearFactors.map(formatLinearFactor);
    if (first === second && areEqual(linearFactors[0].intercept, linearFactors[1].intercept)) {
      return `${first}^2`;
    }
    return second === x ? `${second} ${first}` : `${first} ${second}`;
  }

  function formatFactoredForm({ leadingFactor, linearFactors }) {
    return formatTerms([leadingFactor, formatLinearFactors(linearFactors)]);
  }

  return {
    x,
    y,
    format,
    formatTerms,
    formatQuadratic,
    formatLinearFactor,
    formatLinearFactors,
    formatFactoredForm,
  };
}
