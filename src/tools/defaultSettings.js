export const DEFAULT_SETTINGS = { decimals: 2, angleUnit: 'rad', haptics: true };
