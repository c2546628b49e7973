// A page is a field's `slice` of a long text, with the `lineNumber` that it starts on. The
// separator between two pages belongs to neither, so an edit cannot join values across them.

const PAGE_LENGTH = 1500;
const SEPARATORS_BY_PRIORITY = ['\n', '\r', '\t', ';', ' ', ','];

function findSeparator(text, fromIndex) {
  const nextText = text.slice(fromIndex, fromIndex + PAGE_LENGTH / 2);
  const separator = SEPARATORS_BY_PRIORITY.find((character) => nextText.includes(character));
  return separator ? fromIndex + nextText.indexOf(separator) : -1;
}

function createPage(text, startIndex, endIndex) {
  const lineNumber = text.slice(0, startIndex).split('\n').length;
  return { prefixLength: startIndex, suffixLength: text.length - endIndex, lineNumber };
}

/** Without `page`, returns the first page. */
export function findNextPage(text, page) {
  const startIndex = page ? text.length - page.suffixLength + 1 : 0;
  const separatorIndex = findSeparator(text, startIndex + PAGE_LENGTH);
  return createPage(text, startIndex, separatorIndex === -1 ? text.length : separatorIndex);
}

export function findPreviousPage(text, { prefixLength }) {
  const fromIndex = prefixLength - PAGE_LENGTH;
  const startIndex = fromIndex > PAGE_LENGTH / 2 ? findSeparator(text, fromIndex) + 1 : 0;
  return createPage(text, startIndex, prefixLength - 1);
}
