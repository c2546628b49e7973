import { createPower, createProduct } from '../../../expression/constructors.js';
import {
  areEqual,
  createNumber,
  getBase,
  getIntegerValue,
  isPositiveIntegerNode,
} from '../../../expression/nodes.js';
import { createPartner } from '../../../simplification/trigonometricFunctions.js';
import { integrateRemainder } from '../ruleRecords.js';

// The signs of the two terms of each function's reduction formula.
const FORMULA_SIGNS = { sec: [1, 1], csc: [-1, 1], sech: [1, 1], csch: [-1, -1] };

/** ∫ secⁿx dx = secⁿ⁻²x tan x/(n − 1) + (n − 2)/(n − 1) ∫ secⁿ⁻²x dx, and its counterparts. */
export function applySecantReduction(integrand, search) {
  const call = getBase(integrand);
  const isMatch =
    integrand.type === 'power' &&
    call.type === 'call' &&
    call.name in FORMULA_SIGNS &&
    areEqual(call.argument, search.variable) &&
    isPositiveIntegerNode(integrand.exponent);
  if (!isMatch) return null;

  const exponent = getIntegerValue(integrand.exponent);
  const [boundarySign, remainderSign] = FORMULA_SIGNS[call.name];
  const lowerPower = createPower(call, exponent - 2);
  const partner = createPartner(call);
  return integrateRemainder(search, {
    name: 'reduction',
    formula: 'secant',
    exponent,
    signs: FORMULA_SIGNS[call.name],
    partner,
    boundaryTerm: createProduct(createNumber(boundarySign, exponent - 1), lowerPower, partner),
    remainder: createProduct(
      createNumber(remainderSign * (exponent - 2), exponent - 1),
      lowerPower,
    ),
  });
}
