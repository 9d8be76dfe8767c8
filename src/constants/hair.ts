import type { HairPlacement } from '../types/appearance';

/** The bundled hairstyles, in the order of the carousel. */
export const HAIR_STYLE_IDS = [
  'bald',
  'buzz',
  'crop',
  'tousled',
  'slick',
  'afro',
  'curls',
  'locs',
  'pixie',
  'bob',
  'layered',
  'long',
  'ponytail',
  'braid',
] as const;

export type HairStyleId = (typeof HAIR_STYLE_IDS)[number];

/** The one style without a mesh. */
export const BALD_STYLE_ID = 'bald';
export type MeshStyleId = Exclude<HairStyleId, typeof BALD_STYLE_ID>;

/** Side length in pixels of the front render to which hair offsets refer. */
export const HAIR_RENDER_SIZE = 1024;

/** Maximum magnitude of a hair offset in pixels. It keeps a hairline between the brows and the crown. */
export const MAX_HAIR_OFFSET = 48;

/** The point about which every style scales, as a fraction of the front render's height. */
export const HAIR_ANCHOR_Y = 0.45;

export const DEFAULT_HAIR_PLACEMENT: HairPlacement = {
  hairOffsetX: 0,
  hairOffsetY: 0,
  hairScale: 1,
};
