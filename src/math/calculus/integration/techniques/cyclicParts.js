import {
  createDifference,
  createProduct,
  createQuotient,
  createSum,
} from '../../../expression/constructors.js';
import { ONE, areEqual, getFactors } from '../../../expression/nodes.js';
import { splitConstantFactor } from '../../../expression/productParts.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { isExponentialOrSinusoid } from '../integrandShapes.js';
import { splitByParts } from './parts.js';

/** Integrates eᵃˣ sin bx and the like by parts twice, and solves for the integral that returns. */
export function applyCyclicParts(integrand, search) {
  const factors = getFactors(integrand);
  const isMatch =
    factors.length === 2 &&
    factors.every((factor) => isExponentialOrSinusoid(factor, search.variable));
  const sinusoid = isMatch && factors.find(({ type }) => type === 'call');
  const first = sinusoid && splitByParts(integrand, search, sinusoid);
  if (!first) return null;

  const [firstConstant, secondIntegrand] = splitConstantFactor(first.remainder);
  const second = splitByParts(secondIntegrand, search, splitConstantFactor(first.du)[1]);
  if (!second) return null;

  // The two rounds give I = boundaryTerms + multiple · I.
  const multiple = createQuotient(createProduct(firstConstant, second.remainder), integrand);
  if (!multiple.isConstant || areEqual(multiple, ONE)) return null;
  const boundaryTerms = createSum(
    first.boundaryTerm,
    createProduct(firstConstant, second.boundaryTerm),
  );
  const divisor = createDifference(1, multiple);
  return {
    name: 'cyclicParts',
    antiderivative: combineFractions(createQuotient(boundaryTerms, divisor)),
    children: [],
    rounds: [
      { ...first, integrand },
      { ...second, integrand: secondIntegrand },
    ],
    boundaryTerms,
    multiple,
    divisor,
  };
}
