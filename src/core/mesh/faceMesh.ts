import type { Rgb } from '../../types/model';
import { decodeContainer, encodeContainer } from './arrayContainer';
import type { OwnHairMesh } from './ownHairMesh';
import type { Spectacles } from './spectacles';

const FORMAT_VERSION = 2;

/** One person's head in head space, in the vertex order of `HeadAsset`. */
export interface FaceMesh extends OwnHairMesh {
  /** The bare head. */
  positions: Float32Array;
  normals: Float32Array;
  /**
   * Per vertex, red, green and blue factors for the atlas in the frontal view, and the share of them
   * that holds in every view: the own hair's shadow and the folds of the ears.
   */
  skinShades: Uint8Array;
  /** One XYZ position delta per morph entry of `HeadAsset`. */
  morphDeltas: Float32Array;
  /** 0 for a neutral photo and 1 for a full smile, whose folds are in the atlas. */
  photoSmileWeight: number;
  /** True if the teeth are from the photo, with its shadows. */
  hasOwnTeeth: boolean;
  /** The colour of the person's hair, or of the eyebrows if the photo shows no hair. */
  hairColor: Rgb;
  skinColor: Rgb;
  spectacles: Spectacles | null;
}

export function encodeFaceMesh(mesh: FaceMesh): Uint8Array {
  return encodeContainer({ formatVersion: FORMAT_VERSION, ...mesh });
}

/** Returns views of `bytes`. Throws if the file is corrupt or has another format version. */
export function parseFaceMesh(bytes: Uint8Array): FaceMesh {
  const { formatVersion, ...mesh } = decodeContainer<FaceMesh & { formatVersion: number }>(bytes);
  if (formatVersion !== FORMAT_VERSION) {
    throw new RangeError(
      `Face mesh has formatVersion=${formatVersion}, expected ${FORMAT_VERSION}`,
    );
  }
  return mesh;
}
