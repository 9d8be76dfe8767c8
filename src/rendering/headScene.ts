import { Group, Mesh, type PerspectiveCamera } from 'three';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { smoothstep } from '../core/math';
import { parseFaceMesh } from '../core/mesh/faceMesh';
import {
  CREASE_MAP_NAME,
  GENERIC_ATLAS_NAME,
  HEAD_ASSET_NAME,
  parseHeadAsset,
} from '../core/mesh/headAsset';
import type { Pose } from '../types/animation';
import type { HeadAppearance } from '../types/appearance';
import type { Framing, HeadLayer, OrbitView } from '../types/head';
import { createAccessorySet } from './accessorySet';
import type { HeadRig } from './features/headRig';
import { loadHairStyle } from './hair/hairStyle';
import { fitCameraFrame, FIXED_CAMERA_FRAME, placeOrbitCamera } from './headCamera';
import { createSectionGeometry } from './headGeometry';
import type { HeadLoader } from './headLoader';
import { createHeadMaterial } from './headMaterial';
import { createMorphTable, createMorphTexture } from './morphTable';
import { loadOwnHair } from './ownHair/ownHair';
import { createSkinning } from './skinning';
import { fitHeadUnderCover } from '../core/mesh/coveredHead';

export interface HeadScene {
  root: Group;
  rig: HeadRig;
  applyPose(pose: Pose): void;
  /** A change applies at once, except to the fields of `getReloadKey`. */
  appearanceStore: StoreApi<HeadAppearance>;
  setLayer(layer: HeadLayer): void;
  placeCamera(camera: PerspectiveCamera, view: OrbitView, aspect: number, framing?: Framing): void;
  dispose(): void;
}

/** Loads the head that the 3D Scene and the media worker both draw, in its neutral pose. */
export async function loadHeadScene(
  loader: HeadLoader,
  appearance: HeadAppearance,
): Promise<HeadScene> {
  const hasHairStyle = appearance.hairStyleId !== null;
  const [asset, faceMesh, atlas, genericAtlas, creaseMap] = await Promise.all([
    loader.loadAssetBytes(HEAD_ASSET_NAME).then(parseHeadAsset),
    loader.loadFaceMesh().then(parseFaceMesh),
    loader.loadAtlas(),
    loader.loadAssetTexture(GENERIC_ATLAS_NAME),
    loader.loadAssetTexture(CREASE_MAP_NAME),
  ]);
  for (const field of ['positions', 'morphDeltas'] as const) {
    if (faceMesh[field].length === asset[field].length) continue;
    throw new RangeError(
      `Face mesh has ${field}.length=${faceMesh[field].length}, expected ${asset[field].length}`,
    );
  }
  const hair = hasHairStyle
    ? await loadHairStyle(loader, asset, faceMesh, appearance)
    : await loadOwnHair(loader, faceMesh);

  const drawn = hasHairStyle ? { asset, faceMesh } : fitHeadUnderCover(asset, faceMesh);
  const morphTable = createMorphTable(asset, faceMesh.morphDeltas);
  const textures = { atlas, genericAtlas, creaseMap, morphTexture: createMorphTexture(morphTable) };
  const rig = {
    ...faceMesh,
    asset,
    morphTable,
  };
  const { material, updateUniforms } = createHeadMaterial(textures, rig);
  const meshes = asset.sections.map((section) =>
    Object.assign(
      new Mesh(createSectionGeometry(drawn.asset, drawn.faceMesh, morphTable, section), material),
      {
        name: section.name,
      },
    ),
  );
  const head = Object.assign(new Group().add(...meshes), { name: 'head' });
  const accessories = createAccessorySet({
    parent: head,
    asset,
    positions: faceMesh.positions,
    hair,
  });
  accessories.applyAppearance(appearance);
  const skinning = createSkinning(head);
  skinning.bindMaterials(head);
  let fittedFrame = fitCameraFrame(head);

  const appearanceStore = createStore(() => appearance);
  appearanceStore.subscribe((nextAppearance) => {
    if (accessories.applyAppearance(nextAppearance)) fittedFrame = fitCameraFrame(head);
  });

  return {
    root: new Group().add(head),
    rig,

    applyPose(pose) {
      // Accessories fit only the user's head, so they fade before the shapes diverge.
      accessories.setOpacity(1 - smoothstep(0, 0.6, pose.genericWeight));

      skinning.applyPose(pose);
      updateUniforms(pose);
    },

    appearanceStore,

    setLayer(layer) {
      material.colorWrite = layer !== 'hair';
      if (hair) hair.object.visible = layer !== (hasHairStyle ? 'head' : 'hair');
    },

    placeCamera(camera, view, aspect, framing = 'fit') {
      placeOrbitCamera(camera, view, aspect, framing === 'fit' ? fittedFrame : FIXED_CAMERA_FRAME);
    },

    dispose() {
      for (const { geometry } of meshes) geometry.dispose();
      for (const resource of [material, ...Object.values(textures), accessories])
        resource?.dispose();
    },
  };
}
