import { findNextPage, findPreviousPage } from '@/Components/Fields/textPages';
import { readSlice, writeSlice } from '@/Components/Fields/textSlice';

const NUMBERS = Array.from({ length: 2000 }, (_, index) => index + 1);
const LINES = NUMBERS.join('\n');

function listPages(text) {
  const pages = [findNextPage(text)];
  while (pages.at(-1).suffixLength > 0) pages.push(findNextPage(text, pages.at(-1)));
  return pages;
}

test.each(['\n', ' ', ','])('the pages of a list separated by %j cover it once', (separator) => {
  const text = NUMBERS.join(separator);
  expect(
    listPages(text)
      .map((page) => readSlice(text, page))
      .join(separator),
  ).toBe(text);
});

test('a page starts on its line number', () => {
  const page = findPreviousPage(LINES, listPages(LINES)[3]);
  expect(parseInt(readSlice(LINES, page), 10)).toBe(page.lineNumber);
});

test('an edit of one page leaves the next page as it was', () => {
  const [, page, nextPage] = listPages(LINES);
  const editedText = writeSlice(LINES, page, '7\n');
  expect(readSlice(editedText, findNextPage(editedText, page))).toBe(readSlice(LINES, nextPage));
});
