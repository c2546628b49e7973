const SHEET_ANIMATION_MS = 600;

/** Opens Matrix and fills the grid. Each of `rows` is cells separated by spaces, with b last. */
export async function enterMatrix(app, operationLabel, rows) {
  const matrixSize = rows.length;
  const getCellLabel = (rowIndex, columnIndex) =>
    columnIndex < matrixSize
      ? `Row ${rowIndex + 1}, column ${columnIndex + 1}`
      : `Row ${rowIndex + 1} of b`;
  const entries = rows.flatMap((row, rowIndex) =>
    row.split(' ').map((text, columnIndex) => [getCellLabel(rowIndex, columnIndex), text]),
  );
  await app.openTool('matrix');
  await app.selectOption(operationLabel);
  await app.selectOption(`${matrixSize} × ${matrixSize}`);
  await app.fillFields(Object.fromEntries(entries));
}

/** A tap during the animation would make the browser scroll the page to reach the sheet. */
export async function openStepsSheet(app) {
  await app.tapButton('Show steps');
  await app.getButton('Close').waitFor();
  await app.page.waitForTimeout(SHEET_ANIMATION_MS);
}
