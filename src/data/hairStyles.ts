import { HAIR_ANCHOR_Y, HAIR_STYLE_IDS, type HairStyleId } from '../constants/hair';

export interface HairStyle {
  id: HairStyleId;
  name: string;
  /** The asset module of a transparent PNG: the style's shape on the default head, to be tinted. */
  imageFile: number;
  /** The translucent black and white that shade `imageFile`. */
  shadingFile: number;
  /** The point about which the image scales, as a fraction of its height. */
  anchorY: number;
}

const STYLE_DETAILS: Record<HairStyleId, Omit<HairStyle, 'id' | 'anchorY'>> = {
  bald: {
    name: 'Bald',
    imageFile: require('../../assets/hair/hair_bald_overlay.png'),
    shadingFile: require('../../assets/hair/hair_bald_shading.png'),
  },
  buzz: {
    name: 'Buzz',
    imageFile: require('../../assets/hair/hair_buzz_overlay.png'),
    shadingFile: require('../../assets/hair/hair_buzz_shading.png'),
  },
  crop: {
    name: 'Crop',
    imageFile: require('../../assets/hair/hair_crop_overlay.png'),
    shadingFile: require('../../assets/hair/hair_crop_shading.png'),
  },
  tousled: {
    name: 'Tousled',
    imageFile: require('../../assets/hair/hair_tousled_overlay.png'),
    shadingFile: require('../../assets/hair/hair_tousled_shading.png'),
  },
  slick: {
    name: 'Slick',
    imageFile: require('../../assets/hair/hair_slick_overlay.png'),
    shadingFile: require('../../assets/hair/hair_slick_shading.png'),
  },
  afro: {
    name: 'Afro',
    imageFile: require('../../assets/hair/hair_afro_overlay.png'),
    shadingFile: require('../../assets/hair/hair_afro_shading.png'),
  },
  curls: {
    name: 'Curls',
    imageFile: require('../../assets/hair/hair_curls_overlay.png'),
    shadingFile: require('../../assets/hair/hair_curls_shading.png'),
  },
  locs: {
    name: 'Locs',
    imageFile: require('../../assets/hair/hair_locs_overlay.png'),
    shadingFile: require('../../assets/hair/hair_locs_shading.png'),
  },
  pixie: {
    name: 'Pixie',
    imageFile: require('../../assets/hair/hair_pixie_overlay.png'),
    shadingFile: require('../../assets/hair/hair_pixie_shading.png'),
  },
  bob: {
    name: 'Bob',
    imageFile: require('../../assets/hair/hair_bob_overlay.png'),
    shadingFile: require('../../assets/hair/hair_bob_shading.png'),
  },
  layered: {
    name: 'Layered',
    imageFile: require('../../assets/hair/hair_layered_overlay.png'),
    shadingFile: require('../../assets/hair/hair_layered_shading.png'),
  },
  long: {
    name: 'Long',
    imageFile: require('../../assets/hair/hair_long_overlay.png'),
    shadingFile: require('../../assets/hair/hair_long_shading.png'),
  },
  ponytail: {
    name: 'Ponytail',
    imageFile: require('../../assets/hair/hair_ponytail_overlay.png'),
    shadingFile: require('../../assets/hair/hair_ponytail_shading.png'),
  },
  braid: {
    name: 'Braid',
    imageFile: require('../../assets/hair/hair_braid_overlay.png'),
    shadingFile: require('../../assets/hair/hair_braid_shading.png'),
  },
};

export const HAIR_STYLES: readonly HairStyle[] = HAIR_STYLE_IDS.map((id) => ({
  id,
  ...STYLE_DETAILS[id],
  anchorY: HAIR_ANCHOR_Y,
}));
