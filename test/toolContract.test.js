import { TOOL_CATALOG } from '@/catalog';
import { applyDefaultInputs, runTool } from '@/tools/toolRegistry';
import { formatPlainText } from '@/typesetting/formatPlainText';
import { layoutFormula } from '@/typesetting/layout/layoutFormula';

import { listFormulas, listSentences } from './outcomeContents';

const SETTINGS_VARIANTS = [
  { decimals: 2, angleUnit: 'rad' },
  { decimals: 8, angleUnit: 'deg' },
];
const MALFORMED_MATH_PATTERN =
  /NaN|Infinity|undefined[^ ]|\bnull\b|\*|sqrt\(|[+−] −|(^|[ (−])1[a-z]\b|−0\.0+(?!\d)/;
// Raw notation, and the glyphs that the body font lacks.
const MALFORMED_SENTENCE_PATTERN = /NaN|Infinity|\bnull\b|[\\^*_λσΣₙⁿˣ]/;

describe.each(Object.values(TOOL_CATALOG))('$id', ({ id: toolId, examples }) => {
  test('ignores inputs of the wrong type', () => {
    const defaultInputs = applyDefaultInputs(toolId);
    const inputs = Object.fromEntries(
      Object.keys(defaultInputs).map((name) => [name, { wrong: true }]),
    );
    expect(applyDefaultInputs(toolId, inputs)).toEqual(defaultInputs);
  });

  test('reports no error for its default inputs', () => {
    expect(runTool(toolId, {}).errors).toBeUndefined();
  });

  describe.each(examples)('$title', ({ inputs, latex }) => {
    const outcomes = SETTINGS_VARIANTS.map((settings) => runTool(toolId, inputs, settings));

    test('is solved with a one-line summary and steps', () => {
      for (const outcome of outcomes) {
        expect(outcome).toMatchObject({
          status: 'solved',
          title: expect.any(String),
          problem: expect.any(String),
          summary: expect.stringMatching(/^.+$/),
        });
        expect(outcome.explanation.steps.length).toBeGreaterThan(0);
      }
    });

    test('has the same summary after its inputs are stored as JSON', () => {
      const storedInputs = JSON.parse(JSON.stringify(applyDefaultInputs(toolId, inputs)));
      expect(runTool(toolId, storedInputs).summary).toBe(outcomes[0].summary);
    });

    test('lays out every formula', () => {
      for (const formula of [latex, ...outcomes.flatMap(listFormulas)]) {
        expect(layoutFormula(formula, { fontSize: 19, maxWidth: 214 }).width).toBeGreaterThan(0);
      }
    });

    test('writes formulas as a textbook does', () => {
      const texts = outcomes.flatMap(listFormulas).map(formatPlainText);
      expect(texts.filter((text) => MALFORMED_MATH_PATTERN.test(text))).toEqual([]);
    });

    test('keeps raw notation out of sentences', () => {
      const sentences = outcomes.flatMap(listSentences);
      expect(sentences.filter((text) => MALFORMED_SENTENCE_PATTERN.test(text))).toEqual([]);
    });
  });
});
