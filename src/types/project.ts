import { z } from 'zod';
import { headAppearanceSchema } from './appearance';
import { exportRecordSchema } from './export';
import { storedLayoutSchema, type FaceFit } from './layout';
import type { ProjectPictures } from './photo';
import { storedSpeechClipSchema, VOICE_IDS } from './speech';

export const SCHEMA_VERSION = 2;

/** Base names of the bundled photos. Outlines fit one photo, so a project keeps the one it began with. */
export const DEFAULT_PHOTO_ASSETS = {
  current: 'default_face',
  format1: 'first_default_face',
} as const;

const projectSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  source: z.enum(['camera', 'library', 'default']),
  photoPath: z.string().nullable(),
  /** The photo while `photoPath` is null. */
  defaultPhotoAsset: z.enum(DEFAULT_PHOTO_ASSETS),
  thumbPath: z.string(),
  status: z.enum(['points', 'model']),
  /** The voice of phrases and of new typed clips. */
  voiceId: z.enum(VOICE_IDS),
  ...headAppearanceSchema.shape,
});

const faceModelSchema = z.object({
  projectId: z.string(),
  meshPath: z.string(),
  /** The atlas with the person's own hair. */
  texturePath: z.string(),
  /** The atlas with a bare scalp, used under a bundled hairstyle. */
  hairTexturePath: z.string(),
  vertexCount: z.int(),
  generatedAt: z.iso.datetime(),
  pointsHash: z.string(),
  /** A person's Photo view, once it has been opened. A character's own files are a relief. */
  relief: z.object({ meshPath: z.string(), texturePath: z.string() }).optional(),
});

const storedFitSchema = z.object({ featureGroups: storedLayoutSchema, hasOpenMouth: z.boolean() });

/** A `SourcePicture`. Its file is missing after a restore from the device backup. */
const storedSourcePictureSchema = z.object({
  path: z.string(),
  width: z.int(),
  height: z.int(),
  crop: z.object({
    centerX: z.number(),
    centerY: z.number(),
    size: z.number(),
    rotation: z.number(),
    isMirrored: z.boolean(),
  }),
});

/** The JSON value under one project's storage key. All paths are relative to app storage. */
export const projectRecordSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  project: projectSchema,
  featureGroups: storedLayoutSchema,
  hasOpenMouth: z.boolean(),
  /** True for a pet or a drawing. */
  isCharacter: z.boolean(),
  /** The state that Reset restores. */
  initialFit: storedFitSchema,
  /** The state that Undo restores when the Feature Editor next opens. */
  previousFit: storedFitSchema.nullable(),
  sourcePicture: storedSourcePictureSchema.nullable(),
  faceModel: faceModelSchema.nullable(),
  speechClips: z.array(storedSpeechClipSchema),
  exports: z.array(exportRecordSchema),
});

export type Project = z.infer<typeof projectSchema>;
export type FaceModel = z.infer<typeof faceModelSchema>;
export type ProjectRecord = z.infer<typeof projectRecordSchema>;

export interface NewProject extends ProjectPictures {
  source: Project['source'];
  fit: FaceFit;
}

/** A stored record that cannot be opened. It and its files stay untouched until the user deletes it. */
export interface UnreadableProject {
  id: string;
  status: 'newer' | 'corrupt';
}
