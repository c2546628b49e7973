async function openExpressionMode(app) {
  await app.openTool('factor');
  await app.selectOption('Expression');
}

export const scenes = {
  empty: (app) => app.openTool('factor'),
  async solved(app) {
    await app.openTool('factor');
    await app.getButton(/^Try/).first().tap();
  },
  async fieldError(app) {
    await scenes.solved(app);
    await app.typeOnKeypad('c', '/');
    await app.page.getByRole('alert').waitFor();
  },
  async saved(app) {
    await scenes.solved(app);
    await app.tapButton('Save');
  },
  async examples(app) {
    await app.openTool('factor');
    await app.tapButton('Examples');
  },
  async noRealFactors(app) {
    await app.openTool('factor');
    await app.fillFields({ a: '1', b: '1', c: '1' });
  },
  async irrationalRoots(app) {
    await app.openTool('factor');
    await app.fillFields({ a: '2', b: '−2', c: '−2' });
  },
  async expressionKeypad(app) {
    await openExpressionMode(app);
    await app.typeOnKeypad('Quadratic expression', '6x^2+x-2');
  },
  async functionKeypad(app) {
    await openExpressionMode(app);
    await app.getField('Quadratic expression').tap();
    await app.tapButton('More keys');
  },
  async grouping(app) {
    await openExpressionMode(app);
    await app.fillFields({ 'Quadratic expression': '5a^2−26a=24' });
    await app.selectOption('Grouping');
  },
  async cleared(app) {
    await scenes.noRealFactors(app);
    await app.tapButton('Clear');
  },
};
