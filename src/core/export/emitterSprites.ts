import { SCENERIES } from '../../data/export/sceneries';
import type { Clip, OutputFormat } from '../../types/clip';
import type { AtlasLayout, Emitter, RandomValue, Sprite, SpriteMotion } from '../../types/sprite';
import { hashToUnit } from '../animation/curves';
import { lerp } from '../math';

/** No movement, for longer than any clip lasts. */
const STATIC_MOTION: SpriteMotion = {
  angle: 0,
  opacity: 1,
  parallax: 0,
  startMs: 0,
  lifetimeMs: 600_000,
  entranceMs: 400,
  fadeOutMs: 0,
  velocityX: 0,
  velocityY: 0,
  drag: 0,
  gravity: 0,
  spin: 0,
  growth: 0,
  frequency: 0,
  phase: 0,
  sway: 0,
  swing: 0,
  pulse: 0,
  flutter: 0,
};

/** An untinted image at the centre of the frame. */
export const STATIC_SPRITE: Omit<Sprite, 'region' | 'width'> = {
  ...STATIC_MOTION,
  layer: 'front',
  x: 0,
  y: 0,
  color: '#FFFFFF',
  isShape: false,
  isAdditive: false,
  entrance: 'cut',
  periodMs: 0,
};

const DEFAULT_PARALLAX = { back: 0.4, front: 1.2, face: 0 };
/** Successive multiples of this ratio, modulo 1, cover an interval without clusters. */
const GOLDEN_RATIO = 0.618034;

/** Returns the emitters of the clip's scenery, then its own. */
export function listEmitters({
  backdrop,
  emitters,
}: Pick<Clip, 'backdrop' | 'emitters'>): Emitter[] {
  return [
    ...(backdrop.kind === 'scenery' ? SCENERIES[backdrop.sceneryId].emitters : []),
    ...emitters,
  ];
}

function sampleValue(value: RandomValue, ratio: number): number {
  return typeof value === 'number' ? value : lerp(value[0], value[1], ratio);
}

/** Expands the emitters of `clip`. The result depends on the arguments alone. */
export function createEmitterSprites(
  clip: Clip,
  atlas: AtlasLayout,
  format: OutputFormat,
): Sprite[] {
  return listEmitters(clip).flatMap((emitter, emitterIndex) => {
    const { shapeId, layer, colors, count = 1, isRepeating } = emitter;
    const region = atlas.shapes[shapeId];
    if (!region) throw new RangeError(`the atlas has no shapeId=${shapeId}`);
    const ranges = {
      ...STATIC_MOTION,
      parallax: DEFAULT_PARALLAX[layer],
      phase: [0, 1] as const,
      ...emitter,
    };

    return Array.from({ length: count }, (_, index): Sprite => {
      let sampleIndex = 0;
      const sampleRandom = (value: RandomValue): number =>
        sampleValue(value, hashToUnit(1000 * emitterIndex + index, sampleIndex++));
      const motion = { ...STATIC_MOTION };
      for (const key of Object.keys(motion) as (keyof SpriteMotion)[]) {
        motion[key] = sampleRandom(ranges[key]);
      }
      const radialSpeed = sampleRandom(emitter.radialSpeed ?? 0);
      motion.velocityX += radialSpeed * Math.cos((2 * Math.PI * index) / count);
      motion.velocityY += radialSpeed * Math.sin((2 * Math.PI * index) / count);

      // A whole number of periods fits the clip, so that it loops without a jump.
      const periodCount = Math.max(1, Math.round(clip.durationMs / motion.lifetimeMs));
      const periodMs = isRepeating ? clip.durationMs / periodCount : 0;
      motion.startMs += (periodMs * index) / count;

      const x = sampleValue(emitter.x, (GOLDEN_RATIO * (index + emitterIndex)) % 1);
      const y = sampleRandom(emitter.y);
      return {
        ...motion,
        region,
        layer,
        x: layer === 'face' ? x : x - 0.5,
        y: layer === 'face' ? y : ((y - 0.5) * format.height) / format.width,
        width: sampleRandom(emitter.width),
        color: colors[index % colors.length],
        isShape: true,
        isAdditive: emitter.isAdditive ?? false,
        entrance: emitter.entrance ?? 'cut',
        periodMs,
      };
    });
  });
}
