import { buildMeterPaths } from '../meterPaths';

function buildPaths(level, maximum = level) {
  const pair = [level, level];
  return buildMeterPaths([{ x: 0, reading: { rms: pair, peak: pair, hold: pair, maximum } }], 240);
}

test('a full-scale level fills the meter', () => {
  const { rms, scale } = buildPaths(1);
  expect(rms).toBe(scale);
});

test('the clip cell stays dark at exactly full scale', () => {
  expect(buildPaths(1).clipped).toBe('');
});

test('the clip cell stays lit after the level has fallen', () => {
  expect(buildPaths(0, 1.01).clipped).not.toBe('');
});
