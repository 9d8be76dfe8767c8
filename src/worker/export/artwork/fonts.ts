import { createAsyncCache } from '../../../core/asyncCache';
import { FONT_SUBSETS, FONTS } from '../../../data/export/textStyles';
import type { FontId } from '../../../types/clip';
import { loadAsset } from '../../support/assets';

const loadCachedFace = createAsyncCache<void>(Object.keys(FONTS).length * FONT_SUBSETS.length);

/** Each subset is a family of its own, named like its asset. */
function listFamilies(fontId: FontId): string[] {
  return FONT_SUBSETS.map((subset) => `font_${fontId}_${subset}`);
}

export async function loadFont(fontId: FontId): Promise<void> {
  await Promise.all(
    listFamilies(fontId).map((family) =>
      loadCachedFace(family, async () => {
        // The declared weight prevents synthetic emboldening.
        const face = new FontFace(family, await loadAsset(family), { weight: '800' });
        document.fonts.add(await face.load());
      }),
    ),
  );
}

/** Returns the CSS `font` value for `fontSize` pixels. */
export function getFontShorthand(fontId: FontId, fontSize: number): string {
  return `800 ${fontSize}px ${listFamilies(fontId).join()}, system-ui, sans-serif`;
}
