export const DECIMAL_COUNTS = [2, 3, 4, 5, 6, 7, 8];
export const ANGLE_UNITS = ['rad', 'deg'];
export const DEFAULT_SETTINGS = { decimals: 2, angleUnit: 'rad', haptics: true };
