import { applyRamp } from '../../math';
import { blurField } from '../../raster/blur';
import { computeCameraRotation } from '../camera/photoCamera';
import type { HairContext } from './hairContext';
import type { HairGeometry } from './hairGeometry';
import { HAIR } from './hairParameters';
import { computeSymmetry } from './mirrorLayer';
import type { CoverBounds } from './coverBounds';
import { CELLS_PER_UNIT, sampleGrid } from './viewGrid';

const { card: CARD } = HAIR;

/** Returns a sheet along the cover's outline, which shows the wisps that the volume is too coarse for. */
export function buildOutlineCard(
  context: HairContext,
  { left, top, size }: CoverBounds,
  outlineDepths: Float32Array,
): HairGeometry {
  const { camera, unproject, regions } = context;
  const { vertices, indices }: HairGeometry = { vertices: [], indices: [] };
  if (Math.abs(camera.yaw) > CARD.maxYaw) return { vertices, indices };
  const [x, y, z] = computeCameraRotation(camera).slice(6);
  const step = size / CARD.cellCount;
  const cellRadius = (0.7 * step) / CELLS_PER_UNIT;
  const clothProximity = regions.hasHeadwear ? blurField(regions.headwear, CARD.clothRadius) : null;

  const stride = CARD.cellCount + 1;
  for (let index = 0; index < stride * stride; index++) {
    const [nodeX, nodeY] = [index % stride, Math.floor(index / stride)];
    const point = { column: left + nodeX * step, row: top + nodeY * step, depth: 0 };
    const position = unproject({ ...point, depth: sampleGrid(outlineDepths, point) });
    vertices.push({
      position,
      quiltPoint: position,
      normal: { x, y, z },
      // Where the volume is a mirror image, it does not meet the card.
      photoFacing:
        applyRamp(HAIR.completion.reflectionRamp, sampleGrid(regions.pictureDistances, point)) *
        (1 - computeSymmetry(context, position.x, position.y, position.z)),
      height: 0,
      coverage: 0,
      matteWeight: 1,
      edgeSoftness: CARD.edgeSoftness,
      shade: 1,
      hairWeight: regions.hasHeadwear ? sampleGrid(regions.hair, point) : 1,
      mirrorFacing: 0,
      layer: 'card',
    });
    if (nodeX === 0 || nodeY === 0) continue;
    const center = { column: point.column - step / 2, row: point.row - step / 2, depth: 0 };
    const distance = sampleGrid(regions.coverDistances, center);
    if (distance < -CARD.outerDistance - cellRadius || distance > CARD.innerDistance + cellRadius)
      continue;
    // Cloth has no wisps.
    if (clothProximity && sampleGrid(clothProximity, center) > CARD.maxClothProximity) continue;
    const opposite = index - stride - 1;
    indices.push(index, index - stride, opposite, index, opposite, index - 1);
  }
  return { vertices, indices };
}
