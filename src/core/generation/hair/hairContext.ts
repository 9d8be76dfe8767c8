import type { PhotoCamera } from '../camera/photoCamera';
import type { BodySurface } from './bodySurface';
import type { CoverRegions } from './coverRegions';
import type { GridCamera } from './gridCamera';
import type { TiedHair } from './tiedHair';

/** An ear's extent along each axis of the side view. */
export type EarBounds = Record<'y' | 'z', { center: number; radius: number }>;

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
