import type { GlassesId, HatId } from '../constants/accessories';

export const ACCESSORY_LABELS: Record<GlassesId | HatId, string> = {
  sunglasses: 'Sunglasses',
  aviators: 'Aviators',
  round: 'Round',
  hearts: 'Hearts',
  pixel: 'Pixel shades',
  partyHat: 'Party hat',
  crown: 'Crown',
  graduationCap: 'Graduation cap',
};
