import { isKnownNonnegative } from '../../math/expression/knownSign.js';
import { MINUS_ONE, areEqual, getChildren } from '../../math/expression/nodes.js';
import { collectDomainConditions } from '../../math/expression/transform.js';
import { joinFormulas } from './createStepWriter.js';

/** Lists the letters, functions and powers in `node`. Reordering it does not change them. */
function listOperations(node) {
  if (node.isConstant) return [];
  const isPower = node.type === 'power' && !areEqual(node.exponent, MINUS_ONE);
  const operation = isPower ? node.type : node.name;
  return [...(operation ? [operation] : []), ...getChildren(node).flatMap(listOperations)];
}

/** Returns the LaTeX of the domain conditions that only the function as typed has. */
function listLostConditions({ typedExpression, expression }, { formatCondition }) {
  const isRestrictive = (condition) =>
    !condition.expression.isConstant &&
    !(condition.relation === 'nonnegative' && isKnownNonnegative(condition.expression));
  const [typedConditions, keptConditions] = [typedExpression, expression].map((node) =>
    collectDomainConditions(node).filter(isRestrictive).map(formatCondition),
  );
  return [...new Set(typedConditions)].filter((condition) => !keptConditions.includes(condition));
}

/** The rules start from the canonical form, so a step shows √(x²) = |x| or x/x = 1 first. */
export function createSimplificationSteps(problem, notation) {
  const { typedExpression, expression } = problem;
  const [typedOperations, operations] = [typedExpression, expression].map((node) =>
    listOperations(node).sort().join(),
  );
  if (typedOperations === operations) return [];
  const equation = `${notation.typedFunction} = ${notation.formatNode(expression)}`;
  const expr = joinFormulas(equation, ...listLostConditions(problem, notation));
  return [{ text: 'Simplify the function first.', expr }];
}
