// An answer check is `{ verdict, message, expr?, reading?, isUnfinished? }`. Its `verdict` is
// 'correct', 'partial', 'incorrect', 'unknown' or 'unreadable'; `expr` is the LaTeX of the evidence,
// and `reading` is the LaTeX of how the answer was read.
import { computeWithinLimit } from '../../math/expression/workLimit.js';
import { FieldReader } from './FieldReader.js';

const LABEL = 'Your answer';
const MAX_WORK = 10_000;

export const UNKNOWN_CHECK = {
  verdict: 'unknown',
  message: "Quadrant can't tell whether this is right. Try writing it another way.",
};

/**
 * Parses a student's own answer, and returns the check that `verifyAnswer(parsed)` gives it, or null
 * for blank `text`. It has its own FieldReader, so that a typo never invalidates the tool's result.
 */
export function checkStudentAnswer(text, variables, verifyAnswer) {
  const reader = new FieldReader({ text });
  const parsed = reader.readExpression('text', {
    label: LABEL,
    maxVariableCount: variables.length,
  });
  if (reader.isIncomplete) return null;
  if (!parsed) {
    const isUnfinished = reader.unfinishedFields.length > 0;
    return { verdict: 'unreadable', message: reader.errors.text, isUnfinished };
  }

  const names = variables.map(({ name }) => name);
  const otherVariable = parsed.variables.find(({ name }) => !names.includes(name));
  if (otherVariable) {
    const message = `${LABEL} has “${otherVariable.name}”, but the problem uses ${names.join(' and ')}`;
    return { verdict: 'unreadable', message, isUnfinished: true };
  }
  const check = computeWithinLimit(MAX_WORK, () => verifyAnswer(parsed)) ?? UNKNOWN_CHECK;
  return { ...check, reading: reader.readings.text };
}
