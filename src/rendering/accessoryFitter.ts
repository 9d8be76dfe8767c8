import type { GlassesId, HatId } from '../constants/accessories';
import type { HairExtent } from '../core/hair/hairMorph';
import type { HeadAsset } from '../core/mesh/headAsset';
import { createSkullMap } from '../core/mesh/headRadii';
import { createRadiusMap } from '../core/mesh/radiusMap';
import type { Spectacles } from '../core/mesh/spectacles';
import type { HeadAccessory } from './accessory';
import { createGlasses } from './glasses/glasses';
import { fitGlasses, type GlassesFit } from './glasses/glassesFit';
import { pressHairUnderGlasses } from './glasses/hairClearance';
import { pressHairUnderHat } from './hats/hatFit';
import { createHat, type Hat } from './hats/hats';
import type { Person } from './person';

export interface AccessoryFitter {
  measureHair(): HairExtent;
  getGlasses(model: GlassesId | Spectacles): HeadAccessory;
  getHat(hatId: HatId): Hat;
  /** Returns the XYZ `hairPositions` on this head, moved clear of its glasses and its hat. */
  clearHair(hairPositions: Float32Array, hasGlasses: boolean, hatId: HatId | null): Float32Array;
  dispose(): void;
}

/** Builds each accessory for one person when it is first needed, and owns it. */
export function createAccessoryFitter(
  asset: HeadAsset,
  { faceMesh: { positions }, hair }: Person,
): AccessoryFitter {
  const glassesByModel = new Map<GlassesId | Spectacles, HeadAccessory>();
  const hatsById: Partial<Record<HatId, Hat>> = {};
  const pressedHairs = new WeakMap<Float32Array, Float32Array>();
  let glassesFit: GlassesFit | undefined;
  let hairExtent: HairExtent | undefined;
  const getGlassesFit = (): GlassesFit => (glassesFit ??= fitGlasses(asset, positions));
  const getHat = (hatId: HatId): Hat => (hatsById[hatId] ??= createHat(hatId, measureHair()));
  const measureHair = (): HairExtent =>
    (hairExtent ??= {
      skullMap: createSkullMap(asset, positions),
      hairMap: createRadiusMap(hair?.surface ?? { positions, indices: [] }),
    });

  function getHairUnderGlasses(hairPositions: Float32Array): Float32Array {
    const pressed =
      pressedHairs.get(hairPositions) ?? pressHairUnderGlasses(hairPositions, getGlassesFit());
    pressedHairs.set(hairPositions, pressed);
    return pressed;
  }

  return {
    measureHair,
    getHat,

    getGlasses(model) {
      const glasses = glassesByModel.get(model) ?? createGlasses(model, getGlassesFit());
      glassesByModel.set(model, glasses);
      return glasses;
    },

    clearHair(hairPositions, hasGlasses, hatId) {
      const displaced = hasGlasses ? getHairUnderGlasses(hairPositions) : hairPositions;
      return hatId
        ? pressHairUnderHat(displaced, getHat(hatId).fit, measureHair().skullMap)
        : displaced;
    },

    dispose() {
      for (const accessory of [...glassesByModel.values(), ...Object.values(hatsById)])
        accessory.dispose();
    },
  };
}
