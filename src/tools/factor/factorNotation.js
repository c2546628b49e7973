import { createNegation } from '../../math/expression/constructors.js';
import { ONE, ZERO, areEqual } from '../../math/expression/nodes.js';
import { formatLatex } from '../../typesetting/latex/formatLatex.js';
import { formatLinearCombination } from '../../typesetting/latex/formatValue.js';

const POSITIVE_GROUP_PATTERN = /^(\(|\\frac\{)+\d+ [+-]/;

/** Returns the LaTeX of one result's polynomials, and the functions that write them in its letters. */
export function createFactorNotation(result, format) {
  const x = formatLatex(result.variable);
  const y = result.secondVariable ? formatLatex(result.secondVariable) : '';
  const formatTerms = (...pairs) => formatLinearCombination(pairs, format);

  /** `middleCoefficients` holds b, or the two parts that b was split into. */
  function formatQuadratic({ a, b, c }, middleCoefficients = [b]) {
    const middleTerms = middleCoefficients.map((coefficient) => [coefficient, `${x} ${y}`]);
    return formatTerms([a, `${x}^2`], ...middleTerms, [c, y && `${y}^2`]);
  }

  function formatLinearFactor({ slope, intercept }) {
    if (areEqual(intercept, ZERO)) return x;
    if (intercept.type === 'sum') {
      // A root that is written as one group is subtracted whole: x − (3 + √5)/2, x − (1 + √2)y.
      const root = formatTerms([createNegation(intercept), y]);
      if (POSITIVE_GROUP_PATTERN.test(root)) return `(${x} - ${root})`;
    }
    return `(${formatTerms([slope, x], [intercept, y])})`;
  }

  function formatLinearFactors() {
    const [first, second] = result.linearFactors.map(formatLinearFactor);
    if (result.discriminantSign === 0) return `${first}^2`;
    return second === x ? `${second} ${first}` : `${first} ${second}`;
  }

  function formatMultiple(factor, sum) {
    if (areEqual(factor, ONE)) return sum;
    return formatTerms([factor, /[+-]/.test(sum) ? `(${sum})` : sum]);
  }

  const linearFactors = result.discriminantSign < 0 ? null : formatLinearFactors();
  return {
    x,
    y,
    format,
    standardForm: formatQuadratic(result),
    reducedForm: formatQuadratic(result.reduced),
    linearFactors,
    factoredForm: linearFactors && formatTerms([result.leadingFactor, linearFactors]),
    formatTerms,
    formatQuadratic,
    formatLinearFactor,
    formatMultiple,
  };
}
