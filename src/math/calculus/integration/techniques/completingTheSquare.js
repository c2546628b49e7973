import { divideConstants, multiplyConstants } from '../../../expression/constantArithmetic.js';
import {
  createDifference,
  createPower,
  createProduct,
  createQuotient,
  createSum,
} from '../../../expression/constructors.js';
import {
  ONE,
  ZERO,
  areEqual,
  collectNodes,
  containsVariable,
  createNumber,
  getFactors,
  isIntegerNode,
  isRationalNode,
  isRoot,
} from '../../../expression/nodes.js';
import { isDivisor } from '../../../expression/productParts.js';
import { getCoefficientsOfDegree, getDegreeBound } from '../../../polynomial/getCoefficients.js';
import { combineFractions } from '../../../simplification/combineFractions.js';
import { multiplyTerms } from '../../../simplification/monomials.js';
import { isPolynomial } from '../integrandShapes.js';
import { integrateSubstituted } from '../ruleRecords.js';
import { replaceKernel, solveForKernel } from '../substitution/kernels.js';

/** Returns 2 for 4x² + 4x + 5, which is (2x + 1)² + 4 rather than 4(x + ½)² + 4. */
function selectSlope(leading, shift) {
  if (!isIntegerNode(leading) || !isRationalNode(shift)) return ONE;
  return leading.value.n % shift.value.d ** 2n === 0n ? createNumber(shift.value.d) : ONE;
}

function completeSquare(integrand, search, quadratic) {
  const { variable } = search;
  const [c, b, a] = getCoefficientsOfDegree(quadratic, variable, 2) ?? [];
  if (!a || areEqual(b, ZERO)) return null;

  const shift = divideConstants(b, createProduct(2, a));
  const slope = selectSlope(a, shift);
  const newVariable = search.createVariable();
  const definition = multiplyTerms(createSum(variable, shift), slope);
  const createCompletedForm = (u) =>
    createSum(
      createProduct(a, createPower(slope, -2), createPower(u, 2)),
      createDifference(c, multiplyConstants(a, shift, shift)),
    );
  const completed = createCompletedForm(newVariable);
  const replaced = replaceKernel(integrand, quadratic, completed);
  const solution = containsVariable(replaced, variable)
    ? solveForKernel(definition, newVariable)
    : null;
  const substituted = solution ? replaceKernel(replaced, variable, solution.value) : replaced;
  const factors = getFactors(substituted).map((factor) =>
    factor.type === 'sum' ? combineFractions(factor) : factor,
  );

  return integrateSubstituted(search, {
    name: 'substitution',
    completedSquare: [quadratic, createCompletedForm(definition)],
    newVariable,
    definition,
    derivative: slope,
    solution,
    transformed: createQuotient(createProduct(...factors), slope),
    restoreNode: (node) => (areEqual(node, completed) ? quadratic : null),
  });
}

/** Removes the linear term of a quadratic in a denominator or under a root. */
export function applyCompletingTheSquare(integrand, search) {
  const isQuadraticPower = (node) =>
    (isRoot(node) || isDivisor(node)) && getDegreeBound(node.base, search.variable) === 2;
  const powers = collectNodes(integrand, isQuadraticPower);
  const root = powers.find(isRoot);
  if (root) return completeSquare(integrand, search, root.base);
  // Partial fractions separate the other factors of a denominator first.
  const isOnlyDivisor = (factor) => factor === powers[0] || isPolynomial(factor, search.variable);
  if (powers.length !== 1 || !getFactors(integrand).every(isOnlyDivisor)) return null;
  return completeSquare(integrand, search, powers[0].base);
}
