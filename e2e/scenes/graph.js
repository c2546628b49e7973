export const scenes = {
  initial: (app) => app.openTool('graph'),
  async selectedIntercept(app) {
    await app.openTool('graph');
    await app.selectOption('Quadratic');
    await app.fillFields({ b: '−2', c: '−3' });
    await app.tapButton('Add function');
    await app.fillFields({ b: '1' });
    await app.tapButton('Plot');
    const plot = app.getFormula(/^Graph of/);
    const { width, height } = await plot.boundingBox();
    await plot.tap({ position: { x: 0.65 * width, y: height / 2 } });
  },
  async editing(app) {
    await app.openTool('graph');
    await app.selectOption('Quadratic');
    await app.typeOnKeypad('c', '-4');
  },
  async squareRoot(app) {
    await app.openTool('graph');
    await app.selectOption('Square root');
    await app.tapButton('Plot');
  },
  async tangent(app) {
    await app.openTool('graph');
    await app.selectOption('tan');
  },
  async degrees(app) {
    await app.openTool('graph', { settings: { decimals: 2, angleUnit: 'deg', haptics: true } });
    await app.selectOption('sin');
    await app.tapButton('Show ±360°');
  },
  async typedFunction(app) {
    await scenes.blankFunction(app);
    await app.fillFields({ 'f(x)': '(2x+1)/(x−2)' });
  },
  async blankFunction(app) {
    await app.openTool('graph');
    await app.selectOption('Custom');
  },
  async threeFunctions(app) {
    await app.openTool('graph');
    await app.tapButton('Add function');
    await app.tapButton('Add function');
  },
  async rangeError(app) {
    await app.openTool('graph');
    await app.selectOption('Inverse');
    await app.fillFields({ 'x from': '20' });
    await app.page.getByRole('alert').waitFor();
  },
};
