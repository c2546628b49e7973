/** Opens Vectors in the dimension of `u`, and enters both arrays of component texts. */
export async function enterVectors(app, u, v) {
  await app.openTool('vector');
  await app.selectOption(`${u.length}D`);
  const entries = Object.entries({ u, v }).flatMap(([name, components]) =>
    components.map((text, index) => [`${'xyz'[index]} of ${name}`, String(text)]),
  );
  await app.fillFields(Object.fromEntries(entries));
}
