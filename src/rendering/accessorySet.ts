import type { Group } from 'three';
import type { HeadAsset } from '../core/mesh/headAsset';
import { createSkullMap } from '../core/mesh/headRadii';
import { createRadiusMap, type RadiusMap } from '../core/mesh/radiusMap';
import type { HeadAppearance } from '../types/appearance';
import type { HeadAccessory } from './accessory';
import { createGlasses } from './glasses/glasses';
import { fitGlasses, type GlassesFit } from './glasses/glassesFit';
import type { HairAccessory } from './hair/hairAccessory';
import { createHat, type Hat } from './hats/hats';

interface AccessorySetOptions {
  /** The group in head space to which the accessories are added. */
  parent: Group;
  asset: HeadAsset;
  /** This person's vertices, in the order of `asset`. */
  positions: Float32Array;
  hair: HairAccessory | null;
}

/** The hair, glasses and hat of one head, fitted to each other. */
interface AccessorySet extends Omit<HeadAccessory, 'object'> {
  /** Replaces the glasses and the hat with those of `appearance`. Returns whether either changed. */
  applyAppearance(appearance: HeadAppearance): boolean;
}

export function createAccessorySet({
  parent,
  asset,
  positions,
  hair,
}: AccessorySetOptions): AccessorySet {
  let glassesFit: GlassesFit | undefined;
  let skullMap: RadiusMap | undefined;
  let outerMap: RadiusMap | undefined;
  let glasses: HeadAccessory | null = null;
  let hat: Hat | null = null;
  let currentGlassesId: string | null = null;
  let currentHatId: string | null = null;
  let opacity = 1;
  const listAccessories = (): HeadAccessory[] =>
    [hair, glasses, hat].filter((item) => item !== null);
  if (hair) parent.add(hair.object);

  return {
    applyAppearance({ glassesOn, hatId, ...appearance }) {
      const glassesId = glassesOn ? appearance.glassesId : null;
      if (glassesId === currentGlassesId && hatId === currentHatId) return false;
      if (glassesId !== currentGlassesId) {
        glasses?.dispose();
        glasses =
          glassesId && createGlasses(glassesId, (glassesFit ??= fitGlasses(asset, positions)));
      }
      if (hatId !== currentHatId) {
        hat?.dispose();
        skullMap ??= createSkullMap(asset, positions);
        outerMap ??= hair ? createRadiusMap(hair.surface, skullMap) : skullMap;
        hat = hatId && createHat(hatId, skullMap, outerMap);
      }
      [currentGlassesId, currentHatId] = [glassesId, hatId];
      hair?.avoidAccessories(glasses ? glassesFit : undefined, hat?.fit);
      for (const accessory of listAccessories()) {
        accessory.setOpacity(opacity);
        parent.add(accessory.object);
      }
      return true;
    },

    setOpacity(nextOpacity) {
      opacity = nextOpacity;
      for (const accessory of listAccessories()) accessory.setOpacity(opacity);
    },

    dispose() {
      for (const accessory of listAccessories()) accessory.dispose();
    },
  };
}
