// What one press of Delete removes, where that is more than one character.
const WHOLE_TOKEN_PATTERN =
  /(?:(?:arc)?(?:sin|cos|tan|cot|sec|csc)h?\(?|(?:ln|log|abs|exp|sqrt|cbrt|floor|ceil|round)\(?|(?:[√∛]|e\^)\(|×10\^|, |[\ud800-\udbff].)$/i;
const MAX_TOKEN_LENGTH = 8;

function replaceRange(text, start, end, insertedText) {
  return {
    text: text.slice(0, start) + insertedText + text.slice(end),
    caret: start + insertedText.length,
  };
}

function getPreviousTokenStart(text, caret) {
  const precedingText = text.slice(Math.max(0, caret - MAX_TOKEN_LENGTH), caret);
  return Math.max(0, caret - (WHOLE_TOKEN_PATTERN.exec(precedingText)?.[0].length ?? 1));
}

/** Applies a key's `edit` to `text` at the selection, and returns the new `text` and `caret`. */
export function applyTextEdit(text, selection, edit) {
  const start = Math.min(selection.start, selection.end, text.length);
  const end = Math.min(Math.max(selection.start, selection.end), text.length);
  const leftEdge = start === end ? getPreviousTokenStart(text, start) : start;

  switch (edit.type) {
    case 'insert':
      return replaceRange(text, start, end, edit.text);
    case 'delete':
      return replaceRange(text, leftEdge, end, '');
    case 'moveLeft':
      return { text, caret: leftEdge };
    case 'moveRight':
      return { text, caret: start === end ? Math.min(end + 1, text.length) : end };
    case 'clear':
      return { text: '', caret: 0 };
    default:
      throw new Error(`Unknown edit type "${edit.type}"`);
  }
}
