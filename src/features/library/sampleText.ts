// A sample's length and format as text.
import type { Sample } from '../../project/schema';
import { formatMinutes } from '../projects/projectText';

/** Returns text such as "0.48 s" or "12:05". */
export function formatSampleDuration(seconds: number): string {
  return seconds < 60 ? `${seconds.toFixed(2)} s` : formatMinutes(seconds);
}

export function formatChannels({ channels }: Sample): string {
  return channels === 1 ? 'Mono' : 'Stereo';
}

export function describeSample({ durationMs, sourceFormat = 'WAV', sourceTempoBpm }: Sample): string {
  const tempoText = sourceTempoBpm === undefined ? '' : ` · ${Math.round(sourceTempoBpm)} BPM`;
  return `${formatSampleDuration(durationMs / 1000)} · ${sourceFormat}${tempoText}`;
}
