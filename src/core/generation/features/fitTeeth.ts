import type { Point } from '../../../types/layout';
import { EXPRESSIONS } from '../../../data/expressions';
import { createWeightArray } from '../../../data/morphTargets';
import { clamp, lerp, RADIANS_PER_DEGREE } from '../../math';
import { ARCH_GRID, listEdgeVertices, type ArchName } from '../../mesh/dentalArches';
import { getSection } from '../../mesh/headAsset';
import { blendTargets, getTargetEntries, resolveCorrectives } from '../../mesh/morphEntries';
import { smoothProfile } from '../../raster/profile';
import { projectToView } from '../camera/photoCamera';
import type { FittedPortrait } from '../fittedPortrait';
import { CONTROL, getGroupControls, readControls } from '../shape/controls';
import type { PhotoTeeth } from './findTeeth';
import type { FittedSmile } from './fitSmile';
import { computePhotoOpening } from './photoMouth';

/** Limits in head space units of the shift from the generic biting edge to the photographed one. */
const EDGE_SHIFT_RANGE = { min: -0.045, max: 0.035 };

/** Beyond this yaw of the photo, the far half of each arch is a mirror image of the near half. */
const MIRROR_YAW = 16 * RADIANS_PER_DEGREE;

const MIDDLE_COLUMN = (ARCH_GRID.columnCount - 1) / 2;

export interface OwnTeeth extends PhotoTeeth {
  /** For each arch that the photo shows, the view space position of each column's biting edge. */
  edges: Partial<Record<ArchName, Point[]>>;
}

/** Makes the teeth and the tongue a rigid, scaled copy of the generic ones behind the lips at rest. */
function placeTeeth({ asset, head }: FittedPortrait): void {
  const [generic, mouth] = [asset.positions, head.positions].map((positions) =>
    getGroupControls(readControls(positions, asset.controlIndices), 'mouth'),
  );
  const widthRatio = Math.abs(mouth[6].x - mouth[0].x) / (generic[6].x - generic[0].x);
  const scale = Math.min(widthRatio, Math.sqrt(widthRatio));
  const centerX = (mouth[0].x + mouth[6].x + 2 * mouth[11].x) / 4;
  const { vertexStart, vertexEnd } = getSection(asset, 'teeth');
  for (let offset = 3 * vertexStart; offset < 3 * vertexEnd; offset += 3) {
    head.positions[offset] = centerX + scale * asset.positions[offset];
    head.positions[offset + 1] =
      mouth[11].y + Math.min(1, scale) * (asset.positions[offset + 1] - generic[11].y);
  }
}

/** Places the teeth of `portrait.head`, on the photographed ones if there are any, and returns those. */
export function fitTeeth(
  portrait: FittedPortrait,
  smile: FittedSmile,
  teeth: PhotoTeeth | null,
): OwnTeeth | null {
  const { asset, camera, shape, head } = portrait;
  const { positions, morphDeltas } = head;
  placeTeeth(portrait);
  if (!teeth) return null;
  const viewLip = shape.viewPoints[CONTROL.lipLine];

  // Projections are taken relative to the upper lip, which cancels the residual of the camera.
  const [restLip, lipOffset] = [positions, computePhotoOpening(asset, shape, positions)].map(
    (values) => getGroupControls(readControls(values, asset.controlIndices), 'mouth')[11],
  );
  const lip = { ...restLip, y: restLip.y + lipOffset.y };
  const frontZ = positions[3 * listEdgeVertices(asset, 'upper')[MIDDLE_COLUMN] + 2];
  // Vertical parallax is left out, so that the front view shows as much of the teeth as the photo.
  const origin = {
    x: viewLip.x - projectToView(camera, lip).x,
    y: viewLip.y - projectToView(camera, { ...lip, z: frontZ }).y,
  };
  const farSide = Math.abs(camera.yaw) > MIRROR_YAW ? Math.sign(camera.yaw) : 0;
  const projectEdge = (arch: ArchName): Point[] =>
    listEdgeVertices(asset, arch).map((ownVertex, column, vertices) => {
      const vertex =
        (column - MIDDLE_COLUMN) * farSide > 0 ? vertices[2 * MIDDLE_COLUMN - column] : ownVertex;
      const [x, y, z] = positions.subarray(3 * vertex, 3 * vertex + 3);
      const point = projectToView(camera, { x, y, z });
      return { x: origin.x + point.x, y: origin.y + point.y };
    });

  const { getEdgeY } = teeth;
  const [upperEdge, lowerEdge] = [projectEdge('upper'), projectEdge('lower')];
  const insets = smoothProfile(
    upperEdge.map(({ x }) => teeth.measureEdgeInset(x)),
    1,
  );
  const photoEdge = upperEdge.map(({ x }, column) => ({ x, y: getEdgeY(x) + insets[column] }));
  const photoShifts = upperEdge.map(({ y }, column) =>
    clamp(photoEdge[column].y - y, EDGE_SHIFT_RANGE.min, EDGE_SHIFT_RANGE.max),
  );
  const shifts = photoShifts.map((shift, column) =>
    lerp(shift, photoShifts[2 * MIDDLE_COLUMN - column], shape.symmetry / 2),
  );
  const { vertexStart, vertexEnd } = getSection(asset, 'teeth');
  for (let vertex = vertexStart; vertex < vertexEnd; vertex++) {
    const column = Math.floor((vertex - vertexStart) / ARCH_GRID.rowCount);
    positions[3 * vertex + 1] += shifts[column < ARCH_GRID.columnCount ? column : MIDDLE_COLUMN];
  }

  // In happiness, the lower teeth and the tongue stand where the photo has them.
  const lowerMiddle = lowerEdge[MIDDLE_COLUMN];
  const lowerShift = getEdgeY(lowerMiddle.x) - teeth.biteGap - lowerMiddle.y;
  const happiness = blendTargets(
    asset,
    morphDeltas,
    resolveCorrectives(createWeightArray(EXPRESSIONS.happiness.morphWeights)),
  );
  const happinessShift =
    shifts[MIDDLE_COLUMN] + happiness[3 * listEdgeVertices(asset, 'lower')[MIDDLE_COLUMN] + 1];
  const { vertices, deltas } = getTargetEntries(asset, morphDeltas, 'openSmile');
  vertices.forEach((vertex, entry) => {
    if (vertex < vertexStart + ARCH_GRID.columnCount * ARCH_GRID.rowCount || vertex >= vertexEnd)
      return;
    deltas[3 * entry + 1] += smile.ownOpeningWeight * (lowerShift - happinessShift);
  });

  const edges: OwnTeeth['edges'] = { upper: photoEdge };
  if (teeth.hasLowerTeeth)
    edges.lower = lowerEdge.map(({ x, y }) => ({ x, y: Math.min(y + lowerShift, getEdgeY(x)) }));
  return { ...teeth, edges };
}
