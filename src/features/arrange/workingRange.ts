// The bars that the Loop and Bars tools start from.
import { getTicksPerBar } from '../../core/ticks';
import type { BarRange } from '../../project/edits/bars';
import { BAR_TOLERANCE, listClips } from '../../project/edits/clips';
import type { Project } from '../../project/schema';
import { getEndBar } from '../../sequencer/clipTiming';

const DEFAULT_BAR_COUNT = 4;

function roundToWholeBars(startBar: number, endBar: number): BarRange {
  return { startBar: Math.floor(startBar + BAR_TOLERANCE), endBar: Math.ceil(endBar - BAR_TOLERANCE) };
}

function getStoredLoopRange({ loopStartTick, loopEndTick, timeSig }: Project): BarRange {
  return roundToWholeBars(loopStartTick / getTicksPerBar(timeSig), loopEndTick / getTicksPerBar(timeSig));
}

/** The bars of the selected clips, or else of the loop while it is on, or else four from the playhead on. */
export function getWorkingRange(
  project: Project,
  selectedIds: readonly string[],
  playheadTick: number,
): BarRange {
  const clips = listClips(project, selectedIds);
  if (clips.length > 0)
    return roundToWholeBars(
      Math.min(...clips.map((clip) => clip.startBar)),
      Math.max(...clips.map(getEndBar)),
    );
  if (project.loopEnabled) return getStoredLoopRange(project);
  const startBar = Math.floor(playheadTick / getTicksPerBar(project.timeSig));
  return { startBar, endBar: startBar + DEFAULT_BAR_COUNT };
}

/** The range for switching the loop on. Without a selection it is the last one, if playback would reach that. */
export function getNextLoopRange(
  project: Project,
  selectedIds: readonly string[],
  playheadTick: number,
): BarRange {
  return selectedIds.length === 0 && playheadTick < project.loopEndTick
    ? getStoredLoopRange(project)
    : getWorkingRange(project, selectedIds, playheadTick);
}
