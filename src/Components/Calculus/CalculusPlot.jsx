import { useMemo } from 'react';

import { Plot } from '@/Components/Plot/Plot';
import { fitViewport } from '@/math/plotting/fitViewport';
import { clampValue } from '@/math/plotting/viewport';

const CURVE_COLOR = 'accent';
const LINE_COLOR = 'orange';
const MARGIN_FRACTION = 0.4;

function createPlotProps({ evaluate, xMin, xMax, area, marker, evaluateTangent, verticalLineX }) {
  const curve = { evaluate, color: CURVE_COLOR };
  const points = marker ? [{ ...marker, color: LINE_COLOR }] : [];
  // The margins are added afterwards, so that a steep curve there does not flatten the rest.
  const { yMin, yMax } = fitViewport({
    xMin,
    xMax,
    curves: [curve],
    points: area ? [{ y: 0 }] : points,
  });
  const margin = MARGIN_FRACTION * (xMax - xMin);
  const viewport = { xMin: xMin - margin, xMax: xMax + margin, yMin, yMax };
  const clampX = (x) => clampValue(x, viewport.xMin, viewport.xMax);

  return {
    viewport,
    curves: evaluateTangent ? [curve, { evaluate: evaluateTangent, color: LINE_COLOR }] : [curve],
    points,
    areas: area ? [{ ...curve, from: clampX(area.from), to: clampX(area.to) }] : [],
    asymptotes: verticalLineX === undefined ? [] : [{ x: verticalLineX, color: LINE_COLOR }],
  };
}

/** The function with its tangent line or its shaded area. */
export function CalculusPlot({ plot }) {
  const plotProps = useMemo(() => createPlotProps(plot), [plot]);
  return <Plot description={plot.description} {...plotProps} />;
}
