import { useMemo } from 'react';

import { Plot } from '@/Components/Plot/Plot';
import { fitViewport } from '@/math/plotting/fitViewport';

const CURVE_COLOR = 'accent';
const LINE_COLOR = 'orange';
const MARGIN_FRACTION = 0.4;

function createPlotProps({ evaluate, xMin, xMax, area, marker, evaluateTangent, verticalLineX }) {
  const curve = { evaluate, color: CURVE_COLOR };
  const points = marker ? [{ ...marker, color: LINE_COLOR }] : [];
  // The margins are added afterwards, so that a steep curve there does not flatten the rest.
  const viewport = fitViewport({ xMin, xMax, curves: [curve], points: area ? [{ y: 0 }] : points });
  const margin = MARGIN_FRACTION * (xMax - xMin);

  return {
    viewport: { ...viewport, xMin: xMin - margin, xMax: xMax + margin },
    curves: evaluateTangent ? [curve, { evaluate: evaluateTangent, color: LINE_COLOR }] : [curve],
    points,
    areas: area ? [{ ...curve, ...area }] : [],
    asymptotes: verticalLineX === undefined ? [] : [{ x: verticalLineX, color: LINE_COLOR }],
  };
}

/** The function with its tangent line or its shaded area. */
export function CalculusPlot({ plot }) {
  const plotProps = useMemo(() => createPlotProps(plot), [plot]);
  return <Plot description={plot.description} {...plotProps} />;
}
