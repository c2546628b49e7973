import { createSum } from '../../../expression/constructors.js';
import { splitConstantFactor } from '../../../expression/productParts.js';
import { multiplyTerms } from '../../../simplification/monomials.js';

export function applyConstantMultiple(integrand, search) {
  const [constant, rest] = splitConstantFactor(integrand);
  const child = search.integrate(rest);
  if (!child) return null;
  const antiderivative = multiplyTerms(child.antiderivative, constant);
  return { name: 'constantMultiple', antiderivative, children: [child], constant };
}

export function applySumRule(integrand, search) {
  if (integrand.type !== 'sum') return null;
  const children = [];
  for (const term of integrand.terms) {
    const child = search.integrate(term);
    if (!child) return null;
    children.push(child);
  }
  const antiderivative = createSum(...children.map((child) => child.antiderivative));
  return { name: 'sum', antiderivative, children };
}
