import { useMemo } from 'react';

import { useFontScale } from '@/hooks/useFontScale';
import { createTicks } from '@/math/plotting/ticks';
import { MAX_CHROME_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';

const TICK_SPACING = 48;
/** An upper bound on the width of a label's character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.72;
/** Rounding a step can shrink it by this factor. */
const STEP_ROUNDING_FACTOR = 1.5;

function listTicks({ viewport: { xMin, xMax, yMin, yMax }, size }, xTickUnit, fontScale) {
  const { fontSize, lineHeight } = TEXT_STYLES.plotLabel;
  const characterWidth = CHARACTER_WIDTH_RATIO * fontSize * fontScale;
  const createXTicks = (spacing) => createTicks(xMin, xMax, size.width / spacing, xTickUnit);
  const labelLength = Math.max(...createXTicks(TICK_SPACING).map(({ label }) => label.length));
  const ticksByAxis = {
    x: createXTicks(Math.max(TICK_SPACING, STEP_ROUNDING_FACTOR * labelLength * characterWidth)),
    y: createTicks(yMin, yMax, size.height / TICK_SPACING),
  };

  return Object.entries(ticksByAxis).flatMap(([axis, ticks]) =>
    ticks
      .filter(({ value }) => value !== 0)
      .map((tick) => ({
        ...tick,
        axis,
        width: (tick.label.length + 1) * characterWidth,
        height: lineHeight * fontScale,
      })),
  );
}

/** Returns `{ axis, value, label, width, height }` for each tick in the sampled `region`. */
export function usePlotTicks(region, xTickUnit) {
  const fontScale = useFontScale(MAX_CHROME_FONT_SCALE);
  return useMemo(() => listTicks(region, xTickUnit, fontScale), [region, xTickUnit, fontScale]);
}
