// A `slice` is `{ prefixLength, suffixLength }`: the text that a field leaves out at each end.
// Neither length changes as the text between them is edited.

export function readSlice(fullText, slice) {
  return slice
    ? fullText.slice(slice.prefixLength, fullText.length - slice.suffixLength)
    : fullText;
}

/** Returns `fullText` with `text` in place of the slice. */
export function writeSlice(fullText, slice, text) {
  if (!slice) return text;
  return (
    fullText.slice(0, slice.prefixLength) +
    text +
    fullText.slice(fullText.length - slice.suffixLength)
  );
}
