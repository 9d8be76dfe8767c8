import type { HeadAsset } from '../../mesh/headAsset';
import type { ParsedPhoto } from '../parsing/parsedPhoto';
import type { FaceShape } from '../shape/faceShape';

/** Fields over the portrait frame, with `MASK_SIZE` cells per side. */
export interface SubjectMasks {
  /** The whole person or character. */
  matte: Float32Array;
  /** The part that moves rigidly: the face, ears, hair and headwear. */
  headMask: Float32Array;
  /** The part on which a hat sits. */
  skullMask: Float32Array;
  /** Hair or fur, whose outline is uncertain and which trails the head. */
  hairMask: Float32Array;
}

/** The input of every stage of a relief. No stage modifies it. */
export interface ReliefSubject extends SubjectMasks {
  asset: HeadAsset;
  parsed: ParsedPhoto;
  shape: FaceShape;
  isCharacter: boolean;
  /** A frame in the picture must not bend with the brows. */
  hasSpectacles: boolean;
}
