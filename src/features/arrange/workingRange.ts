// The bars that the Loop and Bars tools start from.
import { getTicksPerBar } from '../../core/ticks';
import type { BarRange } from '../../project/edits/bars';
import { BAR_TOLERANCE, listClips } from '../../project/edits/clips';
import type { Project } from '../../project/schema';
import { getEndBar } from '../../sequencer/clipTiming';

const DEFAULT_BAR_COUNT = 4;

/** The bars of the selected clips, or else the last loop range, or else four from the playhead on. */
export function getWorkingRange(
  project: Project,
  selectedIds: readonly string[],
  playheadTick: number,
): BarRange {
  const ticksPerBar = getTicksPerBar(project.timeSig);
  const clips = listClips(project, selectedIds);
  const roundOut = (startBar: number, endBar: number): BarRange => ({
    startBar: Math.floor(startBar + BAR_TOLERANCE),
    endBar: Math.ceil(endBar - BAR_TOLERANCE),
  });
  if (clips.length > 0)
    return roundOut(Math.min(...clips.map((clip) => clip.startBar)), Math.max(...clips.map(getEndBar)));
  if (project.loopEndTick > project.loopStartTick)
    return roundOut(project.loopStartTick / ticksPerBar, project.loopEndTick / ticksPerBar);
  const startBar = Math.floor(playheadTick / ticksPerBar);
  return { startBar, endBar: startBar + DEFAULT_BAR_COUNT };
}
