import type { Scenery } from '../../../types/clip';
import type { Emitter } from '../../../types/sprite';
import { DRIFTING, placeAtSides } from './particles';

export const DRAMA_SCENERY: Scenery = {
  label: 'Theatre',
  gradient: ['#6E0812', '#B3121F', '#4A050C'],
  emitters: [
    ...[-1, 1].map((side): Emitter => ({
      shapeId: 'beam',
      layer: 'back',
      colors: ['#FFB48A'],
      x: 0.5 + 0.5 * side,
      y: -0.05,
      width: 0.6,
      angle: 180 + 27 * side,
      opacity: 0.3,
      frequency: 0.2,
      swing: 4,
      lifetimeMs: 5000,
      isAdditive: true,
      isRepeating: true,
    })),
    {
      ...DRIFTING,
      shapeId: 'glow',
      layer: 'back',
      colors: ['#FF8A3D', '#FFC46B'],
      count: 30,
      y: [0.3, 1.1],
      width: [0.012, 0.035],
      velocityY: [-0.16, -0.06],
      frequency: [0.3, 0.7],
      sway: 0.02,
      isAdditive: true,
    },
    ...placeAtSides({
      ...DRIFTING,
      shapeId: 'glow',
      layer: 'front',
      colors: ['#FF7A2E'],
      count: 4,
      y: [0.7, 1.1],
      width: [0.05, 0.09],
      velocityY: -0.2,
      frequency: 0.4,
      sway: 0.03,
      isAdditive: true,
    }),
  ],
};
