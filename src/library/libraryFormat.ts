// The library's document format.
import type { SlicedTask } from '../core/slicing';
import type { DocumentFormat } from '../storage/documentFormat';
import { LIBRARY_FORMAT_VERSION, librarySchema, type Library } from './schema';

/** Moves to the top level whatever lies in a missing folder or in a loop of folders. */
export function repairFolders(library: Library): void {
  const foldersById = new Map(library.folders.map((folder) => [folder.id, folder]));
  for (const folder of library.folders) {
    const visitedIds = new Set<string>();
    let id = folder.parentId;
    while (id !== undefined && !visitedIds.has(id)) {
      visitedIds.add(id);
      id = foldersById.get(id)?.parentId;
    }
    if (visitedIds.has(folder.id) || !foldersById.has(folder.parentId ?? '')) delete folder.parentId;
  }
  for (const sample of library.samples) {
    if (sample.folderId !== undefined && !foldersById.has(sample.folderId)) delete sample.folderId;
  }
}

export const LIBRARY_FORMAT: DocumentFormat<Library> = {
  label: 'library',
  version: LIBRARY_FORMAT_VERSION,
  schema: librarySchema,
  migrations: {},
  *repairDocument(library): SlicedTask<string[]> {
    yield;
    // Nothing is lost by these repairs, so they need no message.
    repairFolders(library);
    return [];
  },
};
