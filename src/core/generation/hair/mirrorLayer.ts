import { applyRamp, lerp } from '../../math';
import type { CoverMeasurements } from './hairContext';
import type { HairGeometry } from './hairGeometry';
import { HAIR } from './hairParameters';
import { CELLS_PER_UNIT, getCellAt, getCellX } from './viewGrid';

/** Returns how far the far side of a turned head is inferred from the near one. Hair that hangs fuller on the far side is seen as it is. */
export function measureMirrorWeight({
  camera: { yaw },
  body,
  regions,
}: Omit<CoverMeasurements, 'mirrorWeight'>): number {
  const { yRange, minArea, ratioRamp, yawRamp } = HAIR.symmetry.fullerSide;
  const areas = [minArea, 0];
  for (let cell = getCellAt(0, yRange[1]), end = getCellAt(0, yRange[0]); cell < end; cell++) {
    if (body.distances[cell] < 0)
      areas[Number(getCellX(cell) * yaw > 0)] += regions.hair[cell] / CELLS_PER_UNIT ** 2;
  }
  const seenWeight = applyRamp(ratioRamp, areas[1] / areas[0]) * applyRamp(yawRamp, Math.abs(yaw));
  return applyRamp(HAIR.mirrorYawRamp, Math.abs(yaw)) * (1 - seenWeight);
}

/** Hair on the shoulders keeps its own two sides, unless the turn is so great that the chin hides one. */
export function computeMirrorReach(yaw: number, y: number): number {
  return 1 - applyRamp(HAIR.bodyYRamp, y) * applyRamp(HAIR.symmetry.shoulderYawRamp, Math.abs(yaw));
}

/** Returns how far the cover at a point on the far side of a turned head mirrors the near side. */
export function computeSymmetry(
  { camera: { yaw }, mirrorWeight }: CoverMeasurements,
  x: number,
  y: number,
  z: number,
): number {
  const { xRamp, throat, fringeOffset, strongTurnOffset, fringeYawRamp, fringeYRamp, fringeZRamp } =
    HAIR.symmetry;
  if (x * yaw <= 0) return 0;
  // After a slight turn the photo shows the fringe on both sides, and it is rarely symmetric.
  const offset = lerp(
    strongTurnOffset,
    fringeOffset * applyRamp(fringeYRamp, y) * applyRamp(fringeZRamp, z),
    applyRamp(fringeYawRamp, Math.abs(yaw)),
  );
  const throatWeight =
    applyRamp(throat.xRamp, Math.abs(x)) *
    applyRamp(throat.topRamp, y) *
    applyRamp(throat.bottomRamp, y);
  return (
    mirrorWeight *
    Math.max(applyRamp(xRamp, Math.abs(x) - offset), throatWeight) *
    computeMirrorReach(yaw, y)
  );
}

/** Draws the side that a turn hides a second time, with the photo of the visible side over its quilt. */
export function addMirrorLayer({ vertices, indices }: HairGeometry): void {
  const copies = new Map<number, number>();
  const getCopy = (index: number): number => {
    if (!copies.has(index)) {
      const photoFacing = vertices[index].mirrorFacing;
      copies.set(index, vertices.length);
      vertices.push({
        ...vertices[index],
        layer: 'mirror',
        photoFacing,
        coverage: 0,
        matteWeight: 1,
      });
    }
    return copies.get(index) ?? index;
  };
  const isMirrored = (index: number): boolean =>
    vertices[index].mirrorFacing > HAIR.vertex.minMirrorFacing;
  for (let start = 0, end = indices.length; start < end; start += 3) {
    const triangle = indices.slice(start, start + 3);
    if (triangle.some(isMirrored)) indices.push(...triangle.map(getCopy));
  }
}
