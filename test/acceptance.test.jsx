// The acceptance checks of the specification, through the whole app.
import { screen } from '@testing-library/react-native';

import { openTool, typeOnKeypad, pressControl, advanceTime } from './renderApp';

test('1. Factoring: 1, −5, 6 shows (x − 2)(x − 3) and Δ = 1', async () => {
  await openTool('factor');
  await typeOnKeypad({ a: '1', b: '-5', c: '6' });

  expect(
    screen.getByLabelText(
      'open bracket x minus 2 close bracket open bracket x minus 3 close bracket',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('delta equals 1')).toBeOnTheScreen();
  await pressControl('Save');
  await pressControl('Examples');
  await advanceTime(500);
  await pressControl(/^Grouping/);
});
