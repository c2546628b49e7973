import { useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';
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

/** Copies the shared value `movedViewport` to React state each time that it has moved far. */
function useThrottledViewport(movedViewport) {
  const [viewport, setViewport] = useState(null);
  const lastSentViewport = useSharedValue(null);

  useAnimatedReaction(
    () => movedViewport.get(),
    (current) => {
      const lastSent = lastSentViewport.get();
      const hasChanged =
        current && lastSent ? needsResampling(current, lastSent) : current !== lastSent;
      if (!hasChanged) return;
      lastSentViewport.set(current);
      scheduleOnRN(setViewport, current);
    },
  );
  return viewport;
}

/**
 * Returns:
 * - `homeViewport`: the requested viewport, with an identity that changes only with its bounds
 * - `camera`: the plot's `size` and two shared values. Gestures set `movedViewport`, which is null
 *   until then and after `resetKey` changes. Every shape follows `liveViewport`.
 * - `region`: the `{ viewport, size }` to sample. It changes only when the view has moved far.
 */
export function usePlotCamera(viewport, { width, height }, { isInteractive, resetKey }) {
  const { xMin, xMax, yMin, yMax } = viewport;
  const homeViewport = useMemo(() => ({ xMin, xMax, yMin, yMax }), [xMin, xMax, yMin, yMax]);
  const movedViewport = useSharedValue(null);
  const liveViewport = useDerivedValue(() => movedViewport.get() ?? homeViewport);
  useEffect(() => movedViewport.set(null), [movedViewport, resetKey]);

  const sampledViewport = useThrottledViewport(movedViewport) ?? homeViewport;
  const region = useMemo(() => {
    const factor = isInteractive ? INTERACTIVE_REGION_FACTOR : STATIC_REGION_FACTOR;
    const size = { width: factor * width, height: factor * height };
    return { viewport: scaleViewport(sampledViewport, factor), size };
  }, [sampledViewport, width, height, isInteractive]);

  const camera = useMemo(
    () => ({ liveViewport, movedViewport, size: { width, height } }),
    [liveViewport, movedViewport, width, height],
  );
  return { homeViewport, camera, region };
}
