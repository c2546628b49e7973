import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/Components/Controls/AppText';
import { Card } from '@/Components/Controls/Card';
import { Chip } from '@/Components/Controls/Chip';
import { ChipRow } from '@/Components/Controls/ChipRow';
import { Icon } from '@/Components/Controls/Icon';
import { SpaceScene } from '@/Components/Vector/SpaceScene';
import { useOrbitCamera } from '@/Components/Vector/useOrbitCamera';
import { useContentWidth } from '@/hooks/useContentWidth';
import { BORDER_WIDTHS, SPACING } from '@/theme/dimensions';

const MAX_SCENE_HEIGHT = 310;
const SCENE_MARGIN = SPACING.xs;

/** The 3D view of the vectors. A drag rotates it, and so do its buttons. */
export function SpacePlot({ drawing }) {
  const width = useContentWidth() - 2 * BORDER_WIDTHS.outline;
  const height = Math.min(MAX_SCENE_HEIGHT, width - SPACING.xxl);
  const frame = useMemo(
    () => ({ center: { x: width / 2, y: height / 2 }, radius: height / 2 - SCENE_MARGIN }),
    [width, height],
  );
  const { camera, dragGesture, turnCamera, tiltCamera, resetCamera } = useOrbitCamera(frame);
  const size = { width, height };

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={drawing.description}
          style={size}
        >
          <SpaceScene arrows={drawing.arrows} camera={camera} frame={frame} size={size} />
        </View>
      </GestureDetector>
      <View style={styles.footer}>
        <View style={styles.hint}>
          <Icon name="move" size="small" color="textSecondary" />
          <AppText variant="caption" color="textSecondary">
            Drag to rotate
          </AppText>
        </View>
        <ChipRow>
          <Chip label="Turn" aria-label="Turn the view" onPress={turnCamera} />
          <Chip label="Tilt" aria-label="Tilt the view" onPress={tiltCamera} />
          <Chip label="Reset" aria-label="Reset the view" onPress={resetCamera} />
        </ChipRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
