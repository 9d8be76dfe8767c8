import type { OrbitView } from '../../types/head';
import { clamp } from '../math';

export const FRONT_VIEW: OrbitView = { yaw: 0, pitch: 0, zoom: 1 };

const MAX_YAW = 80;
const MAX_PITCH = 40;
const ZOOM_RANGE = { min: 0.6, max: 2 };

/** `yaw` and `pitch` are added, in degrees; `zoom` is a factor. */
export type OrbitChange = Partial<OrbitView>;

/** Returns `view` after `change`, clamped to the orbit and zoom limits. */
export function applyOrbitChange(
  view: OrbitView,
  { yaw = 0, pitch = 0, zoom = 1 }: OrbitChange,
): OrbitView {
  return {
    yaw: clamp(view.yaw + yaw, -MAX_YAW, MAX_YAW),
    pitch: clamp(view.pitch + pitch, -MAX_PITCH, MAX_PITCH),
    zoom: clamp(view.zoom * zoom, ZOOM_RANGE.min, ZOOM_RANGE.max),
  };
}
