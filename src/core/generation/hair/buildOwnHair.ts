import {
  createShellGeometry,
  triangulateShell,
  type HairGeometry,
  type ShellSurface,
} from './hairMesh';
import type { HairInput } from './hairInput';
import { createHairShell, type HairShell } from './hairShell';
import { estimateHairTraits, type HairTraits } from './hairTraits';
import { addHairTufts } from './hairTufts';

export interface OwnHair {
  shell: HairShell;
  surface: ShellSurface;
  traits: HairTraits;
  geometry: HairGeometry;
}

/** Returns the person's own hair, or null if the photo shows none. */
export function buildOwnHair(input: HairInput): OwnHair | null {
  if (!input.analysis.hair.some((value) => value > 0.5)) return null;
  const shell = createHairShell(input);
  const surface = triangulateShell(shell);
  const traits = estimateHairTraits(input.analysis, input.silhouette, shell);
  const geometry = createShellGeometry(surface);
  addHairTufts(geometry, shell, surface, traits);
  return { shell, surface, traits, geometry };
}
