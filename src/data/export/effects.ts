import type { Emitter } from '../../types/sprite';
import { HEART_COLORS } from './sceneries/particles';

const SIDES = [-1, 1];

/** Confetti and streamers, fired inwards from both lower corners. */
export function createConfettiCannons(startMs: number, colors: readonly string[]): Emitter[] {
  return SIDES.flatMap((side): Emitter[] => {
    const cannon = {
      colors,
      x: 0.5 + 0.52 * side,
      y: 0.85,
      startMs: [startMs - 60, startMs + 60],
      lifetimeMs: [1300, 2200],
      fadeOutMs: 400,
      velocityY: [-3.6, -1],
      drag: 3.6,
      gravity: 1.3,
      angle: [0, 360],
      spin: [-400, 400],
      frequency: [0.7, 1.4],
      sway: 0.012,
    } as const;
    return [
      {
        ...cannon,
        shapeId: 'confetti',
        layer: 'back',
        count: 40,
        width: [0.014, 0.022],
        velocityX: [0, -2.2 * side],
        flutter: 0.9,
      },
      {
        ...cannon,
        shapeId: 'confetti',
        layer: 'front',
        count: 22,
        width: [0.02, 0.032],
        velocityX: [0, -1.2 * side],
        flutter: 0.9,
      },
      {
        ...cannon,
        shapeId: 'streamer',
        layer: 'front',
        count: 5,
        width: [0.035, 0.05],
        velocityX: [0, -1.1 * side],
      },
    ];
  });
}

/** A flash and three rings of sparks. */
export function createFirework(startMs: number, x: number, y: number, color: string): Emitter[] {
  const burst = { layer: 'back', colors: [color], x, y, startMs } as const;
  return [
    { ...burst, shapeId: 'glow', width: 0.6, lifetimeMs: 400, fadeOutMs: 400, isAdditive: true },
    ...[0.95, 0.68, 0.38].map((speed): Emitter => ({
      ...burst,
      shapeId: 'sparkle',
      count: Math.round(28 * speed),
      width: [0.03, 0.06],
      radialSpeed: [0.8 * speed, speed],
      drag: 4,
      gravity: 0.22,
      growth: -0.7,
      frequency: 5,
      pulse: 0.25,
      lifetimeMs: [900, 1500],
      fadeOutMs: 600,
    })),
  ];
}

/** Shapes that fly outwards from behind the head. */
export function createBurst(
  startMs: number,
  shapeId: Emitter['shapeId'],
  colors: readonly string[],
): Emitter {
  return {
    shapeId,
    layer: 'back',
    colors,
    count: 22,
    x: 0.5,
    y: 0.54,
    width: [0.05, 0.12],
    startMs,
    radialSpeed: [1.2, 2.2],
    drag: 4,
    gravity: 0.25,
    spin: [-120, 120],
    entrance: 'pop',
    lifetimeMs: [1500, 2100],
    fadeOutMs: 400,
  };
}

export const BLUSH: Emitter[] = SIDES.map((side) => ({
  shapeId: 'glow',
  layer: 'face',
  colors: ['#FF3D6E'],
  x: 0.42 * side,
  y: 0.4,
  width: 0.62,
  opacity: 0.28,
  entrance: 'fade',
  entranceMs: 700,
}));

/** Tears that run down both cheeks. */
export function createTears(startMs: number, count: number): Emitter[] {
  return Array.from({ length: count }, (_, index) => ({
    shapeId: 'drop',
    layer: 'face',
    colors: ['#4DB8FF'],
    x: 0.38 * SIDES[index % 2],
    y: 0.17,
    width: 0.13,
    opacity: 0.92,
    startMs: startMs + 190 * index,
    entrance: 'pop',
    velocityX: 0.07 * SIDES[index % 2],
    gravity: 2,
    lifetimeMs: 900,
    fadeOutMs: 200,
  }));
}

/** Hearts that fly from the lips towards the viewer. */
export function createKissHearts(startMs: number): Emitter[] {
  return [1.5, -1.7, 1.1, -1.2, 1.9].map((velocityX, index) => ({
    shapeId: 'heart',
    layer: 'face',
    colors: [HEART_COLORS[index % 2]],
    x: 0,
    y: 0.68,
    width: 0.3,
    startMs: startMs + 90 * index,
    entrance: 'pop',
    velocityX: 1.6 * velocityX,
    velocityY: 0.9 - 0.4 * index,
    drag: 1.6,
    gravity: -0.8,
    growth: 0.75,
    angle: 10 * velocityX,
    frequency: 1.5,
    swing: 10,
    lifetimeMs: 1500,
    fadeOutMs: 350,
  }));
}

/** A brief glint at a point of the face. */
export function createGlint(startMs: number, x: number, y: number): Emitter {
  return {
    shapeId: 'sparkle',
    layer: 'face',
    colors: ['#FFFFFF'],
    x,
    y,
    width: 0.6,
    startMs,
    entrance: 'pop',
    spin: 140,
    lifetimeMs: 650,
    fadeOutMs: 250,
  };
}
