import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeShareSheet } from '../dev/fakeShareSheet';
import { createCalculation, createCalculations } from './createCalculation';
import { createFakeStorage } from './createFakeStorage';
import {
  advanceTime,
  fillFields,
  navigateToTool,
  openTool,
  pressControl,
  renderApp,
} from './renderApp';

const COEFFICIENTS = { a: '1', b: '-5', c: '6' };

async function openSaved(calculations) {
  const services = await renderApp({ storage: createFakeStorage({ calculations }) });
  await pressControl(/^Saved\./);
  return services;
}

async function solveQuadratic(serviceOverrides) {
  const services = await openTool('factor', serviceOverrides);
  await fillFields(COEFFICIENTS);
  return services;
}

describe('Save', () => {
  test('a double tap saves once', async () => {
    const { storage } = await solveQuadratic();
    fireEvent.press(screen.getByLabelText('Save'));
    await pressControl('Save');
    expect(storage.getStoredValue('calculations')).toMatchObject([{ title: 'Factor x² − 5x + 6' }]);
  });

  test('the button reads Saved until an input changes', async () => {
    await solveQuadratic();
    await pressControl('Save');
    expect(screen.getByLabelText('Saved')).toBeOnTheScreen();
    await fillFields({ c: '4' }, 0);
    expect(screen.getByLabelText('Save')).toBeOnTheScreen();
  });

  test('a rejected write shows the message and keeps the inputs', async () => {
    const { storage } = await solveQuadratic();
    storage.rejectNextWrite('calculations');
    await pressControl('Save');
    expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('b')).toHaveDisplayValue('-5');
  });

  test('inside the debounce it stores the newest inputs with their own summary', async () => {
    const { storage } = await solveQuadratic();
    await fillFields({ c: '4' }, 0);
    await pressControl('Save');
    expect(storage.getStoredValue('calculations')).toMatchObject([
      { inputs: { c: '4' }, resultSummary: '(x − 1)(x − 4)' },
    ]);
  });

  test.each([
    ['Update', [{ title: 'Homework 0', inputs: { c: '4' } }]],
    ['Save as new', [{ inputs: { c: '4' } }, { title: 'Homework 0', inputs: { c: '6' } }]],
  ])('a reopened and edited item offers "%s"', async (choice, expectedRecords) => {
    const { storage } = await openSaved(createCalculations(1));
    await pressControl(/^Homework 0/);
    await fillFields({ c: '4' }, 0);
    await pressControl('Save');
    await pressControl(choice);
    expect(storage.getStoredValue('calculations')).toMatchObject(expectedRecords);
  });
});

describe('Share', () => {
  async function shareWithResult(result) {
    const shareSheet = createFakeShareSheet();
    await solveQuadratic({ shareText: shareSheet.getState().shareText });
    await pressControl('Share');
    shareSheet.getState().settleCall(result);
    await advanceTime(0);
    return shareSheet.getState().calls;
  }

  test('sends the problem, the answer and the numbered steps', async () => {
    const [{ body }] = await shareWithResult('shared');
    expect(body).toMatch(/^Factor x² − 5x \+ 6\n\nFactored form\n\(x − 2\)\(x − 3\)\n/);
    expect(body).toContain(
      '1. Work out the discriminant.\n   Δ = b² − 4ac = (−5)² − 4 · 1 · 6 = 1',
    );
  });

  test('a dismissal is silent', async () => {
    await shareWithResult('dismissed');
    expect(screen.queryByText(/Couldn't/)).toBeNull();
  });

  test('a failure shows a toast', async () => {
    await shareWithResult(new Error('Simulated share failure'));
    expect(screen.getByText("Couldn't share; try again")).toBeOnTheScreen();
  });
});

describe('Saved', () => {
  test('a long press renames an item', async () => {
    await openSaved(createCalculations(1));
    fireEvent(screen.getByLabelText(/^Homework 0/), 'longPress');
    await fillFields({ Name: ' Exam practice ' }, 0);
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await advanceTime(0);
    expect(screen.getByLabelText(/^Exam practice\./)).toBeOnTheScreen();
  });

  test('delete is an accessibility action whose confirmation names the item', async () => {
    await openSaved(createCalculations(1));
    fireEvent(screen.getByLabelText(/^Homework 0/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    expect(screen.getByText('Delete “Homework 0”?')).toBeOnTheScreen();
  });

  test('the module filter hides other modules', async () => {
    await openSaved([createCalculation(0), createCalculation(1, { tool: 'matrix' })]);
    await pressControl('Engineering');
    expect(screen.getByText(/^Homework/)).toHaveTextContent('Homework 1');
  });

  test('search matches math as it is typed', async () => {
    await openSaved([createCalculation(0), createCalculation(1, { resultSummary: 'x² − 9' })]);
    await fillFields({ Search: 'X^2-9' }, 0);
    expect(screen.getByText(/^Homework/)).toHaveTextContent('Homework 1');
  });

  test('Try again reads the list after a rejected read', async () => {
    const storage = createFakeStorage({ calculations: createCalculations(1) });
    storage.rejectNextRead('calculations');
    await renderApp({ storage });
    await pressControl(/^Saved\./);
    await pressControl('Try again');
    expect(screen.getByText('Homework 0')).toBeOnTheScreen();
  });

  test('a record with wrongly typed inputs opens with its valid ones', async () => {
    await openSaved([createCalculation(0, { inputs: { mode: 7, a: ['1'], b: '3' } })]);
    await pressControl(/^Homework 0/);
    expect(screen.getByLabelText('b')).toHaveDisplayValue('3');
  });
});

describe('Settings', () => {
  test('results follow the number of decimals', async () => {
    await renderApp();
    await pressControl('Settings');
    await pressControl('4');
    await pressControl('Back');
    await advanceTime(1000);
    await navigateToTool('factor');
    await fillFields({ a: '1', b: '0', c: '-2' });
    expect(screen.getAllByLabelText(/is approximately 1\.4142$/)).not.toHaveLength(0);
  });

  test.each([true, false])(
    'with haptics set to %s, a press and a save follow it',
    async (isEnabled) => {
      const { haptics } = await solveQuadratic({
        storage: createFakeStorage({ settings: { haptics: isEnabled } }),
      });
      await pressControl('Save');
      const wereCalled = [haptics.playImpact, haptics.playSuccess].map(
        ({ mock }) => mock.calls.length > 0,
      );
      expect(wereCalled).toEqual([isEnabled, isEnabled]);
    },
  );
});
