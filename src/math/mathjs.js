// The prebuilt bundle creates each function on first use. The package's main entry creates all of
// them at import, which takes most of a second on Hermes.
import mathjs from 'mathjs/lib/browser/math.js';

export const { BigNumber, Fraction } = mathjs;

export function parseWithMathjs(source) {
  return mathjs.parse(source);
}
