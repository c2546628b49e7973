import { expect, test } from './support/fixtures.js';
import { enterVectors } from './support/vectorActions.js';

test('4. Vectors: (3, 4, 0) and (1, 2, 3) give 11 and (12, −9, 2)', async ({ app }) => {
  await enterVectors(app, [3, 4, 0], [1, 2, 3]);

  await expect(
    app.getButton('u dot v equals 11, u cross v equals open bracket 12, minus 9, 2 close bracket'),
  ).toBeVisible();
});

for (const dimension of [2, 3]) {
  test(`draws components of 10⁻⁹ beside 10⁹ in ${dimension}D`, async ({ app, page }) => {
    const u = ['1e-9', '−2e-9', '1e-9'].slice(0, dimension);
    await enterVectors(app, u, ['−3e9', '1e9', '1e9'].slice(0, dimension));

    for (const name of ['u', 'v']) {
      const { width, height } = await page.getByTestId(`vector-arrow-${name}`).boundingBox();
      expect(Math.hypot(width, height)).toBeGreaterThan(15);
      expect(width).toBeLessThan(page.viewportSize().width);
    }
  });
}

test.describe('the 3D view', () => {
  let plot;
  let axes;
  let isometricPath;

  async function dragPlot(app, offsetX, offsetY) {
    const { x, y, width, height } = await plot.boundingBox();
    const from = { x: x + width / 2, y: y + height / 2 };
    await app.dragTouches([{ from, to: { x: from.x + offsetX, y: from.y + offsetY } }]);
  }

  test.beforeEach(async ({ app, page }) => {
    await enterVectors(app, [3, 4, 0], [1, 2, 3]);
    plot = page.getByRole('img', { name: /^3D plot/ });
    axes = page.getByTestId('vector-axes');
    await app.getButton('Reset the view').scrollIntoViewIfNeeded();
    isometricPath = await axes.getAttribute('d');
  });

  test('rotates under a vertical drag, and the page does not scroll', async ({ app }) => {
    const initialBox = await plot.boundingBox();
    await dragPlot(app, 0, -60);

    await expect(axes).not.toHaveAttribute('d', isometricPath);
    expect(await plot.boundingBox()).toEqual(initialBox);
  });

  for (const label of ['Turn the view', 'Tilt the view']) {
    test(`rotates with the button "${label}"`, async ({ app }) => {
      await app.tapButton(label);

      await expect(axes).not.toHaveAttribute('d', isometricPath);
    });
  }

  test('returns to isometric on Reset', async ({ app }) => {
    await dragPlot(app, 80, 20);
    await expect(axes).not.toHaveAttribute('d', isometricPath);
    // Chromium sends no click for a tap that follows a fast drag at once.
    await app.getButton('Reset the view').click();

    await expect(axes).toHaveAttribute('d', isometricPath);
  });
});
