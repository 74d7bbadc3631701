// An AudioInput whose devices and answers a test sets.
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
  const listeners = new Set<(event: AudioInputEvent) => void>();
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
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    changeRoute(route) {
      state.route = route;
      listeners.forEach((listener) => listener({ type: 'devicesChanged' }));
    },
    loseInput(reason) {
      state.openSourceId = undefined;
      listeners.forEach((listener) => listener({ type: 'inputLost', reason }));
    },
  };
}
