import {
  createShellGeometry,
  triangulateShell,
  type HairGeometry,
  type ShellSurface,
} from './hairMesh';
import { measureSkullRadii } from '../../mesh/headChart';
import type { FittedPortrait } from '../fittedPortrait';
import type { Silhouette } from '../parsing/silhouette';
import { measureEarCenter } from '../shape/fitEars';
import { fitSkull } from './fitSkull';
import { createHairShell, type HairShell } from './hairShell';
import { estimateHairTraits, type HairTraits } from './hairTraits';
import { addHairTufts } from './hairTufts';

export interface OwnHair {
  shell: HairShell;
  surface: ShellSurface;
  traits: HairTraits;
  geometry: HairGeometry;
  /** The head with its skull inside the hair. */
  headPositions: Float32Array;
}

/** Returns the person's own hair, or null if the photo shows none. */
export function buildOwnHair(
  { asset, analysis, shape, head }: FittedPortrait,
  silhouette: Silhouette,
): OwnHair | null {
  if (!analysis.hair.some((value) => value > 0.5)) return null;
  const skull = fitSkull(asset, head.positions, silhouette, shape);
  const skullRadii = measureSkullRadii(asset, skull.positions);
  const earY = measureEarCenter(asset, skull.positions).y;
  const input = { analysis, silhouette, shape, skull, skullRadii, earY };
  const shell = createHairShell(input);
  const surface = triangulateShell(shell);
  const traits = estimateHairTraits(analysis, input.silhouette, shell);
  const geometry = createShellGeometry(surface);
  addHairTufts(geometry, shell, surface, traits);
  return { shell, surface, traits, geometry, headPositions: skull.positions };
}
