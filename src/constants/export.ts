/** Selectable clip lengths in seconds, ascending. */
export const EXPORT_DURATIONS = [5, 10, 15] as const;

/** `size` is the side length in pixels and `frameRate` is in frames per second. */
export const VIDEO_FORMAT = { size: 720, frameRate: 30 } as const;
export const GIF_FORMAT = { size: 480, frameRate: 15 } as const;
export const PNG_SIZE = 1024;

export const EXPORT_MIME_TYPES = {
  mp4: 'video/mp4',
  gif: 'image/gif',
  png: 'image/png',
  glb: 'model/gltf-binary',
} as const;
