import { StyleSheet, View } from 'react-native';

import { Card } from '@/Components/Controls/Card';
import { PlotGrid } from '@/Components/Plot/PlotGrid';
import { PlotShapes } from '@/Components/Plot/PlotShapes';
import { usePlotCamera } from '@/Components/Plot/usePlotCamera';
import { useContentWidth } from '@/hooks/useContentWidth';
import { equalizeScales, projectX, projectY } from '@/math/plotting/viewport';
import { BORDER_WIDTHS } from '@/theme/dimensions';

const DEFAULT_HEIGHT = 200;
const BORDER_INSET = 2 * BORDER_WIDTHS.outline;
const NO_SHAPES = [];

/**
 * A coordinate plane in a card as wide as the screen's content. Coordinates are numbers, and each
 * `color` is a key of `colors.series` or a color token's name, such as 'accent'.
 *
 * - `description`: what a screen reader says
 * - `viewport`: `{ xMin, xMax, yMin, yMax }`; see fitViewport
 * - `height`: of the card, in points
 * - `curves`: `[{ evaluate, color, isDashed?, breakpoints? }]`. `evaluate` returns NaN outside its
 *   domain. Poles and jumps are detected; `breakpoints` lists more x values to break the line at.
 * - `points`: `[{ x, y, color, latex? }]`. A tap on a marker shows its `latex`.
 * - `asymptotes`: `[{ x, color }]` for vertical and `[{ y, color }]` for horizontal dashed lines
 * - `areas`: `[{ evaluate, from, to, color }]`, shaded to the x-axis. A bound may be infinite.
 * - `hasEqualScales`: widens one range, so that angles are true
 * - `isInteractive`: adds drag, pinch, tracing and the zoom buttons
 * - `xTickUnit`: 'number', 'pi' or 'degree'
 * - `renderOverlay({ toScreenX, toScreenY })`: more SVG elements, for a plot that is not interactive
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
  isInteractive = false,
  xTickUnit = 'number',
  renderOverlay,
}) {
  const size = { width: useContentWidth() - BORDER_INSET, height: height - BORDER_INSET };
  const homeViewport = hasEqualScales ? equalizeScales(viewport, size) : viewport;
  const { camera, region } = usePlotCamera(homeViewport, size, isInteractive);

  return (
    <Card style={[styles.card, { height }]}>
      <View accessible role="img" aria-label={description} style={size}>
        <PlotGrid camera={camera} region={region} xTickUnit={xTickUnit} />
        <PlotShapes {...{ camera, region, curves, points, asymptotes, areas }}>
          {renderOverlay?.({
            toScreenX: (x) => projectX(x, homeViewport, size),
            toScreenY: (y) => projectY(y, homeViewport, size),
          })}
        </PlotShapes>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
});
