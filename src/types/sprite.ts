export type ShapeId =
  | 'anger'
  | 'balloon'
  | 'beam'
  | 'bolt'
  | 'cloud'
  | 'confetti'
  | 'disc'
  | 'drop'
  | 'flower'
  | 'glow'
  | 'heart'
  | 'heartRing'
  | 'petal'
  | 'rays'
  | 'sparkle'
  | 'speedLines'
  | 'star'
  | 'streak'
  | 'streamer'
  | 'letterZ';

export const ENTRANCES = ['cut', 'fade', 'pop', 'slam', 'wipe'] as const;

export type Entrance = (typeof ENTRANCES)[number];

/**
 * `back` and `front` are behind and in front of the portrait, with lengths in frame widths. `face`
 * is in front and follows the head, with lengths in head units from between the pupils.
 */
export type SpriteLayer = 'back' | 'front' | 'face';

/** Y points down, angles are clockwise degrees, and rates are per second. */
export interface SpriteMotion {
  angle: number;
  opacity: number;
  /** The fraction of a camera move that applies: 0 is fixed in the frame, 1 moves like the portrait. */
  parallax: number;
  startMs: number;
  lifetimeMs: number;
  entranceMs: number;
  fadeOutMs: number;
  velocityX: number;
  velocityY: number;
  /** Exponential decay rate of the velocity. */
  drag: number;
  gravity: number;
  spin: number;
  /** Exponential growth rate of the size. */
  growth: number;
  /** Cycles per second of the four oscillations below, and their phase in cycles. */
  frequency: number;
  phase: number;
  /** Amplitudes: of the horizontal position, the angle, the relative size and the relative height. */
  sway: number;
  swing: number;
  pulse: number;
  flutter: number;
}

/** A constant, or the bounds of a uniform distribution. */
export type RandomValue = number | readonly [number, number];

/** Describes `count` sprites of one shape. */
export interface Emitter extends Partial<Record<keyof SpriteMotion, RandomValue>> {
  shapeId: ShapeId;
  layer: SpriteLayer;
  /** The sprites take these in turn. */
  colors: readonly string[];
  count?: number;
  /** Fractions of the frame's width and height from its top left corner, or head units. */
  x: RandomValue;
  y: RandomValue;
  width: RandomValue;
  /** Adds a velocity of this magnitude. The sprites' directions are spread evenly over a circle. */
  radialSpeed?: RandomValue;
  entrance?: Entrance;
  isAdditive?: boolean;
  /** Each sprite restarts after its lifetime. The starts are spread evenly over one lifetime. */
  isRepeating?: boolean;
}

/** A rectangle of the sprite atlas, in pixels. */
export interface AtlasRegion {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A textured rectangle whose motion is a function of time, which the vertex shader evaluates. */
export interface Sprite extends SpriteMotion {
  region: AtlasRegion;
  layer: SpriteLayer;
  /** The initial centre, from the frame's centre or from between the pupils. */
  x: number;
  y: number;
  /** The height follows from `region`. */
  width: number;
  /** `#RRGGBB`. It replaces the red of a shape, and multiplies the colours of text. */
  color: string;
  isShape: boolean;
  isAdditive: boolean;
  entrance: Entrance;
  /** The duration into which a repeating sprite's lifetime is scaled; 0 plays it once. */
  periodMs: number;
}

/** A drawn line or word. Lengths are in pixels of the frame. */
export interface TextImage {
  region: AtlasRegion;
  /** The width of the text, without the padding that `region` includes. */
  advance: number;
  /** From the centre of the text block to the centre of `region`. */
  offsetY: number;
}

/** The location of each image of a clip in its atlas. */
export interface AtlasLayout {
  /** The atlas has twice this height: premultiplied colours above, and their alpha as grey below. */
  width: number;
  height: number;
  shapes: Partial<Record<ShapeId, AtlasRegion>>;
  headlineLines: TextImage[];
  /** The lines of each of `Clip.captionWords`. A word has several only if it is wider than the frame. */
  captionWords: TextImage[][];
}

/** The images that the media worker rasterises for a clip, since the app has no 2D canvas. */
export interface ClipArtwork<Image> {
  layout: AtlasLayout;
  atlas: Image;
  /** Null for a plain or transparent backdrop. */
  backdrop: Image | null;
}
