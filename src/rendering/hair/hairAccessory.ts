import type { BufferAttribute, Texture } from 'three';
import type { TriangleMesh } from '../../core/mesh/radiusMap';
import { createAccessory, type HeadAccessory } from '../accessory';
import type { GlassesFit } from '../glasses/glassesFit';
import { displaceHair } from '../glasses/hairClearance';
import { pressHairUnderHat, type HatFit } from '../hats/hatFit';
import type { ShadedMesh } from '../shaderMaterial';
import { createTorsoWeightAttribute } from '../skinning';

export interface HairAccessory extends HeadAccessory {
  /** The hair's own shape. */
  surface: TriangleMesh;
  /** Moves the hair clear of the given glasses and hat. Without either, it has its own shape. */
  avoidAccessories(glassesFit?: GlassesFit, hatFit?: HatFit): void;
}

/** `meshes` share one position attribute. `looseIndices` is that of `HairSurface`. */
export function createHairAccessory(
  meshes: ShadedMesh[],
  looseIndices: Uint16Array = new Uint16Array(),
  textures: Texture[] = [],
): HairAccessory {
  const position = meshes[0].geometry.attributes.position as BufferAttribute;
  const positions = position.array as Float32Array;
  const torsoWeight = createTorsoWeightAttribute(positions);
  for (const { geometry } of meshes) geometry.setAttribute('torsoWeight', torsoWeight);
  const indices = meshes.flatMap(({ geometry }) => Array.from(geometry.index?.array ?? []));
  return {
    ...createAccessory('hair', meshes, textures),
    surface: { positions, indices },
    avoidAccessories(glassesFit, hatFit) {
      const displaced = glassesFit
        ? displaceHair({ positions, looseIndices }, glassesFit)
        : positions;
      position.array = hatFit ? pressHairUnderHat(displaced, hatFit) : displaced;
      position.needsUpdate = true;
    },
  };
}
