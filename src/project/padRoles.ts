// Guesses a pad's role from the name of its sound.
import type { PadRole } from './schema';

/** The first match wins, so "open hat" is tried before "hat". */
const ROLE_PATTERNS: readonly (readonly [PadRole, RegExp])[] = [
  ['kick', /\b(kicks?|kik|bd|bass ?drum)\b/],
  ['clap', /\b((hand ?)?claps?|clp|cp)\b/],
  ['snare', /\b(snares?|snr|sd)\b/],
  ['openHat', /\b(ohh?|open ?(hi ?)?(hats?|hh)|((hi)?hats?|hh) open)\b/],
  ['closedHat', /\b(chh?|hh|(closed)?(hi)?hats?)\b/],
  ['tom', /\btoms?\b/],
  ['percussion', /\b(perc\w*|rim\w*|shaker|tamb\w*|conga|bongo|cowbell|claves?|cymbal|crash|ride|snap)\b/],
];

export function guessPadRole(soundName: string): PadRole {
  const words = soundName
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ');
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'other';
}
