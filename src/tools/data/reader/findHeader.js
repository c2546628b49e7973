import { isNumberLike } from './parseCell.js';
import { ANY_SEPARATOR, splitNames } from './splitCells.js';
import { INDEX_NAME_SOURCE, KNOWN_UNIT_PATTERN, createFullPattern } from './vocabulary.js';

const INDEX_NAME_PATTERN = createFullPattern(
  `#|(?:# ?)?${INDEX_NAME_SOURCE}[ _]?(?:#|no|nr|num|number|id)?\\.?`,
);
const NAME_UNIT_PATTERN = /(?:[([]([^()[\]]{1,20})[)\]]|(?:, ?| \/ ?| in )(.{1,20}?))["\s,;]*$/;
const NO_UNIT_PATTERN = /^[-#]?$/;

export function isIndexName(name) {
  return INDEX_NAME_PATTERN.test(name);
}

/** Returns the unit in a name such as `g (m/s²)` or `Length, cm`, or undefined. */
export function findNameUnit(name) {
  const match = NAME_UNIT_PATTERN.exec(name);
  const unit = (match?.[1] ?? match?.[2])?.trim();
  return unit && KNOWN_UNIT_PATTERN.test(unit) ? unit : undefined;
}

function isHeader(names, { delimiter, columnCount }) {
  const words = names.filter((name) => name !== '' && !isNumberLike(name));
  // An exported data frame leaves the name of its index column blank.
  if (words.length < (names[0] === '' ? 1 : 2)) return false;
  if (delimiter === ANY_SEPARATOR)
    return words.length === columnCount && names.length === columnCount;
  return names.length >= columnCount || isIndexName(names[0]);
}

/** Returns the units of a row that holds nothing else, or null. */
function parseUnitRow(names) {
  const units = names.map((name) => name.replace(/^[([]|[)\]]$/g, '').replace(NO_UNIT_PATTERN, ''));
  return units.every((unit) => unit === '' || KNOWN_UNIT_PATTERN.test(unit)) ? units : null;
}

/**
 * Finds the column `names` at the end of `headingLines`, with any row of units under them.
 * `lineCount` is the number of lines that they take, which is 0 if there is no header.
 */
export function findHeader(headingLines, layout) {
  const [lastRow, previousRow] = headingLines
    .slice(-2)
    .reverse()
    .map((line) => splitNames(line, layout.delimiter));

  const units = previousRow && isHeader(previousRow, layout) && parseUnitRow(lastRow);
  if (units) {
    const names = previousRow.map((name, index) =>
      units[index] && !findNameUnit(name) ? `${name} (${units[index]})` : name,
    );
    return { names, lineCount: 2 };
  }
  return lastRow && isHeader(lastRow, layout)
    ? { names: lastRow, lineCount: 1 }
    : { names: [], lineCount: 0 };
}
