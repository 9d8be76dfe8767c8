import type { Scenery } from '../../../types/clip';
import { DRIFTING, placeAtSides, TWINKLING } from './particles';

export const NEON_SCENERY: Scenery = {
  label: 'Neon',
  gradient: ['#0B0326', '#4B1088', '#FF3D9A'],
  emitters: [
    { ...TWINKLING, colors: ['#7DF3FF', '#FF9BE3'], y: [0.02, 0.5], count: 10 },
    ...placeAtSides({
      ...DRIFTING,
      shapeId: 'confetti',
      layer: 'front',
      colors: ['#2DE2FF', '#FF4FC3'],
      count: 6,
      y: [0.7, 1.05],
      width: [0.008, 0.018],
      velocityY: [-0.14, -0.06],
      isAdditive: true,
    }),
  ],
};
