const LONG_PRESS_MS = 700;
const SWIPE_DISTANCE = 150;
const SWIPE_ANIMATION_MS = 700;

async function getRowCenter(app, title) {
  const row = app.getButton(new RegExp(`^${title}`));
  // A trial hover waits until the screen transition has ended.
  await row.hover({ trial: true });
  const { x, y, width, height } = await row.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function openSaved(app, calculations) {
  await app.launch({ calculations });
  await app.tapButton(/^Saved\./);
}

export async function swipeRow(app, title) {
  const from = await getRowCenter(app, title);
  await app.dragTouches([{ from, to: { x: from.x - SWIPE_DISTANCE, y: from.y } }]);
  await app.page.waitForTimeout(SWIPE_ANIMATION_MS);
}

export async function longPressRow(app, title) {
  const center = await getRowCenter(app, title);
  await app.dragTouches([{ from: center, to: center }], { holdMs: LONG_PRESS_MS });
}
