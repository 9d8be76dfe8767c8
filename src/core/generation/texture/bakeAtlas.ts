import type { Steps } from '../../../types/steps';
import type { RgbaImage } from '../../raster/image';
import { paintBody } from '../body/paintBody';
import type { FittedPortrait } from '../fittedPortrait';
import { createAtlas, padIslands, type Atlas } from './atlas';
import { paintSkin } from './paintSkin';

/** Paints the person over a copy of `genericAtlas`. Each painter writes its own region. */
export function* bakeAtlas(
  genericAtlas: RgbaImage,
  portrait: FittedPortrait,
): Steps<{ atlas: Atlas; skinShades: Uint8Array }> {
  const atlas = createAtlas(genericAtlas);
  const skinShades = yield* paintSkin(atlas, portrait);
  yield;
  paintBody(atlas, portrait);
  padIslands(atlas);
  return { atlas, skinShades };
}
