// Packages for tests: export, change, corrupt and import them.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { listFilePaths, readWholeFile } from '../../dev/storage/wholeFiles';
import { UserError } from '../../src/core/errors';
import { createRandomSource } from '../../src/core/random';
import { createProject } from '../../src/project/createProject';
import { createEmptyKitTemplate } from '../../src/project/edits/kits';
import { addTrack } from '../../src/project/edits/tracks';
import type { Project } from '../../src/project/schema';
import { createSineWav, importToPad } from './audioFixtures';
import { createTestRuntime, type TestRuntime } from './createTestRuntime';
import { enableSteps } from './projectFixtures';

/** A runtime whose open project has one track, which plays an imported tone on each beat. */
export async function createToneStudio() {
  const runtime = await createTestRuntime();
  const project = createProject({ name: 'Night Ferry' }, createEmptyKitTemplate());
  addTrack(project, 1, project.kits[0]!.pads[0]!.id);
  enableSteps(project, 0, [0, 4, 8, 12]);
  await runtime.projects.addProject(project);
  await runtime.projects.openProject(project.id);
  await importToPad(runtime, 0, 'Tone.wav', createSineWav(440, 960));
  return runtime;
}

export async function exportOpenProject(runtime: TestRuntime) {
  return readWholeFile(
    runtime.fileStore,
    await runtime.packages.exportProject(runtime.session.getProject().id),
  );
}

export async function importPackageBytes(runtime: TestRuntime, bytes: Uint8Array, name = 'Song.tactus') {
  runtime.ports.filePicker.queueFiles({ name, bytes });
  return (await runtime.packages.pickAndImportPackage())!;
}

export function changeEntries(bytes: Uint8Array, change: (files: Record<string, Uint8Array>) => unknown) {
  const files = unzipSync(bytes);
  change(files);
  return zipSync(files);
}

export function changeManifest(
  bytes: Uint8Array,
  change: (manifest: { version: number; project: Project; audio: { path: string }[] }) => unknown,
) {
  return changeEntries(bytes, (files) => {
    const manifest = JSON.parse(strFromU8(files['manifest.json']!));
    change(manifest);
    files['manifest.json'] = strToU8(JSON.stringify(manifest));
  });
}

/** Returns a project as text with sorted keys, in which each id is replaced by the order of its first appearance. */
export function describeWithoutIds(project: Project) {
  const ids: string[] = [];
  return JSON.stringify({ ...project, updatedAt: undefined }, (key, value) => {
    if (value?.constructor?.name === 'Object')
      return Object.fromEntries(
        Object.entries(value).sort(([first], [second]) => first.localeCompare(second)),
      );
    if (!/^(id|routeTo)$|Id$/.test(key) || value === undefined) return value;
    return ids.includes(value) ? ids.indexOf(value) : ids.push(value) - 1;
  });
}

const REPLACEMENT_VALUES = [undefined, null, -1, 0.5, 1e99, '', '../x', 'master', [], {}, true];

function listFields(container: object): [Record<string, unknown>, string][] {
  return Object.entries(container).flatMap(([key, value]) => [
    [container as Record<string, unknown>, key],
    ...(typeof value === 'object' && value !== null ? listFields(value) : []),
  ]);
}

function corruptPackage(original: Uint8Array, seed: number) {
  const random = createRandomSource(seed);
  const pickIndex = (length: number) => Math.floor(random() * length);
  const flipBit = (bytes: Uint8Array, start = 0) => {
    const copy = bytes.slice();
    copy[start + pickIndex(bytes.length - start)]! ^= 1 << pickIndex(8);
    return copy;
  };
  const pickPath = (files: object) => Object.keys(files)[pickIndex(Object.keys(files).length)]!;
  const corruptions = [
    () => flipBit(original),
    () => flipBit(original, original.length - 200),
    () => original.slice(0, pickIndex(original.length)),
    () => original.slice().fill(0, pickIndex(original.length), pickIndex(original.length)),
    () => changeEntries(original, (files) => Reflect.deleteProperty(files, pickPath(files))),
    () =>
      changeEntries(original, (files) => {
        const path = pickPath(files);
        files[path] = files[path]!.slice(0, pickIndex(files[path]!.length));
      }),
  ];
  const changeField = () =>
    changeManifest(original, (manifest) => {
      const fields = listFields(manifest);
      const [container, key] = fields[pickIndex(fields.length)]!;
      container[key] = REPLACEMENT_VALUES[pickIndex(REPLACEMENT_VALUES.length)];
    });
  // A changed field may leave a valid package of another project.
  const isEdited = random() < 0.4;
  return { bytes: (isEdited ? changeField : corruptions[pickIndex(corruptions.length)]!)(), isEdited };
}

/** Each corruption must end in a whole project, or in a UserError that leaves no file. Returns the counts. */
export async function checkPackageCorruptions(seedCount: number) {
  const source = await createToneStudio();
  const original = await exportOpenProject(source);
  const counts = { imported: 0, refused: 0 };
  for (let seed = 0; seed < seedCount; seed += 1) {
    const { bytes, isEdited } = corruptPackage(original, seed);
    const runtime = await createTestRuntime({ engine: 'silent' });
    const result = await importPackageBytes(runtime, bytes).catch((error: Error) => error);
    if (result instanceof Error) {
      const outcome = {
        seed,
        isUserError: result instanceof UserError,
        paths: listFilePaths(runtime.fileStore),
      };
      expect(outcome).toEqual({ seed, isUserError: true, paths: [] });
    } else {
      await runtime.projects.openProject(result.projectIds[0]!);
      const project = runtime.session.getProject();
      expect(project.samples.filter(({ filePath }) => !runtime.fileStore.getEntry(filePath))).toEqual([]);
      if (!isEdited)
        expect(describeWithoutIds(project)).toBe(describeWithoutIds(source.session.getProject()));
    }
    counts[result instanceof Error ? 'refused' : 'imported'] += 1;
    runtime.dispose();
  }
  return counts;
}
