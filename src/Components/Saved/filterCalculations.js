import { TOOL_CATALOG } from '@/catalog';

const searchTextCache = new WeakMap();

/** Folds case, accents, spaces and math notation, so that `x^2-5` finds `x² − 5`. */
function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/−/g, '-')
    .replace(/[ ^\u0300-\u036f]/g, '');
}

function getSearchText(calculation) {
  if (!searchTextCache.has(calculation)) {
    const { title, resultSummary, tool } = calculation;
    const text = [title, resultSummary, TOOL_CATALOG[tool].title].join('\n');
    searchTextCache.set(calculation, normalizeSearchText(text));
  }
  return searchTextCache.get(calculation);
}

/** Keeps the calculations in module `moduleId` (null for all) that contain every word of `query`. */
export function filterCalculations(calculations, { moduleId, query }) {
  const words = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  return calculations.filter(
    (calculation) =>
      (moduleId === null || TOOL_CATALOG[calculation.tool].moduleId === moduleId) &&
      words.every((word) => getSearchText(calculation).includes(word)),
  );
}
