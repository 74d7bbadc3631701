import { parsePosition } from '../positionText';

test.each([
  ['3.2.1', 8640],
  ['3.2', 8640],
  ['3,2,2', 8880],
  [' 3 ', 7680],
])('"%s" in 4/4 is tick %d', (text, tick) => {
  expect(parsePosition(text, [4, 4])).toBe(tick);
});

test.each(['', '0', '3.', '3.5', '3.25', '3.1.5', '3.1.1.1', '-1'])('"%s" in 4/4 is refused', (text) => {
  expect(parsePosition(text, [4, 4])).toBeUndefined();
});

test('a beat of 6/8 has two steps', () => {
  expect([parsePosition('1.6.2', [6, 8]), parsePosition('1.6.3', [6, 8])]).toEqual([2640, undefined]);
});
