// Android writes a value of more than about 2 MB, but cannot read it back.
const MAX_VALUE_BYTES = 1_800_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export class StorageFullError extends Error {}

function countBytes(text) {
  return new TextEncoder().encode(text).length;
}

function assertCapacity(key, previousText, text) {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return;
  const byteCount = countBytes(text);
  if (byteCount > MAX_VALUE_BYTES && byteCount > countBytes(previousText ?? '')) {
    throw new StorageFullError(`Key "${key}" would hold ${byteCount} of ${MAX_VALUE_BYTES} bytes`);
  }
}

function parseStoredText(text, emptyValue) {
  if (text === null) return { value: emptyValue, isCorrupt: false };
  try {
    const value = JSON.parse(text);
    const isCorrupt = value?.constructor !== emptyValue.constructor;
    return { value: isCorrupt ? emptyValue : value, isCorrupt };
  } catch {
    return { value: emptyValue, isCorrupt: true };
  }
}

/**
 * Wraps the key-value `storage` service. `runExclusive(task)` calls `task({ readValue,
 * updateValue })` after all earlier tasks have settled, so no two changes interleave.
 * `emptyValue`, an array or an object, stands for a missing key and sets the expected JSON type.
 */
export function createJsonStorage({ storage, createId }) {
  let queueTail = Promise.resolve();

  async function readValue(key, emptyValue) {
    const text = await storage.getItem(key);
    return { text, ...parseStoredText(text, emptyValue) };
  }

  /** Rejects, and writes nothing to `key`, if reading it or backing up corrupt text fails. */
  async function updateValue(key, emptyValue, transform) {
    const stored = await readValue(key, emptyValue);
    const value = transform(stored.value);
    const text = JSON.stringify(value);
    assertCapacity(key, stored.text, text);
    if (stored.isCorrupt) await storage.setItem(`${key}.backup.${createId()}`, stored.text);
    await storage.setItem(key, text);
    return value;
  }

  function runExclusive(task) {
    const result = queueTail.then(() => task({ readValue, updateValue }));
    // The caller handles a rejection through `result`. The queue only waits for it.
    queueTail = result.catch(() => {});
    return result;
  }

  return { runExclusive };
}
