export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { moduleCard: 24, card: 20, control: 16, key: 14, badge: 10, pill: 999 };

export const BORDER_WIDTHS = { divider: 1, outline: 2 };

/** How far the bottom border of a pressable surface extends past its outline. */
export const PRESS_DEPTHS = { control: 2, button: 3, card: 4 };

export const SIZES = {
  touchTarget: 44,
  stepBadge: 26,
  logo: 34,
  chipHeight: 38,
  keyHeight: 48,
  controlHeight: 52,
  minFieldWidth: 72,
  iconBadge: 48,
  maxDialogWidth: 380,
  maxContentWidth: 560,
};

export const ICON_SIZES = { small: 16, regular: 20, large: 44 };

export const DURATIONS_MS = { pressIn: 50, short: 150, long: 250 };

export const OPACITIES = { pressed: 0.6, disabled: 0.45 };

/** The width that a card's padding and border take from its content, both sides together. */
export const CARD_INSET = 2 * (SPACING.lg + BORDER_WIDTHS.outline);
