import { SILENCE_DB } from '../../../core/decibels';
import { defineChoice } from '../../../core/parameters';
import { formatParameterValue, formatTypedValue, parseTypedValue } from '../parameterText';

function defineParameter(unit, minimum, maximum) {
  return {
    id: 'test',
    label: 'Test',
    unit,
    minimum,
    maximum,
    defaultValue: minimum,
    curve: 'linear',
  } as const;
}

test.each([
  ['Hz', 20, 1800, '1.8 kHz'],
  ['Hz', 20, 999.7, '1 kHz'],
  ['Hz', 0, 0.25, '0.25 Hz'],
  ['ms', 0, 480, '480 ms'],
  ['s', 0, 1.24, '1.2 s'],
  ['dB', SILENCE_DB, -6, '−6.0 dB'],
  ['dB', SILENCE_DB, -0.01, '0.0 dB'],
  ['dB', SILENCE_DB, SILENCE_DB, '−∞ dB'],
  ['percent', 0, 0.34, '34%'],
  ['percent', -1, -0.001, '0%'],
  ['semitones', -24, 3, '+3 st'],
  ['pan', -1, -0.3, 'L30'],
  ['BPM', 40, 92.25, '92.25 BPM'],
])('formats a %s parameter from %d at %d as %s', (unit, minimum, value, expected) => {
  expect(formatParameterValue(defineParameter(unit, minimum, 20000), value)).toBe(expected);
});

test('formats a choice as its label', () => {
  expect(formatParameterValue(defineChoice('wave', 'Wave', ['Saw', 'Square']), 1)).toBe('Square');
});

test('parses a typed percentage as a fraction', () => {
  expect(parseTypedValue(defineParameter('percent', 0, 1), '34')).toBe(0.34);
});

test('parses a decimal comma and the true minus sign', () => {
  expect(parseTypedValue(defineParameter('dB', -24, 24), '−1,5')).toBe(-1.5);
});

test.each(['', 'fast', '0', '301', '1e2', '12 0'])('refuses the tempo text "%s"', (text) => {
  expect(parseTypedValue(defineParameter('BPM', 40, 300), text)).toBeUndefined();
});

test.each([0.123, 0.45678])('the prefilled text of %d s parses to the same value', (seconds) => {
  const definition = defineParameter('s', 0, 0.45678);
  expect(parseTypedValue(definition, formatTypedValue(definition, seconds))).toBe(seconds);
});
