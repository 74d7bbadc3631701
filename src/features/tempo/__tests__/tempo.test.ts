import { appendTap, getTappedTempo } from '../tempo';

function tapAt(timesMs) {
  return getTappedTempo(timesMs.reduce(appendTap, []));
}

test('one tap gives no tempo', () => {
  expect(tapAt([1000])).toBeUndefined();
});

test('uneven taps give their mean tempo', () => {
  expect(tapAt([0, 480, 1010, 1500])).toBe(120);
});

test('a pause starts a new series', () => {
  expect(tapAt([0, 500, 5000, 6000])).toBe(60);
});

test('very fast taps give the highest tempo', () => {
  expect(tapAt([0, 50])).toBe(300);
});
