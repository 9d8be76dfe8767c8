import { TextureLoader, type Texture } from 'three';
import type { FaceModel } from '../types/project';
import type { Services } from '../types/services';
import { configureTexture, type HeadLoader } from './headLoader';

/** On a phone, fiber's native entry adapts `TextureLoader` to expo-gl's `file://` textures. */
async function loadTexture(uri: Promise<string>): Promise<Texture> {
  return configureTexture(await new TextureLoader().loadAsync(await uri));
}

/** Returns the loader of the 3D Scene, which reads `faceModel` from app storage. */
export function createStoredHeadLoader(
  { storage, assetReader }: Pick<Services, 'storage' | 'assetReader'>,
  { meshPath, texturePath, bareTexturePath }: FaceModel,
): HeadLoader {
  return {
    loadAssetBytes: (name) => assetReader.readAssetBytes(name),
    loadAssetTexture: (name) => loadTexture(assetReader.getAssetUri(name)),
    loadFaceMesh: () => storage.readFileBytes(meshPath),
    loadAtlas: (variant) =>
      loadTexture(storage.getFileUri(variant === 'bare' ? bareTexturePath : texturePath)),
  };
}
