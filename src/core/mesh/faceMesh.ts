import type { Rgb } from '../../types/model';
import { decodeContainer, encodeContainer } from './arrayContainer';
import type { DeformationGrid } from './deformationGrid';

const FORMAT_VERSION = 1;

/** The person's own hair. All arrays are empty if the head has none. */
export interface OwnHairMesh {
  hairPositions: Float32Array;
  /** Normalised coordinates in the own-hair atlas; 65535 stands for 1. */
  hairUvs: Uint16Array;
  /** Normalised linear RGBA factors for the atlas colour. */
  hairVertexColors: Uint8Array;
  hairIndices: Uint16Array;
}

/** One person's head in head space, in the vertex order of `HeadAsset`. */
export interface FaceMesh extends DeformationGrid, OwnHairMesh {
  /** The head under the person's own hair, with the skull fitted to the photo's silhouette. */
  positions: Float32Array;
  normals: Float32Array;
  /** The head under a bundled hairstyle. Its skull is the generic one after `warpPositions`. */
  barePositions: Float32Array;
  bareNormals: Float32Array;
  /** Per vertex, the factor for sRGB values in the frontal view; 255 stands for 1. */
  rimShades: Uint8Array;
  /** One XYZ position delta per morph entry of `HeadAsset`. */
  morphDeltas: Float32Array;
  /** The colour of the person's hair, or of the eyebrows if the photo shows no hair. */
  hairColor: Rgb;
  skinColor: Rgb;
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
  // A mesh of generator version 1 has no `rimShades`, and a thumbnail can be rendered from it.
  mesh.rimShades ??= new Uint8Array(mesh.positions.length / 3).fill(255);
  return mesh;
}
