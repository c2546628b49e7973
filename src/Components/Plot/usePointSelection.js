import { useMemo, useRef, useState } from 'react';

import { useHaptics } from '@/hooks/useHaptics';
import { findNearestCurve, findNearestPoint, findTracePoint } from '@/math/plotting/hitTesting';
import { SIZES } from '@/theme/dimensions';

const TAP_RADIUS = SIZES.touchTarget / 2;

/** Returns the tapped or traced `selectedPoint`, and the `handlers` for usePlotGesture. */
export function usePointSelection({ liveViewport, size }, curves, points) {
  const haptics = useHaptics();
  const [selection, setSelection] = useState(null);
  const tracedCurveRef = useRef(null);

  const handlers = useMemo(() => {
    function selectPoint(touch) {
      const point = findNearestPoint(points, touch, TAP_RADIUS, liveViewport.get(), size);
      if (point) haptics.playImpact();
      setSelection({ point, curves });
    }

    function moveTrace(touch) {
      if (!tracedCurveRef.current) return;
      const viewport = liveViewport.get();
      const point = findTracePoint(tracedCurveRef.current, points, touch, viewport, size);
      setSelection({ point, curves });
    }

    function startTrace(touch) {
      tracedCurveRef.current = findNearestCurve(curves, touch, liveViewport.get(), size);
      haptics.playImpact();
      moveTrace(touch);
    }

    return { selectPoint, startTrace, moveTrace };
  }, [liveViewport, size, curves, points, haptics]);

  // A selected point need not lie on the curves that replace its own.
  return { selectedPoint: selection?.curves === curves ? selection.point : null, handlers };
}
