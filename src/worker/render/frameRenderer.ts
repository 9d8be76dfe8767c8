import { PerspectiveCamera, WebGLRenderer } from 'three';
import { FRONT_VIEW } from '../../core/animation/orbit';
import type { HeadScene } from '../../rendering/headScene';
import type { ImageShot } from '../../types/head';

interface FrameOptions extends Pick<ImageShot, 'view' | 'framing'> {
  /** Side length in pixels. */
  size: number;
  /** CSS colour; null is transparent. */
  background: string | null;
}

const camera = new PerspectiveCamera();
let sharedRenderer: WebGLRenderer | null = null;
let pixels = new Uint8Array();

/** Returns the page's one renderer, which is replaced after a context loss. */
function getRenderer(): WebGLRenderer {
  if (!sharedRenderer || sharedRenderer.getContext().isContextLost()) {
    sharedRenderer?.dispose();
    sharedRenderer = new WebGLRenderer({ alpha: true, antialias: true });
  }
  return sharedRenderer;
}

/** Returns antialiased, premultiplied RGBA with the bottom row first. The next call overwrites it. */
export function renderFrame(
  head: HeadScene,
  { size, background, view = FRONT_VIEW, framing }: FrameOptions,
): Uint8Array {
  const renderer = getRenderer();
  const { width, height } = renderer.domElement;
  if (width !== size || height !== size) renderer.setSize(size, size, false);
  renderer.setClearColor(background ?? 0, background === null ? 0 : 1);
  head.placeCamera(camera, view, 1, framing);
  renderer.render(head.root, camera);

  const gl = renderer.getContext();
  if (pixels.length !== 4 * size * size) pixels = new Uint8Array(4 * size * size);
  gl.readPixels(0, 0, size, size, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
  if (gl.isContextLost()) throw new Error(`WebGL context lost while rendering size=${size}`);
  return pixels;
}
