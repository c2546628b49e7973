import { sampleCalculations } from '../support/sampleCalculations.js';

function createButtonScene(buttonName) {
  return async (app) => {
    await app.launch();
    await app.tapButton(buttonName);
  };
}

export const scenes = {
  fresh: (app) => app.launch(),
  withSaved: (app) => app.launch({ calculations: sampleCalculations }),
  juniorHigh: createButtonScene(/^Junior High/),
  highSchool: createButtonScene(/^High School/),
  engineering: createButtonScene(/^Engineering/),
  dataAnalysis: createButtonScene(/^Data Analysis/),
  settings: createButtonScene('Settings'),
};
