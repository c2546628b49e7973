import * as fc from 'fast-check';

import { createSymbol } from '../expression/nodes.js';
import { createRational } from '../numbers/rational.js';
import { parseExpression } from '../parser/parseExpression.js';
import { findRationalRoots } from './findRationalRoots.js';
import { getCoefficients } from './getCoefficients.js';

test('finds exactly the rational roots that a polynomial was built from', () => {
  const linearFactors = fc.tuple(fc.integer({ min: -40, max: 40 }), fc.integer({ min: 1, max: 6 }));
  fc.assert(
    fc.property(fc.array(linearFactors, { maxLength: 4 }), (factors) => {
      const text = `(x^2-2)${factors.map(([numerator, denominator]) => `(${denominator}x-(${numerator}))`).join('')}`;
      const coefficients = getCoefficients(parseExpression(text).expression, createSymbol('x'));
      const { roots } = findRationalRoots(coefficients.map(({ value }) => value));

      const expected = factors
        .map((parts) => createRational(...parts))
        .sort((left, right) => left.compare(right));
      const actual = roots.flatMap(({ root, multiplicity }) => Array(multiplicity).fill(root));
      expect(actual.map(String)).toEqual(expected.map(String));
    }),
  );
});
