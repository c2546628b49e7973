import { memo } from 'react';

import { resolvePlotColor } from '@/Components/Plot/plotColors';
import { PlotPath } from '@/Components/Plot/PlotPath';
import { useColors } from '@/hooks/useColors';
import { formatLinePath, formatMarkerPath, formatPolylinePath } from '@/math/plotting/pathData';
import { sampleArea, sampleCurve } from '@/math/plotting/sampleCurve';

const AREA_PROPS = { testID: 'plot-area', formatPath: formatPolylinePath, fillOpacity: 0.2 };
const ASYMPTOTE_PROPS = {
  testID: 'plot-asymptotes',
  formatPath: formatLinePath,
  strokeWidth: 1.5,
  strokeDasharray: [6, 6],
  strokeOpacity: 0.7,
};
const CURVE_PROPS = {
  testID: 'plot-curve',
  formatPath: formatPolylinePath,
  strokeWidth: 3,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};
const DASHED_CURVE_PROPS = { strokeWidth: 2, strokeDasharray: [6, 7] };
const MARKER_PROPS = { testID: 'plot-markers', formatPath: formatMarkerPath, strokeWidth: 2.5 };

/** Returns `[color, coordinates]` pairs. Only coordinates are kept, because a worklet copies them. */
function groupByColor(shapes) {
  return [...new Set(shapes.map(({ color }) => color))].map((color) => [
    color,
    shapes
      .filter((shape) => shape.color === color)
      .map(({ x, y, slope, intercept }) => ({ x, y, slope, intercept })),
  ]);
}

function addAsymptoteBreakpoints(curve, asymptotes) {
  const { color, breakpoints = [] } = curve;
  const poles = asymptotes.filter((line) => line.color === color && line.x !== undefined);
  return { ...curve, breakpoints: [...breakpoints, ...poles.map(({ x }) => x)] };
}

/** The areas, asymptotes and curves of a Plot, sampled over `region`. */
export const PlotCurves = memo(function PlotCurves({ camera, region, curves, asymptotes, areas }) {
  const colors = useColors();
  const { viewport, size } = region;

  return (
    <>
      {areas.map((area, index) => (
        <PlotPath
          key={index}
          {...AREA_PROPS}
          camera={camera}
          shapes={sampleArea(area, viewport, size)}
          fill={resolvePlotColor(colors, area.color)}
        />
      ))}
      {groupByColor(asymptotes).map(([color, lines], index) => (
        <PlotPath
          key={index}
          {...ASYMPTOTE_PROPS}
          camera={camera}
          shapes={lines}
          stroke={resolvePlotColor(colors, color)}
        />
      ))}
      {curves.map((curve, index) => (
        <PlotPath
          key={index}
          {...CURVE_PROPS}
          {...(curve.isDashed && DASHED_CURVE_PROPS)}
          camera={camera}
          shapes={sampleCurve(addAsymptoteBreakpoints(curve, asymptotes), viewport, size)}
          stroke={resolvePlotColor(colors, curve.color)}
        />
      ))}
    </>
  );
});

export const PlotMarkers = memo(function PlotMarkers({ camera, points }) {
  const colors = useColors();
  return groupByColor(points).map(([color, centers], index) => (
    <PlotPath
      key={index}
      {...MARKER_PROPS}
      camera={camera}
      shapes={centers}
      fill={colors.cardBackground}
      stroke={resolvePlotColor(colors, color)}
    />
  ));
});
