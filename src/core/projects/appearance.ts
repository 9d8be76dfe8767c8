import { DEFAULT_HAIR_PLACEMENT } from '../../constants/hair';
import { headAppearanceSchema, type HeadAppearance } from '../../types/appearance';
import type { ProjectRecord } from '../../types/project';

/** The head as its photo shows it. */
export const DEFAULT_APPEARANCE: HeadAppearance = {
  glassesOn: false,
  glassesId: 'sunglasses',
  hatId: null,
  hairStyleId: null,
  hairColorId: null,
  hairDyeId: null,
  ...DEFAULT_HAIR_PLACEMENT,
  funnyFaceId: null,
  funnyFaceStrength: 0.8,
  friendId: null,
  switchBlend: 0,
};

/** Returns only the appearance fields of `source`, which may be a whole project. */
export function selectAppearance(source: HeadAppearance): HeadAppearance {
  return headAppearanceSchema.parse(source);
}

/** Identifies the fields of the hair, which a head scene reads only while it loads. */
export function getReloadKey(appearance: HeadAppearance): string {
  const { hairStyleId, hairColorId, hairDyeId, hairOffsetX, hairOffsetY, hairScale } = appearance;
  const hairPlacement = [hairOffsetX, hairOffsetY, hairScale * 100].map(Math.round);
  return hairStyleId === null
    ? (hairDyeId ?? '')
    : [hairStyleId, hairColorId, ...hairPlacement].join('_');
}

/** Returns a part of a file name that is equal for appearances that look the same without a friend. */
export function getAppearanceKey(appearance: HeadAppearance): string {
  const { glassesOn, glassesId, hatId, funnyFaceId, funnyFaceStrength } = appearance;
  const funnyFace = funnyFaceId && funnyFaceId + Math.round(100 * funnyFaceStrength);
  return [glassesOn ? glassesId : null, hatId, funnyFace, getReloadKey(appearance)].join('_');
}

/** Returns the record into which Switch morphs, unless that is the plain head. */
export function findFriend(
  records: Readonly<Record<string, ProjectRecord | undefined>>,
  { friendId }: Pick<HeadAppearance, 'friendId'>,
): ProjectRecord | undefined {
  return friendId !== null && records[friendId]?.faceModel ? records[friendId] : undefined;
}
