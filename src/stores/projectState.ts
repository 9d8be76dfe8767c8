import type { StoreApi } from 'zustand';
import type { FaceFit } from '../types/layout';
import type { NewProject, Project, ProjectRecord, UnreadableProject } from '../types/project';
import type { FileWrite } from '../types/storage';

/** A pure function; the store can apply it more than once. */
export type RecordUpdate = (record: ProjectRecord) => ProjectRecord;

export interface CommitOptions {
  /** New files that the updated record refers to; paths come from `createProjectFilePath`. */
  files?: readonly FileWrite[];
  /** True for a change that is not a user's edit, such as a regenerated thumbnail. */
  preservesUpdatedAt?: boolean;
}

/**
 * No action rejects. A failed write restores the last written record, shows one toast and resolves
 * to false or null. An action on a deleted project does nothing.
 */
export interface ProjectState {
  loadState: 'loading' | 'ready' | 'failed';
  records: Readonly<Record<string, ProjectRecord>>;
  unreadableProjects: readonly UnreadableProject[];

  loadProjects(): Promise<void>;
  /** Resolves to the new project's id. */
  createProject(project: NewProject): Promise<string | null>;
  /** Updates memory immediately and writes after the autosave debounce. */
  editFit(projectId: string, fit: FaceFit, previousFit?: FaceFit): void;
  /** Updates memory and writes, both immediately. */
  updateProject(projectId: string, changes: Partial<Project>): Promise<boolean>;
  /** Writes `files`, then the updated record, then removes files that it no longer refers to. */
  commitRecord(projectId: string, update: RecordUpdate, options?: CommitOptions): Promise<boolean>;
  /** Runs on every navigation and when the app leaves the foreground. */
  flushPendingWrites(): Promise<boolean>;
  /** Also accepts the id of an unreadable project. */
  deleteProject(projectId: string): Promise<boolean>;
  /** Aborts when deletion of the project starts; jobs use it to cancel themselves. */
  getDeletionSignal(projectId: string): AbortSignal;
}

export type ProjectStore = StoreApi<ProjectState>;
