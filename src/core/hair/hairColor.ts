import { HAIR_COLORS } from '../../data/hairColors';
import { lerp } from '../math';
import type { FaceMesh } from '../mesh/faceMesh';
import { HAIR_TEXTURE_MEAN, type HairMesh } from './hairMesh';

/** Reflectance of the sheen. Its white part keeps the shape of black hair visible. */
const SHEEN = { white: 0.022, tinted: 0.4 };

/** Returns the CSS colour of `hairColorId`; the person's own colour if it is null or unknown. */
export function selectHairColor(
  hairColorId: string | null,
  { hairColor }: Pick<FaceMesh, 'hairColor'>,
): string {
  return (
    HAIR_COLORS.find(({ id }) => id === hairColorId)?.color ?? `rgb(${hairColor.map(Math.round)})`
  );
}

/** Returns linear RGBA factors in [0, 1] that give the grey texture the linear RGB colour `tint`. */
export function computeHairVertexColors(
  { diffuseLight, sheenLight }: Pick<HairMesh, 'diffuseLight' | 'sheenLight'>,
  tint: number[],
): Float32Array {
  const colors = new Float32Array(4 * diffuseLight.length).fill(1);
  const maxReflectance = Math.max(...tint, Number.EPSILON);
  for (let index = 0; index < diffuseLight.length; index++) {
    const tintedLight = (diffuseLight[index] + SHEEN.tinted * sheenLight[index]) / 255;
    const whiteLight = (SHEEN.white * sheenLight[index]) / 255;
    // One divisor for all channels keeps the hue of a highlight that would exceed 1.
    const divisor = Math.max(HAIR_TEXTURE_MEAN, maxReflectance * tintedLight + whiteLight);
    for (let channel = 0; channel < 3; channel++) {
      // Light in the shade has passed through more hair, which saturates it.
      const saturation = lerp(tint[channel] / maxReflectance, 1, 0.5 + diffuseLight[index] / 510);
      colors[4 * index + channel] =
        (tint[channel] * saturation * tintedLight + whiteLight) / divisor;
    }
  }
  return colors;
}
