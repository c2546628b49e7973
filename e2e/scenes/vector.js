import { enterVectors } from '../support/vectorActions.js';

export const scenes = {
  empty: (app) => app.openTool('vector'),
  space: (app) => enterVectors(app, [3, 4, 0], [1, 2, 3]),
  async fieldError(app) {
    await scenes.space(app);
    await app.getButton('More results').waitFor();
    await app.fillFields({ 'z of v': '3/0' });
  },
  unitAxes: (app) => enterVectors(app, [1, 0, 0], [0, 1, 0]),
  async moreResults(app) {
    await enterVectors(app, [4, 1], ['−3', 2]);
    await app.tapButton('More results');
  },
  async perpendicular(app) {
    await enterVectors(app, [2, 3], ['−3', 2]);
    await app.selectOption('Other results');
  },
  parallel: (app) => enterVectors(app, [2, 3], [4, 6]),
  zeroVector: (app) => enterVectors(app, [0, 0], [1, 2]),
  extremeScales: (app) => enterVectors(app, ['1e-9', '2e-9'], ['3e9', '1e9']),
};
