import { PerspectiveCamera, WebGLRenderer } from 'three';
import { FRONT_VIEW } from '../../core/animation/orbit';
import type { HeadScene } from '../../rendering/headScene';
import type { ImageShot } from '../../types/head';
import type { ImageSize } from '../../types/photo';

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

/**
 * Returns what `drawFrame` renders as antialiased, premultiplied RGBA with the bottom row first. The
 * next call overwrites it.
 */
export function captureFrame(
  { width, height }: ImageSize,
  drawFrame: (renderer: WebGLRenderer) => void,
): Uint8Array {
  const renderer = getRenderer();
  const canvas = renderer.domElement;
  if (canvas.width !== width || canvas.height !== height) renderer.setSize(width, height, false);
  drawFrame(renderer);

  const gl = renderer.getContext();
  if (pixels.length !== 4 * width * height) pixels = new Uint8Array(4 * width * height);
  gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
  if (gl.isContextLost()) throw new Error(`WebGL context lost at width=${width} height=${height}`);
  return pixels;
}

/** Captures `head` alone. */
export function renderFrame(
  head: HeadScene,
  { size, background, view = FRONT_VIEW, framing }: FrameOptions,
): Uint8Array {
  return captureFrame({ width: size, height: size }, (renderer) => {
    renderer.setClearColor(background ?? 0, background === null ? 0 : 1);
    head.placeCamera(camera, view, 1, framing);
    renderer.render(head.root, camera);
  });
}

/** Converts the output of `captureFrame` to straight alpha with the top row first. */
export function convertFrame(frame: Uint8Array, width: number): Uint8ClampedArray<ArrayBuffer> {
  const pixels = new Uint8ClampedArray(frame.length);
  const rowByteCount = 4 * width;
  for (let offset = 0; offset < frame.length; offset += rowByteCount) {
    pixels.set(frame.subarray(offset, offset + rowByteCount), frame.length - rowByteCount - offset);
  }
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const alpha = pixels[offset + 3];
    if (alpha === 0 || alpha === 255) continue;
    for (let channel = 0; channel < 3; channel++) pixels[offset + channel] *= 255 / alpha;
  }
  return pixels;
}
