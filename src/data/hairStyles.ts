export const HAIR_STYLE_NAMES = {
  crop: 'Crop',
  tousled: 'Tousled',
  slick: 'Slick',
  afro: 'Afro',
  pixie: 'Pixie',
  bob: 'Bob',
  layered: 'Layered',
  long: 'Long',
  ponytail: 'Ponytail',
  braid: 'Braid',
} as const;

export type HairStyleId = keyof typeof HAIR_STYLE_NAMES;

export const HAIR_STYLE_IDS = Object.keys(HAIR_STYLE_NAMES) as HairStyleId[];

/** Side length in pixels of the front render to which hair offsets refer. */
export const HAIR_RENDER_SIZE = 1024;

/** The point about which every style scales, as a fraction of the front render's height. */
export const HAIR_ANCHOR_Y = 0.38;
