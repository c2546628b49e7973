// An orthographic camera that orbits the origin with the z-axis up. A camera is
// `{ azimuth, elevation }` in radians, and a frame is `{ center, radius }` in points.
import { clampValue } from '../plotting/viewport.js';

/** Looks from (1, 1, 1), so that x points down and left, y down and right, and z up. */
export const ISOMETRIC_CAMERA = { azimuth: Math.PI / 4, elevation: Math.atan(Math.SQRT1_2) };
export const MAX_ELEVATION = Math.PI / 2;

/** Returns the screen position of `point`. A length of 1 is `frame.radius` points. */
export function projectPoint(point, { azimuth, elevation }, { center, radius }) {
  'worklet';
  const right = point[1] * Math.cos(azimuth) - point[0] * Math.sin(azimuth);
  const forward = point[0] * Math.cos(azimuth) + point[1] * Math.sin(azimuth);
  const up = point[2] * Math.cos(elevation) - forward * Math.sin(elevation);
  return { x: center.x + right * radius, y: center.y - up * radius };
}

/** Orbits so that the near side of the scene follows a drag of `offsetX`, `offsetY` points. */
export function orbitCamera({ azimuth, elevation }, offsetX, offsetY, { radius }) {
  'worklet';
  return {
    azimuth: azimuth - offsetX / radius,
    elevation: clampValue(elevation + offsetY / radius, -MAX_ELEVATION, MAX_ELEVATION),
  };
}
