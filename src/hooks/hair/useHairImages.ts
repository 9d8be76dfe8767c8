import { BALD_STYLE_ID, DEFAULT_HAIR_PLACEMENT } from '../../constants/hair';
import { colors } from '../../constants/theme';
import { DEFAULT_APPEARANCE } from '../../core/projects/appearance';
import type { HairStyle } from '../../data/hairStyles';
import type { HeadImageRequest } from '../../services/model/headImages';
import type { HairPlacement, HeadAppearance } from '../../types/appearance';
import type { HeadLayer } from '../../types/head';
import type { HairDraft } from './useHairDraft';
import { useHeadImage } from '../model/useHeadImage';

const IMAGE_SIZE = 832;

export interface OverlayImage {
  /** Distinct for each distinct image. */
  key: string;
  /** A data URI, or the style whose bundled picture to show. */
  source: string | HairStyle;
  anchorY: number;
  /** The placement at which the image was rendered. */
  placement: HairPlacement;
}

export interface HairImages {
  /** Front renders with the hair in the photo, with that hair in the selected dye, and bald. */
  originalUri: string | undefined;
  ownHairUri: string | undefined;
  bareUri: string | undefined;
  /** The style's bundled image until a render fitted to this head replaces it. */
  overlay: OverlayImage | null;
  isLoading: boolean;
  hasFailed: boolean;
  retryRender(): void;
}

function createRequest(layer: HeadLayer, appearance: Partial<HeadAppearance>): HeadImageRequest {
  const background = layer === 'hair' ? null : colors.sceneBackground;
  // The Hair view shows the head without its accessories and its funny face.
  return {
    appearance: { ...DEFAULT_APPEARANCE, ...appearance },
    shot: { layer, framing: 'fixed' },
    size: IMAGE_SIZE,
    background,
  };
}

export function useHairImages(
  projectId: string,
  { style, isAdjustable, colorId, dyeId, placement }: HairDraft,
): HairImages {
  const original = useHeadImage(projectId, createRequest('all', {}));
  const ownHair = useHeadImage(projectId, createRequest('all', { hairDyeId: dyeId }));
  const bare = useHeadImage(projectId, createRequest('all', { hairStyleId: BALD_STYLE_ID }));
  const fitted = useHeadImage(
    projectId,
    style && isAdjustable
      ? createRequest('hair', { hairStyleId: style.id, hairColorId: colorId, ...placement })
      : null,
  );
  const renders = [original, ownHair, bare, fitted];

  function selectOverlay(): OverlayImage | null {
    if (!style || !isAdjustable) return null;
    const { id, anchorY } = style;
    if (fitted.image?.appearance.hairStyleId !== id)
      return { key: id, source: style, anchorY, placement: DEFAULT_HAIR_PLACEMENT };
    const { uri, appearance } = fitted.image;
    return { key: JSON.stringify(appearance), source: uri, anchorY, placement: appearance };
  }

  return {
    originalUri: original.image?.uri,
    ownHairUri: ownHair.image?.uri,
    bareUri: bare.image?.uri,
    overlay: selectOverlay(),
    isLoading: renders.some(({ isLoading }) => isLoading),
    hasFailed: renders.some(({ hasFailed }) => hasFailed),
    retryRender: () => renders.forEach(({ retryRender }) => retryRender()),
  };
}
