/** Design tokens. No other module defines a UI colour or a font size. */

export const colors = {
  background: '#000000',
  card: '#111114',
  raisedCard: '#1A1A1F',
  /** Translucent: Chromium's software compositor erases part of a canvas under an opaque input. */
  inputFill: 'rgba(255, 255, 255, 0.04)',
  bottomBar: '#0A0A0F',
  border: '#1F1F28',
  strongBorder: '#34343F',
  text: '#FFFFFF',
  secondaryText: '#9CA3AF',
  disabledText: '#6B7280',
  accent: '#A855F7',
  lightAccent: '#C084FC',
  deepAccent: '#7C3AED',
  /** `accentTint` over `raisedCard`. */
  selectedChip: '#312342',
  accentTint: 'rgba(168, 85, 247, 0.16)',
  transparentAccent: 'rgba(168, 85, 247, 0)',
  error: '#EF4444',
  /** Keeps a contrast ratio of 4.5 on raised cards and on `errorTint`. */
  errorText: '#F87171',
  errorTint: 'rgba(239, 68, 68, 0.12)',
  warning: '#EAB308',
  success: '#22C55E',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  /** Drawn under lines and labels that overlay a photo. */
  overlayShadow: 'rgba(0, 0, 0, 0.45)',
  /** Light enough to show black hair. */
  sceneBackground: '#5A566B',
  /** Replaces transparent pixels and pads a crop that extends past the photo. */
  photoFill: '#D9D9DC',
} as const;

export const primaryGradient = [colors.lightAccent, colors.deepAccent] as const;

/** Plain backgrounds offered for exports. */
export const exportBackgrounds = [
  { name: 'Slate', color: colors.sceneBackground },
  { name: 'Violet', color: '#6D4BC4' },
  { name: 'Sky', color: '#8EC5E8' },
  { name: 'Mint', color: '#9AD8B8' },
  { name: 'Sand', color: '#EBD3A8' },
  { name: 'White', color: '#F5F5F7' },
] as const;

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48, gutter: 24 } as const;

export const radii = { sm: 8, md: 12, card: 16, sheet: 20, button: 28 } as const;

export const MIN_TOUCH_TARGET = 44;

/** Values for the `boxShadow` style property. */
export const glows = {
  button: '0 0 20px rgba(168, 85, 247, 0.45)',
  selection: '0 0 10px rgba(168, 85, 247, 0.22)',
} as const;

/** Each weight of Inter is its own family, so a style never sets `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

/** Layouts are designed for system text sizes up to this factor. */
export const MAX_FONT_SCALE = 1.3;

export const typography = {
  title: { fontFamily: fontFamilies.extraBold, fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  subheading: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 26 },
  button: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  strongBody: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  strongSmall: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
} as const;

export type ColorName = keyof typeof colors;
export type TextVariant = keyof typeof typography;
