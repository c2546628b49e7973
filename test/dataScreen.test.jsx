import { screen } from '@testing-library/react-native';

import { advanceTime, fillFields, openTool, pressControl, renderApp } from './renderApp';

const TABLE = 'Trial;g (m/s²);h\n1;9,81;2\n2;9,79;4\n3;n/a;9';

function createFile(text, byteCount = text.length) {
  return { name: 'Pendulum.csv', byteCount, readText: jest.fn(async () => text) };
}

const getFieldText = (label) => screen.getByLabelText(label).props.value;

test('asks about an ambiguous comma, and shows no statistics until the answer', async () => {
  await openTool('data');
  await fillFields({ Values: '1' });
  await fillFields({ Values: '1,234\n1,236' });
  expect(screen.queryByText('Sample SD')).toBeNull();

  await pressControl('1234: the comma is a thousands mark');
  expect(screen.getByRole('button', { name: '1235.00' })).toBeOnTheScreen();
});

test('asks again when other data replaces the values', async () => {
  await openTool('data');
  await fillFields({ Values: '1,234\n1,236' });
  await pressControl('1234: the comma is a thousands mark');

  await fillFields({ Values: '9,812\n9,795' });
  expect(screen.getByText('What does “9,812” mean?')).toBeOnTheScreen();
});

test('opens a file and copies its report line', async () => {
  const { clipboard } = await openTool('data', { pickTextFile: async () => createFile(TABLE) });
  await pressControl('Open a file');
  expect(getFieldText('Name')).toBe('Pendulum');
  expect(screen.getByText('Skipped “n/a” on line 4: not a number.')).toBeOnTheScreen();

  await pressControl('Copy the report line');
  expect(clipboard.setText).toHaveBeenCalledWith('(9.800 ± 0.010) m/s²');
});

test('refuses a file over 2 MB without reading it', async () => {
  const file = createFile('1 2', 2_000_001);
  await openTool('data', { pickTextFile: async () => file });
  await pressControl('Open a file');

  expect(
    screen.getByText('That file is over the 2 MB limit. Nothing was changed.'),
  ).toBeOnTheScreen();
  expect(file.readText).not.toHaveBeenCalled();
});

test('a paste over the limit keeps the values that were there', async () => {
  await openTool('data');
  await fillFields({ Values: '5.2, 5.1' });
  await fillFields({ Values: '1\n'.repeat(5001) });

  expect(screen.getByText(/The limit is 5,000 values/)).toBeOnTheScreen();
  expect(getFieldText('Values')).toBe('5.2, 5.1');
});

test('a saved data set reopens after a restart with its text and its column', async () => {
  const { storage } = await openTool('data');
  await fillFields({ Name: 'Heights', Values: TABLE, Reference: '4.5' });
  await pressControl('h');
  await pressControl('More bins');
  await pressControl('Save');
  expect(storage.getStoredValue('datasets')).toMatchObject([
    { name: 'Heights', values: [2, 4, 9], referenceValue: 4.5, binCount: 3, unit: null },
  ]);

  screen.unmount();
  await renderApp({ storage });
  await pressControl(/^Saved\./);
  await pressControl(/^Heights/);
  await advanceTime(0);
  expect(getFieldText('Values')).toBe(TABLE);
  expect(screen.getByRole('button', { name: '5.00' })).toBeOnTheScreen();
});
