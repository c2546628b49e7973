import { pasteValues } from '../support/clipboardActions.js';

async function openExample(app, title) {
  await app.openTool('data');
  await app.tapButton('Examples');
  await app.tapButton(new RegExp(`^${title}`));
}

async function fillData(app, textsByLabel) {
  await app.openTool('data');
  await app.fillFields(textsByLabel);
}

// A sum of three sines spreads like a bell curve.
const getLogValue = (index) => 20 + Math.sin(index) + Math.sin(2.3 * index) + Math.sin(5.9 * index);

export const scenes = {
  empty: (app) => app.openTool('data'),
  async typing(app) {
    await app.openTool('data');
    await app.typeOnKeypad('Values', '5.2,5.1,5.3');
  },
  table: (app) => openExample(app, 'A table with a missing value'),
  async selectedBar(app) {
    await openExample(app, 'Scientific notation');
    await app.tapButton('Quartiles and 95% interval');
    await app
      .getButton(/ to under /)
      .first()
      .tap();
  },
  commaQuestion: (app) => fillData(app, { Values: '1,234\n1,236' }),
  decimalCommas: (app) => fillData(app, { Values: '9,81\n9,79\n9,83\n9,8\n12,4', Reference: '0' }),
  singleValue: (app) =>
    fillData(app, { Values: '5.2 ± 0.1, abc, 10:30, 1e999, 0x10', Reference: '6' }),
  async mixedUnits(app) {
    await openExample(app, 'Values with units');
    await app.fillFields({ Values: '5.2 cm 53 mm' });
    await app.page.getByRole('alert').waitFor();
  },
  async longList(app) {
    const lines = Array.from({ length: 5000 }, (_, index) => getLogValue(index).toFixed(3));
    await fillData(app, { Reference: '20' });
    await pasteValues(app, lines.join('\n'));
  },
};
