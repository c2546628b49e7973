import { pasteValues } from '../support/clipboardActions.js';

async function openForm(app, ...optionNames) {
  await app.openTool('sequence');
  for (const name of optionNames) await app.selectOption(name);
}

async function solveGeometric(app, firstTerm, ratio, termCount) {
  await openForm(app, 'Geometric');
  await app.fillFields({
    'First term': firstTerm,
    'Common ratio': ratio,
    'Number of terms': termCount,
  });
}

export const scenes = {
  empty: (app) => openForm(app),
  async arithmetic(app) {
    await openForm(app);
    await app.getButton(/^Try/).first().tap();
  },
  async fieldError(app) {
    await scenes.arithmetic(app);
    await app.fillFields({ 'Number of terms': '2.5' });
  },
  alternating: (app) => solveGeometric(app, '3/4', '−1/2', '6'),
  chessboard: (app) => solveGeometric(app, '1', '2', '64'),
  approximate: (app) => solveGeometric(app, '1000', '1.05', '10000'),
  async listKeypad(app) {
    await openForm(app, 'Custom');
    await app.typeOnKeypad('Terms', '2,-3,1/2,7');
  },
  async longList(app) {
    await openForm(app, 'Custom');
    await pasteValues(app, Array.from({ length: 10_000 }, (_, index) => index + 1).join(', '));
    await app.tapButton('Edit terms');
  },
  async standardSums(app) {
    await openForm(app, 'Custom', 'Formula');
    await app.fillFields({ 'Term formula': '2k^2−3k+1', 'Last index': '20' });
    await app.selectOption('Standard sums');
  },
  async undefinedTerm(app) {
    await openForm(app, 'Custom', 'Formula');
    await app.fillFields({ 'Term formula': '1/(k−4)', 'Last index': '10' });
  },
};
