import { DEFAULT_VOICE_ID } from '../../constants/speech';
import type { FaceFit } from '../../types/layout';
import {
  DEFAULT_PHOTO_ASSETS,
  SCHEMA_VERSION,
  type Project,
  type ProjectRecord,
} from '../../types/project';
import { DEFAULT_APPEARANCE } from './appearance';

/** Five decimals resolve 0.01 px of a stored photo and halve the size of a record. */
const COORDINATE_PRECISION = 1e5;

function roundCoordinate(value: number): number {
  // `|| 0` replaces -0, which JSON does not preserve.
  return Number.isNaN(value)
    ? value
    : Math.round(value * COORDINATE_PRECISION) / COORDINATE_PRECISION || 0;
}

/** Returns `fit` as a record stores it: rounded, with `projectId` in each group. */
export function createStoredFit(projectId: string, fit: FaceFit): ProjectRecord['initialFit'] {
  return {
    hasOpenMouth: fit.hasOpenMouth,
    featureGroups: fit.featureGroups.map((group) => ({
      projectId,
      groupId: group.groupId,
      centerX: roundCoordinate(group.centerX),
      centerY: roundCoordinate(group.centerY),
      scale: roundCoordinate(group.scale),
      rotation: roundCoordinate(group.rotation),
      points: group.points.map(({ x, y }) => ({ x: roundCoordinate(x), y: roundCoordinate(y) })),
    })),
  };
}

export function getInitialViewMode({ isCharacter }: FaceFit): Project['viewMode'] {
  return isCharacter ? 'photo' : '3d';
}

export function createProjectRecord(
  fields: Pick<Project, 'id' | 'name' | 'createdAt' | 'source' | 'photoPath' | 'thumbPath'>,
  fit: FaceFit,
): ProjectRecord {
  const initialFit = createStoredFit(fields.id, fit);
  return {
    schemaVersion: SCHEMA_VERSION,
    project: {
      ...fields,
      updatedAt: fields.createdAt,
      defaultPhotoAsset: DEFAULT_PHOTO_ASSETS.current,
      status: 'points',
      voiceId: DEFAULT_VOICE_ID,
      ...DEFAULT_APPEARANCE,
      viewMode: getInitialViewMode(fit),
    },
    ...initialFit,
    isCharacter: fit.isCharacter ?? false,
    initialFit,
    previousFit: null,
    sourcePicture: null,
    faceModel: null,
    speechClips: [],
    exports: [],
  };
}

/** Returns "Face N", where N exceeds the number in every such name among `records`. */
export function createDefaultName(records: readonly ProjectRecord[]): string {
  const numbers = records.map(({ project }) =>
    Number(/^Face (\d{1,9})$/.exec(project.name)?.[1] ?? 0),
  );
  return `Face ${Math.max(0, ...numbers) + 1}`;
}

/** Returns `records` in grid order: newest `updatedAt` first. */
export function sortRecords(records: Iterable<ProjectRecord>): ProjectRecord[] {
  return [...records].sort(({ project: first }, { project: second }) =>
    first.updatedAt === second.updatedAt ? 0 : first.updatedAt < second.updatedAt ? 1 : -1,
  );
}

/**
 * Returns `record` as it must be after a restart: no export is rendering or has a temporary file.
 * Returns the same object if that already holds.
 */
export function closeInterruptedExports(record: ProjectRecord): ProjectRecord {
  if (record.exports.every(({ state, filePath }) => state !== 'rendering' && filePath === null)) {
    return record;
  }
  return {
    ...record,
    exports: record.exports.map((exportRecord) => ({
      ...exportRecord,
      filePath: null,
      ...(exportRecord.state === 'rendering' && {
        state: 'failed',
        error: 'The process ended while state=rendering',
      }),
    })),
  };
}
