import { memo } from 'react';

import { PlotPath } from '@/Components/Plot/PlotPath';
import { useColors } from '@/hooks/useColors';
import { formatLinePath } from '@/math/plotting/pathData';

const AXES = [{ x: 0 }, { y: 0 }];
const LINE_WIDTH = 1.5;

/** The axes, and a grid line through each of `ticks`. */
export const PlotGrid = memo(function PlotGrid({ camera, ticks }) {
  const colors = useColors();
  const gridLines = ticks.map(({ axis, value }) => ({ [axis]: value }));
  const lineProps = { camera, formatPath: formatLinePath, strokeWidth: LINE_WIDTH };

  return (
    <>
      <PlotPath {...lineProps} shapes={gridLines} stroke={colors.gridLine} />
      <PlotPath {...lineProps} testID="plot-axes" shapes={AXES} stroke={colors.inputBorder} />
    </>
  );
});
