import { ZERO } from '../../math/expression/nodes.js';
import { formatDerivation, markRounded } from '../../typesetting/latex/formatDerivation.js';
import { formatEquation, formatResult } from '../../typesetting/latex/formatValue.js';

const UNSIGNED_NUMBER_PATTERN = /^[\d.]+(\\degree )?$/;
const TERM_START_PATTERN = /(^|[({]|\+ | -)$/;

/** Stacks the lines of a derivation, and drops a line that repeats an earlier one. */
export function joinLines(...lines) {
  const keys = lines.map((line) => line.replace(/ /g, ''));
  return lines.filter((line, index) => keys.indexOf(keys[index]) === index).join(' \\\\ ');
}

/**
 * Writes a built-in function with `x` substituted, and the result `y`: y = 3² − 2(3) = 3. An
 * unsigned number needs brackets only after a coefficient or a function name.
 */
export function formatSubstitution({ latex, parameters }, { x, y }, notation) {
  const xLatex = notation.formatX(x);
  const substitution = latex.replace(/\bx\b/g, (match, offset) =>
    UNSIGNED_NUMBER_PATTERN.test(xLatex) && TERM_START_PATTERN.test(latex.slice(0, offset))
      ? xLatex
      : `(${xLatex})`,
  );
  return formatDerivation(
    'y',
    markRounded(substitution, [x, ...Object.values(parameters)], notation.format),
    formatResult(notation.getDisplayedValue(y), notation.format),
  );
}

export function createYInterceptStep(definition, { yIntercept }, notation) {
  if (yIntercept === null) {
    return { text: 'The function is undefined at 0, so there is no y-intercept.', expr: '' };
  }
  return {
    text: 'For the y-intercept, put 0 into the function.',
    expr:
      definition.type === 'custom'
        ? formatEquation('f(0)', notation.getDisplayedValue(yIntercept), notation.format)
        : formatSubstitution(definition, { x: ZERO, y: yIntercept }, notation),
  };
}
