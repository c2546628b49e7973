import { formatEquation } from '../../typesetting/latex/formatValue.js';

/** Stacks the lines of a derivation, and drops a line that repeats an earlier one. */
export function joinLines(...lines) {
  const keys = lines.map((line) => line.replace(/ /g, ''));
  return lines.filter((line, index) => keys.indexOf(keys[index]) === index).join(' \\\\ ');
}

/** Writes a built-in function with the LaTeX `x` substituted: y = (3)² − 2(3). */
export function formatSubstitution({ latex }, x) {
  return `y = ${latex.replace(/\bx\b/g, () => `(${x})`)}`;
}

export function createYInterceptStep(definition, { yIntercept }, { format }) {
  if (yIntercept === null) {
    return { text: 'The function is undefined at 0, so there is no y-intercept.', expr: '' };
  }
  const leftSide = definition.type === 'custom' ? 'f(0)' : formatSubstitution(definition, '0');
  return {
    text: 'For the y-intercept, put 0 into the function.',
    expr: formatEquation(leftSide, yIntercept, format),
  };
}
