import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { panViewport, zoomViewport } from '@/math/plotting/viewport';

/** Below the touch slop of a scroll view (8 on Android, 10 on iOS), so that the plot wins a drag. */
const MIN_DRAG_DISTANCE = 6;
const MAX_TAP_DISTANCE = 10;
const TRACE_DELAY_MS = 300;

/** Drag and pinch. Their callbacks are worklets, and touch only shared values. */
function useCameraGesture({ liveViewport, movedViewport, size }) {
  const pinchFocus = useSharedValue({ x: 0, y: 0 });

  return useMemo(() => {
    // liveViewport catches up once a frame, and a drag and a pinch can both report within one.
    const getViewport = () => {
      'worklet';
      return movedViewport.get() ?? liveViewport.get();
    };
    const drag = Gesture.Pan()
      .withTestId('plot-drag')
      .minDistance(MIN_DRAG_DISTANCE)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        'worklet';
        movedViewport.set(panViewport(getViewport(), size, changeX, changeY));
      });
    const pinch = Gesture.Pinch()
      // The event's own focal point is relative to the view on a phone, but to the page on the web.
      .onTouchesMove(({ allTouches }) => {
        'worklet';
        if (allTouches.length < 2) return;
        const x = (allTouches[0].x + allTouches[1].x) / 2;
        const y = (allTouches[0].y + allTouches[1].y) / 2;
        pinchFocus.set({ x, y });
      })
      .onChange(({ scaleChange }) => {
        'worklet';
        if (!Number.isFinite(scaleChange)) return;
        movedViewport.set(zoomViewport(getViewport(), size, scaleChange, pinchFocus.get()));
      });
    return Gesture.Simultaneous(drag, pinch);
  }, [liveViewport, movedViewport, size, pinchFocus]);
}

/** Returns the gesture of a plot. The three callbacks get an `{ x, y }` on the JavaScript thread. */
export function usePlotGesture(camera, isInteractive, { selectPoint, startTrace, moveTrace }) {
  const cameraGesture = useCameraGesture(camera);

  return useMemo(() => {
    const tap = Gesture.Tap()
      .withTestId('plot-tap')
      .runOnJS(true)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(selectPoint);
    if (!isInteractive) return tap;

    const trace = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activateAfterLongPress(TRACE_DELAY_MS)
      .onStart(startTrace)
      .onUpdate(moveTrace);
    return Gesture.Race(cameraGesture, trace, tap);
  }, [cameraGesture, isInteractive, selectPoint, startTrace, moveTrace]);
}
