import type { Scenery, SceneryId } from '../../../types/clip';
import { BLOSSOM_SCENERY } from './blossom';
import { DRAMA_SCENERY } from './drama';
import { GALA_SCENERY } from './gala';
import { HEARTS_SCENERY } from './hearts';
import { NEON_SCENERY } from './neon';
import { PARTY_SCENERY } from './party';
import { RAIN_SCENERY } from './rain';
import { SUNRISE_SCENERY } from './sunrise';

/** The designed backdrops, in the order of their swatches. */
export const SCENERIES: Record<SceneryId, Scenery> = {
  party: PARTY_SCENERY,
  gala: GALA_SCENERY,
  hearts: HEARTS_SCENERY,
  blossom: BLOSSOM_SCENERY,
  rain: RAIN_SCENERY,
  sunrise: SUNRISE_SCENERY,
  drama: DRAMA_SCENERY,
  neon: NEON_SCENERY,
};
