import fs from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { listFilePaths, readWholeFile } from '../../../dev/storage/wholeFiles';
import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { exportMix } from '../../../test/support/exportFixtures';
import {
  changeEntries,
  changeManifest,
  checkPackageCorruptions,
  createToneStudio,
  describeWithoutIds,
  exportOpenProject,
  importPackageBytes,
} from '../../../test/support/packageFixtures';
import { CancelledError } from '../../core/errors';
import { updateStep } from '../../project/edits/steps';
import { PROJECT_FORMAT_VERSION } from '../../project/schema';

const findAudioPath = (files: object) => Object.keys(files).find((path) => path.endsWith('.wav'))!;

/** Overwrites the unpacked size that the central directory declares for the entry. */
function declareSize(bytes: Uint8Array, pathPrefix: string, sizeBytes: number) {
  const copy = zipSync(unzipSync(bytes), { level: 0 });
  const nameOffset = strFromU8(copy, true).lastIndexOf(pathPrefix);
  new DataView(copy.buffer).setUint32(nameOffset - 22, sizeBytes, true);
  return copy;
}

function zipAgain(bytes: Uint8Array) {
  const files = unzipSync(bytes);
  files['manifest.json'] = strToU8('\uFEFF' + strFromU8(files['manifest.json']!).replace(/\n/g, '\r\n'));
  return zipSync({
    'My Song': { ...files, '.DS_Store': strToU8('x') },
    __MACOSX: { 'My Song': { '._manifest.json': strToU8('x') } },
  });
}

describe('a project package', () => {
  test('renders identically on a fresh install', async () => {
    const source = await createToneStudio();
    source.session.applyEdit((project) => {
      for (let index = 0; index < 16; index += 1) {
        updateStep(project, 1, project.patterns[0]!.tracks[0]!.id, index, { on: true, probability: 0.5 });
      }
    });
    const fresh = await createTestRuntime();
    await fresh.projects.openProject(
      (await importPackageBytes(fresh, await exportOpenProject(source))).projectIds[0]!,
    );
    expect(
      Buffer.compare(await exportMix(fresh, { bitDepth: 16 }), await exportMix(source, { bitDepth: 16 })),
    ).toBe(0);
  });

  test('imported twice overwrites nothing and stores its audio once', async () => {
    const runtime = await createToneStudio();
    const bytes = await exportOpenProject(runtime);
    const audioPaths = listFilePaths(runtime.fileStore, 'audio');
    await importPackageBytes(runtime, bytes);
    await importPackageBytes(runtime, bytes);
    const names = runtime.projects.store.getState().summaries.map(({ name }) => name);
    expect(names.sort()).toEqual(['Night Ferry', 'Night Ferry 2', 'Night Ferry 3']);
    expect(listFilePaths(runtime.fileStore, 'audio')).toEqual(audioPaths);
  });

  test('imports after someone unzipped it and zipped it again', async () => {
    const source = await createToneStudio();
    const fresh = await createTestRuntime();
    const { projectIds } = await importPackageBytes(
      fresh,
      zipAgain(await exportOpenProject(source)),
      'My Song.zip',
    );
    expect(describeWithoutIds(await fresh.projects.readProject(projectIds[0]!))).toBe(
      describeWithoutIds(source.session.getProject()),
    );
  });

  test('of a project with a missing sample still imports', async () => {
    const source = await createToneStudio();
    source.fileStore.removePath(source.session.getProject().samples[0]!.filePath);
    expect(
      (await importPackageBytes(await createTestRuntime(), await exportOpenProject(source))).projectIds,
    ).toHaveLength(1);
  });

  test.each(Array.from({ length: PROJECT_FORMAT_VERSION }, (_, index) => index + 1))(
    'saved in format %i still imports',
    async (version) => {
      const runtime = await createTestRuntime();
      const { projectIds, repairs } = await importPackageBytes(
        runtime,
        fs.readFileSync(`test/fixtures/format-${version}.tactus`),
      );
      const project = await runtime.projects.readProject(projectIds[0]!);
      expect(repairs).toEqual([]);
      expect(project.patterns[0]!.tracks[0]!.steps.map((step) => step.index)).toEqual([0, 4, 8, 12]);
    },
  );

  test.each<[string, (bytes: Uint8Array) => Uint8Array]>([
    ['not a zip file', (bytes) => bytes.slice(0, 100)],
    ['has no manifest.json', () => zipSync({ 'notes.txt': strToU8('text') })],
    ['belongs to another program', () => zipSync({ 'manifest.json': strToU8('{"version":9}') })],
    [
      'package was made by a newer version',
      (bytes) => changeManifest(bytes, (manifest) => (manifest.version += 1)),
    ],
    [
      'project was made by a newer version',
      (bytes) => changeManifest(bytes, ({ project }) => (project.version += 1)),
    ],
    ['the value at tempo', (bytes) => changeManifest(bytes, ({ project }) => (project.tempo = 0))],
    ['the audio of “Tone” is not in it', (bytes) => changeManifest(bytes, ({ audio }) => audio.pop())],
    [
      '.wav is missing',
      (bytes) => changeEntries(bytes, (files) => Reflect.deleteProperty(files, findAudioPath(files))),
    ],
    [
      'does not match its checksum',
      (bytes) => changeEntries(bytes, (files) => (files[findAudioPath(files)]![99]! ^= 1)),
    ],
    [
      'outside its own folder',
      (bytes) => changeEntries(bytes, (files) => (files['../outside'] = strToU8('x'))),
    ],
    [
      'outside its own folder',
      (bytes) => changeEntries(bytes, (files) => (files['audio\\..\\..\\outside'] = strToU8('x'))),
    ],
    ['at most 50 MB', (bytes) => declareSize(bytes, 'manifest.json', 51e6)],
    ['at most 4 GB', (bytes) => declareSize(bytes, 'audio/', 4.1e9)],
  ])('is refused with "%s" and leaves nothing behind (case %#)', async (message, corrupt) => {
    const bytes = corrupt(new Uint8Array(fs.readFileSync('test/fixtures/format-1.tactus')));
    const runtime = await createTestRuntime();
    await expect(importPackageBytes(runtime, bytes)).rejects.toThrow(message);
    expect(listFilePaths(runtime.fileStore)).toEqual([]);
  });

  test('60 seeded corruptions each end in a whole import or a clean refusal', async () => {
    expect((await checkPackageCorruptions(60)).refused).toBeGreaterThan(30);
  });
});

describe('a backup', () => {
  async function createBackup() {
    const source = await createToneStudio();
    await source.projects.duplicateProject(source.session.getProject().id);
    return { source, bytes: readWholeFile(source.fileStore, await source.packages.exportBackup()) };
  }

  test('restores every project and the library on a fresh install', async () => {
    const { source, bytes } = await createBackup();
    const fresh = await createTestRuntime();
    await importPackageBytes(fresh, bytes);
    const restarted = await fresh.restart();
    expect(restarted.projects.store.getState().summaries).toHaveLength(2);
    expect(await restarted.projects.readProject(source.session.getProject().id)).toEqual(
      source.session.getProject(),
    );
    expect(restarted.library.getLibrary()).toEqual(source.library.getLibrary());
  });

  test('holds the projects when the library cannot be opened', async () => {
    const source = await createTestRuntime();
    await source.projects.createProject({ name: 'Night Ferry' });
    await source.ports.fileSystem.makeDirectory('library');
    await source.ports.audioEngine.writeTextFileAtomically('library/current.json', '{');
    const restarted = await source.restart();
    const bytes = readWholeFile(restarted.fileStore, await restarted.packages.exportBackup());
    expect((await importPackageBytes(await createTestRuntime(), bytes)).projectIds).toHaveLength(1);
  });

  test('adds nothing that the phone already has', async () => {
    const { source, bytes } = await createBackup();
    expect((await importPackageBytes(source, bytes)).projectIds).toEqual([]);
    expect(source.library.getLibrary().samples).toHaveLength(1);
  });

  test('adds a copy of a project that has changed since', async () => {
    const { source, bytes } = await createBackup();
    await source.projects.renameProject(source.session.getProject().id, 'Marigold');
    await importPackageBytes(source, bytes);
    const names = source.projects.store.getState().summaries.map(({ name }) => name);
    expect(names.sort()).toEqual(['Marigold', 'Night Ferry', 'Night Ferry copy']);
  });

  test('with one damaged project changes nothing', async () => {
    const bytes = changeEntries((await createBackup()).bytes, (files) => {
      files[Object.keys(files).findLast((path) => path.startsWith('projects/'))!] = strToU8('{');
    });
    const fresh = await createTestRuntime();
    await expect(importPackageBytes(fresh, bytes)).rejects.toThrow('cannot be read');
    expect(listFilePaths(fresh.fileStore)).toEqual([]);
  });
});

describe('the progress message', () => {
  function cancelOnceStarted({ messages }: TestRuntime) {
    messages.store.subscribe(({ messages: [message] }) => message?.progress && message.action?.run());
  }

  test('rises to the end of a backup, and then leaves', async () => {
    const runtime = await createToneStudio();
    const values: (number | undefined)[] = [];
    runtime.messages.store.subscribe(({ messages }) => values.push(messages[0]?.progress));
    await runtime.packages.exportBackup();
    expect(values).toEqual([0, 0.1, 0.7, 1, undefined]);
  });

  test('cancels an export, which leaves no file', async () => {
    const runtime = await createToneStudio();
    cancelOnceStarted(runtime);
    await expect(exportOpenProject(runtime)).rejects.toThrow(CancelledError);
    expect(listFilePaths(runtime.fileStore).filter((path) => /^(exports|temporary)/.test(path))).toEqual([]);
  });

  test('cancels an import, which adds nothing', async () => {
    const bytes = await exportOpenProject(await createToneStudio());
    const fresh = await createTestRuntime();
    cancelOnceStarted(fresh);
    await expect(importPackageBytes(fresh, bytes)).rejects.toThrow(CancelledError);
    expect(listFilePaths(fresh.fileStore).filter((path) => /^(audio|projects)/.test(path))).toEqual([]);
  });
});
