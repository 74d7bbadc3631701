// The song's playhead, also while a pattern plays instead of the song.
import { getTicksPerBar } from '../../core/ticks';
import type { Project } from '../../project/schema';
import type { Playback } from './createPlayback';

export function getSongPlayheadTick(playback: Playback): number {
  const { mode, startTick } = playback.store.getState();
  return mode === 'song' ? Math.max(0, playback.getHeardTick()) : startTick;
}

/** Where a new clip starts: at the playhead, or at the start of its bar while the transport runs. */
export function getInsertionTick(playback: Playback, { timeSig }: Project): number {
  const tick = getSongPlayheadTick(playback);
  const ticksPerBar = getTicksPerBar(timeSig);
  return playback.store.getState().phase === 'stopped' ? tick : Math.floor(tick / ticksPerBar) * ticksPerBar;
}
