import type { Group } from 'three';
import { computeHairMorph } from '../core/hair/hairMorph';
import { smoothstep } from '../core/math';
import type { HeadAsset } from '../core/mesh/headAsset';
import type { HeadAppearance } from '../types/appearance';
import { replacePositions, type HeadAccessory } from './accessory';
import { createAccessoryFitter } from './accessoryFitter';
import type { Person } from './person';

/** Fractions of the way from one head to the other. */
const SWITCH = {
  /** Accessories do not fit the plain head, so they have faded before the shapes diverge. */
  plainHeadFadeEnd: 0.6,
  /** Hair fades only once it has almost merged with the other hair, which leaves no double image. */
  hairFadeStart: 0.8,
  /** Headwear stays whole until the face is almost wholly the other person's. */
  headwearMergeStart: 0.8,
};

/** The hair, glasses and hat of one head, fitted to each other. */
interface AccessorySet extends Pick<HeadAccessory, 'setSwitchWeight' | 'dispose'> {
  /** Replaces the glasses and the hat with those of `appearance`. Returns whether either changed. */
  applyAppearance(appearance: HeadAppearance): boolean;
}

/** Returns how far the hair of `person` has merged with that of `other` at `weight` of the way. */
function computeMergeWeight(person: Person, other: Person, weight: number): number {
  if (person.hasHeadwear === other.hasHeadwear) return weight;
  return person.hasHeadwear
    ? smoothstep(SWITCH.headwearMergeStart, 1, weight)
    : 1 - computeMergeWeight(other, person, 1 - weight);
}

/** `people` are the project's person and, unless it is the plain head, the one that Switch shows. */
export function createAccessorySet(
  parent: Group,
  asset: HeadAsset,
  people: Person[],
): AccessorySet {
  const fitters = people.map((person) => createAccessoryFitter(asset, person));
  const hairMorphs = people.map(
    ({ hair }, index) =>
      hair &&
      fitters[1] &&
      computeHairMorph(
        hair.surface.positions,
        fitters[index].measureHair(),
        fitters[1 - index].measureHair(),
      ),
  );
  for (const { hair } of people) if (hair) parent.add(hair.object);
  people[1]?.hair?.setOpacity(0);
  let worn: HeadAccessory[] = [];
  /** One entry per person. */
  let spectacles: (HeadAccessory | null)[] = [];
  let wornKey: string | null = null;

  return {
    applyAppearance({ glassesOn, glassesId, hatId }) {
      const ids = [glassesOn ? glassesId : null, hatId] as const;
      if (ids.join() === wornKey) return false;
      wornKey = ids.join();
      const fits = fitters.map((fitter) => fitter.fitAccessories(...ids));
      for (const accessory of [...worn, ...spectacles]) accessory?.object.removeFromParent();
      worn = fits[0].accessories;
      spectacles = fits.map((fit) => fit.spectacles);
      spectacles[1]?.setOpacity(0);
      for (const accessory of [...worn, ...spectacles]) if (accessory) parent.add(accessory.object);

      // An accessory has the same vertices on every head.
      const wornMeshes = worn.flatMap(({ meshes }) => meshes);
      fits[1]?.accessories
        .flatMap(({ meshes }) => meshes)
        .forEach(({ geometry }, index) =>
          wornMeshes[index].geometry.setAttribute('switchPosition', geometry.attributes.position),
        );

      people.forEach(({ hair }, index) => {
        if (!hair) return;
        const setShape = (name: string, positions: Float32Array, headIndex: number): void =>
          replacePositions(
            hair.meshes,
            name,
            fits[headIndex].clearHair(positions, hair.looseIndices),
          );
        setShape('position', hair.surface.positions, index);
        const morph = hairMorphs[index];
        if (!morph) return;
        setShape('switchPosition', morph.carried, 1 - index);
        setShape('mergedPosition', morph.merged, 1 - index);
      });
      return true;
    },

    setSwitchWeight(weight) {
      spectacles.forEach((accessory, index) =>
        accessory?.setOpacity(smoothstep(SWITCH.plainHeadFadeEnd, 0, Math.abs(index - weight))),
      );
      if (people.length === 1) {
        const opacity = smoothstep(SWITCH.plainHeadFadeEnd, 0, weight);
        for (const accessory of worn) accessory.setOpacity(opacity);
        if (!people[0].hasHeadwear) people[0].hair?.setOpacity(opacity);
        return;
      }
      for (const accessory of worn) accessory.setSwitchWeight(weight);
      people.forEach((person, index) => {
        const other = people[1 - index];
        const otherWeight = Math.abs(index - weight);
        const mergeWeight = computeMergeWeight(person, other, otherWeight);
        person.hair?.setSwitchWeight(otherWeight);
        person.hair?.setMergeWeight(mergeWeight, other.hair?.color);
        person.hair?.setOpacity(smoothstep(1, SWITCH.hairFadeStart, mergeWeight));
      });
    },

    dispose() {
      for (const resource of [...fitters, ...people.map(({ hair }) => hair)]) resource?.dispose();
    },
  };
}
