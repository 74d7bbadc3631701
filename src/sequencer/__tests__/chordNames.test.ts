import { getChordName, listChordLabels } from '../chordNames';

const createChord = (startTick, pitches) =>
  pitches.map((pitch) => ({ id: '', startTick, lengthTicks: 900, pitch, velocity: 100 }));

test.each([
  ['C', [60, 64, 67, 72]],
  ['Am9', [57, 60, 64, 67, 71]],
  ['C6', [60, 64, 67, 69]],
  ['Am7', [57, 60, 64, 67]],
  ['C/E', [52, 60, 67]],
  [undefined, [60, 61, 62]],
  [undefined, [60, 67]],
])('names %s from %j', (name, pitches) => {
  expect(getChordName(pitches)).toBe(name);
});

test('a repeated chord is labelled once', () => {
  const notes = [
    ...createChord(0, [60, 64, 67]),
    ...createChord(960, [60, 64, 67]),
    ...createChord(1930, [62, 65, 69]),
  ];
  expect(listChordLabels(notes, 16)).toEqual([
    { tick: 0, name: 'C' },
    { tick: 1920, name: 'Dm' },
  ]);
});
