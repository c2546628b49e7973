import * as fc from 'fast-check';
import mathjs from 'mathjs/lib/browser/math.js';

import { convertToNumber, createRational } from '../numbers/rational.js';
import { parseExpression } from '../parser/parseExpression.js';
import { expandDeterminant } from './expandDeterminant.js';
import { findEigenspaces } from './findEigenspaces.js';
import { invertMatrix } from './invertMatrix.js';
import { appendIdentity, getTrace, mapMatrix } from './matrices.js';
import { convertToReal, isRational } from './reals.js';
import { reduceRows } from './reduceRows.js';
import { getParts } from './scalars.js';
import { solveCharacteristicEquation } from './solveCharacteristicEquation.js';
import { solveLinearSystem } from './solveLinearSystem.js';

const RELATIVE_TOLERANCE = 1e-12;

const digits = fc.integer({ min: -9, max: 9 });
const fractions = fc
  .tuple(digits, fc.integer({ min: 1, max: 9 }))
  .map(([numerator, denominator]) => createRational(numerator, denominator));
// These often give singular matrices and repeated eigenvalues.
const smallIntegers = fc.integer({ min: -1, max: 1 }).map((integer) => createRational(integer));
const scaledDigits = fc
  .tuple(digits, fc.bigInt({ min: 0n, max: 18n }))
  .map(([digit, exponent]) => createRational(BigInt(digit) * 10n ** exponent, 10n ** 9n));
const constants = fc.constantFrom(
  ...['0', '1', '-2', '√2', '-√3', 'pi', 'sin(1)'].map((text) =>
    convertToReal(parseExpression(text).expression),
  ),
);

function generateMatrices(entries, maxSize = 4) {
  return fc.integer({ min: 2, max: maxSize }).chain((size) => {
    const length = { minLength: size, maxLength: size };
    return fc.array(fc.array(entries, length), length);
  });
}

const formatVector = (vector) => vector.map((entry) => entry.toFraction());
const getDeterminant = (matrix) => expandDeterminant(matrix).value;
const findRoots = (matrix) => solveCharacteristicEquation(matrix, getDeterminant(matrix)).roots;
const invertibleMatrices = generateMatrices(fractions).filter(
  (matrix) => !getDeterminant(matrix).equals(0),
);

function convertToComplex(scalar) {
  const [real, imaginary] = getParts(scalar).map((part) =>
    isRational(part) ? convertToNumber(part) : part.decimal.toNumber(),
  );
  return mathjs.complex(real, imaginary);
}

function expectSumToBe(terms, expectedSum) {
  const residual = terms.reduce((difference, term) => difference.sub(term), expectedSum);
  const scale = Math.max(...terms.map((term) => term.abs()));
  expect(residual.abs()).toBeLessThanOrEqual(RELATIVE_TOLERANCE * scale);
}

test('the cofactor expansion equals the determinant from mathjs', () => {
  fc.assert(
    fc.property(generateMatrices(fractions), (matrix) =>
      getDeterminant(matrix).equals(mathjs.det(matrix)),
    ),
  );
});

test('A·A⁻¹ = I exactly', () => {
  fc.assert(
    fc.property(invertibleMatrices, (matrix) => {
      const { inverse } = invertMatrix(matrix, getDeterminant(matrix));
      const identity = mapMatrix(matrix, (_, row, column) => (row === column ? '1' : '0'));
      expect(mathjs.multiply(matrix, inverse).map(formatVector)).toEqual(identity);
    }),
    { numRuns: 40 },
  );
});

test('Gauss–Jordan elimination and the adjugate give the same inverse', () => {
  fc.assert(
    fc.property(invertibleMatrices, (matrix) => {
      const { reducedMatrix } = reduceRows(appendIdentity(matrix));
      const rightHalf = reducedMatrix.map((row) => row.slice(matrix.length));
      const { inverse } = invertMatrix(matrix, getDeterminant(matrix));
      expect(rightHalf.map(formatVector)).toEqual(inverse.map(formatVector));
    }),
    { numRuns: 40 },
  );
});

test('the particular solution plus any null space vector solves Ax = b', () => {
  fc.assert(
    fc.property(generateMatrices(smallIntegers), (matrix) => {
      const knownSolution = matrix.map((_, index) => createRational(index + 1, 2));
      const rightHandSide = mathjs.multiply(matrix, knownSolution);
      const { particularSolution, nullSpaceBasis } = solveLinearSystem(
        matrix.map((row, index) => [...row, rightHandSide[index]]),
      );
      const otherSolutions = nullSpaceBasis.map((vector) => mathjs.add(particularSolution, vector));
      for (const solution of [particularSolution, ...otherSolutions]) {
        expect(formatVector(mathjs.multiply(matrix, solution))).toEqual(
          formatVector(rightHandSide),
        );
      }
    }),
    { numRuns: 40 },
  );
});

describe.each([
  ['fractions', fractions],
  ['small integers', smallIntegers],
  ['magnitudes from 10⁻⁹ to 10⁹', scaledDigits],
  ['irrational entries', constants],
])('eigenvalues with %s', (_, entries) => {
  const matrices = generateMatrices(entries, 3);
  const runOptions = { numRuns: 20 };

  test('add up to the trace', () => {
    const property = fc.property(matrices, (matrix) => {
      expectSumToBe(findRoots(matrix).map(convertToComplex), convertToComplex(getTrace(matrix)));
    });
    fc.assert(property, runOptions);
  });

  test('satisfy Av = λv for a nonzero v', () => {
    const property = fc.property(matrices, (matrix) => {
      for (const { eigenvalue, eigenvectors } of findEigenspaces(matrix, findRoots(matrix))) {
        for (const vector of mapMatrix(eigenvectors, convertToComplex)) {
          expect(vector.some((component) => !component.isZero())).toBe(true);
          mapMatrix(matrix, convertToComplex).forEach((row, rowIndex) => {
            const products = row.map((entry, index) => entry.mul(vector[index]));
            expectSumToBe(products, convertToComplex(eigenvalue).mul(vector[rowIndex]));
          });
        }
      }
    });
    fc.assert(property, runOptions);
  });
});
