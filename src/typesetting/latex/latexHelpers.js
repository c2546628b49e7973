// Builds LaTeX from parts that are already LaTeX.

const SYMBOL_COMMANDS = { pi: '\\pi ', θ: '\\theta ', λ: '\\lambda ' };
const FUNCTION_DELIMITERS = {
  abs: ['|', '|'],
  floor: ['\\lfloor', '\\rfloor'],
  ceil: ['\\lceil', '\\rceil'],
};
const INNERMOST_GROUP_PATTERN = /\{[^{}]*\}|\([^()]*\)|\\left(?:(?!\\left).)*?\\right/g;
const ATOM_PATTERN = /^([\d.]+|[a-z]|\\pi ?)$/;

export function formatSymbolName(name) {
  return SYMBOL_COMMANDS[name] ?? name;
}

/** `name` is the name of a call node. */
export function formatFunctionName(name) {
  if (name === 'log') return '\\log_{10}';
  if (name === 'round') return '\\operatorname{round}';
  return name.startsWith('a') ? `\\arc${name.slice(1)}` : `\\${name}`;
}

/** Returns |x|, ⌊x⌋ or ⌈x⌉, or null if function `name` is not written with delimiters. */
export function formatDelimitedCall(name, argument) {
  const delimiters = FUNCTION_DELIMITERS[name];
  return delimiters ? `\\left${delimiters[0]} ${argument} \\right${delimiters[1]} ` : null;
}

/** `=` before an exact value, and `≈` before a rounded one. */
export function getRelationSymbol(isExact) {
  return isExact ? '=' : '\\approx';
}

export function formatFraction(numerator, denominator) {
  return `\\frac{${numerator}}{${denominator}}`;
}

export function formatTuple(parts) {
  return `(${parts.join(', ')})`;
}

function removeGroups(latex) {
  const outerLatex = latex.replace(INNERMOST_GROUP_PATTERN, '');
  return outerLatex === latex ? latex : removeGroups(outerLatex);
}

/** Brackets a factor or a subtrahend that is negative, a sum or in scientific notation. */
export function bracketOperand(latex) {
  return /[+-]|\\times/.test(removeGroups(latex)) ? `(${latex})` : latex;
}

/** Raises `base` to `exponent`, in brackets unless it is a plain number or a letter. */
export function formatRaised(base, exponent) {
  return `${ATOM_PATTERN.test(base) ? base : `(${base})`}^{${exponent}}`;
}

/** Adds terms, and subtracts those that start with a minus sign. No terms give 0. */
export function joinTerms(terms) {
  if (terms.length === 0) return '0';
  return terms.reduce((sum, term) =>
    term.startsWith('-') ? `${sum} ${term}` : `${sum} + ${term}`,
  );
}

/** Writes factors side by side, with a dot where one would read as part of the one before. */
export function joinFactors(factors) {
  return factors.reduce((product, factor) =>
    /^(\d|\\frac)/.test(factor) ? `${product} \\cdot ${factor}` : `${product} ${factor}`,
  );
}

/** Chains the sides with equals signs, and drops a side that repeats the one before it. */
export function joinEqualities(...sides) {
  const removeSpaces = (side) => side?.replace(/ /g, '');
  return sides
    .filter((side, index) => removeSpaces(side) !== removeSpaces(sides[index - 1]))
    .join(' = ');
}
