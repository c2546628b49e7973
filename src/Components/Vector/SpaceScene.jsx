import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { ARROW_COLORS, getArrowPathProps, sortForDrawing } from '@/Components/Vector/arrowStyles';
import { SceneArrow, SceneLabel, SceneSegments } from '@/Components/Vector/SceneShapes';
import { useColors } from '@/hooks/useColors';
import { ARROW_LABELS } from '@/tools/vector/describeDrawing';

const ORIGIN = [0, 0, 0];
const AXES = [
  { name: 'x', from: ORIGIN, to: [1, 0, 0] },
  { name: 'y', from: ORIGIN, to: [0, 1, 0] },
  { name: 'z', from: ORIGIN, to: [0, 0, 1] },
];
// Shorter than an axis, so that the label of an arrow along an axis clears the axis's label.
const MAX_ARROW_LENGTH = 0.84;
const GRID_EXTENT = 0.84;
const GRID_CELL_COUNT = 6;
const GRID_SEGMENTS = Array.from({ length: GRID_CELL_COUNT + 1 }, (_, index) => {
  const offset = GRID_EXTENT * ((2 * index) / GRID_CELL_COUNT - 1);
  return [
    { from: [offset, -GRID_EXTENT, 0], to: [offset, GRID_EXTENT, 0] },
    { from: [-GRID_EXTENT, offset, 0], to: [GRID_EXTENT, offset, 0] },
  ];
}).flat();

const LABEL_OFFSET_ANGLES = { u: -Math.PI / 3, v: Math.PI / 3, crossProduct: Math.PI / 2.5 };
const GRID_PROPS = { testID: 'vector-grid', strokeWidth: 1, strokeOpacity: 0.7 };
const AXIS_PROPS = { testID: 'vector-axes', strokeWidth: 1.5, strokeLinecap: 'round' };
const DROP_LINE_PROPS = { strokeWidth: 1.25, strokeDasharray: [3, 4], strokeOpacity: 0.7 };

function fitArrows(arrows) {
  const maxLength = Math.max(1, ...arrows.map(({ tip }) => Math.hypot(...tip)));
  return arrows.map(({ name, tip }) => ({
    name,
    tip: tip.map((coordinate) => (coordinate * MAX_ARROW_LENGTH) / maxLength),
  }));
}

/** From the tip straight down to the ground, and from there to the origin. */
function getDropSegments(tip) {
  const groundPoint = [tip[0], tip[1], 0];
  return [
    { from: tip, to: groundPoint },
    { from: groundPoint, to: ORIGIN },
  ];
}

/** The ground grid, the axes and the `arrows`, as `camera` sees them. */
export function SpaceScene({ arrows, camera, frame, size }) {
  const colors = useColors();
  const fittedArrows = fitArrows(sortForDrawing(arrows));
  const view = { camera, frame };
  const getArrowColor = (name) => colors.series[ARROW_COLORS[name]];

  return (
    <View aria-hidden style={styles.scene}>
      <Svg {...size}>
        <SceneSegments {...view} {...GRID_PROPS} segments={GRID_SEGMENTS} stroke={colors.border} />
        <SceneSegments {...view} {...AXIS_PROPS} segments={AXES} stroke={colors.inputBorder} />
        {fittedArrows.map(({ name, tip }) => (
          <SceneSegments
            key={name}
            {...view}
            {...DROP_LINE_PROPS}
            segments={getDropSegments(tip)}
            stroke={getArrowColor(name)}
          />
        ))}
        {fittedArrows.map(({ name, tip }) => (
          <SceneArrow key={name} {...view} tip={tip} {...getArrowPathProps(name, colors)} />
        ))}
      </Svg>
      {AXES.map(({ name, to }) => (
        <SceneLabel key={name} {...view} tip={to} text={name} color={colors.textSecondary} />
      ))}
      {fittedArrows.map(({ name, tip }) => (
        <SceneLabel
          key={name}
          {...view}
          tip={tip}
          text={ARROW_LABELS[name]}
          color={getArrowColor(name)}
          offsetAngle={LABEL_OFFSET_ANGLES[name]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { pointerEvents: 'none' },
});
