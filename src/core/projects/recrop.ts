import type { FaceFit } from '../../types/layout';
import type { Crop } from '../../types/photo';
import type { ProjectRecord } from '../../types/project';
import { createFaceFit, createOutlinedFace } from '../detection/faceFit';
import { createStoredFit, getInitialViewMode } from './projectRecord';

/** Returns `record` with every fit moved from `oldCrop` to `newCrop` of the same picture. */
export function remapFits(record: ProjectRecord, oldCrop: Crop, newCrop: Crop): ProjectRecord {
  const remapFit = (fit: FaceFit): ProjectRecord['initialFit'] =>
    createStoredFit(record.project.id, createFaceFit(createOutlinedFace(fit, oldCrop), newCrop));
  return {
    ...record,
    ...remapFit(record),
    initialFit: remapFit(record.initialFit),
    previousFit: record.previousFit && remapFit(record.previousFit),
  };
}

/** Returns `record` as if it had been created with `fit`. */
export function replaceFits(record: ProjectRecord, fit: FaceFit): ProjectRecord {
  const initialFit = createStoredFit(record.project.id, fit);
  return {
    ...record,
    ...initialFit,
    project: {
      ...record.project,
      viewMode: getInitialViewMode(fit),
    },
    isCharacter: fit.isCharacter ?? false,
    initialFit,
    previousFit: null,
  };
}
