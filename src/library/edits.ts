// Edits of the library, as mutators of an immer draft. A folderId of undefined is the top level.
import { findById, removeWhere } from '../core/arrays';
import { cloneData } from '../core/drafts';
import { UserError } from '../core/errors';
import { createId } from '../core/ids';
import { requireEntity } from '../project/lookups';
import { createUniqueName, parseName } from '../project/names';
import type { KitTemplate, Sample } from '../project/schema';
import { repairFolders } from './libraryFormat';
import { getFolderContents, getFolderPath, listItemsOfKind } from './queries';
import { createEmptyLibrary, type Library, type LibraryItemKind, type UserPreset } from './schema';

const ITEM_KINDS: readonly LibraryItemKind[] = ['folder', 'sample', 'kit', 'preset'];

function createItemName(name: string, siblings: readonly Readonly<{ name: string }>[]): string {
  return createUniqueName(
    parseName(name),
    siblings.map((sibling) => sibling.name),
  );
}

function assertFolderExists(library: Library, folderId: string | undefined): void {
  if (folderId !== undefined) requireEntity(findById(library.folders, folderId), 'folder');
}

/** Returns the new folder's id. */
export function addFolder(library: Library, name: string, parentId?: string): string {
  assertFolderExists(library, parentId);
  const id = createId();
  const siblings = library.folders.filter((folder) => folder.parentId === parentId);
  library.folders.push({ id, name: createItemName(name, siblings), parentId });
  return id;
}

/** Adds a copy with a new id, and returns it. Without such a folder, it goes to the top level. */
export function addLibrarySample(library: Library, sample: Sample, folderId?: string): Sample {
  const copy = { ...sample, id: createId(), folderId: findById(library.folders, folderId)?.id };
  library.samples.push(copy);
  return copy;
}

/** Returns the saved kit's id. */
export function addLibraryKit(library: Library, template: KitTemplate): string {
  const id = createId();
  library.kits.push({ ...cloneData(template), id, name: createItemName(template.name, library.kits) });
  return id;
}

/** Returns the preset's id. */
export function addUserPreset(library: Library, preset: Omit<UserPreset, 'id' | 'user'>): string {
  const id = createId();
  const { name, engine, params, morph, sides, arp } = cloneData(preset);
  library.presets.push({
    id,
    name: createItemName(name, library.presets),
    user: true,
    engine,
    params,
    morph,
    sides,
    arp,
  });
  return id;
}

export function renameItem(library: Library, kind: LibraryItemKind, id: string, name: string): void {
  requireEntity(findById(listItemsOfKind(library, kind), id), kind).name = parseName(name);
}

export function updateSample(
  library: Library,
  sampleId: string,
  changes: Partial<Omit<Sample, 'id' | 'name' | 'folderId'>>,
): void {
  Object.assign(requireEntity(findById(library.samples, sampleId), 'sample'), changes);
}

export function moveSample(library: Library, sampleId: string, folderId: string | undefined): void {
  assertFolderExists(library, folderId);
  requireEntity(findById(library.samples, sampleId), 'sample').folderId = folderId;
}

export function moveFolder(library: Library, folderId: string, parentId: string | undefined): void {
  assertFolderExists(library, parentId);
  if (findById(getFolderPath(library, parentId), folderId))
    throw new UserError('A folder cannot go inside itself.');
  requireEntity(findById(library.folders, folderId), 'folder').parentId = parentId;
}

/** Returns a library of only this item, and a folder's contents. */
export function extractItem(library: Library, kind: LibraryItemKind, id: string): Library {
  const item = requireEntity(findById(listItemsOfKind(library, kind), id), kind);
  const lists = kind === 'folder' ? getFolderContents(library, id) : { [`${kind}s`]: [item] };
  return { ...createEmptyLibrary(), ...lists };
}

export function removeItems(library: Library, removed: Library): void {
  for (const kind of ITEM_KINDS) {
    const ids = new Set(listItemsOfKind(removed, kind).map(({ id }) => id));
    if (ids.size > 0) removeWhere(listItemsOfKind(library, kind), ({ id }) => ids.has(id));
  }
}

/** Adds the items whose ids the library lacks, and changes no other. */
export function mergeItems(library: Library, added: Library): void {
  for (const kind of ITEM_KINDS) {
    const items = listItemsOfKind(library, kind);
    const ids = new Set(items.map(({ id }) => id));
    for (const item of listItemsOfKind(added, kind)) if (!ids.has(item.id)) items.push({ ...item });
  }
  repairFolders(library);
}
