import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { Card } from '@/Components/Controls/Card';
import { PlotGrid } from '@/Components/Plot/PlotGrid';
import { PlotCurves, PlotMarkers } from '@/Components/Plot/PlotShapes';
import { PointCallout } from '@/Components/Plot/PointCallout';
import { TickLabel } from '@/Components/Plot/TickLabel';
import { usePlotCamera } from '@/Components/Plot/usePlotCamera';
import { usePlotGesture } from '@/Components/Plot/usePlotGesture';
import { usePlotTicks } from '@/Components/Plot/usePlotTicks';
import { usePointSelection } from '@/Components/Plot/usePointSelection';
import { ZoomControls } from '@/Components/Plot/ZoomControls';
import { useContentWidth } from '@/hooks/useContentWidth';
import { equalizeScales, projectX, projectY } from '@/math/plotting/viewport';
import { BORDER_WIDTHS } from '@/theme/dimensions';

const DEFAULT_HEIGHT = 200;
const BORDER_INSET = 2 * BORDER_WIDTHS.outline;
const NO_SHAPES = [];

/** Returns the `{ width, height }` inside the border of a Plot of `height`. */
export function usePlotSize(height) {
  return { width: useContentWidth() - BORDER_INSET, height: height - BORDER_INSET };
}

/** The search runs at low priority, so that it never delays the curves during a drag. */
function useRegionFeatures(findFeatures, { xMin, xMax }) {
  const xRange = useDeferredValue(useMemo(() => ({ xMin, xMax }), [xMin, xMax]));
  return useMemo(() => findFeatures?.(xRange), [findFeatures, xRange]);
}

/**
 * A coordinate plane in a card as wide as the screen's content. Coordinates are numbers, and each
 * `color` is a key of `colors.series` or a color token's name, such as 'accent'.
 *
 * - `description`: what a screen reader says
 * - `viewport`: `{ xMin, xMax, yMin, yMax }`; see fitViewport
 * - `height`: of the card, in points
 * - `curves`: `[{ evaluate, color, isDashed?, breakpoints? }]`. `evaluate` returns NaN outside its
 *   domain. Poles and jumps are detected; `breakpoints` lists more x values to break the line at.
 *   A periodic curve can also give the `cycle` that sampleCurve describes.
 * - `points`: `[{ x, y, color, latex? }]`. A tap on a marker shows its `latex`.
 * - `asymptotes`: dashed lines, each `{ x, color }`, `{ y, color }` or `{ slope, intercept, color }`
 * - `areas`: `[{ evaluate, from, to, color }]`, shaded to the x-axis. Both bounds lie in `viewport`.
 * - `hasEqualScales`: widens one range, so that angles are true
 * - `xTickUnit`: 'number', 'pi' or 'degree'
 * - `renderOverlay({ toScreenX, toScreenY })`: more SVG elements, for a plot that is not interactive
 *
 * `isInteractive` adds drag, pinch and tracing. Such a plot also takes:
 * - `hasZoomControls`: false hides the buttons
 * - `findFeatures({ xMin, xMax })`: returns `{ points, asymptotes }` for wherever the view has moved
 * - `formatPoint(point)`: returns the LaTeX for a tapped or traced point
 * - `resetKey`: a change returns the view to `viewport`
 */
export function Plot({
  description,
  viewport,
  height = DEFAULT_HEIGHT,
  curves = NO_SHAPES,
  points = NO_SHAPES,
  asymptotes = NO_SHAPES,
  areas = NO_SHAPES,
  hasEqualScales = false,
  xTickUnit = 'number',
  renderOverlay,
  isInteractive = false,
  hasZoomControls = isInteractive,
  findFeatures,
  formatPoint = (point) => point.latex,
  resetKey,
}) {
  const size = usePlotSize(height);
  const { homeViewport, camera, region } = usePlotCamera(
    hasEqualScales ? equalizeScales(viewport, size) : viewport,
    size,
    { isInteractive, resetKey },
  );
  const ticks = usePlotTicks(region, xTickUnit);
  const features = useRegionFeatures(findFeatures, region.viewport) ?? { points, asymptotes };
  const { selectedPoint, handlers } = usePointSelection(camera, curves, features.points);
  const gesture = usePlotGesture(camera, isInteractive, handlers);
  const selectedLatex = selectedPoint && formatPoint(selectedPoint);

  return (
    <Card style={[styles.card, { height }]}>
      <GestureDetector gesture={gesture} touchAction={isInteractive ? 'none' : 'pan-y'}>
        <View accessible role="img" aria-label={description} collapsable={false} style={size}>
          <View aria-hidden style={styles.drawing}>
            <Svg {...size} style={StyleSheet.absoluteFill}>
              <PlotGrid camera={camera} ticks={ticks} />
              <PlotCurves
                camera={camera}
                region={region}
                curves={curves}
                areas={areas}
                asymptotes={features.asymptotes}
              />
            </Svg>
            {ticks.map((tick) => (
              <TickLabel key={tick.axis + tick.value} camera={camera} {...tick} />
            ))}
            <Svg {...size} style={StyleSheet.absoluteFill}>
              {renderOverlay?.({
                toScreenX: (x) => projectX(x, homeViewport, size),
                toScreenY: (y) => projectY(y, homeViewport, size),
              })}
              <PlotMarkers camera={camera} points={features.points} />
            </Svg>
          </View>
        </View>
      </GestureDetector>
      {hasZoomControls && <ZoomControls camera={camera} homeViewport={homeViewport} />}
      {selectedLatex && (
        <PointCallout camera={camera} point={selectedPoint} latex={selectedLatex} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  // On Android, an SVG that takes touches hit-tests each of its paths.
  drawing: { flex: 1, pointerEvents: 'none' },
});
