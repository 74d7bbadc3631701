import fc from 'fast-check';
import { parseMidi } from 'midi-file';
import { readMidiTracks } from '../../../test/support/midiFiles';
import { addTestInstrument, createTestKit, createTestProject } from '../../../test/support/projectFixtures';
import type { ResolvedNote } from '../../audio/engineJobs';
import { createTaskRunner } from '../../core/slicing';
import { addKit } from '../../project/edits/kits';
import { listPads } from '../../project/lookups';
import type { Project } from '../../project/schema';
import { createMidiFile } from '../midiFile';

const NOTE = { startTick: 0, lengthTicks: 240, pitch: 60, velocity: 100 };

const writeFile = (project: Project, notes: ResolvedNote[]) =>
  createTaskRunner().runTask(createMidiFile(project, notes, 3840));

async function writeInstrumentTrack(notes: (typeof NOTE)[], name = 'Keys') {
  const project = createTestProject();
  const sourceId = addTestInstrument(project, name).id;
  return readMidiTracks(
    await writeFile(
      project,
      notes.map((note) => ({ ...note, sourceId })),
    ),
  )[0]!;
}

test('is a type 1 file at 960 ticks a quarter, with tempo and time signature', async () => {
  const { header, tracks } = parseMidi(
    await writeFile(createTestProject({ tempo: 100, timeSig: [7, 8] }), []),
  );
  expect(header).toMatchObject({ format: 1, ticksPerBeat: 960 });
  expect(tracks[0]).toMatchObject([
    { text: 'Night Ferry' },
    { numerator: 7, denominator: 8 },
    { microsecondsPerBeat: 600_000 },
    { type: 'endOfTrack' },
  ]);
});

test('a track name is UTF-8 text', async () => {
  expect((await writeInstrumentTrack([NOTE], 'Clé 🎹/1')).name).toBe('Clé 🎹/1');
});

test('pads get General MIDI notes by role, and each other pad a note of its own', async () => {
  const project = createTestProject();
  addKit(project, createTestKit(['Kick', 'Open hat', 'Kick', 'Clap']));
  const tracks = readMidiTracks(
    await writeFile(
      project,
      listPads(project).map(({ id }) => ({ ...NOTE, sourceId: id })),
    ),
  );
  const pitches = tracks.map((track) => track.notes[0]!.pitch);
  expect([0, 1, 2, 16, 17, 19].map((index) => pitches[index])).toEqual([36, 38, 42, 35, 46, 39]);
  expect(new Set(pitches).size).toBe(32);
  expect(new Set(tracks.map((track) => track.channel))).toEqual(new Set([9]));
});

test('a pad that is played in the Piano Roll keeps its pitches', async () => {
  const project = createTestProject();
  const { sourceId, notes } = project.patterns[0]!.tracks[0]!;
  notes.push({ ...NOTE, id: 'note', pitch: 55 });
  const [track] = readMidiTracks(await writeFile(project, [{ ...NOTE, pitch: 55, sourceId }]));
  expect(track).toMatchObject({ channel: 0, notes: [{ pitch: 55 }] });
});

test('40 instruments lose no note and share no channel of a port', async () => {
  const project = createTestProject();
  const notes = Array.from({ length: 40 }, () => ({
    ...NOTE,
    sourceId: addTestInstrument(project, 'Keys').id,
  }));
  const tracks = readMidiTracks(await writeFile(project, notes));
  expect(tracks.map((track) => track.notes)).toEqual(notes.map(() => [NOTE]));
  expect(new Set(tracks.map(({ port, channel }) => `${port} ${channel}`)).size).toBe(40);
});

test('notes do not drift over 500 bars', async () => {
  const notes = Array.from({ length: 6000 }, (_, index) => ({ ...NOTE, startTick: index * 320 + 0.4 }));
  expect((await writeInstrumentTrack(notes)).notes.at(-1)!.startTick).toBe(5999 * 320);
});

test('overlapping notes alternate on and off and keep every onset', async () => {
  const note = fc.record({
    startTick: fc.nat(30),
    lengthTicks: fc.nat(10),
    pitch: fc.nat(2),
    velocity: fc.constant(100),
  });
  const listOnsets = (notes: (typeof NOTE)[]) =>
    new Set(notes.map(({ startTick, pitch }) => `${startTick} ${pitch}`));
  await fc.assert(
    fc.asyncProperty(fc.array(note, { minLength: 1, maxLength: 40, size: 'max' }), async (notes) => {
      notes.sort((first, second) => first.startTick - second.startTick);
      expect(listOnsets((await writeInstrumentTrack(notes)).notes)).toEqual(listOnsets(notes));
    }),
    { seed: 1, numRuns: 50 },
  );
});
