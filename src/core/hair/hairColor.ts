import { HAIR_COLORS } from '../../data/hairColors';
import type { Rgb } from '../../types/model';
import { lerp } from '../math';
import type { FaceMesh } from '../mesh/faceMesh';
import { HAIR_TEXTURE_MEAN, type HairMesh } from './hairMesh';

/** Returns the colour of `hairColorId`; the person's own colour if it is null or unknown. */
export function selectHairColor(
  hairColorId: string | null,
  { hairColor }: Pick<FaceMesh, 'hairColor'>,
): Rgb {
  return HAIR_COLORS.find(({ id }) => id === hairColorId)?.color ?? hairColor;
}

export function formatCssColor(color: Rgb): string {
  return `rgb(${color.map(Math.round)})`;
}

/** Returns linear RGBA factors in [0, 1] that give the grey texture the linear RGB colour `tint`. */
export function computeHairVertexColors(
  { shades, alphas }: Pick<HairMesh, 'shades' | 'alphas'>,
  tint: number[],
): Float32Array {
  const maxReflectance = Math.max(...tint, Number.EPSILON);
  const palette = Array.from({ length: 256 }, (_, level) => {
    const shade = Math.min(level / 128, HAIR_TEXTURE_MEAN / maxReflectance);
    // Light in the shade has passed through more hair, which saturates it.
    return tint.map(
      (value) =>
        (value * shade * lerp(value / maxReflectance, 1, 0.65 + 0.35 * Math.min(1, level / 128))) /
        HAIR_TEXTURE_MEAN,
    );
  });
  const colors = new Float32Array(4 * shades.length);
  for (let vertex = 0; vertex < shades.length; vertex++) {
    colors.set(palette[shades[vertex]], 4 * vertex);
    colors[4 * vertex + 3] = alphas[vertex] / 255;
  }
  return colors;
}
