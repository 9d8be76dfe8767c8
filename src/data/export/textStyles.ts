import type { FontId, HeadlineStyle, SceneryId, TextStyle } from '../../types/clip';

/** The Fontsource package and weight of each font, and its line height in em. */
export const FONTS: Record<FontId, { packageName: string; weight: number; lineHeight: number }> = {
  rounded: { packageName: 'baloo-2', weight: 800, lineHeight: 0.98 },
  script: { packageName: 'pacifico', weight: 400, lineHeight: 1.08 },
  condensed: { packageName: 'anton', weight: 400, lineHeight: 1.08 },
  pixel: { packageName: 'press-start-2p', weight: 400, lineHeight: 1.35 },
};

/** Characters outside these subsets are drawn in the system's bold font. */
export const FONT_SUBSETS = ['latin', 'latin_ext'] as const;

const WHITE = ['#FFFFFF', '#FFFFFF'] as const;
const GOLD = ['#FFF6B8', '#FFB81F'] as const;

export const CAPTION_STYLE: TextStyle = {
  fontId: 'rounded',
  fillColors: WHITE,
  outlineColor: '#16101F',
};

export const CAPTION_HIGHLIGHT_COLOR = '#FFE11A';

/** A headline takes the style of its scenery; `plain` suits any colour or picture. */
export const HEADLINE_STYLES: Record<SceneryId | 'plain', HeadlineStyle> = {
  plain: {
    ...CAPTION_STYLE,
    outlineColor: '#2A1454',
    nameColors: GOLD,
    entrance: 'pop',
    angle: -2,
  },
  party: {
    fontId: 'rounded',
    fillColors: ['#FFFFFF', '#FFE9F6'],
    nameColors: GOLD,
    outlineColor: '#45108A',
    entrance: 'pop',
    angle: -3,
  },
  gala: {
    fontId: 'condensed',
    fillColors: GOLD,
    nameColors: WHITE,
    outlineColor: '#170B3B',
    entrance: 'slam',
    angle: -3,
  },
  hearts: {
    fontId: 'script',
    fillColors: ['#FFFFFF', '#FFE3EC'],
    nameColors: ['#FFF4D1', '#FFD37A'],
    outlineColor: '#8F0A3C',
    entrance: 'wipe',
    angle: -4,
  },
  blossom: {
    fontId: 'script',
    fillColors: ['#FFFFFF', '#FFF8E1'],
    nameColors: GOLD,
    outlineColor: '#075A57',
    entrance: 'wipe',
    angle: -4,
  },
  rain: {
    fontId: 'script',
    fillColors: ['#FFFFFF', '#D9ECFF'],
    nameColors: ['#D5F0FF', '#86CBFF'],
    outlineColor: '#14213F',
    entrance: 'wipe',
    angle: -2,
  },
  sunrise: {
    fontId: 'rounded',
    fillColors: ['#FFFFFF', '#FFF1CF'],
    nameColors: ['#FFF9B0', '#FFD93B'],
    outlineColor: '#B8380F',
    entrance: 'pop',
    angle: -2,
  },
  drama: {
    fontId: 'condensed',
    fillColors: ['#FFFFFF', '#FFD9C7'],
    nameColors: GOLD,
    outlineColor: '#1A0205',
    entrance: 'slam',
    angle: -4,
  },
  neon: {
    fontId: 'pixel',
    fillColors: WHITE,
    nameColors: ['#B5FCFF', '#22D8F5'],
    outlineColor: '#0B0220',
    entrance: 'slam',
    angle: 0,
  },
};
