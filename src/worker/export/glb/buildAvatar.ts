import {
  BufferAttribute,
  Mesh,
  Scene,
  SkinnedMesh,
  type BufferGeometry,
  type Object3D,
} from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { getSection } from '../../../core/mesh/headAsset';
import type { HeadRig } from '../../../rendering/features/headRig';
import type { RiggedHeadScene } from '../../../rendering/headScene';
import type { ShadedMesh } from '../../../rendering/shaderMaterial';
import { createAvatarAnimation } from './avatarAnimation';
import { addSkinAttributes, createAvatarSkeleton, type PositionMap } from './avatarSkeleton';
import { AVATAR_TARGETS, bakeTarget } from './avatarTargets';
import { convertMeshes } from './convertMeshes';

export const METRES_PER_HEAD_UNIT = 0.1;

/** Any other attribute feeds a shader that glTF cannot express. */
const EXPORTED_ATTRIBUTES = ['position', 'normal', 'uv', 'color', 'skinIndex', 'skinWeight'];

/** These sections become one mesh, so that one weight moves the lips, the teeth and the tongue. */
const ANIMATED_SECTIONS = ['face', 'eyes', 'teeth'] as const;

export function removeShaderAttributes(geometry: BufferGeometry): void {
  for (const attributeName of Object.keys(geometry.attributes)) {
    if (!EXPORTED_ATTRIBUTES.includes(attributeName)) geometry.deleteAttribute(attributeName);
  }
}

export function listVisibleMeshes(root: Object3D): ShadedMesh[] {
  const meshes: ShadedMesh[] = [];
  root.traverseVisible((object) => {
    if (object instanceof Mesh) meshes.push(object as ShadedMesh);
  });
  return meshes.filter(({ geometry, material }) => material.visible && geometry.index?.count !== 0);
}

function createFaceMesh(sectionMeshes: Mesh[], rig: HeadRig, mapToFile: PositionMap): Mesh {
  const geometry = mergeGeometries(sectionMeshes.map((mesh) => mesh.geometry));
  const offsets = ANIMATED_SECTIONS.flatMap((name) => {
    const { vertexStart, vertexEnd } = getSection(rig.asset, name);
    return Array.from(
      { length: 3 * (vertexEnd - vertexStart) },
      (_, index) => 3 * vertexStart + index,
    );
  });
  const positions = geometry.attributes.position.array as Float32Array;
  const rest = mapToFile(positions);
  geometry.morphTargetsRelative = true;
  geometry.morphAttributes.position = Object.entries(AVATAR_TARGETS).map(([name, weights]) => {
    const assetDeltas = bakeTarget(rig, weights);
    const posed = mapToFile(positions.map((value, index) => value + assetDeltas[offsets[index]]));
    const deltas = posed.map((value, index) => value - rest[index]);
    return Object.assign(new BufferAttribute(deltas, 3), { name });
  });
  return Object.assign(new Mesh(geometry, sectionMeshes[0].material), { name: 'face' });
}

/** Returns the head as skinned meshes in metres with built-in materials. It consumes the geometry of `root`. */
export function buildAvatar({ root, rig, warpPositions }: RiggedHeadScene): Scene {
  const mapToFile: PositionMap = (positions) =>
    warpPositions(positions).map((value) => METRES_PER_HEAD_UNIT * value);
  const meshes = convertMeshes(listVisibleMeshes(root));
  const sectionMeshes = ANIMATED_SECTIONS.flatMap((name) =>
    meshes.filter((mesh) => mesh.name === name),
  );
  const face = createFaceMesh(sectionMeshes, rig, mapToFile);
  const skeleton = createAvatarSkeleton(rig, mapToFile);
  const scene = Object.assign(new Scene(), {
    name: 'Facelet',
    animations: [createAvatarAnimation(face.name)],
  });
  scene.add(skeleton.bones[0]);
  for (const { geometry, material, name } of [
    face,
    ...meshes.filter((mesh) => !sectionMeshes.includes(mesh)),
  ]) {
    addSkinAttributes(geometry);
    removeShaderAttributes(geometry);
    // A skinned mesh ignores the scale of its node, and meshes can share their positions.
    const positions = mapToFile(geometry.attributes.position.array as Float32Array);
    const mesh = Object.assign(
      new SkinnedMesh(
        geometry.clone().setAttribute('position', new BufferAttribute(positions, 3)),
        material,
      ),
      { name },
    );
    mesh.bind(skeleton);
    scene.add(mesh);
  }
  return scene;
}
