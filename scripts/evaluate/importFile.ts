import { existsSync, readFileSync } from 'node:fs';
import { z } from 'zod';
import { isLastTapValid, orderTaps } from '../../src/core/crop/characterTaps';
import { createCenteredCrop } from '../../src/core/crop/cropEditing';
import { getCropToPhotoMatrix, transformPoint } from '../../src/core/crop/cropTransform';
import { proposeCrop } from '../../src/core/crop/faceCrop';
import { TEMPLATE_LAYOUT } from '../../src/data/templateLayout';
import { cropPhoto } from '../../src/services/photo/cropPhoto';
import { openPhoto } from '../../src/services/photo/openPhoto';
import type { CharacterTaps } from '../../src/types/character';
import type { FitNotice } from '../../src/types/detection';
import type { Point } from '../../src/types/layout';
import type { MediaWorker } from '../../src/types/mediaWorker';
import type { NewProject } from '../../src/types/project';
import type { PhotoPage } from './photoPage';

const pointSchema = z.tuple([z.number(), z.number()]);
const pointsSchema = z.object({ eyeR: pointSchema, eyeL: pointSchema, mouth: pointSchema });

export interface ImportedFile {
  project: NewProject;
  notice: FitNotice | null;
  faceCount: number;
  /** False if `project` has the template's layout. */
  hasDetectedFit: boolean;
  /** Maps normalised coordinates of the stored photo to pixels of the upright source file. */
  convertToSource(point: Point): Point;
}

/** Returns the taps of `NAME.points.json` beside `filePath`, scaled by `scale`, or null without that file. */
function readTaps(filePath: string, scale: number): CharacterTaps | null {
  const pointsPath = filePath.replace(/\.[^./]*$/, '.points.json');
  if (pointsPath === filePath || !existsSync(pointsPath)) return null;
  const { eyeR, eyeL, mouth } = pointsSchema.parse(JSON.parse(readFileSync(pointsPath, 'utf8')));
  const taps = [eyeR, eyeL, mouth].map(([x, y]) => ({ x: scale * x, y: scale * y }));
  if (![taps.slice(0, 2), taps].every(isLastTapValid))
    throw new RangeError(`pointsPath=${pointsPath} does not mark a face`);
  return orderTaps(taps);
}

/**
 * Imports a file as a user who accepts the proposed crop, after "Pet or drawing" if it has taps.
 * Rejects as `openPhoto` does.
 */
export async function importFile(
  services: PhotoPage & { mediaWorker: MediaWorker },
  filePath: string,
): Promise<ImportedFile> {
  const picked = await services.pickFile(filePath);
  const opened = await openPhoto(services, picked);
  const { photo } = opened;
  const search = await opened.faceSearch;
  if (search.status === 'failed') throw search.cause;
  const taps = readTaps(filePath, photo.width / picked.width);
  const people = search.status === 'found' ? search.faces : [];
  const faces = taps
    ? [{ ...(await services.mediaWorker.fitCharacter({ photo, taps })), advice: null }]
    : people;
  const proposal = faces.length > 0 ? proposeCrop(faces[0], photo) : createCenteredCrop(photo);
  const { crop, pictures, fit, notice } = await cropPhoto(services, opened, proposal, faces[0]);
  return {
    project: { ...pictures, source: picked.source, fit },
    notice,
    faceCount: faces.length,
    hasDetectedFit: fit.featureGroups !== TEMPLATE_LAYOUT,
    convertToSource(point) {
      const { x, y } = transformPoint(getCropToPhotoMatrix(crop, 1), point);
      return { x: (x * picked.width) / photo.width, y: (y * picked.height) / photo.height };
    },
  };
}
