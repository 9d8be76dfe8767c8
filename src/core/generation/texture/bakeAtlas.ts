import type { Steps } from '../../../types/steps';
import type { RgbaImage } from '../../raster/image';
import { paintBody } from '../body/paintBody';
import type { FittedPortrait } from '../fittedPortrait';
import { createAtlas, padIslands, type Atlas } from './atlas';
import { paintSkin } from './paintSkin';

export interface PaintedTorso {
  atlas: Atlas;
  paintNeck(atlas: Atlas): void;
}

/** Paints the person's torso over a copy of `genericAtlas`. */
export function bakeTorso(genericAtlas: RgbaImage, portrait: FittedPortrait): PaintedTorso {
  const atlas = createAtlas(genericAtlas);
  return { atlas, paintNeck: paintBody(atlas, portrait) };
}

/** Paints the skin over a copy of the atlas of `torso`. */
export function* bakeAtlas(
  torso: PaintedTorso,
  portrait: FittedPortrait,
): Steps<{ atlas: Atlas; skinShades: Uint8Array }> {
  const atlas = { pixels: torso.atlas.pixels.slice(), isPainted: torso.atlas.isPainted.slice() };
  const skinShades = yield* paintSkin(atlas, portrait);
  torso.paintNeck(atlas);
  padIslands(atlas);
  return { atlas, skinShades };
}
