import { createStore, type StoreApi } from 'zustand';
import { getFeatureGroup, replaceFeatureGroup } from '../core/layout/featureGroups';
import { getHandlePoints, toggleOpenMouth } from '../core/layout/fineTuning';
import { validateLayout } from '../core/layout/validation';
import { createStoredFit } from '../core/projects/projectRecord';
import type { EditorSelection } from '../types/editor';
import type { FaceFit, FeatureGroup, FeatureGroupId } from '../types/layout';
import type { ProjectRecord } from '../types/project';
import type { ProjectStore } from './projectState';

const MAX_UNDO_STEP_COUNT = 20;

type EditKind = 'adjustment' | 'reset';

/** The project store holds the current fit and one earlier fit; this store lasts for one visit. */
export interface EditorState {
  selection: EditorSelection | null;
  /** Earlier fits, oldest first. It starts with the record's `previousFit`. */
  undoStack: readonly FaceFit[];
  /** True if the layout was invalid when the editor opened or at the last `submitLayout`. */
  areViolationsVisible: boolean;
  lastEditKind: EditKind | null;
  /** The photo whose coordinates `undoStack` is in. */
  photoPath: string | null | undefined;

  setSelection(selection: EditorSelection | null): void;
  /**
   * Applies `update` as one undo step, unless it changes nothing. The fit before a visit's first
   * edit, or before its latest run of resets, is stored as `previousFit`.
   */
  editFit(update: (record: ProjectRecord) => FaceFit, kind?: EditKind): void;
  editGroup(group: FeatureGroup): void;
  toggleMouth(): void;
  undoEdit(): void;
  resetSelectedGroup(): void;
  resetAllGroups(): void;
  /** Clears the selection and returns true if the layout is valid. */
  submitLayout(): boolean;
  /** Drops undo steps that a failed write or a new crop has invalidated, and a stale handle selection. */
  reconcileWithRecord(): void;
}

/** Compares two fits at the precision with which they are stored. */
export function areFitsEqual(first: FaceFit, second: FaceFit): boolean {
  return JSON.stringify(createStoredFit('', first)) === JSON.stringify(createStoredFit('', second));
}

/** Returns the fit of `record` with one group, and for the mouth `hasOpenMouth`, as initially fitted. */
export function resetGroup(record: ProjectRecord, groupId: FeatureGroupId): FaceFit {
  const { initialFit } = record;
  const initialGroup = getFeatureGroup(initialFit.featureGroups, groupId);
  return {
    featureGroups: replaceFeatureGroup(record.featureGroups, initialGroup),
    hasOpenMouth: (groupId === 'mouth' ? initialFit : record).hasOpenMouth,
  };
}

export function createEditorStore(
  projectStore: ProjectStore,
  projectId: string,
): StoreApi<EditorState> {
  const getRecord = (): ProjectRecord | undefined => projectStore.getState().records[projectId];

  function isLayoutValid(): boolean {
    const record = getRecord();
    return (
      record !== undefined && validateLayout(record.featureGroups, record.isCharacter).length === 0
    );
  }

  function getInitialHistory(): Pick<EditorState, 'undoStack' | 'photoPath'> {
    const record = getRecord();
    const undoStack =
      record?.previousFit && !areFitsEqual(record.previousFit, record) ? [record.previousFit] : [];
    return { undoStack, photoPath: record?.project.photoPath };
  }

  return createStore<EditorState>()((set, get) => ({
    selection: null,
    ...getInitialHistory(),
    lastEditKind: null,
    areViolationsVisible: !isLayoutValid(),

    setSelection: (selection) => set({ selection }),

    editFit(update, kind = 'adjustment') {
      const record = getRecord();
      if (!record) return;
      const fit = update(record);
      if (areFitsEqual(fit, record)) return;
      const { undoStack, lastEditKind } = get();
      const isCheckpoint = lastEditKind === null || (kind === 'reset' && lastEditKind !== 'reset');
      projectStore.getState().editFit(projectId, fit, isCheckpoint ? record : undefined);
      set({ undoStack: [...undoStack, record].slice(-MAX_UNDO_STEP_COUNT), lastEditKind: kind });
    },

    editGroup(group) {
      get().editFit(({ featureGroups, hasOpenMouth }) => ({
        featureGroups: replaceFeatureGroup(featureGroups, group),
        hasOpenMouth,
      }));
    },

    toggleMouth: () => get().editFit(toggleOpenMouth),

    undoEdit() {
      const { undoStack, lastEditKind } = get();
      const fit = undoStack.at(-1);
      if (!fit) return;
      set({ undoStack: undoStack.slice(0, -1), lastEditKind: 'adjustment' });
      // Undoing an earlier visit replaces all of its edits, so the next visit can undo that too.
      projectStore
        .getState()
        .editFit(projectId, fit, lastEditKind === null ? getRecord() : undefined);
    },

    resetSelectedGroup() {
      const { selection, editFit } = get();
      if (selection) editFit((record) => resetGroup(record, selection.groupId), 'reset');
    },

    resetAllGroups: () => get().editFit(({ initialFit }) => initialFit, 'reset'),

    submitLayout() {
      const isValid = isLayoutValid();
      set({ selection: null, areViolationsVisible: !isValid });
      return isValid;
    },

    reconcileWithRecord() {
      const record = getRecord();
      if (!record) return;
      if (record.project.photoPath !== get().photoPath) set(getInitialHistory());
      const { undoStack, selection } = get();
      // Only a rollback restores an earlier `featureGroups` array by identity.
      const stepIndex = undoStack.findIndex((fit) => fit.featureGroups === record.featureGroups);
      if (stepIndex >= 0) set({ undoStack: undoStack.slice(0, stepIndex) });

      if (selection === null || selection.handleIndex === null) return;
      const group = getFeatureGroup(record.featureGroups, selection.groupId);
      if (selection.handleIndex >= getHandlePoints(group, record.hasOpenMouth).length) {
        set({ selection: { ...selection, handleIndex: 0 } });
      }
    },
  }));
}
