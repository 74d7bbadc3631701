import { getCapHeight, getStripHeights } from '../mixerMetrics';

const LANDSCAPE_STRIP_HEIGHT = 311;

test('a tall strip has full-size mute and solo buttons', () => {
  expect(getStripHeights(400).buttonHeight).toBe(44);
});

test('a fader in landscape has at least 140 points of travel', () => {
  const { faderHeight } = getStripHeights(LANDSCAPE_STRIP_HEIGHT);
  expect(faderHeight - getCapHeight(faderHeight)).toBeGreaterThanOrEqual(140);
});
