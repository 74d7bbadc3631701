import { sumBy } from '../../core/arrays';
import { listScalePitchClasses } from '../../core/pitches';
import { KEY_NAMES, SCALE_IDS } from '../../core/scales';
import { generateBeat, PART_NAMES, type Beat, type BeatOptions } from '../generateBeat';
import { BEAT_STYLES, DRUM_ROLES } from '../styles';

const SEEDS = Array.from({ length: 100 }, (_, seed) => seed);
const DENSITIES = [0, 10, 25, 40, 50, 65, 80, 100];
const FOUR_ON_THE_FLOOR = [0, 4, 8, 12];
const OFFBEATS = [2, 6, 10, 14];
const BACKBEAT = [4, 12];
const DEFINING_HITS = {
  boomBap: { kick: [0, 10], snare: BACKBEAT },
  trap: { kick: [0], snare: [8], clap: [8], closedHat: [0, 2, 4, 8, 10, 12, 14] },
  house: { kick: FOUR_ON_THE_FLOOR, clap: BACKBEAT, openHat: OFFBEATS },
  techno: { kick: FOUR_ON_THE_FLOOR, openHat: OFFBEATS },
  garage: { kick: [0, 10], snare: BACKBEAT, closedHat: [2, 6, 10] },
  jungle: { kick: [0, 10], snare: BACKBEAT },
  drill: { kick: [0], snare: [8], closedHat: [0, 3, 6, 8, 11, 14] },
  reggaeton: { kick: FOUR_ON_THE_FLOOR, snare: [3, 6, 11, 14] },
  afrobeats: { kick: [0, 8], percussion: [0, 3, 6, 10, 12] },
  loFi: { kick: [0, 10], snare: BACKBEAT },
};

const createOptions = (overrides: Partial<BeatOptions> = {}): BeatOptions => ({
  style: BEAT_STYLES[0],
  density: 50,
  seed: 1,
  lengthSteps: 16,
  timeSig: [4, 4],
  key: 'C',
  scale: 'naturalMinor',
  ...overrides,
});
const listIndexes = (beat: Beat, name) => beat.parts[name].map((hit) => hit.index);
const listDrumHits = (beat: Beat) => DRUM_ROLES.flatMap((role) => beat.parts[role]!);
const countHits = (beat: Beat) => sumBy(listDrumHits(beat), (hit) => hit.repeat) + beat.parts.bass!.length;

describe.each(BEAT_STYLES)('$name', (style) => {
  const generate = (seed: number, density: number) => generateBeat(createOptions({ style, seed, density }));

  test('every row is one bar of known symbols', () => {
    for (const row of [...Object.values(style.drums), style.bass.row])
      expect(row).toMatch(/^([Xxgr1-9.]{4} ?){4}$/);
  });

  test('its defining hits are there at every density', () => {
    const beats = SEEDS.slice(0, 20).flatMap((seed) => DENSITIES.map((density) => generate(seed, density)));
    for (const [role, indexes] of Object.entries<number[]>(DEFINING_HITS[style.id])) {
      for (const beat of beats) expect(listIndexes(beat, role)).toEqual(expect.arrayContaining(indexes));
    }
  });

  test('more density never gives fewer hits', () => {
    for (const seed of SEEDS) {
      const counts = DENSITIES.map((density) => countHits(generate(seed, density)));
      expect(counts).toEqual([...counts].sort((first, second) => first - second));
    }
  });

  test('100 seeds give at least 90 drum rhythms at density 50', () => {
    const rhythms = SEEDS.map((seed) =>
      JSON.stringify(DRUM_ROLES.map((role) => listIndexes(generate(seed, 50), role))),
    );
    expect(new Set(rhythms).size).toBeGreaterThanOrEqual(90);
  });

  test('the two hi-hats never share a step', () => {
    const beat = generate(1, 100);
    expect(
      listIndexes(beat, 'openHat').filter((index) => listIndexes(beat, 'closedHat').includes(index)),
    ).toEqual([]);
  });

  test('the bass stays in every key and scale', () => {
    for (const key of KEY_NAMES) {
      for (const scale of SCALE_IDS) {
        const { bass } = generateBeat(createOptions({ style, key, scale, density: 100 })).parts;
        expect(listScalePitchClasses(key, scale)).toEqual(
          expect.arrayContaining(bass!.map((note) => note.pitch % 12)),
        );
      }
    }
  });
});

test('the same seed gives the same beat', () => {
  expect(generateBeat(createOptions())).toEqual(generateBeat(createOptions()));
});

test('dense trap has accents, ghost notes and rolls', () => {
  const hits = SEEDS.slice(0, 5).flatMap((seed) =>
    listDrumHits(generateBeat(createOptions({ style: BEAT_STYLES[1], density: 90, seed }))),
  );
  expect(hits.some((hit) => hit.velocity > 110)).toBe(true);
  expect(hits.some((hit) => hit.velocity < 50)).toBe(true);
  expect(hits.some((hit) => hit.repeat > 1)).toBe(true);
});

test('a locked part survives another seed and style', () => {
  const previous = generateBeat(createOptions());
  const next = generateBeat(createOptions({ seed: 2, style: BEAT_STYLES[2] }), ['kick'], previous);
  expect(next.parts.kick).toBe(previous.parts.kick);
  expect(next.parts.closedHat).not.toEqual(previous.parts.closedHat);
});

test('in 3/4 every bar starts with the kick and no hit passes the end', () => {
  const beat = generateBeat(createOptions({ timeSig: [3, 4], lengthSteps: 24, density: 100 }));
  expect(listIndexes(beat, 'kick')).toEqual(expect.arrayContaining([0, 12]));
  expect(Math.max(...PART_NAMES.flatMap((name) => listIndexes(beat, name)))).toBeLessThan(24);
});
