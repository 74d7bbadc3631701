// The audio lifecycle's state, and what the device should be doing in each state.
import type { BackgroundWork, StreamSettings } from '../../platform/AudioDevice';
import type { InputSource } from '../../platform/AudioInput';
import type { AudioDemand } from '../../platform/AudioOutput';

export type AudioLifecycleState = {
  demand: AudioDemand;
  input: InputSource | undefined;
  /** Lasts until the system ends it, the app returns to the screen or the user makes a sound. */
  isInterrupted: boolean;
  hasFocus: boolean;
};

export function createAudioLifecycleState(): AudioLifecycleState {
  return {
    demand: {
      bufferFrameCount: 0,
      isForeground: false,
      isPlaying: false,
      isPerforming: false,
      isExporting: false,
    },
    input: undefined,
    isInterrupted: false,
    hasFocus: false,
  };
}

/** Captured audio of other apps reaches the engine without an input stream. */
function getStreamInputId({ input }: AudioLifecycleState): string | undefined {
  return input?.kind === 'internal' ? undefined : input?.id;
}

/** On screen the output stays open, so that a pad sounds at once. */
export function isOutputNeeded({ demand, input }: AudioLifecycleState): boolean {
  return demand.isForeground || demand.isPlaying || input !== undefined;
}

/** Undefined when no stream should be open. */
export function getRequiredStreams(state: AudioLifecycleState): StreamSettings | undefined {
  return isOutputNeeded(state) && !state.isInterrupted
    ? { bufferFrameCount: state.demand.bufferFrameCount, inputId: getStreamInputId(state) }
    : undefined;
}

export function getBackgroundWork(state: AudioLifecycleState): BackgroundWork {
  const { isPlaying, isExporting } = state.demand;
  return { isPlaying, isExporting, isRecording: state.input !== undefined };
}
