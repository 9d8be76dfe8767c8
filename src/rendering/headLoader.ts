import { LinearMipmapNearestFilter, type Texture } from 'three';

/** Loads one project's head. Each call for a texture returns a new one, which the caller disposes. */
export interface HeadLoader {
  loadAssetBytes(name: string): Promise<Uint8Array>;
  /** Loads a bundled `.bin` file that holds a JPEG or a PNG. */
  loadAssetTexture(name: string): Promise<Texture>;
  loadFaceMesh(): Promise<Uint8Array>;
  loadAtlas(): Promise<Texture>;
  /** Loads the texture of the person's own hair and headwear. */
  loadHairTexture(): Promise<Texture>;
  /** Resolves in a later task. A loader on the UI thread defines it, so that touches are handled. */
  yieldToEventLoop?(): Promise<void>;
}

/** Sets the filter of `texture` and puts V = 0 at its top row. Every `HeadLoader` must call it. */
export function configureTexture(texture: Texture): Texture {
  texture.flipY = false;
  texture.minFilter = LinearMipmapNearestFilter;
  texture.needsUpdate = true;
  return texture;
}
