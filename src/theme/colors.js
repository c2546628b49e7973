const BASE_COLORS = {
  light: {
    screenBackground: '#fff8f3',
    cardBackground: '#ffffff',
    mutedBackground: '#fff2e2',
    controlBackground: '#f7e6d0',
    border: '#e6d3b8',
    inputBorder: '#a08a68',
    textPrimary: '#231a0d',
    textSecondary: '#6b583b',
    textOnAccent: '#ffffff',
    errorText: '#ba1a1a',
    errorBorder: '#7d0f0f',
    errorBackground: '#ffe9e6',
    successText: '#00702f',
    successBackground: '#d5f4d9',
    staleText: '#625e59',
    staleBackground: '#ebe8e4',
    gridLine: '#f3e9db',
    plotLabelBackground: '#ffffffc7',
    backdrop: '#231a0d73',
  },
  dark: {
    screenBackground: '#19140e',
    cardBackground: '#262017',
    mutedBackground: '#211b13',
    controlBackground: '#352c20',
    border: '#483c2b',
    inputBorder: '#8f7c5e',
    textPrimary: '#f6ecdf',
    textSecondary: '#c7b59a',
    textOnAccent: '#1d1408',
    errorText: '#ffb4ab',
    errorBorder: '#c4726a',
    errorBackground: '#4a1512',
    successText: '#84dc98',
    successBackground: '#14381e',
    staleText: '#b5b0a9',
    staleBackground: '#2b2926',
    gridLine: '#332a1e',
    plotLabelBackground: '#262017c7',
    backdrop: '#000000a6',
  },
};

const MODULE_ACCENTS = {
  juniorHigh: {
    light: { accent: '#b04a00', accentBorder: '#7a3000', accentBackground: '#ffe4d5' },
    dark: { accent: '#ffb185', accentBorder: '#c4703c', accentBackground: '#45240f' },
  },
  highSchool: {
    light: { accent: '#0058ca', accentBorder: '#003c8f', accentBackground: '#dfe7ff' },
    dark: { accent: '#a9c3ff', accentBorder: '#6283cf', accentBackground: '#1b2b52' },
  },
  engineering: {
    light: { accent: '#6b3fc4', accentBorder: '#4a2594', accentBackground: '#ece2ff' },
    dark: { accent: '#cfb8ff', accentBorder: '#8f72cf', accentBackground: '#32235a' },
  },
  dataAnalysis: {
    light: { accent: '#00702f', accentBorder: '#004d1e', accentBackground: '#d5f4d9' },
    dark: { accent: '#84dc98', accentBorder: '#449a5b', accentBackground: '#14381e' },
  },
};

/** Home, Saved and Settings use this module's accent. */
export const DEFAULT_MODULE_ID = 'juniorHigh';

/**
 * Returns every color token for one color scheme and module. `series` names the four accents,
 * for curves, arrows and the logo. With `isStale`, text, accent and series tokens are grey.
 */
export function createColors({ colorScheme, moduleId, isStale }) {
  const baseColors = BASE_COLORS[colorScheme];
  const getSeriesColor = (id) =>
    isStale ? baseColors.staleText : MODULE_ACCENTS[id][colorScheme].accent;
  const colors = {
    ...baseColors,
    ...MODULE_ACCENTS[moduleId][colorScheme],
    series: {
      orange: getSeriesColor('juniorHigh'),
      blue: getSeriesColor('highSchool'),
      purple: getSeriesColor('engineering'),
      green: getSeriesColor('dataAnalysis'),
    },
  };
  if (!isStale) return colors;

  return {
    ...colors,
    textPrimary: colors.staleText,
    textSecondary: colors.staleText,
    accent: colors.staleText,
    accentBorder: colors.staleText,
    accentBackground: colors.staleBackground,
  };
}
