export async function copyToClipboard(app, text) {
  await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
}

/** Playwright's `fill` inserts text one line at a time, which takes minutes for a long list. */
export async function pasteValues(app, text) {
  await copyToClipboard(app, text);
  await app.tapButton('Paste');
}
