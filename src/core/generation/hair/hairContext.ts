import type { PhotoCamera } from '../camera/photoCamera';
import type { Point3 } from '../shape/controls';
import type { BodySurface } from './bodySurface';
import type { CoverRegions } from './coverRegions';
import type { GridCamera } from './gridCamera';

/** An ear's extent along each axis of the side view. */
export type EarBounds = Record<'y' | 'z', { center: number; radius: number }>;

/** A ball in head space, on hair that is `baseThickness` thick. */
export interface Bun {
  center: Point3;
  radius: number;
  baseThickness: number;
  /** True if more than a few strands hang below it. */
  hasLooseHair: boolean;
}

/** A tube from `root`, on the back of the head, down to `end`. */
export interface Ponytail {
  root: Point3;
  end: Point3;
}

export interface TiedHair {
  bun: Bun | null;
  ponytail: Ponytail | null;
}

export interface CoverMeasurements extends GridCamera {
  camera: PhotoCamera;
  body: BodySurface;
  regions: CoverRegions;
  earBounds: EarBounds[];
  /** 1 if the far side of a turned head is the mirror image of the near side. */
  mirrorWeight: number;
}

/** What every step of the hair stage reads. */
export interface HairContext extends CoverMeasurements, TiedHair {
  /** The ear at -X, and the ear at +X. */
  coveredEars: [boolean, boolean];
  /** Under 1 for a fade. */
  sideOpacity: number;
  /** The height of the bumps in the hair's outline. */
  roughness: number;
}
