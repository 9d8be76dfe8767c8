import type { Group } from 'three';
import { computeHairMorph } from '../core/hair/hairMorph';
import { applyRamp } from '../core/math';
import type { HeadAsset } from '../core/mesh/headAsset';
import type { HeadAppearance } from '../types/appearance';
import { replacePositions, type HeadAccessory } from './accessory';
import { createAccessoryFitter, type AccessoryFitter } from './accessoryFitter';
import type { Person } from './person';

/** Ramps from 0 to 1, over fractions of the way from one head to the other. */
const RAMPS = {
  /** Accessories do not fit the plain head, so they have faded before the shapes diverge. */
  plainHeadOpacity: [0.6, 0],
  /** Per person. The two do not overlap, and an even blend shows the first pair whole. */
  spectaclesOpacities: [
    [0.62, 0.52],
    [0.62, 0.72],
  ],
  /** Hair fades only once it has almost merged with the other hair, which leaves no double image. */
  hairOpacity: [0.94, 0.76],
  /** Thinning ends before the other hair appears, so that both fit the triangle budget. */
  hairThinning: [0, 0.06],
  /** Headwear stays whole until the face is almost wholly the other person's. */
  headwearMerge: [0.8, 1],
} as const;

/** The hair, glasses and hat of one head, fitted to each other. */
interface AccessorySet extends Pick<HeadAccessory, 'setSwitchWeight' | 'dispose'> {
  /** Replaces the glasses and the hat with those of `appearance`. Returns whether either changed. */
  applyAppearance(appearance: HeadAppearance): boolean;
  /** Fits one person's hair to the other's. With two people, both calls precede `applyAppearance`. */
  prepareHairMorph(personIndex: number): void;
}

/** Returns how far the hair of `person` has merged with that of `other` at `weight` of the way. */
function computeMergeWeight(person: Person, other: Person, weight: number): number {
  if (person.hasHeadwear === other.hasHeadwear) return weight;
  return person.hasHeadwear
    ? applyRamp(RAMPS.headwearMerge, weight)
    : 1 - computeMergeWeight(other, person, 1 - weight);
}

/** `people` are the project's person and, unless it is the plain head, the one that Switch shows. */
export function createAccessorySet(
  parent: Group,
  asset: HeadAsset,
  people: Person[],
): AccessorySet {
  const fitters = people.map((person) => createAccessoryFitter(asset, person));
  const hairMorphs: (ReturnType<typeof computeHairMorph> | null)[] = [];
  for (const { hair } of people) if (hair) parent.add(hair.object);
  let worn: HeadAccessory[] = [];
  /** One entry per person. */
  let spectacles: (HeadAccessory | null)[] = [];
  let wornKey: string | null = null;
  let switchWeight = 0;

  /** Adds an accessory to the head. It has the same vertices on every head, so it morphs with it. */
  function attachAccessory(
    getAccessory: (fitter: AccessoryFitter) => HeadAccessory,
  ): HeadAccessory {
    const [accessory, target = accessory] = fitters.map(getAccessory);
    accessory.meshes.forEach(({ geometry }, index) =>
      geometry.setAttribute('switchPosition', target.meshes[index].geometry.attributes.position),
    );
    parent.add(accessory.object);
    return accessory;
  }

  function reshapeHair(personIndex: number, { glassesOn, hatId }: HeadAppearance): void {
    const { hair } = people[personIndex];
    if (!hair) return;
    const setShape = (attributeName: string, positions: Float32Array, headIndex: number): void => {
      const hasGlasses = glassesOn || spectacles[headIndex] !== null;
      replacePositions(
        hair.meshes,
        attributeName,
        fitters[headIndex].clearHair(positions, hasGlasses, hatId),
      );
    };
    setShape('position', hair.surface.positions, personIndex);
    const morph = hairMorphs[personIndex];
    if (!morph) return;
    setShape('switchPosition', morph.carried, 1 - personIndex);
    setShape('mergedPosition', morph.merged, 1 - personIndex);
  }

  function setSwitchWeight(weight: number): void {
    switchWeight = weight;
    if (people.length === 1) {
      const hair = people[0].hasHeadwear ? null : people[0].hair;
      const opacity = applyRamp(RAMPS.plainHeadOpacity, weight);
      for (const accessory of [hair, ...worn, ...spectacles]) accessory?.setOpacity(opacity);
      return;
    }
    for (const accessory of [...worn, ...spectacles]) accessory?.setSwitchWeight(weight);
    people.forEach((person, index) => {
      spectacles[index]?.setOpacity(applyRamp(RAMPS.spectaclesOpacities[index], weight));
      if (!person.hair) return;
      const other = people[1 - index];
      const otherWeight = Math.abs(index - weight);
      const mergeWeight = computeMergeWeight(person, other, otherWeight);
      person.hair.setSwitchWeight(otherWeight);
      person.hair.setMergeWeight(mergeWeight, other.hasHeadwear ? undefined : other.hair?.color);
      person.hair.setThinning?.(applyRamp(RAMPS.hairThinning, mergeWeight));
      person.hair.setOpacity(applyRamp(RAMPS.hairOpacity, mergeWeight));
    });
  }

  return {
    setSwitchWeight,

    prepareHairMorph(personIndex) {
      const { hair } = people[personIndex];
      hairMorphs[personIndex] =
        hair &&
        computeHairMorph(
          hair.surface.positions,
          fitters[personIndex].measureHair(),
          fitters[1 - personIndex].measureHair(),
        );
    },

    applyAppearance(appearance) {
      const { glassesOn, glassesId, hatId } = appearance;
      const key = [glassesOn && glassesId, hatId].join();
      if (key === wornKey) return false;
      wornKey = key;
      for (const accessory of [...worn, ...spectacles]) accessory?.object.removeFromParent();
      worn = [];
      if (glassesOn) worn.push(attachAccessory((fitter) => fitter.getGlasses(glassesId)));
      if (hatId) worn.push(attachAccessory((fitter) => fitter.getHat(hatId)));
      spectacles = people.map(({ faceMesh: { spectacles: model } }) =>
        glassesOn || !model ? null : attachAccessory((fitter) => fitter.getGlasses(model)),
      );
      people.forEach((_, index) => reshapeHair(index, appearance));
      setSwitchWeight(switchWeight);
      return true;
    },

    dispose() {
      for (const resource of [...fitters, ...people.map(({ hair }) => hair)]) resource?.dispose();
    },
  };
}
