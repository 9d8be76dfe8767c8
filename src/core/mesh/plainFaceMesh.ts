import type { Rgb } from '../../types/model';
import type { FaceMesh } from './faceMesh';
import type { HeadAsset } from './headAsset';
import { NO_OWN_HAIR } from './ownHairMesh';
import { NEUTRAL_SKIN_SHADE } from './skinShades';

/** The default colour of a hairstyle on a head without a person's hair. */
export const PLAIN_HAIR_COLOR: Rgb = [110, 72, 44];

/** Returns the generic head as a person's mesh. */
export function createPlainFaceMesh({
  positions,
  normals,
  morphDeltas,
  parts,
}: HeadAsset): FaceMesh {
  return {
    ...NO_OWN_HAIR,
    positions,
    normals,
    morphDeltas,
    skinShades: new Uint8Array(4 * parts.length).fill(NEUTRAL_SKIN_SHADE),
    photoSmileWeight: 0,
    hasOwnTeeth: false,
    hairColor: PLAIN_HAIR_COLOR,
    skinColor: PLAIN_HAIR_COLOR,
    spectacles: null,
  };
}
