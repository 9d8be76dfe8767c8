/** Selectable clip lengths in seconds, ascending. */
export const EXPORT_DURATIONS = [5, 10, 15] as const;

const GIF_FORMAT = { width: 480, height: 480, frameRate: 15 };

/** The `OutputFormat` of each kind of file in each shape. A GIF is always square. */
export const OUTPUT_FORMATS = {
  mp4: {
    square: { width: 720, height: 720, frameRate: 30 },
    story: { width: 720, height: 1280, frameRate: 30 },
  },
  gif: { square: GIF_FORMAT, story: GIF_FORMAT },
  png: {
    square: { width: 1024, height: 1024, frameRate: 0 },
    story: { width: 720, height: 1280, frameRate: 0 },
  },
};

export const STICKER_FORMAT = { width: 512, height: 512, frameRate: 0 };

export const EXPORT_MIME_TYPES = {
  mp4: 'video/mp4',
  gif: 'image/gif',
  png: 'image/png',
  glb: 'model/gltf-binary',
} as const;

/** Maximum lengths of the text fields, in characters. */
export const MAX_TEXT_LENGTHS = { name: 40, headline: 80 } as const;

/** What the metadata of every video and picture says. `sourceType` is a term of the IPTC. */
export const PROVENANCE = {
  software: 'Facelet',
  description: 'Synthetic media made with Facelet',
  sourceType: 'http://cv.iptc.org/newscodes/digitalsourcetype/compositeSynthetic',
} as const;
