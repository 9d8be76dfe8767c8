import { TextureLoader, type Texture } from 'three';
import type { FaceModel } from '../types/project';
import type { Services } from '../types/services';
import { configureTexture, type HeadLoader } from './headLoader';

/** On a phone, fiber's native entry adapts `TextureLoader` to expo-gl's `file://` textures. */
export async function loadTexture(uri: string | Promise<string>): Promise<Texture> {
  return configureTexture(await new TextureLoader().loadAsync(await uri));
}

/** Returns the loader of the 3D Scene. Bundled assets load without waiting for `faceModel`. */
export function createStoredHeadLoader(
  { storage, assetReader }: Pick<Services, 'storage' | 'assetReader'>,
  faceModel: Promise<FaceModel>,
): HeadLoader {
  return {
    loadAssetBytes: (name) => assetReader.readAssetBytes(name),
    loadAssetTexture: (name) => loadTexture(assetReader.getAssetUri(name)),
    loadFaceMesh: async () => storage.readFileBytes((await faceModel).meshPath),
    loadAtlas: async () => loadTexture(storage.getFileUri((await faceModel).texturePath)),
    loadHairTexture: async () => loadTexture(storage.getFileUri((await faceModel).hairTexturePath)),
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve)),
  };
}
