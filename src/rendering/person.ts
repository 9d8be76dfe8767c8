import type { Texture } from 'three';
import { fitHeadUnderCover } from '../core/mesh/coveredHead';
import { parseFaceMesh, type FaceMesh } from '../core/mesh/faceMesh';
import type { HeadAsset } from '../core/mesh/headAsset';
import { removeOwnHairShadow } from '../core/mesh/skinShades';
import type { HeadAppearance } from '../types/appearance';
import type { HairAccessory } from './hair/hairAccessory';
import { loadHairStyle } from './hair/hairStyle';
import type { HeadLoader } from './headLoader';
import { loadOwnHair } from './ownHair/ownHair';

export interface PersonSource {
  loader: HeadLoader;
  appearance: HeadAppearance;
}

/** One project's model with the hair of its appearance. The caller disposes `atlas` and `hair`. */
export interface Person {
  faceMesh: FaceMesh;
  /** The head and the plain head as they are drawn under this hair. */
  drawn: { asset: HeadAsset; faceMesh: FaceMesh };
  atlas: Texture;
  hair: HairAccessory | null;
  /** Per vertex, the darkness under a hairstyle. The photo has that of the person's own hair. */
  hairShadows?: Uint8Array;
  hasHeadwear: boolean;
}

export async function loadPerson(
  { loader, appearance }: PersonSource,
  pendingAsset: Promise<HeadAsset>,
): Promise<Person> {
  const [asset, faceMesh, atlas] = await Promise.all([
    pendingAsset,
    loader.loadFaceMesh().then(parseFaceMesh),
    loader.loadAtlas(),
  ]);
  for (const field of ['positions', 'morphDeltas'] as const) {
    if (faceMesh[field].length === asset[field].length) continue;
    throw new RangeError(
      `Face mesh has ${field}.length=${faceMesh[field].length}, expected ${asset[field].length}`,
    );
  }
  if (appearance.hairStyleId !== null) {
    const hair = await loadHairStyle(loader, asset, faceMesh, appearance);
    return {
      faceMesh,
      drawn: { asset, faceMesh: removeOwnHairShadow(asset, faceMesh) },
      atlas,
      hair,
      hairShadows: hair?.shadows,
      hasHeadwear: false,
    };
  }
  const hair = await loadOwnHair(loader, faceMesh, appearance.hairDyeId);
  return {
    faceMesh,
    drawn: fitHeadUnderCover(asset, faceMesh),
    atlas,
    hair,
    hasHeadwear: faceMesh.hasHeadwear,
  };
}
