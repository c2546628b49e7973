import { createCalculation } from '../../test/createCalculation.js';

const HOUR_MS = 3_600_000;

const SAMPLES = [
  { tool: 'data', title: 'Pendulum, run 2', resultSummary: 'mean 9.79 m/s², n = 24' },
  { tool: 'factor', title: 'Homework 4b', resultSummary: '(x − 2)(x − 3)' },
  { tool: 'matrix', title: 'Spring system', resultSummary: 'λ = 2, 3' },
  { tool: 'vector', title: 'Torque problem', resultSummary: 'u × v = (12, −9, 2)' },
  { tool: 'sequence', title: 'Theatre seats', resultSummary: 'Sₙ = 108.00' },
  { tool: 'calculus', title: 'Slope of a cubic', resultSummary: 'f′(2) = 12' },
  {
    tool: 'graph',
    title: 'Where the parabola from Tuesday meets the line',
    resultSummary: 'y = x² − 2x − 3',
  },
];

export const sampleCalculations = SAMPLES.map((sample, index) => {
  const createdAt = new Date(Date.now() - index ** 3 * HOUR_MS).toISOString();
  return createCalculation(index, { ...sample, createdAt });
});
