import type { StoreApi } from 'zustand';
import { createCenteredCrop } from '../core/crop/cropEditing';
import type { CropSelection } from '../core/crop/cropSelection';
import { createOutlinedFace } from '../core/detection/faceFit';
import { validateLayout } from '../core/layout/validation';
import type { FaceSearchOutcome } from '../services/photo/faceSearch';
import type { OpenedPhoto } from '../services/photo/openPhoto';
import type { FitNotice } from '../types/detection';
import type { Point } from '../types/layout';
import type { Crop } from '../types/photo';
import type { ProjectRecord } from '../types/project';

/** The progress of "Pet or drawing". `rejected`: the last tap could not belong to a face. */
export interface Tapping {
  status: 'waiting' | 'rejected' | 'fitting';
  /** An eye, the other eye and the mouth, in pixels of the picture. */
  taps: readonly Point[];
  /** The crop that cancelling restores. */
  previousCrop: Crop;
}

export interface TappingActions {
  startTapping(): void;
  /** The third tap outlines the character, which replaces every other face. */
  addTap(point: Point): Promise<void>;
  undoTap(): void;
  cancelTapping(): void;
}

export interface ReadyCropSession extends CropSelection {
  status: 'ready';
  opened: OpenedPhoto;
  /** The search of the whole picture. `skipped`: the one face is a stored project's. */
  search: { status: 'running' | 'skipped' } | FaceSearchOutcome;
  /** False lets the search replace the crop with its proposal. */
  hasUserEdit: boolean;
  isSaving: boolean;
  tapping: Tapping | null;
  /** The project that stores this picture, with its crop and its face. */
  saved: { projectId: string; crop: Crop; faceIndex: number | null } | null;
}

type CropSession =
  { status: 'idle' | 'opening' } | { status: 'failed'; cause: unknown } | ReadyCropSession;

/** `notSaved`: the user has left, or has been shown the failure. */
export type ConfirmOutcome =
  { status: 'saved'; projectId: string; notice: FitNotice | null } | { status: 'notSaved' };

/** No action rejects. */
export interface CropActions extends TappingActions {
  /** Decodes the picture and searches it. Repeated calls do nothing. */
  openPicture(): Promise<void>;
  /** Searches for people again, and discards a character. */
  retrySearch(): Promise<void>;
  /** Applies the proposal for that face, or the centred crop if there is no such face. */
  selectFace(faceIndex: number): void;
  /** Applies a button's edit, as far as the selected face stays valid. */
  editCrop(update: (crop: Crop) => Crop): void;
  /** Applies the result of a gesture, then selects the nearest face and makes the crop valid for it. */
  endGesture(crop: Crop): void;
  /** Replaces the saved face's outlines with those that the user has edited since. */
  syncOutlines(): void;
  /** Creates the project, or updates the one that stores this picture. */
  confirmCrop(): Promise<ConfirmOutcome>;
  /** Cancels all jobs, and deletes a project that this store created unless the user has edited it. */
  cancelCrop(): Promise<void>;
}

export type CropState = CropActions & { session: CropSession };
export type CropStore = StoreApi<CropState>;

/** The picture of a stored project is not searched: its one face has the project's outlines. */
export function createSession(
  opened: OpenedPhoto,
  saved: ReadyCropSession['saved'],
): ReadyCropSession {
  return {
    status: 'ready',
    opened,
    saved,
    crop: saved?.crop ?? createCenteredCrop(opened.photo),
    search: { status: saved ? 'skipped' : 'running' },
    faces: [],
    faceIndex: 0,
    hasUserEdit: false,
    isSaving: false,
    tapping: null,
  };
}

/** Gives the saved face the outlines of `record`, unless they are still those of this session's search. */
export function applyRecordOutlines(
  session: ReadyCropSession,
  record: ProjectRecord,
): ReadyCropSession {
  const { saved, search } = session;
  if (!saved || (search.status !== 'skipped' && record.previousFit === null)) return session;
  const fit =
    validateLayout(record.featureGroups, record.isCharacter).length === 0
      ? record
      : record.initialFit;
  const faces = [...session.faces];
  const faceIndex = saved.faceIndex ?? faces.length;
  faces[faceIndex] = {
    ...createOutlinedFace(fit, saved.crop),
    isCharacter: record.isCharacter,
    advice: faces.at(faceIndex)?.advice ?? null,
  };
  return { ...session, faces, faceIndex, saved: { ...saved, faceIndex } };
}
