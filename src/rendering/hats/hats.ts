import type { HatId } from '../../constants/accessories';
import type { HairExtent } from '../../core/hair/hairMorph';
import { createAccessory, RENDER_ORDER, type HeadAccessory } from '../accessory';
import { createSolidMesh } from '../solids/solidMesh';
import { CROWN } from './crown';
import { GRADUATION_CAP } from './graduationCap';
import { fitHat, type HatDesign, type HatFit } from './hatFit';
import { PARTY_HAT } from './partyHat';

const HAT_DESIGNS: Record<HatId, HatDesign> = {
  partyHat: PARTY_HAT,
  crown: CROWN,
  graduationCap: GRADUATION_CAP,
};

export interface Hat extends HeadAccessory {
  fit: HatFit;
}

/** Returns the hat `hatId` on the skull and its hair or headwear. */
export function createHat(hatId: HatId, { skullMap, hairMap }: HairExtent): Hat {
  const design = HAT_DESIGNS[hatId];
  const outerMap = skullMap.map((radius, node) => Math.max(radius, hairMap[node]));
  const fit = fitHat(design, skullMap, outerMap);
  const mesh = createSolidMesh(hatId, design.createSurfaces(fit), RENDER_ORDER.solid);
  mesh.geometry.applyMatrix4(fit.matrix);
  return { ...createAccessory('hat', [mesh]), fit };
}
