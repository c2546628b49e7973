// Android ignores fontWeight for bundled fonts, so each weight is its own family.
export const FONT_FAMILIES = {
  heading: 'Lexend_700Bold',
  control: 'Lexend_600SemiBold',
  input: 'Lexend_500Medium',
  body: 'PlusJakartaSans_500Medium',
  bodyBold: 'PlusJakartaSans_700Bold',
  math: 'STIXTwoText_500Medium',
  mathItalic: 'STIXTwoText_500Medium_Italic',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.heading, fontSize: 28, lineHeight: 34 },
  brand: { fontFamily: FONT_FAMILIES.heading, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: FONT_FAMILIES.heading, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: FONT_FAMILIES.heading, fontSize: 18, lineHeight: 24 },
  status: { fontFamily: FONT_FAMILIES.input, fontSize: 18, lineHeight: 26 },
  cardTitle: { fontFamily: FONT_FAMILIES.heading, fontSize: 16, lineHeight: 22 },
  key: { fontFamily: FONT_FAMILIES.control, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: FONT_FAMILIES.control, fontSize: 16, lineHeight: 22 },
  chip: { fontFamily: FONT_FAMILIES.control, fontSize: 13, lineHeight: 18 },
  // A lineHeight misaligns the text of a single-line TextInput on iOS.
  input: { fontFamily: FONT_FAMILIES.input, fontSize: 18 },
  body: { fontFamily: FONT_FAMILIES.body, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.body, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONT_FAMILIES.bodyBold, fontSize: 13, lineHeight: 18 },
  summary: { fontFamily: FONT_FAMILIES.math, fontSize: 17, lineHeight: 23 },
  plotLabel: { fontFamily: FONT_FAMILIES.body, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: FONT_FAMILIES.bodyBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

export const FORMULA_SIZES = {
  result: 34,
  resultMinimum: 24,
  resultList: 28,
  badge: 24,
  tile: 20,
  key: 20,
  step: 19,
  label: 18,
  stepMinimum: 17,
  smallKey: 16,
  chip: 16,
};

/** Text follows the system's text size up to this factor. */
export const MAX_FONT_SCALE = 2;

/** The factor for text in fixed-size chrome: headers, keys, badges and plot labels. */
export const MAX_CHROME_FONT_SCALE = 1.3;
