const SAMPLE_SIZE = 50;

/** Returns the first items, then items spread evenly over the rest, so that detection is O(1). */
export function sampleItems(items) {
  const sample = items.slice(0, SAMPLE_SIZE);
  const stride = Math.ceil((items.length - SAMPLE_SIZE) / SAMPLE_SIZE);
  for (let index = SAMPLE_SIZE; index < items.length; index += stride) sample.push(items[index]);
  return sample;
}
