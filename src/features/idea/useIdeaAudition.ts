// Plays an idea in a loop as notes, as the voice or as both, without changing the project.
import { useEffect, useRef } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { convertTicksToSeconds, getTicksPerBar } from '../../core/ticks';
import { writeAudition } from '../../idea/writeIdea';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ReadableValue } from '../controls/ReadableValue';
import { usePlayhead } from '../studio/Playhead';
import { useEngineStatus } from '../studio/useEngineStatus';
import { useOpenProject } from '../studio/useOpenProject';
import { usePlayback } from '../studio/usePlayback';
import { usePatternSlot } from '../studio/useSelectedPattern';
import type { IdeaDraft } from './useIdeaDraft';

/** Returns the time in the recording that is heard, or undefined while stopped. */
export function useIdeaAudition({
  result,
  options: { listenTo },
}: IdeaDraft): ReadableValue<number | undefined> {
  const { playback, ports, session } = useRuntime();
  const { audioEngine } = ports;
  const slot = usePatternSlot();
  const projectTempoBpm = useOpenProject((project) => project.tempo);
  const isPlaying = usePlayback((state) => state.phase === 'playing');
  const playhead = usePlayhead(result !== undefined);
  const previousTick = useRef(Infinity);
  const originSeconds = result?.timing.originSeconds ?? 0;
  const ideaTempoBpm = result?.timing.tempoBpm ?? projectTempoBpm;
  // The voice is not stretched, so beside it the notes play at the speed at which they were performed.
  const tickScale = listenTo === 'notes' ? 1 : projectTempoBpm / ideaTempoBpm;
  const secondsPerTick = convertTicksToSeconds(1 / tickScale, ideaTempoBpm);
  const hasVoice = result !== undefined && listenTo !== 'notes';

  useEffect(() => {
    playback.stop();
    playback.setMode('pattern');
  }, [playback]);

  const hasResult = result !== undefined;
  useEffect(() => {
    if (!hasResult) return;
    return () => {
      playback.stop();
      session.clearPreview();
    };
  }, [hasResult, playback, session]);

  useEffect(() => {
    if (!result) return;
    const { writtenEvents, sound } = result;
    const events = writtenEvents.map((event) => ({
      ...event,
      startTick: event.startTick * tickScale,
      lengthTicks: event.lengthTicks * tickScale,
    }));
    const endTick = Math.max(...writtenEvents.map((event) => event.startTick + event.lengthTicks));
    session.previewEdit((project) => {
      const ticksPerBar = getTicksPerBar(project.timeSig);
      const lengthTicks = Math.ceil(endTick / ticksPerBar) * ticksPerBar * tickScale;
      writeAudition(project, slot, listenTo === 'voice' ? [] : events, sound, lengthTicks);
    });
  }, [listenTo, result, session, slot, tickScale]);

  useEffect(() => {
    if (!hasVoice || !isPlaying) return;
    previousTick.current = Infinity;
    return audioEngine.stopPreview;
  }, [audioEngine, hasVoice, isPlaying, originSeconds, secondsPerTick]);

  useEngineStatus(({ phase, positionTick }) => {
    if (!hasVoice || !isPlaying || phase !== 'playing') return;
    const hasRestarted = positionTick < previousTick.current;
    previousTick.current = positionTick;
    if (hasRestarted)
      audioEngine.playPreview({
        path: result.idea.sample.filePath,
        startSeconds: originSeconds + positionTick * secondsPerTick,
      });
  });

  return useDerivedValue(() => {
    const tick = playhead.get();
    return tick === undefined ? undefined : originSeconds + tick * secondsPerTick;
  });
}
