export const MAX_VALUE_COUNT = 5000;

/** The limit on a file's bytes, and on the characters of pasted text. */
export const MAX_TEXT_SIZE = 2_000_000;

/** Text with more lines or cells than this is refused without reading each of them. */
export const MAX_ENTRY_COUNT = 4 * MAX_VALUE_COUNT;
