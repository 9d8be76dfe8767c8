import { ATLAS_HEIGHT, ATLAS_SIZE } from '../../../constants/headSpace';
import { applyRamp, lerp } from '../../math';
import { HEAD_PART, listVertices } from '../../mesh/headAsset';
import { sampleField } from '../../raster/field';
import { rasterizeMesh } from '../../raster/rasterize';
import { findHiddenVertices } from '../camera/hiddenVertices';
import type { FittedPortrait } from '../fittedPortrait';
import { measureJawDistance } from '../shape/jawline';
import { SKIN } from './skinParameters';

// The skin grid covers the top square of the atlas, in which the skin is symmetric about the middle.

export const TEXELS_PER_CELL = 8;
export const SKIN_GRID_SIZE = ATLAS_SIZE / TEXELS_PER_CELL;

const FIELD_NAMES = [
  'coverage',
  'photoX',
  'photoY',
  'facing',
  'visibility',
  'relief',
  'eye',
  'lips',
  'feature',
  'ear',
  'earSurround',
  'beardZone',
  'sideburn',
  'forehead',
  'neck',
  'shade',
] as const;

/**
 * Fields of the skin grid. `coverage` is 1 on the skin's triangles, `visibility` is 0 where the skin is
 * hidden from the camera, `relief` marks the steep surfaces that have no better source than the
 * photo, and `feature` marks all that is not plain skin.
 */
export type SkinGrid = Record<(typeof FIELD_NAMES)[number], Float32Array>;

export function getMirrorCell(cell: number): number {
  return cell ^ (SKIN_GRID_SIZE - 1);
}

function getGridCoordinate(uvs: Float32Array, offset: number): number {
  return (uvs[offset] * (offset % 2 === 0 ? ATLAS_SIZE : ATLAS_HEIGHT)) / TEXELS_PER_CELL - 0.5;
}

export function sampleAtVertex(field: Float32Array, uvs: Float32Array, vertex: number): number {
  return sampleField(
    field,
    SKIN_GRID_SIZE,
    getGridCoordinate(uvs, vertex * 2),
    getGridCoordinate(uvs, vertex * 2 + 1),
  );
}

/** Returns the brightness with which `vertex` is drawn where the photo does not show it. */
export function computeShade({ asset, head }: FittedPortrait, vertex: number): number {
  const { shading } = SKIN;
  const earWeight = asset.earWeights[vertex] / 255;
  const normalY = head.normals[vertex * 3 + 1];
  const sideWeight = applyRamp(shading.sideRamp, head.normals[vertex * 3 + 2]) * (1 - earWeight);
  const y = asset.positions[vertex * 3 + 1];
  const z = asset.positions[vertex * 3 + 2];
  const jawDistance = measureJawDistance(y, z);
  const { jawShadow, cheekHollow } = shading;
  const shadowWeight =
    applyRamp(jawShadow.edgeRamp, jawDistance) *
    applyRamp(jawShadow.fadeRamp, jawDistance) *
    applyRamp(jawShadow.depthRamp, z) *
    applyRamp(jawShadow.heightRamp, y);
  const throatWeight =
    applyRamp(SKIN.neck.jawRamp, jawDistance) *
    applyRamp(shading.throatShadow.depthRamp, z) *
    (asset.neckWeights[vertex] / 255);
  const hollowWeight =
    sideWeight *
    Math.exp(-((y - cheekHollow.y) ** 2 + (z - cheekHollow.z) ** 2) / cheekHollow.radius ** 2);
  return (
    lerp(asset.occlusion[vertex] / 255, shading.closedEyelid, asset.eyelidWeights[vertex] / 255) **
      lerp(shading.occlusion, shading.earOcclusion, earWeight) *
    lerp(1, shading.earGain, earWeight) *
    (1 + lerp(shading.topLight, shading.earTopLight, earWeight) * normalY) *
    lerp(1, shading.sideShade, sideWeight) *
    (1 - jawShadow.strength * shadowWeight - cheekHollow.strength * hollowWeight) *
    (1 - shading.throatShadow.strength * throatWeight)
  );
}

function describeVertex(
  portrait: FittedPortrait,
  vertex: number,
  isHidden: boolean,
): Record<keyof SkinGrid, number> {
  const { asset, head } = portrait;
  const { regions, regionEdgeRamp, earSurround, beardZone } = SKIN;
  const x = Math.abs(asset.positions[vertex * 3]);
  const y = asset.positions[vertex * 3 + 1];
  const z = asset.positions[vertex * 3 + 2];
  const getEllipseWeight = (u: number, v: number): number =>
    applyRamp(regionEdgeRamp, Math.sqrt(u * u + v * v));
  const getWeight = (region: (typeof regions)[keyof typeof regions]): number =>
    getEllipseWeight((x - region.x) / region.radiusX, (y - region.y) / region.radiusY) *
    applyRamp(SKIN.regionDepthRamp, z);
  const eye = getWeight(regions.eye);
  const outlined = Math.max(eye, getWeight(regions.brow), getWeight(regions.mouth));
  const relief = Math.max(eye, getWeight(regions.mouth), getWeight(regions.nose));
  return {
    coverage: 1,
    photoX: head.photoPoints[vertex * 2],
    photoY: head.photoPoints[vertex * 2 + 1],
    facing: Math.max(0, head.facings[vertex]),
    visibility: Number(!isHidden),
    relief,
    eye,
    lips: getWeight(regions.lips),
    feature: Math.max(outlined, getWeight(regions.nostrils)),
    ear: asset.earWeights[vertex] / 255,
    earSurround:
      getEllipseWeight((y - earSurround.y) / earSurround.radiusY, z / earSurround.radiusZ) *
      applyRamp(earSurround.sideRamp, x),
    beardZone:
      applyRamp(
        beardZone.topRamp,
        y - beardZone.sideburnRise * applyRamp(beardZone.sideburnRamp, z),
      ) *
      applyRamp(beardZone.backRamp, z + beardZone.backSlope * Math.max(0, beardZone.lobeY - y)) *
      applyRamp(beardZone.throatRamp, asset.torsoWeights[vertex] / 255) *
      (1 - asset.earWeights[vertex] / 255),
    sideburn:
      applyRamp(beardZone.sideburnFrontRamp, z + beardZone.sideburnSlope * y) *
      applyRamp(SKIN.earSurround.sideRamp, x),
    forehead: applyRamp(SKIN.foreheadRamp, y),
    neck:
      applyRamp(SKIN.neck.jawRamp, measureJawDistance(y, z)) * applyRamp(SKIN.neck.heightRamp, y),
    shade: computeShade(portrait, vertex),
  };
}

/** Rasterises the triangles `indices` of the skin. */
export function createSkinGrid(portrait: FittedPortrait, indices: Uint16Array): SkinGrid {
  const { uvs, parts } = portrait.asset;
  const isHidden = findHiddenVertices(portrait.head, indices, SKIN.facing.depthTolerance);
  const attributes = new Float32Array(parts.length * FIELD_NAMES.length);
  for (const vertex of listVertices(portrait.asset, (index) => parts[index] === HEAD_PART.skin)) {
    const values = describeVertex(portrait, vertex, isHidden[vertex] === 1);
    for (let index = 0; index < FIELD_NAMES.length; index++)
      attributes[vertex * FIELD_NAMES.length + index] = values[FIELD_NAMES[index]];
  }
  const fields = FIELD_NAMES.map((name) =>
    new Float32Array(SKIN_GRID_SIZE ** 2).fill(Number(name === 'shade')),
  );
  const points = uvs.map((_, offset) => getGridCoordinate(uvs, offset));
  rasterizeMesh(
    { points, indices, attributes },
    SKIN_GRID_SIZE,
    SKIN_GRID_SIZE,
    (start, end, values, steps) => {
      for (let index = 0; index < fields.length; index++) {
        for (let cell = start; cell < end; cell++)
          fields[index][cell] = values[index] + steps[index] * (cell - start);
      }
    },
  );
  padFields(fields.slice(1), fields[0]);
  return Object.fromEntries(FIELD_NAMES.map((name, index) => [name, fields[index]])) as SkinGrid;
}

/** Extends `fields` by one cell around `coverage`, so that bilinear samples at its edge are right. */
function padFields(fields: Float32Array[], coverage: Float32Array): void {
  const size = SKIN_GRID_SIZE;
  const strides = [-1, 1, -size, size, -size - 1, -size + 1, size - 1, size + 1];
  for (let cell = 0; cell < coverage.length; cell++) {
    if (coverage[cell] > 0) continue;
    const stride = strides.find((offset) => coverage[(cell + offset) & (coverage.length - 1)] > 0);
    if (stride)
      for (const field of fields) field[cell] = field[(cell + stride) & (coverage.length - 1)];
  }
}
