import { Group, Mesh, type PerspectiveCamera } from 'three';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { lerp } from '../core/math';
import {
  CREASE_MAP_NAME,
  GENERIC_ATLAS_NAME,
  HEAD_ASSET_NAME,
  parseHeadAsset,
} from '../core/mesh/headAsset';
import type { Pose } from '../types/animation';
import type { HeadAppearance, PhotoFraming } from '../types/appearance';
import type { Framing, HeadLayer, OrbitView } from '../types/head';
import { createAccessorySet } from './accessorySet';
import type { HeadRig } from './features/headRig';
import { createFunnyFace } from './funnyFace';
import { fitCameraFrame, FIXED_CAMERA_FRAME, placeOrbitCamera } from './headCamera';
import { createSectionGeometry } from './headGeometry';
import type { HeadLoader } from './headLoader';
import { createHeadMaterial } from './headMaterial';
import { createMorphTable, createMorphTexture } from './morphTable';
import { loadPerson, type PersonSource } from './person';
import { createSkinning } from './skinning';

/** Any portrait: a person or a character, in 3D or in Photo view. */
export interface HeadScene {
  root: Group;
  /** `placeCamera` must follow before the frame is drawn. */
  applyPose(pose: Pose): void;
  /** A change applies at once, except to the fields of `getReloadKey`. */
  appearanceStore: StoreApi<HeadAppearance>;
  /** Returns the nearest framing that Photo view can show. */
  clampFraming?(framing: PhotoFraming): PhotoFraming;
  setLayer(layer: HeadLayer): void;
  placeCamera(camera: PerspectiveCamera, view: OrbitView, aspect: number, framing?: Framing): void;
  dispose(): void;
}

/** A person in 3D. */
export interface RiggedHeadScene extends HeadScene {
  rig: HeadRig;
  /** Returns XYZ `positions` in head space as the funny face moves them. */
  warpPositions(positions: Float32Array): Float32Array;
}

/**
 * Loads the head that the 3D Scene and the media worker both draw, in its neutral pose. Switch
 * morphs it into `friend`, or else into the plain head.
 */
export async function loadHeadScene(
  loader: HeadLoader,
  appearance: HeadAppearance,
  friend?: PersonSource,
): Promise<RiggedHeadScene> {
  const pendingAsset = loader.loadAssetBytes(HEAD_ASSET_NAME).then(parseHeadAsset);
  const sources = [{ loader, appearance }, ...(friend ? [friend] : [])];
  const [asset, creaseMap, plainAtlas, people] = await Promise.all([
    pendingAsset,
    loader.loadAssetTexture(CREASE_MAP_NAME),
    friend ? null : loader.loadAssetTexture(GENERIC_ATLAS_NAME),
    Promise.all(sources.map((source) => loadPerson(source, pendingAsset))),
  ]);
  const [{ atlas, drawn }, other] = people;

  const rigs = people.map(({ faceMesh }) => ({
    ...faceMesh,
    asset,
    morphTable: createMorphTable(asset, faceMesh.morphDeltas),
  }));
  const morphTextures = rigs.map(({ morphTable }) => createMorphTexture(morphTable));
  const textures = { atlas, switchAtlas: plainAtlas ?? other.atlas, creaseMap, morphTextures };
  const { material, updateUniforms } = createHeadMaterial(textures, rigs);
  const switchAsset = friend
    ? { ...asset, positions: other.drawn.faceMesh.positions }
    : drawn.asset;
  const shape = { ...drawn.faceMesh, hairShadows: new Uint8Array(2 * asset.parts.length) };
  people.forEach(({ hairShadows }, index) =>
    hairShadows?.forEach((darkness, vertex) => (shape.hairShadows[2 * vertex + index] = darkness)),
  );
  const meshes = asset.sections.map((section) => {
    const geometry = createSectionGeometry(switchAsset, shape, rigs[0].morphTable, section);
    return Object.assign(new Mesh(geometry, material), { name: section.name });
  });
  const head = Object.assign(new Group().add(...meshes), { name: 'head' });
  const accessories = createAccessorySet(head, asset, people);
  if (friend) {
    await loader.yieldToEventLoop?.();
    for (const personIndex of people.keys()) {
      accessories.prepareHairMorph(personIndex);
      await loader.yieldToEventLoop?.();
    }
  }
  const funnyFace = createFunnyFace(asset, drawn.faceMesh.positions);
  const skinning = createSkinning(head);
  skinning.bindMaterials(head);

  let unwarpedFrame = FIXED_CAMERA_FRAME;
  let fittedFrame = FIXED_CAMERA_FRAME;
  function applyAppearance(nextAppearance: HeadAppearance): void {
    if (accessories.applyAppearance(nextAppearance)) {
      funnyFace.bindMaterials(head);
      unwarpedFrame = fitCameraFrame(head);
    }
    funnyFace.applyAppearance(nextAppearance);
    fittedFrame = funnyFace.extendFrame(unwarpedFrame);
  }
  applyAppearance(appearance);
  const appearanceStore = createStore(() => appearance);
  appearanceStore.subscribe(applyAppearance);

  return {
    root: new Group().add(head),
    rig: rigs[0],

    applyPose(pose) {
      // From a held blend, Switch runs to whichever face is further away.
      const blend = friend ? appearanceStore.getState().switchBlend : 0;
      const switchWeight = lerp(blend, Number(blend <= 0.5), pose.switchWeight);
      accessories.setSwitchWeight(switchWeight);
      skinning.applyPose(pose);
      updateUniforms({ ...pose, switchWeight });
    },

    appearanceStore,
    warpPositions: funnyFace.warpPositions,

    setLayer(layer) {
      material.uniforms.isShadowOnly.value = layer === 'hair';
    },

    placeCamera(camera, view, aspect, framing = 'fit') {
      placeOrbitCamera(camera, view, aspect, framing === 'fit' ? fittedFrame : FIXED_CAMERA_FRAME);
    },

    dispose() {
      for (const { geometry } of meshes) geometry.dispose();
      for (const resource of [material, ...Object.values(textures).flat(), accessories])
        resource.dispose();
    },
  };
}
