import { createStore } from 'zustand';
import { areCropsEqual } from '../core/crop/cropEditing';
import {
  addFaces,
  applyCrop,
  isCenteredOnFace,
  selectFace,
  snapToNearestFace,
} from '../core/crop/cropSelection';
import { DEFAULT_PHOTO_FRAMING } from '../core/photoView/photoFraming';
import { remapFits, replaceFits } from '../core/projects/recrop';
import { createTaskQueue } from '../core/taskQueue';
import { PREPARATION_FAILED_MESSAGE } from '../data/cropText';
import { logError, logRejection } from '../services/common/logger';
import { describeJobFailure } from '../services/mediaWorker/jobFailures';
import { findFaces, type FaceSearchOutcome } from '../services/photo/faceSearch';
import { openPhoto, openStoredPhoto } from '../services/photo/openPhoto';
import { parseCroppedPhoto } from '../services/photo/parseCroppedPhoto';
import { createPhotoFiles } from '../services/projects/photoFiles';
import type { SelectableFace } from '../types/detection';
import type { Crop, CropInput } from '../types/photo';
import type { ProjectRecord } from '../types/project';
import type { ProjectStore } from './projectState';
import type { Services } from '../types/services';
import { createPreparationCache } from './cropPreparation';
import {
  applyRecordOutlines,
  createSession,
  type ConfirmOutcome,
  type CropState,
  type CropStore,
  type ReadyCropSession,
} from './cropState';
import { createTappingActions } from './cropTapping';

/** Longer than the interval between repeated edits, because parsing occupies the worker. */
const PARSE_DEBOUNCE_MS = 900;

/** Owns one picture from its decoding to the project that stores its crop. */
export function createCropStore(
  services: Services,
  projectStore: ProjectStore,
  input: CropInput,
  showError: (message: string) => void,
): CropStore {
  const { createProject, commitRecord, deleteProject } = projectStore.getState();
  const controller = new AbortController();
  const { signal } = controller;
  /** Serialises opening, searches, saving and cancelling. */
  const enqueueTask = createTaskQueue();
  const { prepareCrop, clearPreparation } = createPreparationCache(services);
  let parseTimer: ReturnType<typeof setTimeout> | undefined;
  /** Null once the crop is saved, because its model then needs the result. */
  let parseController: AbortController | null = null;

  function cancelParsing(): void {
    clearTimeout(parseTimer);
    parseController?.abort();
  }

  function getSession(): ReadyCropSession {
    const { session } = store.getState();
    if (session.status !== 'ready') throw new Error(`status=${session.status}, expected ready`);
    return session;
  }

  function updateSession(changes: Partial<ReadyCropSession>): void {
    store.setState({ session: { ...getSession(), ...changes } });
  }

  function getSavedRecord(): ProjectRecord | undefined {
    const { session } = store.getState();
    const projectId = session.status === 'ready' ? session.saved?.projectId : undefined;
    return projectId === undefined ? undefined : projectStore.getState().records[projectId];
  }

  async function parseCrop(): Promise<void> {
    const { faceIndex } = getSession();
    const { cropped, photoFileName } = prepareCrop(getSession());
    parseController = new AbortController();
    const parseSignal = parseController.signal;
    if (!(await parseCroppedPhoto(services, await cropped, photoFileName, parseSignal))) return;
    const faces = getSession().faces.map((face, index): SelectableFace =>
      index === faceIndex ? { ...face, advice: 'occluded' } : face,
    );
    updateSession({ faces });
  }

  function updateSelection(
    changes: Partial<ReadyCropSession>,
    parseDelayMs = PARSE_DEBOUNCE_MS,
  ): void {
    updateSession(changes);
    cancelParsing();
    if (getSession().faces.length === 0 || signal.aborted) return;
    parseTimer = setTimeout(() => void logRejection('parseCrop', parseCrop()), parseDelayMs);
  }

  /** Searches the crop if it is not centred on a known face, then snaps it to the nearest face. */
  async function snapCrop(crop: Crop): Promise<void> {
    const session = getSession();
    if (session.crop !== crop || session.tapping) return;
    if (
      session.search.status !== 'skipped' &&
      !session.faces[0]?.isCharacter &&
      !isCenteredOnFace(session)
    ) {
      const search = await findFaces(
        services,
        { photo: session.opened.photo, region: crop },
        signal,
      );
      if (search.status === 'found') updateSession(addFaces(getSession(), search.faces));
      if (search.status === 'failed') updateSession({ search });
    }
    if (getSession().crop === crop && !getSession().tapping)
      updateSelection(snapToNearestFace(getSession(), session.opened.photo));
  }

  function endGesture(crop: Crop): void {
    cancelParsing();
    updateSession({ crop, hasUserEdit: true });
    void enqueueTask(() => snapCrop(crop));
  }

  async function applySearch(pendingSearch: Promise<FaceSearchOutcome>): Promise<void> {
    const search = await pendingSearch;
    if (getSession().faces[0]?.isCharacter) return updateSession({ search });
    updateSession({
      ...addFaces(getSession(), search.status === 'found' ? search.faces : []),
      search,
    });
    const session = getSession();
    if (session.hasUserEdit) await snapCrop(session.crop);
    else updateSelection(selectFace(session, 0, session.opened.photo), 0);
  }

  function syncOutlines(): void {
    const record = getSavedRecord();
    if (record) updateSession(applyRecordOutlines(getSession(), record));
  }

  async function loadPicture(): Promise<void> {
    if ('photo' in input) {
      const { faceSearch, ...opened } = await openPhoto(services, input.photo, signal);
      store.setState({ session: createSession(opened, null) });
      return applySearch(faceSearch);
    }
    const { projectId } = input;
    const record = projectStore.getState().records[projectId];
    const { picture: photo, crop } = await openStoredPhoto(services, record);
    store.setState({ session: createSession({ photo }, { projectId, crop, faceIndex: 0 }) });
    return syncOutlines();
  }

  async function saveCrop(): Promise<ConfirmOutcome> {
    clearTimeout(parseTimer);
    parseController = null;
    const session = getSession();
    const { saved } = session;
    const face = session.faces.at(session.faceIndex);
    const faceIndex = face ? session.faceIndex : null;
    const keepsOutlines = face !== undefined && faceIndex === saved?.faceIndex;
    if (keepsOutlines && areCropsEqual(saved.crop, session.crop)) {
      return { status: 'saved', projectId: saved.projectId, notice: face.advice };
    }

    const { cropped, photoFileName } = prepareCrop(session);
    const { crop, pictures, fit, notice } = await cropped;
    if (signal.aborted) return { status: 'notSaved' };
    let projectId: string | null = null;
    if (saved) {
      const { paths, sourcePicture, files } = createPhotoFiles(saved.projectId, {
        ...pictures,
        photoFileName,
      });
      const updateRecord = (record: ProjectRecord): ProjectRecord => {
        const recropped = {
          ...record,
          project: { ...record.project, ...paths, photoFraming: DEFAULT_PHOTO_FRAMING },
          sourcePicture,
        };
        return keepsOutlines ? remapFits(recropped, saved.crop, crop) : replaceFits(recropped, fit);
      };
      if (await commitRecord(saved.projectId, updateRecord, { files })) projectId = saved.projectId;
    } else if ('photo' in input) {
      projectId = await createProject({
        ...pictures,
        photoFileName,
        source: input.photo.source,
        fit,
      });
    }
    if (projectId === null) return { status: 'notSaved' };
    // A stored file is never written again, so the next save needs another file name.
    clearPreparation();
    updateSession({ crop, saved: { projectId, crop, faceIndex } });
    return {
      status: 'saved',
      projectId,
      notice: getSession().faces.at(session.faceIndex)?.advice ?? notice,
    };
  }

  const store = createStore<CropState>()((set, get) => ({
    session: { status: 'idle' },
    endGesture,
    syncOutlines,
    ...createTappingActions({
      ...services,
      signal,
      getSession,
      updateSession,
      updateSelection,
      showError,
    }),

    async openPicture() {
      if (get().session.status !== 'idle') return;
      set({ session: { status: 'opening' } });
      await enqueueTask(loadPicture).catch((cause: unknown) => {
        logError('openPicture', cause);
        set({ session: { status: 'failed', cause } });
      });
    },

    retrySearch() {
      const {
        opened: { photo },
        faces,
        saved,
      } = getSession();
      if (faces[0]?.isCharacter)
        updateSelection({
          faces: [],
          hasUserEdit: false,
          saved: saved && { ...saved, faceIndex: null },
        });
      updateSession({ search: { status: 'running' } });
      return enqueueTask(() => applySearch(findFaces(services, { photo }, signal)));
    },

    selectFace(faceIndex) {
      const session = getSession();
      updateSelection({
        ...selectFace(session, faceIndex, session.opened.photo),
        hasUserEdit: false,
      });
    },

    editCrop(update) {
      const session = getSession();
      const crop = update(session.crop);
      if (session.faces.length === 0 || session.tapping) endGesture(crop);
      else updateSelection(applyCrop(session, crop, session.opened.photo));
    },

    async confirmCrop() {
      updateSession({ isSaving: true });
      const outcome = await enqueueTask(saveCrop).catch((error: unknown): ConfirmOutcome => {
        logError('saveCrop', error);
        showError(describeJobFailure(error, PREPARATION_FAILED_MESSAGE));
        return { status: 'notSaved' };
      });
      updateSession({ isSaving: false });
      return signal.aborted ? { status: 'notSaved' } : outcome;
    },

    cancelCrop() {
      controller.abort();
      cancelParsing();
      return enqueueTask(async () => {
        const record = getSavedRecord();
        const isUnedited = record?.project.status === 'points' && record.previousFit === null;
        if ('photo' in input && isUnedited) await deleteProject(record.project.id);
      });
    },
  }));
  return store;
}
