const KEY_LABELS = {
  '-': 'Minus',
  '+': 'Plus',
  '.': 'Decimal point',
  ',': 'Next value',
  '/': 'Fraction bar',
  '^': 'Power',
  '(': 'Open bracket',
  ')': 'Close bracket',
};

/** Returns the accessible names of the keypad keys that type `text`. */
export function getKeyLabels(text) {
  return [...text].map((character) => KEY_LABELS[character] ?? character);
}
