import { BufferAttribute, Mesh, Scene, SkinnedMesh } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { getSection } from '../../../core/mesh/headAsset';
import type { HeadRig } from '../../../rendering/features/headRig';
import type { HeadScene } from '../../../rendering/headScene';
import type { ShadedMesh } from '../../../rendering/shaderMaterial';
import { createAvatarAnimation } from './avatarAnimation';
import { addSkinAttributes, createAvatarSkeleton, METRES_PER_HEAD_UNIT } from './avatarSkeleton';
import { AVATAR_TARGETS, bakeTarget } from './avatarTargets';
import { convertMeshes } from './convertMeshes';

/** Any other attribute feeds a shader that glTF cannot express. */
const EXPORTED_ATTRIBUTES = ['position', 'normal', 'uv', 'color', 'skinIndex', 'skinWeight'];

/** These sections become one mesh, so that one weight moves the lips, the teeth and the tongue. */
const ANIMATED_SECTIONS = ['face', 'eyes', 'teeth'] as const;

function createFaceMesh(sectionMeshes: Mesh[], rig: HeadRig): Mesh {
  const geometry = mergeGeometries(sectionMeshes.map((mesh) => mesh.geometry));
  const sections = ANIMATED_SECTIONS.map((name) => getSection(rig.asset, name));
  geometry.morphTargetsRelative = true;
  geometry.morphAttributes.position = Object.entries(AVATAR_TARGETS).map(([name, weights]) => {
    const offsets = bakeTarget(rig, weights);
    const deltas = new Float32Array(3 * geometry.attributes.position.count);
    let length = 0;
    for (const { vertexStart, vertexEnd } of sections) {
      for (let offset = 3 * vertexStart; offset < 3 * vertexEnd; offset++) {
        deltas[length++] = METRES_PER_HEAD_UNIT * offsets[offset];
      }
    }
    return Object.assign(new BufferAttribute(deltas, 3), { name });
  });
  return Object.assign(new Mesh(geometry, sectionMeshes[0].material), { name: 'face' });
}

/** Returns the head as skinned meshes in metres with built-in materials. It consumes the geometry of `root`. */
export function buildAvatar({ root, rig }: HeadScene): Scene {
  const meshes = convertMeshes(root.getObjectsByProperty('isMesh', true) as ShadedMesh[]);
  const sectionMeshes = ANIMATED_SECTIONS.flatMap((name) =>
    meshes.filter((mesh) => mesh.name === name),
  );
  const face = createFaceMesh(sectionMeshes, rig);
  const skeleton = createAvatarSkeleton(rig);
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
    for (const attributeName of Object.keys(geometry.attributes)) {
      if (!EXPORTED_ATTRIBUTES.includes(attributeName)) geometry.deleteAttribute(attributeName);
    }
    // A skinned mesh ignores the scale of its node, and meshes can share their positions.
    const positions = Float32Array.from(
      geometry.attributes.position.array,
      (value) => METRES_PER_HEAD_UNIT * value,
    );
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
