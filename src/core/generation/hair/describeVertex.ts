import { applyRamp, lerp, smoothstep } from '../../math';
import type { ImplicitVolume } from '../../mesh/surfaceNets';
import type { Point3 } from '../shape/controls';
import { measureSkinHeight, sampleHairChart } from './bodySurface';
import type { HairChart } from './hairChart';
import type { HairContext } from './hairContext';
import type { HairVertex } from './hairGeometry';
import { unrollPonytail } from './tiedHairVolume';
import { HAIR } from './hairParameters';
import { measureClothHeight, type HeadwearShape } from './headwearShape';
import { computeMirrorReach, computeSymmetry } from './mirrorLayer';
import {
  applyObservation,
  computeTrust,
  type Observation,
  type PhotoObserver,
} from './photoObserver';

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
  if (headwear?.kind === 'brimmed') {
    const height = measureClothHeight(headwear, y, z);
    const { shade: shadowShade, bottomRamp, topRamp } = VERTEX.brimShadow;
    return shade * (1 - shadowShade * applyRamp(bottomRamp, height) * applyRamp(topRamp, height));
  }
  if (headwear?.kind === 'close') {
    const height = Math.max(0, measureClothHeight(headwear, y, z));
    return shade * (1 - folds.wrapDepth * Math.cos(folds.wrapFrequency * height));
  }
  if (headwear?.kind !== 'draped') return shade;
  const phase = folds.frequency * Math.atan2(y - folds.originY, folds.originZ - z) + x;
  const depth = folds.depth * applyRamp(folds.yRamp, y);
  return shade * (1 + depth * Math.sin(phase + Math.sin(phase / Math.E)));
}

/** Returns the opacity of the quilt at a point that is `height` above the skin. */
function computeCoverage(
  { chart }: CoverShape,
  { x, y, z }: Point3,
  height: number,
  [own, mirror]: Observation[],
): number {
  const prior = sampleHairChart(chart.coverages, x, y, z);
  const expected = applyObservation(prior, mirror, HAIR.observation.mirrorTrust, y, z);
  let coverage = applyObservation(expected, own, computeTrust(own, mirror, y), y, z);
  if (z > HAIR.faceMinZ && y < HAIR.browY) {
    const { exposure, skinGap, coverDistance } =
      mirror.bodyDistance > own.bodyDistance + VERTEX.faceMargin ? mirror : own;
    if (y < VERTEX.jawY) coverage *= 1 - exposure * applyRamp(VERTEX.jawGapRamp, skinGap);
    // The chart cannot describe the underside of the nose and the chin, whose height is spurious.
    const isOverSkin =
      coverDistance < -VERTEX.faceMargin &&
      own.coverDistance < 0 &&
      skinGap < -VERTEX.jawGapRamp[1];
    if (Math.abs(x) < VERTEX.faceHalfWidth && isOverSkin) return coverage;
  }
  return lerp(coverage, 1, applyRamp(VERTEX.opaqueHeightRamp, height));
}

/** Returns the loss of coverage near the ends of hanging hair. */
function measureThinning({ volume }: CoverShape, { x, y, z }: Point3, normal: Point3): number {
  const { yRamp, drops, inset, thinning } = VERTEX.ends;
  if (y > yRamp[0]) return 0;
  let outsideSum = 0;
  for (const drop of drops) {
    const depth = inset + drop / 2;
    const distance = volume(x - depth * normal.x, y - drop, z - depth * normal.z);
    outsideSum += smoothstep(-inset / 2, inset / 2, distance);
  }
  return (thinning * applyRamp(yRamp, y) * outsideSum) / drops.length;
}

/** Returns the cosine at which the photo sees a point, less wherever its colour is unreliable. */
function computePhotoFacing(
  { camera, regions, mirrorWeight }: HairContext,
  own: Observation,
  { x, y }: Point3,
): number {
  const { rim, stray } = VERTEX;
  // The rim has the background's light, and the far side of a turn stretches it in the front view.
  const rimWeight = lerp(
    rim.weight,
    0,
    mirrorWeight * Number(x * camera.yaw > 0) * applyRamp(HAIR.symmetry.xRamp, Math.abs(x)),
  );
  // Hair that stands out past a hood would be a lump in its outline, so that shows cloth.
  const strayWeight =
    regions.isDraped && y > 0 && own.personDistance < stray.minInset
      ? applyRamp(stray.bodyRamp, own.bodyDistance) * applyRamp(stray.clothRamp, own.cloth)
      : 0;
  return (
    own.facing *
    lerp(rimWeight, 1, applyRamp(rim.insetRamp, own.personDistance)) *
    (1 - strayWeight)
  );
}

/** The fade removes a layer of about half its squared cosine, which must not bare the scalp. */
function computeEdgeSoftness(y: number, height: number, observations: Observation[]): number {
  const outlineThickness =
    y > HAIR.browY
      ? Math.max(
          ...observations.map(({ personDistance, bodyDistance }) => personDistance - bodyDistance),
        )
      : height;
  return Math.min(VERTEX.hairSoftness, Math.sqrt(Math.max(0, Math.min(height, outlineThickness))));
}

/** Decides what a vertex of the volume shows. */
export function describeVertex(
  context: HairContext,
  shape: CoverShape,
  observePoint: PhotoObserver,
  position: Point3,
  normal: Point3,
): HairVertex {
  const { camera, body, coveredEars, ponytail } = context;
  const { x, y, z } = position;
  const height = measureSkinHeight(body, x, y, z);
  const symmetry = computeSymmetry(context, x, y, z);
  const own = observePoint(position, normal, 1);
  own.facing *= 1 - symmetry * symmetry;
  const mirror = observePoint(position, normal, -1);
  const clothWeight = applyRamp(HAIR.clothEdgeRamp, measureClothHeight(shape.headwear, y, z));
  const seenWeight = applyRamp(HAIR.observation.facingRamp, own.facing);
  const hairWeight = 1 - clothWeight - seenWeight * (own.cloth - clothWeight * own.cover);
  const matteWeight =
    applyRamp(VERTEX.matteGapRamp, own.skinGap) *
    applyRamp(VERTEX.matteInsetRamp, own.personDistance) *
    applyRamp(VERTEX.matteTrustRamp, computeTrust(own, mirror, y));
  // Away from the cover, the photo tile has only a blur of its colours.
  const detailWeight = applyRamp(VERTEX.detailRamp, own.coverDistance);
  const photoFacing =
    computePhotoFacing(context, own, position) * Math.max(detailWeight, matteWeight);
  const mirrorWeight =
    applyRamp(VERTEX.mirrorRatioRamp, photoFacing / (mirror.facing || 1)) *
    applyRamp(HAIR.hairline.hiddenFacingRamp, photoFacing) *
    context.mirrorWeight *
    Number(x * camera.yaw > 0) *
    computeMirrorReach(camera.yaw, y);
  // Under an exposed ear, hair beside the jaw and the neck hangs behind them.
  const isBehindEar = y < VERTEX.jawY && !coveredEars[Number(x > 0)];
  const ignoreCover = (observation: Observation): Observation => ({ ...observation, cover: 0 });
  const coverage = computeCoverage(
    shape,
    position,
    height,
    isBehindEar ? [own, mirror].map(ignoreCover) : [own, mirror],
  );
  const thinnedWeight = coverage * hairWeight * (1 - seenWeight);
  const thinning = thinnedWeight > 0 ? thinnedWeight * measureThinning(shape, position, normal) : 0;
  return {
    layer: 'volume',
    position,
    quiltPoint: ponytail ? unrollPonytail(ponytail, position, height) : position,
    normal,
    photoFacing,
    mirrorFacing: mirror.facing * mirrorWeight,
    coverage: coverage - thinning,
    height,
    matteWeight,
    edgeSoftness: hairWeight * computeEdgeSoftness(y, height, [own, mirror]),
    shade: computeShade(shape, position, normal),
    hairWeight,
  };
}
