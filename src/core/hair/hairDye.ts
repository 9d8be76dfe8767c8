/**
 * Dye keeps a texel's brightness relative to the hair's mean, in stops. Dark hair spans more stops
 * than light hair can, so its highlights are compressed; `blackLevel` keeps its noise small.
 * Shadows gain `saturation` and highlights lose it.
 */
export const DYE = {
  blackLevel: 0.06,
  contrast: 0.75,
  compression: 1.1,
  offset: 0.24,
  saturation: 0.3,
};

/** Returns the sRGB `color` of hair whose mean is `hairColor` dyed with `dyeColor`, as the shader does. Channels are in [0, 255]. */
export function dyeHairPixel(color: number[], hairColor: number[], dyeColor: number[]): number[] {
  const getLevel = ([red, green, blue]: number[]): number =>
    (red + green + blue) / 765 + DYE.blackLevel;
  const stops = DYE.contrast * Math.log2(getLevel(color) / getLevel(hairColor));
  const shade = stops / (1 + DYE.compression * Math.max(0, stops)) - DYE.offset;
  return dyeColor.map((value) => 255 * (value / 255) ** (1 - DYE.saturation * shade) * 2 ** shade);
}
