import { Group } from 'three';
import { encodeFaceMesh } from '../../core/mesh/faceMesh';
import { GENERIC_ATLAS_NAME, HEAD_ASSET_NAME, parseHeadAsset } from '../../core/mesh/headAsset';
import { createPlainFaceMesh } from '../../core/mesh/plainFaceMesh';
import { DEFAULT_APPEARANCE } from '../../core/projects/appearance';
import type { HeadAppearance } from '../../types/appearance';
import type { HeadLoader } from '../headLoader';
import { loadHeadScene, type HeadScene } from '../headScene';
import { loadReliefScene } from './reliefScene';

/** Halfway through Switch, both heads have this scale and have turned by `turnAngle` radians. */
const SWITCH = { minScale: 0.05, turnAngle: Math.PI };

function loadPlainHeadScene(loader: HeadLoader): Promise<HeadScene> {
  const loadFaceMesh = async (): Promise<Uint8Array> => {
    const asset = parseHeadAsset(await loader.loadAssetBytes(HEAD_ASSET_NAME));
    return encodeFaceMesh(createPlainFaceMesh(asset));
  };
  return loadHeadScene(
    { ...loader, loadFaceMesh, loadAtlas: () => loader.loadAssetTexture(GENERIC_ATLAS_NAME) },
    DEFAULT_APPEARANCE,
  );
}

/**
 * Loads a character's 3D head. It shares no vertices with the plain head, so Switch spins one away
 * and the other in.
 */
export async function loadCharacterScene(
  loader: HeadLoader,
  appearance: HeadAppearance,
): Promise<HeadScene> {
  const scenes = await Promise.all([
    loadReliefScene(loader, appearance),
    loadPlainHeadScene(loader),
  ]);
  scenes[1].root.visible = false;
  return {
    ...scenes[0],
    root: new Group().add(...scenes.map(({ root }) => root)),

    applyPose(pose) {
      scenes.forEach(({ root, applyPose }, index) => {
        const offset = 2 * (pose.switchWeight - index);
        root.visible = index === Math.round(pose.switchWeight);
        if (!root.visible) return;
        root.rotation.y = SWITCH.turnAngle * offset ** 3;
        root.scale.setScalar(1 - (1 - SWITCH.minScale) * offset ** 4);
        applyPose(pose);
      });
    },

    dispose() {
      for (const scene of scenes) scene.dispose();
    },
  };
}
