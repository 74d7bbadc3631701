import { limitMove } from '../noteChanges';
import {
  convertXToTick,
  convertYToPitch,
  followPlayhead,
  pinchViewport,
  zoomViewport,
} from '../rollGeometry';

const FRAME = { width: 390, height: 500, gridBottom: 424, patternTicks: 15360 };
const VIEWPORT = { startTick: 2000, topPitch: 72, pointsPerTick: 0.1, rowHeight: 18 };

test('a pinch zooms only the axis that the fingers spread along', () => {
  const from = [
    { x: 150, y: 200 },
    { x: 250, y: 205 },
  ];
  const to = [
    { x: 100, y: 195 },
    { x: 300, y: 210 },
  ];
  expect(pinchViewport(FRAME, VIEWPORT, from, to)).toMatchObject({ pointsPerTick: 0.2, rowHeight: 18 });
});

test('a pinch keeps the point between the fingers in place', () => {
  const from = [
    { x: 150, y: 150 },
    { x: 250, y: 250 },
  ];
  const to = [
    { x: 100, y: 100 },
    { x: 300, y: 300 },
  ];
  const zoomed = pinchViewport(FRAME, VIEWPORT, from, to);
  expect(convertXToTick(zoomed, 200)).toBeCloseTo(convertXToTick(VIEWPORT, 200));
  expect(convertYToPitch(zoomed, 200)).toBe(convertYToPitch(VIEWPORT, 200));
});

test('a move stops when the first note reaches an edge', () => {
  const notes = [
    { startTick: 240, pitch: 60 },
    { startTick: 960, pitch: 125 },
  ];
  expect(limitMove(notes, { startTick: -480, pitch: 12 }, 3600)).toEqual({ startTick: -240, pitch: 2 });
});

test('the view turns a page when the playhead passes its right edge', () => {
  expect(followPlayhead(FRAME, VIEWPORT, 5530, 5510).startTick).toBe(5530);
});

test('the view returns to the start when the pattern loops', () => {
  expect(followPlayhead(FRAME, { ...VIEWPORT, startTick: 11900 }, 0, 15350).startTick).toBe(0);
});

test('a view that was scrolled away from the playhead stays there', () => {
  expect(followPlayhead(FRAME, VIEWPORT, 9020, 9000)).toBe(VIEWPORT);
});

test('a zoom from the menu enlarges both axes around the middle row', () => {
  const zoomed = zoomViewport(FRAME, VIEWPORT, 2);
  expect(zoomed).toMatchObject({ startTick: 2000, pointsPerTick: 0.2, rowHeight: 18 * Math.SQRT2 });
  expect(convertYToPitch(zoomed, 228)).toBe(convertYToPitch(VIEWPORT, 228));
});
