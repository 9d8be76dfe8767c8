import { useServices } from '../../contexts/ServicesContext';
import { parseFaceMesh } from '../../core/mesh/faceMesh';
import { PLAIN_HAIR_COLOR } from '../../core/mesh/plainFaceMesh';
import type { Rgb } from '../../types/model';
import { useAsyncResource } from '../common/useAsyncResource';

export interface OwnHair {
  hairColor: Rgb;
  /** False for a bald head, and for one that headwear covers wholly. */
  canBeDyed: boolean;
}

/** Describes the person's own hair. Returns null until the mesh file has been parsed. */
export function useOwnHair(meshPath: string, isCharacter: boolean): OwnHair | null {
  const { storage } = useServices();
  // The front render reads the same file, and shows the user any failure.
  return useAsyncResource({
    operation: 'readOwnHair',
    key: meshPath,
    loadValue: async () => {
      if (isCharacter) return { hairColor: PLAIN_HAIR_COLOR, canBeDyed: false };
      const { hairColor, hairMaterialWeights } = parseFaceMesh(
        await storage.readFileBytes(meshPath),
      );
      const canBeDyed = hairMaterialWeights.some(
        (weight, index) => index % 2 === 1 && weight > 127,
      );
      return { hairColor, canBeDyed };
    },
  }).latestValue;
}
