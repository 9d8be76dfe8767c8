import type { Scenery } from '../../../types/clip';
import type { Emitter } from '../../../types/sprite';
import { DRIFTING, FALLING, GOLD_COLORS, placeAtSides, TWINKLING } from './particles';

export const GALA_SCENERY: Scenery = {
  label: 'Spotlights',
  gradient: ['#090A2E', '#1F1568', '#3B1A7A'],
  emitters: [
    ...[-24, -9, 9, 24].map((angle, index): Emitter => ({
      shapeId: 'beam',
      layer: 'back',
      colors: [index % 3 ? '#8FA8FF' : '#FFD98A'],
      x: 0.5 + Math.sign(angle) * (index % 3 ? 0.42 : 0.1),
      y: 1.05,
      width: 0.7,
      angle,
      opacity: 0.4,
      frequency: 0.25,
      phase: index / 4,
      swing: 15,
      lifetimeMs: 4000,
      isAdditive: true,
      isRepeating: true,
    })),
    {
      ...DRIFTING,
      shapeId: 'disc',
      layer: 'back',
      colors: GOLD_COLORS,
      count: 18,
      y: [0.3, 1],
      width: [0.03, 0.11],
      opacity: [0.12, 0.35],
      velocityY: [-0.05, -0.02],
      entranceMs: 1200,
      fadeOutMs: 1200,
      isAdditive: true,
    },
    { ...TWINKLING, colors: GOLD_COLORS },
    ...placeAtSides({
      ...FALLING,
      shapeId: 'confetti',
      layer: 'front',
      colors: GOLD_COLORS,
      count: 8,
      width: [0.016, 0.028],
    }),
  ],
};
