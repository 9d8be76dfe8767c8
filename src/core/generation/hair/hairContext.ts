import type { PhotoCamera } from '../camera/photoCamera';
import type { BodySurface } from './bodySurface';
import type { CoverRegions } from './coverRegions';
import type { GridProjector } from './viewGrid';

/** The measurements that every step of the hair stage reads. */
export interface HairContext {
  camera: PhotoCamera;
  project: GridProjector;
  body: BodySurface;
  regions: CoverRegions;
}
