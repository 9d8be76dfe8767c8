import type { Scenery } from '../../../types/clip';
import { CLOUD, DRIFTING, placeAtSides, RAYS, WHITE } from './particles';

export const SUNRISE_SCENERY: Scenery = {
  label: 'Sunrise',
  gradient: ['#2F9BF0', '#FFC28A', '#FF8A4C'],
  emitters: [
    { ...RAYS, colors: ['#FFF6C9'], y: 0.58, opacity: 0.32 },
    { ...CLOUD, colors: WHITE, x: 0.08, y: 0.38, width: 0.3 },
    { ...CLOUD, colors: WHITE, x: 0.93, y: 0.5, width: 0.26 },
    { ...CLOUD, colors: WHITE, x: 0.82, y: 0.05, width: 0.34, opacity: 0.85 },
    { ...CLOUD, colors: WHITE, x: 0.16, y: 0.08, width: 0.2, opacity: 0.7 },
    ...placeAtSides({
      ...DRIFTING,
      shapeId: 'glow',
      layer: 'front',
      colors: ['#FFE9A0'],
      count: 6,
      y: [0.5, 1],
      width: [0.03, 0.08],
      velocityY: [-0.05, -0.02],
      frequency: 0.3,
      sway: 0.02,
      isAdditive: true,
    }),
  ],
};
