// The app's one frame loop. It polls the engine and moves the playhead through shared values, with no React commit.
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { useDerivedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import type { EngineStatus } from '../../audio/AudioEngine';
import { findById } from '../../core/arrays';
import { convertSecondsToTicks, getTicksPerBar, type TimeSignature } from '../../core/ticks';
import { getPatternTicks } from '../../project/lookups';
import type { Runtime } from '../../runtime/createRuntime';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ReadableValue } from '../controls/ReadableValue';
import { usePlayback } from './usePlayback';

/** The polling interval while nothing sounds. */
const IDLE_POLL_MS = 50;
/** How long the playhead runs on when the JavaScript thread is busy. */
const MAXIMUM_EXTRAPOLATION_MS = 500;

type Reading = Readonly<{ tick: number; ticksPerMs: number; wrapTicks: number | undefined; timeMs: number }>;

/** The tick that is heard: within the playing pattern, or within the song. Undefined unless the transport plays. */
export type Playhead = ReadableValue<number | undefined>;

const PlayheadContext = createContext<Playhead | undefined>(undefined);

function readPosition({ playback, session }: Runtime): Reading | undefined {
  const { phase, mode, playingPatternId } = playback.store.getState();
  const { project } = session.audibleProject.getState();
  if (phase !== 'playing' || !project) return undefined;
  const pattern = mode === 'pattern' ? findById(project.patterns, playingPatternId) : undefined;
  return {
    tick: playback.getHeardTick(),
    ticksPerMs: convertSecondsToTicks(0.001, project.tempo),
    wrapTicks: pattern && getPatternTicks(pattern),
    timeMs: Date.now(),
  };
}

function isSounding({ phase, meters, previewSeconds }: EngineStatus): boolean {
  return phase !== 'stopped' || meters.size > 0 || previewSeconds !== undefined;
}

export function PlayheadProvider({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const runtime = useRuntime();
  const isPlaying = usePlayback((state) => state.phase === 'playing');
  const reading = useSharedValue<Reading | undefined>(undefined);
  const playhead = useSharedValue<number | undefined>(undefined);

  useEffect(() => {
    let frameRequest = 0;
    let idleTimer: ReturnType<typeof setTimeout> | undefined;
    function pollEngine(): void {
      // Reading the position polls the engine too, so either branch emits one status event.
      const position = readPosition(runtime);
      reading.set(position);
      if (position || isSounding(runtime.ports.audioEngine.pollStatus()))
        frameRequest = requestAnimationFrame(pollEngine);
      else idleTimer = setTimeout(pollEngine, IDLE_POLL_MS);
    }
    pollEngine();
    return () => {
      cancelAnimationFrame(frameRequest);
      clearTimeout(idleTimer);
    };
  }, [runtime, reading, isPlaying]);

  const { setActive } = useFrameCallback(() => {
    const latest = reading.get();
    if (!latest) return;
    const elapsedMs = Math.min(Date.now() - latest.timeMs, MAXIMUM_EXTRAPOLATION_MS);
    const tick = Math.max(0, latest.tick + elapsedMs * latest.ticksPerMs);
    playhead.set(latest.wrapTicks === undefined ? tick : tick % latest.wrapTicks);
  }, false);

  useEffect(() => {
    setActive(isPlaying);
    if (!isPlaying) playhead.set(undefined);
  }, [isPlaying, playhead, setActive]);

  return <PlayheadContext value={playhead}>{children}</PlayheadContext>;
}

/** On a screen that is not focused, or while `isEnabled` is false, the playhead stays undefined and costs nothing. */
export function usePlayhead(isEnabled = true): Playhead {
  const playhead = useContext(PlayheadContext);
  const isFocused = useIsFocused();
  const stoppedPlayhead = useSharedValue<number | undefined>(undefined);
  return playhead && isFocused && isEnabled ? playhead : stoppedPlayhead;
}

/** The playhead of one pattern: undefined unless that pattern is playing. */
export function usePatternPlayhead(patternId: string): Playhead {
  return usePlayhead(
    usePlayback(({ mode, playingPatternId }) => mode === 'pattern' && playingPatternId === patternId),
  );
}

/** The position in the bar, 0-1, as ProjectThumbnail takes it. */
export function useBarRatio(playhead: Playhead, timeSig: TimeSignature): ReadableValue<number | undefined> {
  const ticksPerBar = getTicksPerBar(timeSig);
  return useDerivedValue(() => {
    const tick = playhead.get();
    return tick === undefined ? undefined : (tick % ticksPerBar) / ticksPerBar;
  });
}
