import { createCalculations } from '../test/createCalculation.js';
import { expect, test } from './support/fixtures.js';
import { longPressRow, openSaved, swipeRow } from './support/savedActions.js';

const EMPTY_MESSAGE = 'Nothing saved yet. Use Save on any result.';

test('11. Saving: a calculation is listed after a reload, and reopens as typed', async ({
  app,
  page,
}) => {
  await openSaved(app, []);
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await app.openTool('factor');
  await app.fillFields({ a: '1', b: '−10/2', c: '6' });
  await app.tapButton('Save');
  await app.getButton('Saved').waitFor();

  await page.reload();
  await app.tapButton('Saved. 1 item');
  await app.tapButton(/^Factor x² − 5x \+ 6/);
  await expect(app.getField('b')).toHaveValue('−10/2');
});

test('12. Deleting: a swipe and a confirmation empty the list', async ({ app, page }) => {
  await openSaved(app, createCalculations(1));
  await swipeRow(app, 'Homework 0');
  await app.tapButton('Delete Homework 0');
  await app.tapButton('Delete');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('a long press renames a saved item', async ({ app }) => {
  await openSaved(app, createCalculations(1));
  await longPressRow(app, 'Homework 0');
  await app.getField('Name').fill('Exam practice');
  await app.tapButton('Rename');
  await expect(app.getButton(/^Exam practice/)).toBeVisible();
});

test('Saved mounts only the rows near the viewport', async ({ app }) => {
  await openSaved(app, createCalculations(2000));
  await app.getButton(/^Homework 1980\./).waitFor();
  expect(await app.getButton(/^Homework/).count()).toBeLessThan(100);
});
