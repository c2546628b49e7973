import { sampleCalculations } from '../support/sampleCalculations.js';
import { longPressRow, openSaved, swipeRow } from '../support/savedActions.js';

export const scenes = {
  empty: (app) => openSaved(app, []),
  corrupt: (app) => openSaved(app, 'not an array'),
  list: (app) => openSaved(app, sampleCalculations),
  async unreadable(app) {
    await app.page.addInitScript(() => {
      localStorage.constructor.prototype.getItem = () => {
        throw new Error('Simulated read failure');
      };
    });
    await app.launch();
    await app.tapButton(/^Saved\./);
  },
  async noMatch(app) {
    await scenes.list(app);
    await app.getField('Search').fill('chemistry');
  },
  async swiped(app) {
    await scenes.list(app);
    await swipeRow(app, 'Homework 4b');
  },
  async deleteDialog(app) {
    await scenes.swiped(app);
    await app.tapButton('Delete Homework 4b');
  },
  async renameDialog(app) {
    await scenes.list(app);
    await longPressRow(app, 'Homework 4b');
  },
  async updateDialog(app) {
    await scenes.list(app);
    await app.tapButton(/^Homework 4b/);
    await app.fillFields({ c: '4' });
    await app.tapButton('Save');
  },
};
