import type { Scenery } from '../../../types/clip';
import type { Emitter } from '../../../types/sprite';
import { FALLING, FLOWER_COLORS, placeAtSides, TWINKLING, WHITE } from './particles';

export const BLOSSOM_SCENERY: Scenery = {
  label: 'Flowers',
  gradient: ['#0FA39A', '#4FD1AE', '#14A08C'],
  emitters: [
    { ...TWINKLING, colors: WHITE, count: 8 },
    {
      ...FALLING,
      shapeId: 'petal',
      layer: 'back',
      colors: FLOWER_COLORS,
      count: 22,
      width: [0.025, 0.045],
      velocityY: [0.08, 0.14],
      flutter: 0.4,
    },
    ...[
      [0.05, 0.47, 0.13],
      [0.95, 0.42, 0.11],
      [0.93, 0.64, 0.17],
      [0.09, 0.7, 0.15],
      [0.03, 0.88, 0.19],
      [0.98, 0.86, 0.2],
      [0.14, 1, 0.23],
      [0.87, 1, 0.21],
    ].map(([x, y, width], index): Emitter => ({
      shapeId: 'flower',
      layer: y > 0.8 ? 'front' : 'back',
      colors: [FLOWER_COLORS[index % FLOWER_COLORS.length]],
      x,
      y,
      width,
      spin: index % 2 ? 12 : -12,
      frequency: 0.4,
      pulse: 0.04,
      lifetimeMs: 5000,
      parallax: 0.4,
      isRepeating: true,
    })),
    ...placeAtSides({
      ...FALLING,
      shapeId: 'petal',
      layer: 'front',
      colors: FLOWER_COLORS,
      count: 3,
      width: [0.05, 0.07],
      flutter: 0.4,
    }),
  ],
};
