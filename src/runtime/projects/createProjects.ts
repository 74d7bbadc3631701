// The projects on the phone: create, open, rename, duplicate, delete, and autosave of the open one.
import type { StoreApi } from 'zustand/vanilla';
import { prepareRenderGraph } from '../../audio/graph/buildRenderGraph';
import { findById } from '../../core/arrays';
import { applyRecipe } from '../../core/drafts';
import { UserError } from '../../core/errors';
import { createSerialQueue } from '../../core/serialQueue';
import { createDemoProject } from '../../demo/createDemoProject';
import { DEMO_SETTINGS } from '../../demo/demoScore';
import type { FactorySounds } from '../../library/factorySounds';
import { describeMissingSamples, findMissingSamples } from '../../library/sampleRecords';
import { copyProject } from '../../project/copyProject';
import { createProject, type ProjectOptions } from '../../project/createProject';
import { setProjectName } from '../../project/edits/settings';
import { requireEntity } from '../../project/lookups';
import { createUniqueName, fitName } from '../../project/names';
import { PROJECT_FORMAT } from '../../project/projectFormat';
import type { Project } from '../../project/schema';
import { getDeletedProjectDirectory, writeDeletedItem } from '../../storage/deletedItems';
import { createDocumentStore } from '../../storage/documentStore';
import { discardPath } from '../../storage/files';
import { getProjectDirectory } from '../../storage/layout';
import type { ServiceContext } from '../ServiceContext';
import type { EditRecipe, Session } from '../session/createSession';
import { createDocumentAutosave } from '../storage/documentAutosave';
import type { Autosave } from '../storage/autosave';
import { createProjectIndex, type ProjectListState } from './projectIndex';

/** The calls reject with a UserError where there is something to tell the user; pass them to messages.reportRejection. */
export type Projects = Readonly<{
  store: StoreApi<ProjectListState>;
  autosave: Autosave<Project>;
  /** Loads the list and reopens the last project. */
  load(): Promise<void>;
  /** Opens the new project and returns its id. */
  createProject(options: ProjectOptions): Promise<string>;
  /** Adds a new copy of the demo song, opens it and returns its id. */
  openDemoProject(): Promise<string>;
  openProject(projectId: string): Promise<void>;
  /** Returns the latest state of a project without opening it. */
  readProject(projectId: string): Promise<Project>;
  /** Edits a project, open or not. */
  editProject(
    projectId: string,
    recipe: EditRecipe,
    options?: Readonly<{ isUndoable: boolean }>,
  ): Promise<void>;
  renameProject(projectId: string, name: string): Promise<void>;
  /** Returns the copy's id. */
  duplicateProject(projectId: string): Promise<string>;
  /** Saves a project with a new id, under a name that no other project has. */
  addProject(project: Project): Promise<void>;
  /** Moves the project to Recently deleted and returns its id there. */
  deleteProject(projectId: string): Promise<string>;
  /** Gives up the changes that could not be saved. */
  discardChanges(projectId: string): Promise<void>;
  /** Replaces the project's older copies, which would keep audio that it no longer uses. Never rejects. */
  releaseDeletedAudio(projectId: string): Promise<void>;
  /** Call after moving a project's directory into place or deleting it. */
  refreshProject(projectId: string): Promise<void>;
}>;

export function createProjects(
  context: ServiceContext,
  session: Session,
  factorySounds: FactorySounds,
): Projects {
  const { fileSystem, messages, settings, sweeper, taskRunner } = context;
  const documents = createDocumentStore(context, PROJECT_FORMAT);
  const index = createProjectIndex(context, context.keyValueStore, documents);
  const enqueue = createSerialQueue();
  const autosave = createDocumentAutosave<Project>(messages, {
    getName: (project) => `“${project.name}”`,
    saveDocument: (project) =>
      saveProject(project).catch((error: unknown) => {
        index.showProject(project);
        throw error;
      }),
  });

  async function saveProject(project: Project): Promise<void> {
    await documents.saveDocument(getProjectDirectory(project.id), project);
    await index.recordSave(project);
  }

  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    return sweeper.protectAudio(() => enqueue(operation));
  }

  function isOpen(projectId: string): boolean {
    return session.store.getState().project?.id === projectId;
  }

  function findInMemory(projectId: string): Project | undefined {
    return isOpen(projectId) ? session.getProject() : autosave.getUnsaved(projectId);
  }

  function setOpenProject(project: Project | undefined): void {
    session.setProject(project);
    settings.update({ lastProjectId: project?.id });
  }

  async function readProject(id: string): Promise<Project> {
    const project = findInMemory(id) ?? (await documents.readDocument(getProjectDirectory(id)))?.document;
    return { ...requireEntity(project, 'project'), id };
  }

  async function loadForEditing(id: string): Promise<Project> {
    const inMemory = findInMemory(id);
    if (inMemory) return inMemory;
    const { document, isRecovered, repairs } = requireEntity(
      await documents.openDocument(getProjectDirectory(id)),
      'project',
    );
    const project = { ...document, id };
    const notices = [
      ...(isRecovered ? ['Its last save was damaged, so an earlier one was opened.'] : []),
      ...repairs,
    ];
    if (notices.length > 0) {
      messages.showFailure(`recovery-${id}`, `“${project.name}”: ${notices.join(' ')}`);
      autosave.scheduleSave(id, project);
    }
    return project;
  }

  async function openProject(projectId: string): Promise<void> {
    if (isOpen(projectId)) return;
    await autosave.flush();
    const project = await loadForEditing(projectId);
    await taskRunner.runTask(prepareRenderGraph(project));
    // A sound that cannot be written again is named below, like any missing sample.
    await factorySounds
      .restoreSamples(await findMissingSamples(fileSystem, project.samples))
      .catch(() => undefined);
    const missingSamples = await findMissingSamples(fileSystem, project.samples);
    setOpenProject(project);
    if (missingSamples.length > 0)
      messages.showFailure('missing-samples', describeMissingSamples(missingSamples));
    else messages.dismiss('missing-samples');
  }

  async function editProject(projectId: string, recipe: EditRecipe, isUndoable = true): Promise<void> {
    const { next } = applyRecipe(await loadForEditing(projectId), recipe);
    if (isOpen(projectId)) (isUndoable ? session.applyEdit : session.applyPermanentEdit)(recipe);
    else autosave.scheduleSave(projectId, { ...next, updatedAt: new Date().toISOString() });
    await autosave.flush();
  }

  async function addProject(project: Project): Promise<void> {
    const usedNames = index.store.getState().summaries.map((summary) => summary.name);
    try {
      await saveProject({ ...project, name: createUniqueName(project.name, usedNames) });
    } catch (error) {
      await discardPath(fileSystem, getProjectDirectory(project.id));
      throw error;
    }
  }

  async function deleteProject(projectId: string): Promise<string> {
    const { name } = requireEntity(findById(index.store.getState().summaries, projectId), 'project');
    await autosave.flush();
    if (autosave.getUnsaved(projectId)) {
      throw new UserError(
        `“${name}” has changes that are not saved. Clear some space, or discard them first.`,
      );
    }
    const itemId = await writeDeletedItem(context, { kind: 'project', name, projectId });
    await fileSystem.moveFile(getProjectDirectory(projectId), getDeletedProjectDirectory(itemId));
    if (isOpen(projectId)) setOpenProject(undefined);
    autosave.discard(projectId);
    await index.refreshProject(projectId);
    return itemId;
  }

  async function discardChanges(projectId: string): Promise<void> {
    autosave.discard(projectId);
    if (isOpen(projectId)) setOpenProject(undefined);
    await index.refreshProject(projectId);
  }

  session.store.subscribe(({ project }, previous) => {
    if (project && project.id === previous.project?.id) autosave.scheduleSave(project.id, project);
  });
  sweeper.addRoots(() =>
    autosave.listUnsaved().flatMap(({ samples }) => samples.map((sample) => sample.filePath)),
  );

  return {
    store: index.store,
    autosave,
    refreshProject: index.refreshProject,
    releaseDeletedAudio: (projectId) =>
      documents.renewCopies(getProjectDirectory(projectId)).catch(() => undefined),
    readProject: (projectId) => runExclusively(() => readProject(projectId)),
    openProject: (projectId) => runExclusively(() => openProject(projectId)),
    editProject: (projectId, recipe, options) =>
      runExclusively(() => editProject(projectId, recipe, options?.isUndoable)),
    addProject: (project) => runExclusively(() => addProject(project)),
    deleteProject: (projectId) => runExclusively(() => deleteProject(projectId)),
    discardChanges: (projectId) => runExclusively(() => discardChanges(projectId)),
    renameProject: (projectId, name) =>
      runExclusively(() => editProject(projectId, (project) => setProjectName(project, name))),
    load: () =>
      runExclusively(async () => {
        await index.load();
        const lastProject = findById(
          index.store.getState().summaries,
          settings.store.getState().lastProjectId,
        );
        if (lastProject) await openProject(lastProject.id);
      }),
    createProject: (options) =>
      runExclusively(async () => {
        const project = createProject(options, await factorySounds.loadKit());
        setOpenProject(project);
        autosave.scheduleSave(project.id, project);
        await autosave.flush();
        return project.id;
      }),
    openDemoProject: () =>
      runExclusively(async () => {
        const project = createDemoProject(await factorySounds.loadKit(DEMO_SETTINGS.kitId));
        await addProject(project);
        await openProject(project.id);
        return project.id;
      }),
    duplicateProject: (projectId) =>
      runExclusively(async () => {
        const copy = await taskRunner.runTask(copyProject(await readProject(projectId)));
        const createdAt = new Date().toISOString();
        await addProject({ ...copy, name: fitName(copy.name, ' copy'), createdAt, updatedAt: createdAt });
        return copy.id;
      }),
  };
}
