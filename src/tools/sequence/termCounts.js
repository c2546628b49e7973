import { formatGroupedInteger } from '../shared/formatGroupedInteger.js';

export const MAX_TERM_COUNT = 10_000;
/** How many of the first terms are listed and charted. */
export const MAX_LISTED_TERM_COUNT = 8;

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

export function formatTermCount(count) {
  return count === 1 ? '1 term' : `${formatGroupedInteger(count)} terms`;
}

export function formatOrdinal(count) {
  const tensDigit = Math.floor(count / 10) % 10;
  const suffix = tensDigit === 1 ? 'th' : (ORDINAL_SUFFIXES[count % 10] ?? 'th');
  return formatGroupedInteger(count) + suffix;
}
