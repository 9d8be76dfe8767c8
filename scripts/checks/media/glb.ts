// Checks the 3D file with Khronos's glTF validator, and drives it in three.js.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateBytes } from 'gltf-validator';
import { AnimationMixer, Box3, Texture, Vector3, type SkinnedMesh } from 'three';
import type { GLTF } from 'three/addons/loaders/GLTFLoader.js';
import { MORPH_TARGET_NAMES } from '../../../src/data/morphTargets';
import { EXPRESSION_IDS } from '../../../src/types/animation';
import type { HeadAppearance } from '../../../src/types/appearance';
import { collectChunks } from '../../support/collectChunks';
import { createExportRequest, generateDefaultHead } from '../../support/exportRequests';
import { openMediaWorker } from '../../support/mediaWorker';

const WARNING_SEVERITY = 1;
const MAX_BYTE_COUNT = 10_000_000;
const VISEME_NAMES = 'PP FF TH DD kk CH SS nn RR aa E I O U A MBP FV'
  .split(' ')
  .map((name) => `viseme_${name}`);

async function loadGlb(file: Buffer): Promise<GLTF> {
  const { GLTFLoader } = await import('three/addons/loaders/GLTFLoader.js');
  // Node cannot decode images.
  const loader = new GLTFLoader().register(() => ({
    name: 'emptyTextures',
    loadTexture: async () => new Texture(),
  }));
  return loader.parseAsync(new Uint8Array(file).buffer, '');
}

/** Returns the rest position and the displacement of each vertex of the face that `applyChange` moves. */
async function listMotions(
  file: Buffer,
  applyChange: (face: SkinnedMesh, gltf: GLTF) => void,
): Promise<{ rest: Vector3; delta: Vector3 }[]> {
  const gltf = await loadGlb(file);
  const face = gltf.scene.getObjectByName('face') as SkinnedMesh;
  const listPositions = (): Vector3[] => {
    gltf.scene.updateMatrixWorld(true);
    return Array.from({ length: face.geometry.attributes.position.count }, (_, vertex) =>
      face.getVertexPosition(vertex, new Vector3()),
    );
  };
  const restPositions = listPositions();
  applyChange(face, gltf);
  return listPositions()
    .map((position, vertex) => ({
      rest: restPositions[vertex],
      delta: position.sub(restPositions[vertex]),
    }))
    .filter(({ delta }) => delta.length() > 1e-4);
}

function setTarget(name: string): (face: SkinnedMesh) => void {
  return ({ morphTargetDictionary = {}, morphTargetInfluences = [] }) => {
    assert.ok(name in morphTargetDictionary, `name=${name} is not a morph target`);
    morphTargetInfluences[morphTargetDictionary[name]] = 1;
  };
}

test('GLB', async (context) => {
  const { mediaWorker, close } = await openMediaWorker();
  context.after(close);
  const exportGlb = async (appearance: Partial<HeadAppearance>): Promise<Buffer> =>
    collectChunks(
      mediaWorker.exportMedia,
      await createExportRequest(await generateDefaultHead(mediaWorker, appearance), {
        format: 'glb',
      }),
    );
  const file = await exportGlb({});
  const measureBounds = async (
    key: 'rest' | 'delta',
    applyChange: Parameters<typeof listMotions>[1],
  ): Promise<Box3> => {
    const motions = await listMotions(file, applyChange);
    assert.notEqual(motions.length, 0);
    return new Box3().setFromPoints(motions.map((motion) => motion[key]));
  };

  await context.test(
    'has no errors or warnings with own hair, or with a style and accessories',
    async () => {
      const styledFile = await exportGlb({
        glassesOn: true,
        hatId: 'crown',
        hairStyleId: 'bob',
        hairColorId: 'blonde',
      });
      for (const bytes of [file, styledFile]) {
        const { issues } = await validateBytes(new Uint8Array(bytes));
        assert.deepEqual(
          issues.messages.filter(({ severity }) => severity <= WARNING_SEVERITY).slice(0, 5),
          [],
        );
        assert.ok(bytes.length < MAX_BYTE_COUNT, `byteCount=${bytes.length}`);
      }
    },
  );

  await context.test('moves the face with every target except viseme_sil', async () => {
    for (const name of [
      ...MORPH_TARGET_NAMES,
      ...VISEME_NAMES,
      ...EXPRESSION_IDS,
      'wink_left',
      'wink_right',
      'blink',
    ]) {
      assert.notEqual((await listMotions(file, setTarget(name))).length, 0, `name=${name}`);
    }
    assert.deepEqual(await listMotions(file, setTarget('viseme_sil')), []);
  });

  await context.test("is in metres, with the subject's left at +X", async () => {
    const { min } = await measureBounds('delta', setTarget('jawOpen'));
    assert.ok(min.y < -0.015 && min.y > -0.04, `minY=${min.y}`);
    assert.ok((await measureBounds('rest', setTarget('eyeBlinkLeft'))).min.x > 0);
    assert.ok((await measureBounds('delta', setTarget('eyeLookOutLeft'))).max.x > 0.006);
  });

  await context.test('turns one eyeball, the head and the neck by their joints', async () => {
    const measureTurn = (name: string): Promise<Box3> =>
      measureBounds('rest', (_, { scene }) => scene.getObjectByName(name)?.rotateY(0.3));
    assert.ok((await measureTurn('LeftEye')).min.x > 0.01);
    assert.ok((await measureTurn('RightEye')).max.x < -0.01);
    for (const name of ['Head', 'Neck'])
      assert.ok((await measureTurn(name)).getSize(new Vector3()).y > 0.15);
  });

  await context.test('has one animation, which smiles', async () => {
    const { scene, animations } = await loadGlb(file);
    assert.equal(animations.length, 1);
    new AnimationMixer(scene).clipAction(animations[0]).play().getMixer().update(1.5);
    const { morphTargetDictionary = {}, morphTargetInfluences = [] } = scene.getObjectByName(
      'face',
    ) as SkinnedMesh;
    assert.equal(morphTargetInfluences[morphTargetDictionary.happiness], 1);
  });
});
