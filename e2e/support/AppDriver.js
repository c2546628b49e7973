import { readFileSync } from 'node:fs';

import { getKeyLabels } from '../../test/getKeyLabels.js';

const TOUCH_STEP_COUNT = 10;
const FRAME_MS = 16;

function readContent(name) {
  return JSON.parse(readFileSync(new URL(`../../content/${name}.json`, import.meta.url), 'utf8'));
}

/** Drives the app in a Playwright page as a user does, by accessible names and touches. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getFormula(speech) {
    return this.page.getByRole('img', { name: speech, exact: true });
  }

  tapButton(name) {
    return this.getButton(name).tap();
  }

  selectOption(name) {
    return this.page.getByRole('radio', { name, exact: true }).tap();
  }

  /** Opens Home. `storedValues` maps storage keys to the values of a previous launch. */
  async launch(storedValues = {}) {
    await this.page.addInitScript((values) => {
      for (const [key, value] of Object.entries(values)) {
        if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(value));
      }
    }, storedValues);
    await this.page.goto('/');
    await this.getButton('Settings').waitFor();
  }

  async openTool(toolId, storedValues) {
    const tool = readContent(toolId);
    const module = readContent('modules').find(({ id }) => id === tool.moduleId);
    await this.launch(storedValues);
    await this.tapButton(`${module.title}. ${module.summary}`);
    await this.tapButton(`${tool.title}. ${tool.description}`);
  }

  async typeOnKeypad(fieldLabel, text) {
    await this.getField(fieldLabel).tap();
    for (const label of getKeyLabels(text)) await this.tapButton(label);
  }

  /** Sets the text of each field, as a paste does, and closes the keypad. */
  async fillFields(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) await this.getField(label).fill(text);
    await this.tapButton('Hide keypad');
  }

  /** Moves one finger for each `{ from, to }` pair of points, after holding them for `holdMs`. */
  async dragTouches(paths, { holdMs = 0 } = {}) {
    const session = await this.page.context().newCDPSession(this.page);
    const dispatchTouches = (type, progress) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: paths.map(({ from, to }, id) => ({
          id,
          x: from.x + (to.x - from.x) * progress,
          y: from.y + (to.y - from.y) * progress,
        })),
      });

    await dispatchTouches('touchStart', 0);
    await this.page.waitForTimeout(holdMs);
    for (let step = 1; step <= TOUCH_STEP_COUNT; step += 1) {
      await dispatchTouches('touchMove', step / TOUCH_STEP_COUNT);
      await this.page.waitForTimeout(FRAME_MS);
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
