import type { IndexedSurface } from '../../mesh/surfaceNets';
import { smoothProfile } from '../../raster/profile';
import type { Point3 } from '../shape/controls';
import type { HairContext } from './hairContext';
import type { HairVertex } from './hairGeometry';
import { HAIR } from './hairParameters';
import { sampleGrid } from './viewGrid';

const { brim: BRIM } = HAIR;

/** An elliptical plate: a hat's brim or a cap's peak. The crown hides its middle. */
export interface Brim {
  center: Point3;
  halfWidth: number;
  /** Along the slope. */
  halfLength: number;
  /** Rise per unit of Z. */
  slope: number;
  /** Fall per squared unit of X. */
  curvature: number;
  /** Distance in front of `center` from which the plate is level. */
  levelZ: number;
}

function getBrimPoint(brim: Brim, spoke: number, ratio: number): [number, number, number] {
  const angle = (2 * Math.PI * spoke) / BRIM.spokeCount;
  const x = ratio * brim.halfWidth * Math.sin(angle);
  const z = (ratio * brim.halfLength * Math.cos(angle)) / Math.hypot(1, brim.slope);
  return [
    brim.center.x + x,
    brim.center.y + brim.slope * Math.min(z, brim.levelZ) - brim.curvature * x * x,
    brim.center.z + z,
  ];
}

/** Returns the greatest length of a spoke, as a ratio, whose end hides no background or face. */
function fitSpoke({ project, regions }: HairContext, brim: Brim, spoke: number): number {
  let ratio = 1;
  for (; ratio > BRIM.minSpokeRatio; ratio -= 0.01) {
    const point = project(...getBrimPoint(brim, spoke, ratio));
    const hidesFace =
      point.depth > HAIR.faceMinZ && sampleGrid(regions.exposedDistances, point) > BRIM.faceOverlap;
    const isNearCloth = sampleGrid(regions.coverDistances, point) > -BRIM.maxCroppedDistance;
    const isPlausible = isNearCloth || sampleGrid(regions.pictureDistances, point) > 0;
    if (isPlausible && !hidesFace && sampleGrid(regions.backgroundDistances, point) < 0) break;
  }
  return ratio;
}

/** Adds both faces of `brim` to `surface`. It is too thin for the volume's grid. */
export function appendBrim(
  context: HairContext,
  brim: Brim,
  { positions, indices }: IndexedSurface,
): void {
  const { spokeCount, ringCount, halfThickness } = BRIM;
  const spokeRatios = Array.from({ length: spokeCount }, (_, spoke) =>
    fitSpoke(context, brim, spoke),
  );
  const ratios = smoothProfile(
    [...spokeRatios, ...spokeRatios, ...spokeRatios],
    BRIM.smoothingRadius,
  ).slice(spokeCount);
  const firstVertex = positions.length / 3;
  // Rings run from the centre of the upper face over the edge to the centre of the lower face.
  for (let ring = 0; ring < 2 * ringCount; ring++) {
    const side = ring < ringCount ? 1 : -1;
    const ringRatio = Math.sqrt(
      Math.min(ring + 0.01, 2 * ringCount - 0.99 - ring) / (ringCount - 1),
    );
    for (let spoke = 0; spoke < spokeCount; spoke++) {
      const [x, y, z] = getBrimPoint(brim, spoke, ringRatio * ratios[spoke]);
      positions.push(x, y + side * halfThickness, z);
      if (ring === 0) continue;
      const vertex = firstVertex + ring * spokeCount + spoke;
      const next = vertex - spoke + ((spoke + 1) % spokeCount);
      indices.push(vertex - spokeCount, vertex, next, vertex - spokeCount, next, next - spokeCount);
    }
  }
}

/** Returns `vertex` as opaque cloth. */
export function describeBrimVertex(vertex: HairVertex): HairVertex {
  const { x, z } = vertex.position;
  return {
    ...vertex,
    layer: 'brim',
    quiltPoint: { x, y: BRIM.quiltCenter.y, z: z + BRIM.quiltCenter.z },
    mirrorFacing: 0,
    coverage: 1,
    matteWeight: 0,
    edgeSoftness: 0,
    shade: 1 + HAIR.vertex.topLight * vertex.normal.y,
    hairWeight: 0,
  };
}
