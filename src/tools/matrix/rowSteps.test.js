// Replays the row steps from their plain text, so that it checks what a student reads.
import * as fc from 'fast-check';

import { Fraction } from '../../math/mathjs.js';
import { formatPlainText } from '../../typesetting/formatPlainText.js';
import { runTool } from '../toolRegistry.js';

const SWAP_PATTERN = /^R(.)↔R(.)$/;
const ASSIGNMENT_PATTERN = /^R(.)←(.*)$/;
const TERM_PATTERN = /([+-]?)\(?([\d/.]*)\)?R(.)/g;

const getRowIndex = (subscript) => '₁₂₃₄'.indexOf(subscript);
const formatMatrix = (matrix) => matrix.map((row) => row.map((entry) => entry.toFraction()));

function parseStep({ expr }) {
  const text = formatPlainText(expr).replace(/ /g, '').replace(/−/g, '-');
  const [operationsText, matrixText] = text.slice(0, -1).split('[');
  return {
    operations: operationsText.split(';').filter(Boolean),
    matrix: matrixText.split(';').map((row) => row.split(/[,|]/).map((cell) => new Fraction(cell))),
  };
}

function combineRows(matrix, combinationText) {
  return [...combinationText.matchAll(TERM_PATTERN)]
    .map(([, sign, magnitude, subscript]) =>
      matrix[getRowIndex(subscript)].map((entry) => entry.mul(`${sign}${magnitude || 1}`)),
    )
    .reduce((sum, row) => sum.map((entry, index) => entry.add(row[index])));
}

function applyOperation(matrix, operation) {
  const rows = [...matrix];
  if (SWAP_PATTERN.test(operation)) {
    const [first, second] = SWAP_PATTERN.exec(operation).slice(1).map(getRowIndex);
    [rows[first], rows[second]] = [matrix[second], matrix[first]];
  } else {
    const [, subscript, combinationText] = ASSIGNMENT_PATTERN.exec(operation);
    rows[getRowIndex(subscript)] = combineRows(matrix, combinationText);
  }
  return rows;
}

const generateLists = (items) => fc.array(items, { minLength: 4, maxLength: 4 });
const cellTexts = fc.constantFrom('0', '1', '-1', '2', '-3', '1/2', '-2/3');
const matrixInputs = fc.record({
  operation: fc.constantFrom('inverse', 'solve'),
  matrixSize: fc.integer({ min: 2, max: 4 }),
  cells: generateLists(generateLists(cellTexts)),
  rightHandSide: generateLists(cellTexts),
});

test('applying each row step gives the next matrix shown', () => {
  fc.assert(
    fc.property(matrixInputs, (inputs) => {
      const { explanation } = runTool('matrix', inputs);
      const { steps } = explanation.methods?.[1] ?? explanation;
      const [opening, ...rowSteps] = steps
        .filter(({ expr }) => expr.includes('\\begin{array}'))
        .map(parseStep);
      let { matrix } = opening;
      for (const step of rowSteps) {
        matrix = step.operations.reduce(applyOperation, matrix);
        expect(formatMatrix(step.matrix)).toEqual(formatMatrix(matrix));
      }
    }),
    { numRuns: 25 },
  );
});
