import { Texture } from 'three';
import { configureTexture } from '../../rendering/headLoader';
import { loadHeadScene, type HeadScene } from '../../rendering/headScene';
import type { Base64 } from '../../types/binary';
import type { HeadDescription } from '../../types/head';
import { loadAsset } from '../support/assets';
import { decodeBase64 } from '../support/base64';
import { decodeBitmap } from '../support/images';

async function decodeTexture(file: Base64 | Uint8Array<ArrayBuffer>): Promise<Texture> {
  const bitmap = await decodeBitmap(file, { premultiplyAlpha: 'none' });
  const texture = new Texture(bitmap);
  texture.addEventListener('dispose', () => bitmap.close());
  return configureTexture(texture);
}

/** The caller disposes the returned scene. */
export function loadWorkerHead({ mesh, texture, appearance }: HeadDescription): Promise<HeadScene> {
  return loadHeadScene(
    {
      loadAssetBytes: loadAsset,
      loadAssetTexture: async (name) => decodeTexture(await loadAsset(name)),
      loadFaceMesh: async () => decodeBase64(mesh),
      loadAtlas: () => decodeTexture(texture),
    },
    appearance,
  );
}
