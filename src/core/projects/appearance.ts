import { DEFAULT_HAIR_PLACEMENT } from '../../constants/hair';
import { headAppearanceSchema, type HeadAppearance } from '../../types/appearance';
import type { Project, ProjectRecord } from '../../types/project';
import { DEFAULT_PHOTO_FRAMING } from '../photoView/photoFraming';

/** The head as its photo shows it. */
export const DEFAULT_APPEARANCE: HeadAppearance = {
  viewMode: '3d',
  photoFraming: DEFAULT_PHOTO_FRAMING,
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

/** Identifies the view mode and the hair, which a head scene reads only while it loads. */
export function getReloadKey(appearance: HeadAppearance): string {
  if (appearance.viewMode === 'photo') return appearance.viewMode;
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
  const framing = Object.values(appearance.viewMode === 'photo' ? appearance.photoFraming : []).map(
    (value) => Math.round(100 * value),
  );
  return [
    glassesOn ? glassesId : null,
    hatId,
    funnyFace,
    getReloadKey(appearance),
    ...framing,
  ].join('_');
}

/** Returns the record into which Switch morphs, unless that is the plain head. Only people in 3D morph. */
export function findFriend(
  records: Readonly<Record<string, ProjectRecord | undefined>>,
  { id, friendId, viewMode }: Pick<Project, 'id' | 'friendId' | 'viewMode'>,
): ProjectRecord | undefined {
  const friend = friendId !== null && viewMode === '3d' ? records[friendId] : undefined;
  return friend?.faceModel && !friend.isCharacter && !records[id]?.isCharacter ? friend : undefined;
}
