/** The color tokens for each `tone` of a button, key, card or chip. */
export const TONES = {
  neutral: { background: 'cardBackground', border: 'border', text: 'textPrimary' },
  muted: { background: 'mutedBackground', border: 'border', text: 'textPrimary' },
  outlined: { background: 'cardBackground', border: 'accent', text: 'textPrimary' },
  tinted: { background: 'accentBackground', border: 'accent', text: 'textPrimary' },
  selected: { background: 'accent', border: 'accent', text: 'textOnAccent' },
  accent: { background: 'accent', border: 'accentBorder', text: 'textOnAccent' },
  destructive: { background: 'errorText', border: 'errorBorder', text: 'textOnAccent' },
};
