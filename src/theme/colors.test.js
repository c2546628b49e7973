import { MODULE_CATALOG } from '@/catalog';
import { createColors } from '@/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['screenBackground', 'cardBackground', 'mutedBackground', 'accentBackground'];
const TEXT_PAIRS = [
  ...['textPrimary', 'textSecondary', 'accent'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ['textSecondary', 'controlBackground'],
  ['textOnAccent', 'accent'],
  ['textOnAccent', 'errorText'],
  ['errorText', 'screenBackground'],
  ['textSecondary', 'errorBackground'],
];
const THEMES = ['light', 'dark'].flatMap((colorScheme) =>
  MODULE_CATALOG.flatMap(({ id }) =>
    [false, true].map((isStale) => ({ colorScheme, moduleId: id, isStale })),
  ),
);

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((byte) => {
    const channel = parseInt(byte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(THEMES)('text has AA contrast in %j', (theme) => {
  const colors = createColors(theme);
  const failingPairs = TEXT_PAIRS.filter(
    ([text, surface]) => getContrast(colors[text], colors[surface]) < MIN_TEXT_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});
