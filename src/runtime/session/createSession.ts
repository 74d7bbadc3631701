// The open project: its edits, previews, undo history, selection and clipboard.
import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyRecipe } from '../../core/drafts';
import { UserError } from '../../core/errors';
import type { Haptics } from '../../platform/Haptics';
import {
  amendHistory,
  createHistory,
  recordEdit,
  redoEdit,
  undoEdit,
  type History,
} from '../../project/history';
import { findKitOfPad } from '../../project/lookups';
import type { Pattern, Project } from '../../project/schema';
import type { Messages } from '../messages';
import { INITIAL_SELECTION, resolveSelection, type Selection } from './selection';

/** Changes an immer draft. It may return a plain value, such as a new id, but no part of the draft. */
export type EditRecipe<Value = void> = (project: Project) => Value;
export type EditResult<Value> = Readonly<{ isApplied: true; value: Value } | { isApplied: false }>;

export type SessionState = Readonly<{ project: Project | undefined; canUndo: boolean; canRedo: boolean }>;

/** It refers to the open project, so opening another one empties it. */
export type Clipboard = Readonly<{ pattern?: Pattern }>;

export type Session = Readonly<{
  store: StoreApi<SessionState>;
  /** The project as it sounds: the document with the preview applied. */
  audibleProject: StoreApi<Readonly<{ project: Project | undefined }>>;
  selection: StoreApi<Selection>;
  clipboard: StoreApi<Clipboard>;
  /** Throws a UserError when no project is open. */
  getProject(): Project;
  /**
   * One undo step, which also ends the preview. A UserError from the recipe becomes a message and changes nothing.
   * Consecutive edits with the same mergeKey, such as those of one recording pass, make one step.
   */
  applyEdit<Value>(recipe: EditRecipe<Value>, mergeKey?: string): EditResult<Value>;
  /** An edit that undo leaves in place, such as a new take, which cannot be made again. */
  applyPermanentEdit(recipe: EditRecipe): void;
  /** Makes the edit audible without changing the document. It replaces the previous preview. */
  previewEdit(recipe: EditRecipe<unknown>): void;
  clearPreview(): void;
  undo(): void;
  redo(): void;
  /** Selecting a pad also selects its kit. */
  select(changes: Partial<Selection>): void;
  /** Starts a new history. Screens call projects.openProject instead. */
  setProject(project: Project | undefined): void;
  /** The audio of the project, its undo and redo steps, and the preview. */
  listAudioPaths(): string[];
}>;

export function createSession(messages: Messages, haptics: Haptics): Session {
  const store = createStore<SessionState>(() => ({ project: undefined, canUndo: false, canRedo: false }));
  const audibleProject = createStore<{ project: Project | undefined }>(() => ({ project: undefined }));
  const selection = createStore<Selection>(() => INITIAL_SELECTION);
  const clipboard = createStore<Clipboard>(() => ({}));
  let history: History<Project> | undefined;

  function getHistory(): History<Project> {
    if (!history) throw new UserError('Open a project first.');
    return history;
  }

  function setAudibleProject(project: Project | undefined): void {
    if (project !== audibleProject.getState().project) audibleProject.setState({ project });
  }

  function setSelection(requested: Selection): void {
    const resolved = history ? resolveSelection(history.present, requested) : INITIAL_SELECTION;
    if (!shallow(resolved, selection.getState())) selection.setState(resolved, true);
  }

  function publishHistory(next: History<Project> | undefined, requested = selection.getState()): void {
    history = next;
    // The engine hears an edit before React draws it.
    setAudibleProject(next?.present);
    store.setState({ project: next?.present, canUndo: !!next?.past.length, canRedo: !!next?.future.length });
    setSelection(requested);
  }

  function publishChange(next: History<Project>): void {
    if (next !== history)
      publishHistory({ ...next, present: { ...next.present, updatedAt: new Date().toISOString() } });
  }

  function runRecipe<Value>(
    recipe: EditRecipe<Value>,
  ): Readonly<{ next: Project; value: Value }> | UserError {
    try {
      return applyRecipe(getHistory().present, recipe);
    } catch (error) {
      if (error instanceof UserError) return error;
      throw error;
    }
  }

  const clearPreview = (): void => setAudibleProject(history?.present);

  return {
    store,
    audibleProject,
    selection,
    clipboard,
    clearPreview,
    getProject: () => getHistory().present,
    applyEdit(recipe, mergeKey) {
      const result = runRecipe(recipe);
      if (result instanceof UserError) {
        clearPreview();
        messages.reportError(result);
        haptics.playHaptic('warning');
        return { isApplied: false };
      }
      if (result.next === getHistory().present) clearPreview();
      else publishChange(recordEdit(getHistory(), result.next, mergeKey));
      return { isApplied: true, value: result.value };
    },
    applyPermanentEdit: (recipe) =>
      publishChange(amendHistory(getHistory(), (project) => applyRecipe(project, recipe).next)),
    previewEdit(recipe) {
      // A drag may pass through refused values; applyEdit reports the one that it ends on.
      const result = runRecipe(recipe);
      if (!(result instanceof UserError)) setAudibleProject(result.next);
    },
    undo: () => history && publishChange(undoEdit(history)),
    redo: () => history && publishChange(redoEdit(history)),
    select(changes) {
      const kit = history && changes.padId ? findKitOfPad(history.present, changes.padId) : undefined;
      setSelection({ ...selection.getState(), ...(kit && { kitId: kit.id }), ...changes });
    },
    setProject(project) {
      clipboard.setState({}, true);
      publishHistory(project && createHistory(project), INITIAL_SELECTION);
    },
    listAudioPaths() {
      const projects = history ? [...history.past, history.present, ...history.future] : [];
      const sampleLists = [...projects, audibleProject.getState().project].map(
        (project) => project?.samples ?? [],
      );
      return [...new Set(sampleLists)].flat().map((sample) => sample.filePath);
    },
  };
}
