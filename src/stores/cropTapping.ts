import { isLastTapValid, orderTaps } from '../core/crop/characterTaps';
import { createCenteredCrop } from '../core/crop/cropEditing';
import { applyCrop, selectFace } from '../core/crop/cropSelection';
import { PREPARATION_FAILED_MESSAGE } from '../data/cropText';
import { logError } from '../services/common/logger';
import { describeJobFailure, retryAfterRestart } from '../services/mediaWorker/jobFailures';
import type { Point } from '../types/layout';
import type { MediaWorker } from '../types/mediaWorker';
import type { ReadyCropSession, Tapping, TappingActions } from './cropState';

interface TappingContext {
  mediaWorker: MediaWorker;
  signal: AbortSignal;
  getSession(): ReadyCropSession;
  updateSession(changes: Partial<ReadyCropSession>): void;
  /** Also prepares the selected crop. */
  updateSelection(changes: Partial<ReadyCropSession>): void;
  showError(message: string): void;
}

/** Returns the crop store's actions for "Pet or drawing". */
export function createTappingActions({
  mediaWorker,
  signal,
  getSession,
  updateSession,
  updateSelection,
  showError,
}: TappingContext): TappingActions {
  async function outlineCharacter(tapping: Tapping): Promise<void> {
    const { photo } = getSession().opened;
    const request = { photo, taps: orderTaps(tapping.taps) };
    try {
      const face = await retryAfterRestart(() => mediaWorker.fitCharacter(request, { signal }));
      const session = getSession();
      if (session.tapping !== tapping) return;
      const { crop, faces, faceIndex } = selectFace(
        { ...session, faces: [{ ...face, advice: null }] },
        0,
        photo,
      );
      updateSelection({
        faces,
        faceIndex,
        crop: { ...crop, isMirrored: session.crop.isMirrored },
        tapping: null,
        saved: session.saved && { ...session.saved, faceIndex: null },
      });
    } catch (error) {
      logError('fitCharacter', error);
      if (signal.aborted || getSession().tapping !== tapping) return;
      showError(describeJobFailure(error, PREPARATION_FAILED_MESSAGE));
      undoTap();
    }
  }

  function undoTap(): void {
    const { tapping } = getSession();
    if (tapping)
      updateSession({
        tapping: { ...tapping, status: 'waiting', taps: tapping.taps.slice(0, -1) },
      });
  }

  return {
    undoTap,

    startTapping() {
      const { crop, faces, hasUserEdit, opened } = getSession();
      const wholePicture = {
        ...createCenteredCrop(opened.photo),
        size: Math.max(opened.photo.width, opened.photo.height),
      };
      updateSession({
        crop: faces.length === 0 && !hasUserEdit ? wholePicture : crop,
        hasUserEdit: true,
        tapping: { status: 'waiting', taps: [], previousCrop: crop },
      });
    },

    async addTap(point: Point) {
      const { tapping: current, opened } = getSession();
      if (!current || current.status === 'fitting') return;
      const taps = [...current.taps, point];
      const isInPicture =
        point.x >= 0 &&
        point.y >= 0 &&
        point.x <= opened.photo.width &&
        point.y <= opened.photo.height;
      if (!isInPicture || !isLastTapValid(taps))
        return updateSession({ tapping: { ...current, status: 'rejected' } });
      const tapping: Tapping = {
        ...current,
        taps,
        status: taps.length < 3 ? 'waiting' : 'fitting',
      };
      updateSession({ tapping });
      if (tapping.status === 'fitting') await outlineCharacter(tapping);
    },

    cancelTapping() {
      const session = getSession();
      if (!session.tapping) return;
      updateSelection({
        ...applyCrop(session, session.tapping.previousCrop, session.opened.photo),
        tapping: null,
      });
    },
  };
}
