import { studentt } from 'jstat';

import { convertToRational } from '../numbers/rational.js';

const UPPER_QUANTILE_PROBABILITY = 0.975;

/** Returns the two-sided 95% Student's t interval of the mean, for `valueCount` ≥ 2. */
export function computeConfidenceInterval({ mean, standardError }, valueCount) {
  const criticalValue = studentt.inv(UPPER_QUANTILE_PROBABILITY, valueCount - 1);
  const margin = standardError.mul(convertToRational(criticalValue));
  return { criticalValue, lowerLimit: mean.sub(margin), upperLimit: mean.add(margin) };
}
