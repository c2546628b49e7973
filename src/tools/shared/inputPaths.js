// A field's name is its dotted path in a tool's inputs, such as `a` or `cells.0.1`.

export function getInputAtPath(inputs, path) {
  return path.split('.').reduce((container, key) => container?.[key], inputs);
}

/** Returns a copy of `container` with `value` at `path`. Other branches keep their identity. */
export function setInputAtPath(container, path, value) {
  const [key, ...nestedKeys] = path.split('.');
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] =
    nestedKeys.length === 0 ? value : setInputAtPath(copy[key], nestedKeys.join('.'), value);
  return copy;
}
