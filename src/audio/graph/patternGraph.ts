// The sequences and patterns of a render graph.
import { memoizeByKey } from '../../core/memoize';
import { getPatternTicks } from '../../project/lookups';
import type { Pattern, Track } from '../../project/schema';
import { listTrackEvents } from '../../sequencer/trackEvents';
import type { GraphPattern, GraphSequence } from '../RenderGraph';
import { getCopyId } from './graphIds';

export type PatternPart = Readonly<{
  pattern: Pattern;
  sequences: readonly GraphSequence[];
  /** The tracks that have events and are not muted. */
  playedTracks: readonly Track[];
  /** Equal for two versions of a pattern that differ only in their events, and so need the same nodes. */
  wiringKey: string;
}>;

const buildSequence = memoizeByKey(
  (track: Track, lengthSteps: number, swing: number, seed: number): GraphSequence => {
    const events: number[] = [];
    for (const event of listTrackEvents(track, lengthSteps, swing)) {
      events.push(
        event.tick,
        event.anchorTick,
        event.lengthTicks,
        event.pitch,
        event.velocity,
        event.probability,
      );
    }
    return { id: track.id, seed, events };
  },
);

/** `soloKey` is the ids of the soloed strips, separated by spaces. Solo overrides a track's mute. */
export const buildPatternPart = memoizeByKey((pattern: Pattern, soloKey: string): PatternPart => {
  const soloedStripIds = soloKey.split(' ');
  const sequences: GraphSequence[] = [];
  const playedTracks: Track[] = [];
  let wiringKey = `${pattern.id} ${pattern.lengthSteps}`;
  pattern.tracks.forEach((track, index) => {
    const sequence = buildSequence(track, pattern.lengthSteps, pattern.swing, index);
    const isPlayed =
      sequence.events.length > 0 && (!track.muted || soloedStripIds.includes(track.mixerChannelId));
    wiringKey += ` ${track.sourceId}:${track.mixerChannelId}:${isPlayed ? track.id : ''}`;
    if (!isPlayed) return;
    sequences.push(sequence);
    playedTracks.push(track);
  });
  return { pattern, sequences, playedTracks, wiringKey };
});

/** With `channelId`, the pattern plays that channel's copies of its sources. */
export function buildGraphPattern({ pattern, playedTracks }: PatternPart, channelId?: string): GraphPattern {
  const getId = (id: string): string => (channelId === undefined ? id : getCopyId(id, channelId));
  return {
    id: getId(pattern.id),
    lengthTicks: getPatternTicks(pattern),
    tracks: playedTracks.map((track) => ({ sequenceId: track.id, sourceId: getId(track.sourceId) })),
  };
}
