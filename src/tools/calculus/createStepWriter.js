import { orderTerms } from '../../math/expression/orderTerms.js';
import { formatExponentForm, formatLatex } from '../../typesetting/latex/formatLatex.js';
import { bracketOperand, joinEqualities } from '../../typesetting/latex/latexHelpers.js';

// Typesetting time grows with the length of the formulas. Once the steps hold this much LaTeX, or
// for a result this long, a part is stated in one step.
const MAX_DETAILED_LATEX_LENGTH = 6000;
const MAX_DETAILED_KEY_LENGTH = 800;

/** Collects the steps of a derivation, and writes its formulas in the problem's number format. */
export function createStepWriter(format) {
  const steps = [];
  const latexByKey = new Map();

  function formatNode(node) {
    if (!latexByKey.has(node.key)) latexByKey.set(node.key, formatLatex(node, format));
    return latexByKey.get(node.key);
  }

  /** Writes a product without multiplying it, as in `cos 3x · 3`. */
  function formatProduct(first, ...otherFactors) {
    const firstLatex = first.type === 'sum' ? `(${formatNode(first)})` : formatNode(first);
    const otherLatex = otherFactors.map((factor) => bracketOperand(formatNode(factor)));
    return [firstLatex, ...otherLatex].join(' \\cdot ');
  }

  /** Writes a constant factor that goes before an operator: nothing for 1, and a sign for −1. */
  function formatCoefficient(constant) {
    if (constant.type === 'sum') return `(${formatNode(constant)})`;
    return formatNode(constant).replace(/^(-?)1$/, '$1');
  }

  function isWithinDetailLimit(result) {
    const latexLength = steps.reduce((total, { expr }) => total + expr.length, 0);
    return latexLength < MAX_DETAILED_LATEX_LENGTH && result.key.length <= MAX_DETAILED_KEY_LENGTH;
  }

  return {
    steps,
    formatCoefficient,
    formatNode,
    formatProduct,
    formatIdentity: (sides) => joinEqualities(...sides.map(formatNode)),
    formatPower: (base, exponent) => formatExponentForm(base, exponent, format),
    isWithinDetailLimit,
    /** Each of `lines` is a formula on a line of its own. */
    addStep(text, ...lines) {
      steps.push({ text, expr: lines.join(' \\\\ ') });
    },
    appendTerm(term) {
      steps[steps.length - 1].expr += ` + ${term}`;
    },
    appendLine(line) {
      steps[steps.length - 1].expr += ` \\\\ ${line}`;
    },
  };
}

/** Joins short formulas on one line. */
export function joinFormulas(...formulas) {
  return formulas.join(', \\quad ');
}

/** Sorts `rules`, one for each term of `sum`, into the order that the terms are printed in. */
export function orderTermRules(sum, rules) {
  return orderTerms(sum).map((term) => rules[sum.terms.indexOf(term)]);
}
