// An AudioInput whose devices and answers a test sets.
import { createEmitter } from '../../src/core/emitter';
import type {
  AudioInput,
  AudioInputEvent,
  AudioRoute,
  InputLossReason,
  InputSource,
  OpenInputOutcome,
} from '../../src/platform/AudioInput';

export type ScriptedAudioInput = AudioInput &
  Readonly<{
    state: {
      sources: InputSource[];
      route: AudioRoute;
      outcome: OpenInputOutcome;
      openSourceId: string | undefined;
      settingsOpenCount: number;
    };
    changeRoute(route: AudioRoute): void;
    loseInput(reason: InputLossReason): void;
  }>;

export function createScriptedAudioInput(): ScriptedAudioInput {
  const { emitEvent, subscribe } = createEmitter<AudioInputEvent>();
  const state: ScriptedAudioInput['state'] = {
    sources: [{ id: 'microphone', kind: 'microphone', name: 'Microphone', channelCount: 1 }],
    route: { id: 'wired', kind: 'wired', name: 'Headphones' },
    outcome: 'opened',
    openSourceId: undefined,
    settingsOpenCount: 0,
  };

  return {
    state,
    listSources: async () => state.sources,
    getRoute: async () => state.route,
    async openInput(sourceId) {
      const outcome = state.sources.some(({ id }) => id === sourceId) ? state.outcome : 'unavailable';
      state.openSourceId = outcome === 'opened' ? sourceId : undefined;
      return outcome;
    },
    closeInput() {
      state.openSourceId = undefined;
    },
    openSystemSettings() {
      state.settingsOpenCount += 1;
    },
    subscribe,
    changeRoute(route) {
      state.route = route;
      emitEvent({ type: 'devicesChanged' });
    },
    loseInput(reason) {
      state.openSourceId = undefined;
      emitEvent({ type: 'inputLost', reason });
    },
  };
}
