import type { Rgb } from '../../types/model';
import type { AffineMatrix } from '../../types/photo';
import type { Bounds } from '../layout/geometry';
import { decodeContainer, encodeContainer } from './arrayContainer';
import type { AtlasTile } from './featureTiles';

// A relief is a grid over a picture, with depth. Its vertices are in the view space of
// `PhotoCamera`. Picture space is view space turned by `roll`, and has the picture's axes.

const FORMAT_VERSION = 1;

export const RELIEF_ATLAS_SIZE = { width: 2560, height: 1536 } as const;

/** `fill`, `fillMask` and `matte` cover the portrait frame. */
export const RELIEF_TILES = {
  /** The whole picture, stretched. */
  picture: { left: 0, top: 0, width: 1280, height: 1536 },
  /** The crop, which is sharper than `picture` for a small face. */
  photo: { left: 1536, top: 0, width: 1024, height: 1024 },
  /** The background, continued behind the subject wherever `fillMask` is white. */
  fill: { left: 1536, top: 1024, width: 512, height: 512 },
  fillMask: { left: 1280, top: 0, width: 256, height: 256 },
  matte: { left: 2048, top: 1024, width: 512, height: 512 },
  /** The surroundings of each eye, with skin or fur in place of the eye. */
  leftLid: { left: 1280, top: 256, width: 128, height: 128 },
  rightLid: { left: 1408, top: 256, width: 128, height: 128 },
} satisfies Record<string, AtlasTile>;

/** Steps of a stored morph delta per view space unit. */
export const MORPH_FIXED_POINT = 16384;

/** Columns of `ReliefOpening.edges`. Column `k` is at `-cos(k·π / (count - 1))` of the half-width. */
export const EDGE_COLUMN_COUNT = 25;

export interface ReliefSheet {
  positions: Float32Array;
  indices: Uint16Array;
  /**
   * Per vertex, with 255 for 1: its share of the head's motion, 1 below the lips' line, its weight
   * of the rear texture, and 1 on the rear.
   */
  vertexWeights: Uint8Array;
  /** As in `MorphTable`, with deltas in `MORPH_FIXED_POINT`. The last target closes the lips. */
  morphEntries: Int16Array;
  morphRanges: Uint32Array;
}

/** The photographed region between two eyelids or two lips. */
export interface ReliefOpening {
  centerX: number;
  halfWidth: number;
  /** Per column: the heights of the lower edge, the upper edge, and the upper teeth's biting edge. */
  edges: number[];
}

export interface ReliefEye extends ReliefOpening {
  /** The square that the eye's lid tile covers: its centre, then half its side. */
  tile: [x: number, y: number, halfSize: number];
  /** The height of the band above the opening that moves with the upper lid. */
  lashHeight: number;
  /** The greatest fraction by which a wide eye is magnified. */
  maxWidening: number;
  /** Per target, the travel of the lower and then the upper lid, as a share of the opening. */
  lidTravels: [number[], number[]];
}

export interface ReliefMouth extends ReliefOpening {
  /** X of the face's midline, which a turn moves away from `centerX`. */
  midlineX: number;
  /** False draws generic teeth in `teethColor` for a person, and none for a character. */
  hasOwnTeeth: boolean;
  teethColor: Rgb;
  tongueColor: Rgb;
  /** 0 for a neutral photo and 1 for a full smile. */
  smileWeight: number;
}

/** Scales the generic head, turns it as the photo's camera does, and moves `origin` to `target`. */
export interface HeadPlacement {
  scale: number;
  origin: number[];
  target: number[];
}

export interface PicturePlacement {
  /** The anticlockwise angle of view space in picture space, in radians. */
  roll: number;
  /** In picture space, without any padding. */
  pictureBounds: Bounds;
  /** The largest square of picture space inside the user's crop. It can exceed `pictureBounds`. */
  cropBounds: Bounds;
}

export interface ReliefModel extends PicturePlacement {
  /** The subject as Photo view shows it. */
  sheet: ReliefSheet;
  /** The closed head of a pet or a drawing; null for a person. */
  headSheet: ReliefSheet | null;
  /** The head with its hair or ears, in view space. */
  headBounds: Bounds;
  /** From view space to photo coordinates. */
  photoMatrix: AffineMatrix;
  /** Row-major, from head space to view space. */
  cameraRotation: number[];
  /** In the order of `EYE_SIDES`. */
  eyes: ReliefEye[];
  mouth: ReliefMouth;
  /** XYZ of each layout point. */
  controls: Float32Array;
  /** These match the eyes of `sheet` and of `headSheet`, for glasses. */
  facePlacement: HeadPlacement;
  headFacePlacement: HeadPlacement;
  /** Matches the crown, for hats and hairstyles. */
  skullPlacement: HeadPlacement;
  /** The relative contrast of the grain on the rear of `headSheet`; 0 for flat paint. */
  furContrast: number;
}

type StoredRelief = Omit<ReliefModel, 'sheet' | 'headSheet'> & {
  reliefVersion: number;
  sheet: Uint8Array;
  headSheet: Uint8Array | null;
};

export function encodeReliefModel({ sheet, headSheet, ...fields }: ReliefModel): Uint8Array {
  return encodeContainer({
    ...fields,
    reliefVersion: FORMAT_VERSION,
    sheet: encodeContainer(sheet),
    headSheet: headSheet && encodeContainer(headSheet),
  } satisfies StoredRelief);
}

/** Returns views of `bytes`. Throws if the file is corrupt or has another format version. */
export function parseReliefModel(bytes: Uint8Array): ReliefModel {
  const { reliefVersion, sheet, headSheet, ...fields } = decodeContainer<StoredRelief>(bytes);
  if (reliefVersion !== FORMAT_VERSION) {
    throw new RangeError(`Relief has reliefVersion=${reliefVersion}, expected ${FORMAT_VERSION}`);
  }
  return {
    ...fields,
    sheet: decodeContainer(sheet),
    headSheet: headSheet && decodeContainer<ReliefSheet>(headSheet),
  };
}
