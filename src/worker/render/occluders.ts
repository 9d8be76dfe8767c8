import { splitIntoSheets } from '../../core/occlusion/sheets';
import { DEPTH_CELL_SIZE, type Occluder } from '../../core/occlusion/visibleTriangles';
import type { ShadedMesh } from '../../rendering/shaderMaterial';

/** Above this weight, the bust's outline moves too far in head space when the head turns. */
const MAX_TORSO_WEIGHT = 0.5;

/** Returns the indices of the triangles whose vertices all pass `isIncluded`. */
function filterTriangles(
  { geometry }: ShadedMesh,
  isIncluded: (vertex: number) => boolean,
): number[] {
  const source = geometry.index?.array as Uint16Array;
  const indices: number[] = [];
  for (let start = 0; start < source.length; start += 3) {
    const corners = [source[start], source[start + 1], source[start + 2]];
    if (corners.every(isIncluded)) indices.push(...corners);
  }
  return indices;
}

/** The head is a solid, so an inset along its normals does the work of a sheet's edges. */
export function createSkinOccluder(mesh: ShadedMesh): Occluder {
  const { position, normal, torsoWeight } = mesh.geometry.attributes;
  const indices = filterTriangles(mesh, (vertex) => torsoWeight.getX(vertex) <= MAX_TORSO_WEIGHT);
  return {
    positions: (position.array as Float32Array).map(
      (value, offset) => value - DEPTH_CELL_SIZE * normal.array[offset],
    ),
    sheets: [{ indices, edges: [] }],
  };
}

export function createHairOccluder(mesh: ShadedMesh): Occluder {
  const { position, color } = mesh.geometry.attributes;
  const positions = position.array as Float32Array;
  const hasOpaqueTexels = mesh.material.depthWrite && mesh.material.alphaTest === 0;
  if (!hasOpaqueTexels) return { positions, sheets: [] };
  const indices = filterTriangles(mesh, (vertex) => color.getW(vertex) === 1);
  return { positions, sheets: splitIntoSheets(positions, indices) };
}
