import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { ISOMETRIC_CAMERA, MAX_ELEVATION, orbitCamera } from '@/math/vector/camera';
import { DURATIONS_MS } from '@/theme/dimensions';

const FULL_TURN = 2 * Math.PI;
const STEP_ANGLE = FULL_TURN / 12;
// Below the touch slop of a scroll view on both platforms, so that the drag activates first.
const MIN_DRAG_DISTANCE = 2;

/** Returns the `camera` shared value, the `dragGesture` that orbits it, and button actions. */
export function useOrbitCamera(frame) {
  const camera = useSharedValue(ISOMETRIC_CAMERA);

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(MIN_DRAG_DISTANCE)
        .onChange(({ changeX, changeY }) => {
          'worklet';
          camera.set(orbitCamera(camera.get(), changeX, changeY, frame));
        }),
    [camera, frame],
  );

  function animateCamera(changes) {
    camera.set(withTiming({ ...camera.get(), ...changes }, { duration: DURATIONS_MS.long }));
  }

  function tiltCamera() {
    const { elevation } = camera.get();
    // One button reaches every tilt: after the view from above, it starts again below the ground.
    const nextElevation =
      elevation < MAX_ELEVATION ? Math.min(elevation + STEP_ANGLE, MAX_ELEVATION) : -STEP_ANGLE;
    animateCamera({ elevation: nextElevation });
  }

  function turnCamera() {
    animateCamera({ azimuth: camera.get().azimuth - STEP_ANGLE });
  }

  function resetCamera() {
    // Whole turns are kept, so that the animation takes the shorter direction.
    const { azimuth, elevation } = ISOMETRIC_CAMERA;
    const turnCount = Math.round((camera.get().azimuth - azimuth) / FULL_TURN);
    animateCamera({ azimuth: azimuth + turnCount * FULL_TURN, elevation });
  }

  return { camera, dragGesture, tiltCamera, turnCamera, resetCamera };
}
