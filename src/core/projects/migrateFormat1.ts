import { z } from 'zod';
import { DEFAULT_VOICE_ID } from '../../constants/speech';
import { DEFAULT_PHOTO_ASSETS } from '../../types/project';
import type { FileWrite } from '../../types/storage';
import { DEFAULT_APPEARANCE } from './appearance';
import { migrateFormat1Clips } from './migrateFormat1Clips';

/** The fields that the migration reads. The current schema validates all others afterwards. */
const format1Schema = z.looseObject({
  project: z.looseObject({ id: z.string() }),
  faceModel: z.looseObject({}).nullable(),
});

/** Converts a record from format 1 to format 2. The same input always yields the same paths. */
export function migrateFormat1(value: unknown): { record: unknown; files: FileWrite[] } {
  const record = format1Schema.parse(value);
  const { speechClips, timingFiles } = migrateFormat1Clips(record.speechClips);
  const missingPath = `local/${record.project.id}/missing`;
  return {
    record: {
      ...record,
      schemaVersion: 2,
      project: {
        ...DEFAULT_APPEARANCE,
        ...record.project,
        voiceId: DEFAULT_VOICE_ID,
        defaultPhotoAsset: DEFAULT_PHOTO_ASSETS.format1,
      },
      speechClips,
      isCharacter: false,
      previousFit: null,
      sourcePicture: null,
      // The model is stale. Without a reference, start-up removes its files from the backup.
      faceModel: record.faceModel && {
        ...record.faceModel,
        meshPath: missingPath,
        texturePath: missingPath,
        hairTexturePath: missingPath,
      },
    },
    files: timingFiles,
  };
}
