// Read-only questions about the library. A folderId of undefined is the top level.
import { findById } from '../core/arrays';
import type { Sample } from '../project/schema';
import type { Folder, Library, LibraryItemKind } from './schema';

type NamedItem = { id: string; name: string };

export function listItemsOfKind(library: Library, kind: LibraryItemKind): NamedItem[] {
  return library[`${kind}s`];
}

/** Ignores case and accents. */
function foldText(text: string): string {
  const lowercase = text.toLowerCase();
  return /^[ -~]*$/.test(lowercase) ? lowercase : lowercase.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Sorts "Kick 2" before "Kick 10". Comparing keys avoids localeCompare, which is slow on Hermes. */
export function sortByName<Item extends NamedItem>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: foldText(item.name).replace(/\d+/g, (digits) => digits.padStart(8, '0')) }))
    .sort((first, second) => (first.key === second.key ? 0 : first.key < second.key ? -1 : 1))
    .map(({ item }) => item);
}

/** Returns the items whose name contains every word of `query`, in their given order. */
export function searchByName<Item extends NamedItem>(items: readonly Item[], query: string): Item[] {
  const words = foldText(query).split(/\s+/);
  return items.filter((item) => {
    const name = foldText(item.name);
    return words.every((word) => name.includes(word));
  });
}

export function listSubfolders(library: Library, folderId: string | undefined): Folder[] {
  return sortByName(library.folders.filter((folder) => folder.parentId === folderId));
}

/** A search looks in every folder, and so do favorites. */
export type SampleFilter = Readonly<{ query?: string; folderId?: string; isFavoritesOnly?: boolean }>;

/** Keeps the order of `samples`. */
export function filterSamples(
  samples: readonly Sample[],
  { query = '', folderId, isFavoritesOnly }: SampleFilter,
): Sample[] {
  const isSearching = query.trim() !== '';
  const candidates = samples.filter((sample) =>
    isFavoritesOnly ? sample.favorite : isSearching || sample.folderId === folderId,
  );
  return isSearching ? searchByName(candidates, query) : candidates;
}

/** Returns the folders from the top level down to `folderId`, which comes last. */
export function getFolderPath(library: Library, folderId: string | undefined): Folder[] {
  const folder = findById(library.folders, folderId);
  return folder ? [...getFolderPath(library, folder.parentId), folder] : [];
}

/** Returns a folder with the folders and samples inside it, at any depth. */
export function getFolderContents(library: Library, folderId: string): Pick<Library, 'folders' | 'samples'> {
  const folderIds = new Set([folderId]);
  // Iteration also visits the ids that it adds.
  folderIds.forEach((id) =>
    library.folders.forEach((folder) => folder.parentId === id && folderIds.add(folder.id)),
  );
  return {
    folders: library.folders.filter((folder) => folderIds.has(folder.id)),
    samples: library.samples.filter((sample) => folderIds.has(sample.folderId ?? '')),
  };
}

export function listLibrarySamples(library: Library): Sample[] {
  return [...library.samples, ...library.kits.flatMap((kit) => kit.samples)];
}
