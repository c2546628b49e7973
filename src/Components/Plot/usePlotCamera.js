import { useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { scaleViewport } from '@/math/plotting/viewport';

/** An interactive plot is sampled one screen past each edge, so that a drag uncovers no blank. */
const INTERACTIVE_REGION_FACTOR = 3;
const STATIC_REGION_FACTOR = 1.1;
/** The pan, as a fraction of the view, and the zoom factor after which the plot is resampled. */
const RESAMPLE_PAN_FRACTION = 0.3;
const RESAMPLE_ZOOM_FACTOR = 1.2;

function needsResampling(live, sampled) {
  'worklet';
  const zoomFactor = (live.xMax - live.xMin) / (sampled.xMax - sampled.xMin);
  const panFraction = Math.max(
    Math.abs(live.xMin - sampled.xMin) / (sampled.xMax - sampled.xMin),
    Math.abs(live.yMin - sampled.yMin) / (sampled.yMax - sampled.yMin),
  );
  return (
    panFraction > RESAMPLE_PAN_FRACTION ||
    Math.max(zoomFactor, 1 / zoomFactor) > RESAMPLE_ZOOM_FACTOR
  );
}

/**
 * Returns:
 * - `camera`: the plot's `size`, and the shared value `liveViewport` that every shape follows
 * - `region`: the `{ viewport, size }` to sample, which React updates only now and then
 */
export function usePlotCamera({ xMin, xMax, yMin, yMax }, { width, height }, isInteractive) {
  const homeViewport = useMemo(() => ({ xMin, xMax, yMin, yMax }), [xMin, xMax, yMin, yMax]);
  const liveViewport = useSharedValue(homeViewport);
  const [movedViewport, setMovedViewport] = useState(null);
  const sampledViewport = movedViewport ?? homeViewport;

  useEffect(() => liveViewport.set(homeViewport), [liveViewport, homeViewport]);
  useAnimatedReaction(
    () => isInteractive && needsResampling(liveViewport.get(), sampledViewport),
    (isNeeded, wasNeeded) => {
      if (isNeeded && !wasNeeded) scheduleOnRN(setMovedViewport, liveViewport.get());
    },
  );

  const camera = useMemo(
    () => ({ liveViewport, size: { width, height } }),
    [liveViewport, width, height],
  );
  const region = useMemo(() => {
    const factor = isInteractive ? INTERACTIVE_REGION_FACTOR : STATIC_REGION_FACTOR;
    const size = { width: factor * width, height: factor * height };
    return { viewport: scaleViewport(sampledViewport, factor), size };
  }, [sampledViewport, width, height, isInteractive]);
  return { camera, region };
}
