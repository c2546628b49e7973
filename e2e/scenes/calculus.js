async function enterDerivative(app, expression, point) {
  await app.openTool('calculus');
  await app.fillFields({ Function: expression, Point: point });
}

async function enterIntegral(app, expression, lowerBound, upperBound) {
  await app.openTool('calculus');
  await app.selectOption('Integral');
  await app.fillFields({
    Function: expression,
    'Lower bound': lowerBound,
    'Upper bound': upperBound,
  });
}

async function enterAnswer(app, text) {
  await app.tapButton('Check my answer');
  await app.getField('Your answer').fill(text);
}

export const scenes = {
  empty: (app) => app.openTool('calculus'),
  tangent: (app) => enterDerivative(app, 'x sin(x)', 'π/3'),
  corner: (app) => enterDerivative(app, 'abs(x−1)', '1'),
  async keypad(app) {
    await enterIntegral(app, 'x^2', '0', '2');
    await app.getField('Function').tap();
  },
  improper: (app) => enterIntegral(app, 'xe^(−x)', '0', '∞'),
  divergent: (app) => enterIntegral(app, '1/x^2', '−1', '1'),
  numericReversed: (app) => enterIntegral(app, 'sin(x)/x', '6', '0'),
  noClosedForm: (app) => enterIntegral(app, 'e^(−x^2)', '', ''),
  async correctAnswer(app) {
    await enterIntegral(app, 'sin(2x)', '', '');
    await enterAnswer(app, 'sin^2(x)+C');
    await app.page.getByText(/^Correct/).waitFor();
  },
  async incorrectAnswer(app) {
    await enterDerivative(app, 'sin(x^2)', '');
    await enterAnswer(app, 'cos(x^2)');
    await app.page.getByText(/^Not the same/).waitFor();
  },
};
