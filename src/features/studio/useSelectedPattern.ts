// The selected pattern, its tracks and its playhead. Each hook selects only what it shows, so an edit renders little.
import { useDerivedValue } from 'react-native-reanimated';
import { findById } from '../../core/arrays';
import { TICKS_PER_STEP } from '../../core/ticks';
import { getPattern } from '../../project/lookups';
import type { Pattern, Project, Track } from '../../project/schema';
import { useSelection } from '../../runtime/RuntimeContext';
import type { ReadableValue } from '../controls/ReadableValue';
import { usePatternPlayhead, type Playhead } from './Playhead';
import { useOpenProject } from './useOpenProject';

export function usePatternSlot(): number {
  return useSelection((selection) => selection.patternSlot);
}

export function useSelectedPattern<Value>(selector: (pattern: Pattern, project: Project) => Value): Value {
  const slot = usePatternSlot();
  return useOpenProject((project) => selector(getPattern(project, slot), project));
}

/** Returns undefined once the track has left the selected pattern. */
export function useTrack<Value>(
  trackId: string,
  selector: (track: Track, project: Project) => Value,
): Value | undefined {
  return useSelectedPattern((pattern, project) => {
    const track = findById(pattern.tracks, trackId);
    return track && selector(track, project);
  });
}

export function useSelectedPatternPlayhead(): Playhead {
  return usePatternPlayhead(useSelectedPattern((pattern) => pattern.id));
}

/** The index of the step that is playing, or -1. */
export function usePlayingStep(): ReadableValue<number> {
  const playhead = useSelectedPatternPlayhead();
  return useDerivedValue(() => Math.floor((playhead.get() ?? -1) / TICKS_PER_STEP));
}
