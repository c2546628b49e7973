import { parseCurveLines, parseMarkerCenters, parseOrigin } from '../test/parsePathData.js';
import { expect, test } from './support/fixtures.js';

const DEFAULT_X_SPAN = 20;
const TRACE_HOLD_MS = 600;

const getPlot = (app) => app.getFormula(/^Graph of/);
const getPathData = (app, testId) => app.page.getByTestId(testId).first().getAttribute('d');
const getOrigin = async (app) => parseOrigin(await getPathData(app, 'plot-axes'));

/** Returns the distance between the two outermost markers. */
async function measureMarkerSpan(app) {
  const centers = parseMarkerCenters(await getPathData(app, 'plot-markers'));
  return centers[centers.length - 1].x - centers[0].x;
}

/** Returns the page position of plot coordinates in the default view. */
async function locatePoint(app, x, y) {
  const box = await getPlot(app).boundingBox();
  const unit = box.width / DEFAULT_X_SPAN;
  return { x: box.x + box.width / 2 + x * unit, y: box.y + box.height / 2 - y * unit };
}

async function dragPlot(app, from, to, options) {
  const path = { from: await locatePoint(app, ...from), to: await locatePoint(app, ...to) };
  await app.dragTouches([path], options);
}

test('10. Grapher: the square root starts at a marked origin, with nothing for x < 0', async ({
  app,
}) => {
  await app.openTool('graph');
  await app.selectOption('Square root');
  await app.tapButton('Plot');

  const origin = await getOrigin(app);
  const getLineStarts = async () =>
    parseCurveLines(await getPathData(app, 'plot-curve')).map(([start]) => start);
  await expect.poll(getLineStarts).toEqual([origin]);
  expect(parseMarkerCenters(await getPathData(app, 'plot-markers'))).toEqual([origin]);
});

test.describe('graph of x² − 4', () => {
  test.beforeEach(async ({ app }) => {
    await app.openTool('graph');
    await app.selectOption('Quadratic');
    await app.typeOnKeypad('c', '-4');
    await app.tapButton('Plot');
    await expect(getPlot(app)).toHaveAccessibleName(/x squared minus 4/);
    const { height } = await getPlot(app).boundingBox();
    await expect.poll(async () => (await getOrigin(app)).y).toBe(height / 2);
  });

  test('a vertical drag pans the plot and does not scroll the screen', async ({ app }) => {
    const [box, origin] = [await getPlot(app).boundingBox(), await getOrigin(app)];
    await dragPlot(app, [5, -3], [5, 3]);

    await expect.poll(async () => origin.y - (await getOrigin(app)).y).toBeGreaterThan(80);
    expect(await getPlot(app).boundingBox()).toEqual(box);
  });

  test('a pinch zooms about the point between the fingers', async ({ app }) => {
    const span = await measureMarkerSpan(app);
    const getRightRoot = async () =>
      parseMarkerCenters(await getPathData(app, 'plot-markers')).pop();
    const root = await getRightRoot();
    await app.dragTouches([
      { from: await locatePoint(app, 0, 0), to: await locatePoint(app, -5, 0) },
      { from: await locatePoint(app, 4, 0), to: await locatePoint(app, 9, 0) },
    ]);

    await expect.poll(() => measureMarkerSpan(app)).toBeGreaterThan(1.5 * span);
    const zoomedRoot = await getRightRoot();
    expect(Math.hypot(zoomedRoot.x - root.x, zoomedRoot.y - root.y)).toBeLessThan(6);
  });

  test('Zoom in doubles the scale, and Recenter restores it', async ({ app }) => {
    const span = await measureMarkerSpan(app);
    await app.tapButton('Zoom in');
    await expect.poll(() => measureMarkerSpan(app)).toBeCloseTo(2 * span, 0);
    await app.tapButton('Recenter');
    await expect.poll(() => measureMarkerSpan(app)).toBeCloseTo(span, 0);
  });

  test('Plot returns a moved view to the x range', async ({ app }) => {
    const origin = await getOrigin(app);
    await dragPlot(app, [-5, 3], [0, 5]);
    // Chromium takes a tap straight after a swipe as the end of a fling.
    await app.getButton('Plot').click();
    await expect.poll(() => getOrigin(app)).toEqual(origin);
  });

  test('tick labels follow a drag past the sampled region', async ({ app }) => {
    for (let dragCount = 0; dragCount < 3; dragCount += 1) await dragPlot(app, [9, 3], [-9, 3]);
    for (const label of ['50', '−4']) {
      const labelBox = getPlot(app).getByText(label, { exact: true }).locator('..');
      await expect(labelBox).toHaveCSS('opacity', '1');
    }
  });

  test('a tap on the vertex shows its coordinates', async ({ app, page }) => {
    const { x, y } = await locatePoint(app, 0, -4);
    await page.touchscreen.tap(x, y);
    await expect(page.getByTestId('plot-callout').getByRole('img').first()).toHaveAccessibleName(
      /0 ?, (minus|negative) 4/,
    );
  });

  test('press and hold traces the curve and does not pan', async ({ app, page }) => {
    const origin = await getOrigin(app);
    await dragPlot(app, [1, -3], [3, 0], { holdMs: TRACE_HOLD_MS });

    await expect(page.getByTestId('plot-callout').getByRole('img').first()).toHaveAccessibleName(
      /3 ?, 5/,
    );
    expect(await getOrigin(app)).toEqual(origin);
  });

  test('the whole plot stays above the keypad', async ({ app }) => {
    await app.getField('x to').tap();
    await expect(getPlot(app)).toBeInViewport({ ratio: 1 });
    await expect(app.getField('x to')).toBeInViewport({ ratio: 1 });
  });
});
