// Recently deleted on disk: one directory an item, with item.json and, for a project, the project's directory.
import { z } from 'zod';
import { createId } from '../core/ids';
import { parseJson, stringifyJson } from '../core/slicedJson';
import type { StorageContext } from './documentStore';
import { discardPath, listSubdirectoryNames } from './files';
import { DELETED_DIRECTORY } from './layout';

const ITEM_FILE_NAME = 'item.json';

const deletedItemSchema = z.object({
  id: z.string(),
  kind: z.enum(['project', 'take', 'sample', 'folder', 'kit', 'preset']),
  name: z.string(),
  deletedAt: z.iso.datetime(),
  /** The project that it was, or that held it. */
  projectId: z
    .string()
    .regex(/^[\w-]+$/)
    .optional(),
  /** What restoring a take or a library item needs. It is validated then. */
  content: z.unknown().optional(),
});

export type DeletedItem = z.infer<typeof deletedItemSchema>;

export function getDeletedItemDirectory(itemId: string): string {
  return `${DELETED_DIRECTORY}/${itemId}`;
}

export function getDeletedProjectDirectory(itemId: string): string {
  return `${getDeletedItemDirectory(itemId)}/project`;
}

/** Call before removing the original, so that an interruption leaves two copies and never none. Returns the item's id. */
export async function writeDeletedItem(
  { fileSystem, audioEngine, taskRunner }: StorageContext,
  fields: Omit<DeletedItem, 'id' | 'deletedAt'>,
): Promise<string> {
  const item: DeletedItem = { ...fields, id: createId(), deletedAt: new Date().toISOString() };
  const directory = getDeletedItemDirectory(item.id);
  await fileSystem.makeDirectory(directory);
  try {
    await audioEngine.writeTextFileAtomically(
      `${directory}/${ITEM_FILE_NAME}`,
      await taskRunner.runTask(stringifyJson(item)),
    );
  } catch (error) {
    await discardPath(fileSystem, directory);
    throw error;
  }
  return item.id;
}

export async function readDeletedItem(
  { audioEngine, taskRunner }: StorageContext,
  itemId: string,
): Promise<DeletedItem> {
  const text = await audioEngine.readTextFile(`${getDeletedItemDirectory(itemId)}/${ITEM_FILE_NAME}`);
  return { ...deletedItemSchema.parse(await taskRunner.runTask(parseJson(text))), id: itemId };
}

/** Leaves out what an interrupted delete or restore left behind. */
export async function listDeletedItems(context: StorageContext): Promise<DeletedItem[]> {
  const items: DeletedItem[] = [];
  for (const itemId of await listSubdirectoryNames(context.fileSystem, DELETED_DIRECTORY)) {
    const item = await readDeletedItem(context, itemId).catch(() => undefined);
    if (
      item &&
      (item.kind !== 'project' || (await context.fileSystem.exists(getDeletedProjectDirectory(itemId))))
    ) {
      items.push(item);
    }
  }
  return items;
}
