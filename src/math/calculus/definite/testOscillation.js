// Convergence tests for a product of an oscillating `wave` and an `amplitude` that is monotonic
// near the end. Each returns the `kind` of testConvergence.
import { mean, range } from 'd3-array';

import { evaluateConstant } from '../../expression/approximateConstant.js';
import { compileExpression } from '../../expression/compileExpression.js';
import { createProduct, createQuotient } from '../../expression/constructors.js';
import { ZERO, areEqual, containsNode, isRationalNode } from '../../expression/nodes.js';
import { partitionFactors } from '../../expression/productParts.js';
import { getRationalGcd } from '../../numbers/getRationalGcd.js';
import { differentiateExpression } from '../differentiation/findDerivative.js';
import { isFunctionOf } from '../integration/integrandShapes.js';
import { findLimit, listOscillatingCalls } from '../limits/findLimit.js';

const SAMPLE_COUNT = 499;
const MAX_HARMONIC = 24;
// The mean of a wave, relative to the mean of its magnitude.
const MAX_ZERO_MEAN = 1e-13;
const MIN_NONZERO_MEAN = 0.01;

/** Dirichlet's test: waves with a mean of 0 converge exactly if their areas tend to 0. */
function testWaveArea(waveArea, approach) {
  const { kind, value } = findLimit(waveArea, approach);
  if (kind === 'finite' && areEqual(value, ZERO)) return 'convergent';
  return kind === 'finite' || kind === 'infinite' ? 'oscillating' : 'unknown';
}

/** Returns the relative mean of a wave with constant `frequencies`, or NaN if it has no period. */
function measureMean(wave, frequencies) {
  const ratios = frequencies.map((frequency) => createQuotient(frequency, frequencies[0]));
  if (!frequencies[0].isConstant || !ratios.every(isRationalNode)) return NaN;
  const fundamental = getRationalGcd(ratios.map(({ value }) => value));
  if (ratios.some(({ value }) => value.div(fundamental).abs().gt(MAX_HARMONIC))) return NaN;

  const period = (2 * Math.PI) / evaluateConstant(createProduct(fundamental, frequencies[0]));
  const evaluate = compileExpression(wave);
  const values = range(SAMPLE_COUNT).map((index) => evaluate((period * index) / SAMPLE_COUNT));
  return Math.abs(mean(values)) / mean(values, Math.abs);
}

/** `isDivergent(amplitude)` tells whether the integral of the amplitude alone is infinite. */
export function testOscillation(term, variable, approach, isDivergent) {
  const calls = listOscillatingCalls(term, approach);
  const isWaveCall = (node) => calls.some((call) => areEqual(call, node));
  const [wave, amplitude] = partitionFactors(term, (factor) => containsNode(factor, isWaveCall));
  const frequencies = calls.map(({ argument }) => differentiateExpression(argument, variable));
  const isRegular = ({ name, argument }) =>
    ['sin', 'cos'].includes(name) &&
    !containsNode(argument, isWaveCall) &&
    findLimit(argument, approach).kind === 'infinite';
  if (calls.length === 0 || frequencies.includes(null) || !calls.every(isRegular)) return 'unknown';

  if (isWaveCall(wave)) return testWaveArea(createQuotient(amplitude, frequencies[0]), approach);
  const waveMean = isFunctionOf(wave, isWaveCall) ? measureMean(wave, frequencies) : NaN;
  if (waveMean < MAX_ZERO_MEAN) return testWaveArea(amplitude, approach);
  return waveMean > MIN_NONZERO_MEAN && isDivergent(amplitude) ? 'accumulating' : 'unknown';
}
