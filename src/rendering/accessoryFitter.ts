import type { GlassesId, HatId } from '../constants/accessories';
import type { HairExtent } from '../core/hair/hairMorph';
import type { HeadAsset } from '../core/mesh/headAsset';
import { createSkullMap } from '../core/mesh/headRadii';
import { createRadiusMap } from '../core/mesh/radiusMap';
import type { HeadAccessory } from './accessory';
import { createGlasses } from './glasses/glasses';
import { fitGlasses, type GlassesFit } from './glasses/glassesFit';
import { displaceHair } from './glasses/hairClearance';
import { pressHairUnderHat } from './hats/hatFit';
import { createHat, type Hat } from './hats/hats';
import type { Person } from './person';

/** Glasses and a hat on one head. */
export interface FittedAccessories {
  accessories: HeadAccessory[];
  /** The person's own, unless glasses replace them. */
  spectacles: HeadAccessory | null;
  /** Returns the XYZ `positions` of hair on that head, moved clear of `accessories`. */
  clearHair(positions: Float32Array, looseIndices: Uint16Array): Float32Array;
}

interface AccessoryFitter {
  measureHair(): HairExtent;
  fitAccessories(glassesId: GlassesId | null, hatId: HatId | null): FittedAccessories;
  dispose(): void;
}

/** Builds each accessory for `person` when it is first needed, and owns it. */
export function createAccessoryFitter(
  asset: HeadAsset,
  { faceMesh: { positions, spectacles }, hair }: Person,
): AccessoryFitter {
  const glassesById: Partial<Record<GlassesId | 'own', HeadAccessory>> = {};
  const hatsById: Partial<Record<HatId, Hat>> = {};
  let glassesFit: GlassesFit | undefined;
  let hairExtent: HairExtent | undefined;
  const getGlassesFit = (): GlassesFit => (glassesFit ??= fitGlasses(asset, positions));
  const measureHair = (): HairExtent =>
    (hairExtent ??= {
      skullMap: createSkullMap(asset, positions),
      hairMap: createRadiusMap(hair?.surface ?? { positions, indices: [] }),
    });

  return {
    measureHair,

    fitAccessories(glassesId, hatId) {
      const glasses =
        glassesId && (glassesById[glassesId] ??= createGlasses(glassesId, getGlassesFit()));
      const ownGlasses = glasses
        ? null
        : spectacles && (glassesById.own ??= createGlasses(spectacles, getGlassesFit()));
      const hat = hatId && (hatsById[hatId] ??= createHat(hatId, measureHair()));
      return {
        accessories: [glasses, hat].filter((accessory) => accessory !== null),
        spectacles: ownGlasses,
        clearHair(hairPositions, looseIndices) {
          const displaced =
            glasses || ownGlasses
              ? displaceHair({ positions: hairPositions, looseIndices }, getGlassesFit())
              : hairPositions;
          return hat ? pressHairUnderHat(displaced, hat.fit, measureHair().skullMap) : displaced;
        },
      };
    },

    dispose() {
      for (const accessory of Object.values({ ...glassesById, ...hatsById })) accessory.dispose();
    },
  };
}
