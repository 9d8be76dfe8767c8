import { clamp } from '../../math';
import { computeVertexNormals } from '../../mesh/normals';
import {
  extractSurface,
  relaxValues,
  type Bounds,
  type IndexedSurface,
} from '../../mesh/surfaceNets';
import type { Point3 } from '../shape/controls';
import { drawDepths, measureSkinHeight } from './bodySurface';
import { appendBrim, describeBrimVertex } from './brimSurface';
import { describeVertex, type CoverShape } from './describeVertex';
import type { HairContext } from './hairContext';
import type { HairGeometry, HairVertex } from './hairGeometry';
import { HAIR } from './hairParameters';
import type { CoverBounds } from './coverBounds';
import { getViewX, getViewY } from './viewGrid';
import { refineHairline } from './hairline';
import { addMirrorLayer } from './mirrorLayer';
import { createPhotoObserver } from './photoObserver';

const { surface: SURFACE } = HAIR;

function computeBox({ left, top, right, bottom }: CoverBounds): Bounds {
  const { minBox, margin } = SURFACE;
  const halfWidth = Math.max(minBox.halfWidth, margin - getViewX(left), margin + getViewX(right));
  return {
    min: [-halfWidth, Math.min(minBox.minY, getViewY(bottom) - margin), -minBox.halfDepth],
    max: [halfWidth, Math.max(minBox.maxY, getViewY(top) + margin), minBox.halfDepth],
  };
}

function liftAboveSkin({ body }: HairContext, { positions }: IndexedSurface): void {
  for (let offset = 0; offset < positions.length; offset += 3) {
    const height = measureSkinHeight(
      body,
      positions[offset],
      positions[offset + 1],
      positions[offset + 2],
    );
    const scale = 1 + clamp(HAIR.skinClearance - height, 0, SURFACE.maxLift);
    positions[offset] *= scale;
    if (positions[offset + 1] > 0) positions[offset + 1] *= scale;
    positions[offset + 2] *= scale;
  }
}

/** Returns the triangles that show something, in an order that blends soft edges over what they hide. */
function sortVisibleTriangles(vertices: HairVertex[], indices: Uint16Array): number[] {
  const keys: number[] = [];
  for (let start = 0; start < indices.length; start += 3) {
    const { position, coverage } = vertices[indices[start]];
    const maxCoverage = Math.max(
      coverage,
      vertices[indices[start + 1]].coverage,
      vertices[indices[start + 2]].coverage,
    );
    if (maxCoverage < SURFACE.minCoverage) continue;
    const [y, z] = [Math.max(0, position.y), position.z - SURFACE.sortOriginZ];
    // The squared distance in the high digits and `start` in the low ones sort as one number.
    keys.push(
      Math.round(1000 * (position.x * position.x + y * y + z * z)) * indices.length + start,
    );
  }
  const sorted: number[] = [];
  for (const key of new Float64Array(keys).sort()) {
    const start = key % indices.length;
    sorted.push(indices[start], indices[start + 1], indices[start + 2]);
  }
  return sorted;
}

/** Meshes the cover with triangles of about `cellSize`. */
export function buildHairSurface(
  context: HairContext,
  shape: CoverShape,
  bounds: CoverBounds,
  cellSize: number,
): HairGeometry {
  const surface = extractSurface(shape.volume, computeBox(bounds), cellSize);
  for (const weight of SURFACE.relaxationWeights)
    relaxValues(surface.positions, 3, surface.indices, weight);
  liftAboveSkin(context, surface);
  const volumeVertexCount = surface.positions.length / 3;
  if (shape.headwear?.brim) appendBrim(context, shape.headwear.brim, surface);

  const positions = new Float32Array(surface.positions);
  const indices = new Uint16Array(surface.indices);
  const vertexIndices = new Uint16Array(positions.length / 3).map((_, index) => index);
  const normals = computeVertexNormals(positions, indices, vertexIndices);
  const depths = context.body.depths.slice();
  drawDepths(context.project, { positions, indices }, depths);
  const observePoint = createPhotoObserver(context, depths);
  const readPoint = (array: Float32Array, index: number): Point3 => ({
    x: array[3 * index],
    y: array[3 * index + 1],
    z: array[3 * index + 2],
  });
  const vertices = Array.from(vertexIndices, (index): HairVertex => {
    const vertex = describeVertex(
      context,
      shape,
      observePoint,
      readPoint(positions, index),
      readPoint(normals, index),
    );
    return index < volumeVertexCount ? vertex : describeBrimVertex(vertex);
  });
  refineHairline(context, vertices, indices, shape.chart);
  const geometry = { vertices, indices: sortVisibleTriangles(vertices, indices) };
  addMirrorLayer(geometry);
  return geometry;
}
