// Parameter values as the text that users read and type.
import { SILENCE_DB } from '../../core/decibels';
import { constrainValue, type ParameterDefinition } from '../../core/parameters';

/** Rounds to at most `decimalCount` decimals and uses the true minus sign. */
export function formatNumber(value: number, decimalCount = 0, showsPlus = false): string {
  'worklet';
  const rounded = Number(value.toFixed(decimalCount));
  if (rounded < 0) return `−${-rounded}`;
  return rounded > 0 && showsPlus ? `+${rounded}` : `${Math.abs(rounded)}`;
}

export function formatDecibels(levelDb: number): string {
  'worklet';
  if (levelDb <= SILENCE_DB) return '−∞ dB';
  const rounded = Number(levelDb.toFixed(1));
  const sign = rounded < 0 ? '−' : '+';
  return `${rounded === 0 ? '' : sign}${Math.abs(rounded).toFixed(1)} dB`;
}

/** Keeps two or three significant digits. */
function formatMagnitude(value: number, showsPlus = false): string {
  'worklet';
  const magnitude = Math.abs(value);
  if (magnitude >= 10) return formatNumber(value, 0, showsPlus);
  return formatNumber(value, magnitude >= 1 ? 1 : 2, showsPlus);
}

function formatMilliseconds(milliseconds: number): string {
  'worklet';
  return milliseconds >= 999.5
    ? `${formatNumber(milliseconds / 1000, 1)} s`
    : `${formatMagnitude(milliseconds)} ms`;
}

function formatPan(pan: number): string {
  'worklet';
  const percent = Math.round(pan * 100);
  if (percent === 0) return 'C';
  return percent < 0 ? `L${-percent}` : `R${percent}`;
}

export function formatParameterValue(definition: ParameterDefinition, value: number): string {
  'worklet';
  if (definition.choices) return definition.choices[Math.round(value)] ?? '';
  const isSigned = definition.minimum < 0;
  switch (definition.unit) {
    case 'percent':
      return `${formatNumber(value * 100, 0, isSigned)}%`;
    case 'dB':
      return formatDecibels(value);
    case 'Hz':
      return value >= 999.5 ? `${formatNumber(value / 1000, 1)} kHz` : `${formatMagnitude(value)} Hz`;
    case 'ms':
      return formatMilliseconds(value);
    case 's':
      return formatMilliseconds(value * 1000);
    case 'semitones':
      return `${formatNumber(value, 1, isSigned)} st`;
    case 'cents':
      return `${formatNumber(value, 0, isSigned)} ct`;
    case 'octaves':
      return `${formatNumber(value, 1, isSigned)} oct`;
    case 'ratio':
      return `${formatNumber(value, 1)}:1`;
    case 'pan':
      return formatPan(value);
    case 'bits':
      return `${formatNumber(value, 1)} bit`;
    case 'BPM':
      return `${formatNumber(value, 2)} BPM`;
    case 'none':
      return formatMagnitude(value, isSigned);
  }
}

/** Percentages and pan are stored as fractions and typed in hundredths. */
function getTypedScale({ unit }: ParameterDefinition): number {
  return unit === 'percent' || unit === 'pan' ? 100 : 1;
}

/** Seconds are typed to the millisecond. */
function getTypedDecimalCount({ unit }: ParameterDefinition): number {
  return unit === 's' ? 3 : 2;
}

export function formatTypedValue(definition: ParameterDefinition, value: number): string {
  return String(Number((value * getTypedScale(definition)).toFixed(getTypedDecimalCount(definition))));
}

export function describeTypedRange(definition: ParameterDefinition): string {
  return [definition.minimum, definition.maximum]
    .map((limit) => formatNumber(limit * getTypedScale(definition), getTypedDecimalCount(definition)))
    .join(' to ');
}

/** Returns undefined when `text` is not a number within the definition's range. */
export function parseTypedValue(definition: ParameterDefinition, text: string): number | undefined {
  const normalized = text.trim().replace('−', '-').replace(',', '.');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalized)) return undefined;
  // A limit is shown rounded, and may be typed as it is shown.
  const typedLimit = [definition.minimum, definition.maximum].find(
    (limit) => Number(formatTypedValue(definition, limit)) === Number(normalized),
  );
  const value = typedLimit ?? Number(normalized) / getTypedScale(definition);
  return value < definition.minimum || value > definition.maximum
    ? undefined
    : constrainValue(definition, value);
}
