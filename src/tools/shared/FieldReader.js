import { simplifyConstant } from '../../math/expression/constantArithmetic.js';
import {
  convertToNode,
  getChildren,
  isIntegerNode,
  isRationalNode,
} from '../../math/expression/nodes.js';
import { MathError } from '../../math/MathError.js';
import { parseDecimal } from '../../math/numbers/rational.js';
import { normalizeSigns } from '../../math/parser/normalizeText.js';
import { ParseError } from '../../math/parser/ParseError.js';
import { parseExpression } from '../../math/parser/parseExpression.js';
import { formatSyntax } from '../../typesetting/latex/formatSyntax.js';
import { describeError } from './describeError.js';
import { formatGroupedInteger } from './formatGroupedInteger.js';
import { getInputAtPath } from './inputPaths.js';

/** The key in `errors` of a message that belongs to no single field. */
export const FORM_ERROR_KEY = 'form';

const MAX_TOTAL_DIGIT_COUNT = 300;
const PLAIN_DECIMAL_PATTERN = /^-?\d{1,30}(\.\d{1,30})?$/;
const PLAIN_FRACTION_PATTERN = /^-?\d+\/\d+$/;

function countDigits(nodes) {
  const counts = nodes.map((node) =>
    isRationalNode(node) ? node.key.length : countDigits(getChildren(node)),
  );
  return counts.reduce((total, count) => total + count, 0);
}

/**
 * Reads a tool's fields, and collects what the screen shows about them. Each read method returns
 * null for a blank or invalid field. Their options are `label`, which names the field in a
 * message, and `isOptional`, which allows it to be blank.
 */
export class FieldReader {
  /** Field name to message. */
  errors = {};
  /** The fields in `errors` whose text looks half typed. */
  unfinishedFields = [];
  /** Field name to the LaTeX of how its text was read. */
  readings = {};
  /** Tool-specific data that the screen needs whatever the status is. */
  feedback = undefined;
  isIncomplete = false;
  hasDecimals = false;

  constructor(inputs) {
    this.inputs = inputs;
  }

  addError(name, message, { isUnfinished = false } = {}) {
    this.errors[name] = message;
    if (isUnfinished) this.unfinishedFields.push(name);
    return null;
  }

  /**
   * Returns the result of parseExpression, which also receives the remaining options. The option
   * `text` is parsed in place of the field's own text.
   */
  readExpression(name, options = {}) {
    const fieldText = getInputAtPath(this.inputs, name) ?? '';
    const { label = name, isOptional = false, text = fieldText, ...parseOptions } = options;
    if (normalizeSigns(text).trim() === '') {
      if (!isOptional) this.isIncomplete = true;
      return null;
    }
    try {
      const parsed = parseExpression(text, parseOptions);
      this.readings[name] = formatSyntax(parsed.syntax);
      this.hasDecimals ||= parsed.hasDecimals;
      return parsed;
    } catch (error) {
      if (!(error instanceof ParseError || error instanceof MathError)) throw error;
      return this.addError(name, describeError(error, label), error.details);
    }
  }

  /**
   * Refuses `constants`, which may include null, if their fractions are too long in all. Hermes
   * takes seconds to reduce the products of numbers with thousands of digits.
   */
  limitDigits(constants, maxDigitCount = MAX_TOTAL_DIGIT_COUNT) {
    if (countDigits(constants.filter(Boolean)) <= maxDigitCount) return;
    this.addError(
      FORM_ERROR_KEY,
      `Written out as fractions, the numbers can have ${maxDigitCount} digits in all`,
    );
  }

  /** Returns a simplified constant node. */
  readConstant(name, options) {
    const text = normalizeSigns(getInputAtPath(this.inputs, name) ?? '').trim();
    if (PLAIN_DECIMAL_PATTERN.test(text)) {
      this.hasDecimals ||= text.includes('.');
      return convertToNode(parseDecimal(text));
    }
    const parsed = this.readExpression(name, { ...options, maxVariableCount: 0 });
    if (PLAIN_FRACTION_PATTERN.test(text)) delete this.readings[name];
    return parsed && simplifyConstant(parsed.expression);
  }

  /** Returns a JavaScript integer from `min` to `max`. */
  readInteger(name, { min, max, label = name, isOptional }) {
    const node = this.readConstant(name, { label, isOptional, isIntegerExpected: true });
    if (node === null) return null;
    if (isIntegerNode(node) && node.value.gte(min) && node.value.lte(max))
      return Number(node.value);

    const [from, to] = [min, max].map((limit) => formatGroupedInteger(limit).replace('-', '−'));
    return this.addError(name, `${label} must be an integer from ${from} to ${to}`);
  }
}
