import { createTestKit, createTestSample } from '../../../test/support/projectFixtures';
import {
  addFolder,
  addLibraryKit,
  addLibrarySample,
  addUserPreset,
  moveFolder,
  renameItem,
  updateSample,
} from '../edits';
import { repairFolders } from '../libraryFormat';
import { filterSamples, getFolderPath, listSubfolders, searchByName, sortByName } from '../queries';
import { createEmptyLibrary, librarySchema } from '../schema';

const listNames = (items: readonly { name: string }[]) => items.map(({ name }) => name);

function createLibraryWithSamples(...names: string[]) {
  const library = createEmptyLibrary();
  names.forEach((name) => addLibrarySample(library, createTestSample(name)));
  return library;
}

test('samples sort by name, with numbers in numeric order', () => {
  const library = createLibraryWithSamples('kick 10', 'Kick 2', 'Écho');
  expect(listNames(sortByName(library.samples))).toEqual(['Écho', 'Kick 2', 'kick 10']);
});

test('search matches every word, whatever its case and accents', () => {
  const { samples } = createLibraryWithSamples('Café snare (dry)', 'Cafe kick', 'Snare');
  expect(listNames(searchByName(samples, ' (DRY cafe'))).toEqual(['Café snare (dry)']);
});

test('favorites lists the starred samples', () => {
  const library = createLibraryWithSamples('Kick', 'Snare');
  updateSample(library, library.samples[1]!.id, { favorite: true });
  expect(listNames(filterSamples(library.samples, { isFavoritesOnly: true }))).toEqual(['Snare']);
});

test('sibling folders get distinct names', () => {
  const library = createEmptyLibrary();
  addFolder(library, 'Drums');
  addFolder(library, 'Drums');
  expect(listNames(listSubfolders(library, undefined))).toEqual(['Drums', 'Drums 2']);
});

test('a moved folder has its new parent in its path', () => {
  const library = createEmptyLibrary();
  const folderId = addFolder(library, 'Kicks');
  moveFolder(library, folderId, addFolder(library, 'Drums'));
  expect(listNames(getFolderPath(library, folderId))).toEqual(['Drums', 'Kicks']);
});

test('a folder cannot move into its own subfolder', () => {
  const library = createEmptyLibrary();
  const folderId = addFolder(library, 'Drums');
  expect(() => moveFolder(library, folderId, addFolder(library, 'Kicks', folderId))).toThrow('inside itself');
});

test('an empty name is refused', () => {
  const library = createLibraryWithSamples('Kick');
  expect(() => renameItem(library, 'sample', library.samples[0]!.id, ' ')).toThrow('Enter a name');
});

test('saved kits and presets are valid library content', () => {
  const library = createEmptyLibrary();
  addLibraryKit(library, createTestKit());
  addUserPreset(library, { name: 'Lead', engine: 'va', params: { cutoff: 900 }, morph: 0 });
  expect(librarySchema.parse(library)).toMatchObject({
    kits: [{ name: 'Kit' }],
    presets: [{ name: 'Lead', user: true }],
  });
});

test('a loop of folders is broken up', () => {
  const folders = [
    { id: 'a', name: 'A', parentId: 'b' },
    { id: 'b', name: 'B', parentId: 'a' },
  ];
  const library = { ...createEmptyLibrary(), folders };
  repairFolders(library);
  expect(listNames(getFolderPath(library, 'b'))).toEqual(['A', 'B']);
});
