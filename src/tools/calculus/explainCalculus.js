import { createCalculusNotation } from './calculusNotation.js';
import { checkCalculusAnswer } from './checkCalculusAnswer.js';
import { explainDerivative } from './explainDerivative.js';
import { explainIntegral } from './explainIntegral.js';

const RADIANS_NOTE = 'Calculus always uses radians, although your angle setting is degrees.';

/** Adds to the tool contract `variableName`, `answerCheck`, and the `plot` of calculusPlots if any. */
export function explainCalculus(problem, result, format) {
  const explain = problem.mode === 'derivative' ? explainDerivative : explainIntegral;
  const solution = explain(problem, result, createCalculusNotation(problem, format));
  const { notes = [] } = solution.answer;
  return {
    ...solution,
    problem: solution.title,
    answer: {
      ...solution.answer,
      notes: format.angleUnit === 'deg' ? [...notes, RADIANS_NOTE] : notes,
    },
    variableName: problem.variable.name,
    answerCheck: checkCalculusAnswer(problem, result),
  };
}
