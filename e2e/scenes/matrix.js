import { enterMatrix, openStepsSheet } from '../support/matrixActions.js';

export const scenes = {
  empty: (app) => app.openTool('matrix'),
  inverse: (app) => enterMatrix(app, 'Inverse', ['2 1 0', '1 3 1', '0 1 2']),
  singular: (app) => enterMatrix(app, 'Inverse', ['1 2', '2 4']),
  eigenvalues: (app) => enterMatrix(app, 'Eigenvalues', ['1 2 0', '3 4 0', '0 0 2']),

  async cofactorSteps(app) {
    await scenes.inverse(app);
    await openStepsSheet(app);
  },

  async rowSteps(app) {
    await scenes.cofactorSteps(app);
    await app.selectOption('Row steps');
  },

  async fractions(app) {
    const rows = ['1/2 1/3 2/5 1', '3/7 2 1/9 4', '5/6 1/4 3 2/3', '1 7/8 1/5 2'];
    await enterMatrix(app, 'Inverse', rows);
    await app.tapButton('More results');
  },

  async cubicSteps(app) {
    await enterMatrix(app, 'Eigenvalues', ['1 2 0', '−3 1 5', '2 2 7']);
    await openStepsSheet(app);
  },

  async linearSystem(app) {
    const rows = ['1 2 −1 0.25 12', '2 4 −2 0.5 24', '−1/3 1 0 100 −7', '0 1 1 −12.5 3'];
    await enterMatrix(app, 'Ax = b', rows);
    await app.getField('Row 4 of b').tap();
  },

  async fieldError(app) {
    await enterMatrix(app, 'Inverse', ['cos(30°) −sin(30°)', 'sin(30°) cos(30°)']);
    await app.getButton('Show steps').waitFor();
    await app.fillFields({ 'Row 2, column 1': '1/0' });
    await app.page.getByRole('alert').waitFor();
  },
};
