import {
  createShellGeometry,
  triangulateShell,
  type HairGeometry,
  type ShellSurface,
} from './hairMesh';
import { createHairShell, type HairShell, type HairShellInput } from './hairShell';
import { estimateHairTraits, type HairTraits } from './hairTraits';

export interface OwnHair {
  shell: HairShell;
  surface: ShellSurface;
  traits: HairTraits;
  geometry: HairGeometry;
}

/** Returns the person's own hair, or null if the photo shows none. */
export function buildOwnHair(input: HairShellInput): OwnHair | null {
  if (!input.analysis.hair.some((value) => value > 0.5)) return null;
  const shell = createHairShell(input);
  const surface = triangulateShell(shell);
  const traits = estimateHairTraits(input.analysis, shell);
  const geometry = createShellGeometry(surface);
  return { shell, surface, traits, geometry };
}
