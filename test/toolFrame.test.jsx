import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';

import { TOOL_VIEWS } from '@/Components/Tool/toolViews';

import {
  DEBOUNCE_MS,
  advanceTime,
  fillFields,
  focusField,
  openTool,
  pressControl,
  pressKeys,
} from './renderApp';

const COEFFICIENTS = { a: '1', b: '-5', c: '6' };
const TAP_INTERVAL_MS = 500;

function reportCaret(label, index) {
  fireEvent(screen.getByLabelText(label), 'selectionChange', {
    nativeEvent: { selection: { start: index, end: index } },
  });
}

test('the result appears 250 ms after the last change', async () => {
  await openTool('factor');
  await fillFields(COEFFICIENTS, DEBOUNCE_MS - 1);
  expect(screen.queryByText('Factored form')).toBeNull();
  await advanceTime(1);
  expect(screen.getByText('Factored form')).toBeOnTheScreen();
});

test('invalid input keeps the last result and disables Save and Share', async () => {
  await openTool('factor');
  await fillFields(COEFFICIENTS);
  await fillFields({ c: '6%' });

  expect(screen.getByText("c can't contain “%”")).toBeOnTheScreen();
  expect(screen.getByText('Last result')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
  expect(screen.getByLabelText('Share')).toBeDisabled();
});

test('the message for half-typed text waits one second', async () => {
  await openTool('factor');
  await fillFields({ c: '6/' }, 999);
  expect(screen.queryByText('c needs a number after the /')).toBeNull();
  await advanceTime(1);
  expect(screen.getByText('c needs a number after the /')).toBeOnTheScreen();
});

test('a key inserts at the caret', async () => {
  await openTool('factor');
  focusField('a');
  pressKeys('1', '3');
  await advanceTime(TAP_INTERVAL_MS);
  reportCaret('a', 1);
  pressKeys('2');
  expect(screen.getByLabelText('a')).toHaveDisplayValue('123');
});

test('a late selection event of an earlier key does not move the caret', async () => {
  await openTool('factor');
  focusField('a');
  pressKeys('1', '2');
  reportCaret('a', 1);
  pressKeys('3');
  expect(screen.getByLabelText('a')).toHaveDisplayValue('123');
});

test('the caret event that follows Next does not undo its selection', async () => {
  await openTool('factor');
  await fillFields({ b: '99' }, 0);
  focusField('a');
  pressKeys('Next');
  reportCaret('b', 2);
  pressKeys('7');
  expect(screen.getByLabelText('b')).toHaveDisplayValue('7');
});

test('closing the system keyboard ends editing only on Android', async () => {
  await openTool('factor');
  focusField('a');
  pressKeys('Expression keys', 'ABC');
  act(() => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates: { height: 0 } }));
  expect(screen.queryByLabelText('Keypad') === null).toBe(Platform.OS === 'android');
});

test.each([
  ['7', 1],
  ['Examples', 0],
])('a touch on %s that is not released plays %i haptics', async (label, expectedCount) => {
  const { haptics } = await openTool('factor');
  focusField('a');
  haptics.playImpact.mockClear();
  fireEvent(screen.getByLabelText(label), 'pressIn');
  expect(haptics.playImpact).toHaveBeenCalledTimes(expectedCount);
});

test('Delete repeats while it is held', async () => {
  await openTool('factor');
  await fillFields({ a: '123456' }, 0);
  focusField('a');
  fireEvent(screen.getByLabelText('Delete'), 'longPress');
  await advanceTime(150);
  fireEvent(screen.getByLabelText('Delete'), 'pressOut');
  await advanceTime(150);
  expect(screen.getByLabelText('a')).toHaveDisplayValue('123');
});

test('a key press renders neither the keypad nor the steps again', async () => {
  await openTool('factor');
  await fillFields(COEFFICIENTS);
  focusField('c');
  // A host element gets a new props object whenever it is rendered.
  const getRenderedProps = () =>
    [
      screen.getByLabelText('Keypad'),
      screen.getByLabelText('7'),
      screen.getByText('Expand to check.'),
      screen.getByLabelText('c'),
    ].map(({ props }) => props);

  const previousProps = getRenderedProps();
  pressKeys('7');
  expect(getRenderedProps().map((props, index) => props !== previousProps[index])).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

test('inputs survive leaving the screen', async () => {
  await openTool('factor');
  await fillFields(COEFFICIENTS, 0);
  await pressControl('Back');
  await advanceTime(1000);
  await pressControl(/^Factor Quadratic/);
  expect(screen.getByLabelText('b')).toHaveDisplayValue('-5');
});

test('Clear can be undone', async () => {
  await openTool('factor');
  await fillFields({ a: '42' });
  await pressControl('Clear');
  expect(screen.getByLabelText('a')).toHaveDisplayValue('');
  await pressControl('Undo');
  expect(screen.getByLabelText('a')).toHaveDisplayValue('42');
});

test('Clear offers no Undo if only a tab was changed', async () => {
  await openTool('factor');
  await pressControl('Expression');
  await pressControl('Clear');
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('an example from the sheet fills the inputs', async () => {
  await openTool('factor');
  await pressControl('Examples');
  await pressControl(/^Grouping/);
  expect(screen.getByLabelText('Quadratic expression')).toHaveDisplayValue('6x^2+x−2');
});

test('tapping the answer copies it', async () => {
  const { clipboard } = await openTool('factor');
  await fillFields(COEFFICIENTS);
  await pressControl('open bracket x minus 2 close bracket open bracket x minus 3 close bracket');
  expect(clipboard.setText).toHaveBeenCalledWith('(x − 2)(x − 3)');
});

test('a new result is announced', async () => {
  await openTool('factor');
  await fillFields({ a: '1', b: '0', c: '1' });
  const { mock } = Platform.select({
    ios: AccessibilityInfo.announceForAccessibilityWithOptions,
    android: AccessibilityInfo.announceForAccessibility,
  });
  expect(mock.lastCall[0]).toBe('Factored form: No real factors');
});

test('a screen that throws shows the recovery view', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const viewSpy = jest.spyOn(TOOL_VIEWS, 'factor').mockImplementation(() => {
    throw new Error('Simulated render failure');
  });
  await openTool('factor');
  consoleSpy.mockRestore();
  viewSpy.mockRestore();

  expect(screen.getByText('Your saved work is safe.')).toBeOnTheScreen();
});
