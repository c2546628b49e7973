import { formatPlainText } from '../../typesetting/formatPlainText.js';

const joinWords = (...words) => words.filter(Boolean).join(' ');

function formatFact({ label, expr, unit, text }) {
  return joinWords(`${label}:`, expr && formatPlainText(expr), unit, text);
}

function formatStep({ text, expr }, index) {
  const heading = `${index + 1}. ${text}`;
  return expr ? `${heading}\n   ${formatPlainText(expr)}` : heading;
}

/** Returns a solved outcome as plain text: the problem, the answer and the numbered steps. */
export function formatShareText({ problem, answer, explanation }) {
  const {
    heading,
    message,
    lines = [],
    unit,
    tiles = [],
    facts = [],
    details = [],
    notes = [],
  } = answer;
  const answerLines = [
    heading,
    message,
    ...lines.map((line) => joinWords(formatPlainText(line), unit)),
    ...[...tiles, ...facts, ...details].map(formatFact),
    ...notes,
  ];
  const stepLines = ['Steps', ...explanation.steps.map(formatStep)];
  return [problem, answerLines.filter(Boolean).join('\n'), stepLines.join('\n')].join('\n\n');
}
