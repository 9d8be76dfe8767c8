import type { Scenery } from '../../../types/clip';
import { DRIFTING, FALLING, PARTY_COLORS, placeAtSides, RAYS, WHITE } from './particles';

export const PARTY_SCENERY: Scenery = {
  label: 'Party',
  gradient: ['#6A1FE0', '#D629B0', '#FF4D7E'],
  emitters: [
    { ...RAYS, colors: WHITE, y: 0.56, opacity: 0.24 },
    {
      ...DRIFTING,
      shapeId: 'balloon',
      layer: 'back',
      colors: PARTY_COLORS,
      count: 9,
      y: [0.65, 1.05],
      width: [0.11, 0.19],
      velocityY: [-0.17, -0.11],
      lifetimeMs: 5000,
      entrance: 'pop',
      entranceMs: 900,
      fadeOutMs: 250,
      frequency: 0.35,
      sway: 0.015,
      swing: 7,
    },
    {
      ...FALLING,
      shapeId: 'confetti',
      layer: 'back',
      colors: PARTY_COLORS,
      count: 44,
      width: [0.012, 0.02],
    },
    ...placeAtSides({
      ...FALLING,
      shapeId: 'streamer',
      layer: 'front',
      colors: PARTY_COLORS,
      count: 3,
      width: [0.035, 0.05],
      flutter: 0.15,
    }),
  ],
};
