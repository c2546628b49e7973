import { MAX_ENTRY_COUNT } from '../dataLimits.js';

const QUOTED_CELL_PATTERN = /(?:^|[,;\t])"[^\s",;][^"]{0,500}"(?=[,;\t]|$)/gm;
// Blank lines, rows of bare separators, Markdown table rules and code fences.
const EMPTY_LINE_PATTERN = /^(?:[\s,;|"]*|[\s|:+]*[-=]{3}[\s|:+=-]*|```\w*)$/;
const CELL_LINE_BREAK = '\v';

/**
 * Returns the `{ text, lineNumber }` of each line with content, and stops once past
 * MAX_ENTRY_COUNT. A line break inside a quoted cell does not end a line.
 */
export function splitLines(text) {
  const escapedText = text.includes('"')
    ? text.replace(QUOTED_CELL_PATTERN, (cell) => cell.replaceAll('\n', CELL_LINE_BREAK))
    : text;

  const lines = [];
  let lineNumber = 1;
  for (const line of escapedText.split('\n')) {
    if (lines.length > MAX_ENTRY_COUNT) break;
    if (line.includes(CELL_LINE_BREAK)) {
      const parts = line.split(CELL_LINE_BREAK);
      lines.push({ text: parts.join(' '), lineNumber });
      lineNumber += parts.length;
    } else {
      if (!EMPTY_LINE_PATTERN.test(line)) lines.push({ text: line, lineNumber });
      lineNumber += 1;
    }
  }
  return lines;
}
