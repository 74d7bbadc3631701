// A sample's length and format as text.
import type { Sample } from '../../project/schema';

/** Returns text such as "0.48 s" or "12:05". */
export function formatDuration(seconds: number): string {
  if (seconds < 60) return `${seconds.toFixed(2)} s`;
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function formatChannels({ channels }: Sample): string {
  return channels === 1 ? 'Mono' : 'Stereo';
}

export function describeSample({ durationMs, sourceFormat = 'WAV', sourceTempoBpm }: Sample): string {
  const tempoText = sourceTempoBpm === undefined ? '' : ` · ${Math.round(sourceTempoBpm)} BPM`;
  return `${formatDuration(durationMs / 1000)} · ${sourceFormat}${tempoText}`;
}
