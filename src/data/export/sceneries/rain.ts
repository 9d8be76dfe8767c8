import type { Scenery } from '../../../types/clip';
import { CLOUD, RAIN } from './particles';

export const RAIN_SCENERY: Scenery = {
  label: 'Rain',
  gradient: ['#1E2B4D', '#4A6492', '#5C77A3'],
  emitters: [
    {
      ...RAIN,
      layer: 'back',
      count: 70,
      width: [0.004, 0.007],
      opacity: [0.3, 0.7],
      velocityX: -0.2,
      velocityY: 1.15,
      lifetimeMs: 650,
    },
    {
      ...CLOUD,
      colors: ['#52688F'],
      count: 5,
      x: [-0.1, 1.1],
      y: [0.04, 0.06],
      angle: 180,
      width: [0.65, 0.85],
    },
    {
      ...CLOUD,
      colors: ['#2A3A5E'],
      count: 5,
      x: [-0.1, 1.1],
      y: [-0.03, 0],
      angle: 180,
      width: [0.5, 0.65],
      parallax: 0.55,
    },
    {
      ...RAIN,
      layer: 'front',
      count: 12,
      width: [0.009, 0.012],
      opacity: 0.4,
      velocityX: -0.35,
      velocityY: 2,
      lifetimeMs: 500,
    },
  ],
};
