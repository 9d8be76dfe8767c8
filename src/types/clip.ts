import type { Keyframe, Timeline } from './animation';
import type { HeadAppearance } from './appearance';
import type { Base64 } from './binary';
import type { SpeechAudio, TimedWord } from './speech';
import type { Emitter, Entrance } from './sprite';

export type ClipShape = 'square' | 'story';

/** Pixels, and frames per second. A still image has `frameRate` 0. */
export interface OutputFormat {
  width: number;
  height: number;
  frameRate: number;
}

export type GreetingId =
  'birthday' | 'congratulations' | 'love' | 'thanks' | 'sorry' | 'morning' | 'dramatic' | 'deal';

export type SceneryId =
  'party' | 'gala' | 'hearts' | 'blossom' | 'rain' | 'sunrise' | 'drama' | 'neon';

/** A designed backdrop. The worker paints its static part; `emitters` are its moving parts. */
export interface Scenery {
  label: string;
  /** The colours behind the scenery's painting, top first. */
  gradient: readonly [string, string, ...string[]];
  emitters: readonly Emitter[];
}

export type Backdrop =
  | { kind: 'transparent' }
  | { kind: 'color'; color: string }
  | { kind: 'scenery'; sceneryId: SceneryId }
  /** `data` is a JPEG or PNG file, which is cropped to cover the frame. */
  | { kind: 'picture'; data: Base64 };

export interface CameraState {
  /** Orbit about the portrait in degrees, with the signs of `OrbitView`. */
  yaw: number;
  pitch: number;
  /** Magnification about the face, at least 1. */
  zoom: number;
  /** Clockwise rotation of the image about the face, in degrees. */
  roll: number;
  /** Downward displacement of the portrait alone, in frame heights. */
  offsetY: number;
  /** Amplitude of a random displacement, in frame widths. */
  shake: number;
}

/** An omitted field has its value in the front view. `easing` applies to the approach. */
export type CameraKeyframe = Partial<CameraState> & Pick<Keyframe, 'tMs' | 'easing'>;

export type FontId = 'rounded' | 'script' | 'condensed' | 'pixel';

export interface TextStyle {
  fontId: FontId;
  /** A vertical gradient, top first. */
  fillColors: readonly [string, string];
  /** The colour of the outline and of the extrusion below it. */
  outlineColor: string;
}

export interface HeadlineStyle extends TextStyle {
  nameColors: TextStyle['fillColors'];
  entrance: Entrance;
  /** Clockwise, in degrees. */
  angle: number;
}

export interface Headline {
  title: string;
  /** Set below the title; can be empty. */
  name: string;
  style: HeadlineStyle;
  startMs: number;
}

export type Accessories = Pick<HeadAppearance, 'glassesOn' | 'glassesId' | 'hatId'>;

/** Everything that is drawn, apart from the portrait. It is JSON and independent of the frame size. */
export interface Clip {
  durationMs: number;
  /** The time that a picture shows, and a video's first frame, which becomes its thumbnail. */
  posterMs: number;
  timeline: Timeline;
  /** Sorted by time, and not empty. */
  camera: readonly CameraKeyframe[];
  accessories: Accessories;
  /** The glasses descend from above the frame, and reach the nose at this time. */
  glassesLandingMs: number;
  backdrop: Backdrop;
  /** True draws the background of Photo view over the backdrop's painting. Otherwise its subject is cut out. */
  hasPhotoBackground?: boolean;
  /** Drawn in addition to the emitters of a scenery. */
  emitters: readonly Emitter[];
  headline: Headline | null;
  /** Times are measured from the start of the clip. */
  captionWords: readonly TimedWord[];
}

export interface Soundtrack {
  durationMs: number;
  /** The first sample of `audio` plays at `startMs`. */
  speech: { audio: SpeechAudio; startMs: number } | null;
  /** The music's loop repeats from the end of its intro until `outroStartMs`. */
  music: { greetingId: GreetingId; outroStartMs: number } | null;
}

export interface ClipWithSound {
  clip: Clip;
  soundtrack: Soundtrack;
}

/** One of a greeting's two fixed parts. Its times are measured from its own start. */
export interface GreetingPart {
  keyframes: readonly Keyframe[];
  camera: readonly CameraKeyframe[];
  emitters: readonly Emitter[];
  /** Exactly one part shows the headline. */
  headlineMs?: number;
  glassesLandingMs?: number;
}

/** An intro, then a spoken line of any length, then an outro that starts with that of the music. */
export interface Greeting {
  label: string;
  headline: string;
  /** The bundled phrase with the greeting's id, divided where a name is inserted. */
  line: readonly [string, string];
  sceneryId: SceneryId;
  accessories: Partial<Accessories>;
  intro: GreetingPart;
  /** The last keyframe of `intro` holds while the line is spoken. */
  speechStartMs: number;
  outro: GreetingPart;
}
