import { BufferAttribute, Mesh, type BufferGeometry, type MeshBasicMaterial } from 'three';
import { GLTFExporter } from 'three/addons/exporters/GLTFExporter.js';
import { BLINK_WEIGHTS, EXPRESSIONS, VISEME_WEIGHTS, WINK_WEIGHTS } from '../../data/expressions';
import type { MorphTargetName, MorphWeights } from '../../data/morphTargets';
import type { HeadScene } from '../../rendering/headScene';
import type { JobContext } from '../../types/mediaWorker';
import { sendBytes } from './sendBytes';

const METRES_PER_HEAD_UNIT = 0.1;
/** Any other attribute feeds a shader extension that glTF cannot express. */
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

/** Returns one relative morph attribute per entry of `NAMED_TARGETS` that moves the geometry. */
function blendNamedTargets(geometry: BufferGeometry): BufferAttribute[] {
  return Object.entries(NAMED_TARGETS).flatMap(([name, weights]) => {
    let deltas: Float32Array | null = null;
    for (const { name: unitName, array } of geometry.morphAttributes.position ?? []) {
      const weight = weights[unitName as MorphTargetName];
      if (!weight) continue;
      deltas ??= new Float32Array(array.length);
      for (let index = 0; index < array.length; index++) deltas[index] += weight * array[index];
    }
    return deltas ? [Object.assign(new BufferAttribute(deltas, 3), { name })] : [];
  });
}

function prepareMesh(mesh: Mesh<BufferGeometry, MeshBasicMaterial>): void {
  const { geometry, material } = mesh;
  for (const name of Object.keys(geometry.attributes)) {
    if (!EXPORTED_ATTRIBUTES.includes(name)) geometry.deleteAttribute(name);
  }
  const targets = blendNamedTargets(geometry);
  geometry.morphAttributes = targets.length > 0 ? { position: targets } : {};
  mesh.morphTargetInfluences = undefined;
  mesh.updateMorphTargets();
  // Only the head has morph targets. Its atlas is opaque, and several times larger as a PNG.
  if (targets.length > 0 && material.map) material.map.userData.mimeType = 'image/jpeg';
}

/** Sends the head as a binary glTF file in metres. `headScene` cannot be rendered afterwards. */
export async function exportGlb({ root }: HeadScene, context: JobContext): Promise<void> {
  root.name = 'Facelet';
  root.scale.setScalar(METRES_PER_HEAD_UNIT);
  root.traverse((object) => object instanceof Mesh && prepareMesh(object));
  const file = (await new GLTFExporter().parseAsync(root, { binary: true })) as ArrayBuffer;
  context.reportProgress(1);
  await sendBytes(new Uint8Array(file), context);
}
