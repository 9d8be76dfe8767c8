/**
 * Dye keeps a texel's brightness relative to the hair's mean. Dark hair has far greater ratios than
 * light hair, so they are measured above `blackLevel`, in stops, and compressed to `maxStops`.
 */
export const DYE = { blackLevel: 0.07, contrast: 1.25, maxStops: 0.85 };

/** Returns the sRGB `color` of hair whose mean is `hairColor` dyed with `dyeColor`, as the shader does. Channels are in [0, 255]. */
export function dyeHairPixel(color: number[], hairColor: number[], dyeColor: number[]): number[] {
  const getLevel = ([red, green, blue]: number[]): number =>
    (red + green + blue) / 765 + DYE.blackLevel;
  const stops = DYE.contrast * Math.log2(getLevel(color) / getLevel(hairColor));
  return dyeColor.map((value) => value * 2 ** ((DYE.maxStops * stops) / (1 + Math.abs(stops))));
}
