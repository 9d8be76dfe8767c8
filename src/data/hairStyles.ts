import { HAIR_ANCHOR_Y, HAIR_STYLE_IDS, type HairStyleId } from '../constants/hair';

export interface HairStyle {
  id: HairStyleId;
  name: string;
  /** The asset module of a transparent PNG: the style on the generic head's front render. */
  imageFile: number;
  /** The point about which the image scales, as a fraction of its height. */
  anchorY: number;
}

const STYLE_DETAILS: Record<HairStyleId, Pick<HairStyle, 'name' | 'imageFile'>> = {
  crop: { name: 'Crop', imageFile: require('../../assets/hair/hair_crop_overlay.png') },
  tousled: { name: 'Tousled', imageFile: require('../../assets/hair/hair_tousled_overlay.png') },
  slick: { name: 'Slick', imageFile: require('../../assets/hair/hair_slick_overlay.png') },
  afro: { name: 'Afro', imageFile: require('../../assets/hair/hair_afro_overlay.png') },
  pixie: { name: 'Pixie', imageFile: require('../../assets/hair/hair_pixie_overlay.png') },
  bob: { name: 'Bob', imageFile: require('../../assets/hair/hair_bob_overlay.png') },
  layered: { name: 'Layered', imageFile: require('../../assets/hair/hair_layered_overlay.png') },
  long: { name: 'Long', imageFile: require('../../assets/hair/hair_long_overlay.png') },
  ponytail: { name: 'Ponytail', imageFile: require('../../assets/hair/hair_ponytail_overlay.png') },
  braid: { name: 'Braid', imageFile: require('../../assets/hair/hair_braid_overlay.png') },
};

export const HAIR_STYLES: readonly HairStyle[] = HAIR_STYLE_IDS.map((id) => ({
  id,
  ...STYLE_DETAILS[id],
  anchorY: HAIR_ANCHOR_Y,
}));
