import { createTestSample } from '../../../test/support/projectFixtures';
import { listScalePitchClasses } from '../../core/pitches';
import { createMelodyIdea, removeEvent, replaceEvent, type IdeaTiming } from '../idea';
import { getIdeaTiming, getPerformedTempo, quantizeIdea, transposeToBass } from '../quantizeIdea';

const SIXTEENTHS = { gridTicks: 240 };
const AT_120_BPM = { originSeconds: 0, tempoBpm: 120 };

type HumOptions = {
  pitches?: number[];
  noteSeconds?: number;
  tuningSemitones?: number;
  metronomeTiming?: IdeaTiming;
};

function createHum(
  onsets: number[],
  { pitches = [], noteSeconds = 0.2, tuningSemitones = 0, metronomeTiming }: HumOptions = {},
) {
  const notes = onsets.map((onsetSeconds, index) => ({
    onsetSeconds,
    offsetSeconds: onsetSeconds + noteSeconds,
    midiPitch: pitches[index] ?? 60,
    velocity: 80 + index,
  }));
  return createMelodyIdea(
    { sample: createTestSample('Idea'), metronomeTiming },
    { notes, contour: [], tuningSemitones },
  );
}

const listStarts = (events) => events.map((event) => event.startTick);
const listRows = (events) => events.map((event) => event.row);
const listBeatOnsets = (tempoBpm: number) =>
  Array.from({ length: 8 }, (_, beat) => 1.3 + (beat * 60) / tempoBpm);

test('starts move to the nearest grid line', () => {
  expect(listStarts(quantizeIdea(createHum([0.02, 0.48, 0.77]), AT_120_BPM, SIXTEENTHS))).toEqual([
    0, 960, 1440,
  ]);
});

test('without a grid the performed timing stays', () => {
  expect(listStarts(quantizeIdea(createHum([0, 0.48]), AT_120_BPM, { gridTicks: 0 }))).toEqual([0, 922]);
});

test('a very short note lasts one grid cell', () => {
  expect(quantizeIdea(createHum([0], { noteSeconds: 0.03 }), AT_120_BPM, SIXTEENTHS)[0]!.lengthTicks).toBe(
    240,
  );
});

test('a note ends where the next one starts', () => {
  expect(quantizeIdea(createHum([0, 0.25], { noteSeconds: 1 }), AT_120_BPM, SIXTEENTHS)[0]!.lengthTicks).toBe(
    480,
  );
});

test('of two equal notes on one grid line the louder stays', () => {
  expect(quantizeIdea(createHum([0, 0.04]), AT_120_BPM, SIXTEENTHS)).toMatchObject([{ velocity: 81 }]);
});

test('a singer who is steadily sharp keeps the intervals', () => {
  expect(listRows(createHum([0, 1], { pitches: [60.35, 62.55], tuningSemitones: 0.45 }).events)).toEqual([
    60, 62,
  ]);
});

test('snapping to the key moves only the pitches outside it', () => {
  const snap = { ...SIXTEENTHS, pitchClasses: listScalePitchClasses('C', 'major') };
  expect(listRows(quantizeIdea(createHum([0, 1], { pitches: [61, 64] }), AT_120_BPM, snap))).toEqual([
    60, 64,
  ]);
});

test('a fitted free recording has its beats on the beats of the project', () => {
  const idea = createHum(listBeatOnsets(104));
  expect(listStarts(quantizeIdea(idea, getIdeaTiming(idea, 92, true), SIXTEENTHS))).toEqual(
    [0, 1, 2, 3, 4, 5, 6, 7].map((beat) => beat * 960),
  );
});

test('a free recording that is not fitted keeps its speed', () => {
  expect(getIdeaTiming(createHum(listBeatOnsets(104)), 92, false)).toEqual({
    originSeconds: 1.3,
    tempoBpm: 92,
  });
});

test('the performed tempo is the octave nearest the tempo of the project', () => {
  expect(getPerformedTempo(createHum(listBeatOnsets(100)), 180)).toBeCloseTo(200, -0.5);
});

test('over the metronome the count-in is dropped and a rest at the start stays', () => {
  const idea = createHum([1, 2.5], { metronomeTiming: { originSeconds: 2, tempoBpm: 120 } });
  expect(listStarts(quantizeIdea(idea, getIdeaTiming(idea, 120, true), SIXTEENTHS))).toEqual([960]);
});

test('deleting a stray first event moves the start of a free recording', () => {
  expect(getIdeaTiming(removeEvent(createHum([0.2, 1.5]), 0), 120, true).originSeconds).toBe(1.5);
});

test('an event that moves past its neighbour changes the order', () => {
  const idea = createHum([0, 0.5]);
  expect(replaceEvent(idea, { ...idea.events[0]!, onsetSeconds: 1 }).events.map((event) => event.id)).toEqual(
    [1, 0],
  );
});

test('a whistle becomes a bass line by whole octaves', () => {
  const events = quantizeIdea(createHum([0, 1, 2], { pitches: [86, 88, 91] }), AT_120_BPM, SIXTEENTHS);
  expect(listRows(transposeToBass(events))).toEqual([38, 40, 43]);
});
