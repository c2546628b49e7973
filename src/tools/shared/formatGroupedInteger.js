/** Writes 10000 as 10,000 whatever the device's locale is, to match the English around it. */
export function formatGroupedInteger(integer) {
  return integer.toLocaleString('en-US');
}
