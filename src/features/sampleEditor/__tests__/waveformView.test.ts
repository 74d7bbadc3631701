import { listTransientEdges } from '../../../library/slicing';
import { FEWEST_VISIBLE_FRAMES, listRulerMarks, moveEdge, createConstrainedView } from '../waveformView';

test('the start cannot pass the end', () => {
  expect(moveEdge([100, 200, 300], 0, 900, 1000)).toEqual([299, 300]);
});

test('a marker stops at its neighbour', () => {
  expect(moveEdge([100, 200, 300, 400], 1, 350, 1000)).toEqual([100, 299, 300, 400]);
});

test('the deepest zoom of a 30-minute file shows single frames', () => {
  const { startFrame, endFrame } = createConstrainedView(30 * 60 * 48000, 1, 5e7);
  expect(endFrame - startFrame).toBe(FEWEST_VISIBLE_FRAMES);
});

test('the ruler of a long file counts minutes', () => {
  const marks = listRulerMarks({ startFrame: 0, endFrame: 150 * 48000 }, 48000);
  expect(marks.map(({ label }) => label)).toEqual(['0s', '30s', '1:00', '1:30', '2:00', '2:30']);
});

test('of more attacks than pads, the strongest are kept in time order', () => {
  const onsets = Array.from({ length: 20 }, (_, index) => ({
    frame: 48000 * (index + 1),
    seconds: index + 1,
    startFrame: 48000 * (index + 1),
    strength: index + 1,
  }));
  const edges = listTransientEdges({ startFrame: 0, endFrame: 48000 * 21 }, onsets, 1, 48000);
  expect(edges).toEqual([0, ...onsets.slice(5).map(({ frame }) => frame), 48000 * 21]);
});
