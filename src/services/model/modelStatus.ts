import { validateLayout } from '../../core/layout/validation';
import { computePointsHash } from '../../core/mesh/pointsHash';
import type { ProjectRecord } from '../../types/project';

export function hasValidLayout(record: ProjectRecord): boolean {
  return validateLayout(record.featureGroups, record.isCharacter).length === 0;
}

/** Returns true if `record` has no model, or one from other points or another generator version. */
export function isModelStale(record: ProjectRecord): boolean {
  return record.faceModel?.pointsHash !== computePointsHash(record);
}

/** Returns the screen that opens `record`. The scene regenerates a stale or incomplete model. */
export function selectProjectRoute(record: ProjectRecord): 'Scene' | 'FeatureEditor' {
  return record.faceModel && hasValidLayout(record) ? 'Scene' : 'FeatureEditor';
}
