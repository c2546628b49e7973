import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';

import { PlotPath } from '@/Components/Plot/PlotPath';
import { TickLabel } from '@/Components/Plot/TickLabel';
import { useColors } from '@/hooks/useColors';
import { formatLinePath } from '@/math/plotting/pathData';
import { createTicks } from '@/math/plotting/ticks';
import { MAX_CHROME_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';

const AXES = [{ x: 0 }, { y: 0 }];
const LINE_WIDTH = 1.5;
const TICK_SPACING = 48;
/** An upper bound on the width of a label's character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.72;
/** Rounding a step can shrink it by this factor. */
const STEP_ROUNDING_FACTOR = 1.5;

/** The grid, the axes and the tick labels over the sampled `region`. */
export const PlotGrid = memo(function PlotGrid({ camera, region, xTickUnit }) {
  const colors = useColors();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CHROME_FONT_SCALE);
  const { fontSize, lineHeight } = TEXT_STYLES.plotLabel;
  const characterWidth = CHARACTER_WIDTH_RATIO * fontSize * fontScale;

  const { xMin, xMax, yMin, yMax } = region.viewport;
  const createXTicks = (spacing) => createTicks(xMin, xMax, region.size.width / spacing, xTickUnit);
  const labelLength = Math.max(...createXTicks(TICK_SPACING).map(({ label }) => label.length));
  const ticksByAxis = {
    x: createXTicks(Math.max(TICK_SPACING, STEP_ROUNDING_FACTOR * labelLength * characterWidth)),
    y: createTicks(yMin, yMax, region.size.height / TICK_SPACING),
  };
  const ticks = ['x', 'y'].flatMap((axis) =>
    ticksByAxis[axis].filter(({ value }) => value !== 0).map((tick) => ({ axis, ...tick })),
  );
  const gridLines = ticks.map(({ axis, value }) => ({ [axis]: value }));
  const lineProps = { camera, formatPath: formatLinePath, strokeWidth: LINE_WIDTH };

  return (
    <>
      <Svg {...camera.size} style={StyleSheet.absoluteFill}>
        <PlotPath {...lineProps} shapes={gridLines} stroke={colors.gridLine} />
        <PlotPath {...lineProps} testID="plot-axes" shapes={AXES} stroke={colors.inputBorder} />
      </Svg>
      {ticks.map((tick) => (
        <TickLabel
          key={tick.axis + tick.value}
          camera={camera}
          width={(tick.label.length + 1) * characterWidth}
          height={lineHeight * fontScale}
          {...tick}
        />
      ))}
    </>
  );
});
