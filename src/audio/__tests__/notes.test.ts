import { createEngineRig } from '../../../test/support/createEngineRig';
import { addTestClip, addTestInstrument } from '../../../test/support/projectFixtures';
import { measureLargestDifference, measurePeak } from '../../../test/support/signals';
import { SYNTH_ENGINES, type Arp, type Instrument } from '../../project/schema';
import type { PlayedNote } from '../AudioEngine';
import { buildRenderGraph } from '../graph/buildRenderGraph';

const CHORD = [60, 64, 67].map((pitch) => ({ startTick: 0, lengthTicks: 1920, pitch, velocity: 100 }));

function createSynthRig(arp: Partial<Arp> = {}, notes = CHORD, fields: Partial<Instrument> = {}) {
  const rig = createEngineRig();
  const id = rig.editProject((project) => {
    const instrument = Object.assign(addTestInstrument(project, 'Keys', notes), fields);
    Object.assign(instrument.arp, arp);
    return instrument.id;
  });
  const playedNotes: PlayedNote[] = [];
  rig.engine.subscribe((event) => event.type === 'notes' && playedNotes.push(...event.notes));
  const scope = { type: 'pattern', patternId: rig.getProject().patterns[0]!.id, passCount: 1 } as const;
  return {
    ...rig,
    id,
    listStarts: () => playedNotes.filter((note) => note.velocity > 0),
    countHeldNotes: () => playedNotes.reduce((count, note) => count + (note.velocity > 0 ? 1 : -1), 0),
    listEvents: (includesArpeggiator = true) =>
      rig.engine.listEvents(buildRenderGraph(rig.getProject()), { scope, includesArpeggiator }),
  };
}

describe('the arpeggiator', () => {
  test.each<[Partial<Arp>, number[]]>([
    [{ mode: 'up' }, [60, 64, 67, 60, 64, 67, 60, 64]],
    [{ mode: 'down' }, [67, 64, 60, 67, 64, 60, 67, 64]],
    [{ mode: 'updown' }, [60, 64, 67, 64, 60, 64, 67, 64]],
    [{ mode: 'up', octaves: 2 }, [60, 64, 67, 72, 76, 79, 60, 64]],
  ])('with %j plays %j', async (arp, expectedPitches) => {
    expect((await createSynthRig({ on: true, ...arp }).listEvents()).map((note) => note.pitch)).toEqual(
      expectedPitches,
    );
  });

  test('steps at its rate, with its gate', async () => {
    const notes = await createSynthRig({ on: true, rate: '1/4T', gate: 0.25 }).listEvents();
    expect(notes.map((note) => [note.startTick, note.lengthTicks])).toEqual([
      [0, 160],
      [640, 160],
      [1280, 160],
    ]);
  });

  test('is left out of the listed notes on request', async () => {
    expect(await createSynthRig({ on: true }).listEvents(false)).toMatchObject(CHORD);
  });

  test('gives the same random notes in playback and export', async () => {
    const rig = createSynthRig({ on: true, mode: 'random', octaves: 3 });
    rig.startPlaying();
    rig.renderSeconds(1.5);
    const pitches = rig.listStarts().map((note) => note.pitch);
    expect(new Set(pitches).size).toBeGreaterThan(2);
    expect(pitches).toEqual((await rig.listEvents()).map((note) => note.pitch));
  });

  test('locks a live key to the grid of the running transport', () => {
    const rig = createSynthRig({ on: true }, []);
    rig.startPlaying();
    rig.renderSeconds(0.05);
    rig.engine.noteOn(rig.id, 60, 100);
    rig.renderSeconds(0.3);
    expect(rig.listStarts().map((note) => note.tick)).toEqual([240, 480]);
  });

  test('with latch keeps playing until the next chord replaces the last', () => {
    const rig = createSynthRig({ on: true, latch: true }, []);
    for (const pitch of [60, 72]) {
      rig.engine.noteOn(rig.id, pitch, 100);
      rig.engine.noteOff(rig.id, pitch);
      rig.renderSeconds(0.3);
    }
    expect(rig.listStarts().map((note) => note.pitch)).toEqual([60, 60, 60, 72, 72, 72]);
  });
});

describe('live keys', () => {
  test('a note-on with velocity 0 ends the note', () => {
    const rig = createSynthRig();
    rig.engine.noteOn(rig.id, 60, 100);
    rig.renderSeconds(0.1);
    rig.engine.noteOn(rig.id, 60, 0);
    rig.renderSeconds(0.1);
    expect(rig.countHeldNotes()).toBe(0);
  });

  test('the pedal holds a lifted key until it is released', () => {
    const rig = createSynthRig();
    rig.engine.setSustain(rig.id, true);
    rig.engine.noteOn(rig.id, 60, 100);
    rig.engine.noteOff(rig.id, 60);
    rig.renderSeconds(0.1);
    expect(rig.countHeldNotes()).toBe(1);
    rig.engine.setSustain(rig.id, false);
    rig.renderSeconds(0.1);
    expect(rig.countHeldNotes()).toBe(0);
  });

  test.each<[string, Partial<Arp>, Partial<Instrument>]>([
    ['sustained notes', {}, {}],
    ['a latched arpeggio', { on: true, latch: true }, {}],
    ["a mono synth's note stack", {}, { engine: 'bass' }],
  ])('releaseAllNotes clears %s', (_name, arp, fields) => {
    const rig = createSynthRig(arp, [], fields);
    rig.engine.setSustain(rig.id, true);
    [40, 43].forEach((pitch) => rig.engine.noteOn(rig.id, pitch, 100));
    rig.renderSeconds(0.2);
    rig.engine.releaseAllNotes();
    rig.renderSeconds(2);
    expect(rig.engine.pollStatus().activeVoiceCount).toBe(0);
  });

  test('a change of engine ends a held note', () => {
    const rig = createSynthRig();
    rig.engine.noteOn(rig.id, 60, 100);
    rig.renderSeconds(0.1);
    rig.editProject((project) => void (project.instruments[0]!.engine = 'fm'));
    expect(measurePeak(rig.renderSeconds(0.2).subarray(4800))).toBe(0);
  });
});

test('back-to-back notes of one pitch both sound in full', async () => {
  const notes = [0, 480].map((startTick) => ({ startTick, lengthTicks: 480, pitch: 60, velocity: 100 }));
  expect(await createSynthRig({}, notes).listEvents()).toMatchObject(notes);
});

test('playback that starts in the middle of a song picks up the notes that are sounding', () => {
  const rig = createSynthRig();
  rig.editProject((project) => addTestClip(project));
  rig.startPlaying({ mode: 'song', startTick: 960 });
  rig.renderSeconds(0.1);
  expect(rig.listStarts().map((note) => note.pitch)).toEqual([60, 64, 67]);
});

test.each([...SYNTH_ENGINES, 'hybrid' as const])(
  'playback of the %s engine equals its export',
  async (engine) => {
    const rig = createSynthRig({}, CHORD, { engine, morph: 0.5 });
    const { left } = await rig.exportMaster();
    rig.startPlaying();
    expect(measurePeak(left)).toBeGreaterThan(0.01);
    expect(measureLargestDifference(left.subarray(0, 95000), rig.renderSeconds(2, 441))).toBe(0);
  },
);
