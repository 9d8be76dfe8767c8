import type { BufferAttribute, Texture } from 'three';
import { createAccessory, type HeadAccessory } from '../accessory';
import type { GlassesFit } from '../glasses/glassesFit';
import { displaceHair } from '../glasses/hairClearance';
import type { ShadedMesh } from '../shaderMaterial';
import { createTorsoWeightAttribute } from '../skinning';

export interface HairAccessory extends HeadAccessory {
  /** Moves the hair clear of the head's glasses, whose `fit` is constant; null restores its own shape. */
  setGlassesFit(fit: GlassesFit | null): void;
}

/** `meshes` share one position attribute. `looseIndices` is that of `HairSurface`. */
export function createHairAccessory(
  meshes: ShadedMesh[],
  looseIndices: Uint16Array = new Uint16Array(),
  texture?: Texture,
): HairAccessory {
  const position = meshes[0].geometry.attributes.position as BufferAttribute;
  const positions = position.array as Float32Array;
  const torsoWeight = createTorsoWeightAttribute(positions);
  for (const { geometry } of meshes) geometry.setAttribute('torsoWeight', torsoWeight);
  let displacedPositions: Float32Array | undefined;
  return {
    ...createAccessory('hair', meshes, texture),
    setGlassesFit(fit) {
      position.array = fit
        ? (displacedPositions ??= displaceHair({ positions, looseIndices }, fit))
        : positions;
      position.needsUpdate = true;
    },
  };
}
