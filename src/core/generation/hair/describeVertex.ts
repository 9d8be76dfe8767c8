import { applyRamp, lerp } from '../../math';
import type { ImplicitVolume } from '../../mesh/surfaceNets';
import { computeCameraRotation } from '../camera/photoCamera';
import type { Point3 } from '../shape/controls';
import { measureSkinHeight, sampleHairChart } from './bodySurface';
import type { HairChart } from './hairChart';
import type { HairContext } from './hairContext';
import type { HairVertex } from './hairGeometry';
import { HAIR } from './hairParameters';
import { measureClothHeight, type HeadwearShape } from './headwearShape';
import { sampleGrid } from './viewGrid';

const { vertex: VERTEX } = HAIR;

export interface CoverShape {
  volume: ImplicitVolume;
  chart: HairChart;
  headwear: HeadwearShape | null;
}

/** Returns the quilt's shading: a soft light from above, dark creases, and a drape's folds. */
function computeShade(
  { volume, headwear }: CoverShape,
  { x, y, z }: Point3,
  normal: Point3,
): number {
  const { probeDistance: probe, folds } = VERTEX;
  const openness = volume(x + probe * normal.x, y + probe * normal.y, z + probe * normal.z) / probe;
  const shade =
    (1 + VERTEX.topLight * normal.y) *
    (1 - VERTEX.creaseShade * applyRamp(VERTEX.creaseRamp, openness));
  if (headwear?.kind === 'close') {
    const height = Math.max(0, measureClothHeight(headwear, y, z));
    return shade * (1 - folds.wrapDepth * Math.cos(folds.wrapFrequency * height));
  }
  if (headwear?.kind !== 'draped') return shade;
  const phase = folds.frequency * Math.atan2(y - folds.originY, folds.originZ - z) + x;
  const depth = folds.depth * applyRamp(folds.yRamp, y);
  return shade * (1 + depth * Math.sin(phase + Math.sin(phase / Math.E)));
}

/** Returns a function that decides what a vertex shows. `depths` includes the cover itself. */
export function createVertexDescriber(
  { camera, project, body, regions }: HairContext,
  shape: CoverShape,
  depths: Float32Array,
): (position: Point3, normal: Point3) => HairVertex {
  const [axisX, axisY, axisZ] = computeCameraRotation(camera).slice(6);

  /** Returns the cosine at which the photo sees a point, mirrored if `side` is -1; 0 if it is hidden. */
  function measureFacing({ x, y, z }: Point3, normal: Point3, side: number): number {
    const rayX = side * axisX - camera.perspective * x;
    const rayY = axisY - camera.perspective * y;
    const rayZ = axisZ - camera.perspective * z;
    const cosine =
      (normal.x * rayX + normal.y * rayY + normal.z * rayZ) /
      Math.sqrt(rayX * rayX + rayY * rayY + rayZ * rayZ);
    const point = project(side * x, y, z);
    if (cosine <= 0 || sampleGrid(regions.valid, point) < 0.99) return 0;
    return cosine * applyRamp(VERTEX.occlusionDepthRamp, sampleGrid(depths, point) - point.depth);
  }

  /** Replaces `estimate` by what the photo shows, as far as it sees the point. */
  function observeCoverage(
    estimate: number,
    { x, y, z }: Point3,
    side: number,
    facing: number,
  ): number {
    const point = project(side * x, y, z);
    const cover = sampleGrid(regions.cover, point);
    const person = cover + sampleGrid(regions.exposed, point);
    return estimate + (cover - estimate * person) * applyRamp(VERTEX.seenFacingRamp, facing);
  }

  /** A thin layer at the outline can lie anywhere along the ray, so its position is uncertain. */
  function measureThinWeight({ x, y, z }: Point3): number {
    const point = project(x, y, z);
    const width =
      -sampleGrid(regions.backgroundDistances, point) - sampleGrid(regions.exposedDistances, point);
    return applyRamp(VERTEX.thinLayerRamp, width);
  }

  return (position, normal) => {
    const { x, y, z } = position;
    const height = measureSkinHeight(body, x, y, z);
    const facing = measureFacing(position, normal, 1);
    const mirrorFacing = measureFacing(position, normal, -1);
    const thinWeight = y < HAIR.browY ? 1 : measureThinWeight(position);
    const ownFacing =
      facing - VERTEX.mirrorDominance * thinWeight * Math.max(0, mirrorFacing - facing);
    const prior = sampleHairChart(shape.chart.coverages, x, y, z);
    const expected = observeCoverage(
      prior,
      position,
      -1,
      mirrorFacing - VERTEX.mirrorFacingPenalty,
    );
    const coverage = observeCoverage(expected, position, 1, ownFacing);

    const point = project(x, y, z);
    const cover = sampleGrid(regions.cover, point);
    const skinGap = point.depth - sampleGrid(body.depths, point);
    const jawWeight =
      y < HAIR.regions.hairAnchor.neckY && z > HAIR.faceMinZ
        ? sampleGrid(regions.exposed, point) * applyRamp(VERTEX.jawGapRamp, skinGap)
        : 0;
    // The chart cannot describe the underside of the nose and the chin, whose height is spurious.
    const isOnFace =
      z > HAIR.faceMinZ &&
      Math.abs(x) < VERTEX.faceHalfWidth &&
      y < HAIR.browY &&
      sampleGrid(regions.coverDistances, point) < -VERTEX.faceMargin;
    const thickWeight = isOnFace ? 0 : applyRamp(VERTEX.opaqueHeightRamp, height);
    const clothWeight = applyRamp(HAIR.clothEdgeRamp, measureClothHeight(shape.headwear, y, z));
    const seenCloth = sampleGrid(regions.headwear, point) - clothWeight * cover;
    const hairWeight = 1 - clothWeight - seenCloth * applyRamp(VERTEX.seenFacingRamp, facing);
    const matteWeight =
      applyRamp(VERTEX.matteGapRamp, skinGap) *
      Math.min(1, Math.max(0, ownFacing / VERTEX.seenFacingRamp[0])) *
      applyRamp(VERTEX.matteInsetRamp, -sampleGrid(regions.backgroundDistances, point));
    // Away from the cover, the photo tile has only a blur of its colours.
    const detailWeight = applyRamp(VERTEX.detailRamp, sampleGrid(regions.coverDistances, point));
    // The fade removes a layer of about half its squared cosine, which must not bare the scalp.
    const softness = Math.min(VERTEX.hairSoftness, Math.sqrt(Math.max(0, height)));
    return {
      position,
      normal,
      photoFacing: facing * Math.max(detailWeight, matteWeight),
      coverage: lerp(coverage * (1 - jawWeight), 1, thickWeight),
      matteWeight,
      edgeSoftness: softness * hairWeight,
      shade: computeShade(shape, position, normal),
      hairWeight,
    };
  };
}
