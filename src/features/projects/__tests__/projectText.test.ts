import { formatMinutes, formatModifiedDate } from '../projectText';

const NOW = new Date(2027, 0, 10, 21, 16);

test.each([
  [new Date(2027, 0, 10, 9, 5), 'Today, 09:05'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 6), '6 Jan'],
  [new Date(2026, 11, 29), '29 Dec 2026'],
])('formats %s as %s', (date, expected) => {
  expect(formatModifiedDate(date.toISOString(), NOW)).toBe(expected);
});

test('a duration that rounds up to a minute carries over', () => {
  expect(formatMinutes(119.7)).toBe('2:00');
});
