import { DEFAULT_HAIR_PLACEMENT } from '../../constants/hair';
import { headAppearanceSchema, type HeadAppearance } from '../../types/appearance';

/** The head as its photo shows it. */
export const DEFAULT_APPEARANCE: HeadAppearance = {
  glassesOn: false,
  glassesId: 'sunglasses',
  hatId: null,
  hairStyleId: null,
  hairColorId: null,
  ...DEFAULT_HAIR_PLACEMENT,
};

/** Returns only the appearance fields of `source`, which may be a whole project. */
export function selectAppearance(source: HeadAppearance): HeadAppearance {
  return headAppearanceSchema.parse(source);
}

/** Identifies the fields that a head scene reads only while it loads. */
export function getReloadKey(appearance: HeadAppearance): string {
  const { hairStyleId, hairColorId, hairOffsetX, hairOffsetY, hairScale } = appearance;
  const hairPlacement = [hairOffsetX, hairOffsetY, hairScale * 100].map(Math.round);
  return hairStyleId === null ? '' : [hairStyleId, hairColorId, ...hairPlacement].join('_');
}

/** Returns a part of a file name that is equal for appearances that look the same. */
export function getAppearanceKey(appearance: HeadAppearance): string {
  const { glassesOn, glassesId, hatId } = appearance;
  return [glassesOn ? glassesId : null, hatId, getReloadKey(appearance)].join('_');
}
