import type { PhotoCamera } from '../camera/photoCamera';
import type { BodySurface } from './bodySurface';
import type { CoverRegions } from './coverRegions';
import type { EarBounds } from './ears';
import type { GridCamera } from './gridCamera';

/** The measurements that every step of the hair stage reads. */
export interface HairContext extends GridCamera {
  camera: PhotoCamera;
  body: BodySurface;
  regions: CoverRegions;
  /** The ear at -X, and the ear at +X. */
  coveredEars: [boolean, boolean];
  earBounds: EarBounds[];
}
