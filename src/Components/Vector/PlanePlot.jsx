import { G, Path } from 'react-native-svg';

import { ChartText } from '@/Components/Plot/ChartText';
import { Plot } from '@/Components/Plot/Plot';
import { getArrowPathProps, sortForDrawing } from '@/Components/Vector/arrowStyles';
import { useColors } from '@/hooks/useColors';
import {
  createArcMarker,
  createRightAngleMarker,
  formatArrowPath,
  getLabelPosition,
  getSignedAngle,
} from '@/math/vector/arrowGeometry';
import { FORMULA_SIZES } from '@/theme/typography';

const PLOT_HEIGHT = 280;
const MARGIN_FRACTION = 0.25;
const MARKER_STROKE_WIDTH = 1.5;
const LABEL_OFFSET_ANGLE = Math.PI / 3;
// The distance from a lowercase letter's center to its baseline.
const BASELINE_OFFSET = FORMULA_SIZES.tile / 4;

function fitOriginAndTips(tips) {
  const xValues = [0, ...tips.map(([x]) => x)];
  const yValues = [0, ...tips.map(([, y]) => y)];
  const [xMin, xMax] = [Math.min(...xValues), Math.max(...xValues)];
  const [yMin, yMax] = [Math.min(...yValues), Math.max(...yValues)];
  const margin = Math.max(xMax - xMin, yMax - yMin) * MARGIN_FRACTION || 1;
  return { xMin: xMin - margin, xMax: xMax + margin, yMin: yMin - margin, yMax: yMax + margin };
}

function PlotLetter({ position, color, children }) {
  return (
    <ChartText
      x={position.x}
      y={position.y + BASELINE_OFFSET}
      font="mathItalic"
      fontSize={FORMULA_SIZES.tile}
      fill={color}
    >
      {children}
    </ChartText>
  );
}

function AngleMarker({ origin, tips, isRightAngle }) {
  const color = useColors().textSecondary;
  const createMarker = isRightAngle ? createRightAngleMarker : createArcMarker;
  const { path, labelPosition } = createMarker(origin, ...tips);
  return (
    <G>
      <Path
        testID="vector-angle"
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={MARKER_STROKE_WIDTH}
      />
      {labelPosition && (
        <PlotLetter position={labelPosition} color={color}>
          θ
        </PlotLetter>
      )}
    </G>
  );
}

function LabeledArrow({ name, origin, tip, labelAngle }) {
  const pathProps = getArrowPathProps(name, useColors());
  return (
    <G>
      <Path d={formatArrowPath(origin, tip)} {...pathProps} />
      <PlotLetter position={getLabelPosition(origin, tip, labelAngle)} color={pathProps.fill}>
        {name}
      </PlotLetter>
    </G>
  );
}

/** u, v and the angle between them, on equal scales. */
export function PlanePlot({ drawing, result }) {
  const arrows = drawing.arrows.map(({ name, tip }) => ({
    name,
    tip: tip.map((coordinate) => coordinate * drawing.unitLength),
  }));
  const tips = arrows.map(({ tip }) => tip);

  function renderArrows({ toScreenX, toScreenY }) {
    const projectTip = ([x, y]) => ({ x: toScreenX(x), y: toScreenY(y) });
    const origin = projectTip([0, 0]);
    const [uTip, vTip] = tips.map(projectTip);
    // Each label turns away from the other arrow, so that equal vectors keep both labels.
    const labelAngle = LABEL_OFFSET_ANGLE * (getSignedAngle(origin, uTip, vTip) > 0 ? -1 : 1);
    return (
      <G>
        {result.angle && (
          <AngleMarker origin={origin} tips={[uTip, vTip]} isRightAngle={result.isPerpendicular} />
        )}
        {sortForDrawing(arrows).map(({ name, tip }) => (
          <LabeledArrow
            key={name}
            name={name}
            origin={origin}
            tip={projectTip(tip)}
            labelAngle={name === 'u' ? labelAngle : -labelAngle}
          />
        ))}
      </G>
    );
  }

  return (
    <Plot
      hasEqualScales
      description={drawing.description}
      height={PLOT_HEIGHT}
      viewport={fitOriginAndTips(tips)}
      renderOverlay={renderArrows}
    />
  );
}
