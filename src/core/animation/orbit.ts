import type { ViewMode } from '../../types/appearance';
import type { OrbitView } from '../../types/head';
import { clamp } from '../math';

export const FRONT_VIEW: OrbitView = { yaw: 0, pitch: 0, zoom: 1 };

/** Angles are in degrees. In Photo view the orbit turns the head, and the framing does the zooming. */
export const ORBIT_LIMITS = {
  '3d': { maxYaw: 80, maxPitch: 40, angleGain: 1, minZoom: 0.6, maxZoom: 2 },
  photo: { maxYaw: 12, maxPitch: 8, angleGain: 0.3, minZoom: 1, maxZoom: 1 },
};

/** `yaw` and `pitch` are added, in degrees; `zoom` is a factor. */
export type OrbitChange = Partial<OrbitView>;

/** Returns `view` after `change`, clamped to the orbit and zoom limits. */
export function applyOrbitChange(
  view: OrbitView,
  { yaw = 0, pitch = 0, zoom = 1 }: OrbitChange,
  viewMode: ViewMode = '3d',
): OrbitView {
  const { maxYaw, maxPitch, angleGain, minZoom, maxZoom } = ORBIT_LIMITS[viewMode];
  return {
    yaw: clamp(view.yaw + angleGain * yaw, -maxYaw, maxYaw),
    pitch: clamp(view.pitch + angleGain * pitch, -maxPitch, maxPitch),
    zoom: clamp(view.zoom * zoom, minZoom, maxZoom),
  };
}
