// A key has an accessible `label`; a face, which is `text`, `latex` or an `icon`; and one effect:
// an `edit` of the field, a switch to another `layout`, or a `command` of the editor store.

import { formatSymbolName } from '@/typesetting/latex/latexHelpers';

function defineTextKey(text, label = text) {
  return { label, text, tone: 'neutral', variant: 'key', edit: { type: 'insert', text } };
}

function defineSymbolKey(label, latex, insertedText, size = 'key') {
  return { label, latex, size, edit: { type: 'insert', text: insertedText } };
}

function defineFunctionKey(label, name, latex = `\\${name}`) {
  return defineSymbolKey(label, latex, `${name}(`, name.length > 3 ? 'smallKey' : 'key');
}

export function defineLetterKey(letter) {
  return defineSymbolKey(letter, formatSymbolName(letter), letter);
}

const defineDigitKeys = (digits) => [...digits].map((digit) => defineTextKey(digit));

const ZERO = defineTextKey('0');
const POINT = defineTextKey('.', 'Decimal point');
const MINUS = defineSymbolKey('Minus', '-', '−');
const PI = defineSymbolKey('Pi', '\\pi', 'π');
const SLASH = defineSymbolKey('Fraction bar', '/', '/');
const POWER_OF_TEN = defineSymbolKey('Times ten to the power', '\\text{×}10^n', '×10^', 'smallKey');
const DELETE = { label: 'Delete', icon: 'delete', edit: { type: 'delete' }, repeats: true };
const LEFT = { label: 'Move left', icon: 'arrow-left', edit: { type: 'moveLeft' }, repeats: true };
const RIGHT = {
  label: 'Move right',
  icon: 'arrow-right',
  edit: { type: 'moveRight' },
  repeats: true,
};
const HIDE = { label: 'Hide keypad', icon: 'chevron-down', command: 'stopEditing' };

/** Keypad replaces these two with the key for the active field. */
export const VARIABLE_KEY = defineLetterKey('x');
export const NEXT_KEY = { label: 'Next', text: 'Next', tone: 'accent', command: 'focusNextField' };
export const DONE_KEY = { ...NEXT_KEY, label: 'Done', text: 'Done' };

/** A layout with `hasToolbar` has no Next or Hide key of its own. */
export const KEYPAD_LAYOUTS = {
  number: {
    rows: [
      [
        { label: 'Expression keys', latex: 'f(x)', layout: 'expression' },
        ...defineDigitKeys('789'),
        DELETE,
      ],
      [PI, ...defineDigitKeys('456'), SLASH],
      [POWER_OF_TEN, ...defineDigitKeys('123'), HIDE],
      [
        { label: 'Clear field', text: 'Clear', edit: { type: 'clear' } },
        MINUS,
        ZERO,
        POINT,
        NEXT_KEY,
      ],
    ],
  },
  list: {
    rows: [
      [{ label: 'ABC', text: 'ABC', layout: 'system' }, ...defineDigitKeys('789'), DELETE],
      [
        SLASH,
        ...defineDigitKeys('456'),
        { label: 'Next value', text: ',', variant: 'key', edit: { type: 'insert', text: ', ' } },
      ],
      [POWER_OF_TEN, ...defineDigitKeys('123'), HIDE],
      [PI, MINUS, ZERO, POINT, NEXT_KEY],
    ],
  },
  expression: {
    hasToolbar: true,
    rows: [
      [
        defineFunctionKey('Sine', 'sin'),
        defineFunctionKey('Cosine', 'cos'),
        defineFunctionKey('Tangent', 'tan'),
        defineFunctionKey('Natural log', 'ln'),
        defineSymbolKey('e to the power', 'e^x', 'e^('),
        { label: 'More keys', icon: 'more-horizontal', layout: 'functions' },
      ],
      [
        VARIABLE_KEY,
        defineSymbolKey('Power', 'x^n', '^'),
        ...defineDigitKeys('789'),
        defineSymbolKey('Divide', '\\div', '/'),
      ],
      [
        defineSymbolKey('Open bracket', '\\text{(}', '('),
        defineSymbolKey('Close bracket', '\\text{)}', ')'),
        ...defineDigitKeys('456'),
        defineSymbolKey('Times', '\\times', '×'),
      ],
      [defineSymbolKey('Square root', '\\sqrt{x}', '√('), PI, ...defineDigitKeys('123'), MINUS],
      [LEFT, RIGHT, ZERO, POINT, DELETE, defineSymbolKey('Plus', '+', '+')],
    ],
  },
  functions: {
    hasToolbar: true,
    layoutAfterInsert: 'expression',
    rows: [
      [
        defineFunctionKey('Inverse sine', 'arcsin', '\\sin^{-1}'),
        defineFunctionKey('Inverse cosine', 'arccos', '\\cos^{-1}'),
        defineFunctionKey('Inverse tangent', 'arctan', '\\tan^{-1}'),
        defineFunctionKey('Log base 10', 'log'),
        defineFunctionKey('Absolute value', 'abs', '\\left|x\\right|'),
        { label: 'Main keys', icon: 'more-horizontal', tone: 'tinted', layout: 'expression' },
      ],
      [
        defineFunctionKey('Secant', 'sec'),
        defineFunctionKey('Cosecant', 'csc'),
        defineFunctionKey('Cotangent', 'cot'),
        defineFunctionKey('Hyperbolic sine', 'sinh'),
        defineFunctionKey('Hyperbolic cosine', 'cosh'),
        defineFunctionKey('Hyperbolic tangent', 'tanh'),
      ],
      [
        defineSymbolKey('Cube root', '\\sqrt[3]{x}', 'cbrt('),
        defineSymbolKey('Floor', '\\left\\lfloor x \\right\\rfloor', 'floor('),
        defineSymbolKey('Ceiling', '\\left\\lceil x \\right\\rceil', 'ceil('),
        defineSymbolKey('Equals', '=', '='),
        defineSymbolKey('Degrees', 'x\\degree', '°'),
        defineSymbolKey('Infinity', '\\infty', '∞'),
      ],
      [...'ytabeθ'].map(defineLetterKey),
      [
        LEFT,
        RIGHT,
        ...[...'nu'].map(defineLetterKey),
        DELETE,
        defineFunctionKey('Round', 'round', '\\operatorname{rnd}'),
      ],
    ],
  },
  system: { hasToolbar: true, rows: [] },
};
