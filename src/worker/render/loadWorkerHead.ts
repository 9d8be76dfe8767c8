import { Texture, TextureSource } from 'three';
import { createAsyncCache } from '../../core/asyncCache';
import { memoizeAsync } from '../../core/memoizeAsync';
import { CREASE_MAP_NAME, GENERIC_ATLAS_NAME, HEAD_ASSET_NAME } from '../../core/mesh/headAsset';
import { configureTexture } from '../../rendering/headLoader';
import type { HeadScene } from '../../rendering/headScene';
import type { PersonSource } from '../../rendering/person';
import { loadPortraitScene } from '../../rendering/portraitScene';
import type { Base64 } from '../../types/binary';
import type { HeadDescription } from '../../types/head';
import { loadAsset } from '../support/assets';
import { decodeBase64 } from '../support/base64';
import { decodeBitmap } from '../support/images';
import { registerPersonalCache } from '../support/pageJobs';

/** Every head needs these files, so they cross the host's bridge only once. */
const SHARED_ASSET_LOADERS = new Map(
  [HEAD_ASSET_NAME, GENERIC_ATLAS_NAME, CREASE_MAP_NAME].map((name) => [
    name,
    memoizeAsync(() => loadAsset(name)),
  ]),
);

function loadAssetBytes(name: string): Promise<Uint8Array<ArrayBuffer>> {
  return SHARED_ASSET_LOADERS.get(name)?.() ?? loadAsset(name);
}

/** Holds the two shared images, the textures of two heads and the two of the hairstyles. */
const loadCachedSource = createAsyncCache<TextureSource<ImageBitmap>>(8);
registerPersonalCache(loadCachedSource.clear);

/** Textures with one source share its decoded image and, while any is alive, its GPU copy. */
async function loadTexture(
  key: string,
  loadFile: () => Promise<Base64 | Uint8Array<ArrayBuffer>>,
): Promise<Texture> {
  const source = await loadCachedSource(
    key,
    async () =>
      new TextureSource(await decodeBitmap(await loadFile(), { premultiplyAlpha: 'none' })),
  );
  return Object.assign(configureTexture(new Texture()), { source });
}

export function createPersonSource({
  mesh,
  texture,
  hairTexture,
  appearance,
}: HeadDescription): PersonSource {
  return {
    appearance,
    loader: {
      loadAssetBytes,
      loadAssetTexture: (name) => loadTexture(name, () => loadAssetBytes(name)),
      loadFaceMesh: async () => decodeBase64(mesh),
      loadAtlas: () => loadTexture(texture, async () => texture),
      async loadHairTexture() {
        if (hairTexture === null) throw new TypeError('hairStyleId=null requires a hairTexture');
        return loadTexture(hairTexture, async () => hairTexture);
      },
    },
  };
}

/** The caller disposes the returned scene. */
export function loadWorkerHead(head: HeadDescription): Promise<HeadScene> {
  const friend = head.friend && createPersonSource(head.friend);
  return loadPortraitScene(createPersonSource(head), head.isCharacter, friend);
}
