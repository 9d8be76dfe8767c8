import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { BALD_STYLE_ID, DEFAULT_HAIR_PLACEMENT } from '../../constants/hair';
import { HAIR_STYLES, type HairStyle } from '../../data/hairStyles';
import type { HairPlacement, HeadAppearance } from '../../types/appearance';
import type { Project } from '../../types/project';

/** The unsaved choices of the Hair view. */
export interface HairDraft {
  /** Null is the person's own hair. */
  style: HairStyle | null;
  /** The colour of any style, and that of the person's own hair. */
  colorId: string | null;
  dyeId: string | null;
  /** Whether the draft is the hair in the photo. */
  isOriginal: boolean;
  /** Whether `style` has hair to move, resize and colour. */
  isAdjustable: boolean;
  /** The fields that Save stores. */
  appearance: Partial<HeadAppearance>;
  /** The placement at the end of the last gesture. */
  placement: HairPlacement;
  /** Follows a gesture on the UI thread. */
  livePlacement: SharedValue<HairPlacement>;
  selectStyle(style: HairStyle | null): void;
  selectColor(colorId: string | null): void;
  setPlacement(placement: HairPlacement): void;
  /** Copies `livePlacement` to `placement`. */
  commitPlacement(): void;
}

/** Each style keeps its own placement, so trying another one does not lose an adjustment. */
export function useHairDraft({
  hairStyleId,
  hairColorId,
  hairDyeId,
  hairOffsetX,
  hairOffsetY,
  hairScale,
}: Project): HairDraft {
  const [style, setStyle] = useState(HAIR_STYLES.find(({ id }) => id === hairStyleId) ?? null);
  const [colorId, setColorId] = useState(style ? hairColorId : hairDyeId);
  const [dyeId, setDyeId] = useState(hairDyeId);
  const [placements, setPlacements] = useState(
    () => new Map([[style, { hairOffsetX, hairOffsetY, hairScale }]]),
  );
  const getPlacement = (key: HairStyle | null): HairPlacement =>
    placements.get(key) ?? DEFAULT_HAIR_PLACEMENT;
  const livePlacement = useSharedValue(getPlacement(style));

  const storePlacement = (placement: HairPlacement): void =>
    setPlacements((previous) => new Map(previous).set(style, placement));

  return {
    style,
    colorId,
    dyeId,
    isOriginal: style === null && dyeId === null,
    isAdjustable: style !== null && style.id !== BALD_STYLE_ID,
    appearance: {
      hairStyleId: style?.id ?? null,
      hairColorId: colorId,
      hairDyeId: dyeId,
      ...getPlacement(style),
    },
    placement: getPlacement(style),
    livePlacement,
    selectColor(nextColorId) {
      setColorId(nextColorId);
      if (style === null) setDyeId(nextColorId);
    },
    selectStyle(nextStyle) {
      if (nextStyle === style) return;
      livePlacement.set(getPlacement(nextStyle));
      setStyle(nextStyle);
    },
    setPlacement(placement) {
      livePlacement.set(placement);
      storePlacement(placement);
    },
    commitPlacement: () => storePlacement(livePlacement.get()),
  };
}
