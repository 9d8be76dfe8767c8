import { SRGBColorSpace, type Object3D, type Texture } from 'three';

/** Loads one project's head. Each call for a texture returns a new one, which the caller disposes. */
export interface HeadLoader {
  loadAssetBytes(name: string): Promise<Uint8Array>;
  /** Loads a bundled `.bin` file that holds a JPEG or a PNG. */
  loadAssetTexture(name: string): Promise<Texture>;
  loadFaceMesh(): Promise<Uint8Array>;
  loadAtlas(variant: 'ownHair' | 'bare'): Promise<Texture>;
}

/** Hair or glasses in head space. */
export interface HeadAccessory {
  object: Object3D;
  /** Fades the accessory: 0 is invisible and 1 is its normal appearance. */
  setOpacity(opacity: number): void;
  dispose(): void;
}

/** Marks `texture` as sRGB with V = 0 at the image's top row. Every `HeadLoader` must call it. */
export function configureTexture(texture: Texture): Texture {
  texture.flipY = false;
  texture.colorSpace = SRGBColorSpace;
  texture.needsUpdate = true;
  return texture;
}
