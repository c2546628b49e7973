import { isApproximation, normalizeValues } from '../../math/sequence/approximation.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { formatDerivation } from '../../typesetting/latex/formatDerivation.js';
import { explainArithmetic } from './explainArithmetic.js';
import { explainFormula, explainList } from './explainCustom.js';
import { explainGeometric } from './explainGeometric.js';
import { isNearZero } from './roundApproximation.js';
import {
  ELLIPSIS,
  findExactForm,
  formatFixed,
  formatSequenceResult,
  formatTerm,
} from './sequenceNotation.js';
import { formatOrdinal, formatTermCount } from './termCounts.js';

const SUM_DECIMAL_COUNT = 2;
const NEAR_ZERO_NOTE = 'The sum is 0, or too close to 0 to tell the difference.';

const EXPLAINERS = {
  arithmetic: explainArithmetic,
  geometric: explainGeometric,
  list: explainList,
  formula: explainFormula,
};

/** The forms of the sum that say more than `fixedSum`, which has two decimals. */
function createSumTiles(sum, fixedSum, format) {
  const isRounded = fixedSum.startsWith('\\approx');
  const exactForm = findExactForm(sum, format);
  const isExactDecimal = exactForm !== null && /^-?[\d.]+( \\times 10\^\S+)?$/.test(exactForm);
  const longerSum = formatFixed(sum, format.decimals);

  const tiles = [];
  if (exactForm !== null && (isRounded || !isExactDecimal)) {
    tiles.push({ label: 'Exact sum', expr: exactForm });
  }
  const repeatsExactForm = isExactDecimal && !longerSum.startsWith('\\approx');
  if (isRounded && longerSum !== fixedSum && !repeatsExactForm) {
    tiles.push({ label: 'More decimals', expr: longerSum });
  }
  return tiles;
}

function createTermTiles({ kind, termCount }, { lastTerm, infiniteSum }, format) {
  // The nth term of a formula that starts at another index than 1 is not the term at index n.
  const label = kind === 'formula' ? 'Last term' : `${formatOrdinal(termCount)} term`;
  const tiles = [{ label, expr: formatSequenceResult(lastTerm, format) }];
  if (infiniteSum) {
    tiles.push({ label: 'Sum to infinity', expr: formatSequenceResult(infiniteSum, format) });
  }
  return tiles;
}

/** Besides the tool contract, returns `chartBars`: each first term's LaTeX and value in [−1, 1]. */
export function explainSequence(problem, result, format) {
  const { sum, firstTerms } = result;
  const { title, explanation } = EXPLAINERS[problem.kind](problem, result, format);
  const fixedSum = formatFixed(sum, SUM_DECIMAL_COUNT);
  const line = formatDerivation('S_n', fixedSum);

  const chartBars = normalizeValues(firstTerms).map((value, offset) => ({
    value,
    latex: formatTerm(firstTerms[offset], format),
  }));
  const termList = chartBars.map(({ latex }) => latex);
  if (problem.termCount > firstTerms.length) termList.push(ELLIPSIS);

  const answer = {
    heading: `Sum of ${formatTermCount(problem.termCount)}`,
    lines: [line],
    tiles: [...createSumTiles(sum, fixedSum, format), ...createTermTiles(problem, result, format)],
    facts: [{ label: 'First terms', expr: termList.join(', ') }],
    notes: isApproximation(sum) && isNearZero(sum) ? [NEAR_ZERO_NOTE] : [],
  };
  return { title, problem: title, summary: formatPlainText(line), answer, explanation, chartBars };
}
