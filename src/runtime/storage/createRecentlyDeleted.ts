// Recently deleted: projects, takes and library items that can be restored for 30 days.
import { z } from 'zod';
import { findById, removeWhere } from '../../core/arrays';
import { UserError } from '../../core/errors';
import { createId } from '../../core/ids';
import { createSerialQueue } from '../../core/serialQueue';
import { parseWithSchema } from '../../core/slicedSchema';
import { addLibrarySample, mergeItems } from '../../library/edits';
import { librarySchema } from '../../library/schema';
import { removeDanglingReferences } from '../../project/edits/removal';
import { requireEntity } from '../../project/lookups';
import { sampleSchema, takeSchema } from '../../project/schema';
import { reinsertTake } from '../../recording/takeEdits';
import {
  getDeletedItemDirectory,
  getDeletedProjectDirectory,
  listDeletedItems,
  readDeletedItem,
  writeDeletedItem,
  type DeletedItem,
} from '../../storage/deletedItems';
import { deleteIfPresent, discardPath } from '../../storage/files';
import { DELETED_DIRECTORY, getProjectDirectory, PROJECTS_DIRECTORY } from '../../storage/layout';
import type { LibraryService } from '../library/createLibrary';
import type { Projects } from '../projects/createProjects';
import type { ServiceContext } from '../ServiceContext';
import type { Session } from '../session/createSession';

export const RETENTION_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

const deletedTakeSchema = z.object({ take: takeSchema, sample: sampleSchema });

export type DeletedItemRow = Readonly<
  Pick<DeletedItem, 'id' | 'kind' | 'name' | 'deletedAt'> & { daysLeft: number }
>;

/** projects.deleteProject and library.deleteItem add the other kinds. storageUsage gives the size. */
export type RecentlyDeleted = Readonly<{
  /** The most recently deleted item comes first. */
  listItems(): Promise<DeletedItemRow[]>;
  /** Removes a take from the open project and returns its id here. Clips and pads made from it stay. */
  deleteTake(takeId: string): Promise<string>;
  restoreItem(itemId: string): Promise<void>;
  /** Deletes one item, or all without `itemId`, and then the audio that nothing else uses. */
  deleteNow(itemId?: string): Promise<void>;
  deleteExpiredItems(): Promise<void>;
}>;

type Services = Readonly<{ session: Session; projects: Projects; library: LibraryService }>;

export function createRecentlyDeleted(
  context: ServiceContext,
  { session, projects, library }: Services,
): RecentlyDeleted {
  const { fileSystem, messages, sweeper, taskRunner } = context;
  const enqueue = createSerialQueue();

  async function listItems(): Promise<DeletedItemRow[]> {
    return (await listDeletedItems(context))
      .sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt))
      .map(({ id, kind, name, deletedAt }) => {
        const daysLeft = Math.ceil(RETENTION_DAYS - (Date.now() - Date.parse(deletedAt)) / DAY_MS);
        return { id, kind, name, deletedAt, daysLeft };
      });
  }

  async function restoreProject({ id, projectId = createId() }: DeletedItem): Promise<void> {
    // A backup may have brought the project back under its id in the meantime.
    const restoredId = (await fileSystem.exists(getProjectDirectory(projectId))) ? createId() : projectId;
    await fileSystem.makeDirectory(PROJECTS_DIRECTORY);
    await fileSystem.moveFile(getDeletedProjectDirectory(id), getProjectDirectory(restoredId));
    await projects.refreshProject(restoredId);
  }

  async function restoreTake({ projectId, content }: DeletedItem): Promise<boolean> {
    const { take, sample } = deletedTakeSchema.parse(content);
    const summary = findById(projects.store.getState().summaries, projectId);
    if (summary && summary.problem === undefined) {
      await projects.editProject(summary.id, (project) => reinsertTake(project, take, sample), {
        isUndoable: false,
      });
      return projects.autosave.flush();
    }
    if (!library.applyEdit((draft) => addLibrarySample(draft, sample)).isApplied) return false;
    messages.showToast(`The project of “${sample.name}” is gone, so the take is in the Library.`);
    return library.autosave.flush();
  }

  async function restoreLibraryItems({ content }: DeletedItem): Promise<boolean> {
    const items = await taskRunner.runTask(parseWithSchema(librarySchema, content));
    return library.applyEdit((draft) => mergeItems(draft, items)).isApplied && library.autosave.flush();
  }

  async function restoreItem(itemId: string): Promise<void> {
    const item = await readDeletedItem(context, itemId).catch(() => {
      throw new UserError('That item is no longer in Recently deleted.');
    });
    if (item.kind === 'project') await restoreProject(item);
    const isSaved =
      item.kind === 'project' || (await (item.kind === 'take' ? restoreTake : restoreLibraryItems)(item));
    if (isSaved) await discardPath(fileSystem, getDeletedItemDirectory(itemId));
  }

  async function deleteDirectories(paths: readonly string[]): Promise<void> {
    if (paths.length === 0) return;
    for (const path of paths) await deleteIfPresent(fileSystem, path);
    await library.releaseDeletedAudio();
    // When the sweep cannot run now, the audio shows as unused in Settings.
    await sweeper.sweepAudio().catch(() => undefined);
  }

  return {
    listItems: () => enqueue(listItems),
    restoreItem: (itemId) => enqueue(() => sweeper.protectAudio(() => restoreItem(itemId))),
    deleteNow: (itemId) =>
      enqueue(() =>
        deleteDirectories([itemId === undefined ? DELETED_DIRECTORY : getDeletedItemDirectory(itemId)]),
      ),
    deleteExpiredItems: () =>
      enqueue(async () => {
        const expiredItems = (await listItems()).filter((item) => item.daysLeft <= 0);
        await deleteDirectories(expiredItems.map((item) => getDeletedItemDirectory(item.id)));
      }),
    deleteTake: (takeId) =>
      sweeper.protectAudio(async () => {
        const { id: projectId, takes, samples } = session.getProject();
        const take = requireEntity(findById(takes, takeId), 'take');
        const sample = requireEntity(findById(samples, take.sampleId), 'take');
        const itemId = await writeDeletedItem(context, {
          kind: 'take',
          name: sample.name,
          projectId,
          content: { take, sample },
        });
        await projects.editProject(projectId, (project) => {
          removeWhere(project.takes, ({ id }) => id === takeId);
          removeDanglingReferences(project);
        });
        await projects.releaseDeletedAudio(projectId);
        return itemId;
      }),
  };
}
