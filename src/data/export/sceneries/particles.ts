import type { Emitter } from '../../../types/sprite';

export const PARTY_COLORS = ['#FFD22E', '#27D7F2', '#FF4F8B', '#6BE675', '#FFFFFF', '#FF8A2B'];
export const GOLD_COLORS = ['#FFD45C', '#FFF0B3', '#F5A623'];
export const HEART_COLORS = ['#FF1F5A', '#FF7BA5', '#FFD9E4'];
export const FLOWER_COLORS = ['#FF6F9C', '#FFC53D', '#FF8E63', '#F7A8E0'];
export const WHITE = ['#FFFFFF'];

/** One lifetime turns the rays by the angle between two of them. */
export const RAYS = {
  shapeId: 'rays',
  layer: 'back',
  x: 0.5,
  width: 2.3,
  spin: 10,
  lifetimeMs: 3000,
  parallax: 0.25,
  isRepeating: true,
} as const;

/** Particles that fade in anywhere in the frame, drift and fade out. */
export const DRIFTING = {
  x: [0, 1],
  entrance: 'fade',
  fadeOutMs: 500,
  lifetimeMs: 4000,
  isRepeating: true,
} as const;

export const FALLING = {
  ...DRIFTING,
  y: [-0.2, 0.6],
  velocityY: [0.14, 0.24],
  angle: [0, 360],
  spin: [-140, 140],
  frequency: [0.4, 0.8],
  sway: 0.02,
  flutter: 0.9,
} as const;

export const TWINKLING = {
  ...DRIFTING,
  shapeId: 'sparkle',
  layer: 'back',
  count: 14,
  y: [0.02, 0.8],
  width: [0.025, 0.06],
  entrance: 'pop',
  entranceMs: 800,
  lifetimeMs: 1600,
} as const;

export const RAIN = {
  ...DRIFTING,
  shapeId: 'streak',
  colors: ['#DCEBFF'],
  x: [0, 1.15],
  y: [-0.2, 0.7],
  angle: 10,
  entranceMs: 80,
  fadeOutMs: 80,
} as const;

export const CLOUD = {
  shapeId: 'cloud',
  layer: 'back',
  frequency: 0.2,
  sway: 0.025,
  lifetimeMs: 5000,
  isRepeating: true,
} as const;

/** Returns a copy of `emitter` at each side of the frame, where it does not cover the face. */
export function placeAtSides(emitter: Omit<Emitter, 'x'>): Emitter[] {
  return [
    { ...emitter, x: [0, 0.15] },
    { ...emitter, x: [0.85, 1] },
  ];
}
