import { applyTextEdit } from './applyTextEdit';

/** In `markedText`, one | marks the caret and two mark a selection. */
function applyToMarkedText(markedText, edit) {
  const start = markedText.indexOf('|');
  const end = Math.max(start, markedText.lastIndexOf('|') - 1);
  const { text, caret } = applyTextEdit(markedText.replaceAll('|', ''), { start, end }, edit);
  return `${text.slice(0, caret)}|${text.slice(caret)}`;
}

test.each([
  ['1|3', { type: 'insert', text: '2' }, '12|3'],
  ['1|99|3', { type: 'insert', text: '2' }, '12|3'],
  ['12|3', { type: 'delete' }, '1|3'],
  ['|12', { type: 'delete' }, '|12'],
  ['1|99|3', { type: 'delete' }, '1|3'],
  ['2sin(|x', { type: 'delete' }, '2|x'],
  ['xarcsinh(|', { type: 'delete' }, 'x|'],
  ['5×10^|', { type: 'delete' }, '5|'],
  ['5, |', { type: 'delete' }, '5|'],
  ['2ln(|', { type: 'moveLeft' }, '2|ln('],
  ['12|', { type: 'moveRight' }, '12|'],
  ['1|2', { type: 'clear' }, '|'],
])('%s with %j becomes %s', (markedText, edit, expected) => {
  expect(applyToMarkedText(markedText, edit)).toBe(expected);
});
