/** Converts a rational to an instance of `Decimal`, which is BigNumber or a clone of it. */
export function convertToBigNumber({ s: sign, n: numerator, d: denominator }, Decimal) {
  const dividend = new Decimal(String(sign * numerator));
  return denominator === 1n ? dividend : dividend.div(String(denominator));
}
