// Builds LaTeX from parts that are already LaTeX.

const SYMBOL_COMMANDS = { pi: '\\pi ', θ: '\\theta ', λ: '\\lambda ' };
const FUNCTION_DELIMITERS = {
  abs: ['|', '|'],
  floor: ['\\lfloor', '\\rfloor'],
  ceil: ['\\lceil', '\\rceil'],
};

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

export function formatFraction(numerator, denominator) {
  return `\\frac{${numerator}}{${denominator}}`;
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
