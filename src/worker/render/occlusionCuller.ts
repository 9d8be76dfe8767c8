import { DoubleSide, PerspectiveCamera, Spherical, Vector3, type BufferAttribute } from 'three';
import { FRONT_VIEW } from '../../core/animation/orbit';
import { findVisibleTriangles } from '../../core/occlusion/visibleTriangles';
import { RADIANS_PER_DEGREE } from '../../core/math';
import type { HeadScene } from '../../rendering/headScene';
import type { ShadedMesh } from '../../rendering/shaderMaterial';
import type { Pose } from '../../types/animation';
import { createHairOccluder, createSkinOccluder } from './occluders';

/** Spacing of the grid of view directions for which visibility is computed. */
const GRID_STEP = 8 * RADIANS_PER_DEGREE;

interface OcclusionCuller {
  /** Limits each mesh to the triangles that the front view may show of the applied `pose`. */
  cullTriangles(pose: Pose): void;
  restoreTriangles(): void;
}

/** Makes `mesh` draw the triangles of `indices` that pass `isVisible`, in their order. */
function selectTriangles(
  { geometry }: ShadedMesh,
  indices: Uint16Array,
  isVisible: (triangle: number) => boolean,
): void {
  const index = geometry.index as BufferAttribute;
  let indexCount = 0;
  for (let start = 0; start < indices.length; start += 3) {
    if (!isVisible(start / 3)) continue;
    for (let corner = 0; corner < 3; corner++) index.array[indexCount++] = indices[start + corner];
  }
  index.needsUpdate = true;
  geometry.setDrawRange(0, indexCount);
}

/**
 * Omits hidden hair and scalp from the frames of a clip. A frame draws what is visible from any of
 * the four grid directions around its own, so a whole clip needs only a few depth maps.
 */
export function createOcclusionCuller({ root, placeCamera }: HeadScene): OcclusionCuller {
  const [head] = root.children;
  // The other sections have morph targets.
  const skull = head.getObjectByName('skull') as ShadedMesh;
  const hairMeshes = (head.getObjectByName('hair')?.children ?? []) as ShadedMesh[];
  const occluders = [createSkinOccluder(skull), ...hairMeshes.map(createHairOccluder)];
  const meshes = [skull, ...hairMeshes];
  const sources = meshes.map(({ geometry, material }) => ({
    positions: geometry.attributes.position.array as Float32Array,
    indices: geometry.index?.array.slice() as Uint16Array,
    isDoubleSided: material.side === DoubleSide,
    deformationWeights: geometry.attributes.torsoWeight?.array as Uint8Array | undefined,
  }));
  const camera = new PerspectiveCamera();
  placeCamera(camera, FRONT_VIEW, 1);
  const visibilityByNode = new Map<string, Uint8Array[]>();
  let currentCell: string | null = null;

  function getVisibility(radius: number, row: number, column: number): Uint8Array[] {
    const key = `${row},${column}`;
    const eye = new Vector3().setFromSphericalCoords(radius, row * GRID_STEP, column * GRID_STEP);
    const visibility = visibilityByNode.get(key) ?? findVisibleTriangles(occluders, sources, eye);
    visibilityByNode.set(key, visibility);
    return visibility;
  }

  function restoreTriangles(): void {
    if (currentCell === null) return;
    currentCell = null;
    meshes.forEach((mesh, index) => selectTriangles(mesh, sources[index].indices, () => true));
  }

  return {
    cullTriangles({ genericWeight }) {
      // The morph to the generic head moves the skull and fades the hair.
      if (genericWeight > 0) return restoreTriangles();
      const eye = head.worldToLocal(camera.position.clone());
      const { radius, phi, theta } = new Spherical().setFromVector3(eye);
      const [row, column] = [phi, theta].map((angle) => Math.floor(angle / GRID_STEP));
      if (currentCell === `${row},${column}`) return;
      currentCell = `${row},${column}`;
      const corners = [row, row + 1].flatMap((cornerRow) =>
        [column, column + 1].map((cornerColumn) => getVisibility(radius, cornerRow, cornerColumn)),
      );
      meshes.forEach((mesh, index) =>
        selectTriangles(mesh, sources[index].indices, (triangle) =>
          corners.some((visibility) => visibility[index][triangle] === 1),
        ),
      );
    },
    restoreTriangles,
  };
}
