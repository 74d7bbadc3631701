import { EDGE_FADE_WIDTH } from '../../../theme/metrics';
import { getCapHeight, getFaderHeight, getRevealingOffset, STRIP_WIDTH } from '../mixerMetrics';

const LANDSCAPE_STRIP_HEIGHT = 311;
const LIST_WIDTH = 290;

test('a fader in landscape has at least 115 points of travel', () => {
  const faderHeight = getFaderHeight(LANDSCAPE_STRIP_HEIGHT);
  expect(faderHeight - getCapHeight(faderHeight)).toBeGreaterThanOrEqual(115);
});

test('a revealed strip ends before the edge fade', () => {
  const offset = getRevealingOffset(7, 12, 0, LIST_WIDTH);
  expect(8 * STRIP_WIDTH - offset).toBe(LIST_WIDTH - EDGE_FADE_WIDTH);
});

test('revealing the last strip stops at the end of the list', () => {
  expect(getRevealingOffset(11, 12, 0, LIST_WIDTH)).toBe(12 * STRIP_WIDTH - LIST_WIDTH);
});

test('a strip that is in view needs no scroll', () => {
  expect(getRevealingOffset(3, 12, 40, LIST_WIDTH)).toBe(40);
});
