import { HAIR_COLORS } from '../../data/hairColors';
import type { FaceMesh } from '../mesh/faceMesh';

/** Returns the CSS colour of `hairColorId`; the person's own colour if it is null or unknown. */
export function selectHairColor(
  hairColorId: string | null,
  { hairColor }: Pick<FaceMesh, 'hairColor'>,
): string {
  return (
    HAIR_COLORS.find(({ id }) => id === hairColorId)?.color ?? `rgb(${hairColor.map(Math.round)})`
  );
}
