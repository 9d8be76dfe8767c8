import { Vector4, type Texture } from 'three';
import { lerp } from '../../core/math';
import type { TriangleMesh } from '../../core/mesh/radiusMap';
import type { Rgb } from '../../types/model';
import { createAccessory, type HeadAccessory } from '../accessory';
import type { ShadedMesh } from '../shaderMaterial';
import { createTorsoWeightAttribute } from '../skinning';

export interface HairAccessory extends HeadAccessory {
  /** The hair's own shape. */
  surface: TriangleMesh;
  /** The mean colour, with any dye. */
  color: Rgb;
  /** Moves the hair by `weight` to its attribute `mergedPosition`, and its colour to `targetColor`. */
  setMergeWeight(weight: number, targetColor?: Rgb): void;
  /** Omits `ratio` of the outermost strands that a style can do without. */
  setThinning?(ratio: number): void;
}

interface HairOptions {
  /** The triangles that enclose the hair's volume. */
  surfaceIndices: ArrayLike<number>;
  textures: Texture[];
  /** The mean colour that the materials draw without dye. */
  hairColor: Rgb;
  dyeColor?: Rgb;
}

/** `meshes` share one position attribute, and their materials use both hair shader chunks. */
export function createHairAccessory(
  meshes: ShadedMesh[],
  { surfaceIndices, textures, hairColor, dyeColor }: HairOptions,
): HairAccessory {
  const { position } = meshes[0].geometry.attributes;
  const positions = position.array as Float32Array;
  const torsoWeight = createTorsoWeightAttribute(positions);
  const uniforms = {
    mergeWeight: { value: 0 },
    hairColor: { value: hairColor.map((value) => value / 255) },
    dye: { value: new Vector4() },
  };
  for (const { geometry, material } of meshes) {
    geometry.setAttribute('torsoWeight', torsoWeight).setAttribute('mergedPosition', position);
    Object.assign(material.uniforms, uniforms);
  }
  const color = dyeColor ?? hairColor;
  function setMergeWeight(weight: number, targetColor = color): void {
    const channels = color.map(
      (value, channel) => lerp(value, targetColor[channel], dyeColor ? weight : 1) / 255,
    );
    uniforms.dye.value.fromArray([...channels, dyeColor ? 1 : targetColor === color ? 0 : weight]);
    uniforms.mergeWeight.value = weight;
  }
  setMergeWeight(0);
  return {
    ...createAccessory('hair', meshes, textures),
    surface: { positions, indices: surfaceIndices },
    color,
    setMergeWeight,
  };
}
