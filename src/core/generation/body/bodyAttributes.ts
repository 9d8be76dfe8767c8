import { evaluateCurve } from '../../curve';
import { applyRamp, lerp, smoothstep } from '../../math';
import { HEAD_PART, type HeadAsset } from '../../mesh/headAsset';
import {
  computeNeckBaseY,
  getCollarHeight,
  getTorsoAzimuth,
  NECK_BASE_ROW,
  SHOULDER_COLUMN_OFFSET,
  TORSO_CENTER_COLUMN,
  TORSO_COLUMN_COUNT,
  TORSO_ROW_COUNT,
  type TorsoShape,
} from '../../mesh/torsoSurface';
import { sampleField } from '../../raster/field';
import { sampleProfile, smoothProfile } from '../../raster/profile';
import type { FittedHead } from '../shape/fitShape';
import { getMapColumn, getMapRow } from './mapCoordinates';
import { CLOTHES, FABRIC } from './bodyParameters';
import { projectToBodyView } from './bodyView';
import { measureNeckCosine, shapeBody } from './shapeBody';

/** Offsets of a vertex's values. */
export const BODY_ATTRIBUTE = {
  mapColumn: 0,
  mapRow: 1,
  /** How squarely the photo sees the surface. */
  visibility: 2,
  /** On the neck, the opacity over the face's skin. On the torso, a bias of the opening. */
  skinWeight: 3,
  shade: 4,
  /** Position in pixels of the fabric tile. */
  fabricX: 5,
  fabricY: 6,
  /** 1 on a raised collar. */
  collar: 7,
} as const;

export const BODY_ATTRIBUTE_COUNT = Object.keys(BODY_ATTRIBUTE).length;

function measureEdge(positions: Float32Array, first: number, second: number): number {
  return Math.hypot(
    ...[0, 1, 2].map((axis) => positions[3 * first + axis] - positions[3 * second + axis]),
  );
}

/**
 * Gives the upper back the map positions of the shoulder line, ever further from the neck towards
 * the spine. A collar then continues around the neck, and a wide neckline closes behind it. The
 * lower back lies beyond the arms in the map, so that nothing on the chest shows on it.
 */
function wrapNeckline(attributes: Float32Array, firstVertex: number, column: number): void {
  const azimuth = getTorsoAzimuth(column);
  const ridgeColumn = TORSO_CENTER_COLUMN + Math.sign(azimuth) * SHOULDER_COLUMN_OFFSET;
  const outwardShift = -Math.sign(azimuth) * Math.cos(azimuth) * CLOTHES.back.halfWidth;
  const getOffset = (row: number, gridColumn: number): number =>
    (firstVertex + row * TORSO_COLUMN_COUNT + gridColumn) * BODY_ATTRIBUTE_COUNT;
  for (const attribute of [BODY_ATTRIBUTE.mapColumn, BODY_ATTRIBUTE.mapRow]) {
    const ridge = Array.from(
      { length: TORSO_ROW_COUNT },
      (_, row) => attributes[getOffset(row, ridgeColumn) + attribute],
    );
    for (let row = 0; row < TORSO_ROW_COUNT; row++) {
      const bodyRow = Math.max(0, row - NECK_BASE_ROW);
      const offset = getOffset(row, column) + attribute;
      const wrapped = sampleProfile(ridge, row + bodyRow * Math.cos(azimuth) ** 2);
      attributes[offset] = lerp(
        wrapped,
        ridge[row] + (attribute === BODY_ATTRIBUTE.mapColumn ? outwardShift : 0),
        applyRamp(CLOTHES.back.wrapRows, bodyRow),
      );
    }
  }
}

/**
 * Slides the map positions of each collar column down to where the photo's cloth begins. The jaw
 * often hides the top of a collar, and a neck can be wider than the model's.
 */
function slideOntoCloth(
  attributes: Float32Array,
  firstVertex: number,
  shape: TorsoShape,
  cloth: Float32Array,
): void {
  const { maxDistance, margin, reach } = CLOTHES.collarSlide;
  const paths = Array.from({ length: 2 * SHOULDER_COLUMN_OFFSET + 1 }, (_, index) => {
    const column = TORSO_CENTER_COLUMN - SHOULDER_COLUMN_OFFSET + index;
    const offsets = Array.from(
      { length: TORSO_ROW_COUNT - 1 },
      (_, row) => (firstVertex + (row + 1) * TORSO_COLUMN_COUNT + column) * BODY_ATTRIBUTE_COUNT,
    );
    const [columns, rows] = [BODY_ATTRIBUTE.mapColumn, BODY_ATTRIBUTE.mapRow].map((attribute) =>
      offsets.map((offset) => attributes[offset + attribute]),
    );
    const distances = [0];
    for (let row = 1; row < offsets.length; row++)
      distances.push(
        distances[row - 1] + Math.hypot(columns[row] - columns[row - 1], rows[row] - rows[row - 1]),
      );
    const locateDistance = (distance: number): number[] =>
      [columns, rows].map((outputs) => evaluateCurve({ inputs: distances, outputs }, distance));
    let distance = 0;
    for (; distance < maxDistance; distance += 0.5) {
      const [mapColumn, mapRow] = locateDistance(distance);
      if (sampleField(cloth, CLOTHES.map.size, mapColumn, mapRow) > 0.3) break;
    }
    const weight = applyRamp(
      CLOTHES.raisedCollarRange,
      getCollarHeight(shape, getTorsoAzimuth(column)),
    );
    return {
      offsets,
      distances,
      locateDistance,
      shift: distance < maxDistance ? weight * Math.max(0, distance - margin) : 0,
    };
  });
  smoothProfile(
    paths.map(({ shift }) => shift),
    2,
  ).forEach((shift, index) => {
    const { offsets, distances, locateDistance } = paths[index];
    offsets.forEach((offset, row) =>
      attributes.set(
        locateDistance(distances[row] + shift * Math.max(0, 1 - distances[row] / reach)),
        offset,
      ),
    );
  });
}

function setTorsoAttributes(
  attributes: Float32Array,
  asset: HeadAsset,
  { positions, body }: FittedHead,
  mirroredSide: number,
): void {
  const { skinWeight, shade, visibility, fabricX, fabricY, collar } = BODY_ATTRIBUTE;
  const { lining, collarFoot } = CLOTHES.shading;
  const firstVertex = asset.parts.indexOf(HEAD_PART.torso);
  // Columns are visited from the midline outwards, since `fabricX` accumulates along a row.
  const columns = [...Array(TORSO_COLUMN_COUNT).keys()].sort(
    (first, second) =>
      Math.abs(first - TORSO_CENTER_COLUMN) - Math.abs(second - TORSO_CENTER_COLUMN),
  );
  for (const column of columns) {
    const azimuth = getTorsoAzimuth(column);
    const direction = Math.sign(azimuth);
    const collarWeight = applyRamp(CLOTHES.raisedCollarRange, getCollarHeight(body.shape, azimuth));
    if (Math.abs(column - TORSO_CENTER_COLUMN) > SHOULDER_COLUMN_OFFSET)
      wrapNeckline(attributes, firstVertex, column);
    const viewAngle = (direction === mirroredSide ? -azimuth : azimuth) + body.camera.yaw;
    const pointRowCount = CLOTHES.collarZone.pointRowCount * Math.max(0, Math.cos(azimuth));
    const backWeight = smoothstep(0, -0.5, Math.cos(azimuth));
    for (let row = 0; row < TORSO_ROW_COUNT; row++) {
      const vertex = firstVertex + row * TORSO_COLUMN_COUNT + column;
      const values = attributes.subarray(vertex * BODY_ATTRIBUTE_COUNT);
      const isCollar = row <= NECK_BASE_ROW;
      values[fabricX] =
        attributes[(vertex - direction) * BODY_ATTRIBUTE_COUNT + fabricX] +
        direction * measureEdge(positions, vertex, vertex - direction) * FABRIC.pixelsPerUnit;
      if (row > 0) {
        const above = vertex - TORSO_COLUMN_COUNT;
        values[fabricY] =
          attributes[above * BODY_ATTRIBUTE_COUNT + fabricY] +
          measureEdge(positions, vertex, above) * FABRIC.pixelsPerUnit;
      }
      // The back is always clothed, and so are a collar and the shoulders beside it.
      values[skinWeight] = -Math.max(
        backWeight * applyRamp(CLOTHES.back.clothedRows, row - NECK_BASE_ROW),
        collarWeight * (isCollar ? 1 : Math.sin(azimuth) ** 2),
      );
      values[collar] = row <= NECK_BASE_ROW + pointRowCount ? collarWeight : 0;
      values[shade] = row === NECK_BASE_ROW + 1 ? 1 - collarFoot * collarWeight : 1;
      if (row === 0) values[shade] = 1 - lining * collarWeight;
      // The collar's edge faces up and inwards, but shows what its outside shows.
      if (isCollar) values[visibility] = applyRamp(CLOTHES.facingRamp, Math.cos(viewAngle));
    }
  }
}

/** Returns `BODY_ATTRIBUTE_COUNT` values per vertex, set for the neck and the torso. The half on the side of X `mirroredSide`, unless that is 0, shows the other. */
export function computeBodyAttributes(
  asset: HeadAsset,
  head: FittedHead,
  cloth: Float32Array,
  mirroredSide: number,
): Float32Array {
  const { positions, normals, body } = head;
  const posed = positions.slice();
  shapeBody(asset, posed, body.photoShape);
  const attributes = new Float32Array(asset.parts.length * BODY_ATTRIBUTE_COUNT);
  const { yaw } = body.camera;
  asset.torsoWeights.forEach((torsoWeight, vertex) => {
    if (asset.neckWeights[vertex] === 0 && torsoWeight === 0) return;
    const offset = 3 * vertex;
    const sign = posed[offset] * mirroredSide > 0 ? -1 : 1;
    const { x, y } = projectToBodyView(body.camera, [
      sign * posed[offset],
      posed[offset + 1],
      posed[offset + 2],
    ]);
    const facing = normals[offset + 2] * Math.cos(yaw) - sign * normals[offset] * Math.sin(yaw);
    const height =
      positions[offset + 1] -
      computeNeckBaseY(body.shape.lift, measureNeckCosine(positions, offset));
    attributes.set(
      [
        getMapColumn(x),
        getMapRow(y),
        applyRamp(CLOTHES.facingRamp, facing),
        applyRamp(CLOTHES.neckBlendRange, height) * smoothstep(0, 128, torsoWeight),
        1 -
          CLOTHES.shading.underChin *
            Math.max(0, facing) *
            smoothstep(0, CLOTHES.neckBlendRange[0], height),
      ],
      vertex * BODY_ATTRIBUTE_COUNT,
    );
  });
  slideOntoCloth(attributes, asset.parts.indexOf(HEAD_PART.torso), body.shape, cloth);
  setTorsoAttributes(attributes, asset, head, mirroredSide);
  return attributes;
}
