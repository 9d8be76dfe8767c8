import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { formatCssColor } from '../../core/hair/hairColor';
import { parseFaceMesh } from '../../core/mesh/faceMesh';

/** Returns the CSS colour of the person's own hair; null until the mesh file has been parsed. */
export function useOwnHairColor(meshPath: string): string | null {
  const { storage } = useServices();
  const [color, setColor] = useState<string | null>(null);
  useEffect(() => {
    void storage
      .readFileBytes(meshPath)
      .then((bytes) => formatCssColor(parseFaceMesh(bytes).hairColor))
      // The front render reads the same file and reports the failure.
      .catch(() => null)
      .then(setColor);
  }, [meshPath, storage]);
  return color;
}
