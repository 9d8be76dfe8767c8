import {
  BufferAttribute,
  LinearMipmapLinearFilter,
  MeshBasicMaterial,
  type Color,
  type RawShaderMaterial,
  type Texture,
} from 'three';
import { GLTFExporter } from 'three/addons/exporters/GLTFExporter.js';
import { BLINK_WEIGHTS, EXPRESSIONS, VISEME_WEIGHTS, WINK_WEIGHTS } from '../../data/expressions';
import { createWeightArray, type MorphWeights } from '../../data/morphTargets';
import type { HeadScene } from '../../rendering/headScene';
import { blendMorphTargets } from '../../rendering/morphTable';
import type { ShadedMesh } from '../../rendering/shaderMaterial';
import type { JobContext } from '../../types/mediaWorker';
import { sendBytes } from './sendBytes';

const METRES_PER_HEAD_UNIT = 0.1;
/** Any other attribute feeds a shader that glTF cannot express. */
const EXPORTED_ATTRIBUTES = ['position', 'normal', 'uv', 'color'];

/** The file's morph targets, as blends of the head's action units. */
const NAMED_TARGETS: Record<string, MorphWeights> = {
  ...Object.fromEntries(
    Object.values(EXPRESSIONS).map(({ id, morphWeights }) => [id, morphWeights]),
  ),
  wink_left: WINK_WEIGHTS.left,
  wink_right: WINK_WEIGHTS.right,
  blink: BLINK_WEIGHTS,
  ...Object.fromEntries(
    Object.entries(VISEME_WEIGHTS).map(([shape, weights]) => [`viseme_${shape}`, weights]),
  ),
};

/** Returns one relative morph attribute per entry of `NAMED_TARGETS` that moves `mesh`. */
function blendNamedTargets(mesh: ShadedMesh): BufferAttribute[] {
  return Object.entries(NAMED_TARGETS).flatMap(([name, weights]) => {
    const deltas = blendMorphTargets(mesh, createWeightArray(weights));
    return deltas.some(Boolean) ? [Object.assign(new BufferAttribute(deltas, 3), { name })] : [];
  });
}

/** Returns the nearest material that glTF can express. */
function convertMaterial({
  uniforms,
  side,
  transparent,
  alphaTest,
}: RawShaderMaterial): MeshBasicMaterial {
  const map = (uniforms.map?.value ?? null) as Texture | null;
  const color = (uniforms.baseColor?.value ?? 'white') as Color | string;
  if (map) map.minFilter = LinearMipmapLinearFilter;
  // Only the head has morph targets. Its atlas is opaque, and several times larger as a PNG.
  if (map && uniforms.morphEntries) map.userData.mimeType = 'image/jpeg';
  return new MeshBasicMaterial({
    map,
    color,
    side,
    alphaTest,
    transparent: transparent && alphaTest === 0,
  });
}

function prepareMeshes(meshes: ShadedMesh[]): void {
  const materials = new Map(meshes.map(({ material }) => [material, convertMaterial(material)]));
  for (const mesh of meshes) {
    const { geometry } = mesh;
    const targets = blendNamedTargets(mesh);
    if (targets.length > 0) geometry.morphAttributes.position = targets;
    geometry.morphTargetsRelative = true;
    for (const name of Object.keys(geometry.attributes)) {
      if (!EXPORTED_ATTRIBUTES.includes(name)) geometry.deleteAttribute(name);
    }
    Object.assign(mesh, { material: materials.get(mesh.material) });
    mesh.updateMorphTargets();
  }
}

/** Sends the head as a binary glTF file in metres. `headScene` cannot be rendered afterwards. */
export async function exportGlb({ root }: HeadScene, context: JobContext): Promise<void> {
  root.name = 'Facelet';
  root.scale.setScalar(METRES_PER_HEAD_UNIT);
  prepareMeshes(root.getObjectsByProperty('isMesh', true) as ShadedMesh[]);
  const file = (await new GLTFExporter().parseAsync(root, { binary: true })) as ArrayBuffer;
  context.reportProgress(1);
  await sendBytes(new Uint8Array(file), context);
}
