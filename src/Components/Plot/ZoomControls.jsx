import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { withTiming } from 'react-native-reanimated';

import { IconButton } from '@/Components/Controls/IconButton';
import { zoomViewport } from '@/math/plotting/viewport';
import { DURATIONS_MS, SPACING } from '@/theme/dimensions';

const ZOOM_STEP = 2;
const TIMING = { duration: DURATIONS_MS.long };

/** The buttons that do what a pinch does, for one hand or a screen reader. */
export const ZoomControls = memo(function ZoomControls({ camera, homeViewport }) {
  const { liveViewport, movedViewport, size } = camera;

  function zoomView(scale) {
    const viewport = liveViewport.get();
    const center = { x: size.width / 2, y: size.height / 2 };
    movedViewport.set(viewport);
    movedViewport.set(withTiming(zoomViewport(viewport, size, scale, center), TIMING));
  }

  function recenterView() {
    movedViewport.set(liveViewport.get());
    movedViewport.set(
      withTiming(homeViewport, TIMING, (isFinished) => {
        'worklet';
        if (isFinished) movedViewport.set(null);
      }),
    );
  }

  return (
    <View style={styles.row}>
      <IconButton icon="crosshair" label="Recenter" onPress={recenterView} style={styles.first} />
      <IconButton icon="minus" label="Zoom out" onPress={() => zoomView(1 / ZOOM_STEP)} />
      <IconButton icon="plus" label="Zoom in" onPress={() => zoomView(ZOOM_STEP)} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    left: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.xs + SPACING.xxs,
    pointerEvents: 'box-none',
  },
  first: { marginRight: 'auto' },
});
